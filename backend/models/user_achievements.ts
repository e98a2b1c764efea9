import { boolean, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const userAchievements = pgTable(
    "user_achievements",
    {
        ...memberColumns(),
        achievementId: uuid("achievement_id").notNull(),
        title: text("title").notNull(),
        description: text("description").notNull(),
        rewardPoints: integer("reward_points").notNull(),
        date: plainDate("date").notNull(),
        earnedAt: instant("earned_at").notNull(),
        announced: boolean("announced").notNull(),
    },
    (table) => syncedBy(table, table.achievementId),
);
