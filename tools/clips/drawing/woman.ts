import type { Staging } from "../exercise";
import { HEAD_RADIUS } from "../figure/body";
import { eachSide } from "../figure/pose";
import { mirrored, type Skeleton } from "../figure/skeleton";
import { FIGURES, type Figure } from "./figures";
import { drawHead, tiedHairBeads } from "./head";
import { armBeads, drawArm, drawDumbbell, drawLeg, legBeads, shoeBeads, type Projection } from "./limbs";
import type { Bead } from "./svg";
import { drawHips, drawNeck, drawTop, trunkEdges } from "./trunk";

/** The side view is turned a little, so that the far limbs show behind the near ones. */
const SIDE_SKEW = 0.11;

const projection =
    ({ view }: Skeleton, side: 0 | 1): Projection =>
    (point) => {
        const [x, y, z] = mirrored(view, side, point);
        return [view === "side" ? x - z * SIDE_SKEW : x, y, 0];
    };

/** Circles that cover a figure's outline, for framing. */
export function extentOf(skeleton: Skeleton, { build, hair }: Figure): Bead[] {
    const limbs = eachSide((side) =>
        [
            ...armBeads(skeleton.arm[side], build),
            ...legBeads(skeleton.leg[side], build),
            ...shoeBeads(skeleton.leg[side]),
        ].map(([centre, radius]): Bead => [projection(skeleton, side)(centre), radius]),
    );
    const trunk = [...trunkEdges(skeleton, "hips", build), ...trunkEdges(skeleton, "top", build)].flat();
    return [
        ...limbs.flat(),
        ...trunk.map((point): Bead => [point, 0]),
        [skeleton.head, HEAD_RADIUS],
        ...tiedHairBeads(skeleton, skeleton.view === "side", hair),
    ];
}

/** The slim outline, which must stay above the floor. What a fuller figure adds to it, the mat presses flat. */
export const outlineOf = (skeleton: Skeleton) => extentOf(skeleton, FIGURES.young);

/** `held` is a prop that goes over her body but under the hands that hold it. */
export function drawWoman(
    skeleton: Skeleton,
    staging: Staging,
    figure: Figure,
    breath = 0,
    held = "",
): string {
    const { colours } = figure;
    const fromSide = skeleton.view === "side";
    const { dumbbells, oneDumbbell, fists = !!dumbbells } = staging;

    const [nearArm, farArm] = eachSide((side) => {
        const far = fromSide && side === 1;
        const project = projection(skeleton, side);
        const arm = drawArm(skeleton.arm[side], project, figure, far, fists);
        if (!dumbbells || (side === 1 && (oneDumbbell || dumbbells === "goblet"))) return arm;
        const fill = far ? colours.farDumbbell : colours.dumbbell;
        const weight = drawDumbbell(skeleton.arm[side], project, dumbbells, fill, colours.farDumbbell);
        return dumbbells === "end-on" ? arm + weight : weight + arm;
    });

    const [nearLeg, farLeg] = eachSide((side) =>
        drawLeg(skeleton.leg[side], projection(skeleton, side), figure, fromSide && side === 1),
    );

    const hips = drawHips(skeleton, figure);
    const top = drawTop(skeleton, figure, breath);
    const neck = drawNeck(skeleton, figure);
    const head = drawHead(skeleton, fromSide || !!staging.looksAside, figure);

    const layers = fromSide
        ? [farArm, farLeg, hips, neck, top, head.front, nearLeg, held, nearArm]
        : [farLeg, nearLeg, hips, head.back, neck, top, head.front, held, farArm, nearArm];
    return layers.join("");
}
