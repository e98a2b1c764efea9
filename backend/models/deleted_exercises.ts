import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";

/** A member may have trained one offline, and her sets of it still need its name. */
export const deletedExercises = pgTable("deleted_exercises", {
    id: uuid("id").primaryKey(),
    name: text("name").notNull(),
    ...timestamps(),
});
