/** The part of AsyncStorage that we use. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

/** Raise it when a stored shape changes, and migrate `work` values in `decode`. Cached ones can be dropped. */
export const STORAGE_VERSION = 1;

// Android cannot read back a row of about 2 MB, and a character can take more than a byte.
const MAX_CACHED_CHARACTERS = 1_500_000;

export type AccountStorage = ReturnType<typeof createAccountStorage>;

function encode(value: unknown): string {
    return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** A damaged value reads as none, and harms no other. */
function decode<Value>(stored: string | null): Value | undefined {
    try {
        const { version, value } = JSON.parse(stored ?? "");
        return version === STORAGE_VERSION ? value : undefined;
    } catch {
        return undefined;
    }
}

/**
 * One account's values on this phone, in two kinds. `cache` can be fetched again, so it gives way
 * and never fails. `work` is what only this phone has: queued writes, a workout under way.
 */
export function createAccountStorage(store: KeyValueStore, userId: string) {
    const [cachePrefix, workPrefix] = [`${userId}:cache:`, `${userId}:work:`];
    const keysUnder = async (prefix: string) =>
        (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
    let closed = false;

    const cache = {
        read: async <Value>(name: string) =>
            decode<Value>(await store.getItem(cachePrefix + name).catch(() => null)),
        async write(name: string, value: unknown): Promise<void> {
            const encoded = encode(value);
            if (closed || encoded.length > MAX_CACHED_CHARACTERS) return;
            await store.setItem(cachePrefix + name, encoded).catch(() => undefined);
        },
    };

    const work = {
        read: async <Value>(name: string) => decode<Value>(await store.getItem(workPrefix + name)),
        async readAll<Value>(namePrefix: string): Promise<Value[]> {
            const entries = await store.multiGet(await keysUnder(workPrefix + namePrefix));
            return entries.map(([, stored]) => decode<Value>(stored)).filter((value) => value !== undefined);
        },
        async write(name: string, value: unknown): Promise<void> {
            const save = () => store.setItem(workPrefix + name, encode(value));
            try {
                await save();
            } catch {
                // Storage is full, so every account's cache makes room.
                await store.multiRemove(
                    (await store.getAllKeys()).filter((key) => key.split(":")[1] === "cache"),
                );
                await save();
            }
        },
        remove: (...names: string[]) => store.multiRemove(names.map((name) => workPrefix + name)),
    };

    /** After signing out her unsent work waits for her. After deleting the account nothing stays. */
    async function erase(what: "cache" | "everything"): Promise<void> {
        closed = true;
        await store.multiRemove(await keysUnder(what === "cache" ? cachePrefix : `${userId}:`));
    }

    return { cache, work, erase };
}
