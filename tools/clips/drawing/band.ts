import type { Gear } from "../exercise";
import { eachSide, type Pair } from "../figure/pose";
import { mirrored, spineAngle, spinePoint, type Skeleton } from "../figure/skeleton";
import { between, clamp, direction, distance, move, type Vector } from "../figure/vector";
import type { Layers } from "./layers";
import { stroke, xy } from "./svg";

const COLOUR = "#62B82E";
const FAR_COLOUR = "#478A1F";

/** A band thins as it stretches. */
const strand = (from: Vector, to: Vector, colour = COLOUR) =>
    stroke(`M${xy(from)}L${xy(to)}`, clamp(24 / Math.sqrt(distance(from, to)), 1.8, 4), colour);

function soleOf({ view, leg }: Skeleton, side: 0 | 1): Vector {
    const { end, tip, endAngle } = leg[side];
    const sole = move(between(end, tip, 0.6), direction(endAngle + 90), 4.5);
    // From the front it comes out from under the outer edge of her shoe.
    const [x, y] = mirrored(view, side, view === "front" ? move(sole, [5, 0, 0]) : sole);
    return [x, y, 0];
}

export function drawBand(
    { around }: Extract<Gear, { kind: "band" }>,
    skeleton: Skeleton,
    hands: Pair<Vector>,
): Layers {
    if (around === "hands") return { inFront: strand(...hands), outline: [] };
    const { view, trunk } = skeleton;
    const back = move(spinePoint(trunk, 0.66), direction(spineAngle(trunk, 0.66) - 90), 8);
    const [near, far] = eachSide((side) => (around === "feet" ? soleOf(skeleton, side) : back));
    if (view === "side") {
        return { behind: strand(far, hands[1], FAR_COLOUR), held: strand(near, hands[0]), outline: [] };
    }
    return { behind: strand(near, far), held: strand(near, hands[0]) + strand(far, hands[1]), outline: [] };
}
