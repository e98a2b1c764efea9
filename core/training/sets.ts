import type { Effort, Measure } from "../contract/training";

/** 22.05 lb and 10 kg are the same dumbbell. */
const SAME_WEIGHT_KG = 0.02;
const DOUBTFUL = { timesBest: 2, aboveBestKg: 10, withNoBestKg: 100 };

/** A set with no reps was timed. One with 0 reps was not done. */
export function measureOf({ reps }: Pick<Effort, "reps">): Measure {
    return reps === null ? "seconds" : reps > 0 ? "reps" : "none";
}

/** Positive when the first is heavier, and 0 when they count as the same weight. */
export function compareWeights(a: number | null, b: number | null): number {
    // Rounded, or 10.02 − 10 could fall on either side of the limit.
    const heavierBy = Number(((a ?? 0) - (b ?? 0)).toFixed(6));
    return Math.abs(heavierBy) <= SAME_WEIGHT_KG ? 0 : heavierBy;
}

/** Heavier wins; at the same weight, more reps. */
export function beats(a: Effort, b: Effort): boolean {
    return (compareWeights(a.weightKg, b.weightKg) || (a.reps ?? 0) - (b.reps ?? 0)) > 0;
}

/** The best of the counted sets, and the earliest of equals. */
export function topSet<Set extends Effort>(sets: readonly Set[]): Set | undefined {
    return sets
        .filter((set) => measureOf(set) === "reps")
        .reduce<Set | undefined>((top, set) => (!top || beats(set, top) ? set : top), undefined);
}

/** A number that sorts sets nearly as `beats` does, so that a database can pick the few that may be her best. */
export function rankOf(set: Effort | undefined): number {
    return set ? Math.round((set.weightKg ?? 0) * 10) * 1000 + (set.reps ?? 0) : 0;
}

export function countDoneSets(sets: readonly Effort[]): number {
    return sets.filter((set) => measureOf(set) !== "none").length;
}

export function weightLiftedKg(sets: readonly Effort[]): number {
    return sets.reduce((sum, { reps, weightKg }) => sum + (reps ?? 0) * (weightKg ?? 0), 0);
}

/** Whether a weight looks like a slip of the finger, such as 125 for 12.5. */
export function isDoubtfulWeight(weightKg: number | null, best: Effort | undefined): boolean {
    if (!best) return compareWeights(weightKg, DOUBTFUL.withNoBestKg) > 0;
    const bestKg = best.weightKg ?? 0;
    return (
        compareWeights(weightKg, bestKg * DOUBTFUL.timesBest) > 0 &&
        compareWeights(weightKg, bestKg + DOUBTFUL.aboveBestKg) >= 0
    );
}

/** Training time as every screen shows it. Any training at all is a minute. */
export function trainedMinutes(activeSeconds: number): number {
    return activeSeconds > 0 ? Math.max(1, Math.round(activeSeconds / 60)) : 0;
}
