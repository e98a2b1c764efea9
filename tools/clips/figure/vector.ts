/** Centimetres: x to the right of the picture, y up from the floor, z toward the viewer. */
export type Vector = readonly [x: number, y: number, z: number];
export type Point = readonly [x: number, y: number];

export const TOWARD_VIEWER: Vector = [0, 0, 1];

export const radians = (angle: number) => (angle * Math.PI) / 180;
export const degrees = (angle: number) => (angle * 180) / Math.PI;
export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));
export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

/** The same angle, within half a turn of `near`. */
export const unwrap = (angle: number, near = 0) => angle - 360 * Math.round((angle - near) / 360);

export const move = (from: Vector, along: Vector, by = 1): Vector => [
    from[0] + along[0] * by,
    from[1] + along[1] * by,
    from[2] + along[2] * by,
];
export const scale = (vector: Vector, by: number) => move([0, 0, 0], vector, by);
export const span = (from: Vector, to: Vector) => move(to, from, -1);
export const distance = (from: Vector, to: Vector) => Math.hypot(...span(from, to));
export const heading = (from: Vector, to: Vector) => scale(span(from, to), 1 / distance(from, to));
export const between = (from: Vector, to: Vector, share: number) => move(from, span(from, to), share);
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vector, b: Vector): Vector => [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
];

/** Angles run clockwise from straight up (90 is right, 180 down); `out` tips toward the viewer. */
export function direction(angle: number, out = 0): Vector {
    const flat = Math.cos(radians(out));
    return [Math.sin(radians(angle)) * flat, Math.cos(radians(angle)) * flat, Math.sin(radians(out))];
}

export const angleOf = (vector: Vector) => degrees(Math.atan2(vector[0], vector[1]));
export const outOf = (unit: Vector) => degrees(Math.asin(clamp(unit[2], -1, 1)));
