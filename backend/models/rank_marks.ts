import { integer, numeric, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

/** Milestones along a leaderboard: how many listed scores came before `sortKey` when it was laid. */
export const rankMarks = pgTable(
    "rank_marks",
    {
        period: text("period").notNull(),
        sortKey: numeric("sort_key").notNull(),
        ahead: integer("ahead").notNull(),
    },
    (table) => [primaryKey({ columns: [table.period, table.sortKey] })],
);
