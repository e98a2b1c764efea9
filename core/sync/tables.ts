import type { MemberHead, MemberRows, Removal } from "../contract/member";
import { MEMBER_TABLES } from "../contract/tables";

export type TableName = keyof MemberRows;
export type Row<Name extends TableName> = MemberRows[Name][number];
export type Table<Name extends TableName> = Readonly<Record<string, Row<Name>>>;
export type Tables = { readonly [Name in TableName]: Table<Name> };

/** A member's data, or a slice of it. The phone and the server run the same rules on this shape. */
export interface MemberData extends MemberHead {
    tables: Tables;
}

export interface Changes {
    rows: Partial<MemberRows>;
    removals: Removal[];
}

export const TABLE_NAMES = Object.keys(MEMBER_TABLES) as TableName[];

export function keyOf<Name extends TableName>(table: Name, row: Row<Name>): string {
    return (row as Record<string, unknown>)[MEMBER_TABLES[table].key] as string;
}

export const EMPTY_TABLES = Object.fromEntries(TABLE_NAMES.map((name) => [name, {}])) as Tables;

/** Removals go first, since a key can be removed and then used again. Untouched tables keep their identity. */
export function withChanges(tables: Tables, { rows, removals }: Changes): Tables {
    const next: Record<TableName, Record<string, Row<TableName>>> = { ...tables };
    const copyOf = (name: TableName) =>
        next[name] === tables[name] ? (next[name] = { ...tables[name] }) : next[name];
    for (const { table, key } of removals) delete copyOf(table)[key];
    for (const name of TABLE_NAMES) {
        for (const row of rows[name] ?? []) copyOf(name)[keyOf(name, row)] = row;
    }
    return next as Tables;
}

export function tablesOf(rows: Partial<MemberRows>): Tables {
    return withChanges(EMPTY_TABLES, { rows, removals: [] });
}
