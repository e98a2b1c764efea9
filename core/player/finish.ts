import type { Input } from "../contract/endpoints";
import type { PerformedSet } from "../contract/training";
import { msBetween } from "../time/instants";
import { moveOf, writtenMoveOf, type ActiveItem } from "./active_item";
import { countsOf, type ActiveWorkout } from "./active_workout";

function trainedSeconds({ activeMs, startedAt, lastSetAt }: ActiveWorkout): number {
    return Math.round(Math.min(activeMs, msBetween(startedAt, lastSetAt)) / 1000);
}

function performedSets(item: ActiveItem): PerformedSet[] {
    const writtenId = writtenMoveOf(item).exercise.id;
    return item.efforts.slice(0, item.setsDone).map((effort, set) => {
        const { exercise, reps, seconds } = moveOf(item, set);
        return {
            exerciseId: exercise.id,
            ...effort,
            ...(seconds === null ? { targetReps: reps } : { seconds }),
            ...(exercise.id !== writtenId && { inPlaceOf: writtenId }),
        };
    });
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
        sets: items.flatMap(performedSets),
    };
}
