import { boolean, jsonb, pgTable, text } from "drizzle-orm/pg-core";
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
});
