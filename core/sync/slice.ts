import type { MemberRows } from "../contract/member";
import { addDays, startOfMonth, type PlainDate } from "../time/dates";
import { TABLE_NAMES, type Row, type TableName, type Tables } from "./tables";

/** One of a list of values, or within a range with both ends included. */
export type Condition = readonly string[] | { from?: string; to?: string };

/** Rows that meet every condition; with `highest`, only the one that has most of that field. */
export interface Selector<Field extends string = string> {
    where?: Partial<Record<Field, Condition>>;
    highest?: Field;
}

/** The rows that a rule or a read needs. The server turns it into one query; `selectRows` is its meaning. */
export type Slice = { [Name in TableName]?: readonly Selector<keyof Row<Name> & string>[] };

export const ALL = [{}] as const;

export function isList(condition: Condition): condition is readonly string[] {
    return Array.isArray(condition);
}

function meets(value: string, condition: Condition): boolean {
    if (isList(condition)) return condition.includes(value);
    return value >= (condition.from ?? value) && value <= (condition.to ?? value);
}

function select(rows: Record<string, unknown>[], { where = {}, highest }: Selector) {
    const conditions = Object.entries(where) as [string, Condition][];
    const matching = rows.filter((row) =>
        conditions.every(([field, condition]) => meets(row[field] as string, condition)),
    );
    return highest ? matching.sort((a, b) => Number(b[highest]) - Number(a[highest])).slice(0, 1) : matching;
}

export function selectRows(tables: Tables, slice: Slice): Partial<MemberRows> {
    return Object.fromEntries(
        TABLE_NAMES.filter((name) => slice[name]).map((name) => {
            const rows = Object.values<Record<string, unknown>>(tables[name]);
            const selectors: readonly Selector[] = slice[name] ?? [];
            return [name, [...new Set(selectors.flatMap((selector) => select(rows, selector)))]];
        }),
    );
}

/** The runs that a change on `date` or later can join or split, and the longest before them. */
export function dayRunsFrom(date: PlainDate): Slice["dayRuns"] {
    return [
        { where: { last: { from: addDays(date, -1) } } },
        { where: { last: { to: addDays(date, -2) } }, highest: "length" },
    ];
}

// A health sync reaches back 30 days, and judging a day needs the rest of its week.
const DAYS_KEPT = 38;

export function horizonOn(today: PlainDate): PlainDate {
    return startOfMonth(addDays(today, -DAYS_KEPT));
}

/** What a phone holds: all that any write of hers can touch, and no more, so it does not grow with the years. */
export function phoneSlice(horizon: PlainDate): Slice {
    const recent = [{ where: { date: { from: horizon } } }];
    return {
        schedules: ALL,
        sessions: [...recent, { where: { status: ["planned", "skipped"] } }],
        logs: recent,
        records: ALL,
        days: recent,
        readings: recent,
        dayRuns: dayRunsFrom(horizon),
        weekRuns: [{ where: { last: { from: addDays(horizon, -14) } } }],
        pointsEvents: recent,
        achievements: ALL,
        bodyEntries: ALL,
        photos: ALL,
        favourites: ALL,
        collections: ALL,
    };
}
