import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Uploaded files by media id. */
export interface MediaStore {
    /** Resolves once the bytes are safely on disk. A failure leaves nothing behind. */
    save(id: string, bytes: Buffer): Promise<void>;
    pathOf(id: string): string;
    remove(id: string): Promise<void>;
}

export function folderMediaStore(folder: string): MediaStore {
    // Two levels, so that no folder grows to millions of files.
    const pathOf = (id: string) => join(folder, id.slice(0, 2), id);
    const remove = (id: string) => rm(pathOf(id), { force: true });

    async function save(id: string, bytes: Buffer): Promise<void> {
        await mkdir(dirname(pathOf(id)), { recursive: true });
        try {
            await writeFile(pathOf(id), bytes, { flush: true, mode: 0o600 });
        } catch (error) {
            await remove(id);
            throw error;
        }
    }

    return { save, pathOf, remove };
}
