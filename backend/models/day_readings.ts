import type { Row } from "@fitness/core/sync/tables";
import { jsonb, pgTable } from "drizzle-orm/pg-core";
import { plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const dayReadings = pgTable(
    "day_readings",
    {
        ...memberColumns(),
        date: plainDate("date").notNull(),
        readings: jsonb("readings").$type<Row<"readings">["readings"]>().notNull(),
    },
    (table) => syncedBy(table, table.date),
);
