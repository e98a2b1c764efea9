import type { Row } from "@fitness/core/sync/tables";
import { boolean, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant, plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const activityDays = pgTable(
    "activity_days",
    {
        ...memberColumns(),
        date: plainDate("date").notNull(),
        steps: integer("steps").notNull(),
        distanceM: integer("distance_m").notNull(),
        activeKcal: integer("active_kcal").notNull(),
        source: text("source").$type<Row<"days">["source"]>(),
        syncedAt: instant("synced_at"),
        workouts: integer("workouts").notNull(),
        outsideWorkouts: integer("outside_workouts").notNull().default(0),
        goalMet: boolean("goal_met").notNull(),
        goalMetAt: instant("goal_met_at"),
    },
    (table) => syncedBy(table, table.date),
);
