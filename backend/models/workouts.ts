import type { WorkoutItem } from "@fitness/core/contract/content";
import { boolean, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";
import { programs } from "./programs";

export const workouts = pgTable("workouts", {
    ...contentColumns(),
    programId: uuid("program_id")
        .notNull()
        .references(() => programs.id, { onDelete: "cascade" }),
    order: integer("sort_order").notNull(),
    title: text("title").notNull(),
    durationMin: integer("duration_min").notNull(),
    pointsValue: integer("points_value").notNull(),
    lighter: boolean("lighter").notNull().default(false),
    items: jsonb("items").$type<WorkoutItem[]>().notNull(),
});
