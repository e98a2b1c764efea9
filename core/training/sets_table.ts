import type { ExerciseLog, WorkoutLog } from "../contract/training";
import { byTime } from "../time/dates";
import { fromStored, unitOf, type UnitSystem } from "../units";
import { entriesByLog, setsOf } from "./exercise_logs";
import { measureOf } from "./sets";

/** Her sets for a spreadsheet: a heading, and then a row for each set in the order she did them. */
export function setsTable(
    logs: readonly WorkoutLog[],
    entries: readonly ExerciseLog[],
    system: UnitSystem,
): (string | number | null | undefined)[][] {
    const unit = unitOf("weight", system);
    const heading = [
        "Date",
        "Workout",
        "Exercise",
        "In place of",
        "Set",
        "Reps",
        `Weight (${unit.symbol})`,
        "Seconds",
        "Felt",
        "Note",
    ];
    const byLog = entriesByLog(entries);
    const rows = [...logs]
        .sort(byTime((log) => log.date + log.startedAt))
        .flatMap(({ id, date, title, feeling, note }) => {
            const setsSoFar = new Map<string, number>();
            const ofLog: ExerciseLog[] = byLog.get(id) ?? [];
            return setsOf(ofLog).map((set) => {
                const { exerciseId, reps, weightKg, seconds } = set;
                const entry = ofLog.find(
                    (each) => each.exerciseId === exerciseId && each.measure === measureOf(set),
                );
                const number = (setsSoFar.get(exerciseId) ?? 0) + 1;
                setsSoFar.set(exerciseId, number);
                const weight = weightKg && fromStored(weightKg, unit);
                const inPlaceOf = set.inPlaceOf && entry?.inPlaceOfName;
                return [date, title, entry?.name, inPlaceOf, number, reps, weight, seconds, feeling, note];
            });
        });
    return [heading, ...rows];
}
