import type { EarlierPlan } from "../contract/schedule_writes";
import type { ScheduledSession } from "../contract/training";
import { addDays, earlier, type PlainDate } from "../time/dates";
import { earliestRestart, type ProgramRun } from "./program_runs";
import { inDateOrder, isSingle, isUpcoming, layOut } from "./sessions";

/** The date that a shift starts from until she picks one. A program that is not due yet is not pulled forward. */
export function shiftStart(run: ProgramRun, today: PlainDate): PlainDate {
    const earliest = earliestRestart(run, today);
    const first = [...run.remaining].sort(inDateOrder)[0]?.date ?? earliest;
    if (first <= earliest) return earliest;
    if (run.schedule.startDate > earliest) return earlier(run.schedule.startDate, first);
    return first >= addDays(earliest, 7) ? first : earliest;
}

/** What Undo needs to put a run back as it is now. */
export function planOf({ schedule: { id, startDate, weekdays }, remaining }: ProgramRun): EarlierPlan {
    return { id, startDate, weekdays, sessions: remaining.map(({ id, date }) => ({ id, date })) };
}

/** One with nothing to do before she is back stays as it is, or a break would pull it forward. */
export function runsMovedByBreak(runs: readonly ProgramRun[], backOn: PlainDate): ProgramRun[] {
    return runs.filter(
        ({ state, remaining }) => state === "running" && remaining.some(({ date }) => date < backOn),
    );
}

/** What a break would do to each program that it moves, and the single sessions that stay in it. */
export function previewOfBreak(
    runs: readonly ProgramRun[],
    sessions: readonly ScheduledSession[],
    backOn: PlainDate,
    today: PlainDate,
) {
    const moved = runsMovedByBreak(runs, backOn).map((run) => {
        const dates = layOut(run.remaining, { ...run.schedule, startDate: backOn }).map(({ date }) => date);
        return { run, dates, firstDate: dates[0] ?? backOn, lastDate: dates.at(-1) ?? backOn };
    });
    const staying = sessions
        .filter((session) => isSingle(session) && isUpcoming(session, today) && session.date < backOn)
        .sort(inDateOrder);
    return { moved, staying };
}
