// Draws the app's icons into assets/: a dumbbell inside the day's ring. Run with `node scripts/draw_icons.mjs`.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const { light } = JSON.parse(readFileSync(new URL("../styles/palette.json", import.meta.url), "utf8"));

const mark = (scale, ring = light.button) => `
    <g transform="scale(${scale})" fill="${light.onPrimary}">
        <circle r="34" fill="none" stroke="${light.onPrimary}" stroke-opacity="0.25" stroke-width="8"/>
        <path d="M0-34A34 34 0 1 1-34 0" fill="none" stroke="${ring}" stroke-width="8" stroke-linecap="round"/>
        <g transform="rotate(-35)">
            <rect x="-12" y="-2.5" width="24" height="5"/>
            <rect x="-16" y="-12" width="7" height="24" rx="3"/><rect x="9" y="-12" width="7" height="24" rx="3"/>
            <rect x="-22.5" y="-7" width="5" height="14" rx="2.5"/><rect x="17.5" y="-7" width="5" height="14" rx="2.5"/>
        </g>
    </g>`;

const pictures = [
    ["icon", 1024, `<rect x="-50" y="-50" width="100" height="100" fill="${light.primary}"/>${mark(0.95)}`],
    ["adaptive_icon", 1024, mark(0.66)],
    ["splash", 512, `<circle r="50" fill="${light.primary}"/>${mark(0.95)}`],
    ["notification_icon", 96, mark(1.2, light.onPrimary)],
];

for (const [name, size, shapes] of pictures) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
    await sharp(Buffer.from(svg))
        .png({ palette: true })
        .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
