import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { memberColumns } from "./member_columns";

/** The keys of removed rows, so that a sync can tell her other phones. */
export const removals = pgTable(
    "removals",
    { ...memberColumns(), table: text("table_name").notNull(), key: text("key").notNull() },
    (table) => [
        primaryKey({ columns: [table.userId, table.table, table.key] }),
        index().on(table.userId, table.revision),
    ],
);
