import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { keyedBy, memberColumns } from "./member_columns";

export const scores = pgTable(
    "scores",
    {
        ...memberColumns(),
        period: text("period").notNull(),
        points: integer("points").notNull(),
        reachedAt: instant("reached_at").notNull(),
    },
    (table) => [keyedBy(table, table.period)],
);
