import { eq } from "drizzle-orm";
import { createHash } from "node:crypto";
import type { Queries } from "../../database/database";
import { deletedAccounts } from "../../models/deleted_accounts";

const hashOf = (userId: string) => createHash("sha256").update(userId).digest("base64url");

export async function noteDeleted(tx: Queries, userId: string): Promise<void> {
    await tx
        .insert(deletedAccounts)
        .values({ idHash: hashOf(userId) })
        .onConflictDoNothing();
}

/** An account that is merely unknown, as after a restore from an older backup, was not deleted. */
export async function wasDeleted(db: Queries, userId: string): Promise<boolean> {
    return (await db.$count(deletedAccounts, eq(deletedAccounts.idHash, hashOf(userId)))) > 0;
}
