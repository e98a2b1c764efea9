import {
    angleOf,
    between,
    clamp,
    degrees,
    direction,
    distance,
    move,
    span,
    type Vector,
} from "../figure/vector";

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

/** One path, all wound the same way, so that no seam shows between its pieces. */
function stretched(beads: readonly Bead[], rounded: readonly Bead[], fill: string): string {
    const circles = rounded.map(([centre, radius]) => {
        const arc = `a${number(radius)} ${number(radius)} 0 0 1`;
        const width = number(2 * Number(number(radius)));
        return `M${xy(move(centre, [-radius, 0, 0]))}${arc} ${width} 0${arc} -${width} 0Z`;
    });
    const links = beads.slice(1).map(([to, toRadius], index) => {
        const [from, fromRadius] = beads[index]!;
        const along = angleOf(span(from, to));
        // The sides touch both circles, so they lean in as the shape narrows.
        const spread = degrees(Math.acos(clamp((fromRadius - toRadius) / (distance(from, to) || 1), -1, 1)));
        const [right, left] = [direction(along + spread), direction(along - spread)];
        const corners = [
            move(from, right, fromRadius),
            move(to, right, toRadius),
            move(to, left, toRadius),
            move(from, left, fromRadius),
        ];
        return `M${corners.map(xy).join("L")}Z`;
    });
    return path([...circles, ...links].join(""), fill);
}

/** A tapering shape stretched over a row of circles. */
export const taper = (beads: readonly Bead[], fill: string) => stretched(beads, beads, fill);

/** A taper that is cut straight across at its last circle, as a sleeve is. */
export function hemmed(beads: readonly Bead[], fill: string): string {
    const toHem = (index: number) =>
        beads
            .slice(index + 1)
            .reduce((sum, [centre], step) => sum + distance(beads[index + step]![0], centre), 0);
    const rounded = beads.filter(([, radius], index) => index === 0 || toHem(index) >= radius);
    return stretched([...rounded, ...beads.slice(-1)], rounded, fill);
}

/** Adds circles between the given ones, so that the width changes in a curve and not in corners. */
export function smoothed(beads: readonly Bead[]): Bead[] {
    return beads.flatMap(([to, end], index): Bead[] => {
        const previous = beads[index - 1];
        if (!previous) return [[to, end]];
        const [from, start] = previous;
        const leaving = start + (end - (beads[index - 2]?.[1] ?? start)) / 6;
        const arriving = end - ((beads[index + 1]?.[1] ?? end) - start) / 6;
        return [0.25, 0.5, 0.75, 1].map((t) => [
            between(from, to, t),
            (1 - t) ** 3 * start + 3 * (1 - t) * t * ((1 - t) * leaving + t * arriving) + t ** 3 * end,
        ]);
    });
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
