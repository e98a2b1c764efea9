import { index, integer, pgTable } from "drizzle-orm/pg-core";
import { plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const dayRuns = pgTable(
    "day_runs",
    {
        ...memberColumns(),
        first: plainDate("first").notNull(),
        last: plainDate("last").notNull(),
        length: integer("length").notNull(),
    },
    (table) => [
        ...syncedBy(table, table.first),
        index().on(table.userId, table.last),
        index().on(table.userId, table.length),
    ],
);
