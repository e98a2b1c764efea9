import type { User } from "./contract/user";
import type { Range } from "./limits";

export type UnitSystem = User["unitSystem"];

/** `size` is one of the unit in what is stored: kilograms, centimetres and metres. */
const UNITS = {
    weight: { metric: { symbol: "kg", size: 1 }, imperial: { symbol: "lb", size: 0.45359237 } },
    length: { metric: { symbol: "cm", size: 1 }, imperial: { symbol: "in", size: 2.54 } },
    distance: { metric: { symbol: "km", size: 1000 }, imperial: { symbol: "mi", size: 1609.344 } },
    percent: { metric: { symbol: "%", size: 1 }, imperial: { symbol: "%", size: 1 } },
} as const;

export type Quantity = keyof typeof UNITS;
export type Unit = (typeof UNITS)[Quantity][UnitSystem];

export function unitOf(quantity: Quantity, system: UnitSystem): Unit {
    return UNITS[quantity][system];
}

/** Not rounded, so that what she typed reads back as typed. */
export function toStored(typed: number, unit: Unit): number {
    return typed * unit.size;
}

export function fromStored(stored: number, unit: Unit, decimals = 2): number {
    return Number((stored / unit.size).toFixed(decimals));
}

/** The range in her unit, rounded inwards, so that both ends that a message names are accepted. */
export function rangeIn({ min, max }: Range, unit: Unit): Range {
    return { min: Math.ceil((min / unit.size) * 10) / 10, max: Math.floor((max / unit.size) * 10) / 10 };
}
