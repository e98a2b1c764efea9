import type { User } from "@fitness/core/contract/user";
import { newMember } from "@fitness/core/profile/new_member";
import type { Instant } from "@fitness/core/time/instants";
import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Database, Queries } from "../database/database";
import { entitlements } from "../models/entitlements";
import { users } from "../models/users";

/** The id of the address's account, which is made if there is none. */
export function accountFor(db: Database, email: string, now: Instant): Promise<string> {
    const { user, totals, goalHistory, entitlement } = newMember(randomUUID(), email, now);
    return db.transaction(async (tx) => {
        const [account] = await tx
            .insert(users)
            .values({ ...user, ...totals, goalHistory })
            .onConflictDoUpdate({ target: users.email, set: { email } })
            .returning({ id: users.id });
        if (account && account.id !== user.id) return account.id;
        await tx.insert(entitlements).values({ userId: user.id, ...entitlement });
        return user.id;
    });
}

export async function setRole(db: Queries, email: string, role: User["role"]): Promise<void> {
    await db
        .update(users)
        .set({ role, revision: sql`${users.revision} + 1` })
        .where(eq(users.email, email));
}
