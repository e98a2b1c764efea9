import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { alternate, foot, free, hold, loop, otherSide, reach, STRAIGHT, to, toes, via } from "./notation";
import { BEHIND_CHAIR, FACING, facingFoot, FRONT, HANGING, ON_CHAIR_BACK, STANDING } from "./positions";

/** The camera keeps pace with a walk, so the standing foot slides back. */
const SLIDES = { slides: true };

const HOVERING = [reach(36, 104, { end: 95 }), HANGING] as const;

const HEEL_TO_TOE: Pose = {
    hip: [4, 87],
    arms: [free(200, 185, { upperOut: 25, lowerOut: 30 }), free(155, 135, { upperOut: 25, lowerOut: 30 })],
    legs: [foot(12.8), foot(-12.8, SLIDES)],
};

const HEELS_DOWN: Pose = { hip: [-1, 87], lean: 4, arms: ON_CHAIR_BACK, legs: foot(0) };
const ON_TOES: Pose = { hip: [8, 96], arms: ON_CHAIR_BACK, legs: toes(0, 42) };

const STRIDE: Pose = {
    hip: [1, 86],
    lean: 2,
    arms: free(180),
    legs: [foot(22, { y: 8, end: 76 }), toes(-26, 22, SLIDES)],
};
const PASSING: Pose = { ...STRIDE, hip: [1, 88], legs: [foot(-1, SLIDES), foot(-5, { y: 16, end: 112 })] };

const ONE_SIDE_LOADED: Pose = { ...FACING, arms: [free(171, 176), free(148, 150)] };
const KNEE_UP = facingFoot(10, { y: 33, z: 12, flare: 84 });

export const BALANCE: Record<string, Exercise> = {
    "single-leg-balance": hold(
        { ...STANDING, arms: HOVERING },
        { hip: [2, 89], arms: HOVERING, legs: [free(128, 196), foot(0, STRAIGHT)] },
        { furniture: { kind: "chair", x: 91, back: -1 } },
    ),
    "heel-to-toe-walk": loop(HEEL_TO_TOE, [
        to(HEEL_TO_TOE, 1.2, 0.5),
        to({ ...otherSide(HEEL_TO_TOE), arms: HEEL_TO_TOE.arms }, 1.2, 0.5),
    ]),
    "heel-drop": {
        ...loop(ON_TOES, [to(HEELS_DOWN, 0.2, 1.2), to(ON_TOES, 1.6, 0.5)], BEHIND_CHAIR),
        ghost: HEELS_DOWN,
    },
    "farmer-carry": loop(
        STRIDE,
        [STRIDE, PASSING, otherSide(STRIDE), otherSide(PASSING)].map((pose) => via(pose, 0.375)),
        { dumbbells: "lengthwise" },
    ),
    "suitcase-carry": alternate(
        ONE_SIDE_LOADED,
        { ...ONE_SIDE_LOADED, hip: [2, 89], legs: [facingFoot(10), KNEE_UP] },
        { ...ONE_SIDE_LOADED, hip: [-2, 89], legs: [KNEE_UP, facingFoot(10)] },
        0.5,
        { ...FRONT, dumbbells: "end-on", oneDumbbell: true },
    ),
};
