import { getTableColumns, getTableName } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Statement } from "./database";

/** Some of a model's fields, for statements that move many rows in and out as one JSON value. */
export interface Shape {
    table: string;
    fields: string[];
    column(field: string): string;
    type(field: string): string;
    /** A select list whose rows turn into JSON with the contract's names and spellings. */
    selectList: string;
    /** The column definitions that `json_to_recordset` needs to read such JSON. */
    recordType: string;
}

export function shapeOf(model: PgTable, fields: string[]): Shape {
    const columns = getTableColumns(model);
    const table = getTableName(model);
    function columnOf(field: string) {
        const definition = columns[field];
        if (!definition) throw new TypeError(`${table} has no field ${field}`);
        return definition;
    }
    const column = (field: string) => `"${columnOf(field).name}"`;
    const type = (field: string) => columnOf(field).getSQLType();
    const asJson = (field: string) =>
        type(field).startsWith("timestamp")
            ? `to_char(${table}.${column(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
            : `${table}.${column(field)}`;
    return {
        table,
        fields,
        column,
        type,
        selectList: fields.map((field) => `${asJson(field)} as "${field}"`).join(", "),
        recordType: fields.map((field) => `"${field}" ${type(field)}`).join(", "),
    };
}

const statements = new Map<string, Statement>();

/** Writes the SQL for a form of statement once. `form` must hold no values, or there would be no end of them. */
export function statementFor(form: string, writeSql: () => string): Statement {
    const statement = statements.get(form) ?? { name: `form_${statements.size}`, text: writeSql() };
    statements.set(form, statement);
    return statement;
}
