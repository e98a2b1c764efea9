import { z } from "zod";
import { FEELINGS } from "../content_kinds";
import {
    ITEMS_PER_WORKOUT,
    LOG_NOTE_LENGTH,
    SET_REPS,
    SET_SECONDS,
    SET_WEIGHT_KG,
    SETS_PER_ITEM,
    TRAINING_SECONDS,
} from "../limits";
import type { EndpointGroup } from "./endpoint";
import {
    byId,
    decimal,
    id,
    instant,
    nothing,
    owned,
    plainDate,
    text,
    timezone,
    weekdays,
    whole,
} from "./fields";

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
    /** Those that ending it removed. They still count towards its length. */
    removedSessions: z.int(),
    createdAt: instant,
    /** Set when she ended or replaced it. */
    endedAt: instant.nullable(),
});

/** "missed" is never stored: `sessionStatus` derives it. */
const status = z.enum(["planned", "done", "missed", "skipped"]);

export const scheduledSession = z.object({
    id,
    /** Null for a workout that she planned by itself. */
    scheduleId: id.nullable(),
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

const feeling = z.enum(FEELINGS).nullable();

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
    note: z.string().nullable(),
    feeling,
});

export const effort = z.object({
    reps: whole(SET_REPS).nullable().default(null),
    weightKg: decimal(SET_WEIGHT_KG, "kg").nullable().default(null),
});

export const performedSet = effort.extend({
    exerciseId: id,
    seconds: whole(SET_SECONDS).nullish(),
    /** The reps that the program asked for. */
    targetReps: whole(SET_REPS).nullish(),
    /** The exercise that this one stood in for. */
    inPlaceOf: id.nullish(),
});

/** Counted, timed, or left at 0 reps. */
const measure = z.enum(["reps", "seconds", "none"]);

/** One log's sets of one exercise and one measure. It copies what it needs, since a phone keeps it longer than the log. */
export const exerciseLog = z.object({
    id,
    logId: id,
    exerciseId: id,
    name: z.string(),
    inPlaceOfName: z.string().nullable(),
    date: plainDate,
    startedAt: instant,
    feeling,
    measure,
    /** Whether the workout was part of a lighter week. */
    load: z.enum(["usual", "lighter"]),
    /** `rankOf` its top set. */
    rank: z.int(),
    /** `place` counts through all the sets of the log. */
    sets: z.array(performedSet.omit({ exerciseId: true }).extend({ place: z.int() })),
});

export const logWithSets = owned(workoutLog).extend({ sets: z.array(performedSet) });

export type Schedule = z.infer<typeof schedule>;
export type ScheduledSession = z.infer<typeof scheduledSession>;
export type SessionStatus = z.infer<typeof status>;
export type WorkoutLog = z.infer<typeof workoutLog>;
export type Effort = z.infer<typeof effort>;
export type PerformedSet = z.infer<typeof performedSet>;
export type Measure = z.infer<typeof measure>;
export type ExerciseLog = z.infer<typeof exerciseLog>;

const correction = z
    .object({
        sets: z.array(performedSet).max(ITEMS_PER_WORKOUT.max * SETS_PER_ITEM.max),
        activeSeconds: whole(TRAINING_SECONDS, "seconds"),
        note: text(LOG_NOTE_LENGTH, 0).nullable(),
        feeling,
    })
    .partial();

const newLog = correction
    .extend({
        id,
        workoutId: id,
        sessionId: id.nullish(),
        startedAt: instant,
        endedAt: instant,
        completedItems: whole({ min: 0, max: ITEMS_PER_WORKOUT.max }),
        totalItems: whole(ITEMS_PER_WORKOUT),
        timezone: timezone.optional(),
        activeSeconds: whole({ min: 0, max: 10_000_000 }).optional(),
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
        reply: owned(workoutLog).nullable(),
    },
    "PATCH /logs/:id": {
        summary: "Correct a log's sets (all of them), training time, note or feeling",
        access: "subscriberWhenMade",
        params: byId,
        body: correction,
        reply: logWithSets.nullable(),
    },
    "DELETE /logs/:id": {
        summary: "Delete a log, and take back what it earned",
        access: "member",
        params: byId,
        reply: nothing,
    },
} satisfies EndpointGroup;
