import { z } from "zod";
import { activityWriteEndpoints } from "../activity";
import { bodyWriteEndpoints } from "../body";
import { id, instant, timezone } from "../fields";
import { outsideWorkoutEndpoints } from "../outside_workouts";
import { recipeWriteEndpoints } from "../saved_recipes";
import { scheduleWriteEndpoints } from "../schedule_writes";
import { swapWriteEndpoints } from "../swaps";
import { trainingWriteEndpoints } from "../training";
import { profileWriteEndpoints } from "../user";

/** The headers that any of these endpoints may carry. */
export const writeHeaders = z.object({
    "idempotency-key": id.optional(),
    "x-made-at": instant.optional(),
    "x-time-zone": timezone.optional(),
});

/** The writes that a phone can queue. Each has one rule, in its subject's folder. */
export const writeEndpoints = {
    ...profileWriteEndpoints,
    ...scheduleWriteEndpoints,
    ...trainingWriteEndpoints,
    ...outsideWorkoutEndpoints,
    ...swapWriteEndpoints,
    ...activityWriteEndpoints,
    ...bodyWriteEndpoints,
    ...recipeWriteEndpoints,
};
