import type { Entitlement, StoreName } from "../contract/entitlement";
import { earlier, later } from "../time/dates";
import type { Instant } from "../time/instants";
import { opensApp } from "./entitlement";

/** The stretch of time that she last paid for, or got free. */
export interface Term {
    startsAt: Instant;
    endsAt: Instant;
    trial: boolean;
    /** Refunded or withdrawn, at `endsAt`. */
    revoked: boolean;
    /** The account that the app named when she bought it. */
    accountId: string | null;
    reportedAt: Instant;
}

/** What the store says comes after the term. */
export interface Renewal {
    willRenew: boolean;
    /** Set once the store has given her time to mend a failed payment. */
    graceEndsAt: Instant | null;
    /** Expired, on hold or paused. */
    stopped: boolean;
    reportedAt: Instant;
}

/** What a store has told us of one subscription. */
export interface Subscription {
    store: StoreName;
    /** Stays the same across renewals. */
    id: string;
    /** The subscription that this one took over from. */
    replaces: string | null;
    hadTrial: boolean;
    term: Term;
    /** A receipt says nothing of it. */
    renewal: Renewal | null;
}

/** Two reports of one instant are ranked by what they say, so that the order of arrival never decides. */
function newer<Report extends { reportedAt: Instant }>(a: Report, b: Report): Report {
    const rank = (report: Report) => report.reportedAt + JSON.stringify(report, Object.keys(report).sort());
    return rank(b) > rank(a) ? b : a;
}

/** Reports give the same result in any order and however often each comes. */
export function merged(known: Subscription, report: Subscription): Subscription {
    const lasting = {
        hadTrial: known.hadTrial || report.hadTrial,
        replaces: known.replaces ?? report.replaces,
    };
    // An earlier term can be reported last: an old receipt signed afresh, or a refund of last month.
    if (known.term.startsAt !== report.term.startsAt) {
        return { ...(report.term.startsAt > known.term.startsAt ? report : known), ...lasting };
    }
    const renewal =
        known.renewal && report.renewal
            ? newer(known.renewal, report.renewal)
            : (known.renewal ?? report.renewal);
    return { ...known, ...lasting, term: newer(known.term, report.term), renewal };
}

export function stoppedAt(subscription: Subscription, now: Instant): Subscription {
    const graceEndsAt = subscription.renewal?.graceEndsAt ?? null;
    return { ...subscription, renewal: { willRenew: false, graceEndsAt, stopped: true, reportedAt: now } };
}

export type Grant = Pick<Entitlement, "status" | "willRenew"> & { startsAt: Instant; expiresAt: Instant };

/** What one subscription gives, by the store's word and with no regard to the clock. */
export function grantOf({ term, renewal }: Subscription): Grant {
    const { startsAt } = term;
    if (term.revoked) return { status: "expired", startsAt, expiresAt: term.endsAt, willRenew: false };
    const expiresAt = later(term.endsAt, renewal?.graceEndsAt ?? term.endsAt);
    if (renewal?.stopped) {
        return {
            status: "expired",
            startsAt,
            expiresAt: earlier(expiresAt, renewal.reportedAt),
            willRenew: false,
        };
    }
    const status = renewal?.graceEndsAt ? "grace" : term.trial ? "trial" : "active";
    // Until we hear otherwise it renews, so that she is reminded before a charge.
    return { status, startsAt, expiresAt, willRenew: renewal?.willRenew ?? true };
}

export function notReplaced(subscriptions: Subscription[]): Subscription[] {
    return subscriptions.filter(({ id }) => !subscriptions.some((other) => other.replaces === id));
}

/** Of all her subscriptions, the one that lasts longest decides. She is set to renew if any of them is. */
export function bestGrant(subscriptions: Subscription[]): Grant | undefined {
    const grants = notReplaced(subscriptions).map(grantOf);
    const willRenew = grants.some((grant) => grant.willRenew);
    const rank = (grant: Grant) => grant.expiresAt + grant.startsAt + grant.status;
    const [best] = grants
        .filter((grant) => !willRenew || opensApp(grant.status))
        .sort((a, b) => (rank(a) < rank(b) ? 1 : -1));
    return best && { ...best, willRenew };
}

/** When the access of a grant began, however late we hear of it. */
export function accessSince(previous: Entitlement, grant: Grant, now: Instant): Instant {
    const { expiresAt, status, willRenew } = previous;
    if (expiresAt === null) return grant.startsAt;
    const carriesOn = grant.startsAt < expiresAt;
    if (opensApp(status) && (willRenew || carriesOn)) return expiresAt;
    // Google does not say when a subscription came back from a hold or a pause.
    return carriesOn ? now : grant.startsAt;
}
