// What a log does to her session, her points and her day, whether it is new or takes a deleted one's place.
import type { ScheduledSession, WorkoutLog } from "../contract/training";
import { blankDay, judgeDay, judgedDaySlice, judgeWeek } from "../points/goal_days";
import { pay } from "../points/ledger";
import type { Draft, DraftReader } from "../sync/draft";
import { joinSlices, type Slice } from "../sync/slice";
import type { WriteContext } from "../sync/write_rule";
import type { PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";
import { countWorkouts } from "./completion";

/** The rows that judging one day's workouts needs. */
export function trainingDaySlice(date: PlainDate): Slice {
    const thatDay = [{ where: { date: [date] } }];
    return joinSlices(judgedDaySlice(date), { logs: thatDay, exerciseLogs: thatDay, sessions: thatDay });
}

export function logsOn(draft: DraftReader, date: PlainDate): WorkoutLog[] {
    return draft.rows("logs").filter((log) => log.date === date);
}

export function finishSession(draft: Draft, session: ScheduledSession, { date, endedAt }: WorkoutLog): void {
    draft.put("sessions", { ...session, date, status: "done", completedAt: endedAt, previous: null });
}

/** A negative amount takes points back, in the week where they were paid. */
export function payForLog(draft: Draft, context: WriteContext, log: WorkoutLog, amount: number): void {
    const { id, title, date, startedAt } = log;
    pay(draft, context, { reason: "workout", amount, refId: id, title, date, createdAt: startedAt });
}

/** Brings a day's count of workouts, its goal and its week in line with its logs. False if they already were. */
export function recountDay(draft: Draft, context: WriteContext, date: PlainDate, moment: Instant): boolean {
    const before = draft.get("days", date) ?? blankDay(date);
    const day = { ...before, workouts: countWorkouts(logsOn(draft, date)) };
    if (day.workouts === before.workouts) return false;
    draft.put("days", day);
    draft.addToTotal("workouts", day.workouts - before.workouts);
    judgeDay(draft, context, day, moment, "workout_deleted");
    judgeWeek(draft, date);
    return true;
}
