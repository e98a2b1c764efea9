import { earlier } from "../time/dates";
import type { Instant } from "../time/instants";

export interface WriteTimes {
    madeAt: Instant;
    /** When it is being applied. */
    now: Instant;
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
