import { SEAT_HEIGHT, type Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { SQUAT } from "./legs";
import { foot, free, grip, knee, loop, palm, rep, STRAIGHT, to, toes, via } from "./notation";
import {
    FACING,
    FRONT,
    HIGH_PLANK,
    inLine,
    PLANK_HANDS,
    plankAt,
    PRONE,
    STANDING,
    SUPINE,
} from "./positions";

export const LOW_PLANK: Pose = { ...plankAt(88), arms: palm(PLANK_HANDS, { flare: 25 }) };

const onKnees = (lean: number) => ({
    ...inLine([0, 5.2], 41, lean),
    legs: knee(0, { lower: 283, end: 250 }),
});
const KNEE_PLANK: Pose = { ...onKnees(55.8), arms: palm(76, STRAIGHT) };
const LOW_KNEE_PLANK: Pose = { ...onKnees(79), arms: palm(76, { flare: 25 }) };

export const BENT_OVER: Pose = { hip: [-20, 80], lean: 60, nod: -6, arms: free(180), legs: foot(0) };

export const AT_SHOULDERS: Pose = { ...FACING, arms: free(135, -2, { upperOut: 25 }) };
export const OVERHEAD: Pose = { ...FACING, arms: free(10, -2) };

const RACKED = free(150, 5);
const RACK_STAND: Pose = { ...STANDING, arms: RACKED };
const RACK_SQUAT: Pose = { ...SQUAT, hip: [-20, 44], lean: 30, nod: -18, arms: free(150, 8) };
const DRIVING: Pose = { ...RACK_STAND, hip: [-3, 86], lean: 4 };
const PRESSED: Pose = { ...STANDING, nod: 6, arms: free(-1, -3) };

const onSeat = (flare = 0) => palm(-19, { y: SEAT_HEIGHT, end: 100, flare });

const leaningIn = (lean: number) => ({ ...inLine([0, 7.5], 81, lean), legs: foot(0, STRAIGHT) });

/** Face down with the chest lifted. The elbows travel out to the side, toward the viewer. */
const pullingDown = (upper: number, upperOut: number): Pose => ({
    ...PRONE,
    lean: 75,
    curl: -20,
    nod: 14,
    arms: free(upper, 88, { upperOut, lowerOut: 18 }),
});
const REACHING_LONG = pullingDown(86, 15);
const ELBOWS_WIDE = pullingDown(86, 85);
const ELBOWS_PASSING = pullingDown(-88, 85);
const PULLED_DOWN = pullingDown(-78, 28);

const ON_SEAT = palm(56, { y: SEAT_HEIGHT, straight: true });
const BRACED = { hip: [-8, 80], lean: 70, nod: -6, legs: [foot(-36), foot(12)] } as const;

/** Drawn as if she were half turned to the viewer: from the side the arms vanish, and from the front the hinge does. */
const FLY_HINGE: Pose = {
    ...BENT_OVER,
    lean: 58,
    arms: [free(184, 174), free(172, 178)],
    legs: [foot(-5), foot(5)],
};
const SPREAD = { upperOut: 22, lowerOut: 22 };

export const UPPER_BODY: Record<string, Exercise> = {
    "push-up": rep(HIGH_PLANK, LOW_PLANK),
    "knee-push-up": rep(KNEE_PLANK, LOW_KNEE_PLANK),
    "incline-push-up": rep(
        {
            ...inLine([-2, 16.5], 81, 52),
            arms: palm(110, { y: SEAT_HEIGHT, straight: true }),
            legs: toes(-13, 52, STRAIGHT),
        },
        {
            ...inLine([-1, 16.7], 81, 64),
            arms: palm(110, { y: SEAT_HEIGHT, flare: 25 }),
            legs: toes(-13, 66, STRAIGHT),
        },
        { furniture: { kind: "chair", x: 108, back: 1 } },
    ),
    "floor-press": rep(
        { ...SUPINE, arms: free(103, 0, { upperOut: 35 }) },
        { ...SUPINE, arms: free(4, 0) },
        { dumbbells: "lengthwise" },
    ),
    "overhead-press": rep(AT_SHOULDERS, OVERHEAD, { ...FRONT, dumbbells: "lengthwise" }),
    "bent-over-row": rep(BENT_OVER, { ...BENT_OVER, arms: free(275, 172) }, { dumbbells: "lengthwise" }),
    "lateral-raise": rep(
        { ...FACING, arms: free(168, 173) },
        { ...FACING, arms: free(90, 96, { upperOut: 8, lowerOut: 22 }) },
        { ...FRONT, dumbbells: "end-on" },
    ),
    "biceps-curl": rep(
        { ...STANDING, arms: free(180, 174) },
        { ...STANDING, arms: free(175, 38) },
        { dumbbells: "end-on" },
    ),
    "triceps-kickback": rep(
        { ...BENT_OVER, lean: 66, arms: free(260, 175) },
        { ...BENT_OVER, lean: 66, arms: free(262, 260) },
        { dumbbells: "lengthwise" },
    ),
    "chair-dip": rep(
        { hip: [3, 54], lean: -10, nod: 8, arms: { ...onSeat(), straight: true }, legs: foot(52) },
        { hip: [2, 37], lean: -4, nod: 4, arms: onSeat(), legs: foot(52) },
        { furniture: { kind: "chair", x: -10, back: -1 } },
    ),
    thruster: {
        ...loop(
            PRESSED,
            [to(RACK_STAND, 0.9, 0.1), to(RACK_SQUAT, 1.1, 0.1), via(DRIVING, 0.6), to(PRESSED, 0.45, 0.25)],
            { dumbbells: "lengthwise" },
        ),
        ghost: RACK_SQUAT,
    },
    "wall-push-up": rep(
        { ...leaningIn(12), arms: palm(76, { y: 117, end: 0 }) },
        { ...leaningIn(23), arms: palm(76, { y: 117, end: 0, flare: 25 }) },
        { furniture: { kind: "wall", x: 79, behind: 1 } },
    ),
    "forearm-wall-press": rep(
        { ...leaningIn(7.5), arms: grip(66.5, 144) },
        { ...leaningIn(18), arms: grip(66.5, 144) },
        { furniture: { kind: "wall", x: 70, behind: 1 }, fists: true },
    ),
    "bent-over-squeeze": rep(
        { ...BENT_OVER, hip: [-17, 81], lean: 48 },
        { ...BENT_OVER, hip: [-17, 81], lean: 48, arms: free(272, 165) },
        { fists: true },
    ),
    "lying-pulldown": {
        ...loop(PULLED_DOWN, [
            to(REACHING_LONG, 0.7, 0.35),
            via(ELBOWS_WIDE, 0.7),
            via(ELBOWS_PASSING, 0.1),
            to(PULLED_DOWN, 0.6, 0.35),
            via(ELBOWS_PASSING, 0.6),
            via(ELBOWS_WIDE, 0.1),
        ]),
        ghost: REACHING_LONG,
    },
    "one-arm-row": rep(
        { ...BRACED, arms: [free(180), ON_SEAT] },
        { ...BRACED, arms: [free(275, 180), ON_SEAT] },
        { dumbbells: "lengthwise", oneDumbbell: true, furniture: { kind: "chair", x: 52, back: 1 } },
    ),
    "reverse-fly": rep(
        FLY_HINGE,
        { ...FLY_HINGE, arms: [free(276, 260, SPREAD), free(96, 108, SPREAD)] },
        { dumbbells: "end-on" },
    ),
    pullover: rep(
        { ...SUPINE, arms: free(8, 2) },
        { ...SUPINE, arms: free(-68, -82) },
        { dumbbells: "lengthwise", oneDumbbell: true },
    ),
};
