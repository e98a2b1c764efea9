// Many rows travel as one value, so one prepared query can carry several lists of any length.
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Columns } from "./columns";

/** Like `inArray`, for a list that is one SQL value. */
export const isAnyOf = (column: PgColumn, list: SQLWrapper) => sql`${column} = any(${list})`;

function spelledForJson(column: PgColumn): SQL {
    return column.getSQLType().startsWith("timestamp")
        ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : sql`${column}`;
}

/** These columns as one JSON column. A wide row costs the driver much less that way. */
export function jsonObject<Value>(columns: Columns): SQL<Value> {
    const entries = Object.entries(columns).map(
        ([field, column]) => sql`${field}, ${spelledForJson(column)}`,
    );
    return sql<Value>`json_build_object(${sql.join(entries, sql`, `)})`.inlineParams();
}

/** What to select for `jsonList`, so that rows come with the models' field names and times as `Instant`. */
export function jsonFields(columns: Columns): Record<string, SQL.Aliased> {
    return Object.fromEntries(
        Object.entries(columns).map(([field, column]) => [field, spelledForJson(column).as(field)]),
    );
}

/** The rows of these queries, in order, as one JSON column of an outer query. */
export function jsonList<Item>(...queries: SQLWrapper[]): SQL<Item[]> {
    const items = sql.join(queries, sql` union all `);
    // Drizzle would send a limit as a parameter, and PostgreSQL plans badly for a limit that it does not know.
    return sql<Item[]>`to_json(array(select item from (${items}) item))`.inlineParams();
}

/** SQL types by the names of fields. */
export type SqlTypes = Record<string, string>;

export function sqlTypesOf(columns: Columns): SqlTypes {
    return Object.fromEntries(Object.entries(columns).map(([field, column]) => [field, column.getSQLType()]));
}

/** The list in brackets that tells `json_to_recordset` what its rows hold. */
export function fieldsWithTypes(types: SqlTypes): SQL {
    const fields = Object.entries(types).map(
        ([field, type]) => sql`${sql.identifier(field)} ${sql.raw(type)}`,
    );
    return sql`(${sql.join(fields, sql`, `)})`;
}

/** The reverse of `jsonList`: a JSON list of rows, as the table `given` to select their fields from. */
export function tableFromJson(json: SQL, columns: Columns): SQL {
    return sql`json_to_recordset(${json}) as given${fieldsWithTypes(sqlTypesOf(columns))}`;
}
