import { z } from "zod";
import { MAX_SESSIONS_PER_PROGRAM, MAX_UPCOMING_SESSIONS } from "../limits";
import type { EndpointGroup } from "./endpoint";
import { byId, id, instant, nothing, owned, plainDate, weekdays, whole } from "./fields";
import { scheduledSession } from "./training";

const trainingDays = weekdays.min(1, "must name at least one day");
const sessionsReply = z.object({ sessions: z.array(owned(scheduledSession)) });

/** A schedule and its planned and missed sessions, as they were before a shift or a break. */
const earlierPlan = z.object({
    id,
    startDate: plainDate,
    weekdays: trainingDays,
    sessions: z.array(z.object({ id, date: plainDate })).max(MAX_SESSIONS_PER_PROGRAM),
});

export type EarlierPlan = z.infer<typeof earlierPlan>;

export const scheduleWriteEndpoints = {
    "POST /schedules": {
        summary: "Schedule a program; 409 while it has planned sessions and `replace` is absent",
        access: "subscriberWhenMade",
        body: z.object({
            id,
            programId: id,
            startDate: plainDate,
            weekdays: trainingDays,
            replace: z.boolean().optional(),
            /** When she chose `replace`, if that was after she made the write. */
            answeredAt: instant.optional(),
            /** The program as she was shown it, with a workout for each session. The default is as it is now. */
            shown: z
                .object({
                    sessionsPerWeek: whole({ min: 1, max: 7 }),
                    workoutIds: z.array(id).min(1).max(MAX_SESSIONS_PER_PROGRAM),
                })
                .optional(),
        }),
        reply: sessionsReply,
    },
    "POST /schedules/:id/shift": {
        summary: "Lay out the planned and missed sessions again from a new date",
        access: "subscriberWhenMade",
        params: byId,
        body: z.object({ startDate: plainDate, weekdays: trainingDays.optional() }),
        reply: sessionsReply,
    },
    "POST /breaks": {
        summary: "Lay out every running program again from the day that she comes back",
        access: "subscriberWhenMade",
        body: z.object({ backOn: plainDate }),
        reply: sessionsReply,
    },
    "POST /shifts/undo": {
        summary: "Put schedules back as they were before a shift or a break",
        access: "subscriberWhenMade",
        body: z.object({ plans: z.array(earlierPlan).min(1).max(MAX_UPCOMING_SESSIONS) }),
        reply: nothing,
    },
    "POST /schedules/:id/end": {
        summary: "Remove the upcoming sessions and keep the history",
        access: "subscriberWhenMade",
        params: byId,
        reply: nothing,
    },
    "POST /sessions": {
        summary: "Plan one workout for a day, without its program",
        access: "subscriberWhenMade",
        body: z.object({ id, workoutId: id, date: plainDate }),
        reply: owned(scheduledSession).nullable(),
    },
    "DELETE /sessions/:id": {
        summary: "Take off an open session that was planned by itself",
        access: "subscriberWhenMade",
        params: byId,
        reply: nothing,
    },
    "PATCH /sessions/:id": {
        summary: "Move or skip a session",
        access: "subscriberWhenMade",
        params: byId,
        body: z
            .object({ date: plainDate.optional(), status: z.literal("skipped").optional() })
            .refine(({ date, status }) => !date !== !status, 'Give either a date or the status "skipped"'),
        reply: owned(scheduledSession).nullable(),
    },
    "POST /sessions/:id/undo": {
        summary: "Take back the last move or skip",
        access: "subscriberWhenMade",
        params: byId,
        body: z
            .object({
                /** Where she was shown that it would go. Her other phone may have changed it again meanwhile. */
                to: z.object({ date: plainDate, status: z.enum(["planned", "skipped"]) }).optional(),
            })
            .nullish(),
        reply: owned(scheduledSession).nullable(),
    },
} satisfies EndpointGroup;
