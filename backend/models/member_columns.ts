import { index, integer, primaryKey, type ExtraConfigColumn } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";
import { owner } from "./users";

export const memberColumns = () => ({
    userId: owner(),
    /** Her revision when the row last changed. */
    revision: integer("revision").notNull(),
    ...timestamps(),
});

type Owned = { userId: ExtraConfigColumn; revision: ExtraConfigColumn };

/** Keys are hers alone, so an id that a client chooses can never touch another member's row. */
export const keyedBy = (table: Owned, key: ExtraConfigColumn) => primaryKey({ columns: [table.userId, key] });

/** For a table that phones hold a copy of. */
export const syncedBy = (table: Owned, key: ExtraConfigColumn) => [
    keyedBy(table, key),
    index().on(table.userId, table.revision),
];
