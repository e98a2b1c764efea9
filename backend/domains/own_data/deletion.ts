import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { media } from "../../models/media";
import { signInCodes } from "../../models/sign_in_codes";
import { users } from "../../models/users";
import { signature } from "../signatures";
import { noteDeleted } from "./deleted_accounts";
import { transactionInHerTurn } from "../turns";

/** Removes all that is hers. A repeat succeeds, since the first reply may have been lost. */
export function deleteMember(context: Context, userId: string): Promise<void> {
    return transactionInHerTurn(context, userId, async (tx) => {
        const hers = eq(users.id, userId);
        // An upload takes the same lock, so no file can arrive after the list is made.
        const [user] = await tx.select({ email: users.email }).from(users).where(hers).for("update");
        if (!user) return;
        const files = await tx.select({ id: media.id }).from(media).where(eq(media.userId, userId));
        const emailHash = signature(context.settings, "address", user.email);
        await tx.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
        // Every table with a user_id follows by cascade.
        await tx.delete(users).where(hers);
        await noteDeleted(tx, userId);
        // Before the commit: after a failure the rows still name her files, and a retry finishes the job.
        await Promise.all(files.map(({ id }) => context.media.remove(id)));
    });
}
