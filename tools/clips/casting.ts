import { crc32 } from "node:zlib";
import { FIGURES, type Figure, type FigureName } from "./drawing/figures";

/** The exercises and technique videos that a certain figure shows. */
const NAMED_FIGURES: Record<string, FigureName> = {
    // Work for bones and balance.
    deadlift: "older",
    "half-squat": "older",
    "heel-drop": "older",
    "heel-to-toe-walk": "older",
    "single-leg-balance": "older",
    "sit-to-stand": "older",
    "standing-kickback": "older",
    "tree-pose": "older",
    // Work for after a birth.
    "pelvic-floor-lift": "full",
    // The arch of the lower back shows best on the slimmest.
    "pelvic-tilt": "young",
    // The gym's lifts are shared among all four.
    "hip-thrust": "strong",
    "lat-pulldown": "strong",
    // A wall would hide tied hair.
    "wall-sit": "older",
    // Each technique video has a different woman.
    squat: "full",
    "hip-hinge": "older",
    "push-up": "strong",
};

const EVERYONE = Object.values(FIGURES);

/** The slug alone decides, so that adding an exercise changes no other clip. */
export function figureFor(slug: string): Figure {
    const named = NAMED_FIGURES[slug];
    return named ? FIGURES[named] : EVERYONE[crc32(slug) % EVERYONE.length]!;
}
