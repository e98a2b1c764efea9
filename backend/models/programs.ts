import type { Program } from "@fitness/core/contract/content";
import { boolean, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const programs = pgTable("programs", {
    ...contentColumns(),
    title: text("title").notNull(),
    description: text("description").notNull(),
    type: text("type").$type<Program["type"]>().notNull(),
    level: text("level").$type<Program["level"]>().notNull(),
    weeks: integer("weeks").notNull(),
    sessionsPerWeek: integer("sessions_per_week").notNull(),
    goals: jsonb("goals").$type<Program["goals"]>().notNull().default([]),
    startNote: text("start_note"),
    forRestDays: boolean("for_rest_days").notNull().default(false),
    coverUrl: text("cover_url"),
});
