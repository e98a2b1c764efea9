import type { AchievementDef } from "@fitness/core/contract/content";
import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const achievementDefs = pgTable("achievement_defs", {
    ...contentColumns(),
    title: text("title").notNull(),
    description: text("description").notNull(),
    metric: text("metric").$type<AchievementDef["metric"]>().notNull(),
    threshold: integer("threshold").notNull(),
    rewardPoints: integer("reward_points").notNull(),
    iconUrl: text("icon_url"),
});
