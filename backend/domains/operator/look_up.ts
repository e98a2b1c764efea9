import { entitlementAt } from "@fitness/core/access/entitlement";
import { skeletonOf } from "@fitness/core/profile/nickname_screening";
import { eq } from "drizzle-orm";
import { entitlements } from "../../models/entitlements";
import { subscriptions } from "../../models/subscriptions";
import { users } from "../../models/users";
import type { Context } from "../context";

/** A nickname that only looks like the text counts too, since the operator cannot type an impostor's letters. */
async function idsMatching({ db }: Context, typed: string): Promise<string[]> {
    const skeleton = skeletonOf(typed);
    const everyone = await db
        .select({ id: users.id, email: users.email, nickname: users.nickname })
        .from(users);
    return everyone
        .filter(
            ({ email, nickname }) =>
                email === typed.trim().toLowerCase() ||
                (nickname !== null && skeletonOf(nickname) === skeleton),
        )
        .map(({ id }) => id);
}

/** It holds no health data, and no subscription id, which at Google Play is a purchase token. */
async function summaryOf({ db, now }: Context, userId: string) {
    const [found] = await db
        .select()
        .from(users)
        .innerJoin(entitlements, eq(entitlements.userId, users.id))
        .where(eq(users.id, userId));
    if (!found) return [];
    const { email, nickname, role, createdAt, points, leaderboardOptIn, leaderboardBarred } = found.users;
    const { status, expiresAt, willRenew, trialUsed } = entitlementAt(found.entitlements, now());
    const bought = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
    const purchases = bought.map(({ store, term: { startsAt, endsAt, trial, revoked } }) => ({
        store,
        startsAt,
        endsAt,
        trial,
        revoked,
    }));
    const subscription = { status, expiresAt, willRenew, trialUsed, purchases };
    return [{ email, nickname, role, createdAt, points, leaderboardOptIn, leaderboardBarred, subscription }];
}

/** The members with this address or nickname. */
export async function lookUpMembers(context: Context, typed: string) {
    const ids = await idsMatching(context, typed);
    return (await Promise.all(ids.map((id) => summaryOf(context, id)))).flat();
}
