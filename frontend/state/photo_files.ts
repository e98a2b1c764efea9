import { privateFiles } from "@/services/private_files";
import { photoFileName } from "@/services/private_files/photo_file_name";
import type { Account } from "./account";
import { download } from "./downloads";

const loading = new Map<string, Promise<string>>();

/** A photo's address on the phone. It is fetched once, however many screens ask. */
export function loadPhoto(userId: string, mediaId: string): Promise<string> {
    const name = photoFileName(mediaId);
    const load = async () =>
        (await privateFiles.folder(userId, "cache").find(name)) ??
        download(userId, `/media/${mediaId}`, name);
    const loaded = loading.get(mediaId) ?? load().finally(() => loading.delete(mediaId));
    loading.set(mediaId, loaded);
    return loaded;
}

/** Removes the phone's copy of each photo that she deletes, here or on another phone. */
export function dropDeletedPhotos({ userId, member }: Account): () => void {
    return member.subscribe(({ data }, { data: previous }) => {
        if (!data || !previous || data.tables.photos === previous.tables.photos) return;
        for (const { id, mediaId } of Object.values(previous.tables.photos)) {
            if (!data.tables.photos[id])
                void privateFiles.folder(userId, "cache").remove(photoFileName(mediaId));
        }
    });
}
