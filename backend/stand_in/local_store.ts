import { planOfProduct, TRIAL_DAYS } from "@fitness/core/access/plans";
import { Refusal } from "@fitness/core/refusal";
import { stoppedAt } from "@fitness/core/access/subscriptions";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, instantOf, type Instant } from "@fitness/core/time/instants";
import type { Database, Queries } from "../database/database";
import { readAccess } from "../domains/access";
import { findSubscription, subscriptionsOf, withKey } from "../domains/billing/record";
import { subscriptions } from "../models/subscriptions";
import { notGenuine, notOurs, type Store } from "../services/stores/store";

const RECEIPT = /^(\w+) (trial|paid) ([\w-]{1,64})$/;

function addMonths(instant: Instant, months: number): Instant {
    const date = new Date(instant);
    const day = date.getUTCDate();
    date.setUTCMonth(date.getUTCMonth() + months);
    if (date.getUTCDate() !== day) date.setUTCDate(0);
    return instantOf(date);
}

/**
 * Believes the receipts of the app's simulated store, such as "premium_yearly trial <id>". A term starts
 * when its receipt is first presented. There is no card behind it, so its renewal always fails.
 */
export function localStore(db: Database): Store {
    return {
        async readReceipt(receipt, now, userId) {
            const [, productId, kind, id] = RECEIPT.exec(receipt) ?? [];
            if (!id) throw notGenuine();
            const plan = planOfProduct(productId);
            if (!plan) throw notOurs();
            const known = await findSubscription(db, { store: "local", id });
            if (known) return { subscription: known.subscription };

            const trial = kind === "trial";
            if (trial && (await readAccess(db, userId)).trialUsed) {
                throw new Refusal(422, "trial_used", "This account has already had its free trial.");
            }
            const endsAt = trial ? addMs(now, TRIAL_DAYS * DAY_MS) : addMonths(now, plan.months);
            const term = { startsAt: now, endsAt, trial, revoked: false, accountId: null, reportedAt: now };
            return {
                subscription: { store: "local", id, replaces: null, hadTrial: trial, term, renewal: null },
            };
        },
        lookUp: async (known, now) => ({ subscription: stoppedAt(known, now) }),
    };
}

/** An entitlement that is set by hand takes the place of what she bought. */
export async function endLocalPurchases(tx: Queries, userId: string, now: Instant): Promise<void> {
    for (const subscription of await subscriptionsOf(tx, userId)) {
        const { renewal } = stoppedAt(subscription, now);
        await tx.update(subscriptions).set({ renewal }).where(withKey(subscription));
    }
}
