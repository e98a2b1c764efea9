// Nothing here is stored. It all follows from the sets, so a correction or a deletion mends it.
import type { Effort, ExerciseLog, Measure } from "../contract/training";
import { byTime, type PlainDate } from "../time/dates";
import { beats, topSet } from "./sets";

export type DatedSet = Effort & { date: PlainDate; logId: string };

const oldestFirst = byTime((entry: ExerciseLog) => entry.date + entry.startedAt + entry.logId);

/** Each exercise's entries, oldest first. The functions below take one such history. */
export function historiesOf(entries: Iterable<ExerciseLog>): Map<string, ExerciseLog[]> {
    const histories = new Map<string, ExerciseLog[]>();
    for (const entry of entries) {
        const history = histories.get(entry.exerciseId) ?? [];
        history.push(entry);
        histories.set(entry.exerciseId, history);
    }
    for (const history of histories.values()) history.sort(oldestFirst);
    return histories;
}

export function historyOf(entries: Iterable<ExerciseLog>, exerciseId: string): ExerciseLog[] {
    return [...entries].filter((entry) => entry.exerciseId === exerciseId).sort(oldestFirst);
}

/** The top counted set of each workout. */
export function topSets(history: readonly ExerciseLog[]): DatedSet[] {
    return history.flatMap(({ sets, date, logId }) => {
        const top = topSet(sets);
        return top ? [{ reps: top.reps, weightKg: top.weightKg, date, logId }] : [];
    });
}

export function bestOf(history: readonly ExerciseLog[]): DatedSet | undefined {
    return topSet(topSets(history));
}

/** The sets that beat all before them. Her first counted set beats nothing, so it is not among them. */
export function newBests(history: readonly ExerciseLog[]): DatedSet[] {
    const bests: DatedSet[] = [];
    for (const top of topSets(history)) {
        const best = bests.at(-1);
        if (!best || beats(top, best)) bests.push(top);
    }
    return bests.slice(1);
}

export interface NewBest {
    exerciseId: string;
    name: string;
    set: DatedSet;
}

/** The bests that one workout set, in the order of its exercises. */
export function newBestsIn(entries: readonly ExerciseLog[], logId: string): NewBest[] {
    return entries
        .filter((entry) => entry.logId === logId && entry.measure === "reps")
        .sort((a, b) => (a.sets[0]?.place ?? 0) - (b.sets[0]?.place ?? 0))
        .flatMap(({ exerciseId, name }) =>
            newBests(historyOf(entries, exerciseId))
                .filter((set) => set.logId === logId)
                .map((set) => ({ exerciseId, name, set })),
        );
}

/** The workouts that can be "last time" for a counted or a timed set, newest first. */
export function lastTimes(history: readonly ExerciseLog[], measure: Measure): ExerciseLog[] {
    return history.filter((entry) => entry.measure === measure && entry.load === "usual").reverse();
}
