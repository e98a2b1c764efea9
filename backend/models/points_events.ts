import type { Row } from "@fitness/core/sync/tables";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const pointsEvents = pgTable(
    "points_events",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        reason: text("reason").$type<Row<"pointsEvents">["reason"]>().notNull(),
        amount: integer("amount").notNull(),
        refId: text("ref_id").notNull(),
        title: text("title"),
        date: plainDate("date").notNull(),
        sequence: integer("sequence").notNull().default(0),
        cause: text("cause").$type<Row<"pointsEvents">["cause"]>(),
        steps: integer("steps"),
    },
    (table) => [...syncedBy(table, table.id), index().on(table.userId, table.date)],
);
