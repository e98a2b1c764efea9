import { pgTable, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";

/** Starter content that has been loaded once, and now belongs to the editors. */
export const starterItems = pgTable("starter_items", { id: uuid("id").primaryKey(), ...timestamps() });
