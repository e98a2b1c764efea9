import { z } from "zod";
import type { EndpointGroup } from "../endpoint";
import { byId, id, owned, plainDate } from "../fields";
import { effort, exerciseLog, logWithSets, performedSet, workoutLog } from "../training";

const datedSet = effort.extend({ date: plainDate, logId: id });

const monthRecord = z.object({
    month: plainDate,
    /** A letter a day: "w" for a workout, "s" for a goal met by steps alone, "-" for neither. */
    days: z.string(),
    workouts: z.int(),
    seconds: z.int(),
});

export type MonthRecord = z.infer<typeof monthRecord>;

/** Her training record. A lapsed member can read all of it. */
export const recordEndpoints = {
    "GET /logs": {
        summary: "Her logs up to a date, newest first, a page of whole days at a time",
        access: "member",
        query: z.object({ to: plainDate.optional() }),
        /** `next` is the `to` of the next page. */
        reply: z.object({ items: z.array(owned(workoutLog)), next: plainDate.nullable() }),
    },
    "GET /logs/:id": {
        summary: "A log with its sets, the same by exercise, and the bests that it set",
        access: "member",
        params: byId,
        reply: logWithSets.extend({
            exercises: z.array(exerciseLog),
            bests: z.array(z.object({ exerciseId: id, name: z.string(), set: datedSet })),
        }),
    },
    "GET /exercises/:id/history": {
        summary: "Her best set of an exercise, and her workouts with it, newest first",
        access: "member",
        params: byId,
        query: z.object({ from: plainDate.optional(), to: plainDate.optional() }),
        reply: z.object({
            best: datedSet.nullable(),
            items: z.array(z.object({ logId: id, date: plainDate, sets: z.array(performedSet) })),
        }),
    },
    "GET /schedules/:id/record": {
        summary:
            "The logs of one run through a program, her counted sets of those dates, and her bests before them",
        access: "member",
        params: byId,
        reply: z.object({ logs: z.array(workoutLog), exercises: z.array(exerciseLog) }),
    },
    "GET /years/:year": {
        summary: "The twelve months of a year in brief: each day's goal, and the workouts and their time",
        access: "member",
        params: z.object({ year: z.coerce.number().int().min(2000).max(2998) }),
        reply: z.object({ today: plainDate, months: z.array(monthRecord) }),
    },
} satisfies EndpointGroup;
