import { boolean, integer, pgSequence, pgTable } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";

/** A sequence never repeats the number of an edit that was rolled back, so no cache can mistake the two. */
export const contentVersions = pgSequence("content_versions");

/** One row, whose version changes with every edit of any content. */
export const contentVersion = pgTable("content_version", {
    id: boolean("id").primaryKey().default(true),
    version: integer("version").notNull(),
    ...timestamps(),
});
