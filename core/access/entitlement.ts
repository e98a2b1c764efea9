import type { Entitlement, EntitlementStatus } from "../contract/entitlement";
import { DAY_MS } from "../time/dates";
import { addMs, type Instant } from "../time/instants";

const OPEN_STATUSES: readonly EntitlementStatus[] = ["trial", "active", "grace"];

/** How long a plan that was set to renew holds while nobody can tell whether it did. */
export const RENEWAL_LEEWAY_MS = 3 * DAY_MS;

/** How long after her access has ended the server still takes what she did while she had it. */
export const LATE_WRITE_DAYS = 30;

export const NO_ENTITLEMENT: Entitlement = {
    status: "none",
    expiresAt: null,
    trialUsed: false,
    willRenew: false,
    updatedAt: null,
};

export function opensApp(status: EntitlementStatus): boolean {
    return OPEN_STATUSES.includes(status);
}

/** The status read against the clock, so that a lapse needs no message from the store. */
export function entitlementAt(entitlement: Entitlement, now: Instant): Entitlement {
    const lapsed =
        opensApp(entitlement.status) && entitlement.expiresAt !== null && entitlement.expiresAt <= now;
    return lapsed ? { ...entitlement, status: "expired" } : entitlement;
}

export function hasAccess(entitlement: Entitlement, now: Instant): boolean {
    return opensApp(entitlementAt(entitlement, now).status);
}

/**
 * The last word from the server, as the phone reads it later. A plan that was set to renew holds a
 * little longer, since it has most likely renewed. Once the server says "expired", that stands.
 */
export function lastKnownEntitlementAt(entitlement: Entitlement, now: Instant): Entitlement {
    return entitlementAt(entitlement, entitlement.willRenew ? addMs(now, -RENEWAL_LEEWAY_MS) : now);
}

/** It was set to renew, its time is up, and the store has not said what became of it. */
export function isOverdue(entitlement: Entitlement, now: Instant): boolean {
    return entitlement.willRenew && opensApp(entitlement.status) && !hasAccess(entitlement, now);
}

/** Both must agree: the store knows her store account, and we know her account with us. */
export function offersTrial({ trialUsed }: Entitlement, eligibleInStore: boolean): boolean {
    return eligibleInStore && !trialUsed;
}

/** What `expiresAt` means to her, if there is one. */
export function expiryMeaning(entitlement: Entitlement, now: Instant) {
    const { status, expiresAt, willRenew } = entitlement;
    if (status === "none" || expiresAt === null) return undefined;
    if (isOverdue(entitlement, now)) return "renewing";
    if (status === "active") return willRenew ? "renews" : "ends";
    return ({ trial: "trialEnds", grace: "graceEnds", expired: "ended" } as const)[status];
}
