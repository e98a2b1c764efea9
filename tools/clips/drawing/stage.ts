import type { Exercise } from "../exercise";
import { animate, sample, type Motion } from "../figure/motion";
import { solve, spinePoint, type Skeleton } from "../figure/skeleton";
import { cornersOf, drawFurniture } from "./furniture";
import { CLIP_TINT, FIGURE, silhouette, type Tint } from "./palette";
import { box, disc, stroke, xy } from "./svg";
import { drawWoman, outlineOf } from "./woman";

export interface Size {
    width: number;
    height: number;
}

export const CLIP_SIZE: Size = { width: 640, height: 480 };

/** Pixels to the centimetre. */
const CLOSEST_ZOOM = 2.9;

/** The part of the room, in centimetres, that a picture must show. */
export interface Bounds {
    left: number;
    right: number;
    top: number;
}

export const motionOf = (exercise: Exercise): Motion => animate(exercise.view ?? "side", exercise.keyframes);
export const posterOf = (exercise: Exercise): Skeleton => solve(exercise.view ?? "side", exercise.poster);

export const skeletonsOf = (exercise: Exercise) =>
    sample(motionOf(exercise), 48).map(({ skeleton }) => skeleton);

export function boundsOf(skeletons: Skeleton[], { furniture }: Pick<Exercise, "furniture"> = {}): Bounds {
    const points = skeletons
        .flatMap(outlineOf)
        .flatMap(([[x, y], radius]) => [[x - radius, y + radius] as const, [x + radius, y + radius] as const])
        .concat(cornersOf(furniture));
    const xs = points.map(([x]) => x);
    return { left: Math.min(...xs), right: Math.max(...xs), top: Math.max(...points.map(([, y]) => y)) };
}

/** Centres the bounds with a margin that survives a slight crop, and lays the mat under them. */
export function inRoom({ width, height }: Size, bounds: Bounds, tint: Tint, content: string): string {
    const length = bounds.right - bounds.left;
    const zoom = Math.min(CLOSEST_ZOOM, (width * 0.8) / length, (height * 0.8) / bounds.top);
    const middle = (bounds.left + bounds.right) / 2;
    const floor = Math.min(height * 0.89, height * 0.56 + (bounds.top * zoom) / 2);
    const halfMat = Math.max(length / 2 + 8, (height * 0.44) / zoom);
    const mat = box(middle - halfMat, -4, middle + halfMat, 0, 2, tint.mat);
    return `<g transform="translate(${width / 2 - middle * zoom} ${floor}) scale(${zoom} ${-zoom})">${content}${mat}</g>`;
}

export const picture = ({ width, height }: Size, tint: Tint, content: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `${box(0, 0, width, height, 0, tint.ground)}${content}</svg>`;

/** What stays still behind her. */
export function drawScenery(exercise: Exercise, tint: Tint): string {
    const { view = "side", ghost, trace } = exercise;
    const tips = trace ? skeletonsOf(exercise).map((skeleton) => skeleton[trace][0].tip) : [];
    return [
        ghost ? drawWoman(solve(view, ghost), exercise, silhouette(tint.shade)) : "",
        trace ? stroke(`M${tips.map(xy).join("L")}Z`, 2.5, tint.shade) : "",
    ].join("");
}

/** A halo that swells as she breathes in, so that a hold does not look like a frozen video. */
function drawBreath({ trunk }: Skeleton, breath: number, tint: Tint): string {
    const halo = disc(spinePoint(trunk, 0.7), 22 + 12 * breath, tint.shade);
    return `<g opacity="${breath.toFixed(2)}">${halo}</g>${box(-400, -60, 400, 0, 0, tint.ground)}`;
}

/** Returns a painter of the exercise's frames, all under one fixed camera. */
export function cameraOn(exercise: Exercise) {
    const bounds = boundsOf(skeletonsOf(exercise), exercise);
    const scenery = drawScenery(exercise, CLIP_TINT);
    const furniture = exercise.furniture ? drawFurniture(exercise.furniture, CLIP_TINT) : "";
    return (skeleton: Skeleton, breath = 0) => {
        const halo = breath > 0 ? drawBreath(skeleton, breath, CLIP_TINT) : "";
        const woman = drawWoman(skeleton, exercise, FIGURE, breath);
        // A wall goes over her, so that it flattens her ponytail.
        const front = exercise.furniture?.kind === "wall" ? woman + furniture : furniture + woman;
        return picture(CLIP_SIZE, CLIP_TINT, inRoom(CLIP_SIZE, bounds, CLIP_TINT, scenery + halo + front));
    };
}
