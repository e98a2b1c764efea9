import moment from "moment-timezone";
import { addDays, utcDateOf, type PlainDate } from "./dates";
import { addMs, instantOf, type Instant } from "./instants";

/** The zone's name as the tz database spells it, whatever case it came in. */
export function zoneName(name: string): string | undefined {
    // moment looks names up in a plain object, where "constructor" would be found.
    return name.toLowerCase().replaceAll("/", "_") in Object.prototype
        ? undefined
        : moment.tz.zone(name)?.name;
}

export function localDate(instant: Instant, timezone: string): PlainDate {
    const epochMs = Date.parse(instant);
    const zone = moment.tz.zone(timezone);
    if (!zone) throw new RangeError(`Unknown time zone ${timezone}`);
    return utcDateOf(epochMs - zone.utcOffset(epochMs) * 60_000);
}

/** What the clock in that zone shows, as `HH:mm`. */
export function localTime(instant: Instant, timezone: string): string {
    return moment.tz(instant, timezone).format("HH:mm");
}

/** When the clock in that zone shows `time` (`HH:mm`) on that date. */
export function localInstant(date: PlainDate, time: string, timezone: string): Instant {
    return instantOf(moment.tz(`${date}T${time}`, timezone).valueOf());
}

export function startOfDay(date: PlainDate, timezone: string): Instant {
    return localInstant(date, "00:00", timezone);
}

export function endOfDay(date: PlainDate, timezone: string): Instant {
    return addMs(startOfDay(addDays(date, 1), timezone), -1);
}

/** The instant, or the end of that date if the instant comes after it. */
export function byEndOfDay(instant: Instant, date: PlainDate, timezone: string): Instant {
    return localDate(instant, timezone) <= date ? instant : endOfDay(date, timezone);
}
