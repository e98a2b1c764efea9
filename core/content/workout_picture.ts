import type { Exercises } from "../content/fitting";
import type { WorkoutItem } from "../contract/content";

/** The thumbnail of the first exercise that is repeated, and so no warm-up, or else of the middle one. */
export function pictureOfWorkout(items: readonly WorkoutItem[], exercises: Exercises): string | undefined {
    const main =
        items.find(({ sets, round }) => (sets ?? 1) > 1 || round !== null) ??
        items[Math.floor(items.length / 2)];
    return (main && exercises.get(main.exerciseId)?.thumbnailUrl) ?? undefined;
}
