import type { Row } from "@fitness/core/sync/tables";
import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const schedules = pgTable(
    "schedules",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        programId: uuid("program_id").notNull(),
        programTitle: text("program_title").notNull(),
        startDate: plainDate("start_date").notNull(),
        weekdays: jsonb("weekdays").$type<Row<"schedules">["weekdays"]>().notNull(),
        sessionsPerWeek: integer("sessions_per_week").notNull(),
        totalSessions: integer("total_sessions").notNull(),
        removedSessions: integer("removed_sessions").notNull().default(0),
        endedAt: instant("ended_at"),
    },
    (table) => syncedBy(table, table.id),
);
