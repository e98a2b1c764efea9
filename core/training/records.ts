import type { Effort, ExerciseRecord } from "../contract/training";
import { SETS_PER_ITEM } from "../limits";
import { byTime } from "../time/dates";

const RECENT_WORKOUTS_KEPT = 6;

/** Heavier wins; at the same weight, more reps. */
export function beats(a: Effort, b: Effort): boolean {
    const heavierBy = (a.weightKg ?? 0) - (b.weightKg ?? 0);
    return heavierBy === 0 ? (a.reps ?? 0) > (b.reps ?? 0) : heavierBy > 0;
}

/** The record after one workout's sets of that exercise, of which there must be at least one. */
export function withWorkout(
    exerciseId: string,
    record: ExerciseRecord | undefined,
    entry: ExerciseRecord["recent"][number],
): ExerciseRecord {
    const top = entry.sets.reduce((best, set) => (beats(set, best) ? set : best));
    return {
        exerciseId,
        best: record && !beats(top, record.best) ? record.best : { ...top, date: entry.date },
        recent: [...(record?.recent ?? []), { ...entry, sets: entry.sets.slice(0, SETS_PER_ITEM.max) }]
            .sort(byTime((workout) => workout.startedAt))
            .reverse()
            .slice(0, RECENT_WORKOUTS_KEPT),
    };
}
