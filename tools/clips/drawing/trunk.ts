import { eachSide, type View } from "../figure/pose";
import { mirrored, spineAngle, spinePoint, type Skeleton } from "../figure/skeleton";
import { between, direction, move, type Vector } from "../figure/vector";
import type { Build, Figure } from "./figures";
import { armBeads, thighBeads } from "./limbs";
import { curve, disc, path, taper, xy, type Bead } from "./svg";

/** A share of the way up the spine, and the body's width to its left and right there. */
type Slice = readonly [share: number, left: number, right: number];

type Piece = "hips" | "top";

const even = (share: number, width: number): Slice => [share, width, width];

// prettier-ignore
const SHAPES: Record<View, (build: Build) => Record<Piece, Slice[]>> = {
    side: ({ hips, waist, bust, shoulders }) => ({
        hips: [
            [-0.2 - hips * 0.004, 3, 3],
            [-0.12 - hips * 0.002, 8.6 + hips * 0.65, 7 + hips * 0.3],
            [0.03, 11 + hips, 8.6 + hips * 0.6],
            [0.2, 9.6 + hips * 0.75, 8.4 + waist * 1.05],
            [0.4, 7.2 + waist * 0.45, 7.4 + waist * 0.9],
        ],
        top: [
            [0.31, 8.4 + waist * 0.6, 8.2 + waist * 1.05],
            [0.48, 7.3 + waist * 0.5, 7.7 + waist * 0.9],
            [0.61, 8 + waist * 0.4, 9.2 + bust * 1.05],
            [0.74, 8.7 + shoulders, 12 + bust],
            [0.88, 8.7 + shoulders, 9.8 + bust * 0.7],
            [1.02, 7 + shoulders * 0.8, 5.8 + shoulders * 0.8],
            [1.11, 3.8 + shoulders * 0.4, 2.6 + shoulders * 0.4],
        ],
    }),
    front: ({ hips, waist, bust, shoulders }) => ({
        hips: [even(-0.17, 4), even(-0.1, 13 + hips * 0.7), even(0.03, 16 + hips * 0.8), even(0.2, 14.2 + hips * 0.5 + waist * 0.4), even(0.4, 11 + waist * 0.8)],
        top: [even(0.31, 12.8 + waist * 0.9), even(0.48, 11 + waist * 0.85), even(0.64, 12.4 + bust * 0.9), even(0.78, 13.6 + bust * 0.7), even(0.93, 11.8 + shoulders * 0.6), even(1.1, 10.4)],
    }),
};

/** The left and right edges of the hips or the top. */
export function trunkEdges(
    { view, trunk }: Skeleton,
    piece: Piece,
    build: Build,
    breath = 0,
): [Vector[], Vector[]] {
    const edge = (side: 1 | 2) =>
        SHAPES[view](build)[piece].map((slice) => {
            const [share] = slice;
            const swell = breath * Math.max(0, 1 - Math.abs(share - 0.68) * 3) * (side === 2 ? 1.6 : 0.6);
            const across = direction(spineAngle(trunk, share) + (side === 1 ? -90 : 90));
            return move(spinePoint(trunk, share), across, slice[side] + swell);
        });
    return [edge(1), edge(2)];
}

/** A fuller body flattens where it meets the mat. */
const onMat = ([x, y, z]: Vector, radius: number): Vector => [x, Math.max(y, radius - 1.5), z];
const flattened = (edge: Vector[]) => edge.map((point) => onMat(point, 0));

const besideSpine = ({ trunk }: Skeleton, share: number, by: number) =>
    move(spinePoint(trunk, share), direction(spineAngle(trunk, share) + 90), by);

export function drawHips(skeleton: Skeleton, { build, colours }: Figure): string {
    const [left, right] = trunkEdges(skeleton, "hips", build);
    const pelvis = path(`M${curve(flattened([...left.toReversed(), ...right]))}Z`, colours.leggings);
    if (skeleton.view === "front") return pelvis;

    // Her seat runs into the back of her thigh without a corner.
    const radius = 8.6 + build.hips * 0.6;
    const seat: Bead = [onMat(besideSpine(skeleton, -0.02, radius - 11 - build.hips), radius), radius];
    return pelvis + taper([seat, thighBeads(skeleton.leg[0], build)[1]!], colours.leggings);
}

export function drawTop(skeleton: Skeleton, { build, sleeves, colours }: Figure, breath: number): string {
    const [left, right] = trunkEdges(skeleton, "top", build, breath);
    const [up, down] = [flattened(left), flattened(right).toReversed()];
    if (skeleton.view === "side") return path(`M${curve([...up, ...down])}Z`, colours.top);

    const point = (share: number, by: number) => xy(besideSpine(skeleton, share, by));
    const scoop = sleeves ? 0.96 : 0.85;
    const neckline = `L${point(1.125, -6.2)}C${point(scoop, -6.6)} ${point(scoop, 6.6)} ${point(1.125, 6.2)}`;
    return path(`M${curve(up)}${neckline}L${curve(down)}Z`, colours.top);
}

/** Her neck and, from the front, the flesh that joins each arm to her neck and ribs. Her top goes over both. */
export function drawNeck(skeleton: Skeleton, { build, sleeves, colours }: Figure): string {
    const width = 3.5 + build.arm * 0.45;
    const neck = taper(
        [
            [spinePoint(skeleton.trunk, 1.04), width + 0.4],
            [skeleton.head, width],
        ],
        colours.skin,
    );
    if (skeleton.view === "side") return neck;

    const chest = disc(spinePoint(skeleton.trunk, 0.94), 8.5, colours.skin);
    const fill = sleeves ? colours.top : colours.skin;
    const shoulders = eachSide((side) => {
        const outward = side === 0 ? 1 : -1;
        const arm = skeleton.arm[side];
        const [joint, radius] = armBeads(arm, build)[0]!;
        const onArm = (point: Vector, by: number): Bead => [mirrored("front", side, point), radius + by];
        const slope: Bead = [besideSpine(skeleton, 1.02, outward * (sleeves ? 10 : 4)), sleeves ? 4.2 : 5.2];
        const ribs: Bead = [besideSpine(skeleton, 0.78, outward * (9.4 + build.bust * 0.7)), 4];
        return (
            taper([slope, onArm(joint, sleeves ? 0.7 : 0)], fill) +
            taper([ribs, onArm(between(arm.root, arm.middle, 0.12), 0)], fill)
        );
    });
    return chest + neck + shoulders.join("");
}
