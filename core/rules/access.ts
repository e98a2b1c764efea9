import type { Entitlement, EntitlementStatus } from "../contract/entitlement";
import { DAY_MS } from "../time/dates";
import { addMs, type Instant } from "../time/instants";

const OPEN_STATUSES: readonly EntitlementStatus[] = ["trial", "active", "grace"];
const OFFLINE_LEEWAY_MS = 3 * DAY_MS;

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
    return entitlementAt(entitlement, entitlement.willRenew ? addMs(now, -OFFLINE_LEEWAY_MS) : now);
}
