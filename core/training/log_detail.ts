import type { ExerciseLog, PerformedSet, WorkoutLog } from "../contract/training";
import { streakOn } from "../points/streak";
import type { MemberData } from "../sync/tables";
import type { PlainDate } from "../time/dates";
import { bestOf, historyOf } from "./records";
import { isDoubtfulWeight, measureOf, topSet } from "./sets";

/** `place` counts through all the sets of the log. */
export type PlacedSet = PerformedSet & { place: number };

export interface LoggedExercise extends Pick<ExerciseLog, "exerciseId" | "name" | "inPlaceOfName"> {
    timed: boolean;
    sets: PlacedSet[];
}

/** One log's exercises in the order she began them. An exercise's timed sets are apart from its counted ones. */
export function loggedExercises(entries: readonly ExerciseLog[]): LoggedExercise[] {
    const exercises = new Map<string, LoggedExercise>();
    const inOrder = entries
        .flatMap((entry) => entry.sets.map((set) => ({ entry, set })))
        .sort((a, b) => a.set.place - b.set.place);
    for (const { entry, set } of inOrder) {
        const { exerciseId, name, inPlaceOfName } = entry;
        const timed = measureOf(set) === "seconds";
        const key = `${exerciseId}:${timed}`;
        const exercise = exercises.get(key) ?? { exerciseId, name, inPlaceOfName, timed, sets: [] };
        exercise.sets.push({ exerciseId, ...set });
        exercises.set(key, exercise);
    }
    return [...exercises.values()];
}

/** Back in the order she did them. A set that she added has the place of the one it follows. */
export function inPerformedOrder(sets: readonly PlacedSet[]): PerformedSet[] {
    return [...sets].sort((a, b) => a.place - b.place).map(({ place: _, ...set }) => set);
}

/** The corrected sets whose weight is new to the log and looks like a slip, once for each exercise and weight. */
export function doubtfulCorrections(
    logId: string,
    before: readonly PerformedSet[],
    after: readonly PerformedSet[],
    entries: readonly ExerciseLog[],
): PerformedSet[] {
    const keyOf = ({ exerciseId, weightKg }: PerformedSet) => `${exerciseId}:${weightKg}`;
    const logged = new Set(before.map(keyOf));
    const otherWorkouts = entries.filter((entry) => entry.logId !== logId);
    const doubtful = after.filter((set) => {
        if (logged.has(keyOf(set))) return false;
        const kept = after.filter((each) => each.exerciseId === set.exerciseId && logged.has(keyOf(each)));
        const best = bestOf(historyOf(otherWorkouts, set.exerciseId));
        return isDoubtfulWeight(set.weightKg, topSet(best ? [best, ...kept] : kept));
    });
    return [...new Map(doubtful.map((set) => [keyOf(set), set])).values()];
}

/** What a deletion does to her points and streaks. */
export function lossesBetween(before: MemberData, after: MemberData, today: PlainDate) {
    return {
        pointsLost: before.totals.points - after.totals.points,
        streakBefore: streakOn(before, today),
        streakAfter: streakOn(after, today),
    };
}

/** What she loses by deleting a log, from her data before and after. */
export function deletionEffects(log: WorkoutLog, before: MemberData, after: MemberData, today: PlainDate) {
    const isSessionDone = ({ tables }: MemberData) => tables.sessions[log.sessionId ?? ""]?.status === "done";
    const isNewlyPaid = ({ id, outcome }: WorkoutLog) =>
        outcome === "paid" && before.tables.logs[id]?.outcome !== "paid";
    return {
        ...lossesBetween(before, after, today),
        reopensSession: isSessionDone(before) && !isSessionDone(after),
        isReplaced: Object.values(after.tables.logs).some(isNewlyPaid),
    };
}
