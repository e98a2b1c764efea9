import type { MemberHead } from "../contract/member";
import type { Totals } from "../contract/user";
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

/** A member's data while one write changes it. The original is never touched, so a refusal leaves no trace. */
export class Draft {
    head: MemberHead;
    private readonly original: Tables;
    /** Null marks a removed row. */
    private readonly touched = new Map<TableName, Map<string, Row<TableName> | null>>();

    constructor({ tables, ...head }: MemberData) {
        this.head = head;
        this.original = tables;
    }

    get<Name extends TableName>(table: Name, key: string): Row<Name> | undefined {
        const row = this.touched.get(table)?.get(key);
        return row === undefined ? this.original[table][key] : (row ?? undefined);
    }

    rows<Name extends TableName>(table: Name): Row<Name>[] {
        const keys = new Set([
            ...Object.keys(this.original[table]),
            ...(this.touched.get(table)?.keys() ?? []),
        ]);
        return [...keys].map((key) => this.get(table, key)).filter((row) => row !== undefined);
    }

    put<Name extends TableName>(table: Name, row: Row<Name>): void {
        this.touch(table).set(keyOf(table, row), row);
    }

    remove(table: TableName, key: string): void {
        if (key in this.original[table]) this.touch(table).set(key, null);
        else this.touched.get(table)?.delete(key);
    }

    addToTotal(total: keyof Totals, amount: number): void {
        this.setTotal(total, this.head.totals[total] + amount);
    }

    setTotal(total: keyof Totals, value: number): void {
        if (value === this.head.totals[total]) return;
        this.head = { ...this.head, totals: { ...this.head.totals, [total]: value } };
    }

    /** False when a write made later has already changed the subject, in which case that one stands. */
    claimIfLatest(subject: string, write: WriteTimes): boolean {
        if (isNewerThanWrite(this.get("lastChanges", subject)?.madeAt, write)) return false;
        this.put("lastChanges", { subject, madeAt: write.madeAt });
        return true;
    }

    finish(): { data: MemberData; changes: Changes } {
        const rows: Partial<Record<TableName, Row<TableName>[]>> = {};
        const removals: Changes["removals"] = [];
        for (const [table, entries] of this.touched) {
            for (const [key, row] of entries) {
                if (row) (rows[table] ??= []).push(row);
                else removals.push({ table, key });
            }
        }
        const changes = { rows, removals } as Changes;
        return { data: { ...this.head, tables: withChanges(this.original, changes) }, changes };
    }

    private touch(table: TableName) {
        const entries = this.touched.get(table) ?? new Map<string, Row<TableName> | null>();
        this.touched.set(table, entries);
        return entries;
    }
}
