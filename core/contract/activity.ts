import { z } from "zod";
import { id, instant, plainDate } from "./fields";

export const activitySource = z.enum(["health", "manual"]);

const movement = z.object({ steps: z.int(), distanceM: z.int(), activeKcal: z.int() });

export const activityDay = movement.extend({
    date: plainDate,
    /** Null when there is no reading, which is not the same as no steps. */
    source: activitySource.nullable(),
    syncedAt: instant.nullable(),
    /** Done workouts, without repeats of the same one. */
    workouts: z.int(),
    goalMet: z.boolean(),
    goalMetAt: instant.nullable(),
});

const reading = movement.extend({ origin: z.string(), source: activitySource, madeAt: instant });

/** The latest reading of a day from each device and zone, and her latest manual entry. */
export const dayReadings = z.object({ date: plainDate, readings: z.array(reading) });

/** Consecutive goal days, or consecutive goal weeks named by their Mondays. */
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
