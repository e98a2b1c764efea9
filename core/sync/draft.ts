import type { MemberHead } from "../contract/member";
import type { Totals } from "../contract/user";
import type { Instant } from "../time/instants";
import { selectFrom, selectsKey, type Slice } from "./slice";
import { isNewerThanWrite, type WriteTimes } from "./write_order";
import {
    keyOf,
    withChanges,
    type Changes,
    type MemberData,
    type Row,
    type TableName,
    type Tables,
} from "./tables";

/** A draft as those parts of a rule see it that change nothing. */
export type DraftReader = Pick<Draft, "head" | "get" | "rows">;

/**
 * A slice of a member's data while one write changes it. The original is never touched, so a refusal leaves no trace.
 * The phone holds more than the slice and the server loads no more, so a read outside it throws on both.
 */
export class Draft {
    head: MemberHead;
    /** Whether some of the write gave way to a change that was made later. She is told of it. */
    overtaken = false;
    private readonly original: Tables;
    private readonly selected = new Map<TableName, Map<string, Row<TableName>>>();
    /** Null marks a removed row. */
    private readonly touched = new Map<TableName, Map<string, Row<TableName> | null>>();

    constructor(
        { tables, ...head }: MemberData,
        private readonly slice: Slice,
    ) {
        this.head = head;
        this.original = tables;
    }

    get<Name extends TableName>(table: Name, key: string): Row<Name> | undefined {
        const changed = this.touched.get(table)?.get(key);
        if (changed !== undefined) return changed ?? undefined;
        const row = this.rowsInSlice(table).get(key);
        if (!row && !selectsKey(table, this.slice[table] ?? [], key))
            throw new RangeError(`A rule read ${table} ${key}, which is outside its slice.`);
        return row;
    }

    /** The slice's rows of that table, as changed so far. */
    rows<Name extends TableName>(table: Name): Row<Name>[] {
        const [stored, touched] = [this.rowsInSlice(table), this.touched.get(table)];
        const rows = touched ? new Map([...stored, ...touched]) : stored;
        return [...rows.values()].filter((row) => row !== null);
    }

    put<Name extends TableName>(table: Name, row: Row<Name>): void {
        this.touch(table).set(keyOf(table, row), row);
    }

    remove(table: TableName, key: string): void {
        if (!this.get(table, key)) return;
        if (this.rowsInSlice(table).has(key)) this.touch(table).set(key, null);
        else this.touched.get(table)?.delete(key);
    }

    addToTotal(total: keyof Totals, amount: number): void {
        this.setTotal(total, this.head.totals[total] + amount);
    }

    setTotal(total: keyof Totals, value: number): void {
        if (value === this.head.totals[total]) return;
        this.head = { ...this.head, totals: { ...this.head.totals, [total]: value } };
    }

    /** Whether a change made at `changedAt` stands against the write. It is no loss if the two agree. */
    givesWayTo(changedAt: Instant | null | undefined, write: WriteTimes, { agrees = false } = {}): boolean {
        const isLater = isNewerThanWrite(changedAt, write);
        if (isLater && !agrees) this.overtaken = true;
        return isLater;
    }

    /** False when a write made later has already changed the subject, in which case that one stands. */
    claimIfLatest(subject: string, write: WriteTimes, outcome: { agrees?: boolean } = {}): boolean {
        if (this.givesWayTo(this.get("lastChanges", subject)?.madeAt, write, outcome)) return false;
        this.put("lastChanges", { subject, madeAt: write.madeAt });
        return true;
    }

    finish(): { data: MemberData; changes: Changes; overtaken: boolean } {
        const rows: Partial<Record<TableName, Row<TableName>[]>> = {};
        const removals: Changes["removals"] = [];
        for (const [table, entries] of this.touched) {
            for (const [key, row] of entries) {
                if (row) (rows[table] ??= []).push(row);
                else removals.push({ table, key });
            }
        }
        const changes = { rows, removals } as Changes;
        return {
            data: { ...this.head, tables: withChanges(this.original, changes) },
            changes,
            overtaken: this.overtaken,
        };
    }

    private rowsInSlice(table: TableName): Map<string, Row<TableName>> {
        const known = this.selected.get(table);
        if (known) return known;
        const selectors = this.slice[table];
        if (!selectors) throw new RangeError(`A rule read ${table}, which is outside its slice.`);
        const rows = new Map(
            selectFrom<TableName>(this.original[table], selectors).map((row) => [keyOf(table, row), row]),
        );
        this.selected.set(table, rows);
        return rows;
    }

    private touch(table: TableName) {
        const entries = this.touched.get(table) ?? new Map<string, Row<TableName> | null>();
        this.touched.set(table, entries);
        return entries;
    }
}
