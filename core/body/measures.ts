import type { BodyEntry } from "../contract/body";
import { BODY_FAT_PCT, MEASUREMENT_CM, WEIGHT_KG, type Range } from "../limits";
import { byTime, type PlainDate } from "../time/dates";
import { unitOf, type Quantity, type Unit, type UnitSystem } from "../units";

export const MEASURES = {
    weightKg: { quantity: "weight", range: WEIGHT_KG },
    waistCm: { quantity: "length", range: MEASUREMENT_CM },
    hipsCm: { quantity: "length", range: MEASUREMENT_CM },
    chestCm: { quantity: "length", range: MEASUREMENT_CM },
    bodyFatPct: { quantity: "percent", range: BODY_FAT_PCT },
} as const satisfies Record<string, { quantity: Quantity; range: Range }>;

export type Measure = keyof typeof MEASURES;
export const MEASURE_NAMES = Object.keys(MEASURES) as Measure[];

export interface Point {
    date: PlainDate;
    value: number;
}

export function unitOfMeasure(measure: Measure, system: UnitSystem): Unit {
    return unitOf(MEASURES[measure].quantity, system);
}

/** One measure's stored figures, oldest first. An entry without it is no point, never a 0. */
export function seriesOf(entries: readonly BodyEntry[], measure: Measure): Point[] {
    return entries
        .flatMap(({ date, [measure]: value }) => (value === null ? [] : [{ date, value }]))
        .sort(byTime((point) => point.date));
}
