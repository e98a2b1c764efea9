import { z } from "zod";
import { ITEMS_PER_WORKOUT, MAX_DAYS_PER_UPLOAD, SETS_PER_ITEM } from "../../limits";
import { activitySource } from "../activity";
import { bodyEntry, bodyMetrics, progressPhoto, weightKg } from "../body";
import type { EndpointGroup } from "../endpoint";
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
} from "../fields";
import { collection } from "../saved_recipes";
import { performedSet, scheduledSession, workoutLog } from "../training";
import { profile, settings } from "../user";

/** The headers that any of these endpoints may carry. */
export const writeHeaders = z.object({
    "idempotency-key": id.optional(),
    "x-made-at": instant.optional(),
    "x-time-zone": timezone.optional(),
});

const access = "subscriberWhenMade";
const trainingDays = weekdays.min(1, "must name at least one day");
const sessionsReply = z.object({ sessions: z.array(owned(scheduledSession)) });
const collectionReply = collection.extend({ ownerId: id }).nullable();
const byDate = z.object({ date: plainDate });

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

const reportedDay = z.object({
    date: plainDate,
    steps: z.int("must be a whole number").min(0, "must not be negative"),
    distanceM: decimal({ min: 0, max: 1e9 }).nullish(),
    activeKcal: decimal({ min: 0, max: 1e9 }).nullish(),
    source: activitySource,
});

/** The writes that a phone can queue. Each has one rule in `core/writes`. */
export const writeEndpoints = {
    "PATCH /me": {
        summary: "Change her settings; the first call that sets a nickname is Onboarding",
        access: "member",
        body: settings.partial().extend({ startWeightKg: weightKg.nullish() }),
        reply: profile,
    },
    "POST /schedules": {
        summary: "Schedule a program; 409 while it has planned sessions and `replace` is absent",
        access,
        body: z.object({
            id,
            programId: id,
            startDate: plainDate,
            weekdays: trainingDays,
            replace: z.boolean().optional(),
        }),
        reply: sessionsReply,
    },
    "POST /schedules/:id/shift": {
        summary: "Lay out the planned and missed sessions again from a new date",
        access,
        params: byId,
        body: z.object({ startDate: plainDate, weekdays: trainingDays.optional() }),
        reply: sessionsReply,
    },
    "POST /schedules/:id/end": {
        summary: "Remove the upcoming sessions and keep the history",
        access,
        params: byId,
        reply: nothing,
    },
    "PATCH /sessions/:id": {
        summary: "Move or skip a session",
        access,
        params: byId,
        body: z
            .object({ date: plainDate.optional(), status: z.literal("skipped").optional() })
            .refine(({ date, status }) => !date !== !status, 'Give either a date or the status "skipped"'),
        reply: owned(scheduledSession).nullable(),
    },
    "POST /sessions/:id/undo": {
        summary: "Take back the last move or skip",
        access,
        params: byId,
        reply: owned(scheduledSession).nullable(),
    },
    "POST /logs": { summary: "Log a workout", access, body: newLog, reply: owned(workoutLog) },
    "PUT /activity": {
        summary: "Report days from the health store, or typed in",
        access,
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
    "PUT /body-entries/:date": {
        summary: "Save a body entry; 409 when the date is taken and `overwrite` is not true",
        access,
        params: byDate,
        body: bodyMetrics.extend({ overwrite: z.boolean().optional() }),
        reply: owned(bodyEntry).nullable(),
    },
    "DELETE /body-entries/:date": {
        summary: "Delete a body entry",
        access: "member",
        params: byDate,
        reply: nothing,
    },
    "POST /photos": {
        summary: "Add an uploaded photo to her timeline",
        access,
        body: progressPhoto,
        reply: owned(progressPhoto).nullable(),
    },
    "DELETE /photos/:id": { summary: "Delete a photo", access: "member", params: byId, reply: nothing },
    "PUT /favourites/:recipeId": {
        summary: "Heart or unheart a recipe",
        access,
        params: z.object({ recipeId: id }),
        body: z.object({ saved: z.boolean() }),
        reply: nothing,
    },
    "POST /collections": {
        summary: "Create a collection",
        access,
        body: collection.pick({ id: true, title: true }),
        reply: collectionReply,
    },
    "PATCH /collections/:id": {
        summary: "Rename a collection",
        access,
        params: byId,
        body: collection.pick({ title: true }),
        reply: collectionReply,
    },
    "DELETE /collections/:id": { summary: "Delete a collection", access, params: byId, reply: nothing },
    "PUT /collections/:id/recipes/:recipeId": {
        summary: "Add a recipe to a collection, or take it out",
        access,
        params: z.object({ id, recipeId: id }),
        body: z.object({ saved: z.boolean() }),
        reply: collectionReply,
    },
} satisfies EndpointGroup;
