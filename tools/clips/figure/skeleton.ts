import { BONES, NECK_LENGTH, SPINE_LENGTH, SPINE_SEGMENTS, type Part } from "./body";
import { atDepth, fullReach, plantedEnd, solveLimb, type Chain, type Socket } from "./limb";
import { eachSide, pairOf, type Limb, type Pair, type Pose, type View } from "./pose";
import { direction, distance, move, type Vector } from "./vector";

export interface Trunk {
    x: number;
    y: number;
    lean: number;
    curl: number;
    pitch: number;
    nod: number;
}

export interface Skeleton {
    view: View;
    trunk: Trunk;
    head: Vector;
    headAngle: number;
    effort: number;
    /** Each chain is in its own mirror space; `mirrored` brings a point of it into the room. */
    arm: Pair<Chain>;
    leg: Pair<Chain>;
}

/** The spine's direction at a share of the way from the hip (0) to the shoulders (1). */
export const spineAngle = (trunk: Trunk, share: number) => trunk.lean + trunk.curl * (share - 0.5);

export function spinePoint(trunk: Trunk, share: number): Vector {
    let point: Vector = [trunk.x, trunk.y, 0];
    for (let segment = 0; segment < SPINE_SEGMENTS; segment++) {
        const angle = spineAngle(trunk, (share * (segment + 0.5)) / SPINE_SEGMENTS);
        point = move(point, direction(angle, trunk.pitch), (share * SPINE_LENGTH) / SPINE_SEGMENTS);
    }
    return point;
}

export function mirrored(view: View, side: 0 | 1, [x, y, z]: Vector): Vector {
    if (side === 0) return [x, y, z];
    return view === "side" ? [x, y, -z] : [-x, y, z];
}

const depthOf = (view: View, part: Part) => (view === "side" ? BONES[part].offset : 0);

function socketOf(view: View, trunk: Trunk, part: Part, side: 0 | 1): Socket {
    const share = part === "arm" ? 1 : 0;
    const centre = mirrored(view, side, spinePoint(trunk, share));
    const angle = spineAngle(trunk, share) * (view === "front" && side === 1 ? -1 : 1);
    const outward = view === "side" ? direction(0, 90) : direction(angle + 90);
    return { part, centre, angle, root: move(centre, outward, BONES[part].offset) };
}

/** How far, in centimetres, a trunk is from meeting one demand. */
type Demand = (trunk: Trunk) => number;

function demandsOf(view: View, part: Part, side: 0 | 1, limb: Limb): Demand[] {
    const depth = depthOf(view, part);
    const gap = (trunk: Trunk, to: Vector) => distance(socketOf(view, trunk, part, side).root, to);
    if (limb.kind === "propped") return [(trunk) => gap(trunk, atDepth(limb.at, depth)) - BONES[part].upper];
    if (limb.kind !== "planted") return [];
    const end = plantedEnd(part, limb, depth);
    return [(trunk) => Math.max(gap(trunk, end) - fullReach(part), limb.straight ? -Infinity : 0)];
}

/** Nudges the hip and the lean by the least that meets each demand in turn, until all agree. */
function settle(wish: Trunk, demands: Demand[]): Trunk {
    const PROBE = 1e-4;
    let trunk = wish;
    for (let round = 0, worst = Infinity; round < 150 && worst > 0.004; round++) {
        worst = 0;
        for (const demand of demands) {
            const miss = demand(trunk);
            worst = Math.max(worst, Math.abs(miss));
            if (Math.abs(miss) < 0.002) continue;
            const slope = (key: keyof Trunk) =>
                (demand({ ...trunk, [key]: trunk[key] + PROBE }) - miss) / PROBE;
            const [x, y, lean] = [slope("x"), slope("y"), slope("lean")];
            const step = miss / (x ** 2 + y ** 2 + lean ** 2);
            trunk = {
                ...trunk,
                x: trunk.x - x * step,
                y: trunk.y - y * step,
                lean: trunk.lean - lean * step,
            };
        }
    }
    return trunk;
}

export const limbsOf = (pose: Pose, part: Part) => pairOf(part === "arm" ? pose.arms : pose.legs);

/** `bearsWeight` leaves out limbs in mid-step, which follow the trunk instead of pulling it. */
export function solve(
    view: View,
    pose: Pose,
    bearsWeight: (part: Part, side: 0 | 1) => boolean = () => true,
): Skeleton {
    const { hip, lean = 0, curl = 0, pitch = 0, nod = 0, effort = 0, shoulders } = pose;
    const demands = (["arm", "leg"] as const).flatMap((part) =>
        eachSide((side) =>
            bearsWeight(part, side) ? demandsOf(view, part, side, limbsOf(pose, part)[side]) : [],
        ).flat(),
    );
    if (shoulders)
        demands.push(...eachSide<Demand>((axis) => (t) => spinePoint(t, 1)[axis] - shoulders[axis]));

    const trunk = settle({ x: hip[0], y: hip[1], lean, curl, pitch, nod }, demands);
    const chains = (part: Part) =>
        eachSide((side) =>
            solveLimb(limbsOf(pose, part)[side], socketOf(view, trunk, part, side), depthOf(view, part)),
        );
    const chestAngle = spineAngle(trunk, 1);
    const neckBase = move(spinePoint(trunk, 1), direction(chestAngle, pitch), 4);
    const head = move(neckBase, direction(chestAngle + nod * 0.8, pitch / 2), NECK_LENGTH - 4);
    return { view, trunk, head, headAngle: chestAngle + nod, effort, arm: chains("arm"), leg: chains("leg") };
}
