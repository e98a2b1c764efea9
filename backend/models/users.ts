import type { GoalHistory, User } from "@fitness/core/contract/user";
import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { plainDate, timestamps } from "../database/columns";

export const users = pgTable("users", {
    id: uuid("id").primaryKey(),
    email: text("email").notNull().unique(),
    role: text("role").$type<User["role"]>().notNull(),
    displayName: text("display_name").notNull(),
    nickname: text("nickname"),
    /** The nickname without regard to letter case. */
    nicknameKey: text("nickname_key").unique(),
    heightCm: doublePrecision("height_cm"),
    unitSystem: text("unit_system").$type<User["unitSystem"]>().notNull(),
    stepGoal: integer("step_goal").notNull(),
    activeCalGoal: integer("active_cal_goal").notNull(),
    workoutGoalPerWeek: integer("workout_goal_per_week").notNull(),
    leaderboardOptIn: boolean("leaderboard_opt_in").notNull(),
    leaderboardBarred: boolean("leaderboard_barred").notNull().default(false),
    timezone: text("timezone").notNull(),
    preferredWeekdays: jsonb("preferred_weekdays").$type<User["preferredWeekdays"]>().notNull(),
    weekStartsOn: integer("week_starts_on").$type<User["weekStartsOn"]>().notNull().default(1),
    reminderTime: text("reminder_time"),
    goal: text("goal").$type<User["goal"]>(),
    experience: text("experience").$type<User["experience"]>(),
    minutes: integer("minutes"),
    equipment: jsonb("equipment").$type<User["equipment"]>(),
    avoid: jsonb("avoid").$type<User["avoid"]>().notNull().default([]),
    firstDay: plainDate("first_day").notNull(),
    points: integer("points").notNull(),
    workouts: integer("workouts").notNull(),
    outsideDays: integer("outside_days").notNull().default(0),
    weighIns: integer("weigh_ins").notNull(),
    longestStreak: integer("longest_streak").notNull(),
    pointsEvents: integer("points_events").notNull().default(0),
    goalHistory: jsonb("goal_history").$type<GoalHistory>().notNull(),
    /** Rises with every change to her data. A phone asks for what changed since the one it has. */
    revision: integer("revision").notNull().default(0),
    /** A phone with an earlier revision needs a full sync: a write since may have uncovered a row that it lacks. */
    fullSyncBefore: integer("full_sync_before").notNull().default(0),
    ...timestamps(),
});

/** The `user_id` of a table about a member. Its rows go when her account does. */
export const owner = () =>
    uuid("user_id")
        .notNull()
        .references(() => users.id, { onDelete: "cascade" });
