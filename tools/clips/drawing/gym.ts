import type { Gear } from "../exercise";
import type { Skeleton } from "../figure/skeleton";
import { angleOf, between, direction, distance, move, span, type Vector } from "../figure/vector";
import type { Layers } from "./layers";
import { box, disc, placed, stroke, xy } from "./svg";

type Piece<Kind> = Extract<Gear, { kind: Kind }>;

const COLOURS = { frame: "#A3B4BD", steel: "#6B7C87", pad: "#6B7C87", plate: "#4062E8", farPlate: "#B4C3F2" };

const HALF_BAR = 78;
const TOWER_WIDTH = 32;
const LOW_TOWER_HEIGHT = 125;

/** From the side the near plate is a ring, so that it hides none of her form. */
export function drawBarbell({ plateRadius }: Piece<"barbell">, { view }: Skeleton, centre: Vector): Layers {
    if (view === "front") {
        const plates = [-1, 1].map(
            (side) =>
                box(side * 60, -plateRadius, side * 66, plateRadius, 2, COLOURS.plate) +
                box(side * 67, -plateRadius * 0.7, side * 71, plateRadius * 0.7, 1.5, COLOURS.plate),
        );
        return {
            held: placed(centre, 0, box(-HALF_BAR, -1.4, HALF_BAR, 1.4, 1, COLOURS.steel) + plates.join("")),
            outline: [-1, 1].map((side) => [move(centre, [side * 63, 0, 0]), plateRadius]),
        };
    }
    const [near, far] = [move(centre, [-2, 0, 0]), move(centre, [3, 0, 0])];
    const face = `<circle r="${plateRadius - 1.75}" fill="${COLOURS.plate}" fill-opacity="0.22" stroke="${COLOURS.plate}" stroke-width="3.5"/>`;
    return {
        behind: disc(far, plateRadius, COLOURS.farPlate),
        inFront: placed(near, 0, face) + disc(near, 4.6, COLOURS.plate) + disc(near, 2.2, COLOURS.frame),
        outline: [near, far].map((plate) => [plate, plateRadius]),
    };
}

export function drawBench({ from, to, height }: Piece<"bench">): Layers {
    const legs = [from + 8, to - 8].map(
        (x) =>
            box(x - 2, 0, x + 2, height - 2, 0, COLOURS.frame) + box(x - 7, -1, x + 7, 3, 1.5, COLOURS.frame),
    );
    return {
        behind: legs.join("") + box(from, height - 6, to, height, 2.5, COLOURS.pad),
        outline: [from, to].map((x) => [[x, height, 0], 0]),
    };
}

export function drawRack({ x, hookHeight }: Piece<"rack">, { view }: Skeleton): Layers {
    const top = hookHeight + 22;
    const posts = view === "front" ? [-x, x] : [x];
    const upright = (at: number) => {
        // The hook opens toward her.
        const lip = at - Math.sign(at) * 9;
        return (
            box(at - 2.5, 0, at + 2.5, top, 1.5, COLOURS.frame) +
            box(at - 14, -1, at + 14, 3.5, 1.5, COLOURS.frame) +
            stroke(`M${at} ${hookHeight + 7}V${hookHeight}H${lip}v4`, 2.6, COLOURS.steel)
        );
    };
    return { behind: posts.map(upright).join(""), outline: posts.map((at) => [[at, top - 14, 0], 14]) };
}

/** What holds her in place against the cable's pull. */
function drawBrace(brace: Piece<"cable machine">["brace"], x: number, { leg: [leg] }: Skeleton): string {
    const strut = (from: Vector) => stroke(`M${xy(from)}H${x}`, 3.5, COLOURS.frame);
    if (brace === "feet") {
        const sole = move(between(leg.end, leg.tip, 0.5), direction(leg.endAngle + 90), 7.5);
        return strut(sole) + placed(sole, leg.endAngle, box(-2, -16, 2, 16, 2, COLOURS.pad));
    }
    const pad = move(between(leg.root, leg.middle, 0.8), [0, 11, 0]);
    return brace === "thighs" ? strut(pad) + disc(pad, 5.5, COLOURS.pad) : "";
}

const drawHandle = (pulley: Vector, handle: Vector) =>
    placed(handle, angleOf(span(handle, pulley)), stroke("M-9 0H9M-6 0L0 9L6 0", 2.2, COLOURS.pad));

export function drawCableMachine(
    { x, pulley: [pulleyX, pulleyY], brace }: Piece<"cable machine">,
    skeleton: Skeleton,
    handle: Vector,
): Layers {
    const pulley: Vector = [pulleyX, pulleyY, 0];
    const [back, middle] = [x + TOWER_WIDTH, x + TOWER_WIDTH / 2];
    const top = Math.max(pulleyY, LOW_TOWER_HEIGHT);
    const stack = (bottom: number) =>
        [0, 5, 10].map((y) => box(x + 5, bottom + y, back - 5, bottom + y + 4.2, 1, COLOURS.plate)).join("");
    // The top of the stack rises as she draws the cable out.
    const lifted = 8 + distance(pulley, handle) * 0.5;
    return {
        behind:
            stroke(`M${x} 1V${top}H${back}V1ZM${x} ${pulleyY}H${pulleyX}`, 4, COLOURS.frame) +
            stroke(`M${middle} ${top - 2}V${lifted + 12}`, 1, COLOURS.steel) +
            stack(3.5) +
            stack(lifted) +
            drawBrace(brace, x, skeleton),
        held:
            stroke(`M${xy(pulley)}L${xy(handle)}`, 1.2, COLOURS.steel) +
            disc(pulley, 4.5, COLOURS.steel) +
            disc(pulley, 1.5, COLOURS.frame) +
            drawHandle(pulley, handle),
        outline: [[[back, top, 0], 4]],
    };
}
