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
const MAX_ROW_CHARACTERS = 1_500_000;
// A longer value is cut into pieces. Android holds 6 MB in all.
const MAX_CACHED_CHARACTERS = 3_500_000;
const PIECE_CHARACTERS = 500_000;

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

/** Never between the halves of an emoji, which would not survive being stored apart. */
function piecesOf(text: string): string[] {
    const pieces: string[] = [];
    for (let start = 0, end; start < text.length; start = end) {
        end = start + PIECE_CHARACTERS;
        if (/[\udc00-\udfff]/.test(text.charAt(end))) end++;
        pieces.push(text.slice(start, end));
    }
    return pieces;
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
    let deleted = false;
    let lastLongWrite: Promise<unknown> = Promise.resolve();

    /** A long value's own row holds the number of its pieces. It is written last, so a kill leaves no mixture. */
    function writeLong(key: string, encoded: string): Promise<void> {
        const written = lastLongWrite.then(async () => {
            const pieces = piecesOf(encoded);
            await store.multiRemove([key, ...(await keysUnder(`${key}#`))]);
            for (const [place, piece] of pieces.entries()) {
                if (closed) return;
                await store.setItem(`${key}#${place}`, piece);
            }
            if (!closed) await store.setItem(key, String(pieces.length));
        });
        lastLongWrite = written.catch(() => undefined);
        return written;
    }

    async function readWhole(key: string): Promise<string | null> {
        const stored = await store.getItem(key);
        const count = Number(stored);
        if (!count) return stored;
        const pieces = await Promise.all(
            Array.from({ length: count }, (_, place) => store.getItem(`${key}#${place}`)),
        );
        return pieces.includes(null) ? null : pieces.join("");
    }

    const cache = {
        read: async <Value>(name: string) =>
            decode<Value>(await readWhole(cachePrefix + name).catch(() => null)),
        /** Resolves to whether the value was stored. */
        async write(name: string, value: unknown): Promise<boolean> {
            const [key, encoded] = [cachePrefix + name, encode(value)];
            if (closed || encoded.length > MAX_CACHED_CHARACTERS) return false;
            const written =
                encoded.length > MAX_ROW_CHARACTERS ? writeLong(key, encoded) : store.setItem(key, encoded);
            return written.then(
                () => true,
                () => false,
            );
        },
    };

    const work = {
        read: async <Value>(name: string) => decode<Value>(await store.getItem(workPrefix + name)),
        async readAll<Value>(namePrefix: string): Promise<Value[]> {
            const entries = await store.multiGet(await keysUnder(workPrefix + namePrefix));
            return entries.map(([, stored]) => decode<Value>(stored)).filter((value) => value !== undefined);
        },
        async write(name: string, value: unknown): Promise<void> {
            if (deleted) return;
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
        deleted ||= what === "everything";
        await store.multiRemove(await keysUnder(what === "cache" ? cachePrefix : `${userId}:`));
    }

    return { cache, work, erase };
}
