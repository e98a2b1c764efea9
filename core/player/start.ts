import type { Exercise, Workout, WorkoutItem } from "../contract/content";
import type { MemberData } from "../sync/tables";
import { found } from "../refusal";
import type { Instant } from "../time/instants";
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

/** The reps that each set of an exercise asks for, over all its rounds. */
function targetsOf(items: readonly WorkoutItem[], exerciseId: string): (number | null)[] {
    return items
        .filter((item) => item.exerciseId === exerciseId)
        .flatMap((item) => Array.from({ length: item.sets ?? 1 }, () => item.reps));
}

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
    const earlierSets = targetsOf(before, exerciseId).length;
    const last = data.tables.records[exerciseId]?.recent[0];
    const lastLog = last && Object.values(data.tables.logs).find((log) => log.startedAt === last.startedAt);
    const lastWorkout = lastLog && content.workouts.get(lastLog.workoutId);
    const lastTargets = lastWorkout ? targetsOf(inOrder(lastWorkout), exerciseId) : [];

    const lastTime = Array.from(
        { length: sets },
        (_, set) => orLast(last?.sets ?? [], earlierSets + set) ?? null,
    );
    const efforts = lastTime.map((effort, set) => {
        // When the program asks for another number than it did then, its number wins, or she would never progress.
        const sameTarget = (orLast(lastTargets, earlierSets + set) ?? reps) === reps;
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
