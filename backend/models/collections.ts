import type { Row } from "@fitness/core/sync/tables";
import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { memberColumns, syncedBy } from "./member_columns";

export const collections = pgTable(
    "collections",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        title: text("title").notNull(),
        recipeIds: jsonb("recipe_ids").$type<Row<"collections">["recipeIds"]>().notNull(),
    },
    (table) => syncedBy(table, table.id),
);
