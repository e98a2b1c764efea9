import type { Row } from "@fitness/core/sync/tables";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const sessions = pgTable(
    "sessions",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        scheduleId: uuid("schedule_id"),
        programId: uuid("program_id").notNull(),
        workoutId: uuid("workout_id").notNull(),
        title: text("title").notNull(),
        position: integer("position").notNull(),
        date: plainDate("date").notNull(),
        status: text("status").$type<Row<"sessions">["status"]>().notNull(),
        completedAt: instant("completed_at"),
        changedAt: instant("changed_at").notNull(),
        previous: jsonb("previous").$type<Row<"sessions">["previous"]>(),
    },
    (table) => [
        ...syncedBy(table, table.id),
        index().on(table.userId, table.date),
        index().on(table.userId, table.scheduleId),
    ],
);
