import type { ExerciseLog, WorkoutLog } from "../contract/training";
import { byTime } from "../time/dates";
import { fromStored, unitOf, type UnitSystem } from "../units";
import { entriesByLog } from "./exercise_logs";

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
            return (byLog.get(id) ?? [])
                .flatMap((entry) => entry.sets.map((set) => ({ entry, set })))
                .sort((a, b) => a.set.place - b.set.place)
                .map(({ entry, set }) => {
                    const number = (setsSoFar.get(entry.exerciseId) ?? 0) + 1;
                    setsSoFar.set(entry.exerciseId, number);
                    const weight = set.weightKg && fromStored(set.weightKg, unit);
                    const inPlaceOf = set.inPlaceOf && entry.inPlaceOfName;
                    return [
                        date,
                        title,
                        entry.name,
                        inPlaceOf,
                        number,
                        set.reps,
                        weight,
                        set.seconds,
                        feeling,
                        note,
                    ];
                });
        });
    return [heading, ...rows];
}
