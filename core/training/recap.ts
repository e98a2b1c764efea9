import type { ExerciseLog, WorkoutLog } from "../contract/training";
import { derivedId } from "../ids";
import type { ProgramRun } from "../schedule/program_runs";
import type { PlainDate } from "../time/dates";
import { finishedItsSession } from "./completion";
import { risenMost, type Rise } from "./progress";
import { bestOf, historiesOf, newBests } from "./records";

export interface TrainingRows {
    logs: readonly WorkoutLog[];
    exercises: readonly ExerciseLog[];
}

export interface Recap {
    firstDate: PlainDate;
    lastDate: PlainDate;
    activeSeconds: number;
    newBests: number;
    /** From the program's first workout with each exercise to her best in it, the greatest rise first. */
    risen: { latest: ExerciseLog; rise: Rise }[];
    /** The other exercises that she did with a weight. */
    steady: { latest: ExerciseLog; weightKg: number }[];
}

/** The phone's own rows are the newest word from its horizon on, and the server's reply fills in the time before. */
export function withOlderRows(held: TrainingRows, fetched: TrainingRows, horizon: PlainDate): TrainingRows {
    function joined<Row extends { id: string; date: PlainDate }>(own: readonly Row[], more: readonly Row[]) {
        const rows = [...more.filter(({ date }) => date < horizon), ...own];
        return [...new Map(rows.map((row) => [row.id, row])).values()];
    }
    return { logs: joined(held.logs, fetched.logs), exercises: joined(held.exercises, fetched.exercises) };
}

/** What she did in one run through a program. Undefined when the rows lack the log of any done session. */
export function recapOf({ schedule, done, total }: ProgramRun, rows: TrainingRows): Recap | undefined {
    const sessionIds = new Set(
        Array.from({ length: total }, (_, position) => derivedId(schedule.id, position)),
    );
    const ofRun = rows.logs.filter(({ sessionId }) => sessionId && sessionIds.has(sessionId));
    const doneOn = ofRun
        .filter(finishedItsSession)
        .map(({ date }) => date)
        .sort();
    const [firstDate, lastDate] = [doneOn[0], doneOn.at(-1)];
    if (!firstDate || !lastDate || doneOn.length !== done) return undefined;

    const logs = ofRun.filter(({ date }) => firstDate <= date && date <= lastDate);
    const logIds = new Set(logs.map(({ id }) => id));
    const isOfRun = ({ logId }: { logId: string }) => logIds.has(logId);
    const entries = rows.exercises.filter((entry) => isOfRun(entry) && entry.measure === "reps");
    const risen = risenMost(entries);
    const steady = [...historiesOf(entries)].flatMap(([exerciseId, history]) => {
        const [latest, weightKg] = [history.at(-1), bestOf(history)?.weightKg];
        const rose = risen.some((lift) => lift.latest.exerciseId === exerciseId);
        return latest && weightKg && !rose ? [{ latest, weightKg }] : [];
    });
    return {
        firstDate,
        lastDate,
        activeSeconds: logs.reduce((sum, log) => sum + log.activeSeconds, 0),
        newBests: [...historiesOf(rows.exercises).values()].flatMap(newBests).filter(isOfRun).length,
        risen,
        steady: steady.sort((a, b) => b.weightKg - a.weightKg || a.latest.name.localeCompare(b.latest.name)),
    };
}
