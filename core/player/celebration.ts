// Celebration is read from her data each time, so it follows the server's verdict and any correction.
import type { UserAchievement } from "../contract/activity";
import type { WorkoutLog } from "../contract/training";
import { DAY_GOAL_POINTS, workoutsInWeek } from "../points/goal_days";
import { workoutGoalInWeek } from "../points/goals";
import { streakOn } from "../points/streak";
import type { MemberData } from "../sync/tables";
import { addDays, byTime, daysBetween, startOfWeek, type PlainDate } from "../time/dates";
import { newBestsIn, type NewBest } from "../training/records";
import { countDoneSets, weightLiftedKg } from "../training/sets";

export interface Celebration {
    log: WorkoutLog;
    sets: number;
    weightLiftedKg: number;
    /** What it earned by meeting the day's goal. The log holds its own points, and each badge its reward. */
    goalPoints: number;
    streak: { before: number; after: number };
    /** The week that it counts in, which is already over for one that ran past that week's last midnight. */
    week: { workouts: number; goal: number; isOver: boolean };
    badges: UserAchievement[];
    bests: NewBest[];
}

/** The goal is met as a workout ends, or at midnight if it runs past that. */
function logThatMetGoal({ tables }: MemberData, date: PlainDate): WorkoutLog | undefined {
    const metAt = tables.days[date]?.goalMetAt;
    if (!metAt) return undefined;
    const underWay = Object.values(tables.logs)
        .filter((log) => log.date === date && log.outcome !== "partial")
        .filter(({ startedAt, endedAt }) => startedAt <= metAt && metAt <= endedAt)
        .sort(byTime((log) => log.endedAt));
    return underWay.find((log) => log.outcome === "paid") ?? underWay[0];
}

/** Before is as of the workout's own date: by the time she finishes, it may be the day after. */
function streakAround(data: MemberData, date: PlainDate, today: PlainDate) {
    const after = streakOn(data, today).current;
    const run = Object.values(data.tables.dayRuns).find(({ first, last }) => first <= date && date <= last);
    const isCurrent = run && run.last >= addDays(today, -1);
    return { before: isCurrent ? daysBetween(run.first, date) : after, after };
}

/** Undefined when her data holds no such log. */
export function celebrationOf(logId: string, data: MemberData, today: PlainDate): Celebration | undefined {
    const { tables, goalHistory, user } = data;
    const log = tables.logs[logId];
    if (!log) return undefined;
    const entries = Object.values(tables.exerciseLogs);
    const sets = entries.flatMap((entry) => (entry.logId === logId ? entry.sets : []));
    const metGoal = logThatMetGoal(data, log.date) === log;
    const { before, after } = streakAround(data, log.date, today);
    const weekStart = startOfWeek(log.date, user.weekStartsOn);
    return {
        log,
        sets: countDoneSets(sets),
        weightLiftedKg: weightLiftedKg(sets),
        goalPoints: metGoal ? DAY_GOAL_POINTS : 0,
        streak: { before: metGoal ? before : after, after },
        week: {
            workouts: workoutsInWeek((date) => tables.days[date], weekStart),
            goal: workoutGoalInWeek(goalHistory, weekStart),
            isOver: weekStart < startOfWeek(today, user.weekStartsOn),
        },
        // A workout's badges are dated by its start.
        badges: Object.values(tables.achievements).filter(({ earnedAt }) => earnedAt === log.startedAt),
        bests: newBestsIn(entries, logId),
    };
}
