import type { Exercise } from "../contract/content";
import { SET_WEIGHT_KG } from "../limits";
import { toStored, type Unit } from "../units";
import { compareWeights } from "./sets";

/** The weights that she can pick up for an exercise, in her unit. */
export interface Rack {
    weightStep: Exercise["weightStep"];
    unit: Unit;
}

const STEPS = {
    dumbbell: { kg: { small: 1, upTo: 10, large: 2 }, lb: { small: 2.5, upTo: 20, large: 5 } },
    barbell: { kg: { small: 2.5, upTo: 0, large: 2.5 }, lb: { small: 5, upTo: 0, large: 5 } },
};

/** Lightest first, in kilograms. */
function weightsOn({ weightStep, unit }: Rack): number[] {
    const { small, upTo, large } = STEPS[weightStep][unit.symbol === "lb" ? "lb" : "kg"];
    const weights: number[] = [];
    for (let shown = small; toStored(shown, unit) <= SET_WEIGHT_KG.max; shown += shown < upTo ? small : large)
        weights.push(toStored(shown, unit));
    return weights;
}

/** Null when there is nothing heavier. */
export function stepAbove(weightKg: number | null, rack: Rack): number | null {
    return weightsOn(rack).find((each) => compareWeights(each, weightKg) > 0) ?? null;
}

/** Null at the first step, and below it. */
export function stepBelow(weightKg: number | null, rack: Rack): number | null {
    const lighter = weightsOn(rack).filter((each) => compareWeights(each, weightKg) < 0);
    return lighter.at(-1) ?? null;
}

/** Of two that are as near, the lighter. */
export function nearestStep(weightKg: number, rack: Rack): number {
    const distance = (each: number) => Math.abs(each - weightKg);
    return weightsOn(rack).reduce((nearest, each) =>
        compareWeights(distance(each), distance(nearest)) < 0 ? each : nearest,
    );
}
