import type { Gear, Staging } from "../exercise";
import { eachSide } from "../figure/pose";
import { mirrored, type Skeleton } from "../figure/skeleton";
import { between, type Vector } from "../figure/vector";
import { drawBand } from "./band";
import { drawBarbell, drawBench, drawCableMachine, drawRack } from "./gym";
import type { Layers } from "./layers";
import { drawMark } from "./mark";

/** The middle of each fist, in the picture's plane. */
export const handsOf = (skeleton: Skeleton) =>
    eachSide((side): Vector => {
        const { end, tip } = skeleton.arm[side];
        const [x, y] = mirrored(skeleton.view, side, between(end, tip, 0.45));
        return [x, y, 0];
    });

function drawGear(gear: Gear, skeleton: Skeleton): Layers {
    const hands = handsOf(skeleton);
    const middle = between(...hands, 0.5);
    switch (gear.kind) {
        case "barbell":
            return drawBarbell(gear, skeleton, middle);
        case "bench":
            return drawBench(gear);
        case "rack":
            return drawRack(gear, skeleton);
        case "cable machine":
            return drawCableMachine(gear, skeleton, middle);
        case "band":
            return drawBand(gear, skeleton, hands);
    }
}

/** An exercise's gear and mark, as they are at one moment. */
export function propsOf(skeleton: Skeleton, { gear = [], mark }: Staging): Required<Layers> {
    const props = [
        ...gear.map((piece) => drawGear(piece, skeleton)),
        ...(mark ? [drawMark(mark, skeleton)] : []),
    ];
    const layer = (name: "behind" | "held" | "inFront") => props.map((prop) => prop[name] ?? "").join("");
    return {
        behind: layer("behind"),
        held: layer("held"),
        inFront: layer("inFront"),
        outline: props.flatMap(({ outline }) => outline),
    };
}
