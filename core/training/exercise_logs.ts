import type { ExerciseLog, PerformedSet, WorkoutLog } from "../contract/training";
import { derivedId } from "../ids";
import { MAX_EXERCISES_A_DAY, MAX_SETS_A_DAY } from "../limits";
import { Refusal } from "../refusal";
import type { Draft, DraftReader } from "../sync/draft";
import type { WriteContent } from "../sync/write_rule";
import { measureOf, rankOf, topSet } from "./sets";

/** A log's sets, in the order she did them. */
export function setsOf(entries: readonly ExerciseLog[]): PerformedSet[] {
    return entries
        .flatMap(({ exerciseId, sets }) => sets.map((set) => ({ exerciseId, ...set })))
        .sort((a, b) => a.place - b.place)
        .map(({ place: _, ...set }) => set);
}

export function entriesByLog(entries: readonly ExerciseLog[]): Map<string, [ExerciseLog, ...ExerciseLog[]]> {
    const byLog: ReturnType<typeof entriesByLog> = new Map();
    for (const entry of entries) byLog.set(entry.logId, [entry, ...(byLog.get(entry.logId) ?? [])]);
    return byLog;
}

/** An exercise's history as one item for each workout, newest first. */
export function workoutsOf(history: readonly ExerciseLog[]) {
    return [...entriesByLog(history)]
        .map(([logId, entries]) => ({ logId, date: entries[0].date, sets: setsOf(entries) }))
        .reverse();
}

export function entriesOfLog(draft: DraftReader, logId: string): ExerciseLog[] {
    return draft.rows("exerciseLogs").filter((entry) => entry.logId === logId);
}

function assertDayHasRoom(entries: readonly ExerciseLog[]): void {
    const sets = entries.reduce((count, entry) => count + entry.sets.length, 0);
    if (sets <= MAX_SETS_A_DAY && entries.length <= MAX_EXERCISES_A_DAY) return;
    const message = `One day holds up to ${MAX_SETS_A_DAY} sets of ${MAX_EXERCISES_A_DAY} exercises.`;
    throw new Refusal(422, "too_many_sets", message);
}

/** Replaces a log's sets, without those of an exercise that never existed. It needs that day's exercise logs. */
export function putSets(
    draft: Draft,
    log: WorkoutLog,
    sets: readonly PerformedSet[],
    content: WriteContent,
): void {
    const { id: logId, date, startedAt, feeling } = log;
    const previous = entriesOfLog(draft, logId);
    // What the log already says outlives any edit of the content.
    const nameOf = (id: string) =>
        previous.find((entry) => entry.exerciseId === id)?.name ??
        content.exercises.get(id)?.name ??
        content.deletedExercises?.get(id);
    const load = previous[0]?.load ?? (content.workouts.get(log.workoutId)?.lighter ? "lighter" : "usual");

    const entries = new Map<string, ExerciseLog>();
    sets.forEach(({ exerciseId, ...set }, place) => {
        const name = nameOf(exerciseId);
        if (name === undefined) return;
        const measure = measureOf(set);
        const key = `${exerciseId}:${measure}`;
        const entry = entries.get(key) ?? {
            id: derivedId(logId, key),
            logId,
            exerciseId,
            name,
            inPlaceOfName: null,
            date,
            startedAt,
            feeling,
            measure,
            load,
            rank: 0,
            sets: [],
        };
        entry.sets.push({ place, ...set });
        if (set.inPlaceOf) {
            const known = previous.find((each) =>
                each.sets.some(({ inPlaceOf }) => inPlaceOf === set.inPlaceOf),
            );
            entry.inPlaceOfName ??= known?.inPlaceOfName ?? nameOf(set.inPlaceOf) ?? null;
        }
        entries.set(key, entry);
    });

    for (const { id } of previous) draft.remove("exerciseLogs", id);
    for (const entry of entries.values())
        draft.put("exerciseLogs", { ...entry, rank: rankOf(topSet(entry.sets)) });
    assertDayHasRoom(draft.rows("exerciseLogs"));
}
