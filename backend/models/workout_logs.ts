import type { Row } from "@fitness/core/sync/tables";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const workoutLogs = pgTable(
    "workout_logs",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        sessionId: uuid("session_id"),
        workoutId: uuid("workout_id").notNull(),
        title: text("title").notNull(),
        date: plainDate("date").notNull(),
        startedAt: instant("started_at").notNull(),
        endedAt: instant("ended_at").notNull(),
        activeSeconds: integer("active_seconds").notNull(),
        completedItems: integer("completed_items").notNull(),
        totalItems: integer("total_items").notNull(),
        pointsAwarded: integer("points_awarded").notNull(),
        outcome: text("outcome").$type<Row<"logs">["outcome"]>().notNull(),
        note: text("note"),
        feeling: text("feeling").$type<Row<"logs">["feeling"]>(),
    },
    (table) => [...syncedBy(table, table.id), index().on(table.userId, table.date)],
);
