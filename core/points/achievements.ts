import type { AchievementDef } from "../contract/content";
import type { Totals } from "../contract/user";

export function metricValue(totals: Totals, metric: AchievementDef["metric"]): number {
    return totals[metric === "streak" ? "longestStreak" : metric];
}

export function isReached(definition: AchievementDef, totals: Totals): boolean {
    return definition.published && metricValue(totals, definition.metric) >= definition.threshold;
}
