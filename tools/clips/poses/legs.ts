import { STEP_HEIGHT, type Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { elbow, foot, free, hold, knee, loop, reach, rep, STRAIGHT, to, toes, touch, via } from "./notation";
import {
    ALL_FOURS,
    AT_HEART,
    BEHIND_CHAIR,
    BEHIND_HEAD,
    facingFoot,
    FRONT,
    handOnHip,
    HANGING,
    ON_CHAIR,
    ON_CHAIR_BACK,
    ON_HIPS,
    SITTING,
    STANDING,
    SUPINE,
} from "./positions";

export const SQUAT: Pose = { hip: [-22, 45], lean: 38, nod: -22, arms: free(92, 88), legs: foot(0) };
export const HINGE: Pose = { hip: [-21, 83], lean: 76, nod: -8, arms: free(190), legs: foot(0) };

const GOBLET = touch(17, -9, { z: -9, end: 20 });

const LUNGE: Pose = { hip: [-35, 50], lean: 7, arms: ON_HIPS, legs: [foot(0), toes(-89, 70)] };
const STEPPED_BACK: Pose = { ...LUNGE, hip: [-24, 75], lean: 9, legs: [foot(0), toes(-89, 45)] };
const UPRIGHT: Pose = { ...STANDING, arms: ON_HIPS };

const STILL_FOOT = facingFoot(10, STRAIGHT);
const STEPPED_OUT = facingFoot(84, { z: 14, turn: 62, flare: 66 });
const SIDE_READY: Pose = { hip: [0, 89], arms: AT_HEART, legs: [facingFoot(10), STILL_FOOT] };
const SIDE_STEP: Pose = { hip: [39, 76], pitch: 12, arms: AT_HEART, legs: [STEPPED_OUT, STILL_FOOT] };
const SIDE_LUNGE: Pose = { ...SIDE_STEP, hip: [63, 55], pitch: 28, lean: 3 };

const ON_STEP = foot(40, { y: STEP_HEIGHT + 7.5 });
const STEP_READY: Pose = { hip: [9, 88], lean: 10, arms: ON_HIPS, legs: [ON_STEP, foot(0)] };
const STEP_LIFT: Pose = { ...STEP_READY, hip: [2, 88], lean: 4, legs: [foot(10, { y: 37 }), foot(0)] };
const STEP_DRIVE: Pose = {
    hip: [27, 101],
    lean: 16,
    arms: ON_HIPS,
    legs: [ON_STEP, foot(4, { y: 39, end: 118 })],
};
const STEP_TOP: Pose = { hip: [41, 113], arms: ON_HIPS, legs: [ON_STEP, foot(38, { y: STEP_HEIGHT + 7.5 })] };

const BRIDGE: Pose = { ...SUPINE, hip: [-5, 31], shoulders: [-47, 10.4], lean: -116, nod: 42 };

const SIDE_LYING: Pose = {
    hip: [0, 16],
    lean: -79,
    curl: 22,
    nod: 6,
    arms: [touch(17, -34, { z: 5, flare: 170, end: 205 }), elbow(69, { lower: -20 })],
    legs: [free(99, 99, { turn: 55 }), free(-92, -91, { turn: 80 })],
};

const REVERSE_LUNGE: Exercise = {
    ...loop(LUNGE, [
        to(UPRIGHT, 0.7, 0.3),
        via(STEPPED_BACK, 0.8),
        to(LUNGE, 0.7, 0.3),
        via(STEPPED_BACK, 0.7),
    ]),
    ghost: UPRIGHT,
};

const CALF_RAISE: Exercise = rep(
    { ...UPRIGHT, legs: foot(0, STRAIGHT) },
    { ...UPRIGHT, hip: [8, 96], legs: toes(0, 42, STRAIGHT) },
);

const STEP_UP: Exercise = loop(
    STEP_READY,
    [
        to(UPRIGHT, 0.3, 0.2),
        via(STEP_LIFT, 0.35),
        to(STEP_READY, 0.35),
        via(STEP_DRIVE, 0.5),
        to(STEP_TOP, 0.45, 0.25),
        via(STEP_DRIVE, 0.45),
        to(STEP_READY, 0.5),
        via(STEP_LIFT, 0.35),
    ],
    { furniture: { kind: "step", x: 28 } },
);

const CROSSED = touch(12, -9, { z: -15, end: -25 });
const SAT: Pose = { ...SITTING, arms: CROSSED };
const LEANING_TO_RISE: Pose = { ...SAT, lean: 36, nod: -14 };
const RISING: Pose = { ...SAT, hip: [-24, 66], lean: 40, nod: -18 };

/** The same exercise with a dumbbell hanging in each hand. */
function withDumbbells(exercise: Exercise): Exercise {
    const loaded = (pose: Pose): Pose => ({ ...pose, arms: free(180) });
    return {
        ...exercise,
        dumbbells: "lengthwise",
        keyframes: exercise.keyframes.map((key) => ({ ...key, pose: loaded(key.pose) })),
        poster: loaded(exercise.poster),
        ghost: exercise.ghost && loaded(exercise.ghost),
    };
}

export const LEGS: Record<string, Exercise> = {
    squat: rep(STANDING, SQUAT),
    "goblet-squat": rep(
        { ...STANDING, arms: GOBLET },
        { ...SQUAT, hip: [-19, 42], lean: 28, nod: -16, arms: GOBLET },
        { dumbbells: "goblet" },
    ),
    "sumo-squat": rep(
        { hip: [0, 84], arms: AT_HEART, legs: facingFoot(38, { turn: 40, flare: 35 }) },
        { hip: [0, 52], pitch: 14, arms: AT_HEART, legs: facingFoot(38, { turn: 40, flare: 35 }) },
        FRONT,
    ),
    "reverse-lunge": REVERSE_LUNGE,
    "split-squat": rep(
        { hip: [-32, 80], lean: 3, arms: free(180), legs: [foot(0), toes(-89, 45)] },
        { ...LUNGE, arms: free(180) },
        { dumbbells: "lengthwise" },
    ),
    "side-lunge": loop(
        SIDE_LUNGE,
        [to(SIDE_READY, 0.7, 0.3), via(SIDE_STEP, 0.8), to(SIDE_LUNGE, 0.7, 0.3), via(SIDE_STEP, 0.7)],
        FRONT,
    ),
    "romanian-deadlift": rep({ ...STANDING, arms: free(169) }, HINGE, { dumbbells: "end-on" }),
    "single-leg-deadlift": rep(
        { hip: [0, 88], arms: free(176), legs: [foot(0), free(186, 216, { end: 135 })] },
        { hip: [-10, 86], lean: 80, nod: -5, arms: free(180), legs: [foot(0), free(260, 262)] },
        { dumbbells: "lengthwise" },
    ),
    "good-morning": rep({ ...STANDING, arms: BEHIND_HEAD }, { ...HINGE, lean: 72, arms: BEHIND_HEAD }),
    "glute-bridge": rep(SUPINE, BRIDGE),
    "single-leg-bridge": rep(
        { ...SUPINE, legs: [free(42, 42, { end: -20 }), foot(44)] },
        { ...BRIDGE, legs: [free(62, 62, { end: 0 }), foot(44)] },
    ),
    "calf-raise": CALF_RAISE,
    "wall-sit": hold(
        { hip: [-41, 76], lean: -1, nod: 6, arms: HANGING, legs: foot(0) },
        { hip: [-41, 48], lean: -1, nod: 6, arms: reach(-20, 59, { end: 95 }), legs: foot(0) },
        { furniture: { kind: "wall", x: -51.5, behind: -1 } },
    ),
    "step-up": STEP_UP,
    "donkey-kick": rep(
        { ...ALL_FOURS, legs: [free(183, 272, { end: 245 }), knee(0)] },
        { ...ALL_FOURS, legs: [free(272, 362, { end: 275 }), knee(0)] },
    ),
    "side-lying-leg-lift": rep(
        SIDE_LYING,
        { ...SIDE_LYING, legs: [free(55, 55, { turn: 55 }), free(-92, -91, { turn: 80 })] },
        FRONT,
    ),
    "half-squat": rep(STANDING, { ...SQUAT, hip: [-14, 77], lean: 25, nod: -14 }),
    "sit-to-stand": {
        ...loop(
            RISING,
            [
                to(SAT, 0.4, 0.25),
                via(LEANING_TO_RISE, 0.45),
                via(RISING, 0.35),
                to({ ...SAT, hip: [3, 89] }, 0.6, 0.25),
                via(RISING, 0.75),
                via(LEANING_TO_RISE, 0.45),
            ],
            ON_CHAIR,
        ),
        ghost: SAT,
    },
    "standing-kickback": rep(
        { ...STANDING, arms: ON_CHAIR_BACK, legs: [free(181, 186), foot(0)] },
        { hip: [1, 89], lean: 5, arms: ON_CHAIR_BACK, legs: [free(208), foot(0)] },
        BEHIND_CHAIR,
    ),
    "standing-leg-lift": rep(
        { hip: [0, 89], arms: handOnHip(20, 103), legs: [free(178, 178, { turn: 70 }), facingFoot(8)] },
        {
            hip: [-4, 89],
            arms: [handOnHip(16, 103), handOnHip(24, 103)],
            legs: [free(148, 148, { turn: 70 }), facingFoot(8)],
        },
        FRONT,
    ),
    "dumbbell-calf-raise": withDumbbells(CALF_RAISE),
    "dumbbell-lunge": withDumbbells(REVERSE_LUNGE),
    "dumbbell-step-up": withDumbbells(STEP_UP),
    "dumbbell-bridge": rep(
        { ...SUPINE, arms: reach(-6, 24, { z: -6, flare: 50, end: 80 }) },
        { ...BRIDGE, arms: reach(-14, 42, { z: -6, flare: 50, end: 60 }) },
        { dumbbells: "end-on", oneDumbbell: true },
    ),
};
