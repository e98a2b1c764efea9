import type { Row } from "@fitness/core/sync/tables";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const outsideWorkouts = pgTable(
    "outside_workouts",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        date: plainDate("date").notNull(),
        kind: text("kind").$type<Row<"outsideWorkouts">["kind"]>().notNull(),
        minutes: integer("minutes").notNull(),
    },
    (table) => [...syncedBy(table, table.id), index().on(table.userId, table.date)],
);
