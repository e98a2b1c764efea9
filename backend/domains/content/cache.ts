import type { Database, Queries } from "../../database/database";
import { loadSnapshot, type ContentSnapshot } from "./snapshot";
import { readContentVersion } from "./version";

/**
 * Inside a transaction, pass it as `tx`. A transaction that edits content calls `loadSnapshot`
 * instead, since what it sees is not final.
 */
export interface ContentCache {
    /** The content at a version just read from `content_version`, or newer. Costs no query when it is held. */
    at(version: number, tx?: Queries): Promise<ContentSnapshot>;
    current(tx?: Queries): Promise<ContentSnapshot>;
}

export function contentCache(db: Database): ContentCache {
    let held: ContentSnapshot | undefined;
    let loading: { version: number; snapshot: Promise<ContentSnapshot> } | undefined;

    async function at(version: number, tx?: Queries): Promise<ContentSnapshot> {
        if (held?.version === version) return held;
        // Callers share a load only once it has its connection, so none waits for one that it holds itself.
        if (!tx) return db.transaction((own) => at(version, own));
        if (loading?.version !== version) {
            loading = { version, snapshot: loadSnapshot(tx).finally(() => (loading = undefined)) };
        }
        held = await loading.snapshot;
        return held;
    }

    return { at, current: async (tx) => at(await readContentVersion(tx ?? db), tx) };
}
