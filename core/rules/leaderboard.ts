import { startOfWeek, utcDateOf, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";

export const ALL_TIME = "all";

/** The Monday of the UTC week that holds an instant. */
export function leaderboardWeek(instant: Instant): PlainDate {
    return startOfWeek(utcDateOf(Date.parse(instant)));
}
