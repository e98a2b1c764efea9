import type { Grip } from "../exercise";
import { heelOffset } from "../figure/body";
import type { Chain } from "../figure/limb";
import { angleOf, between, direction, move, span, type Vector } from "../figure/vector";
import type { Build, Figure } from "./figures";
import { box, disc, hemmed, placed, smoothed, taper, type Bead } from "./svg";

export type Projection = (point: Vector) => Vector;

const projected = (beads: Bead[], project: Projection) =>
    beads.map(([centre, radius]): Bead => [project(centre), radius]);

export const thighBeads = ({ root, middle }: Chain, { thigh, calf }: Build): Bead[] => [
    [root, 8.4 + thigh],
    [between(root, middle, 0.3), 8 + thigh],
    [between(root, middle, 0.65), 6.6 + thigh * 0.7],
    [middle, 5.1 + calf * 0.7],
];

const shinBeads = ({ middle, end }: Chain, { calf }: Build): Bead[] => [
    [middle, 5.1 + calf * 0.7],
    [between(middle, end, 0.25), 5.2 + calf],
    [between(middle, end, 0.5), 4.4 + calf * 0.8],
    [between(middle, end, 0.75), 3.3 + calf * 0.4],
    [end, 2.7 + calf * 0.2],
];

export const legBeads = (chain: Chain, build: Build) => [
    ...thighBeads(chain, build),
    ...shinBeads(chain, build),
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

export function armBeads({ root, middle, end, tip }: Chain, { arm }: Build, fist = false): Bead[] {
    const hand: Bead[] = fist
        ? [[between(end, tip, 0.45), 3.6]]
        : [
              [between(end, tip, 0.45), 3],
              [between(end, tip, 1.1), 1.7],
          ];
    return [
        [between(root, middle, 0.08), 4.6 + arm * 0.7],
        [between(root, middle, 0.4), 4.3 + arm],
        [middle, 3.4 + arm * 0.5],
        [between(middle, end, 0.3), 3.5 + arm * 0.6],
        [end, 2.3 + arm * 0.2],
        ...hand,
    ];
}

const widened = (beads: Bead[], by: number) => beads.map(([centre, radius]): Bead => [centre, radius + by]);

export function drawLeg(chain: Chain, project: Projection, { build, hem, colours }: Figure, far: boolean) {
    const thigh = smoothed(projected(thighBeads(chain, build), project));
    const shin = smoothed(projected(shinBeads(chain, build), project));
    const covered = shin.slice(0, Math.round(hem * shin.length));
    const leggings = far ? colours.farLeggings : colours.leggings;
    return (
        taper(widened(shin, -0.3), far ? colours.farSkin : colours.skin) +
        taper(thigh, leggings) +
        hemmed(covered, leggings) +
        taper(projected(shoeBeads(chain), project), far ? colours.farShoe : colours.shoe)
    );
}

const EDGE = 0.45;

/** A thin edge, which starts below the shoulder, keeps an arm readable where it crosses her body. */
const edged = (beads: Bead[]) =>
    beads.map(([centre, radius], index): Bead => [centre, radius + Math.min(EDGE, (index - 2) * EDGE * 0.5)]);

export function drawArm(chain: Chain, project: Projection, figure: Figure, far: boolean, fist: boolean) {
    const { build, sleeves, colours } = figure;
    const beads = smoothed(projected(armBeads(chain, build, fist), project));
    const bare = (part: Bead[]) => taper(part, far ? colours.farSkin : colours.skin);
    const arm = taper(edged(beads), colours.farSkin) + bare(beads);
    if (!sleeves) return arm;
    const sleeve = widened(beads.slice(0, 6), 0.7);
    // The forearm is drawn again, since it may fold in front of the sleeve.
    return (
        arm +
        hemmed(edged(sleeve), colours.farTop) +
        hemmed(sleeve, far ? colours.farTop : colours.top) +
        bare(beads.slice(8))
    );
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
