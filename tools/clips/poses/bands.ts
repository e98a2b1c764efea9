import type { Exercise, Staging } from "../exercise";
import type { Pose } from "../figure/pose";
import { HINGE } from "./legs";
import { foot, free, grip, rep } from "./notation";
import { FACING, facingFoot, FRONT, STANDING } from "./positions";
import { AT_SHOULDERS, OVERHEAD } from "./upper_body";

const band = (around: "hands" | "feet" | "back"): Staging => ({
    gear: [{ kind: "band", around }],
    fists: true,
});

const LONG_SITTING: Pose = {
    hip: [0, 10],
    lean: 2,
    arms: grip(46, 34, { end: 112 }),
    legs: foot(78, { y: 7, end: 15 }),
};
const SPLIT_STANCE = { hip: [0, 86], lean: 4, legs: [foot(-22), foot(16)] } as const;
const ON_BAND = facingFoot(17);

const opened = (out: number): Pose => ({
    ...FACING,
    arms: free(96 + out / 3, 96 + out / 3, { upperOut: out, lowerOut: out }),
});

export const BANDS: Record<string, Exercise> = {
    "band-row": rep(
        LONG_SITTING,
        { ...LONG_SITTING, lean: -2, arms: grip(6, 30, { end: 100 }) },
        band("feet"),
    ),
    "band-pull-apart": rep(opened(68), opened(16), { ...FRONT, ...band("hands") }),
    "band-pulldown": rep(
        { ...FACING, arms: free(16, 12, { upperOut: 10, lowerOut: 10 }) },
        { ...FACING, arms: free(142, 36, { upperOut: 10, lowerOut: 20 }) },
        { ...FRONT, ...band("hands") },
    ),
    "band-chest-press": rep(
        { ...SPLIT_STANCE, arms: grip(14, 120, { z: 8, end: 80, flare: 30 }) },
        { ...SPLIT_STANCE, arms: grip(54.5, 131, { end: 88 }) },
        band("back"),
    ),
    "band-overhead-press": rep(
        { ...AT_SHOULDERS, legs: ON_BAND },
        { ...OVERHEAD, legs: ON_BAND },
        { ...FRONT, ...band("feet") },
    ),
    "band-deadlift": rep(
        { ...STANDING, arms: free(168) },
        { ...HINGE, hip: [-22, 80], lean: 64, arms: free(184) },
        band("feet"),
    ),
};
