import type { MemberRows } from "../contract/member";
import type { Condition, FirstRows, Selector } from "../contract/selector";
import { MEMBER_TABLES } from "../contract/tables";
import { addDays, startOfMonth, utcDateOf, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";
import {
    keyOf,
    TABLE_NAMES,
    type Changes,
    type Row,
    type Table,
    type TableName,
    type Tables,
} from "./tables";

/** The rows that a rule or a read needs. The server turns it into one query; `selectRows` is its meaning. */
export type Slice = { [Name in TableName]?: readonly Selector<keyof Row<Name> & string>[] };

/** The rows of all the slices. Spreading them into one object would keep only the last word on each table. */
export function joinSlices(...slices: Slice[]): Slice {
    const joined: Record<string, Selector[]> = {};
    for (const slice of slices) {
        for (const [name, selectors] of Object.entries(slice)) (joined[name] ??= []).push(...selectors);
    }
    return joined;
}

export function isList(condition: Condition): condition is readonly string[] {
    return Array.isArray(condition);
}

function meets(value: string, condition: Condition): boolean {
    if (isList(condition)) return condition.includes(value);
    return value >= (condition.from ?? value) && value <= (condition.to ?? value);
}

type AnyRow = Record<string, unknown>;

function firstOf(rows: AnyRow[], { count, by, per }: FirstRows): AnyRow[] {
    function compare(a: AnyRow, b: AnyRow): number {
        const [field, direction] = Object.entries(by).find(([each]) => a[each] !== b[each]) ?? [];
        if (!field) return 0;
        return (a[field] as string) < (b[field] as string) === (direction === "asc") ? -1 : 1;
    }
    const taken = new Map<unknown, number>();
    return rows.sort(compare).filter((row) => {
        const group = per && row[per];
        const place = taken.get(group) ?? 0;
        taken.set(group, place + 1);
        return place < count;
    });
}

function select(rows: AnyRow[], { where = {}, first }: Selector) {
    const conditions = Object.entries(where) as [string, Condition][];
    const matching = rows.filter((row) =>
        conditions.every(([field, condition]) => meets(row[field] as string, condition)),
    );
    return first ? firstOf(matching, first) : matching;
}

function selectedByAny(rows: AnyRow[], selectors: readonly Selector[]): Set<AnyRow> {
    const selected = new Set<AnyRow>();
    for (const selector of selectors) {
        for (const row of select(rows, selector)) selected.add(row);
    }
    return selected;
}

export function selectFrom<Name extends TableName>(
    table: Table<Name>,
    selectors: readonly Selector[],
): Row<Name>[] {
    return [...selectedByAny(Object.values<AnyRow>(table), selectors)] as Row<Name>[];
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
        ({ where = {}, first }) =>
            !first &&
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

const keptOf = (name: TableName, horizon: PlainDate): readonly Selector[] =>
    MEMBER_TABLES[name].onPhone?.(horizon) ?? [];

/** The tables of which a phone keeps some rows for their place in an order, such as her best set. */
const PICKED_TABLES = TABLE_NAMES.filter((name) => keptOf(name, utcDateOf(0)).some(({ first }) => first));

/**
 * Whether a write's changes can make an unchanged row one of those that a phone keeps. Deleting her best old set
 * makes another the best, and the phone does not have that one. `before` holds the rows that the write read.
 */
export function mayUncoverRows(before: Tables, { rows, removals }: Changes, now: Instant): boolean {
    // No phone's horizon is later than this, since no zone is more than a day ahead of UTC.
    const horizon = horizonOn(addDays(utcDateOf(Date.parse(now)), 1));
    return PICKED_TABLES.some((name) => {
        const put: Row<TableName>[] = rows[name] ?? [];
        const removed = removals.filter(({ table }) => table === name).map(({ key }) => key);
        const lost = [...removed, ...put.map((row) => keyOf(name, row))].flatMap(
            (key) => before[name][key] ?? [],
        );
        const keptAnyway = keptOf(name, horizon).filter(({ first }) => !first);
        const changed = [...put, ...lost];
        const kept = selectedByAny(changed, keptAnyway);
        return changed.some((row) => !kept.has(row));
    });
}
