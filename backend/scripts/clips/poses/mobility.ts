import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { foot, free, hold, knee, loop, palm, reach, rep, STRAIGHT, to, touch } from "./notation";
import {
    ALL_FOURS,
    FACING,
    FRONT,
    FRONT_ON_HIPS,
    HANGING,
    LONG_ON_FLOOR,
    ON_HIPS,
    STANDING,
    SUPINE,
} from "./positions";

const SWUNG_FORWARD: Pose = { hip: [1, 89], lean: -3, arms: ON_HIPS, legs: [free(118, 124), foot(0)] };
const SWUNG_BACK: Pose = { hip: [1, 89], lean: 8, arms: ON_HIPS, legs: [free(212, 226), foot(0)] };

const AT_WALL: Pose = {
    hip: [-14, 83],
    lean: 8,
    arms: palm(47, { y: 118, end: 0 }),
    legs: [foot(-42, STRAIGHT), foot(14)],
};

const ON_KNEE = reach(34, 56, { end: 100 });

export const MOBILITY: Record<string, Exercise> = {
    "standing-side-bend": hold(
        { ...FACING, arms: [FRONT_ON_HIPS, free(170, 172)] },
        { ...FACING, hip: [-5, 89], lean: 19, curl: 36, nod: 4, arms: [FRONT_ON_HIPS, free(-28, -62)] },
        FRONT,
    ),
    "leg-swings": loop(SWUNG_FORWARD, [to(SWUNG_BACK, 0.75), to(SWUNG_FORWARD, 0.75)]),
    "quad-stretch": hold(
        { ...STANDING, legs: [free(178, 186, { end: 100 }), foot(0)] },
        {
            hip: [1, 89],
            lean: 3,
            arms: [reach(-20, 88, { end: 200 }), free(95, 88)],
            legs: [free(186, 336, { end: 305 }), foot(0)],
        },
    ),
    "calf-stretch": hold(
        AT_WALL,
        { ...AT_WALL, hip: [-2, 78], lean: 22, nod: -10 },
        { furniture: { kind: "wall", x: 51.5, behind: 1 } },
    ),
    "lying-hamstring-stretch": hold(
        { ...SUPINE, arms: reach(-7, 36), legs: [free(-5, 95), LONG_ON_FLOOR] },
        { ...SUPINE, arms: reach(-9, 38), legs: [free(-10, -6), LONG_ON_FLOOR] },
    ),
    "knees-to-chest": hold(SUPINE, {
        ...SUPINE,
        hip: [0, 13],
        curl: 16,
        nod: 4,
        arms: reach(-17, 44, { end: 65 }),
        legs: free(-40, 98, { end: 45 }),
    }),
    "deep-squat-hold": hold(STANDING, {
        hip: [-15, 26],
        lean: 30,
        curl: 8,
        nod: -24,
        arms: touch(20, -6, { z: -12, flare: 20, end: -15 }),
        legs: foot(0, { z: 10, flare: 22 }),
    }),
    "wall-angel": rep(
        { ...FACING, arms: free(118, 4) },
        { ...FACING, arms: free(32, 14) },
        { ...FRONT, furniture: { kind: "backdrop" } },
    ),
    "ankle-rocks": rep(
        { hip: [-2, 46], arms: ON_KNEE, legs: [foot(40), knee(0)] },
        { hip: [20, 41], lean: 10, arms: reach(53, 52, { end: 100 }), legs: [foot(40), knee(0)] },
    ),
    "half-split": hold(
        { hip: [14, 43], lean: 15, arms: HANGING, legs: [foot(67), knee(0)] },
        {
            hip: [-3, 46],
            lean: 76,
            curl: 10,
            arms: reach(45, 12, { end: 150 }),
            legs: [foot(67, { y: 6, end: 25 }), knee(0)],
        },
    ),
    "puppy-pose": hold(ALL_FOURS, {
        hip: [-2, 46],
        lean: 127,
        curl: -22,
        nod: -18,
        arms: palm(86),
        legs: knee(0),
    }),
};
