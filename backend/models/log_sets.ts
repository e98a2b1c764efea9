import type { Row } from "@fitness/core/sync/tables";
import { jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { keyedBy, memberColumns } from "./member_columns";

export const logSets = pgTable(
    "log_sets",
    {
        ...memberColumns(),
        logId: uuid("log_id").notNull(),
        sets: jsonb("sets").$type<Row<"logSets">["sets"]>().notNull(),
    },
    (table) => [keyedBy(table, table.logId)],
);
