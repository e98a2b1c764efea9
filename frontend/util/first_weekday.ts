import type { Weekday } from "@fitness/core/time/dates";
import { getCalendars } from "expo-localization";

/** The day that the phone starts its weeks on. */
export function firstWeekday(): Weekday {
    // The phone counts from Sunday as 1.
    const fromSunday = getCalendars()[0].firstWeekday ?? 2;
    return (fromSunday - 1 || 7) as Weekday;
}
