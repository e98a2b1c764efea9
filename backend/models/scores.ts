import { sql } from "drizzle-orm";
import { boolean, index, integer, numeric, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { keyedBy, memberColumns } from "./member_columns";

/** `sortKey` and `listed` are set by the triggers at the end of the first migration. */
export const scores = pgTable(
    "scores",
    {
        ...memberColumns(),
        period: text("period").notNull(),
        points: integer("points").notNull(),
        reachedAt: instant("reached_at").notNull(),
        /** Unique, and lower for a better rank. Compare it in SQL: it has more digits than a number holds. */
        sortKey: numeric("sort_key", { mode: "number" })
            .notNull()
            .default(sql`'0'`),
        /** Whether others see it. */
        listed: boolean("listed").notNull().default(false),
    },
    (table) => [
        keyedBy(table, table.period),
        index()
            .on(table.period, table.sortKey)
            .where(sql`listed`),
    ],
);
