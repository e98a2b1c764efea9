import type { Schedule } from "@fitness/core/contract/training";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import type { Weekday } from "@fitness/core/time/dates";
import { i18n } from "@/locales/i18n";
import { formatDate, weekdayName } from "@/util/format";

/** Such as "Mon, Wed and Fri", in the order of her week. */
export function describeWeekdays({ weekdays }: Pick<Schedule, "weekdays">, weekStartsOn: Weekday): string {
    if (weekdays.length === 7) return i18n.t("calendar:run.everyDay");
    const names = [...weekdays]
        .sort((a, b) => ((a - weekStartsOn + 7) % 7) - ((b - weekStartsOn + 7) % 7))
        .map((day) => weekdayName(day, "short"));
    const last = names.pop() ?? "";
    return names.length > 0 ? i18n.t("calendar:run.list", { first: names.join(", "), last }) : last;
}

/** Its start and weekdays, which tell it from another run of the same program. */
export function describePlan(schedule: Schedule, weekStartsOn: Weekday): string {
    return i18n.t("calendar:run.plan", {
        date: formatDate(schedule.startDate, "dayShort"),
        weekdays: describeWeekdays(schedule, weekStartsOn),
    });
}

export function hasTwin({ id, programId }: Schedule, runs: readonly ProgramRun[]): boolean {
    return runs.some(
        ({ state, schedule }) =>
            state === "running" && schedule.programId === programId && schedule.id !== id,
    );
}

/** The program's title, with its plan too while she follows that program twice. */
export function runName(schedule: Schedule, runs: readonly ProgramRun[], weekStartsOn: Weekday): string {
    const title = schedule.programTitle;
    if (!hasTwin(schedule, runs)) return title;
    return i18n.t("calendar:run.name", { title, plan: describePlan(schedule, weekStartsOn) });
}
