import { instantOf } from "@fitness/core/time/instants";

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
const asInApi = (value) =>
    typeof value === "string" && /^\d{4}-.*T.*[+-]\d\d:\d\d$/.test(value) ? instantOf(value) : value;

/** A table's rows, with names and times spelt as the API spells them. */
export async function rowsOf(db, table: string) {
    const { rows } = await db.execute(`select to_json(t) as row from ${snakeCase(table)} t`);
    return rows.map(({ row }) =>
        Object.fromEntries(Object.entries(row).map(([column, value]) => [camelCase(column), asInApi(value)])),
    );
}

/** The rows of every table that is about members, by table. It includes those that her export leaves out. */
export async function memberRows(db) {
    const { rows } = await db.execute(
        "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'",
    );
    const tables = [...rows.map((row) => camelCase(row.table_name)), "deletedAccounts"].sort();
    return Object.fromEntries(await Promise.all(tables.map(async (name) => [name, await rowsOf(db, name)])));
}
