import { pgTable, uuid } from "drizzle-orm/pg-core";
import { memberColumns, syncedBy } from "./member_columns";

export const favourites = pgTable(
    "favourites",
    {
        ...memberColumns(),
        recipeId: uuid("recipe_id").notNull(),
    },
    (table) => syncedBy(table, table.recipeId),
);
