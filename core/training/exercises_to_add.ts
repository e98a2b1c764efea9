import type { Exercises, FittedItem } from "../content/fitting";
import type { Exercise, WorkoutItem } from "../contract/content";
import type { LoggedExercise, PlacedSet } from "./log_detail";

/** Sets that she adds to a finished workout go after those that it has. */
const LAST_PLACE = Number.MAX_SAFE_INTEGER;
/** For an exercise that names neither its usual reps nor its usual seconds. */
const PLAIN_REPS = 10;

function setOf(exerciseId: string, { reps, seconds }: Pick<WorkoutItem, "reps" | "seconds">): PlacedSet {
    const asked = seconds === null ? { reps: reps ?? PLAIN_REPS, targetReps: reps } : { reps: null, seconds };
    return { exerciseId, ...asked, weightKg: null, place: LAST_PLACE };
}

const isAmong = (logged: readonly LoggedExercise[], id: string, timed: boolean) =>
    logged.some((each) => each.exerciseId === id && each.timed === timed);

/** The exercises of her version of a workout that its log lacks, with the sets that the workout asks for. */
export function exercisesLeftOut(
    logged: readonly LoggedExercise[],
    items: readonly FittedItem[],
    exercises: Exercises,
): LoggedExercise[] {
    const swappedOut = new Set(logged.flatMap(({ sets }) => sets.map((set) => set.inPlaceOf)));
    const leftOut = new Map<string, LoggedExercise>();
    for (const item of items) {
        const { exerciseId, standsInFor } = item;
        const [writtenId, timed] = [standsInFor ?? exerciseId, item.seconds !== null];
        const name = exercises.get(exerciseId)?.name;
        const wasDone =
            swappedOut.has(writtenId) || [exerciseId, writtenId].some((id) => isAmong(logged, id, timed));
        if (wasDone || name === undefined) continue;
        const key = `${exerciseId}:${timed}`;
        const inPlaceOfName = exercises.get(standsInFor ?? "")?.name ?? null;
        const exercise = leftOut.get(key) ?? { exerciseId, name, inPlaceOfName, timed, sets: [] };
        const set = { ...setOf(exerciseId, item), ...(standsInFor && { inPlaceOf: standsInFor }) };
        exercise.sets.push(...Array.from({ length: item.sets ?? 1 }, () => set));
        leftOut.set(key, exercise);
    }
    return [...leftOut.values()];
}

function withUsualSet({ id, name, usualReps, usualSeconds }: Exercise): LoggedExercise {
    const seconds = usualReps === null ? usualSeconds : null;
    // No program asked for these reps.
    const { targetReps: _, ...set } = setOf(id, { reps: usualReps, seconds });
    return { exerciseId: id, name, inPlaceOfName: null, timed: seconds !== null, sets: [set] };
}

/** The exercises that a log lacks and that have each word in their name, with one usual set. */
export function exercisesNamed(
    text: string,
    logged: readonly LoggedExercise[],
    exercises: Exercises,
): LoggedExercise[] {
    const words = text.toLowerCase().split(/[\s-]+/);
    return [...exercises.values()]
        .filter(({ name }) => words.every((word) => name.toLowerCase().includes(word)))
        .map(withUsualSet)
        .filter(({ exerciseId, timed }) => !isAmong(logged, exerciseId, timed))
        .sort((a, b) => a.name.localeCompare(b.name));
}
