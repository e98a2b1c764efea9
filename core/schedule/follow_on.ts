import type { Program } from "../contract/content";
import type { PlainDate, Weekday } from "../time/dates";
import { earliestRestart, type ProgramRun } from "./program_runs";
import { layOut } from "./sessions";

/** When the program after a run begins: on the weekdays that she trained, or her usual ones if it needs more. */
export function planAfter(
    run: ProgramRun,
    { sessionsPerWeek }: Pick<Program, "sessionsPerWeek">,
    usualWeekdays: Weekday[],
    today: PlainDate,
): { startDate: PlainDate; weekdays: Weekday[] } {
    const trained = run.schedule.weekdays;
    const weekdays =
        trained.length < Math.min(sessionsPerWeek, usualWeekdays.length) ? usualWeekdays : trained;
    const earliest = earliestRestart(run, today);
    const [first] = layOut([run], { startDate: earliest, weekdays, sessionsPerWeek });
    return { startDate: first?.date ?? earliest, weekdays };
}
