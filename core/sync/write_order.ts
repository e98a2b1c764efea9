import { earlier, later } from "../time/dates";
import type { Instant } from "../time/instants";

export interface WriteTimes {
    madeAt: Instant;
    /** When it is being applied. */
    now: Instant;
}

/** Nothing was made before she signed up, whatever a write claims. */
export function notBeforeSignUp(madeAt: Instant, signedUpAt: Instant, now: Instant): Instant {
    // A sign-up in the future means that the server's own clock was set back.
    return signedUpAt <= now ? later(madeAt, signedUpAt) : madeAt;
}

/**
 * Whether a change made at `changedAt` stands against this write. A time in the future counts as now,
 * so a clock that has been set back does not make her next writes vanish.
 */
export function isNewerThanWrite(
    changedAt: Instant | null | undefined,
    { madeAt, now }: WriteTimes,
): boolean {
    return changedAt != null && earlier(changedAt, now) > madeAt;
}
