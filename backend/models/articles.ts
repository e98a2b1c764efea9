import type { Article } from "@fitness/core/contract/content";
import { pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const articles = pgTable("articles", {
    ...contentColumns(),
    title: text("title").notNull(),
    topic: text("topic").$type<Article["topic"]>().notNull(),
    body: text("body").notNull(),
    videoUrl: text("video_url"),
});
