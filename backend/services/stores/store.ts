import type { StoreName } from "@fitness/core/contract/entitlement";
import { Refusal } from "@fitness/core/refusal";
import type { Subscription } from "@fitness/core/access/subscriptions";
import type { Instant } from "@fitness/core/time/instants";

const STORE_TIMEOUT_MS = 5_000;

export interface Report {
    subscription: Subscription;
    /** An earlier subscription of the same buyer, for a purchase that names no account. */
    follows?: string;
    /** Tells the store that she has been given what she bought. */
    confirm?(): Promise<void>;
}

export interface Notification {
    payload: string;
    authorization?: string;
}

/** Each call refuses with one of the refusals below. None may be made inside a transaction. */
export interface Store {
    readReceipt(receipt: string, now: Instant, userId: string): Promise<Report>;
    /** How a subscription that we know stands today. */
    lookUp(known: Subscription, now: Instant): Promise<Report>;
    /** Gives nothing for a genuine notification that is about no subscription of ours. */
    readNotification?(notification: Notification, now: Instant): Promise<Report | undefined>;
}

export type Stores = Partial<Record<StoreName, Store>>;

export const notGenuine = () =>
    new Refusal(422, "receipt_invalid", "The store doesn't recognise that purchase.");

export const notOurs = () =>
    new Refusal(422, "receipt_other_app", "That purchase isn't a subscription to this app.");

export const notFromStore = () => new Refusal(401, "not_from_store", "That did not come from the store.");

export const storeUnreachable = (cause: unknown) =>
    Object.assign(
        new Refusal(503, "store_unavailable", "We can't reach the store just now. Please try again shortly."),
        { cause },
    );

/** A member waits on these calls, and the stores' clients would wait much longer. */
export function inTime<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(reject, STORE_TIMEOUT_MS, new Error("The store took too long."));
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
