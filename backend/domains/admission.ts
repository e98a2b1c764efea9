import { Refusal } from "@fitness/core/refusal";
import { opensApp } from "@fitness/core/access/entitlement";
import type { Context } from "./context";
import { noAccess, readAccess, type MemberAccess } from "./access";
import { currentEntitlement } from "./billing/renewals";

/** Refuses unless she is an editor, or has access now, as `level` asks. Call it outside any transaction. */
export async function admit(
    context: Context,
    userId: string,
    level: "subscriber" | "editor",
): Promise<MemberAccess> {
    const memberAccess = await readAccess(context.db, userId);
    if (level === "editor") {
        if (memberAccess.role !== "editor") throw new Refusal(403, "not_editor", "Only editors can do this.");
    } else if (!opensApp((await currentEntitlement(context, userId, memberAccess)).status)) {
        throw noAccess();
    }
    return memberAccess;
}
