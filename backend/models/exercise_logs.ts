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
        index().on(table.userId, table.exerciseId, table.date),
        // In the order of BEST_CANDIDATES, so that finding her best reads three rows however many there are.
        index("exercise_logs_best_index").on(
            table.userId,
            table.exerciseId,
            table.rank.desc().nullsFirst(),
            table.startedAt,
        ),
    ],
);
