import type { z } from "zod";
import { addDays, type PlainDate } from "../time/dates";
import { activityDay, dayReadings, pointsEvent, run, score, userAchievement } from "./activity";
import { bodyEntry, progressPhoto } from "./body";
import { lastChange } from "./last_change";
import { outsideWorkout } from "./outside_workouts";
import { collection, favourite } from "./saved_recipes";
import { ALL, type Selector } from "./selector";
import { standingSwap } from "./swaps";
import { exerciseLog, schedule, scheduledSession, workoutLog } from "./training";

interface TableDeclaration<Schema extends z.ZodObject, Field extends string> {
    /** A function, so that the app can read these declarations without loading zod. */
    row: () => Schema;
    /** The field that names a row among one member's rows. */
    key: NoInfer<Field>;
    /** The rows that a phone keeps, given its horizon. Null for a table that only the server needs. */
    onPhone: ((horizon: PlainDate) => readonly Selector<NoInfer<Field>>[]) | null;
    /** Its name in her export. Null for the server's bookkeeping, which is left out. */
    exportAs: string | null;
}

const table = <Schema extends z.ZodObject>(
    declaration: TableDeclaration<Schema, keyof z.output<Schema> & string>,
) => declaration;

const recentRows = (horizon: PlainDate) => [{ where: { date: { from: horizon } } }];

/** The runs that a change on `date` or later can join or split, and the longest before them. */
export function dayRunsFrom(date: PlainDate): Selector<"last" | "length">[] {
    return [
        { where: { last: { from: addDays(date, -1) } } },
        { where: { last: { to: addDays(date, -2) } }, first: { count: 1, by: { length: "desc" } } },
    ];
}

/** `rank` rounds the weight, so it takes a few of an exercise's logs to be sure of her best. */
export const BEST_CANDIDATES = {
    count: 3,
    by: { rank: "desc", startedAt: "asc", id: "asc" },
    per: "exerciseId",
} as const;
export const FIRST_WORKOUT = {
    count: 1,
    by: { date: "asc", startedAt: "asc", id: "asc" },
    per: "exerciseId",
} as const;

/** Every table of a member's rows that the rules read and change. Sync, the API and export follow from this. */
export const MEMBER_TABLES = {
    schedules: table({ row: () => schedule, key: "id", onPhone: () => ALL, exportAs: "schedules" }),
    sessions: table({
        row: () => scheduledSession,
        key: "id",
        onPhone: (horizon) => [...recentRows(horizon), { where: { status: ["planned", "skipped"] } }],
        exportAs: "sessions",
    }),
    logs: table({ row: () => workoutLog, key: "id", onPhone: recentRows, exportAs: "workoutLogs" }),
    exerciseLogs: table({
        row: () => exerciseLog,
        key: "id",
        onPhone(horizon) {
            const older = { date: { to: addDays(horizon, -1) } };
            const [counted, per] = [{ ...older, measure: ["reps"] }, "exerciseId"] as const;
            const lastThree = { count: 3, by: { date: "desc", startedAt: "desc", id: "desc" }, per } as const;
            return [
                ...recentRows(horizon),
                { where: counted, first: BEST_CANDIDATES },
                { where: counted, first: FIRST_WORKOUT },
                { where: { ...counted, load: ["usual"] }, first: lastThree },
                { where: { ...older, measure: ["seconds"], load: ["usual"] }, first: lastThree },
            ];
        },
        exportAs: "exerciseLogs",
    }),
    outsideWorkouts: table({
        row: () => outsideWorkout,
        key: "id",
        onPhone: recentRows,
        exportAs: "outsideWorkouts",
    }),
    standingSwaps: table({
        row: () => standingSwap,
        key: "exerciseId",
        onPhone: () => ALL,
        exportAs: "standingSwaps",
    }),
    days: table({ row: () => activityDay, key: "date", onPhone: recentRows, exportAs: "activityDays" }),
    readings: table({ row: () => dayReadings, key: "date", onPhone: recentRows, exportAs: "dayReadings" }),
    dayRuns: table({ row: () => run, key: "first", onPhone: dayRunsFrom, exportAs: null }),
    weekRuns: table({
        row: () => run,
        key: "first",
        onPhone: (horizon) => [{ where: { last: { from: addDays(horizon, -14) } } }],
        exportAs: null,
    }),
    pointsEvents: table({ row: () => pointsEvent, key: "id", onPhone: recentRows, exportAs: "pointsEvents" }),
    scores: table({ row: () => score, key: "period", onPhone: null, exportAs: null }),
    achievements: table({
        row: () => userAchievement,
        key: "achievementId",
        onPhone: () => ALL,
        exportAs: "userAchievements",
    }),
    bodyEntries: table({ row: () => bodyEntry, key: "date", onPhone: () => ALL, exportAs: "bodyEntries" }),
    photos: table({ row: () => progressPhoto, key: "id", onPhone: () => ALL, exportAs: "progressPhotos" }),
    favourites: table({ row: () => favourite, key: "recipeId", onPhone: () => ALL, exportAs: "favourites" }),
    collections: table({ row: () => collection, key: "id", onPhone: () => ALL, exportAs: "collections" }),
    lastChanges: table({ row: () => lastChange, key: "subject", onPhone: null, exportAs: null }),
};
