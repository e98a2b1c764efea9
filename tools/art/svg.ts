import { icons } from "@iconify-json/fluent-emoji-flat";

export const circle = (r: number, fill: string, x = 0, y = 0): string =>
    `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;

export const oval = (rx: number, ry: number, fill: string, x = 0, y = 0): string =>
    `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

/** A rounded rectangle centred on x, y. */
export const box = (width: number, height: number, radius: number, fill: string, x = 0, y = 0): string =>
    `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, width: number, stroke: string): string =>
    `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const place = (body: string, x: number, y: number, degrees = 0, scale = 1): string =>
    `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${body}</g>`;

/** `count` copies of `body`, turned evenly about the origin. */
export const around = (count: number, body: string): string =>
    Array.from({ length: count }, (_, i) => place(body, 0, 0, (360 * i) / count)).join("");

/** A Fluent Emoji icon, `size` wide and centred on the origin. */
export function emoji(name: string, size: number): string {
    const icon = icons.icons[name];
    if (!icon) throw new Error(`Fluent Emoji has no icon "${name}".`);
    return place(icon.body, -size / 2, -size / 2, 0, size / 32);
}

/** A picture whose origin is its centre. */
export const picture = (width: number, height: number, ground: string, body: string): Buffer =>
    Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${place(box(width, height, 0, ground) + body, width / 2, height / 2)}</svg>`,
    );
