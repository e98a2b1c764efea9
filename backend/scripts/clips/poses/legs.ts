import { STEP_HEIGHT, type Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { elbow, foot, free, hold, knee, loop, reach, rep, STRAIGHT, to, toes, touch, via } from "./notation";
import { ALL_FOURS, facingFoot, FRONT, HANGING, ON_HIPS, STANDING, SUPINE } from "./positions";

export const SQUAT: Pose = { hip: [-22, 45], lean: 38, nod: -22, arms: free(92, 88), legs: foot(0) };
export const HINGE: Pose = { hip: [-21, 83], lean: 76, nod: -8, arms: free(190), legs: foot(0) };

const GOBLET = touch(17, -9, { z: -9, end: 20 });
const CLASPED = touch(4, -14, { z: 22, flare: 10, end: -15 });
const BEHIND_HEAD = touch(-7, 17, { z: -3, flare: 35, end: -50 });

const LUNGE: Pose = { hip: [-35, 50], lean: 7, arms: ON_HIPS, legs: [foot(0), toes(-89, 70)] };
const UPRIGHT: Pose = { ...STANDING, arms: ON_HIPS };

const SIDE_STANCE: Pose = {
    hip: [0, 80],
    arms: CLASPED,
    legs: [facingFoot(46, { turn: 55, flare: 55 }), facingFoot(46, { turn: 55, straight: true })],
};

const ON_STEP = foot(40, { y: STEP_HEIGHT + 7.5 });
const STEP_READY: Pose = { hip: [9, 88], lean: 10, arms: ON_HIPS, legs: [ON_STEP, foot(0)] };
const STEP_DRIVE: Pose = {
    hip: [27, 101],
    lean: 16,
    arms: ON_HIPS,
    legs: [ON_STEP, foot(4, { y: 37, end: 125 })],
};
const STEP_TOP: Pose = { hip: [41, 113], arms: ON_HIPS, legs: [ON_STEP, foot(38, { y: STEP_HEIGHT + 7.5 })] };

const BRIDGE: Pose = { ...SUPINE, hip: [-5, 30], lean: -116, nod: 38 };

const SIDE_LYING: Pose = {
    hip: [0, 16],
    lean: -79,
    curl: 22,
    nod: 6,
    arms: [touch(17, -34, { z: 5, flare: 170, end: 205 }), elbow(69, { lower: -20 })],
    legs: [free(99, 99, { turn: 55 }), free(-92, -91, { turn: 80 })],
};

export const LEGS: Record<string, Exercise> = {
    squat: rep(STANDING, SQUAT),
    "goblet-squat": rep(
        { ...STANDING, arms: GOBLET },
        { ...SQUAT, hip: [-19, 42], lean: 28, nod: -16, arms: GOBLET },
        { dumbbells: "goblet" },
    ),
    "sumo-squat": rep(
        { hip: [0, 84], arms: CLASPED, legs: facingFoot(38, { turn: 40, flare: 35 }) },
        { hip: [0, 52], pitch: 14, arms: CLASPED, legs: facingFoot(38, { turn: 40, flare: 35 }) },
        FRONT,
    ),
    "reverse-lunge": {
        ...loop(LUNGE, [
            to(UPRIGHT, 0.7, 0.3),
            via({ ...LUNGE, hip: [-24, 75], lean: 9, legs: [foot(0), toes(-89, 45)] }, 0.8),
            to(LUNGE, 0.7, 0.3),
            via({ ...LUNGE, hip: [-24, 75], lean: 9, legs: [foot(0), toes(-89, 45)] }, 0.7),
        ]),
        ghost: UPRIGHT,
    },
    "split-squat": rep(
        { hip: [-32, 80], lean: 3, arms: free(180), legs: [foot(0), toes(-89, 45)] },
        { ...LUNGE, arms: free(180) },
        { dumbbells: "lengthwise" },
    ),
    "side-lunge": rep(SIDE_STANCE, { ...SIDE_STANCE, hip: [27, 55], pitch: 28, lean: 3 }, FRONT),
    "romanian-deadlift": rep({ ...STANDING, arms: free(169) }, HINGE, { dumbbells: "end-on" }),
    "single-leg-deadlift": rep(
        { hip: [0, 88], arms: free(176), legs: [foot(0), free(184, 200, { end: 130 })] },
        { hip: [-10, 86], lean: 80, nod: -5, arms: free(180), legs: [foot(0), free(260, 262)] },
        { dumbbells: "lengthwise" },
    ),
    "good-morning": rep({ ...STANDING, arms: BEHIND_HEAD }, { ...HINGE, lean: 72, arms: BEHIND_HEAD }),
    "glute-bridge": rep(SUPINE, BRIDGE),
    "single-leg-bridge": rep(
        { ...SUPINE, legs: [free(42, 42, { end: -20 }), foot(44)] },
        { ...BRIDGE, legs: [free(62, 62, { end: 0 }), foot(44)] },
    ),
    "calf-raise": rep(
        { ...UPRIGHT, legs: foot(0, STRAIGHT) },
        { ...UPRIGHT, hip: [8, 96], legs: toes(0, 42, STRAIGHT) },
    ),
    "wall-sit": hold(
        { hip: [-41, 76], lean: -2, arms: HANGING, legs: foot(0) },
        { hip: [-41, 48], lean: -2, arms: reach(-20, 59, { end: 95 }), legs: foot(0) },
        { furniture: { kind: "wall", x: -52, behind: -1 } },
    ),
    "step-up": loop(
        STEP_READY,
        [
            to(UPRIGHT, 0.3, 0.2),
            via({ ...STEP_READY, hip: [2, 88], lean: 4, legs: [foot(12, { y: 36 }), foot(0)] }, 0.35),
            to(STEP_READY, 0.35),
            via(STEP_DRIVE, 0.5),
            to(STEP_TOP, 0.45, 0.25),
            via(STEP_DRIVE, 0.45),
            to(STEP_READY, 0.5),
            via({ ...STEP_READY, hip: [2, 88], lean: 4, legs: [foot(12, { y: 36 }), foot(0)] }, 0.35),
        ],
        { furniture: { kind: "step", x: 28 } },
    ),
    "donkey-kick": rep(
        { ...ALL_FOURS, legs: [free(183, 272, { end: 245 }), knee(0)] },
        { ...ALL_FOURS, legs: [free(272, 362, { end: 275 }), knee(0)] },
    ),
    "side-lying-leg-lift": rep(
        SIDE_LYING,
        { ...SIDE_LYING, legs: [free(55, 55, { turn: 55 }), free(-92, -91, { turn: 80 })] },
        FRONT,
    ),
};
