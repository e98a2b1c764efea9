import type { Exercise, Staging } from "../exercise";
import { RESTING_HEIGHT, tipOffset } from "../figure/body";
import type { Keyframe } from "../figure/motion";
import {
    pairOf,
    type FreeLimb,
    type PlantedLimb,
    type Pose,
    type ProppedLimb,
    type ReachingLimb,
} from "../figure/pose";
import { move } from "../figure/vector";

type Options<Limb> = Partial<Omit<Limb, "kind" | "at">>;

/** An arm or a leg in the air, by the angles of its upper and lower bones. */
export function free(upper: number, lower = upper, options: Options<FreeLimb> = {}): FreeLimb {
    return { kind: "free", upper, lower, upperOut: 0, lowerOut: 0, turn: 0, ...options };
}

/** A leg in the air with the toes pointed. */
export const pointed = (upper: number, lower = upper) => free(upper, lower, { end: lower - 35 });

const PLANTED = { kind: "planted", end: 90, turn: 0, flare: 0, straight: false } as const;
export const STRAIGHT = { straight: true };

/** A foot placed by its ankle: flat on the floor, unless `y` and `end` say otherwise. */
export function foot(
    x: number,
    options: Options<PlantedLimb> & { y?: number; z?: number } = {},
): PlantedLimb {
    const { y = RESTING_HEIGHT.ankle, z = 0, ...limb } = { ...PLANTED, ...options };
    return { ...limb, at: move([x, y, z], tipOffset("leg", limb.end, limb.turn)) };
}

/** The foot that would be `foot(x)`, with its heel raised by an angle. */
export const toes = (x: number, lift: number, options: Options<PlantedLimb> = {}): PlantedLimb => ({
    ...foot(x, options),
    end: 90 + lift,
});

/** A hand placed by its wrist: flat on the floor, or on a surface at height `y`. */
export function palm(
    x: number,
    options: Options<PlantedLimb> & { y?: number; z?: number } = {},
): PlantedLimb {
    const { y = 0, z = 0, ...limb } = { ...PLANTED, ...options };
    return { ...limb, at: move([x, y + RESTING_HEIGHT.wrist, z], tipOffset("arm", limb.end, limb.turn)) };
}

/** A hand placed by its wrist. It goes straight from one such place to the next, as a bar does. */
export const grip = (x: number, y: number, options: Options<PlantedLimb> & { z?: number } = {}) =>
    palm(x, { end: 0, slides: true, ...options, y: y - RESTING_HEIGHT.wrist });

/** A knee on the floor, with the shin and the instep flat behind it. */
export function knee(x: number, options: Options<ProppedLimb> = {}): ProppedLimb {
    return {
        kind: "propped",
        at: [x, RESTING_HEIGHT.knee, 0],
        lower: 270,
        lowerOut: 0,
        end: 250,
        turn: 0,
        ...options,
    };
}

/** An elbow on the floor, with the forearm flat in front of it. */
export function elbow(x: number, options: Options<ProppedLimb> = {}): ProppedLimb {
    return { kind: "propped", at: [x, RESTING_HEIGHT.elbow, 0], lower: 91, lowerOut: 0, turn: 0, ...options };
}

/** A wrist at a point in the room. */
export function reach(
    x: number,
    y: number,
    options: Options<ReachingLimb> & { z?: number } = {},
): ReachingLimb {
    const { z = 0, ...limb } = options;
    return { kind: "reaching", at: [x, y, z], from: "room", flare: 0, ...limb };
}

/** A wrist at a point measured from between the shoulders, turning with the chest. */
export const touch: typeof reach = (x, y, options) => reach(x, y, { ...options, from: "chest" });

/** The same pose with the other arm and leg. */
export function otherSide(pose: Pose): Pose {
    const [arms, legs] = [pairOf(pose.arms), pairOf(pose.legs)];
    return { ...pose, arms: [arms[1], arms[0]], legs: [legs[1], legs[0]] };
}

/** The mirror image of a pose seen from the front. */
export function flipped(pose: Pose): Pose {
    const { hip, lean = 0, curl = 0, nod = 0 } = pose;
    return { ...otherSide(pose), hip: [-hip[0], hip[1]], lean: -lean, curl: -curl, nod: -nod };
}

export const to = (pose: Pose, seconds: number, pause = 0): Keyframe => ({
    pose,
    seconds,
    pause,
    passing: false,
});
export const via = (pose: Pose, seconds: number): Keyframe => ({ pose, seconds, pause: 0, passing: true });

export const loop = (poster: Pose, keyframes: Keyframe[], staging: Staging = {}): Exercise => ({
    ...staging,
    poster,
    keyframes,
});

/** One repetition, at the 3.5 seconds that workout durations allow for it. */
export const rep = (start: Pose, end: Pose, staging?: Staging): Exercise => ({
    ...loop(end, [to(start, 1.4, 0.35), to(end, 1.4, 0.35)], staging),
    ghost: start,
});

/** Eases into a pose, stays for two breaths and eases out. */
export const hold = (start: Pose, held: Pose, staging?: Staging): Exercise =>
    loop(held, [to(start, 1.4, 0.3), to(held, 1.4, 6)], staging);

/** One side, then the other, through a middle pose. */
export const alternate = (middle: Pose, first: Pose, second: Pose, seconds: number, staging?: Staging) =>
    loop(first, [to(middle, seconds), to(first, seconds), to(middle, seconds), to(second, seconds)], staging);
