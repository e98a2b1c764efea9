import { z } from "zod";
import { MAX_CALENDAR_DAYS, MAX_WRITE_IDS_PER_SYNC } from "../../limits";
import { daysBetween } from "../../time/dates";
import { activityDay, pointsEvent } from "../activity";
import { bodyEntry } from "../body";
import { achievementDef } from "../content";
import type { EndpointGroup } from "../endpoint";
import { entitlement } from "../entitlement";
import { id, instant, itemsOf, owned, plainDate } from "../fields";
import { memberHead, memberRows, removal } from "../member";
import { outsideWorkout } from "../outside_workouts";
import { scheduledSession, workoutLog } from "../training";
import { profile } from "../user";

const dateRange = z
    .object({ from: plainDate, to: plainDate })
    .refine(({ from, to }) => from <= to, { path: ["to"], error: "must not be before from" })
    .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_CALENDAR_DAYS), {
        path: ["to"],
        error: `must be within ${MAX_CALENDAR_DAYS} days of from`,
    });

const calendar = z.object({
    sessions: z.array(owned(scheduledSession)),
    logs: z.array(owned(workoutLog)),
    outsideWorkouts: z.array(owned(outsideWorkout)),
    days: z.array(owned(activityDay)),
});

const syncReply = z.object({
    revision: z.int(),
    /** True when the rows replace all that the phone holds. */
    full: z.boolean(),
    /** The phone keeps dated rows from here on, and asks for older months when she looks at them. */
    horizon: plainDate,
    head: memberHead,
    rows: memberRows.partial(),
    removals: z.array(removal),
    /** Those of `writeIds` that this revision includes. */
    applied: z.array(id),
    /** Those of `applied` that gave way, wholly or in part, to a change that was made later. */
    overtaken: z.array(id),
    contentVersion: z.int(),
    /** Present when `contentVersion` differs from the phone's. */
    achievementDefs: z.array(achievementDef).optional(),
    /** Opens content media as `?key=`, for players that cannot send a token. */
    mediaKey: z.string(),
});

export type Calendar = z.infer<typeof calendar>;
export type SyncReply = z.infer<typeof syncReply>;

export const memberEndpoints = {
    "GET /me": { summary: "Her profile", access: "member", reply: profile },
    "GET /me/summary": {
        summary: "Today, her points, streaks and entitlement",
        access: "member",
        reply: z.object({
            today: plainDate,
            points: z.int(),
            streak: z.object({ current: z.int(), longest: z.int(), weeks: z.int() }),
            entitlement,
        }),
    },
    "GET /calendar": {
        summary: "Sessions, logs, outside workouts and activity days, each in date order",
        access: "member",
        query: dateRange,
        reply: calendar,
    },
    "GET /points": {
        summary: "Points events by her local date, newest first",
        access: "member",
        query: dateRange,
        reply: itemsOf(owned(pointsEvent)),
    },
    "GET /body-entries": {
        summary: "Body entries in date order",
        access: "member",
        reply: itemsOf(owned(bodyEntry)),
    },
    "POST /sync": {
        summary: "What changed since a revision",
        access: "member",
        body: z.object({
            revision: z
                .int()
                .min(0)
                .max(2 ** 31 - 1)
                .nullable(),
            contentVersion: z.int().nullable(),
            writeIds: z.array(id).max(MAX_WRITE_IDS_PER_SYNC),
        }),
        reply: syncReply.extend({
            /** The true time. A phone dates what she does by it, whatever its own clock says. */
            now: instant,
        }),
    },
} satisfies EndpointGroup;
