import { doseOnSwap } from "../content/fitting";
import type { Exercise } from "../contract/content";
import type { Effort } from "../contract/training";
import { SETS_PER_ITEM } from "../limits";
import { effortOf, hasSetsLeft, moveOf, writtenMoveOf, type ActiveItem } from "./active_item";
import type { ActiveWorkout } from "./active_workout";
import { prefill, type Past } from "./prefill";

/** A change holds for the sets still to come. A weight also holds for later rounds of the same exercise. */
export function adjusted(items: ActiveItem[], position: number, set: number, effort: Effort): ActiveItem[] {
    const target = items[position];
    const before = target?.efforts[set];
    if (!target || !before) return items;
    const weight = effort.weightKg === before.weightKg ? {} : { weightKg: effort.weightKg };
    // Leaving one set out says nothing about the next.
    const reps = effort.reps === before.reps ? {} : { reps: effort.reps || target.reps };
    const { exercise } = moveOf(target, set);
    return items.map((item) => {
        const isSameExercise = item.exercise.id === exercise.id;
        if (item !== target && !isSameExercise) return item;
        const efforts = item.efforts.map((each, index) => {
            if (item === target && index === set) return effort;
            const isToCome = isSameExercise && index >= item.setsDone;
            return isToCome ? { ...each, ...weight, ...(item === target && reps) } : each;
        });
        return { ...item, efforts };
    });
}

/** She says that this weight is right, so no round of the exercise asks about it again. */
export function trusting(items: ActiveItem[], exerciseId: string, trustedKg: number): ActiveItem[] {
    return items.map((item) => (item.exercise.id === exerciseId ? { ...item, trustedKg } : item));
}

/** Like the last set of the exercise that the item has now. */
function freshEffort(item: ActiveItem): Effort {
    const { reps, weightKg } = effortOf(item, item.sets - 1);
    return { reps: reps === 0 ? item.reps : reps, weightKg };
}

export const canAddSet = ({ sets }: ActiveItem) => sets < SETS_PER_ITEM.max;

export function withAddedSet(item: ActiveItem): ActiveItem {
    return {
        ...item,
        sets: item.sets + 1,
        addedSets: item.addedSets + 1,
        efforts: [...item.efforts, freshEffort(item)],
        lastTime: [...item.lastTime, null],
    };
}

/** Its last set is to do again, with the numbers that it had. One from before a swap is now of the new exercise. */
export function withSetUndone(item: ActiveItem): ActiveItem {
    const set = item.setsDone - 1;
    const wasBeforeSwap = set < item.beforeSwap.length;
    return {
        ...item,
        setsDone: set,
        beforeSwap: item.beforeSwap.slice(0, set),
        efforts: item.efforts.map((each, index) =>
            index === set && wasBeforeSwap ? freshEffort(item) : each,
        ),
    };
}

/** Its sets of 0 reps are to do again. */
export function withEmptySetsReopened(item: ActiveItem): ActiveItem {
    const isKept = (_: unknown, set: number) => set >= item.setsDone || effortOf(item, set).reps !== 0;
    const kept = item.efforts.filter(isKept);
    const reopened = Array.from({ length: item.sets - kept.length }, () => freshEffort(item));
    return {
        ...item,
        efforts: [...kept, ...reopened],
        beforeSwap: item.beforeSwap.filter(isKept),
        setsDone: item.setsDone - reopened.length,
    };
}

/** Every set still to do of the written exercise becomes one of `to`, in all its rounds. */
export function swapped(active: ActiveWorkout, writtenId: string, to: Exercise, past: Past): ActiveItem[] {
    let earlierSets = 0;
    return active.items.map((item) => {
        const written = writtenMoveOf(item);
        if (written.exercise.id !== writtenId || item.exercise.id === to.id || !hasSetsLeft(item))
            return item;

        const dose =
            to.id === writtenId
                ? written
                : doseOnSwap({ ...written, round: item.round }, written.exercise, to);
        const move = { exercise: to, reps: dose.reps, seconds: dose.seconds };
        const sets = item.sets - item.setsDone;
        const toCome = prefill(move, { sets, earlierSets }, active, past);
        earlierSets += sets;
        const done = item.efforts.slice(0, item.setsDone);
        return {
            ...item,
            ...move,
            ...toCome,
            written,
            fits: true,
            beforeSwap: done.map((_, set) => {
                const { exercise, reps, seconds } = moveOf(item, set);
                return { exercise, reps, seconds };
            }),
            efforts: [...done, ...toCome.efforts],
            lastTime: [...done.map(() => null), ...toCome.lastTime],
        };
    });
}
