import type { Edit, Edited, Kind } from "@fitness/core/contract/admin";
import { daysOf, nameOf, type Library } from "@fitness/core/content/editing/library";
import { withRemoved } from "@fitness/core/content/editing/remove";
import { withSaved } from "@fitness/core/content/editing/save";
import { found, Refusal } from "@fitness/core/refusal";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { appliedWrites } from "../../models/applied_writes";
import { bumpContentVersion } from "../content/version";
import { changesBetween, loadLibrary, storeChanges } from "./library";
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
            ...(kind === "programs" && { workouts: daysOf(library, item.id) }),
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

async function change(
    tx: Queries,
    verb: "PUT" | "DELETE",
    request: EditRequest,
    apply: (library: Library) => Library | Promise<Library>,
): Promise<void> {
    await bumpContentVersion(tx);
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
