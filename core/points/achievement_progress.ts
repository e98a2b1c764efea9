import type { AchievementDef } from "../contract/content";
import type { Totals } from "../contract/user";
import type { Table } from "../sync/tables";
import { metricValue } from "./achievements";

export interface AchievementProgress {
    definition: AchievementDef;
    /** How far she is, in the metric's own unit. Never more than the threshold. */
    progress: number;
    /** The same, from 0 to 1. */
    share: number;
}

/** A streak badge needs one unbroken run, so only the current one brings it closer. */
function progressOf(definition: AchievementDef, totals: Totals, currentStreak: number): AchievementProgress {
    const { metric, threshold } = definition;
    const progress = Math.min(metric === "streak" ? currentStreak : metricValue(totals, metric), threshold);
    return { definition, progress, share: progress / threshold };
}

/** The published badges that she has yet to earn, nearest first. */
export function lockedAchievements(
    definitions: readonly AchievementDef[],
    earned: Table<"achievements">,
    totals: Totals,
    currentStreak: number,
): AchievementProgress[] {
    // With nothing done yet, the first workout is the one to aim for.
    const isWorkouts = ({ definition }: AchievementProgress) => Number(definition.metric === "workouts");
    return definitions
        .filter(({ id, published }) => published && !earned[id])
        .map((definition) => progressOf(definition, totals, currentStreak))
        .sort(
            (a, b) =>
                b.share - a.share ||
                a.definition.threshold - b.definition.threshold ||
                isWorkouts(b) - isWorkouts(a),
        );
}
