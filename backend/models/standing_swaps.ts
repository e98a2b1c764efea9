import { pgTable, uuid } from "drizzle-orm/pg-core";
import { memberColumns, syncedBy } from "./member_columns";

export const standingSwaps = pgTable(
    "standing_swaps",
    {
        ...memberColumns(),
        exerciseId: uuid("exercise_id").notNull(),
        replacementId: uuid("replacement_id").notNull(),
    },
    (table) => syncedBy(table, table.exerciseId),
);
