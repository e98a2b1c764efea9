import type { Input } from "../contract/endpoints";
import { msBetween } from "../time/instants";
import { countsOf, type ActiveWorkout } from "./active_workout";

function trainedSeconds({ activeMs, startedAt, lastSetAt }: ActiveWorkout): number {
    return Math.round(Math.min(activeMs, msBetween(startedAt, lastSetAt)) / 1000);
}

/** A workout ends with its last set, however much later it is saved. */
export function logOf(active: ActiveWorkout): Input<"POST /logs"> {
    const { logId, workoutId, sessionId, startedAt, lastSetAt, timezone, items } = active;
    return {
        id: logId,
        workoutId,
        sessionId,
        startedAt,
        endedAt: lastSetAt,
        timezone,
        ...countsOf(active),
        activeSeconds: trainedSeconds(active),
        sets: items.flatMap(({ exercise, efforts, setsDone, reps, seconds }) =>
            efforts.slice(0, setsDone).map((effort) => ({
                exerciseId: exercise.id,
                ...effort,
                ...(seconds === null ? { targetReps: reps } : { seconds }),
            })),
        ),
    };
}
