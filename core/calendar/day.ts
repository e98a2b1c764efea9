import type { ActivityDay } from "../contract/activity";
import type { Calendar } from "../contract/endpoints/member";
import type { OutsideWorkout } from "../contract/outside_workouts";
import type { ScheduledSession, SessionStatus, WorkoutLog } from "../contract/training";
import type { GoalHistory } from "../contract/user";
import { workoutsOn } from "../points/goal_days";
import { stepGoalOn } from "../points/goals";
import { inDateOrder, sessionOn } from "../schedule/sessions";
import { byTime, type PlainDate } from "../time/dates";

export interface CalendarDay {
    date: PlainDate;
    /** With "missed" worked out. */
    sessions: ScheduledSession[];
    logs: WorkoutLog[];
    outsideWorkouts: OutsideWorkout[];
    activity: ActivityDay | undefined;
}

/** "extra" is a workout done outside the calendar, or done again. "outside" is a run, a class or the like. */
export type Mark = SessionStatus | "partial" | "extra" | "outside";

export type ByDate<Row> = ReadonlyMap<PlainDate, readonly Row[]>;

export function groupByDate<Row extends { date: PlainDate }>(rows: readonly Row[]): ByDate<Row> {
    const groups = new Map<PlainDate, Row[]>();
    for (const row of rows) groups.set(row.date, [...(groups.get(row.date) ?? []), row]);
    return groups;
}

/** The phone's rows, indexed once, so that a month costs the same however many there are. */
export interface HeldRows {
    sessions: ByDate<ScheduledSession>;
    logs: ByDate<WorkoutLog>;
    outsideWorkouts: ByDate<OutsideWorkout>;
    days: Readonly<Record<string, ActivityDay>>;
}

/** Where both have a row, the phone's is the newer. */
export function mergedById<Row extends { id: string }>(fetched: readonly Row[], held: readonly Row[]): Row[] {
    return [...new Map([...fetched, ...held].map((row) => [row.id, row])).values()];
}

/** `fetched` fills in a month older than the phone holds. */
export function calendarDay(
    date: PlainDate,
    today: PlainDate,
    held: HeldRows,
    fetched?: Calendar,
): CalendarDay {
    const thatDay = (row: { date: PlainDate }) => row.date === date;
    // The phone holds every open session, so a fetched one that is open may have moved since.
    const done = fetched?.sessions.filter((session) => thatDay(session) && session.status === "done");
    return {
        date,
        sessions: mergedById(done ?? [], held.sessions.get(date) ?? [])
            .map((session) => sessionOn(session, today))
            .sort(inDateOrder),
        logs: mergedById(fetched?.logs.filter(thatDay) ?? [], held.logs.get(date) ?? []).sort(
            byTime((log) => log.startedAt),
        ),
        // A month that an earlier version of the app fetched and stored has no such list.
        outsideWorkouts: mergedById(
            fetched?.outsideWorkouts?.filter(thatDay) ?? [],
            held.outsideWorkouts.get(date) ?? [],
        ).sort(byTime((workout) => workout.createdAt)),
        activity: held.days[date] ?? fetched?.days.find(thatDay),
    };
}

export function finishingLog(day: CalendarDay, session: ScheduledSession): WorkoutLog | undefined {
    if (session.status !== "done") return undefined;
    return day.logs.find((log) => log.sessionId === session.id && log.outcome !== "partial");
}

/** The logs that no done session of the day stands for. */
export function looseLogs(day: CalendarDay): WorkoutLog[] {
    const finishing = day.sessions.map((session) => finishingLog(day, session));
    return day.logs.filter((log) => !finishing.includes(log));
}

export function markOfLog(log: WorkoutLog): Mark {
    return log.outcome === "partial" ? "partial" : "extra";
}

/** What she can still act on comes first, since a day has room for few. */
export const MARKS: readonly Mark[] = ["planned", "done", "missed", "extra", "outside", "partial", "skipped"];

export function marksOf(day: CalendarDay): Mark[] {
    return [
        ...day.sessions.map((session) => session.status),
        ...looseLogs(day).map(markOfLog),
        ...day.outsideWorkouts.map(() => "outside" as const),
    ].sort((a, b) => MARKS.indexOf(a) - MARKS.indexOf(b));
}

/** The session that a long press lifts. Several share the day's width, in the order of their marks. */
export function liftableSession({ sessions }: CalendarDay, across = 0): ScheduledSession | undefined {
    const open = sessions
        .filter((session) => session.status !== "done")
        .sort((a, b) => MARKS.indexOf(a.status) - MARKS.indexOf(b.status));
    return open[Math.min(Math.floor(across * open.length), open.length - 1)];
}

export interface GoalVerdict {
    reason: "both" | "steps" | "workout" | "open" | "short" | "noData" | "ahead" | "beforeFirstDay";
    stepGoal: number;
    stepsLeft: number;
}

/** Why a day met its goal or did not, by the goal that was in force on it. */
export function goalVerdict(
    { date, activity }: Pick<CalendarDay, "date" | "activity">,
    her: { today: PlainDate; firstDay: PlainDate; goalHistory: GoalHistory },
): GoalVerdict {
    const stepGoal = stepGoalOn(her.goalHistory, date);
    const stepsLeft = Math.max(0, stepGoal - (activity?.steps ?? 0));

    function reason(): GoalVerdict["reason"] {
        if (activity?.goalMet)
            return workoutsOn(activity) === 0 ? "steps" : stepsLeft === 0 ? "both" : "workout";
        if (date < her.firstDay) return "beforeFirstDay";
        if (date >= her.today) return date === her.today ? "open" : "ahead";
        return activity?.source ? "short" : "noData";
    }
    return { reason: reason(), stepGoal, stepsLeft };
}
