import type { View } from "../figure/pose";
import { spineAngle, spinePoint, type Skeleton } from "../figure/skeleton";
import { between, clamp, direction, mix, move, type Vector } from "../figure/vector";
import type { FigureColours } from "./palette";
import { curve, disc, path, placed, taper, type Bead } from "./svg";

/** A share of the way up the spine, and the body's width to its left and right there. */
type Slice = readonly [share: number, left: number, right: number];

// prettier-ignore
const SHAPES: Record<View, Record<"hips" | "top", Slice[]>> = {
    side: {
        hips: [[-0.2, 3, 3], [-0.12, 8.6, 7], [0.03, 11, 8.6], [0.2, 9.6, 8.4], [0.4, 7.2, 7.6]],
        top: [[0.33, 8, 8], [0.48, 7.3, 7.7], [0.62, 8, 9.2], [0.75, 8.7, 12], [0.88, 8.7, 9.8], [1.02, 7, 5.8], [1.11, 3.8, 2.6]],
    },
    front: {
        hips: [[-0.17, 4, 4], [-0.1, 13, 13], [0.03, 16, 16], [0.2, 14.2, 14.2], [0.4, 11, 11]],
        top: [[0.33, 12.2, 12.2], [0.48, 11, 11], [0.64, 12.4, 12.4], [0.78, 13.8, 13.8], [0.93, 13.2, 13.2], [1.07, 12.4, 12.4], [1.12, 5, 5]],
    },
};

/** The left and right edges of the hips or the top. */
export function trunkEdges(
    { view, trunk }: Skeleton,
    piece: "hips" | "top",
    breath = 0,
): [Vector[], Vector[]] {
    const edge = (side: 1 | 2) =>
        SHAPES[view][piece].map((slice) => {
            const [share] = slice;
            const swell = breath * Math.max(0, 1 - Math.abs(share - 0.68) * 3) * (side === 2 ? 1.6 : 0.6);
            const across = direction(spineAngle(trunk, share) + (side === 1 ? -90 : 90));
            return move(spinePoint(trunk, share), across, slice[side] + swell);
        });
    return [edge(1), edge(2)];
}

export function drawTrunk(skeleton: Skeleton, piece: "hips" | "top", breath: number, fill: string): string {
    const [left, right] = trunkEdges(skeleton, piece, breath);
    const outline = piece === "top" ? [...left, ...right.toReversed()] : [...left.toReversed(), ...right];
    return path(`M${curve(outline)}Z`, fill);
}

/** Hangs with gravity: down her back, past her crown when she folds, and along the floor when it gets there. */
export function ponytailBeads({ head, headAngle }: Skeleton, profile: boolean): Bead[] {
    const faceUp = Math.max(0, -direction(headAngle)[0]);
    const faceDown = Math.max(0, direction(headAngle)[0]);
    const upsideDown = clamp((headAngle - 105) / 50, 0, 1);
    const outward = headAngle - (profile ? 58 - 30 * faceUp : 50);
    const tie = move(head, direction(outward), profile ? 10.5 : 7.5);
    const crest = move(tie, direction(outward - 15 - 35 * faceDown * (1 - upsideDown)), 6);
    const drape = profile ? faceDown ** 2 * (1 - upsideDown) : 0;
    const drift = mix(-1, 1, upsideDown);
    const bend = move(crest, [drift * (3 + 5 * drape), 1 + drape, 0]);
    const tail = move(crest, [drift * (2.5 + 14 * drape), -20 + 9 * drape, 0]);
    return Array.from({ length: 17 }, (_, index) => {
        const share = index / 16;
        const [x, y] = between(between(tie, bend, share), between(bend, tail, share), share);
        const radius = 2.2 * (1 - share) + 2.7 * Math.sin(Math.PI * share) + 0.3;
        return [[x + (drift * Math.max(0, radius - y)) / 2.5, Math.max(radius, y), 0], radius];
    });
}

const PROFILE = {
    face: "M-7 4C-5 11 8 11 9.2 3L9.4 1L11.2-2.6Q11.3-3.4 9.6-3.9C9.4-8 8.6-11 5.4-11C0-10.6-7-6-7 4Z",
    hair: "M9.2 4.6C7.6 12.6-6 13.6-9.8 4.6C-11.6-1-8.4-6.6-4.4-7.6C-3.4-4-2.6-1.6 0-.8C1.6 3 5 4.8 9.2 4.6Z",
};
const FULL_FACE = {
    face: "M-8.4 2C-8.4 12 8.4 12 8.4 2C8.4-6 4.4-10.8 0-10.8C-4.4-10.8-8.4-6-8.4 2Z",
    hair: "M-8.4-2.4C-13.4 15.4 13.4 15.4 8.4-2.4C7.8 2 5.6 4.6 3 6C0 3.4-6.4 3.4-8.4-2.4Z",
};

export function drawNeck({ trunk, head, view }: Skeleton, colours: FigureColours): string {
    const base = spinePoint(trunk, 1.08);
    const neckline = view === "front" ? disc(spinePoint(trunk, 1.035), 5.2, colours.skin) : "";
    return (
        neckline +
        taper(
            [
                [base, 3.7],
                [head, 3.4],
            ],
            colours.skin,
        )
    );
}

export function drawHead(skeleton: Skeleton, profile: boolean, colours: FigureColours): string {
    const { face, hair } = profile ? PROFILE : FULL_FACE;
    return (
        taper(ponytailBeads(skeleton, profile), colours.hair) +
        placed(skeleton.head, skeleton.headAngle, path(face, colours.skin) + path(hair, colours.hair))
    );
}
