import { GOALS, POSES, STRAINS, WEIGHT_STEPS } from "@fitness/core/content_kinds";
import type { Endpoint } from "@fitness/core/contract/endpoint";
import { writeEndpoints } from "@fitness/core/contract/endpoints/writes";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import type { PlainDate } from "@fitness/core/time/dates";
import type { Instant } from "@fitness/core/time/instants";
import { SUGGESTION_REASONS } from "@fitness/core/training/next_weight";
import { z } from "zod/mini";

// These check shapes and not limits, so that a limit tightened later cannot make her work unreadable.

const instant = z.custom<Instant>((time) => typeof time === "string" && !Number.isNaN(Date.parse(time)));
const plainDate = z.custom<PlainDate>((date) => z.iso.date().safeParse(date).success);
const textOrNull = z.nullable(z.string());
const numberOrNull = z.nullable(z.number());
const problem = z.optional(z.object({ code: z.string(), message: z.string() }));

/** A value out of range passes, since the server refuses it with a reason that she can act on. */
function hasShapeOfContract({ route, input }: { route: WriteRoute; input: unknown }): boolean {
    const { params, body }: Endpoint = writeEndpoints[route];
    return [params, body]
        .flatMap((schema) => schema?.safeParse(input).error?.issues ?? [])
        .every((issue) => issue.code !== "invalid_type" || issue.expected === "int");
}

export const queuedWrite = z
    .object({
        id: z.string(),
        route: z.custom<WriteRoute>((route) => Object.keys(writeEndpoints).includes(String(route))),
        input: z.any(),
        madeAt: instant,
        phoneTime: z.optional(instant),
        timezone: z.string(),
        sequence: z.number(),
        state: z.enum(["waiting", "sent", "parked", "question", "refused", "overtaken"]),
        problem,
    })
    .check(z.refine(hasShapeOfContract));

const effort = z.object({ reps: numberOrNull, weightKg: numberOrNull });

const move = z.object({
    exercise: z.object({
        id: z.string(),
        name: z.string(),
        videoUrl: textOrNull,
        thumbnailUrl: textOrNull,
        cues: z.string(),
        equipment: z.array(z.string()),
        sided: z.boolean(),
        weighted: z.boolean(),
        weightStep: z.enum(WEIGHT_STEPS),
        strains: z.array(z.enum(STRAINS)),
        alternatives: z.array(z.string()),
        difficulty: z.number(),
        usualReps: numberOrNull,
        usualSeconds: numberOrNull,
        published: z.boolean(),
    }),
    reps: numberOrNull,
    seconds: numberOrNull,
});

const suggestion = z.extend(effort, {
    reason: z.enum(SUGGESTION_REASONS),
    last: z.nullable(z.object({ reps: z.number(), weightKg: numberOrNull })),
});

const activeItem = z.extend(move, {
    sets: z.number(),
    addedSets: z.number(),
    restSeconds: z.number(),
    block: textOrNull,
    round: numberOrNull,
    written: z.nullable(move),
    beforeSwap: z.array(move),
    fits: z.boolean(),
    lastTime: z.array(z.nullable(effort)),
    best: z.nullable(effort),
    suggestion: z.nullable(suggestion),
    trustedKg: numberOrNull,
    efforts: z.array(effort),
    setsDone: z.number(),
});

export const activeWorkout = z
    .object({
        logId: z.string(),
        workoutId: z.string(),
        sessionId: textOrNull,
        title: z.string(),
        timezone: z.string(),
        startedAt: instant,
        clockOffsetMs: z.optional(z.number()),
        choices: z.object({ short: z.boolean(), swaps: z.record(z.string(), z.string()) }),
        goals: z.array(z.enum(GOALS)),
        strength: z.boolean(),
        lighterWeek: z.boolean(),
        items: z.array(activeItem),
        position: z.number(),
        set: z.number(),
        side: z.enum(["left", "right"]),
        phase: z.enum(["ready", "countdown", "work", "rest", "review"]),
        justDone: numberOrNull,
        paused: z.boolean(),
        asOf: instant,
        timer: z.nullable(z.object({ totalMs: z.number(), leftMs: z.number() })),
        activeMs: z.number(),
        steppedAt: instant,
        lastSetAt: instant,
    })
    .check(z.refine(({ items, position, phase }) => phase === "review" || position in items));

export const pendingPhoto = z.object({
    id: z.string(),
    date: plainDate,
    pose: z.enum(POSES),
    madeAt: instant,
    phoneTime: z.optional(instant),
    timezone: z.string(),
    problem,
});

export const playerPreferences = z.object({ muted: z.boolean(), readSafetyNote: z.boolean() });

export const healthConnection = z.object({ deviceId: z.string() });
