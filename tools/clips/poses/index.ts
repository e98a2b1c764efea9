import type { Exercise } from "../exercise";
import { BALANCE } from "./balance";
import { BANDS } from "./bands";
import { CARDIO } from "./cardio";
import { GYM } from "./gym";
import { LEGS } from "./legs";
import { MOBILITY } from "./mobility";
import { PELVIC_FLOOR } from "./pelvic_floor";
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
    ...PELVIC_FLOOR,
    ...BALANCE,
    ...BANDS,
    ...GYM,
};

export function exerciseNamed(slug: string): Exercise {
    const exercise = EXERCISES[slug];
    if (!exercise) throw new Error(`No poses are written for "${slug}".`);
    return exercise;
}
