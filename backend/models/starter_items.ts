import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";

/** The starter content that this database has been given. */
export const starterItems = pgTable("starter_items", {
    id: uuid("id").primaryKey(),
    /** Of the fixture as it last was. Null for one that 0.1.0 loaded. */
    digest: text("digest"),
    /** The item's version when a fixture last set it. With any other, an editor has changed it. */
    version: integer("version").notNull().default(1),
    ...timestamps(),
});
