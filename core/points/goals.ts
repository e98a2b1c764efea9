import type { GoalChange, GoalHistory, User } from "../contract/user";
import { addDays, byTime, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";

export const JUDGED_GOALS = ["stepGoal", "workoutGoalPerWeek"] as const;

/** Of each goal. Days before the oldest that is kept are judged by that one. */
export const GOAL_CHANGES_KEPT = 400;

const STRIDE_PER_HEIGHT = 0.413;
const TYPICAL_HEIGHT_CM = 165;

/** Her present goals, holding from her first day. */
export function freshGoalHistory(user: User, at: Instant): GoalHistory {
    return {
        stepGoal: [{ date: user.firstDay, at, value: user.stepGoal }],
        workoutGoalPerWeek: [{ date: user.firstDay, at, value: user.workoutGoalPerWeek }],
    };
}

/** Adds a change. Of one date's changes only the lowest and the last can matter, so the others go. */
export function withGoalChange(history: readonly GoalChange[], change: GoalChange): GoalChange[] {
    const all = [...history, change].sort(byTime((entry) => entry.at));
    const thatDay = all.filter((entry) => entry.date === change.date);
    const lowest = thatDay.reduce((low, entry) => (entry.value < low.value ? entry : low));
    return all
        .filter((entry) => entry.date !== change.date || entry === lowest || entry === thatDay.at(-1))
        .slice(-GOAL_CHANGES_KEPT);
}

function lowestInForce(history: readonly GoalChange[], from: PlainDate, to: PlainDate): number {
    const atStart = history.filter((change) => change.date < from).slice(-1);
    const inForce = [...atStart, ...history.filter((change) => change.date >= from && change.date <= to)];
    return Math.min(...(inForce.length > 0 ? inForce : history.slice(0, 1)).map((change) => change.value));
}

/** The goal that a day is judged by: lowering it counts at once, raising it from the next day. */
export function stepGoalOn(history: GoalHistory, date: PlainDate): number {
    return lowestInForce(history.stepGoal, date, date);
}

export function workoutGoalInWeek(history: GoalHistory, weekStart: PlainDate): number {
    return lowestInForce(history.workoutGoalPerWeek, weekStart, addDays(weekStart, 6));
}

export function distanceGoalM(stepGoal: number, heightCm: number | null): number {
    return Math.round((stepGoal * STRIDE_PER_HEIGHT * (heightCm ?? TYPICAL_HEIGHT_CM)) / 100);
}
