import type { WriteTimes } from "./write_order";
import type { Draft, DraftReader } from "./draft";
import type { Slice } from "./slice";

// Rows that she names and can delete. A record of the deletion outlives each, so that a repeated create cannot bring it back.
type Deletable = "collections" | "logs" | "outsideWorkouts" | "photos" | "sessions";

const subjectOf = (table: Deletable, id: string) => `deleted:${table}:${id}`;

export function deleteForGood(draft: Draft, table: Deletable, id: string, write: WriteTimes): void {
    draft.remove(table, id);
    draft.claimIfLatest(subjectOf(table, id), write);
}

/** What `wasCreated` and `deleteForGood` read. */
export function deletableSlice(table: Deletable, id: string): Slice {
    return {
        [table]: [{ where: { id: [id] } }],
        lastChanges: [{ where: { subject: [subjectOf(table, id)] } }],
    };
}

export function wasCreated(draft: DraftReader, table: Deletable, id: string): boolean {
    return Boolean(draft.get(table, id) ?? draft.get("lastChanges", subjectOf(table, id)));
}
