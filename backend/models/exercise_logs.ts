import type { ExerciseLog } from "@fitness/core/contract/training";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const exerciseLogs = pgTable(
    "exercise_logs",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        logId: uuid("log_id").notNull(),
        exerciseId: uuid("exercise_id").notNull(),
        name: text("name").notNull(),
        inPlaceOfName: text("in_place_of_name"),
        date: plainDate("date").notNull(),
        startedAt: instant("started_at").notNull(),
        feeling: text("feeling").$type<ExerciseLog["feeling"]>(),
        measure: text("measure").$type<ExerciseLog["measure"]>().notNull(),
        load: text("load").$type<ExerciseLog["load"]>().notNull(),
        rank: integer("rank").notNull(),
        sets: jsonb("sets").$type<ExerciseLog["sets"]>().notNull(),
    },
    (table) => [
        ...syncedBy(table, table.id),
        index().on(table.userId, table.date),
        // In the orders that pick an exercise's first, last and best rows, so that picking reads no others.
        index("exercise_logs_order_index").on(
            table.userId,
            table.exerciseId,
            table.measure,
            table.date,
            table.startedAt,
            table.id,
        ),
        index("exercise_logs_best_index").on(
            table.userId,
            table.exerciseId,
            table.measure,
            table.rank.desc().nullsFirst(),
            table.startedAt,
            table.id,
        ),
    ],
);
