import type { Change, Exercises, Obstacle } from "@fitness/core/content/fitting";
import { i18n } from "@/locales/i18n";

const nameOf = (obstacle: Obstacle) => (obstacle.kind === "strain" ? obstacle.strain : obstacle.equipment);

/** What became of an exercise and why, such as "Instead of Plank: it puts weight on your wrists". */
export function describeChange(change: Change, exercises: Exercises, isForToday = false): string {
    const name = exercises.get(change.exerciseId)?.name ?? "";
    if (change.kind === "standingSwap")
        return i18n.t(`programs:fit.${isForToday ? "today" : "always"}`, { name });
    // An exercise that fits is replaced only when her own swap for it does not.
    if (change.obstacles.length === 0) return i18n.t("programs:fit.swapUnfit", { name });
    const why = change.obstacles
        .map((obstacle) => i18n.t(`programs:fit.why.${nameOf(obstacle)}`))
        .join(i18n.t("programs:fit.and"));
    return i18n.t(`programs:fit.${change.kind}`, { name, why });
}

/** Such as "3 swapped · 1 left out". */
export function countChanges(changes: readonly Change[]): string[] {
    const counts = {
        swapped: changes.filter((change) => "replacementId" in change).length,
        dropped: changes.filter((change) => change.kind === "leftOut").length,
    };
    return (["swapped", "dropped"] as const)
        .filter((kind) => counts[kind] > 0)
        .map((kind) => i18n.t(`programs:fit.${kind}`, { count: counts[kind] }));
}
