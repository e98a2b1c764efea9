import { z } from "zod";
import { MAX_SESSIONS_PER_PROGRAM } from "../limits";
import type { EndpointGroup } from "./endpoint";
import { byId, id, nothing, owned, plainDate, weekdays, whole } from "./fields";
import { scheduledSession } from "./training";

const trainingDays = weekdays.min(1, "must name at least one day");
const sessionsReply = z.object({ sessions: z.array(owned(scheduledSession)) });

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
    "POST /schedules/:id/end": {
        summary: "Remove the upcoming sessions and keep the history",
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
        reply: owned(scheduledSession).nullable(),
    },
} satisfies EndpointGroup;
