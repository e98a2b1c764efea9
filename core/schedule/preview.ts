import type { ScheduledSession } from "../contract/training";
import { MAX_DAYS_AHEAD } from "../limits";
import { clashingScheduleIds, isOpenAhead, layOut, type Layout } from "./sessions";
import { addDays, daysBetween, type PlainDate } from "../time/dates";

/** The days that `assertPlannable` accepts. */
export function plannableDays(today: PlainDate): { min: PlainDate; max: PlainDate } {
    return { min: today, max: addDays(today, MAX_DAYS_AHEAD) };
}

export function isPlannable(date: PlainDate, today: PlainDate): boolean {
    const { min, max } = plannableDays(today);
    return date >= min && date <= max;
}

/** The day's sessions that a new one would share it with. */
export function sessionsTaking(sessions: readonly ScheduledSession[], date: PlainDate): ScheduledSession[] {
    return sessions.filter((session) => session.date === date && session.status !== "skipped");
}

/** Her calendar without what Replace would take off it. */
export function keptByReplace(
    sessions: readonly ScheduledSession[],
    programId: string,
    today: PlainDate,
): ScheduledSession[] {
    const replaced = clashingScheduleIds(sessions, programId, today);
    return sessions.filter(
        (session) => !(replaced.has(session.scheduleId ?? "") && isOpenAhead(session, today)),
    );
}

/** What saving this layout would put on a calendar that holds `others`. Undefined when that is nothing. */
export function previewOf(
    entries: readonly { title: string }[],
    layout: Layout,
    others: readonly ScheduledSession[],
) {
    const sessions = layOut(entries, layout).map(({ entry, date }) => ({
        date,
        title: entry.title,
        sharesWith: sessionsTaking(others, date).map((session) => session.title),
    }));
    const [first, last] = [sessions[0], sessions.at(-1)];
    if (!first || !last) return undefined;
    const weeks = Math.ceil(daysBetween(layout.startDate, addDays(last.date, 1)) / 7);
    return {
        sessions,
        firstDate: first.date,
        lastDate: last.date,
        weeks,
        /** Fewer weekdays than the program has sessions a week make it last longer. */
        stretches: weeks > Math.ceil(entries.length / layout.sessionsPerWeek),
        spareDays: Math.max(0, layout.weekdays.length - layout.sessionsPerWeek),
        sharedDays: sessions.filter((session) => session.sharesWith.length > 0).length,
    };
}

export type Preview = NonNullable<ReturnType<typeof previewOf>>;
