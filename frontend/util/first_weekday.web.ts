import type { Weekday } from "@fitness/core/time/dates";

/** expo-localization gives no first weekday in a browser. One without `getWeekInfo` gets Monday. */
export function firstWeekday(): Weekday {
    const locale = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale);
    return (locale.getWeekInfo?.().firstDay ?? 1) as Weekday;
}
