import { Refusal } from "@fitness/core/refusal";
import { opensApp } from "@fitness/core/rules/access";
import type { Context } from "../context";
import { noAccess, standingOf, type Standing } from "./access";
import { currentEntitlement } from "./billing/renewals";

/** Refuses unless she is an editor, or has access now, as `level` asks. Call it outside any transaction. */
export async function admit(
    context: Context,
    userId: string,
    level: "subscriber" | "editor",
): Promise<Standing> {
    const standing = await standingOf(context.db, userId);
    if (level === "editor") {
        if (standing.role !== "editor") throw new Refusal(403, "not_editor", "Only editors can do this.");
    } else if (!opensApp((await currentEntitlement(context, userId, standing)).status)) {
        throw noAccess();
    }
    return standing;
}
