import type { Run } from "../contract/activity";
import type { Slice } from "../sync/slice";
import type { MemberData } from "../sync/tables";
import { addDays, startOfWeek, type PlainDate } from "../time/dates";

export interface Streak {
    current: number;
    longest: number;
    weeks: number;
}

// A run can end after today, when she has flown west over midnight. It still counts in full.
function lengthOfRunReaching(runs: Readonly<Record<string, Run>>, date: PlainDate): number {
    return Math.max(0, ...Object.values(runs).map((run) => (run.last >= date ? run.length : 0)));
}

/** An unfinished today, or an open week, breaks nothing. */
export function streakOn({ tables, totals, user }: MemberData, today: PlainDate): Streak {
    return {
        current: lengthOfRunReaching(tables.dayRuns, addDays(today, -1)),
        longest: totals.longestStreak,
        weeks: lengthOfRunReaching(tables.weekRuns, addDays(startOfWeek(today, user.weekStartsOn), -7)),
    };
}

/** The rows that `streakOn` needs, on this date or a later one. */
export function streakSlice(date: PlainDate): Slice {
    return {
        dayRuns: [{ where: { last: { from: addDays(date, -1) } } }],
        // Last week began up to 13 days ago.
        weekRuns: [{ where: { last: { from: addDays(date, -13) } } }],
    };
}
