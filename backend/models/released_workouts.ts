import type { Library } from "@fitness/core/content/editing/library";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";
import { workouts } from "./workouts";

/** Workouts that members have been offered. The reference keeps them from ever being deleted. */
export const releasedWorkouts = pgTable("released_workouts", {
    id: uuid("id")
        .primaryKey()
        .references(() => workouts.id),
    state: text("state").$type<Library["released"][string]>().notNull(),
    ...timestamps(),
});
