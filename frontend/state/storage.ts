import { createCacheStorage } from "./stored/cache_storage";
import { keysUnder, type KeyValueStore } from "./stored/key_value_store";
import { createWorkStorage, type UnreadableListener } from "./stored/work_storage";

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/**
 * One account's values on this phone, in two kinds. `cache` can be fetched again, so it gives way
 * and never fails. `work` is what only this phone has: queued writes, a workout under way.
 */
export function createAccountStorage(
    store: KeyValueStore,
    userId: string,
    onUnreadable?: UnreadableListener,
) {
    const cachePrefix = `${userId}:cache:`;
    const cache = createCacheStorage(store, cachePrefix);
    const work = createWorkStorage(store, `${userId}:work:`, cache.withRoomForWork, onUnreadable);

    /** After signing out her unsent work waits for her. After deleting the account nothing stays. */
    async function erase(what: "cache" | "everything"): Promise<void> {
        cache.close();
        if (what === "everything") work.close();
        await store.multiRemove(await keysUnder(store, what === "cache" ? cachePrefix : `${userId}:`));
    }

    return { cache, work, erase };
}

/** The accounts of which this phone holds anything. */
export async function storedAccountIds(store: KeyValueStore): Promise<string[]> {
    const ids = (await store.getAllKeys()).flatMap((key) => /^([^:]+):(?:work|cache):/.exec(key)?.[1] ?? []);
    return [...new Set(ids)];
}
