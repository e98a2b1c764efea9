import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { elbow, foot, free, hold, knee, loop, palm, pointed, reach, STRAIGHT, to, toes } from "./notation";
import {
    ALL_FOURS,
    FACING,
    facingFoot,
    FRONT,
    HANGING,
    KNEELING,
    PRONE,
    SEATED,
    STANDING,
    SUPINE,
} from "./positions";

const FOLD: Pose = {
    hip: [-7, 88],
    lean: 142,
    curl: 48,
    nod: 8,
    arms: reach(18, 9, { end: 125 }),
    legs: foot(0),
};

const COW: Pose = { ...ALL_FOURS, curl: -48, nod: -18 };
const CAT: Pose = { ...ALL_FOURS, curl: 62, nod: 32 };

const INSTEPS = foot(-80, { y: 7, end: 240, straight: true });
const BY_RIBS = palm(34, { flare: 15 });

const HALF_KNEELING: Pose = { hip: [0, 46], arms: HANGING, legs: [foot(52), knee(-6)] };

const WIDE_FRONT = foot(52, { turn: 10, flare: 8 });
const WIDE_BACK = facingFoot(52, { turn: 75, straight: true });
const WIDE: Pose = { hip: [0, 75], arms: free(90), legs: [{ ...WIDE_FRONT, straight: true }, WIDE_BACK] };
const WARRIOR_TWO: Pose = { hip: [8, 60], arms: free(90), legs: [WIDE_FRONT, WIDE_BACK] };
const ASIDE = { ...FRONT, looksAside: true };

const BACK_HEEL = foot(-56, { turn: 45, straight: true });

const SUPPORTED: Pose = { ...KNEELING, arms: reach(-12, 60, { flare: 25, end: 170 }) };

export const YOGA: Record<string, Exercise> = {
    "upward-salute": hold(STANDING, {
        ...STANDING,
        hip: [3, 89],
        lean: 0,
        curl: -8,
        nod: 0,
        arms: free(-9, -9),
    }),
    "forward-fold": hold(STANDING, FOLD),
    "half-lift": hold(FOLD, {
        hip: [-10, 88],
        lean: 93,
        nod: -4,
        arms: reach(7, 43, { end: 195 }),
        legs: foot(0),
    }),
    "chair-pose": hold(STANDING, { hip: [-23, 62], lean: 35, nod: 2, arms: free(28), legs: foot(0) }),
    "downward-dog": hold(
        { hip: [0, 46], lean: 84, arms: palm(62, STRAIGHT), legs: toes(-51, 70) },
        { hip: [2, 78], lean: 132, curl: -4, arms: palm(62, STRAIGHT), legs: toes(-51, 14, STRAIGHT) },
    ),
    cobra: hold({ ...PRONE, arms: BY_RIBS }, { ...PRONE, lean: 62, curl: -44, nod: -5, arms: BY_RIBS }),
    "upward-dog": hold(
        { ...PRONE, arms: BY_RIBS, legs: INSTEPS },
        { hip: [0, 22], lean: 42, curl: -54, nod: -8, arms: { ...BY_RIBS, straight: true }, legs: INSTEPS },
    ),
    "childs-pose": hold(
        { ...ALL_FOURS, lean: 84, arms: palm(62, STRAIGHT) },
        { hip: [-35, 24], lean: 97, curl: 40, nod: -6, arms: palm(62), legs: knee(0) },
    ),
    "cat-cow": loop(CAT, [to(COW, 2.2, 0.6), to(CAT, 2.2, 0.6)]),
    "low-lunge": hold(HALF_KNEELING, {
        ...HALF_KNEELING,
        hip: [17, 39],
        lean: 4,
        curl: -14,
        nod: 2,
        arms: free(-9, -10),
    }),
    "warrior-one": hold(
        { hip: [-8, 76], arms: free(178, 172), legs: [foot(38), BACK_HEEL] },
        { hip: [3, 62], lean: 5, curl: -10, nod: 2, arms: free(-6, -7), legs: [foot(38), BACK_HEEL] },
    ),
    "warrior-two": hold({ ...WIDE, arms: free(160) }, WARRIOR_TWO, ASIDE),
    "warrior-three": hold(
        { hip: [0, 89], lean: 8, arms: free(4), legs: [foot(0), free(202, 206, { end: 135 })] },
        { hip: [-3, 89], lean: 88, nod: 6, arms: free(85), legs: [foot(0), pointed(269)] },
    ),
    triangle: hold(
        WIDE,
        { ...WIDE, hip: [-8, 74], lean: 68, curl: 26, nod: -8, arms: [free(180), free(0)] },
        FRONT,
    ),
    "side-angle": hold(
        WARRIOR_TWO,
        { ...WARRIOR_TWO, lean: 44, curl: 12, nod: -5, arms: [free(180, 258, { lowerOut: 40 }), free(-48)] },
        FRONT,
    ),
    "tree-pose": hold(
        { ...FACING, arms: free(160, 156), legs: [facingFoot(8, { flare: 40 }), facingFoot(6)] },
        {
            hip: [-3, 89],
            arms: free(10, -38, { end: -12 }),
            legs: [foot(4, { y: 64, z: 5, end: 172, turn: 20, flare: 18 }), facingFoot(6)],
        },
        FRONT,
    ),
    "boat-pose": hold(
        { hip: [0, 11], lean: -18, arms: free(125, 100), legs: foot(56) },
        { hip: [0, 11.5], lean: -36, nod: 20, arms: free(92), legs: pointed(44) },
    ),
    "seated-forward-fold": hold(SEATED, {
        ...SEATED,
        lean: 56,
        curl: 36,
        nod: 8,
        arms: reach(76, 17, { end: 85 }),
    }),
    camel: hold(SUPPORTED, {
        ...SUPPORTED,
        hip: [4, 46],
        lean: -26,
        curl: -58,
        nod: -14,
        arms: reach(-13, 58, { flare: 25, end: 160 }),
    }),
    "resting-pose": hold(SUPINE, { ...SUPINE, legs: foot(80.9, { y: 7, end: 30 }) }),
    sphinx: hold(
        { ...PRONE, lean: 66, curl: -20, nod: 32, arms: elbow(43) },
        { ...PRONE, lean: 60, curl: -46, nod: -8, arms: elbow(43) },
    ),
    dolphin: hold(
        { hip: [17, 47], lean: 108, nod: -12, arms: elbow(62), legs: toes(-35, 62) },
        { hip: [24, 70], lean: 139, curl: -8, nod: -14, arms: elbow(62), legs: toes(-35, 22, STRAIGHT) },
    ),
};
