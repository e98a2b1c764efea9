import type { Exercise } from "@fitness/core/contract/content";
import { boolean, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const exercises = pgTable("exercises", {
    ...contentColumns(),
    name: text("name").notNull(),
    videoUrl: text("video_url"),
    thumbnailUrl: text("thumbnail_url"),
    cues: text("cues").notNull(),
    equipment: jsonb("equipment").$type<string[]>().notNull(),
    sided: boolean("sided").notNull(),
    weighted: boolean("weighted").notNull(),
    weightStep: text("weight_step").$type<Exercise["weightStep"]>().notNull().default("dumbbell"),
    strains: jsonb("strains").$type<Exercise["strains"]>().notNull().default([]),
    alternatives: jsonb("alternatives").$type<string[]>().notNull().default([]),
    difficulty: integer("difficulty").notNull().default(3),
    usualReps: integer("usual_reps"),
    usualSeconds: integer("usual_seconds"),
});
