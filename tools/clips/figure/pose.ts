import type { Point, Vector } from "./vector";

export type View = "side" | "front";

/** A limb given by the angles of its bones. Without `end`, the hand or foot is in neutral. */
export interface FreeLimb {
    kind: "free";
    upper: number;
    lower: number;
    upperOut: number;
    lowerOut: number;
    end?: number;
    turn: number;
}

/** A limb whose fingers or ball of the foot are fixed at a point. */
export interface PlantedLimb {
    kind: "planted";
    at: Vector;
    end: number;
    turn: number;
    /** Swings the elbow or knee out of the picture's plane. */
    flare: number;
    /** The trunk shifts as far as needed to keep the limb straight. */
    straight: boolean;
    /** It comes here in a straight line, without the lift of a step. */
    slides?: boolean;
}

/** A limb that rests on its knee or elbow. */
export interface ProppedLimb {
    kind: "propped";
    at: Vector;
    lower: number;
    lowerOut: number;
    end?: number;
    turn: number;
}

/** An arm whose wrist goes to a point in the room, or to one measured from the chest. */
export interface ReachingLimb {
    kind: "reaching";
    at: Vector;
    from: "room" | "chest";
    flare: number;
    end?: number;
}

export type Limb = FreeLimb | PlantedLimb | ProppedLimb | ReachingLimb;

/**
 * Near then far from the side; right then left of the picture from the front.
 * The second limb is written as its mirror image, so one limb can stand for both.
 */
export type Pair<T> = readonly [T, T];

export interface Pose {
    /** A wish: the hip and the lean give way to whatever is planted. */
    hip: Point;
    /** The angle from the hip to the shoulders. */
    lean?: number;
    /** The spine's whole bend; positive rounds the back. */
    curl?: number;
    /** The trunk's tilt toward the viewer. */
    pitch?: number;
    /** The neck's bend; positive tucks the chin. */
    nod?: number;
    /** Holds the shoulders at a point, as when they rest on the floor. */
    shoulders?: Point;
    /** From 0 to 1: how far the work that an exercise's mark shows has gone. */
    effort?: number;
    arms: Limb | Pair<Limb>;
    legs: Limb | Pair<Limb>;
}

export const pairOf = (limbs: Limb | Pair<Limb>): Pair<Limb> => ("kind" in limbs ? [limbs, limbs] : limbs);

export const eachSide = <T>(make: (side: 0 | 1) => T): Pair<T> => [make(0), make(1)];
