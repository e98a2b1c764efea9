import DataLoader from "dataloader";
import type { Queries } from "./database";

/** Small enough that a busy process still uses several connections. */
const MOST_IN_A_BATCH = 8;

/**
 * Answers the reads that arrive together with one query, since a round trip costs more than a member's rows.
 * A read that arrives alone waits for no other. `readAll` gives one result for each key, in their order.
 */
export function batched<Key, Result>(readAll: (db: Queries, keys: readonly Key[]) => Promise<Result[]>) {
    const loaders = new WeakMap<Queries, DataLoader<Key, Result>>();
    return (db: Queries, key: Key): Promise<Result> => {
        const loader =
            loaders.get(db) ??
            new DataLoader<Key, Result>((keys) => readAll(db, keys), {
                cache: false,
                maxBatchSize: MOST_IN_A_BATCH,
                batchScheduleFn: (send) => setImmediate(send),
            });
        loaders.set(db, loader);
        return loader.load(key);
    };
}
