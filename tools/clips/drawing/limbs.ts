import type { Grip } from "../exercise";
import { heelOffset } from "../figure/body";
import type { Chain } from "../figure/limb";
import { angleOf, between, direction, move, span, type Vector } from "../figure/vector";
import { box, disc, placed, taper, type Bead } from "./svg";

export type Projection = (point: Vector) => Vector;

const projected = (beads: Bead[], project: Projection) =>
    beads.map(([centre, radius]): Bead => [project(centre), radius]);

export const legBeads = ({ root, middle, end }: Chain): Bead[] => [
    [root, 8.4],
    [between(root, middle, 0.3), 8],
    [between(root, middle, 0.65), 6.6],
    [middle, 5.1],
    [between(middle, end, 0.3), 5.2],
    [between(middle, end, 0.6), 4.1],
    [between(middle, end, 0.86), 3.1],
];

export function shoeBeads({ end, tip, endAngle, turn }: Chain): Bead[] {
    const along = direction(endAngle, turn);
    const toe = move(tip, along, 4);
    // Toes fold flat where they meet the floor.
    const folded = move([tip[0], 2.7, tip[2]], [Math.sign(along[0]), 0, 0], Math.abs(along[0]) * 1.5 + 2.5);
    const heel = move(end, heelOffset(endAngle, turn));
    return [
        [tip, 3],
        [between(heel, end, 0.7), 3.7],
        [heel, 3.7],
        [tip, 3],
        [toe[1] < 2.7 ? between(toe, folded, Math.min(1, 2.7 - toe[1])) : toe, 2.7],
    ];
}

export function armBeads({ root, middle, end, tip }: Chain, fist = false): Bead[] {
    const hand: Bead[] = fist
        ? [[between(end, tip, 0.45), 3.6]]
        : [
              [between(end, tip, 0.45), 3],
              [between(end, tip, 1.1), 1.7],
          ];
    return [
        [root, 4.8],
        [between(root, middle, 0.4), 4.3],
        [middle, 3.4],
        [between(middle, end, 0.3), 3.5],
        [end, 2.3],
        ...hand,
    ];
}

export function drawLeg(chain: Chain, project: Projection, skin: string, leggings: string, shoe: string) {
    const ankle: Bead[] = [
        [between(chain.middle, chain.end, 0.8), 3],
        [chain.end, 2.7],
    ];
    return (
        taper(projected(ankle, project), skin) +
        taper(projected(legBeads(chain), project), leggings) +
        taper(projected(shoeBeads(chain), project), shoe)
    );
}

/** The thin edge keeps an arm readable where it crosses her face or her other arm. */
export function drawArm(chain: Chain, project: Projection, skin: string, edge: string, fist: boolean) {
    const beads = projected(armBeads(chain, fist), project);
    const widened = beads.map(([centre, radius], index): Bead => [centre, radius + (index === 0 ? 0 : 0.45)]);
    return taper(widened, edge) + taper(beads, skin);
}

export function drawDumbbell(chain: Chain, project: Projection, grip: Grip, fill: string, shade: string) {
    const hand = project(between(chain.end, chain.tip, 0.45));
    if (grip === "end-on") {
        return disc(move(hand, [3.5, 1.2, 0]), 6, shade) + disc(hand, 6.2, fill) + disc(hand, 2, shade);
    }
    const shape =
        box(-9, -1.4, 9, 1.4, 0, shade) +
        box(-12.5, -5.4, -6, 5.4, 2, fill) +
        box(6, -5.4, 12.5, 5.4, 2, fill);
    if (grip === "goblet") return placed(move(hand, [3, -3, 0]), 90, shape);
    return placed(hand, angleOf(span(project(chain.end), hand)), shape);
}
