import { SEAT_HEIGHT, type Staging } from "../exercise";
import type { Pose } from "../figure/pose";
import { direction, type Point } from "../figure/vector";
import { foot, free, knee, palm, reach, STRAIGHT, toes, touch } from "./notation";

export const FRONT = { view: "front" } as const;

export const HANGING = free(181, 174);
export const BEHIND_HEAD = touch(-2, 14, { z: -3, flare: 38, end: -32 });
export const ON_HIPS = touch(0, -33, { z: 2, flare: 35 });
export const STANDING: Pose = { hip: [1, 89], arms: HANGING, legs: foot(0) };

/** From the front: a foot that points at the viewer, turned out a little. */
export const facingFoot: typeof foot = (x, options) => foot(x, { turn: 70, flare: 65, ...options });
const FRONT_HANGING = free(171, 176);

export const handOnHip = (x: number, y: number) => reach(x, y, { z: 4, flare: 165, end: 215 });
export const AT_HEART = touch(3, -17, { z: 17, flare: 150, end: -6 });
export const FACING: Pose = { hip: [0, 89], arms: FRONT_HANGING, legs: facingFoot(10) };

/** She stands behind a chair, with her fingertips on its back. */
export const BEHIND_CHAIR: Staging = { furniture: { kind: "chair", x: 79, back: -1 } };
export const ON_CHAIR_BACK = palm(25, { y: 93, end: 120 });

/** She sits toward the front of a chair. */
export const ON_CHAIR: Staging = { furniture: { kind: "chair", x: -17, back: -1 } };
export const ON_THIGHS = palm(-9, { y: 56, end: 103 });
export const SITTING: Pose = { hip: [-35, SEAT_HEIGHT + 8], arms: ON_THIGHS, legs: foot(2) };

export const ALL_FOURS: Pose = { hip: [0, 46], lean: 79, nod: 6, arms: palm(47, STRAIGHT), legs: knee(0) };
export const KNEELING: Pose = { hip: [0, 46], arms: HANGING, legs: knee(0) };

/** A trunk in line with the legs, which start `length` away at `base`. */
export function inLine(base: Point, length: number, lean: number): Pick<Pose, "hip" | "lean"> {
    const [x, y] = direction(lean);
    return { hip: [base[0] + x * length, base[1] + y * length], lean };
}

export const PLANK_FEET = toes(-14, 75, STRAIGHT);
export const plankAt = (lean: number) => ({ ...inLine([0, 16.7], 81, lean), legs: PLANK_FEET });
export const PLANK_HANDS = 118;
export const HIGH_PLANK: Pose = { ...plankAt(72.7), arms: palm(PLANK_HANDS, STRAIGHT) };

/** On her back, head to the left, knees bent. */
export const SUPINE: Pose = {
    hip: [0, 10.6],
    lean: -92,
    shoulders: [-47, 8.8],
    nod: 8,
    arms: free(101, 91),
    legs: foot(44),
};
export const LONG_ON_FLOOR = free(93, 92, { end: 25 });

/** Face down, head to the right. */
export const PRONE: Pose = {
    hip: [0, 9],
    lean: 87,
    nod: -4,
    arms: free(104, 92),
    legs: free(265, 269.5, { end: 250 }),
};

export const SEATED: Pose = { hip: [0, 10], arms: free(172, 130), legs: free(94, 92, { end: 5 }) };
