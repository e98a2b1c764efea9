import type { Exercise, Staging } from "../exercise";
import { animate, sample, type Motion } from "../figure/motion";
import { solve, spinePoint, type Skeleton } from "../figure/skeleton";
import { silhouette, type Figure } from "./figures";
import { cornersOf, drawFurniture } from "./furniture";
import { CLIP_TINT, type Tint } from "./palette";
import { propsOf } from "./props";
import { box, disc, stroke, xy } from "./svg";
import { drawWoman, extentOf } from "./woman";

export interface Size {
    width: number;
    height: number;
}

/** The part of a picture, in pixels, that she and her props fill. */
export interface Frame extends Size {
    x: number;
    y: number;
}

export const CLIP_SIZE: Size = { width: 720, height: 720 };
const THUMBNAIL_SIZES = { upright: { width: 480, height: 480 }, wide: { width: 616, height: 480 } };

export const MAT_THICKNESS = 4;
/** How far the mat reaches past her at each end. */
const MAT_OVERHANG = 4;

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

export function boundsOf(skeletons: Skeleton[], figure: Figure, staging: Staging = {}): Bounds {
    const points = skeletons
        .flatMap((skeleton) => [...extentOf(skeleton, figure), ...propsOf(skeleton, staging).outline])
        .flatMap(([[x, y], radius]) => [[x - radius, y + radius] as const, [x + radius, y + radius] as const])
        .concat(cornersOf(staging.furniture));
    const xs = points.map(([x]) => x);
    return { left: Math.min(...xs), right: Math.max(...xs), top: Math.max(...points.map(([, y]) => y)) };
}

/** All of a picture but a margin, given as a share of its height. */
export function inset({ width, height }: Size, share: number): Frame {
    const margin = height * share;
    return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

/** Makes the bounds as large as the frame allows, centres them and lays the mat under them. */
export function inRoom({ x, y, width, height }: Frame, bounds: Bounds, tint: Tint, content: string): string {
    const length = bounds.right - bounds.left + 2 * MAT_OVERHANG;
    const zoom = Math.min(width / length, height / (bounds.top + MAT_THICKNESS));
    const middle = (bounds.left + bounds.right) / 2;
    const floor = y + (height + (bounds.top - MAT_THICKNESS) * zoom) / 2;
    const halfMat = Math.max(length, (width * 0.75) / zoom) / 2;
    const mat = box(middle - halfMat, -MAT_THICKNESS, middle + halfMat, 0, 2, tint.mat);
    return `<g transform="translate(${x + width / 2 - middle * zoom} ${floor}) scale(${zoom} ${-zoom})">${content}${mat}</g>`;
}

export const picture = ({ width, height }: Size, tint: Tint, content: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `${box(0, 0, width, height, 0, tint.ground)}${content}</svg>`;

/** What stays still behind her. */
function drawScenery(exercise: Exercise, figure: Figure, tint: Tint): string {
    const { view = "side", ghost, trace } = exercise;
    const tips = trace ? skeletonsOf(exercise).map((skeleton) => skeleton[trace][0].tip) : [];
    return [
        ghost ? drawWoman(solve(view, ghost), exercise, silhouette(figure, tint.shade)) : "",
        trace ? stroke(`M${tips.map(xy).join("L")}Z`, 2.5, tint.shade) : "",
    ].join("");
}

/** A halo that swells as she breathes in, so that a hold does not look like a frozen video. */
function drawBreath({ trunk }: Skeleton, breath: number, tint: Tint): string {
    const halo = disc(spinePoint(trunk, 0.7), 22 + 12 * breath, tint.shade);
    return `<g opacity="${breath.toFixed(2)}">${halo}</g>${box(-400, -60, 400, 0, 0, tint.ground)}`;
}

/** Her and her props, in the room's centimetres. */
function drawWithProps(
    skeleton: Skeleton,
    exercise: Exercise,
    figure: Figure,
    tint: Tint,
    breath = 0,
): string {
    const furniture = exercise.furniture ? drawFurniture(exercise.furniture, tint) : "";
    const { behind, held, inFront } = propsOf(skeleton, exercise);
    const woman = behind + drawWoman(skeleton, exercise, figure, breath, held) + inFront;
    // A wall goes over her, so that it flattens her hair.
    return exercise.furniture?.kind === "wall" ? woman + furniture : furniture + woman;
}

/** Returns a painter of the exercise's frames, all under one fixed camera. */
export function cameraOn(exercise: Exercise, figure: Figure) {
    const bounds = boundsOf(skeletonsOf(exercise), figure, exercise);
    const scenery = drawScenery(exercise, figure, CLIP_TINT);
    const frame = inset(CLIP_SIZE, 0.045);
    return (skeleton: Skeleton, breath = 0) => {
        const halo = breath > 0 ? drawBreath(skeleton, breath, CLIP_TINT) : "";
        const front = drawWithProps(skeleton, exercise, figure, CLIP_TINT, breath);
        return picture(CLIP_SIZE, CLIP_TINT, inRoom(frame, bounds, CLIP_TINT, scenery + halo + front));
    };
}

const posterBounds = (exercise: Exercise, figure: Figure) => boundsOf([posterOf(exercise)], figure, exercise);

/** The exercise's most telling pose, filling a frame. */
export function drawPoster(frame: Frame, exercise: Exercise, figure: Figure, tint: Tint): string {
    const content = drawWithProps(posterOf(exercise), exercise, figure, tint);
    return inRoom(frame, posterBounds(exercise, figure), tint, content);
}

/** Shown whole, a wide pose fills a list's wide slot and an upright one a square. */
export function drawThumbnail(exercise: Exercise, figure: Figure): string {
    const { left, right, top } = posterBounds(exercise, figure);
    const size = THUMBNAIL_SIZES[right - left > top ? "wide" : "upright"];
    return picture(size, CLIP_TINT, drawPoster(inset(size, 0.05), exercise, figure, CLIP_TINT));
}
