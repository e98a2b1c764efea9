import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { foot, free, hold, knee, loop, palm, reach, rep, STRAIGHT, to, toes, touch } from "./notation";
import {
    ALL_FOURS,
    AT_HEART,
    FACING,
    facingFoot,
    FRONT,
    handOnHip,
    HANGING,
    LONG_ON_FLOOR,
    ON_CHAIR,
    ON_HIPS,
    SITTING,
    STANDING,
    SUPINE,
} from "./positions";

const SWUNG_FORWARD: Pose = { hip: [1, 89], lean: -3, arms: ON_HIPS, legs: [free(118, 124), foot(0)] };
const SWUNG_BACK: Pose = { hip: [1, 89], lean: 8, arms: ON_HIPS, legs: [free(212, 226), foot(0)] };

const AT_WALL: Pose = {
    hip: [-14, 83],
    lean: 8,
    arms: palm(60, { y: 118, end: 0 }),
    legs: [foot(-42, STRAIGHT), foot(20)],
};

const SQUAT_FEET = facingFoot(25, { z: 17, turn: 50, flare: 38 });

const ON_KNEE = reach(33, 54.5, { end: 100 });

const SEATED_COW: Pose = { ...SITTING, lean: 8, curl: -36, nod: -10 };
const SEATED_CAT: Pose = { ...SITTING, lean: 3, curl: 52, nod: 22 };

const SHORT_STRIDE = [toes(-42, 30, STRAIGHT), foot(14)] as const;
const HEEL_AHEAD = [foot(32, { y: 7.8, end: 50, straight: true }), foot(0)] as const;

export const MOBILITY: Record<string, Exercise> = {
    "standing-side-bend": hold(
        { ...FACING, arms: [handOnHip(20, 103), free(170, 172)] },
        { ...FACING, hip: [-5, 89], lean: 19, curl: 36, nod: 4, arms: [handOnHip(19, 98), free(-28, -62)] },
        FRONT,
    ),
    "leg-swings": loop(SWUNG_FORWARD, [to(SWUNG_BACK, 0.75), to(SWUNG_FORWARD, 0.75)], { trace: "leg" }),
    "quad-stretch": hold(
        { ...STANDING, legs: [free(172, 212, { end: 135 }), foot(0)] },
        {
            hip: [1, 89],
            lean: 3,
            arms: [reach(-22, 90, { end: 195 }), free(95, 88)],
            legs: [free(184, 334, { end: 305 }), foot(0)],
        },
    ),
    "calf-stretch": hold(
        AT_WALL,
        { ...AT_WALL, hip: [-2, 78], lean: 22, nod: -10 },
        { furniture: { kind: "wall", x: 63, behind: 1 } },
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
    "deep-squat-hold": hold(
        { hip: [0, 86], arms: AT_HEART, legs: SQUAT_FEET },
        { hip: [0, 29], pitch: 22, arms: AT_HEART, legs: SQUAT_FEET },
        FRONT,
    ),
    "wall-angel": rep(
        { ...FACING, arms: free(118, 4) },
        { ...FACING, arms: free(32, 14) },
        { ...FRONT, furniture: { kind: "backdrop" } },
    ),
    "ankle-rocks": rep(
        { hip: [-2, 46], arms: ON_KNEE, legs: [foot(40), knee(0)] },
        { hip: [20, 41], lean: 10, arms: reach(52, 49.5, { end: 100 }), legs: [foot(40), knee(0)] },
    ),
    "half-split": hold(
        { hip: [14, 43], lean: 15, arms: HANGING, legs: [foot(67), knee(0)] },
        {
            hip: [-3, 46],
            lean: 66,
            curl: 6,
            arms: reach(44, 14.5, { end: 158 }),
            legs: [foot(67, { y: 6.8, end: 35, straight: true }), knee(0)],
        },
    ),
    "puppy-pose": hold(ALL_FOURS, {
        hip: [-2, 46],
        lean: 124,
        curl: -22,
        nod: -16,
        arms: palm(86),
        legs: knee(0),
    }),
    "wall-dog": hold(
        STANDING,
        { hip: [-6, 87], lean: 88, nod: 4, arms: free(84, 84, { end: 50 }), legs: foot(0) },
        { furniture: { kind: "wall", x: 104, behind: 1 } },
    ),
    "seated-cat-cow": loop(SEATED_CAT, [to(SEATED_COW, 2.2, 0.6), to(SEATED_CAT, 2.2, 0.6)], ON_CHAIR),
    "standing-hip-stretch": hold(
        { hip: [-8, 86], lean: 2, arms: [HANGING, ON_HIPS], legs: SHORT_STRIDE },
        { hip: [0, 84], lean: -3, curl: -6, nod: 4, arms: [free(-19, -22), ON_HIPS], legs: SHORT_STRIDE },
    ),
    "standing-hamstring-stretch": hold(
        { hip: [0, 82], arms: ON_HIPS, legs: HEEL_AHEAD },
        { hip: [-12, 76], lean: 52, nod: -6, arms: ON_HIPS, legs: HEEL_AHEAD },
    ),
    "chest-opener": hold(
        { ...STANDING, arms: touch(-14, -46, { z: -12 }) },
        { ...STANDING, lean: 1, curl: -16, nod: -3, arms: free(217, 217, { upperOut: -14, lowerOut: -14 }) },
        { fists: true },
    ),
};
