import { cacheVersionsOf } from "./stored/cache_versions";
import { keysUnder, type KeyValueStore } from "./stored/key_value_store";
import { decode, encode } from "./stored/versions";
import { createWorkStorage, type UnreadableListener } from "./stored/work_storage";

// Android cannot read back a row of about 2 MB, and a character can take more than a byte.
const MAX_ROW_CHARACTERS = 1_500_000;
// A longer value is cut into pieces. Android holds 6 MB in all.
const MAX_CACHED_CHARACTERS = 3_500_000;
const PIECE_CHARACTERS = 500_000;

export type AccountStorage = ReturnType<typeof createAccountStorage>;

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
export function createAccountStorage(
    store: KeyValueStore,
    userId: string,
    onUnreadable?: UnreadableListener,
) {
    const cachePrefix = `${userId}:cache:`;
    const work = createWorkStorage(store, `${userId}:work:`, onUnreadable);
    let closed = false;
    let lastLongWrite: Promise<unknown> = Promise.resolve();

    /** A long value's own row holds the number of its pieces. It is written last, so a kill leaves no mixture. */
    function writeLong(key: string, encoded: string): Promise<void> {
        const written = lastLongWrite.then(async () => {
            const pieces = piecesOf(encoded);
            await store.multiRemove([key, ...(await keysUnder(store, `${key}#`))]);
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
        /** A value that is damaged, or from a newer app, reads as none and harms no other. */
        async read<Value>(name: string): Promise<Value | undefined> {
            const stored = await readWhole(cachePrefix + name).catch(() => null);
            if (stored === null) return undefined;
            const decoded = decode(cacheVersionsOf(name), stored);
            return "value" in decoded ? (decoded.value as Value) : undefined;
        },
        /** Resolves to whether the value was stored. */
        async write(name: string, value: unknown): Promise<boolean> {
            const [key, encoded] = [cachePrefix + name, encode(cacheVersionsOf(name), value)];
            if (closed || encoded.length > MAX_CACHED_CHARACTERS) return false;
            const written =
                encoded.length > MAX_ROW_CHARACTERS ? writeLong(key, encoded) : store.setItem(key, encoded);
            return written.then(
                () => true,
                () => false,
            );
        },
    };

    /** After signing out her unsent work waits for her. After deleting the account nothing stays. */
    async function erase(what: "cache" | "everything"): Promise<void> {
        closed = true;
        if (what === "everything") work.close();
        await store.multiRemove(await keysUnder(store, what === "cache" ? cachePrefix : `${userId}:`));
    }

    return { cache, work, erase };
}
