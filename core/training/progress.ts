// The figures that show her getting stronger. Like her bests, they follow from her days and sets.
import type { ActivityDay } from "../contract/activity";
import type { ExerciseLog, PerformedSet } from "../contract/training";
import type { GoalHistory } from "../contract/user";
import { workoutsInWeek } from "../points/goal_days";
import { workoutGoalInWeek } from "../points/goals";
import { addDays, later, startOfWeek, type PlainDate, type WeekStart } from "../time/dates";
import { bestOf, historiesOf, topSets } from "./records";
import { compareWeights, measureOf, topSet } from "./sets";

const WEEKS_SHOWN = 10;

/** The first days of her last ten weeks. Until she has had ten, they run on past today. */
export function shownWeeks(firstDay: PlainDate, today: PlainDate, weekStartsOn: WeekStart): PlainDate[] {
    const first = startOfWeek(later(firstDay, addDays(today, -7 * (WEEKS_SHOWN - 1))), weekStartsOn);
    return Array.from({ length: WEEKS_SHOWN }, (_, week) => addDays(first, 7 * week));
}

export interface TrainingWeek {
    start: PlainDate;
    workouts: number;
    /** The goal that the week was judged by. */
    goal: number;
}

export function trainingWeek(
    start: PlainDate,
    days: Readonly<Record<string, ActivityDay>>,
    goalHistory: GoalHistory,
): TrainingWeek {
    const workouts = workoutsInWeek((date) => days[date], start);
    return { start, workouts, goal: workoutGoalInWeek(goalHistory, start) };
}

export interface Rise {
    of: "weightKg" | "reps";
    from: number;
    to: number;
    since: PlainDate;
}

/** From her first workout's top set to her best: in weight if that rose, and otherwise in reps. */
export function riseOf(history: readonly ExerciseLog[]): Rise | undefined {
    const [first, best] = [topSets(history)[0], bestOf(history)];
    if (!first || !best || first.logId === best.logId) return undefined;
    const of = compareWeights(best.weightKg, first.weightKg) > 0 ? "weightKg" : "reps";
    return { of, from: first[of] ?? 0, to: best[of] ?? 0, since: first.date };
}

/** The exercises that have risen, the greatest share of her best first. */
export function risenMost(entries: Iterable<ExerciseLog>): { latest: ExerciseLog; rise: Rise }[] {
    const share = ({ from, to }: Rise) => (to - from) / to;
    return [...historiesOf(entries).values()]
        .flatMap((history) => {
            const [latest, rise] = [history.at(-1), riseOf(history)];
            return latest && rise ? [{ latest, rise }] : [];
        })
        .sort((a, b) => share(b.rise) - share(a.rise) || a.latest.name.localeCompare(b.latest.name));
}

export interface ExerciseWorkout {
    logId: string;
    date: PlainDate;
    sets: PerformedSet[];
}

const TOP_FIGURE = {
    weightKg: (sets: PerformedSet[]) => topSet(sets)?.weightKg ?? 0,
    reps: (sets: PerformedSet[]) => topSet(sets)?.reps ?? 0,
    seconds: (sets: PerformedSet[]) =>
        Math.max(0, ...sets.map((set) => (measureOf(set) === "seconds" ? (set.seconds ?? 0) : 0))),
};

/** Each day's heaviest set, oldest first. With no weight it is her most reps, and with no reps her longest set. */
export function topSetSeries(workouts: readonly ExerciseWorkout[]) {
    for (const of of ["weightKg", "reps", "seconds"] as const) {
        const byDate = new Map<PlainDate, number>();
        for (const { date, sets } of workouts) {
            const value = TOP_FIGURE[of](sets);
            if (value > (byDate.get(date) ?? 0)) byDate.set(date, value);
        }
        const points = [...byDate].map(([date, value]) => ({ date, value }));
        if (points.length > 0) return { of, points: points.sort((a, b) => (a.date < b.date ? -1 : 1)) };
    }
    return undefined;
}
