import type { Part } from "./body";
import { asAngles, type Chain } from "./limb";
import { eachSide, type Limb, type Pose, type View } from "./pose";
import { limbsOf, solve, type Skeleton } from "./skeleton";
import { between, distance, mix, move, unwrap } from "./vector";

export interface Keyframe {
    pose: Pose;
    /** The time it takes to get here from the keyframe before. */
    seconds: number;
    /** The time she stays. */
    pause: number;
    /** She passes through without slowing down. */
    passing: boolean;
}

export interface Moment {
    skeleton: Skeleton;
    /** From 0 (out) to 1 (in), during holds. */
    breath: number;
    /** The keyframes on either side. */
    from: Pose;
    to: Pose;
}

export interface Motion {
    seconds: number;
    at(time: number): Moment;
}

const BREATH_SECONDS = 3;
const STEP_LIFT = 8;

export function staysPut(from: Limb, to: Limb): boolean {
    const fixed = from.kind === "planted" || from.kind === "propped";
    return fixed && to.kind === from.kind && distance(from.at, to.at) < 0.01;
}

function blendLimb(from: Limb, to: Limb, fromChain: Chain, toChain: Chain, share: number): Limb {
    const [a, b] = [asAngles(fromChain), asAngles(toChain)];
    const blend = (key: "upperOut" | "lowerOut" | "turn") => mix(a[key], b[key], share);
    // Written angles say which way round a limb goes, unless they close a circle.
    const written = from.kind === "free" && to.kind === "free" ? to.upper - from.upper : 0;
    const upperSwing = unwrap(b.upper - a.upper, Math.abs(written) < 270 ? written : 0);
    const lowerSwing = upperSwing + unwrap(b.lower - b.upper) - unwrap(a.lower - a.upper);
    const lower = a.lower + lowerSwing * share;
    const end =
        a.end +
        unwrap(b.end - a.end, from.kind === "planted" && to.kind === "planted" ? 0 : lowerSwing) * share;
    const turn = blend("turn");

    if (from.kind === "planted" && to.kind === "planted") {
        // A step along the floor arcs over it; a limb that rises or lands goes straight there.
        const steps = !to.slides && Math.abs(from.at[1] - to.at[1]) < 1;
        const stride = steps ? distance(from.at, to.at) : 0;
        const lift = Math.min(STEP_LIFT, stride / 5) * Math.sin(Math.PI * share);
        const at = move(between(from.at, to.at, share), [0, lift, 0]);
        const flare = mix(from.flare, to.flare, share);
        return { kind: "planted", at, end, turn, flare, straight: from.straight && to.straight };
    }
    if (from.kind === "propped" && staysPut(from, to)) {
        return { ...from, lower, lowerOut: blend("lowerOut"), end, turn };
    }
    const upper = a.upper + upperSwing * share;
    return {
        kind: "free",
        upper,
        lower,
        upperOut: blend("upperOut"),
        lowerOut: blend("lowerOut"),
        end,
        turn,
    };
}

type SolvedKeyframe = Keyframe & { skeleton: Skeleton };

function blend(from: SolvedKeyframe, to: SolvedKeyframe, share: number): Skeleton {
    const [a, b] = [from.skeleton, to.skeleton];
    const trunk = (key: keyof Skeleton["trunk"]) => mix(a.trunk[key], b.trunk[key], share);
    const ends = (part: Part, side: 0 | 1) =>
        [limbsOf(from.pose, part)[side], limbsOf(to.pose, part)[side]] as const;
    const limbs = (part: Part) =>
        eachSide((side) => blendLimb(...ends(part, side), a[part][side], b[part][side], share));
    const [restA, restB] = [from.pose.shoulders, to.pose.shoulders];
    const pose: Pose = {
        hip: [trunk("x"), trunk("y")],
        lean: trunk("lean"),
        curl: trunk("curl"),
        pitch: trunk("pitch"),
        nod: trunk("nod"),
        effort: mix(a.effort, b.effort, share),
        shoulders: restA && restB && eachSide((axis) => mix(restA[axis], restB[axis], share)),
        arms: limbs("arm"),
        legs: limbs("leg"),
    };
    return solve(a.view, pose, (part, side) => staysPut(...ends(part, side)));
}

/** A cubic that starts and ends at rest, except at a keyframe that she only passes through. */
function ease(share: number, from: Keyframe, to: Keyframe): number {
    const rest = 1 - share;
    const carried = (from.passing ? share * rest ** 2 : 0) - (to.passing ? share ** 2 * rest : 0);
    return share ** 2 * (3 - 2 * share) + carried;
}

/** A loop that starts at the first keyframe and returns to it. */
export function animate(view: View, keyframes: readonly Keyframe[]): Motion {
    const keys = keyframes.map((key) => ({ ...key, skeleton: solve(view, key.pose) }));
    const seconds = keys.reduce((sum, key) => sum + key.seconds + key.pause, 0);

    function at(time: number): Moment {
        let left = time % seconds;
        for (let index = 0; ; index++) {
            const [from, to] = [keys[index % keys.length], keys[(index + 1) % keys.length]];
            if (!from || !to) throw new Error("A motion needs at least one keyframe.");
            if (left < from.pause) {
                const breaths = Math.floor(from.pause / BREATH_SECONDS);
                const breath = Math.sin((Math.PI * breaths * left) / from.pause) ** 2;
                return { skeleton: from.skeleton, breath, from: from.pose, to: from.pose };
            }
            left -= from.pause;
            if (left < to.seconds) {
                const skeleton = blend(from, to, ease(left / to.seconds, from, to));
                return { skeleton, breath: 0, from: from.pose, to: to.pose };
            }
            left -= to.seconds;
        }
    }
    return { seconds, at };
}

/** Evenly spaced moments of one loop. */
export const sample = (motion: Motion, count: number) =>
    Array.from({ length: count }, (_, index) => motion.at((motion.seconds * index) / count));
