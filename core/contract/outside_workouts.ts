import { z } from "zod";
import { OUTSIDE_KINDS } from "../content_kinds";
import { OUTSIDE_MINUTES } from "../limits";
import type { EndpointGroup } from "./endpoint";
import { byId, id, instant, nothing, owned, plainDate, whole } from "./fields";

/** Exercise that she did away from the app, such as a run or a class. */
export const outsideWorkout = z.object({
    id,
    date: plainDate,
    kind: z.enum(OUTSIDE_KINDS),
    minutes: whole(OUTSIDE_MINUTES, "minutes"),
    createdAt: instant,
});

export type OutsideWorkout = z.infer<typeof outsideWorkout>;

export const outsideWorkoutEndpoints = {
    "POST /outside-workouts": {
        summary: "Record a run, class or other outside workout, on today or one of the 7 days before",
        access: "subscriberWhenMade",
        body: outsideWorkout.omit({ createdAt: true }),
        reply: owned(outsideWorkout).nullable(),
    },
    "DELETE /outside-workouts/:id": {
        summary: "Delete an outside workout, and judge its day and week again",
        access: "member",
        params: byId,
        reply: nothing,
    },
} satisfies EndpointGroup;
