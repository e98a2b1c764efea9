import type { Run } from "../contract/activity";
import type { AchievementDef } from "../contract/content";
import type { Totals } from "../contract/user";
import { addDays, type PlainDate } from "../time/dates";

export function metricValue(totals: Totals, metric: AchievementDef["metric"]): number {
    return totals[metric === "streak" ? "longestStreak" : metric];
}

export function isReached(definition: AchievementDef, totals: Totals): boolean {
    return definition.published && metricValue(totals, definition.metric) >= definition.threshold;
}

/** The first day on which one of these runs was `length` days long. */
export function dayStreakReached(runs: readonly Run[], length: number): PlainDate | undefined {
    return runs
        .filter((run) => run.length >= length)
        .map((run) => addDays(run.first, length - 1))
        .sort()[0];
}
