import type { Staging } from "../exercise";
import { HEAD_RADIUS } from "../figure/body";
import { eachSide } from "../figure/pose";
import { mirrored, type Skeleton } from "../figure/skeleton";
import { armBeads, drawArm, drawDumbbell, drawLeg, legBeads, shoeBeads, type Projection } from "./limbs";
import type { FigureColours } from "./palette";
import type { Bead } from "./svg";
import { drawHead, drawNeck, drawTrunk, ponytailBeads, trunkEdges } from "./trunk";

/** The side view is turned a little, so that the far limbs show behind the near ones. */
const SIDE_SKEW = 0.11;

const projection =
    ({ view }: Skeleton, side: 0 | 1): Projection =>
    (point) => {
        const [x, y, z] = mirrored(view, side, point);
        return [view === "side" ? x - z * SIDE_SKEW : x, y, 0];
    };

/** Circles that cover her outline, for framing and for checking that she stays above the floor. */
export function outlineOf(skeleton: Skeleton): Bead[] {
    const limbs = eachSide((side) =>
        [
            ...armBeads(skeleton.arm[side]),
            ...legBeads(skeleton.leg[side]),
            ...shoeBeads(skeleton.leg[side]),
        ].map(([centre, radius]): Bead => [projection(skeleton, side)(centre), radius]),
    );
    const trunk = [...trunkEdges(skeleton, "hips"), ...trunkEdges(skeleton, "top")].flat();
    return [
        ...limbs.flat(),
        ...trunk.map((point): Bead => [point, 0]),
        [skeleton.head, HEAD_RADIUS],
        ...ponytailBeads(skeleton, skeleton.view === "side"),
    ];
}

export function drawWoman(skeleton: Skeleton, staging: Staging, colours: FigureColours, breath = 0): string {
    const fromSide = skeleton.view === "side";
    const { dumbbells, fists = !!dumbbells } = staging;

    const [nearArm, farArm] = eachSide((side) => {
        const far = fromSide && side === 1;
        const project = projection(skeleton, side);
        const skin = far ? colours.farSkin : colours.skin;
        const arm = drawArm(skeleton.arm[side], project, skin, colours.farSkin, fists);
        if (!dumbbells || (dumbbells === "goblet" && far)) return arm;
        const fill = far ? colours.farDumbbell : colours.dumbbell;
        const weight = drawDumbbell(skeleton.arm[side], project, dumbbells, fill, colours.farDumbbell);
        return dumbbells === "end-on" ? arm + weight : weight + arm;
    });

    const [nearLeg, farLeg] = eachSide((side) => {
        const far = fromSide && side === 1;
        const [skin, leggings, shoe] = far
            ? [colours.farSkin, colours.farLeggings, colours.farShoe]
            : [colours.skin, colours.leggings, colours.shoe];
        return drawLeg(skeleton.leg[side], projection(skeleton, side), skin, leggings, shoe);
    });

    const hips = drawTrunk(skeleton, "hips", breath, colours.leggings);
    const top = drawTrunk(skeleton, "top", breath, colours.top);
    const neck = drawNeck(skeleton, colours);
    const head = drawHead(skeleton, fromSide || !!staging.looksAside, colours);

    const layers = fromSide
        ? [farArm, farLeg, hips, neck, top, head, nearLeg, nearArm]
        : [farLeg, nearLeg, hips, top, neck, head, farArm, nearArm];
    return layers.join("");
}
