import type { Exercise } from "../contract/content";
import { alternativesFor, fits, type Exercises, type Limits } from "./fitting";

const MAX_OPTIONS = 3;

/** What she can swap `current` for, best first. `written` is the workout's own exercise, which may be the same. */
export function swapOptions(
    written: Exercise,
    current: Exercise,
    exercises: Exercises,
    limits: Limits,
): Exercise[] {
    // A workout under way holds its own copies, which may be from before an editor gave them alternatives.
    const alternativesOf = (exercise: Exercise) =>
        alternativesFor(exercises.get(exercise.id) ?? exercise, exercises, limits);
    const all = [
        ...(fits(written, limits) ? [written] : []),
        ...alternativesOf(written),
        ...alternativesOf(current),
    ];
    const distinct = new Map(all.map((exercise) => [exercise.id, exercise]));
    distinct.delete(current.id);
    return [...distinct.values()].slice(0, MAX_OPTIONS);
}
