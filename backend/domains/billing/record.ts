import type { Entitlement } from "@fitness/core/contract/entitlement";
import { id as uuid } from "@fitness/core/contract/fields";
import { Refusal } from "@fitness/core/refusal";
import {
    accessSince,
    bestGrant,
    merged,
    type Grant,
    type Subscription,
} from "@fitness/core/access/subscriptions";
import { earlier } from "@fitness/core/time/dates";
import type { Instant } from "@fitness/core/time/instants";
import { and, eq, inArray, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { subscriptions } from "../../models/subscriptions";
import { users } from "../../models/users";
import type { Report } from "../../services/stores/store";
import { saveEntitlement, signedOut, readAccess } from "../access";

type Key = Pick<Subscription, "store" | "id">;

const { store, id, replaces, hadTrial, term, renewal } = subscriptions;
const SUBSCRIPTION = { store, id, replaces, hadTrial, term, renewal };

export const withKey = (key: Key) => and(eq(store, key.store), eq(id, key.id));

export async function findSubscription(db: Queries, key: Key) {
    const [row] = await db
        .select({ userId: subscriptions.userId, subscription: SUBSCRIPTION })
        .from(subscriptions)
        .where(withKey(key));
    return row;
}

export function subscriptionsOf(db: Queries, userId: string): Promise<Subscription[]> {
    return db.select(SUBSCRIPTION).from(subscriptions).where(eq(subscriptions.userId, userId));
}

/** Those of the accounts that still exist. They are locked in one order, so that two calls cannot deadlock. */
export async function lockAccounts(tx: Queries, ids: string[]): Promise<string[]> {
    const rows = await tx
        .select({ id: users.id })
        .from(users)
        .where(inArray(users.id, ids))
        .orderBy(users.id)
        .for("no key update");
    return rows.map((row) => row.id);
}

async function refreshEntitlement(tx: Queries, userId: string, now: Instant): Promise<void> {
    const previous = await readAccess(tx, userId);
    const hers = await subscriptionsOf(tx, userId);
    const ended = earlier(previous.expiresAt ?? now, now);
    const grant: Grant = bestGrant(hers) ?? {
        status: "expired",
        startsAt: ended,
        expiresAt: ended,
        willRenew: false,
    };
    const { status, expiresAt, willRenew } = grant;
    const trialUsed = previous.trialUsed || hers.some((subscription) => subscription.hadTrial);
    const change: Omit<Entitlement, "updatedAt"> = { status, expiresAt, willRenew, trialUsed };
    if (isDeepStrictEqual({ ...previous, ...change }, { ...previous })) return;
    await saveEntitlement(tx, userId, { ...change, updatedAt: now }, now, accessSince(previous, grant, now));
}

const otherAccount = () =>
    new Refusal(
        409,
        "receipt_other_account",
        "That subscription belongs to another account. Sign in with the address you used when you bought it.",
    );

/**
 * Keeps what a store reported, and works out its owner's entitlement again. `presenter` is the member who
 * brought the receipt. False when it is nobody's: she can then claim it with Restore.
 */
export function recordReport(context: Context, report: Report, presenter?: string): Promise<boolean> {
    const { store, id } = report.subscription;
    return context.db.transaction(async (tx) => {
        // Two accounts may claim one purchase at once, when it has no row to lock yet.
        await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${id}))`);
        const known = await findSubscription(tx, report.subscription);
        const subscription = known ? merged(known.subscription, report.subscription) : report.subscription;
        const before = report.follows ? await findSubscription(tx, { store, id: report.follows }) : undefined;

        // Apple keeps one id when she subscribes again under a new account, so the latest buyer comes first.
        const buyer = uuid.safeParse(subscription.term.accountId).data;
        const claims = [buyer, known?.userId, before?.userId, presenter].filter(
            (claim) => claim !== undefined,
        );
        const accounts = await lockAccounts(tx, claims);
        const userId = claims.find((claim) => accounts.includes(claim));
        if (presenter && !accounts.includes(presenter)) throw signedOut();
        if (presenter && presenter !== userId) throw otherAccount();
        if (!userId) return false;
        if (isDeepStrictEqual(known, { userId, subscription })) return true;

        await tx
            .insert(subscriptions)
            .values({ ...subscription, userId })
            .onConflictDoUpdate({
                target: [subscriptions.store, subscriptions.id],
                set: { ...subscription, userId },
            });
        for (const account of accounts) {
            if (account === userId || account === known?.userId)
                await refreshEntitlement(tx, account, context.now());
        }
        return true;
    });
}
