import { startOfWeek, utcDateOf, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";

export const ALL_TIME = "all";

/** The Monday of the UTC week that holds an instant. */
export function leaderboardWeek(instant: Instant): PlainDate {
    return startOfWeek(utcDateOf(Date.parse(instant)));
}

/** Nicknames with the same key count as the same. Going by way of upper case makes "ß" and "ss" alike too. */
export function nicknameKey(nickname: string): string {
    return nickname.normalize("NFKC").toUpperCase().toLowerCase();
}
