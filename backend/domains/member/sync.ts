import type { Input } from "@fitness/core/contract/endpoints";
import type { SyncReply } from "@fitness/core/contract/endpoints/member";
import { ALL } from "@fitness/core/contract/selector";
import { horizonOn, phoneSlice, type Slice } from "@fitness/core/sync/slice";
import { localDate } from "@fitness/core/time/zones";
import type { Context } from "../context";
import { currentEntitlement } from "../billing/renewals";
import { mediaKeyFor } from "../media/keys";
import { catchUpAchievements } from "./late_achievements";
import { MAX_REVISIONS_BEHIND } from "./pruning";
import { readMember, type StoredHead } from "./read";

// Changed rows go whatever their date, since a change can take a row out of what the phone keeps.
const everyRowOf = (slice: Slice): Slice =>
    Object.fromEntries(Object.keys(slice).map((table) => [table, ALL]));

export async function syncMember(
    context: Context,
    userId: string,
    phone: Input<"POST /sync">,
): Promise<SyncReply> {
    const { db } = context;
    const extras = { head: true, writeIds: phone.writeIds };
    const now = context.now();
    let glance = await readMember(db, userId, {}, extras);
    if (
        glance.head.contentVersion !== phone.contentVersion &&
        (await catchUpAchievements(context, glance.head))
    )
        glance = await readMember(db, userId, {}, extras);
    const horizon = horizonOn(localDate(now, glance.head.user.timezone));
    const since = phone.revision ?? -Infinity;
    // A phone can be ahead after the database was restored from a backup.
    const changesSuffice = ({ revision, fullSyncBefore }: StoredHead) =>
        since <= revision && since >= Math.max(revision - MAX_REVISIONS_BEHIND, fullSyncBefore);

    async function readChanges() {
        if (since === glance.head.revision) return { ...glance, removals: [], full: false };
        if (changesSuffice(glance.head)) {
            const changes = await readMember(db, userId, everyRowOf(phoneSlice(horizon)), {
                ...extras,
                since,
            });
            // A write may have come between the two reads.
            if (changesSuffice(changes.head)) return { ...changes, full: false };
        }
        return { ...(await readMember(db, userId, phoneSlice(horizon), extras)), removals: [], full: true };
    }

    const { head: stored, rows, removals, applied, full } = await readChanges();
    const { revision, fullSyncBefore: _, contentVersion, ...head } = stored;
    const content =
        contentVersion === phone.contentVersion ? undefined : await context.content.at(contentVersion);
    return {
        revision,
        full,
        horizon,
        head: { ...head, entitlement: await currentEntitlement(context, userId, head.entitlement) },
        rows,
        removals,
        applied: applied.map((write) => write.id),
        overtaken: applied.filter((write) => write.overtaken).map((write) => write.id),
        contentVersion,
        achievementDefs: content?.achievementDefs.filter((definition) => definition.published),
        mediaKey: mediaKeyFor(context, userId),
    };
}
