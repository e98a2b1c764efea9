import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { radians } from "../figure/vector";
import { SQUAT } from "./legs";
import { alternate, flipped, foot, free, loop, otherSide, palm, STRAIGHT, to, toes, via } from "./notation";
import { FACING, facingFoot, FRONT, HIGH_PLANK, PLANK_FEET, PLANK_HANDS, STANDING } from "./positions";

const PUMPING = [free(218, 130), free(145, 50)] as const;
const MARCH: Pose = { hip: [1, 89], arms: PUMPING, legs: [foot(30, { y: 42, end: 105 }), foot(0)] };
const RUN_MIDDLE: Pose = { hip: [1, 91], lean: 3, arms: free(182, 90), legs: foot(2, { y: 17, end: 120 }) };
const HIGH_KNEE: Pose = { hip: [3, 92], arms: PUMPING, legs: [foot(35, { y: 58, end: 120 }), toes(0, 22)] };
const BUTT_KICK: Pose = {
    hip: [4, 91],
    lean: 7,
    arms: [free(150, 55), free(215, 125)],
    legs: [free(184, 328, { end: 275 }), toes(0, 20)],
};
const running = (stride: Pose) =>
    loop(stride, [
        via(RUN_MIDDLE, 0.22),
        to(stride, 0.22),
        via(RUN_MIDDLE, 0.22),
        to(otherSide(stride), 0.22),
    ]);

/** Behind her, the arms pass out to the side, as shoulders require. */
function circling(angle: number): Pose {
    const out = 18 - 18 * Math.sin(radians(angle));
    return { ...STANDING, arms: free(angle, angle, { upperOut: out, lowerOut: out }) };
}

const JACK_CLOSED: Pose = { hip: [0, 86], arms: free(168, 172), legs: facingFoot(9) };
const JACK_AIR: Pose = { hip: [0, 96], arms: free(92, 80), legs: facingFoot(25, { y: 17 }) };
const JACK_OPEN: Pose = { hip: [0, 80], arms: free(28, 5), legs: facingFoot(40, { turn: 50 }) };

const STEP_JACK: Pose = {
    hip: [0, 84],
    arms: JACK_OPEN.arms,
    legs: [facingFoot(50, { y: 12.5, end: 120, turn: 40, flare: 110 }), facingFoot(10)],
};

const SKATE: Pose = {
    hip: [42, 70],
    lean: 14,
    pitch: 32,
    arms: [free(115, 105, { upperOut: -20 }), free(215, 235, { upperOut: 25, lowerOut: 20 })],
    legs: [
        facingFoot(48, { z: 16, flare: 80 }),
        facingFoot(-82, { y: 19, z: -34, end: 170, turn: 35, flare: 100 }),
    ],
};
const SKATE_AIR: Pose = {
    hip: [0, 98],
    pitch: 15,
    arms: free(160, 170),
    legs: facingFoot(24, { y: 24, z: -6 }),
};

const CLIMB: Pose = {
    ...HIGH_PLANK,
    hip: [77, 50],
    lean: 82,
    legs: [foot(62, { y: 21, end: 185 }), PLANK_FEET],
};
const CLIMB_MIDDLE: Pose = { ...HIGH_PLANK, hip: [77, 55], lean: 88, legs: foot(22, { y: 26, end: 175 }) };

const HOME = 82;
const BURPEE_STAND: Pose = { ...STANDING, hip: [HOME + 1, 89], legs: foot(HOME) };
const CROUCH: Pose = {
    hip: [HOME - 13, 53],
    lean: 86,
    curl: 45,
    nod: -25,
    arms: palm(PLANK_HANDS),
    legs: toes(HOME, 38),
};
const KICK: Pose = {
    hip: [73, 66],
    lean: 103,
    nod: -20,
    arms: palm(PLANK_HANDS, STRAIGHT),
    legs: foot(32, { y: 32, end: 160 }),
};
const RISING: Pose = { hip: [HOME - 14, 66], lean: 32, nod: -15, arms: free(140, 110), legs: foot(HOME) };
const OVERHEAD = free(-2, -4);
const leap = (x: number, arms: Pose["arms"]): Pose => ({
    hip: [x + 3, 114],
    arms,
    legs: foot(x + 1, { y: 33.5, end: 135 }),
});
const takeOff = (x: number, arms: Pose["arms"]): Pose => ({
    hip: [x + 3, 94],
    lean: 5,
    arms,
    legs: toes(x, 35),
});
const LOADED: Pose = { ...SQUAT, hip: [-22, 52], lean: 42, arms: free(225, 215) };

const FOLDED: Pose = { hip: [-8, 82], lean: 128, curl: 40, arms: palm(32), legs: foot(0) };
const walkedOut = (near: number, far: number, hip: Pose["hip"], lean: number, lift: number): Pose => ({
    hip,
    lean,
    curl: 12,
    arms: [palm(near), palm(far)],
    legs: toes(0, lift, STRAIGHT),
});
const WALK_OUT = [
    walkedOut(62, 32, [10, 88], 140, 8),
    walkedOut(62, 90, [34, 85], 132, 22),
    walkedOut(114, 90, [58, 76], 117, 42),
    walkedOut(114, 133, [79, 60], 97, 62),
];
const WALKED_OUT: Pose = {
    hip: [91, 41],
    lean: 72.7,
    arms: palm(133, STRAIGHT),
    legs: toes(0, 75, STRAIGHT),
};

const GUARD = free(152, 18);
const BOXING: Pose = { hip: [0, 83], lean: 6, nod: 6, arms: GUARD, legs: [toes(-26, 18), foot(22)] };
const JAB: Pose = { ...BOXING, hip: [4, 83], lean: 10, arms: [GUARD, free(86, 82)] };
const CROSS: Pose = {
    ...BOXING,
    hip: [8, 82],
    lean: 14,
    nod: 0,
    arms: [free(86, 82), GUARD],
    legs: [toes(-26, 45), foot(22)],
};

export const CARDIO: Record<string, Exercise> = {
    "march-in-place": alternate({ ...STANDING, arms: free(182, 95) }, MARCH, otherSide(MARCH), 0.4),
    "arm-circles": loop(
        circling(50),
        Array.from({ length: 12 }, (_, index) => via(circling(180 - index * 30), 0.22)),
        { trace: "arm" },
    ),
    "jumping-jack": loop(
        JACK_OPEN,
        [to(JACK_CLOSED, 0.27, 0.04), via(JACK_AIR, 0.27), to(JACK_OPEN, 0.27, 0.04), via(JACK_AIR, 0.27)],
        FRONT,
    ),
    "step-jack": alternate(FACING, STEP_JACK, flipped(STEP_JACK), 0.6, FRONT),
    "high-knees": running(HIGH_KNEE),
    "butt-kicks": running(BUTT_KICK),
    "skater-hop": loop(
        SKATE,
        [to(SKATE, 0.42, 0.16), via(SKATE_AIR, 0.42), to(flipped(SKATE), 0.42, 0.16), via(SKATE_AIR, 0.42)],
        FRONT,
    ),
    "mountain-climber": loop(CLIMB, [
        to(CLIMB, 0.26, 0.08),
        via(CLIMB_MIDDLE, 0.26),
        to(otherSide(CLIMB), 0.26, 0.08),
        via(CLIMB_MIDDLE, 0.26),
    ]),
    burpee: {
        ghost: leap(HOME, OVERHEAD),
        ...loop(HIGH_PLANK, [
            to(BURPEE_STAND, 0.45, 0.2),
            via(RISING, 0.35),
            to(CROUCH, 0.35),
            via(KICK, 0.25),
            to(HIGH_PLANK, 0.25, 0.35),
            via(KICK, 0.25),
            to(CROUCH, 0.25, 0.05),
            via(RISING, 0.3),
            via(takeOff(HOME, free(50, 35)), 0.14),
            to(leap(HOME, OVERHEAD), 0.22),
            via(takeOff(HOME, free(60, 45)), 0.22),
            to({ ...RISING, hip: [HOME - 9, 75], lean: 20 }, 0.2),
        ]),
    },
    "squat-jump": {
        ghost: LOADED,
        ...loop(leap(0, OVERHEAD), [
            to(STANDING, 0.6, 0.3),
            to(LOADED, 0.9, 0.1),
            via(takeOff(0, free(80, 60)), 0.28),
            to(leap(0, OVERHEAD), 0.24),
            via(takeOff(0, free(60, 45)), 0.24),
            to({ ...SQUAT, hip: [-19, 60], lean: 33, arms: free(115, 95) }, 0.34),
        ]),
    },
    inchworm: loop(walkedOut(62, 90, [34, 85], 132, 22), [
        to(STANDING, 1.1, 0.3),
        to(FOLDED, 1.1),
        ...WALK_OUT.map((pose) => via(pose, 0.42)),
        to(WALKED_OUT, 0.42, 0.6),
        ...WALK_OUT.toReversed().map((pose) => via(pose, 0.42)),
        to(FOLDED, 0.42),
    ]),
    "shadow-boxing": loop(
        CROSS,
        [to(BOXING, 0.35, 0.3), to(JAB, 0.25, 0.08), to(BOXING, 0.3), to(CROSS, 0.28, 0.1)],
        { fists: true },
    ),
};
