import { and, desc, eq, inArray, lt, lte, or, sql } from "drizzle-orm";
import type { Queries } from "../../database/database";
import { appliedWrites } from "../../models/applied_writes";
import { lastChanges } from "../../models/last_changes";
import { removals } from "../../models/removals";

/** Further behind than this, a phone gets its recent rows whole, which is less to send than all that changed. */
export const MAX_REVISIONS_BEHIND = 500;
export const PRUNE_EVERY_REVISIONS = 200;
export const WRITE_KEYS_KEPT = 20_000;
export const LAST_CHANGES_KEPT = 10_000;

/** Keys are kept far longer than a phone waits to resend, and a later repeat still meets the row's own id. */
function pruneWriteKeys(tx: Queries, userId: string) {
    const { id, createdAt } = appliedWrites;
    const hers = eq(appliedWrites.userId, userId);
    const surplus = tx
        .select({ id })
        .from(appliedWrites)
        .where(hers)
        .orderBy(desc(createdAt))
        .offset(WRITE_KEYS_KEPT);
    return tx
        .delete(appliedWrites)
        .where(and(hers, or(lt(createdAt, sql`now() - interval '1 year'`), inArray(id, surplus))));
}

function pruneLastChanges(tx: Queries, userId: string) {
    const { subject, revision } = lastChanges;
    const hers = eq(lastChanges.userId, userId);
    const surplus = tx
        .select({ subject })
        .from(lastChanges)
        .where(hers)
        .orderBy(desc(revision))
        .offset(LAST_CHANGES_KEPT);
    return tx.delete(lastChanges).where(and(hers, inArray(subject, surplus)));
}

export const isPruningDue = (revision: number) => revision % PRUNE_EVERY_REVISIONS === 0;

/** Drops the oldest of the rows that only keep her writes in order, so that they do not grow without end. */
export async function prune(tx: Queries, userId: string, revision: number): Promise<void> {
    await pruneWriteKeys(tx, userId);
    await pruneLastChanges(tx, userId);
    const neverSentAgain = lte(removals.revision, revision - MAX_REVISIONS_BEHIND);
    await tx.delete(removals).where(and(eq(removals.userId, userId), neverSentAgain));
}
