import type { ActivityDay, PointsEvent } from "../contract/activity";
import type { Totals } from "../contract/user";
import type { Draft } from "../sync/draft";
import { joinSlices, type Slice } from "../sync/slice";
import { stepGoalOn, workoutGoalInWeek } from "./goals";
import { leaderboardWeek } from "./leaderboard";
import { addDays, datesBetween, startOfWeek, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";
import { byEndOfDay } from "../time/zones";
import type { WriteContext } from "../sync/write_rule";
import { pay, pointsSlice } from "./ledger";
import { setInRuns } from "./runs";
import { streakSlice } from "./streak";

export const DAY_GOAL_POINTS = 5;

export function blankDay(date: PlainDate): ActivityDay {
    return {
        date,
        steps: 0,
        distanceM: 0,
        activeKcal: 0,
        source: null,
        syncedAt: null,
        workouts: 0,
        outsideWorkouts: 0,
        goalMet: false,
        goalMetAt: null,
    };
}

/** What a day adds to her weekly goal. Its outside workouts count once, however many there are. */
export function workoutsOn(day: ActivityDay | undefined): number {
    return day ? day.workouts + Number(day.outsideWorkouts > 0) : 0;
}

/** `workoutsOn` over all her days. */
export function workoutsInAll({ workouts, outsideDays }: Totals): number {
    return workouts + outsideDays;
}

type Cause = NonNullable<PointsEvent["cause"]>;

const CAUSES_WITH_STEPS: Cause[] = ["steps", "steps_corrected", "goal_raised"];

function goalEvent(day: ActivityDay, amount: number, createdAt: Instant, cause: Cause) {
    const { date } = day;
    const steps = CAUSES_WITH_STEPS.includes(cause) ? day.steps : null;
    return { reason: "goal", amount, refId: date, title: null, date, createdAt, cause, steps } as const;
}

function whatMetGoal(day: ActivityDay): Cause {
    if (day.workouts > 0) return "workout";
    return day.outsideWorkouts > 0 ? "outside_workout" : "steps";
}

/**
 * Brings a day's goal, its points and the streak in line with the day's facts, as known at `moment`.
 * A caller that can take a day below its goal must have loaded `dayRunsFrom`, and `causeOfLoss` says why it fell.
 */
export function judgeDay(
    draft: Draft,
    context: WriteContext,
    day: ActivityDay,
    moment: Instant,
    causeOfLoss: Cause,
): void {
    const { user, goalHistory } = draft.head;
    const { date } = day;
    const met = date >= user.firstDay && (workoutsOn(day) > 0 || day.steps >= stepGoalOn(goalHistory, date));
    if (met === day.goalMet) return;

    // Points that are taken back count in the week where they were given.
    const createdAt = day.goalMetAt ?? byEndOfDay(moment, date, context.timezone);
    draft.put("days", { ...day, goalMet: met, goalMetAt: met ? createdAt : null });
    if (met) pay(draft, context, goalEvent(day, DAY_GOAL_POINTS, createdAt, whatMetGoal(day)));
    else pay(draft, context, goalEvent(day, -DAY_GOAL_POINTS, createdAt, causeOfLoss));

    setInRuns(draft, "dayRuns", date, met);
    const lengths = draft.rows("dayRuns").map((run) => run.length);
    draft.setTotal("longestStreak", Math.max(met ? draft.head.totals.longestStreak : 0, ...lengths));
}

/** Late data shows that a goal was met by `moment`. If that is in an earlier leaderboard week, its points move there. */
export function backdateGoal(draft: Draft, context: WriteContext, date: PlainDate, moment: Instant): void {
    const day = draft.get("days", date);
    if (!day?.goalMetAt || moment >= day.goalMetAt) return;
    const goalMetAt = byEndOfDay(moment, date, context.timezone);
    if (leaderboardWeek(goalMetAt) === leaderboardWeek(day.goalMetAt)) return;
    draft.put("days", { ...day, goalMetAt });
    pay(draft, context, goalEvent(day, -DAY_GOAL_POINTS, day.goalMetAt, "moved"));
    pay(draft, context, goalEvent(day, DAY_GOAL_POINTS, goalMetAt, "moved"));
}

export function workoutsInWeek(
    dayOn: (date: PlainDate) => ActivityDay | undefined,
    weekStart: PlainDate,
): number {
    return datesBetween(weekStart, addDays(weekStart, 6)).reduce(
        (sum, date) => sum + workoutsOn(dayOn(date)),
        0,
    );
}

/** The rows that judging a day and its week needs, whichever day her week starts on. */
export function judgedDaySlice(date: PlainDate): Slice {
    return joinSlices(pointsSlice(date), streakSlice(date), {
        days: [{ where: { date: { from: addDays(date, -6), to: addDays(date, 6) } } }],
    });
}

/** Brings the weekly streak in line with her week that holds this date. */
export function judgeWeek(draft: Draft, date: PlainDate): void {
    const { user, goalHistory } = draft.head;
    const weekStart = startOfWeek(date, user.weekStartsOn);
    const done = workoutsInWeek((day) => draft.get("days", day), weekStart);
    setInRuns(draft, "weekRuns", weekStart, done >= workoutGoalInWeek(goalHistory, weekStart));
}

/** Judges each week that holds any of these days, once. */
export function judgeWeeks(draft: Draft, days: readonly ActivityDay[]): void {
    const { weekStartsOn } = draft.head.user;
    for (const weekStart of new Set(days.map(({ date }) => startOfWeek(date, weekStartsOn))))
        judgeWeek(draft, weekStart);
}
