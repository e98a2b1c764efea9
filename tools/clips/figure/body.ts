import { direction, move, scale, type Vector } from "./vector";

export type Part = "arm" | "leg";

/** A woman 167 cm tall. `offset` is how far from the spine the limb starts. */
export const BONES = {
    arm: { upper: 28, lower: 24, offset: 15 },
    leg: { upper: 41, lower: 40, offset: 8 },
} as const;
export const SPINE_LENGTH = 47;
export const SPINE_SEGMENTS = 6;
export const NECK_LENGTH = 20.5;
export const HEAD_RADIUS = 10.5;

/** How high each joint's centre is when it rests on the floor. */
export const RESTING_HEIGHT = { tip: 3, wrist: 3, elbow: 3.6, knee: 5.2, ankle: 7.5 } as const;

/** From the wrist to the fingers, or from the ankle to the ball of the foot. */
export function tipOffset(part: Part, angle: number, turn: number): Vector {
    const along = direction(angle, turn);
    return part === "arm" ? scale(along, 12) : move(scale(along, 13), direction(angle + 90), 4.5);
}

/** From the ankle to the middle of the heel. */
export const heelOffset = (angle: number, turn: number) =>
    move(scale(direction(angle, turn), -2.5), direction(angle + 90), 3.7);
