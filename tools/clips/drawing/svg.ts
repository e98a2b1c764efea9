import { angleOf, direction, move, span, type Vector } from "../figure/vector";

const number = (value: number) => value.toFixed(2);
export const xy = (point: Vector) => `${number(point[0])} ${number(point[1])}`;

export const path = (outline: string, fill: string) => `<path d="${outline}" fill="${fill}"/>`;

export const stroke = (line: string, width: number, colour: string) =>
    `<path d="${line}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const disc = ([x, y]: Vector, radius: number, fill: string) =>
    `<circle cx="${number(x)}" cy="${number(y)}" r="${number(radius)}" fill="${fill}"/>`;

export const box = (x1: number, y1: number, x2: number, y2: number, corner: number, fill: string) =>
    `<rect x="${Math.min(x1, x2)}" y="${Math.min(y1, y2)}" width="${Math.abs(x2 - x1)}" ` +
    `height="${Math.abs(y2 - y1)}" rx="${corner}" fill="${fill}"/>`;

/** Draws `content` with its origin at a point and its y axis along an angle. */
export const placed = (at: Vector, angle: number, content: string) =>
    `<g transform="translate(${xy(at)}) rotate(${number(-angle)})">${content}</g>`;

export type Bead = readonly [centre: Vector, radius: number];

/** A smooth, tapering shape stretched over a row of circles. */
export function taper(beads: readonly Bead[], fill: string): string {
    return beads
        .map(([to, toRadius], index) => {
            const [from, fromRadius] = beads[index - 1] ?? [to, toRadius];
            const across = direction(angleOf(span(from, to)) + 90);
            const corners = [
                move(from, across, fromRadius),
                move(to, across, toRadius),
                move(to, across, -toRadius),
                move(from, across, -fromRadius),
            ];
            return disc(to, toRadius, fill) + path(`M${corners.map(xy).join("L")}Z`, fill);
        })
        .join("");
}

/** A Catmull-Rom curve through the points, to follow an `M` or `L`. */
export function curve(points: readonly Vector[]): string {
    return points
        .map((to, index) => {
            const from = points[index - 1];
            if (!from) return xy(to);
            const leaving = move(from, span(points[index - 2] ?? from, to), 1 / 6);
            const arriving = move(to, span(from, points[index + 1] ?? to), -1 / 6);
            return `C${xy(leaving)} ${xy(arriving)} ${xy(to)}`;
        })
        .join("");
}
