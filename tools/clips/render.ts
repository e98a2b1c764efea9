// Draws the media in backend/fixtures/media, and the app's Welcome picture: all of it, or only that of the slugs given.
import { mkdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { figureFor } from "./casting";
import { COVERS, drawCover } from "./covers";
import { cameraOn, CLIP_SIZE, drawThumbnail, motionOf } from "./drawing/stage";
import { FRAME_RATE, writeJpeg, writePng, writeVideo } from "./encode";
import { sample } from "./figure/motion";
import { EXERCISES } from "./poses";
import { framesOf, LESSON_SIZE } from "./technique/frames";
import { LESSONS } from "./technique/lessons";
import { drawWelcome } from "./welcome";

function mediaFile(folder: string, name: string): string {
    const directory = new URL(`../../backend/fixtures/media/${folder}/`, import.meta.url);
    mkdirSync(directory, { recursive: true });
    return fileURLToPath(new URL(name, directory));
}

const APP_PICTURES = { welcome: drawWelcome };

const slugs = process.argv.slice(2);
const unknown = slugs.filter(
    (slug) => !(slug in EXERCISES || slug in COVERS || slug in LESSONS || slug in APP_PICTURES),
);
if (unknown.length > 0)
    throw new Error(`No exercise, program, technique video or picture is called ${unknown.join(", ")}.`);

const wanted = <T>(all: Record<string, T>) =>
    Object.entries(all).filter(([slug]) => slugs.length === 0 || slugs.includes(slug));

for (const [slug, exercise] of wanted(EXERCISES)) {
    const figure = figureFor(slug);
    const paint = cameraOn(exercise, figure);
    const motion = motionOf(exercise);
    const moments = sample(motion, Math.round(motion.seconds * FRAME_RATE));
    const frames = moments.map(({ skeleton, breath }) => paint(skeleton, breath));
    await writeVideo(mediaFile("clips", `${slug}.mp4`), CLIP_SIZE, frames);
    await writeJpeg(mediaFile("thumbnails", `${slug}.jpg`), drawThumbnail(exercise, figure));
    console.log(`clips/${slug}`);
}
for (const [slug, lesson] of wanted(LESSONS)) {
    await writeVideo(
        mediaFile("technique", `${slug}.mp4`),
        LESSON_SIZE,
        framesOf(lesson, figureFor(slug), FRAME_RATE),
    );
    console.log(`technique/${slug}`);
}
for (const [slug, cover] of wanted(COVERS)) {
    await writeJpeg(mediaFile("covers", `${slug}.jpg`), drawCover(cover));
    console.log(`covers/${slug}`);
}
for (const [name, draw] of wanted(APP_PICTURES)) {
    await writePng(fileURLToPath(new URL(`../../frontend/assets/${name}.png`, import.meta.url)), draw());
    console.log(`assets/${name}`);
}
