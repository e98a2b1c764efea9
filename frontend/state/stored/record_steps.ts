import type { Effort, ExerciseLog } from "@fitness/core/contract/training";
import { derivedId } from "@fitness/core/ids";
import type { PlainDate } from "@fitness/core/time/dates";
import type { Instant } from "@fitness/core/time/instants";
import { measureOf, rankOf, topSet } from "@fitness/core/training/sets";
import type { Snapshot } from "../snapshot";

/** What 0.1.0 kept of an exercise, in place of her sets. */
interface Summary {
    exerciseId: string;
    best: Effort & { date: PlainDate };
    recent: { date: PlainDate; startedAt: Instant; sets: Effort[] }[];
}

function entriesOf({ exerciseId, best: { date, ...best }, recent }: Summary): ExerciseLog[] {
    const bestIsOlder = recent.every((workout) => workout.date > date);
    const ofBest = { date, startedAt: `${date}T00:00:00.000Z` as const, sets: [best] };
    return [...recent, ...(bestIsOlder ? [ofBest] : [])].map(({ sets, ...when }, index) => ({
        ...when,
        id: derivedId(exerciseId, index),
        logId: derivedId(exerciseId, index),
        exerciseId,
        name: "",
        inPlaceOfName: null,
        feeling: null,
        measure: measureOf(topSet(sets) ?? { reps: null }),
        load: "usual",
        rank: rankOf(topSet(sets)),
        sets: sets.map((set, place) => ({ ...set, place })),
    }));
}

/** Keeps her bests and "last time" usable offline. They belong to no log, and the next sync brings the real sets. */
export function withExerciseLogs(stored: Snapshot): Snapshot {
    const { records = [], ...rows } = stored.rows as Snapshot["rows"] & { records?: Summary[] };
    return {
        ...stored,
        rows: {
            ...rows,
            logs: rows.logs?.map((log) => ({ ...log, note: null, feeling: null })),
            exerciseLogs: records.flatMap(entriesOf),
        },
    };
}
