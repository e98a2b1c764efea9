import { instantOf, type Instant } from "@fitness/core/time/instants";
import { mkdir, readdir, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Uploaded files by media id. */
export interface MediaStore {
    /** Resolves once the bytes are safely on disk. A failure leaves nothing behind. */
    save(id: string, bytes: Buffer): Promise<void>;
    pathOf(id: string): string;
    remove(id: string): Promise<void>;
    /** The ids of all stored files, a batch at a time. */
    list(): AsyncIterable<string[]>;
    /** Undefined once the file is gone. */
    savedAt(id: string): Promise<Instant | undefined>;
}

const SUBFOLDER = /^[0-9a-f]{2}$/;
const MEDIA_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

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

    async function* list() {
        for (const name of (await readdir(folder)).filter((each) => SUBFOLDER.test(each))) {
            const entries = await readdir(join(folder, name), { withFileTypes: true });
            yield entries
                .filter((entry) => entry.isFile() && MEDIA_ID.test(entry.name))
                .map((file) => file.name);
        }
    }

    const savedAt = (id: string) =>
        stat(pathOf(id)).then(
            ({ mtime }) => instantOf(mtime.getTime()),
            (error) => (error.code === "ENOENT" ? undefined : Promise.reject(error)),
        );

    return { save, pathOf, remove, list, savedAt };
}
