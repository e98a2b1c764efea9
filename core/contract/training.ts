import { z } from "zod";
import { ITEMS_PER_WORKOUT, SET_REPS, SET_WEIGHT_KG, SETS_PER_ITEM } from "../limits";
import type { EndpointGroup } from "./endpoint";
import { decimal, id, instant, owned, plainDate, timezone, weekdays, whole } from "./fields";

/** One run through a program. Titles are copied, so that history outlives an edit of the content. */
export const schedule = z.object({
    id,
    programId: id,
    programTitle: z.string(),
    startDate: plainDate,
    weekdays,
    sessionsPerWeek: z.int(),
    /** Without those that ending it removed. */
    totalSessions: z.int(),
    createdAt: instant,
    /** Set when she ended or replaced it. */
    endedAt: instant.nullable(),
});

/** "missed" is never stored: `sessionStatus` derives it. */
const status = z.enum(["planned", "done", "missed", "skipped"]);

export const scheduledSession = z.object({
    id,
    scheduleId: id,
    programId: id,
    workoutId: id,
    title: z.string(),
    /** From 0, in program order. */
    position: z.int(),
    date: plainDate,
    status,
    completedAt: instant.nullable(),
    /** When the write that last changed it was made. */
    changedAt: instant,
    /** Where Undo puts it back. */
    previous: z.object({ date: plainDate, status }).nullable(),
});

export const workoutLog = z.object({
    id,
    sessionId: id.nullable(),
    workoutId: id,
    title: z.string(),
    date: plainDate,
    startedAt: instant,
    endedAt: instant,
    /** Time spent training, without pauses. */
    activeSeconds: z.int(),
    completedItems: z.int(),
    totalItems: z.int(),
    pointsAwarded: z.int(),
    /** Why it paid what it did. All but "partial" are done workouts. */
    outcome: z.enum(["paid", "partial", "repeat", "daily_limit", "before_first_day"]),
});

const effort = z.object({
    reps: whole(SET_REPS).nullable().default(null),
    weightKg: decimal(SET_WEIGHT_KG, "kg").nullable().default(null),
});

export const performedSet = effort.extend({ exerciseId: id });

/** Kept beside the log, so that reading a month does not carry every set. */
export const logSets = z.object({ logId: id, sets: z.array(performedSet) });

export const exerciseRecord = z.object({
    exerciseId: id,
    best: effort.extend({ date: plainDate }),
    /** Newest first. */
    recent: z.array(z.object({ date: plainDate, startedAt: instant, sets: z.array(effort) })),
});

export type Schedule = z.infer<typeof schedule>;
export type ScheduledSession = z.infer<typeof scheduledSession>;
export type SessionStatus = z.infer<typeof status>;
export type WorkoutLog = z.infer<typeof workoutLog>;
export type Effort = z.infer<typeof effort>;
export type PerformedSet = z.infer<typeof performedSet>;
export type ExerciseRecord = z.infer<typeof exerciseRecord>;

const newLog = z
    .object({
        id,
        workoutId: id,
        sessionId: id.nullish(),
        startedAt: instant,
        endedAt: instant,
        completedItems: whole({ min: 0, max: ITEMS_PER_WORKOUT.max }),
        totalItems: whole(ITEMS_PER_WORKOUT),
        timezone: timezone.optional(),
        activeSeconds: whole({ min: 0, max: 10_000_000 }).optional(),
        sets: z
            .array(performedSet)
            .max(ITEMS_PER_WORKOUT.max * SETS_PER_ITEM.max)
            .optional(),
    })
    .refine((log) => log.completedItems <= log.totalItems, {
        path: ["completedItems"],
        error: "must not be more than totalItems",
    })
    .refine((log) => log.startedAt <= log.endedAt, {
        path: ["endedAt"],
        error: "must not be before startedAt",
    });

export const trainingWriteEndpoints = {
    "POST /logs": {
        summary: "Log a workout",
        access: "subscriberWhenMade",
        body: newLog,
        reply: owned(workoutLog),
    },
} satisfies EndpointGroup;
