import type { Exercise } from "../contract/content";
import type { Effort } from "../contract/training";
import type { Suggestion } from "../training/next_weight";
import { beats, compareWeights, countDoneSets, isDoubtfulWeight } from "../training/sets";

/** An exercise, with what each set of it asks for. */
export interface Move {
    exercise: Exercise;
    reps: number | null;
    seconds: number | null;
}

/** One item of a workout under way. */
export interface ActiveItem extends Move {
    /** With those that she added. */
    sets: number;
    addedSets: number;
    restSeconds: number;
    block: string | null;
    round: number | null;
    /** What the workout asks for here, once another exercise has taken its place. */
    written: Move | null;
    /** What the first sets were, when she swapped after doing them. */
    beforeSwap: Move[];
    /** False when it stays although she avoids it or lacks its equipment. */
    fits: boolean;
    /** For each set, what she did last time, if anything. */
    lastTime: (Effort | null)[];
    best: Effort | null;
    suggestion: Suggestion | null;
    /** A weight that she has confirmed, or lifted last time. */
    trustedKg: number | null;
    /** For each set, what will be logged. */
    efforts: Effort[];
    /** How many sets are behind her, those of 0 reps included. They are the first ones. */
    setsDone: number;
}

export function effortOf(item: ActiveItem, set: number): Effort {
    return item.efforts[set] ?? { reps: null, weightKg: null };
}

export function moveOf(item: ActiveItem, set: number): Move {
    return item.beforeSwap[set] ?? item;
}

export function writtenMoveOf({ written, exercise, reps, seconds }: ActiveItem): Move {
    return written ?? { exercise, reps, seconds };
}

export function countDone({ efforts, setsDone }: ActiveItem): number {
    return countDoneSets(efforts.slice(0, setsDone));
}

/** It has as many done sets as the workout asks for. Sets that she added are not needed. */
export function isComplete(item: ActiveItem): boolean {
    return countDone(item) >= item.sets - item.addedSets;
}

export function hasSetsLeft({ sets, setsDone }: ActiveItem): boolean {
    return setsDone < sets;
}

export function takesWeight({ exercise, seconds }: Move, { strength }: { strength: boolean }): boolean {
    return exercise.weighted || (strength && seconds === null);
}

/** Whether to ask her about this weight before it is logged. */
export function needsQuery({ best, trustedKg }: ActiveItem, weightKg: number | null): boolean {
    const isNearTrusted =
        trustedKg !== null && !isDoubtfulWeight(weightKg, { reps: null, weightKg: trustedKg });
    return !isNearTrusted && isDoubtfulWeight(weightKg, best ?? undefined);
}

/** Whether a counted set beats her best and today's earlier sets. Her first ever beats nothing. */
export function isBestSoFar(items: readonly ActiveItem[], item: ActiveItem, set: number): boolean {
    const effort = effortOf(item, set);
    if (!item.best || !effort.reps || set < item.beforeSwap.length) return false;
    const others = items.flatMap((each) =>
        each.efforts.filter((other, index) => {
            const isAnotherDoneSet = index < each.setsDone && (each !== item || index !== set);
            return isAnotherDoneSet && other.reps && moveOf(each, index).exercise.id === item.exercise.id;
        }),
    );
    return [item.best, ...others].every((other) => beats(effort, other));
}

/** The suggestion, until this set's tiles have reached it. More is not suggested once she misses reps today. */
export function openSuggestion(item: ActiveItem, set: number): Suggestion | null {
    const { suggestion } = item;
    const effort = effortOf(item, set);
    if (!suggestion?.last) return item.setsDone === 0 ? suggestion : null;
    if (suggestion.weightKg !== null && compareWeights(suggestion.weightKg, suggestion.last.weightKg) < 0)
        return compareWeights(effort.weightKg, suggestion.weightKg) > 0 ? suggestion : null;

    const today = item.efforts.slice(item.beforeSwap.length, item.setsDone);
    const missedReps = today.some(({ reps }) => (reps ?? 0) < (item.reps ?? 0));
    const isHeavier = compareWeights(effort.weightKg, suggestion.last.weightKg) > 0;
    const hasMoreReps = suggestion.reps !== null && (effort.reps ?? 0) >= suggestion.reps;
    return missedReps || isHeavier || hasMoreReps ? null : suggestion;
}
