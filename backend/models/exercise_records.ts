import type { Row } from "@fitness/core/sync/tables";
import { jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { memberColumns, syncedBy } from "./member_columns";

export const exerciseRecords = pgTable(
    "exercise_records",
    {
        ...memberColumns(),
        exerciseId: uuid("exercise_id").notNull(),
        best: jsonb("best").$type<Row<"records">["best"]>().notNull(),
        recent: jsonb("recent").$type<Row<"records">["recent"]>().notNull(),
    },
    (table) => syncedBy(table, table.exerciseId),
);
