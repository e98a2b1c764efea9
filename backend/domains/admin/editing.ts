import type { Edit, Edited, Kind } from "@fitness/core/contract/admin";
import { daysOf, nameOf, wasEverPublished, type Library } from "@fitness/core/content/editing/library";
import { withRemoved } from "@fitness/core/content/editing/remove";
import { withSaved } from "@fitness/core/content/editing/save";
import { found, Refusal } from "@fitness/core/refusal";
import { and, eq } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { appliedWrites } from "../../models/applied_writes";
import { bumpContentVersion, lockContent } from "../content/version";
import { changesBetween, loadLibrary, storeChanges } from "./library";
import { membersView } from "./members_view";
import { assertContentMedia, isHeldByMembers } from "./references";

export interface EditRequest {
    userId: string;
    kind: Kind;
    id: string;
    /** The version that the editor last saw. */
    version?: number;
    idempotencyKey?: string;
}

/** Drafts included, by name. */
export async function listItems(db: Queries, kind: Kind): Promise<Edited[]> {
    const { library, versionOf } = await loadLibrary(db, kind === "programs" ? [kind, "workouts"] : [kind]);
    return Object.values<Library[Kind][string]>(library[kind])
        .filter(({ id }) => kind !== "workouts" || library.released[id] !== "retired")
        .sort((a, b) => nameOf(a).localeCompare(nameOf(b), "en") || a.id.localeCompare(b.id))
        .map((item) => ({
            ...item,
            ...(kind === "programs" && {
                workouts: daysOf(library, item.id),
                everPublished: wasEverPublished(library, item.id),
            }),
            version: versionOf(kind, item.id),
        })) as Edited[];
}

/** Notes the key, and says whether this very edit has succeeded under it before. */
async function isRepeat(tx: Queries, verb: string, request: EditRequest): Promise<boolean> {
    const { userId, idempotencyKey: id } = request;
    if (!id) return false;
    const route = `${verb} /admin/${request.kind}/${request.id}`;
    const same = and(
        eq(appliedWrites.userId, userId),
        eq(appliedWrites.id, id),
        eq(appliedWrites.route, route),
    );
    if (await tx.$count(appliedWrites, same)) return true;
    await tx.insert(appliedWrites).values({ userId, id, route }).onConflictDoNothing();
    return false;
}

async function reachesMembers(tx: Queries, { kind, id }: EditRequest, before: Library, after: Library) {
    // A queued write may name a deleted item, so no process may go on holding it.
    if (!after[kind][id] || !isDeepStrictEqual(membersView(before), membersView(after))) return true;
    // Her records and her badges name these even once they are unpublished.
    return (
        (kind === "exercises" || kind === "achievements") &&
        !isDeepStrictEqual(before[kind][id], after[kind][id]) &&
        isHeldByMembers(tx, kind, id)
    );
}

async function change(
    tx: Queries,
    verb: "PUT" | "DELETE",
    request: EditRequest,
    apply: (library: Library) => Library | Promise<Library>,
): Promise<void> {
    await lockContent(tx);
    if (await isRepeat(tx, verb, request)) return;
    const { kind, id, version } = request;
    const { library, versionOf } = await loadLibrary(tx);
    const after = await apply(library);
    const stored = versionOf(kind, id);
    // A stale save that changes nothing is a retry after a lost reply.
    if ((version ?? stored) !== stored && changesBetween(library, after)[kind].includes(id)) {
        const what = stored === 0 ? "deleted" : "changed";
        throw new Refusal(409, "stale", `Another editor has ${what} this since you opened it.`);
    }
    await storeChanges(tx, library, after);
    if (await reachesMembers(tx, request, library, after)) await bumpContentVersion(tx);
}

export async function saveItem(context: Context, request: EditRequest, edit: Edit<Kind>): Promise<Edited> {
    const { kind, id } = request;
    await assertContentMedia(context, edit);
    return context.db.transaction(async (tx) => {
        await change(tx, "PUT", request, (library) => withSaved(library, kind, edit));
        return found(
            (await listItems(tx, kind)).find((item) => item.id === id),
            "item",
        );
    });
}

export function removeItem({ db }: Context, request: EditRequest): Promise<void> {
    const { kind, id } = request;
    return db.transaction((tx) =>
        change(tx, "DELETE", request, async (library) =>
            withRemoved(library, kind, id, await isHeldByMembers(tx, kind, id)),
        ),
    );
}
