import { z } from "zod";
import { EQUIPMENT, GOALS, LEVELS, STRAINS } from "../content_kinds";
import {
    ACTIVE_CAL_GOAL,
    HEIGHT_CM,
    MINUTES_TO_TRAIN,
    NICKNAME_LENGTH,
    STEP_GOAL,
    WEEKLY_WORKOUT_GOAL,
} from "../limits";
import { WEEK_STARTS } from "../time/dates";
import { weightKg } from "./body";
import type { EndpointGroup } from "./endpoint";
import { decimal, id, instant, plainDate, setOf, text, timeOfDay, timezone, weekdays, whole } from "./fields";

export const nickname = text(NICKNAME_LENGTH.max, NICKNAME_LENGTH.min).refine(
    (name) => !/[\t\n\r\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/.test(name),
    "must not hold line breaks or invisible characters",
);

/** What she may change about herself. */
export const settings = z.object({
    displayName: text(60),
    nickname,
    heightCm: decimal(HEIGHT_CM, "cm").nullable(),
    unitSystem: z.enum(["metric", "imperial"]),
    stepGoal: whole(STEP_GOAL, "steps"),
    activeCalGoal: whole(ACTIVE_CAL_GOAL, "kcal"),
    workoutGoalPerWeek: whole(WEEKLY_WORKOUT_GOAL),
    leaderboardOptIn: z.boolean(),
    timezone,
    preferredWeekdays: weekdays,
    weekStartsOn: z.literal(WEEK_STARTS, "must be 1 (Monday), 6 (Saturday) or 7 (Sunday)"),
    /** Null turns workout reminders off. */
    reminderTime: timeOfDay.nullable(),
    /** This and the next three are null until she says. */
    goal: z.enum(GOALS).nullable(),
    experience: z.enum(LEVELS).nullable(),
    /** How long she has for a workout. */
    minutes: whole(MINUTES_TO_TRAIN, "minutes").nullable(),
    /** An empty list means that she has none. With null, she is taken to have everything. */
    equipment: setOf(z.enum(EQUIPMENT)).nullable(),
    avoid: setOf(z.enum(STRAINS)),
});

export const user = settings.extend({
    id,
    email: z.string(),
    role: z.enum(["member", "editor"]),
    displayName: z.string(),
    /** Null until Onboarding. */
    nickname: z.string().nullable(),
    /** The operator has taken her off the leaderboard, and she cannot opt in. */
    leaderboardBarred: z.boolean(),
    /** Days before this one earn no points and no streak. */
    firstDay: plainDate,
    createdAt: instant,
});

/** `authId` is the subject of her tokens. Sign-in is this backend's own, so it equals `id`. */
export const profile = user.extend({ authId: z.string() });

export const totals = z.object({
    points: z.int(),
    /** Those done in the app, which are what badges count. */
    workouts: z.int(),
    /** The days that have an outside workout. */
    outsideDays: z.int(),
    weighIns: z.int(),
    longestStreak: z.int(),
    /** How many she has, which numbers the next. */
    pointsEvents: z.int(),
});

const goalChange = z.object({ date: plainDate, at: instant, value: z.int() });

/** Every value that the judged goals have had, oldest first. */
export const goalHistory = z.object({
    stepGoal: z.array(goalChange),
    workoutGoalPerWeek: z.array(goalChange),
});

export type Settings = z.infer<typeof settings>;
export type User = z.infer<typeof user>;
export type Totals = z.infer<typeof totals>;
export type GoalChange = z.infer<typeof goalChange>;
export type GoalHistory = z.infer<typeof goalHistory>;

export const profileWriteEndpoints = {
    "PATCH /me": {
        summary: "Change her settings; the first call that sets a nickname is Onboarding",
        access: "member",
        body: settings.partial().extend({ startWeightKg: weightKg.nullish() }),
        reply: profile,
    },
} satisfies EndpointGroup;
