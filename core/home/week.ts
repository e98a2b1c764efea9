import { calendarDay, groupByDate, marksOf, type CalendarDay, type Mark } from "../calendar/day";
import { workoutsInWeek } from "../points/goal_days";
import { workoutGoalInWeek } from "../points/goals";
import { streakOn } from "../points/streak";
import type { MemberData } from "../sync/tables";
import { addDays, datesBetween, startOfWeek, type PlainDate } from "../time/dates";

/** "goal" is a day whose goal her steps met. */
export type DayMark = Exclude<Mark, "extra"> | "goal";

export interface WeekSoFar {
    days: { date: PlainDate; mark: DayMark | undefined }[];
    workouts: number;
    goal: number;
    /** Her weekly streak. It includes this week only once that has met its goal. */
    weeksInARow: number;
    /** This week has met its goal, and no earlier one ever did. */
    isFirstFull: boolean;
}

/** A day has room for one mark. What she can still do comes first, then what she achieved. */
const MARK_ORDER: readonly DayMark[] = ["planned", "done", "outside", "goal", "partial", "missed", "skipped"];

function markOf(day: CalendarDay): DayMark | undefined {
    const marks: DayMark[] = marksOf(day).map((mark) => (mark === "extra" ? "done" : mark));
    if (day.activity?.goalMet) marks.push("goal");
    return MARK_ORDER.find((mark) => marks.includes(mark));
}

/** `horizon` is the date from which `data` has all her rows. */
export function weekSoFar(data: MemberData, today: PlainDate, horizon: PlainDate): WeekSoFar {
    const { user, tables, goalHistory } = data;
    const start = startOfWeek(today, user.weekStartsOn);
    const dates = datesBetween(start, addDays(start, 6));
    const ofWeek = <Row extends { date: PlainDate }>(table: Record<string, Row>) =>
        groupByDate(Object.values(table).filter(({ date }) => dates.includes(date)));
    const held = {
        sessions: ofWeek(tables.sessions),
        logs: ofWeek(tables.logs),
        outsideWorkouts: ofWeek(tables.outsideWorkouts),
        days: tables.days,
    };
    const fullWeeks = Object.values(tables.weekRuns);
    return {
        days: dates.map((date) => ({ date, mark: markOf(calendarDay(date, today, held)) })),
        workouts: workoutsInWeek((date) => tables.days[date], start),
        goal: workoutGoalInWeek(goalHistory, start),
        weeksInARow: streakOn(data, today).weeks,
        isFirstFull:
            user.firstDay >= horizon &&
            fullWeeks.length > 0 &&
            fullWeeks.every(({ first }) => first === start),
    };
}
