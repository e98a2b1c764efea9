/** A calendar date, `YYYY-MM-DD`, in no zone. Dates compare as strings. */
export type PlainDate = `${number}-${number}-${number}`;

/** 1 is Monday, 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY = 1;

/** The days that her week can start on: Monday, Saturday and Sunday. */
export const WEEK_STARTS = [1, 6, 7] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export const DAY_MS = 86_400_000;

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

/** Spelled by hand, since every rule calls it often and `toISOString` is several times slower. */
export function utcDateOf(epochMs: number): PlainDate {
    const date = new Date(epochMs);
    return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}` as PlainDate;
}

export function addDays(date: PlainDate, days: number): PlainDate {
    return utcDateOf(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function weekdayOf(date: PlainDate): Weekday {
    return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function startOfWeek(date: PlainDate, firstWeekday: Weekday): PlainDate {
    return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

export function startOfMonth(date: PlainDate): PlainDate {
    return `${date.slice(0, 8)}01` as PlainDate;
}

/** The first day of the month that lies `months` from the date's. */
export function shiftMonth(date: PlainDate, months: number): PlainDate {
    const first = new Date(startOfMonth(date));
    return utcDateOf(first.setUTCMonth(first.getUTCMonth() + months));
}

export function endOfMonth(date: PlainDate): PlainDate {
    return addDays(shiftMonth(date, 1), -1);
}

/** Both ends included. */
export function datesBetween(from: PlainDate, to: PlainDate): PlainDate[] {
    return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));
}

export function earlier<Time extends string>(a: Time, b: Time): Time {
    return a <= b ? a : b;
}

export function later<Time extends string>(a: Time, b: Time): Time {
    return a >= b ? a : b;
}

/** A comparator for `sort` over dates or instants, earliest first. */
export function byTime<Row>(timeOf: (row: Row) => string): (a: Row, b: Row) => number {
    return (a, b) => Number(timeOf(a) > timeOf(b)) - Number(timeOf(a) < timeOf(b));
}
