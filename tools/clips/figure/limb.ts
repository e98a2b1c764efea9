import { BONES, heelOffset, RESTING_HEIGHT, tipOffset, type Part } from "./body";
import type { FreeLimb, Limb, PlantedLimb } from "./pose";
import {
    angleOf,
    clamp,
    cross,
    direction,
    distance,
    dot,
    heading,
    move,
    outOf,
    radians,
    scale,
    type Vector,
} from "./vector";

/** Shoulder, elbow, wrist and fingers; or hip, knee, ankle and ball of the foot. */
export interface Chain {
    root: Vector;
    middle: Vector;
    end: Vector;
    tip: Vector;
    endAngle: number;
    turn: number;
}

/** Where a limb joins the trunk, in the limb's own mirror space. */
export interface Socket {
    part: Part;
    root: Vector;
    /** The spine's end, and its angle there. */
    centre: Vector;
    angle: number;
}

export const fullReach = (part: Part) => BONES[part].upper + BONES[part].lower - 0.02;

/** Points are written relative to the depth of the limb's socket. */
export const atDepth = (point: Vector, depth: number): Vector => [point[0], point[1], point[2] + depth];

export const plantedEnd = (part: Part, limb: PlantedLimb, depth: number) =>
    move(atDepth(limb.at, depth), tipOffset(part, limb.end, limb.turn), -1);

/** Two-bone inverse kinematics. A target out of reach is pointed at, never stretched to. */
function bendToward(part: Part, root: Vector, target: Vector, pole: Vector) {
    const { upper, lower } = BONES[part];
    const axis = heading(root, target);
    const reach = clamp(distance(root, target), Math.abs(upper - lower) + 1, fullReach(part));
    const along = (upper ** 2 - lower ** 2 + reach ** 2) / (2 * reach);
    const sideways = heading([0, 0, 0], move(pole, axis, -dot(pole, axis)));
    const middle = move(move(root, axis, along), sideways, Math.sqrt(upper ** 2 - along ** 2));
    return { middle, end: move(root, axis, reach) };
}

/** Knees bend forward and elbows back, until flared. */
function poleOf(part: Part, root: Vector, target: Vector, flare: number): Vector {
    const axis = heading(root, target);
    const across = direction(angleOf(axis) + 90);
    const inPlane = scale(across, Math.cos(radians(flare)) * (part === "arm" ? 1 : -1));
    return move(inPlane, cross(across, axis), Math.sin(radians(flare)));
}

function finish(part: Part, root: Vector, middle: Vector, end: Vector, angle?: number, turn = 0): Chain {
    const lower = heading(middle, end);
    const endAngle = angle ?? angleOf(lower) - (part === "leg" ? 90 : 0);
    const endTurn = part === "arm" && angle === undefined ? outOf(lower) : turn;
    return { root, middle, end, tip: move(end, tipOffset(part, endAngle, endTurn)), endAngle, turn: endTurn };
}

/** A swinging hand or foot skims the floor instead of passing through it. */
function aboveFloor(part: Part, chain: Chain): Chain {
    const { root, middle, end, tip, endAngle, turn } = chain;
    const heel = part === "leg" ? move(end, heelOffset(endAngle, turn)) : end;
    const sunk = RESTING_HEIGHT.tip - Math.min(end[1], tip[1], heel[1]);
    if (sunk <= 0) return chain;
    const target = move(end, [0, sunk, 0]);
    const axis = heading(root, end);
    const bulge = move(heading(root, middle), axis, -dot(heading(root, middle), axis));
    const lifted = bendToward(part, root, target, move(bulge, poleOf(part, root, target, 0), 0.05));
    return finish(part, root, lifted.middle, lifted.end, endAngle, turn);
}

export function solveLimb(limb: Limb, { part, root, centre, angle }: Socket, depth: number): Chain {
    const { upper, lower } = BONES[part];
    switch (limb.kind) {
        case "free": {
            const middle = move(root, direction(limb.upper, limb.upperOut), upper);
            const end = move(middle, direction(limb.lower, limb.lowerOut), lower);
            return aboveFloor(part, finish(part, root, middle, end, limb.end, limb.turn));
        }
        case "propped": {
            const middle = move(root, heading(root, atDepth(limb.at, depth)), upper);
            const end = move(middle, direction(limb.lower, limb.lowerOut), lower);
            return finish(part, root, middle, end, limb.end, limb.turn);
        }
        case "planted": {
            const target = plantedEnd(part, limb, depth);
            const { middle, end } = bendToward(part, root, target, poleOf(part, root, target, limb.flare));
            return finish(part, root, middle, end, limb.end, limb.turn);
        }
        case "reaching": {
            const [right, up, out] = limb.at;
            const fromChest = move(move(centre, direction(angle + 90), right), direction(angle), up);
            const target = atDepth(limb.from === "room" ? limb.at : atDepth(fromChest, out), depth);
            const { middle, end } = bendToward(part, root, target, poleOf(part, root, target, limb.flare));
            const hand = limb.end === undefined || limb.from === "room" ? limb.end : limb.end + angle;
            return finish(part, root, middle, end, hand);
        }
    }
}

/** The same position as angles, so that it can blend with any other. */
export function asAngles({ root, middle, end, endAngle, turn }: Chain): Required<FreeLimb> {
    const upper = heading(root, middle);
    const lower = heading(middle, end);
    return {
        kind: "free",
        upper: angleOf(upper),
        lower: angleOf(lower),
        upperOut: outOf(upper),
        lowerOut: outOf(lower),
        end: endAngle,
        turn,
    };
}
