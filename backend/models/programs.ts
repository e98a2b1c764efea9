import type { Program } from "@fitness/core/contract/content";
import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const programs = pgTable("programs", {
    ...contentColumns(),
    title: text("title").notNull(),
    description: text("description").notNull(),
    type: text("type").$type<Program["type"]>().notNull(),
    level: text("level").$type<Program["level"]>().notNull(),
    weeks: integer("weeks").notNull(),
    sessionsPerWeek: integer("sessions_per_week").notNull(),
    coverUrl: text("cover_url"),
});
