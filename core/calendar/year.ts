import type { ActivityDay } from "../contract/activity";
import type { MonthRecord } from "../contract/endpoints/record";
import type { OutsideWorkout } from "../contract/outside_workouts";
import type { WorkoutLog } from "../contract/training";
import { workoutsOn } from "../points/goal_days";
import { datesBetween, endOfMonth, shiftMonth, startOfMonth, type PlainDate } from "../time/dates";

/** The letters of a month's `days`. A day with a workout always meets its goal. */
export const DAY_LETTERS = { workout: "w", stepGoal: "s", neither: "-" } as const;

const MONTHS = 12;

export interface DatedRows {
    days: readonly ActivityDay[];
    logs: readonly WorkoutLog[];
    outsideWorkouts: readonly OutsideWorkout[];
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Workouts count as they do for her goals. The time includes partial workouts, repeats and every outside workout. */
export function trainingTotals({ days, logs, outsideWorkouts }: DatedRows) {
    return {
        workouts: sum(days.map(workoutsOn)),
        seconds:
            sum(logs.map((log) => log.activeSeconds)) + 60 * sum(outsideWorkouts.map((each) => each.minutes)),
    };
}

function letterOf(day: ActivityDay | undefined): string {
    if (!day?.goalMet) return DAY_LETTERS.neither;
    return workoutsOn(day) > 0 ? DAY_LETTERS.workout : DAY_LETTERS.stepGoal;
}

/** The server works out older months with it, and the phone those that it holds. */
export function monthRecord(month: PlainDate, rows: DatedRows): MonthRecord {
    const last = endOfMonth(month);
    const within = ({ date }: { date: PlainDate }) => date >= month && date <= last;
    const days = rows.days.filter(within);
    const dayOn = new Map(days.map((day) => [day.date, day]));
    return {
        month,
        days: datesBetween(month, last)
            .map((date) => letterOf(dayOn.get(date)))
            .join(""),
        ...trainingTotals({
            days,
            logs: rows.logs.filter(within),
            outsideWorkouts: rows.outsideWorkouts.filter(within),
        }),
    };
}

/** The first days of the twelve months that end with the date's. */
export function twelveMonthsTo(date: PlainDate): PlainDate[] {
    return Array.from({ length: MONTHS }, (_, place) => shiftMonth(date, place + 1 - MONTHS));
}

/** How many years back from the last twelve months a date lies. Later dates give 0. */
export function yearsBack(date: PlainDate, today: PlainDate): number {
    let years = 0;
    while (date < shiftMonth(startOfMonth(today), 1 - MONTHS * (years + 1))) years++;
    return years;
}

/** `months` must follow one another. A streak counts only its days within them. */
export function yearTotals(months: readonly MonthRecord[]) {
    const streaks = months
        .map((month) => month.days)
        .join("")
        .split(DAY_LETTERS.neither);
    return {
        workouts: sum(months.map((month) => month.workouts)),
        seconds: sum(months.map((month) => month.seconds)),
        longestStreak: Math.max(...streaks.map((streak) => streak.length)),
    };
}
