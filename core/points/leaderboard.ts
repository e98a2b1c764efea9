import { DAY_MS, MONDAY, startOfWeek, utcDateOf, type PlainDate } from "../time/dates";
import { instantOf, type Instant } from "../time/instants";

export const ALL_TIME = "all";
export const LEADERBOARD_ROWS = 50;

/** The Monday of the UTC week that holds an instant. */
export function leaderboardWeek(instant: Instant): PlainDate {
    return startOfWeek(utcDateOf(Date.parse(instant)), MONDAY);
}

/** The last moment of the UTC week that holds an instant. */
export function leaderboardWeekEnd(instant: Instant): Instant {
    return instantOf(Date.parse(leaderboardWeek(instant)) + 7 * DAY_MS - 1);
}

/** Nicknames with the same key count as the same. Going by way of upper case makes "ß" and "ss" alike too. */
export function nicknameKey(nickname: string): string {
    return nickname.normalize("NFKC").toUpperCase().toLowerCase();
}
