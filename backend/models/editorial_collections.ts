import { jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const editorialCollections = pgTable("editorial_collections", {
    ...contentColumns(),
    title: text("title").notNull(),
    recipeIds: jsonb("recipe_ids").$type<string[]>().notNull(),
});
