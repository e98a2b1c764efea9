import type { Exercise, Workout, WorkoutItem } from "../contract/content";
import type { MemberData } from "../sync/tables";
import { found } from "../refusal";
import type { Instant } from "../time/instants";
import { historyOf, lastTimes } from "../training/records";
import type { ActiveWorkout, ActiveItem } from "./active_workout";
import { approachSet } from "./reducer";

export interface PlayerContent {
    workouts: ReadonlyMap<string, Workout>;
    exercises: ReadonlyMap<string, Exercise>;
}

export function isPlayable(workout: Workout | undefined, { exercises }: PlayerContent): workout is Workout {
    return Boolean(workout?.items.length && workout.items.every((item) => exercises.has(item.exerciseId)));
}

const inOrder = (workout: Workout) => [...workout.items].sort((a, b) => a.order - b.order);

const orLast = <Value>(values: readonly Value[], index: number) => values[index] ?? values.at(-1);

function activeItem(
    item: WorkoutItem,
    before: WorkoutItem[],
    data: MemberData,
    content: PlayerContent,
): ActiveItem {
    const { exerciseId, reps, seconds, restSeconds, block } = item;
    const exercise = found(content.exercises.get(exerciseId), "exercise");
    const sets = item.sets ?? 1;
    const earlierSets = before
        .filter((each) => each.exerciseId === exerciseId && (each.seconds === null) === (seconds === null))
        .reduce((count, each) => count + (each.sets ?? 1), 0);
    const history = historyOf(Object.values(data.tables.exerciseLogs), exerciseId);
    const [last] = lastTimes(history, seconds === null ? "reps" : "seconds");

    const lastTime = Array.from(
        { length: sets },
        (_, set) => orLast(last?.sets ?? [], earlierSets + set) ?? null,
    );
    const efforts = lastTime.map((effort) => {
        // When the program asks for another number than it did then, its number wins, or she would never progress.
        const sameTarget = effort?.targetReps === reps;
        return {
            reps: seconds === null ? ((sameTarget ? effort?.reps : null) ?? reps) : null,
            weightKg: exercise.weighted ? (effort?.weightKg ?? null) : null,
        };
    });
    return { exercise, sets, reps, seconds, restSeconds, block, lastTime, efforts, setsDone: 0 };
}

export function beginWorkout(
    { logId, workout, sessionId }: { logId: string; workout: Workout; sessionId: string | null },
    data: MemberData,
    content: PlayerContent,
    now: Instant,
): ActiveWorkout {
    return approachSet({
        logId,
        workoutId: workout.id,
        // The id comes from an address, and one that is not hers must not get the log refused.
        sessionId: sessionId && Object.hasOwn(data.tables.sessions, sessionId) ? sessionId : null,
        title: workout.title,
        timezone: data.user.timezone,
        startedAt: now,
        items: inOrder(workout).map((item, index, all) =>
            activeItem(item, all.slice(0, index), data, content),
        ),
        position: 0,
        set: 0,
        side: "left",
        phase: "ready",
        paused: false,
        asOf: now,
        timer: null,
        activeMs: 0,
        steppedAt: now,
        lastSetAt: now,
    });
}
