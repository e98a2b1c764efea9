import { index, numeric, pgTable, smallint, text } from "drizzle-orm/pg-core";

/** Each score that entered (+1) or left (-1) a leaderboard since its marks were laid. Writers only append. */
export const rankMoves = pgTable(
    "rank_moves",
    {
        period: text("period").notNull(),
        sortKey: numeric("sort_key").notNull(),
        change: smallint("change").notNull(),
    },
    (table) => [index().on(table.period)],
);
