import { z } from "zod";
import { MAX_DAYS_PER_UPLOAD } from "../limits";
import type { EndpointGroup } from "./endpoint";
import { decimal, id, instant, nothing, plainDate, text, timezone } from "./fields";

export const activitySource = z.enum(["health", "manual"]);

const movement = z.object({ steps: z.int(), distanceM: z.int(), activeKcal: z.int() });

export const activityDay = movement.extend({
    date: plainDate,
    /** Null when there is no reading, which is not the same as no steps. */
    source: activitySource.nullable(),
    syncedAt: instant.nullable(),
    /** Done workouts, without repeats of the same one. */
    workouts: z.int(),
    /** Her runs, classes and the like. Neither count includes a day before her first. */
    outsideWorkouts: z.int(),
    goalMet: z.boolean(),
    goalMetAt: instant.nullable(),
});

const reading = movement.extend({ origin: z.string(), source: activitySource, madeAt: instant });

/** The latest reading of a day from each device and zone, and her latest manual entry. */
export const dayReadings = z.object({ date: plainDate, readings: z.array(reading) });

/** Consecutive goal days, or consecutive goal weeks named by their first days. */
export const run = z.object({ first: plainDate, last: plainDate, length: z.int() });

export const pointsEvent = z.object({
    id,
    reason: z.enum(["workout", "goal", "achievement"]),
    amount: z.int(),
    /** The log's id, the goal's date or the achievement's id. */
    refId: z.string(),
    /** The workout's or the achievement's title. */
    title: z.string().nullable(),
    date: plainDate,
    /** When it was earned, however late it synced. */
    createdAt: instant,
    /** Her events are numbered in the order in which they were recorded. */
    sequence: z.int(),
    /** Why a day goal was paid, taken back or moved. Null for other events, and where it is not known. */
    cause: z
        .enum([
            "steps",
            "workout",
            "outside_workout",
            "steps_corrected",
            "goal_raised",
            "workout_deleted",
            "outside_workout_deleted",
            "moved",
        ])
        .nullable(),
    /** The day's steps at that moment, where they or their goal were the cause. */
    steps: z.int().nullable(),
});

/** Her points on one leaderboard. `period` is "all", or the Monday of a UTC week. */
export const score = z.object({ period: z.string(), points: z.int(), reachedAt: instant });

export const userAchievement = z.object({
    achievementId: id,
    title: z.string(),
    description: z.string(),
    rewardPoints: z.int(),
    date: plainDate,
    earnedAt: instant,
    announced: z.boolean(),
});

export type ActivityDay = z.infer<typeof activityDay>;
export type Reading = z.infer<typeof reading>;
export type Run = z.infer<typeof run>;
export type PointsEvent = z.infer<typeof pointsEvent>;
export type UserAchievement = z.infer<typeof userAchievement>;

const reportedDay = z.object({
    date: plainDate,
    steps: z.int("must be a whole number").min(0, "must not be negative"),
    distanceM: decimal({ min: 0, max: 1e9 }).nullish(),
    activeKcal: decimal({ min: 0, max: 1e9 }).nullish(),
    source: activitySource,
});

export const activityWriteEndpoints = {
    "PUT /activity": {
        summary: "Report days from the health store, or typed in",
        access: "subscriberWhenMade",
        body: z.object({
            deviceId: text(100).optional(),
            /** The zone that the device cut its days in. */
            timezone: timezone.optional(),
            days: z.array(reportedDay).max(MAX_DAYS_PER_UPLOAD),
        }),
        reply: nothing,
    },
    "POST /achievements/announced": {
        summary: "Note that she has been shown these achievements",
        access: "member",
        body: z.object({ achievementIds: z.array(id).max(500) }),
        reply: nothing,
    },
} satisfies EndpointGroup;
