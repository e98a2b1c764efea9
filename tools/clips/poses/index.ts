import type { Exercise } from "../exercise";
import { CARDIO } from "./cardio";
import { LEGS } from "./legs";
import { MOBILITY } from "./mobility";
import { TRUNK } from "./trunk";
import { UPPER_BODY } from "./upper_body";
import { YOGA } from "./yoga";

export const EXERCISES: Record<string, Exercise> = {
    ...CARDIO,
    ...LEGS,
    ...UPPER_BODY,
    ...TRUNK,
    ...YOGA,
    ...MOBILITY,
};

export function exerciseNamed(slug: string): Exercise {
    const exercise = EXERCISES[slug];
    if (!exercise) throw new Error(`No poses are written for "${slug}".`);
    return exercise;
}
