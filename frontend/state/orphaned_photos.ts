import type { PrivateFiles } from "@/services/private_files/types";
import type { KeyValueStore } from "./stored/key_value_store";

/**
 * Removes each unsent photo's file that no stored key names, since nothing could show, send or erase it.
 * An iCloud backup brings back the files and not the keys, and a kill can come between storing the two.
 */
export async function eraseOrphanedPhotos(store: KeyValueStore, files: PrivateFiles): Promise<void> {
    const held = await files.list("work");
    if (held.length === 0) return;
    // By key alone, so that a photo whose details cannot be read today stays.
    const keys = await store.getAllKeys();
    for (const { userId, name } of held) {
        const [id = name] = name.split(".");
        if (!keys.some((key) => key.endsWith(id))) await files.folder(userId, "work").remove(name);
    }
}
