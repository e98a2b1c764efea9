import { cacheVersionsOf } from "./cache_versions";
import { keysUnder, type KeyValueStore } from "./key_value_store";
import { decode, encode } from "./versions";

// Android cannot read back a row of about 2 MB, and a character can take more than a byte.
const MAX_ROW_CHARACTERS = 1_500_000;
// A longer value is cut into pieces. Android holds 6 MB in all.
const MAX_CACHED_CHARACTERS = 3_500_000;
const PIECE_CHARACTERS = 500_000;

/** What the app cannot open offline without. These give way last, and only to work. */
const ESSENTIAL = ["snapshot", "own_catalogue", "clock"];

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

/** A long value's own row holds how many pieces it has and, after an @, the number of the first. */
function pieceNumbers(row: string | null): number[] {
    const [, count = 0, first = 0] = /^(\d+)(?:@(\d+))?$/.exec(row ?? "") ?? [];
    return Array.from({ length: Number(count) }, (_, place) => Number(first) + place);
}

/** What can be fetched again. It gives way when storage is full, and never rejects. */
export function createCacheStorage(store: KeyValueStore, prefix: string) {
    const dropped = new Set<string>();
    let closed = false;
    let lastLongWrite: Promise<unknown> = Promise.resolve();

    const set = async (key: string, value: string) => void (closed || (await store.setItem(key, value)));
    const removeWhole = async (key: string) =>
        store.multiRemove([key, ...(await keysUnder(store, `${key}#`))]);

    /** The value's own row is written last, so a kill leaves no mixture. */
    async function writeLong(name: string, encoded: string): Promise<void> {
        const key = prefix + name;
        // An essential value stays until its successor is whole. Any other gives up its room first.
        if (!ESSENTIAL.includes(name)) await removeWhole(key);
        const first = (pieceNumbers(await store.getItem(key)).at(-1) ?? -1) + 1;
        const pieces = piecesOf(encoded).map((piece, place) => [`${key}#${first + place}`, piece] as const);
        for (const [pieceKey, piece] of pieces) await set(pieceKey, piece);
        await set(key, `${pieces.length}@${first}`);
        const stored = await keysUnder(store, `${key}#`);
        await store.multiRemove(stored.filter((each) => !pieces.some(([pieceKey]) => pieceKey === each)));
    }

    function writeEncoded(name: string, encoded: string): Promise<void> {
        if (encoded.length <= MAX_ROW_CHARACTERS) return set(prefix + name, encoded);
        const written = lastLongWrite.then(() => writeLong(name, encoded));
        lastLongWrite = written.catch(() => undefined);
        return written;
    }

    async function readWhole(key: string): Promise<string | null> {
        const stored = await store.getItem(key);
        const numbers = pieceNumbers(stored);
        if (numbers.length === 0) return stored;
        const pieces = await Promise.all(numbers.map((number) => store.getItem(`${key}#${number}`)));
        return pieces.includes(null) ? null : pieces.join("");
    }

    /** Drops every account's cache, but for the named values of this one. */
    async function dropAllBut(names: string[]): Promise<void> {
        const isSpared = (key: string) => names.some((name) => key.split("#")[0] === prefix + name);
        const keys = await store.getAllKeys();
        await store.multiRemove(keys.filter((key) => key.split(":")[1] === "cache" && !isSpared(key)));
    }

    const withSpareRoom = (write: () => Promise<void>) =>
        write().catch(() => dropAllBut(ESSENTIAL).then(write));

    return {
        /** A value that is damaged, or from a newer app, reads as none and harms no other. */
        async read<Value>(name: string): Promise<Value | undefined> {
            const stored = await readWhole(prefix + name).catch(() => null);
            if (stored === null) return undefined;
            const decoded = decode(cacheVersionsOf(name), stored);
            return "value" in decoded ? (decoded.value as Value) : undefined;
        },
        /** Resolves to whether the value was stored. */
        async write(name: string, value: unknown): Promise<boolean> {
            const encoded = encode(cacheVersionsOf(name), value);
            if (closed || encoded.length > MAX_CACHED_CHARACTERS) return false;
            const write = () => writeEncoded(name, encoded);
            try {
                await (ESSENTIAL.includes(name) ? withSpareRoom(write) : write());
            } catch {
                return false;
            }
            dropped.delete(name);
            return !closed;
        },
        remove: (name: string) => removeWhole(prefix + name).catch(console.warn),
        /** Whether an essential value gave way to work, and has not been stored since. */
        wasDropped: (name: string) => dropped.has(name),
        /** Stores work at any cost to the cache. It rejects if even that does not make room. */
        withRoomForWork: (write: () => Promise<void>) =>
            withSpareRoom(write).catch(async () => {
                for (const name of ESSENTIAL) dropped.add(name);
                await dropAllBut([]);
                await write();
            }),
        /** Nothing is stored after this. */
        close: () => void (closed = true),
    };
}
