import type { PlainDate } from "@fitness/core/time/dates";
import { instantOf, type Instant } from "@fitness/core/time/instants";
import { getTableColumns, getTableName, sql } from "drizzle-orm";
import { boolean, customType, date, integer, uuid, type PgColumn, type PgTable } from "drizzle-orm/pg-core";

export const instant = customType<{ data: Instant; driverData: string }>({
    dataType: () => "timestamp (3) with time zone",
    fromDriver: instantOf,
});

export const plainDate = (name: string) => date(name).$type<PlainDate>();

export const timestamps = () => ({
    createdAt: instant("created_at")
        .notNull()
        .default(sql`now()`),
    modifiedAt: instant("modified_at")
        .notNull()
        .default(sql`now()`)
        // The database tells the time, since a prepared query would keep the time at which it was built.
        .$onUpdate(() => sql`now()`),
});

export const contentColumns = () => ({
    id: uuid("id").primaryKey(),
    published: boolean("published").notNull(),
    /** Rises with each save, so that two editors cannot overwrite each other unawares. */
    version: integer("version").notNull().default(1),
    ...timestamps(),
});

/** Columns by the names of their fields. */
export type Columns = Record<string, PgColumn>;

export function columnOf(model: PgTable, field: string): PgColumn {
    const column = getTableColumns(model)[field];
    if (!column) throw new TypeError(`${getTableName(model)} has no field ${field}`);
    return column;
}

/** The columns of a model that hold the fields of one of the contract's schemas. */
export function columnsFor<Model extends PgTable, Field extends keyof Model["_"]["columns"] & string>(
    model: Model,
    schema: { shape: Record<Field, unknown> },
) {
    const columns = Object.keys(schema.shape).map((field) => [field, columnOf(model, field)]);
    return Object.fromEntries(columns) as Pick<Model["_"]["columns"], Field>;
}
