// Draws a row of frames for each exercise (all, or the slugs given) into a new temporary folder.
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { figureFor } from "./casting";
import { cameraOn, CLIP_SIZE, motionOf } from "./drawing/stage";
import type { Exercise } from "./exercise";
import { exerciseNamed, EXERCISES } from "./poses";

const COLUMNS = 8;
const ROWS = 7;
const SCALE = 1 / 3;

/** Each keyframe, and for a simple movement the way there too. */
function tellingTimes({ keyframes }: Exercise): number[] {
    const shares = keyframes.length <= 2 ? [0.5, 1] : [1];
    let time = 0;
    const times = keyframes.slice(1).flatMap((key, index) => {
        const leaves = time + (keyframes[index]?.pause ?? 0);
        time = leaves + key.seconds;
        return shares.map((share) => leaves + key.seconds * share);
    });
    return [0, ...times];
}

function cellsOf(slug: string): string[] {
    const exercise = exerciseNamed(slug);
    const [paint, motion] = [cameraOn(exercise, figureFor(slug)), motionOf(exercise)];
    const label = `<text x="14" y="36" font-family="sans-serif" font-size="28">${slug}</text>`;
    return tellingTimes(exercise).map(
        (time, index) => paint(motion.at(time).skeleton) + (index === 0 ? label : ""),
    );
}

const slugs = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(EXERCISES);
const cells = slugs.flatMap(cellsOf);
const folder = mkdtempSync(join(tmpdir(), "contact-sheets-"));
const [width, height] = [CLIP_SIZE.width + 4, CLIP_SIZE.height + 4];

for (let page = 1; cells.length > 0; page++) {
    const placed = cells.splice(0, COLUMNS * ROWS).map((cell, index) => {
        const [x, y] = [(index % COLUMNS) * width, Math.floor(index / COLUMNS) * height];
        return `<g transform="scale(${SCALE}) translate(${x} ${y})">${cell}</g>`;
    });
    const size = `width="${COLUMNS * width * SCALE}" height="${Math.ceil(placed.length / COLUMNS) * height * SCALE}"`;
    const file = join(folder, `sheet-${page}.png`);
    await sharp(
        Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${placed.join("")}</svg>`),
    ).toFile(file);
    console.log(file);
}
