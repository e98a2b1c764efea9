import type { ScheduledSession, WorkoutLog } from "../contract/training";
import { isSingle } from "../schedule/sessions";
import type { PlainDate } from "../time/dates";

export const MAX_PAID_WORKOUTS_A_DAY = 5;

/** Four fifths of the items, rounded up. */
export function itemsNeeded(totalItems: number): number {
    return Math.ceil((totalItems * 4) / 5);
}

export function isDone(counts: { completedItems: number; totalItems: number }): boolean {
    return counts.completedItems >= itemsNeeded(counts.totalItems);
}

interface Attempt {
    workoutId: string;
    sessionId?: string | null;
    date: PlainDate;
    completedItems: number;
    totalItems: number;
}

/** The session that a log names or, when it names none or that one is gone, the day's open one of its workout. */
export function sessionFor(
    attempt: Attempt,
    sessions: readonly ScheduledSession[],
): ScheduledSession | undefined {
    const ofWorkout = sessions.filter((session) => session.workoutId === attempt.workoutId);
    const thatDay = ofWorkout
        .filter((session) => session.date === attempt.date)
        // A program's session goes before one planned by itself, so that the program moves on.
        .sort((a, b) => Number(isSingle(a)) - Number(isSingle(b)) || (a.id < b.id ? -1 : 1));
    return (
        ofWorkout.find((session) => session.id === attempt.sessionId) ??
        thatDay.find((session) => session.status === "planned") ??
        thatDay.find((session) => session.status === "skipped")
    );
}

export interface Verdict {
    outcome: WorkoutLog["outcome"];
    finishesSession: boolean;
}

export function judgeLog(
    attempt: Attempt,
    session: ScheduledSession | undefined,
    logsThatDay: readonly WorkoutLog[],
    firstDay: PlainDate,
): Verdict {
    if (!isDone(attempt)) return { outcome: "partial", finishesSession: false };
    if (attempt.date < firstDay) return { outcome: "before_first_day", finishesSession: false };

    const sameWorkout = logsThatDay.filter((log) => log.workoutId === attempt.workoutId && isDone(log));
    const finishesSession = session !== undefined && session.status !== "done";
    // She can plan a workout by itself any number of times, so that must not earn more than doing it unplanned.
    const alreadyPaid = session
        ? !finishesSession || (isSingle(session) && sameWorkout.some(countsByItself))
        : sameWorkout.some((log) => log.outcome === "paid");
    const atLimit = logsThatDay.filter((log) => log.outcome === "paid").length >= MAX_PAID_WORKOUTS_A_DAY;
    return {
        outcome: alreadyPaid ? "repeat" : atLimit ? "daily_limit" : "paid",
        finishesSession,
    };
}

/** False for a repeat, though one can still close a session that was planned by itself. */
export function finishedItsSession({ sessionId, outcome }: WorkoutLog): boolean {
    return sessionId !== null && (outcome === "paid" || outcome === "daily_limit");
}

/** Whether a log counts as a workout even when she has done the same one that day. */
export function countsByItself(log: WorkoutLog): boolean {
    return log.outcome === "paid" || finishedItsSession(log);
}

/** What a day's logs add to her count of workouts. Doing one again counts only if that finishes a program's session. */
export function countWorkouts(logsThatDay: readonly WorkoutLog[]): number {
    const done = logsThatDay.filter(({ outcome }) => outcome !== "partial" && outcome !== "before_first_day");
    return [...new Set(done.map((log) => log.workoutId))].reduce((count, workoutId) => {
        const distinct = done.filter((log) => log.workoutId === workoutId && countsByItself(log));
        return count + Math.max(1, distinct.length);
    }, 0);
}
