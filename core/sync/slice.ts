import type { MemberRows } from "../contract/member";
import type { Condition, Selector } from "../contract/selector";
import { MEMBER_TABLES } from "../contract/tables";
import { addDays, startOfMonth, type PlainDate } from "../time/dates";
import { TABLE_NAMES, type Row, type Table, type TableName, type Tables } from "./tables";

export type { Selector };

/** The rows that a rule or a read needs. The server turns it into one query; `selectRows` is its meaning. */
export type Slice = { [Name in TableName]?: readonly Selector<keyof Row<Name> & string>[] };

export const ALL = [{}] as const;

/** The rows of all the slices. Spreading them into one object would keep only the last word on each table. */
export function joinSlices(...slices: Slice[]): Slice {
    const joined: Record<string, readonly Selector[]> = {};
    for (const [name, selectors] of slices.flatMap((slice) => Object.entries(slice)))
        joined[name] = [...(joined[name] ?? []), ...selectors];
    return joined;
}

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

export function selectFrom<Name extends TableName>(
    table: Table<Name>,
    selectors: readonly Selector[],
): Row<Name>[] {
    const rows = Object.values<Record<string, unknown>>(table);
    return [...new Set(selectors.flatMap((selector) => select(rows, selector)))] as Row<Name>[];
}

export function selectRows(tables: Tables, slice: Slice): Partial<MemberRows> {
    return Object.fromEntries(
        TABLE_NAMES.filter((name) => slice[name]).map((name) => [
            name,
            selectFrom<TableName>(tables[name], slice[name] ?? []),
        ]),
    );
}

/** Whether the selectors would bring a row with this key, whatever else it held. */
export function selectsKey(table: TableName, selectors: readonly Selector[], key: string): boolean {
    return selectors.some(
        ({ where = {}, highest }) =>
            !highest &&
            Object.entries(where).every(
                ([field, condition = {}]) => field === MEMBER_TABLES[table].key && meets(key, condition),
            ),
    );
}

// A health sync reaches back 30 days, and judging a day needs the rest of its week.
const DAYS_KEPT = 38;

export function horizonOn(today: PlainDate): PlainDate {
    return startOfMonth(addDays(today, -DAYS_KEPT));
}

/** What a phone holds: all that any write of hers can touch, and no more, so it does not grow with the years. */
export function phoneSlice(horizon: PlainDate): Slice {
    return Object.fromEntries(
        Object.entries(MEMBER_TABLES).flatMap(([name, { onPhone }]) =>
            onPhone ? [[name, onPhone(horizon)]] : [],
        ),
    );
}
