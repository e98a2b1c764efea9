import { Refusal } from "@fitness/core/refusal";
import { opensApp } from "@fitness/core/access/entitlement";
import type { Context } from "./context";
import { noAccess, readAccess, type MemberAccess } from "./access";
import { currentEntitlement } from "./billing/renewals";

async function assertAccessNow(context: Context, userId: string, stored: MemberAccess): Promise<void> {
    if (!opensApp((await currentEntitlement(context, userId, stored)).status)) throw noAccess();
}

/** Refuses unless she is an editor, or has access now, as `level` asks. Call it outside any transaction. */
export async function admit(
    context: Context,
    userId: string,
    level: "subscriber" | "editor",
): Promise<MemberAccess> {
    const memberAccess = await readAccess(context.db, userId);
    if (level === "editor") {
        if (memberAccess.role !== "editor") throw new Refusal(403, "not_editor", "Only editors can do this.");
    } else {
        await assertAccessNow(context, userId, memberAccess);
    }
    return memberAccess;
}

/** A video needs access now. An editor needs none, since she has to check what she uploads. */
export async function admitToVideo(context: Context, userId: string): Promise<void> {
    const memberAccess = await readAccess(context.db, userId);
    if (memberAccess.role !== "editor") await assertAccessNow(context, userId, memberAccess);
}
