import type { Entitlement } from "@fitness/core/contract/entitlement";
import { Refusal } from "@fitness/core/refusal";
import { entitlementAt, isOverdue, opensApp, RENEWAL_LEEWAY_MS } from "@fitness/core/access/entitlement";
import { grantOf, notReplaced, type Subscription } from "@fitness/core/access/subscriptions";
import { addMs } from "@fitness/core/time/instants";
import { and, isNull, lte, or } from "drizzle-orm";
import type { Context } from "../context";
import { describeError } from "../../services/describe_error";
import { subscriptions } from "../../models/subscriptions";
import { addAccessPeriod, readAccess } from "../access";
import { transactionInHerTurn } from "../turns";
import { lockAccounts, recordReport, subscriptionsOf, withKey } from "./record";

const ASK_EVERY_MS = 5 * 60_000;

/** Her requests that arrive together wait for one answer. */
const settling = new Map<string, Promise<Entitlement>>();

export function logStoreFailure(error: unknown): void {
    console.error(JSON.stringify({ msg: "store_unavailable", err: describeError(error) }));
}

async function askAbout(context: Context, known: Subscription): Promise<void> {
    const now = context.now();
    const { askedAt } = subscriptions;
    const turn = await context.db
        .update(subscriptions)
        .set({ askedAt: now })
        .where(and(withKey(known), or(isNull(askedAt), lte(askedAt, addMs(now, -ASK_EVERY_MS)))))
        .returning({ id: subscriptions.id });
    if (turn.length === 0) return;
    const report = await context.stores[known.store]?.lookUp(known, now).catch(logStoreFailure);
    if (report) await recordReport(context, report);
}

async function settle(context: Context, userId: string): Promise<Entitlement> {
    const hers = notReplaced(await subscriptionsOf(context.db, userId));
    const renewing = hers.filter((subscription) => grantOf(subscription).willRenew);
    await Promise.all(renewing.map((subscription) => askAbout(context, subscription)));

    return transactionInHerTurn(context, userId, async (tx) => {
        await lockAccounts(tx, [userId]);
        const { role, contentVersion, ...entitlement } = await readAccess(tx, userId);
        const [now, dueAt] = [context.now(), entitlement.expiresAt];
        if (!dueAt || renewing.length === 0 || !isOverdue(entitlement, now))
            return entitlementAt(entitlement, now);
        // The store is out of reach, or is still trying to take the payment.
        const heldUntil = addMs(dueAt, RENEWAL_LEEWAY_MS);
        await addAccessPeriod(tx, userId, dueAt, heldUntil);
        return now < heldUntil ? entitlement : entitlementAt(entitlement, now);
    });
}

/**
 * Her entitlement as it stands. Only when a renewal is overdue does this cost anything: the store is asked
 * before she is locked out, so call it outside any transaction.
 */
export async function currentEntitlement(
    context: Context,
    userId: string,
    stored: Entitlement,
): Promise<Entitlement> {
    const now = context.now();
    if (!isOverdue(stored, now)) return entitlementAt(stored, now);
    const answer = settling.get(userId) ?? settle(context, userId).finally(() => settling.delete(userId));
    settling.set(userId, answer);
    return answer;
}

/** Runs work that judges her access in a transaction, and again if the store then says that she has it. */
export async function retryAfterAskingStore<Result>(
    context: Context,
    userId: string,
    work: () => Promise<Result>,
): Promise<Result> {
    try {
        return await work();
    } catch (error) {
        if (!(error instanceof Refusal && error.status === 402)) throw error;
        const stored = await readAccess(context.db, userId);
        const { status } = await currentEntitlement(context, userId, stored);
        // A renewal that has itself run out may still cover the moment at which she made the write.
        if (opensApp(status) || isOverdue(stored, context.now())) return work();
        throw error;
    }
}
