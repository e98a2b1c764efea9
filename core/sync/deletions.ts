import type { WriteTimes } from "./write_order";
import type { Draft } from "./draft";
import type { Slice } from "./slice";
import type { Tables } from "./tables";

// Rows that she names and can delete. A record of the deletion outlives each, so that a repeated create cannot bring it back.
type Deletable = "collections" | "photos";

const subjectOf = (table: Deletable, id: string) => `deleted:${table}:${id}`;

export function deleteForGood(draft: Draft, table: Deletable, id: string, write: WriteTimes): void {
    draft.remove(table, id);
    draft.claimIfLatest(subjectOf(table, id), write);
}

/** The row that `wasCreated` needs. */
export function deletionSlice(table: Deletable, id: string): Slice {
    return { lastChanges: [{ where: { subject: [subjectOf(table, id)] } }] };
}

export function wasCreated(tables: Tables, table: Deletable, id: string): boolean {
    return id in tables[table] || subjectOf(table, id) in tables.lastChanges;
}
