// Draws the media in backend/fixtures/media: all of it, or only that of the slugs given.
import { mkdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { COVERS, drawCover } from "./covers";
import { cameraOn, motionOf, posterOf } from "./drawing/stage";
import { FRAME_RATE, writeJpeg, writeVideo } from "./encode";
import { sample } from "./figure/motion";
import { EXERCISES } from "./poses";
import { framesOf } from "./technique/frames";
import { LESSONS } from "./technique/lessons";

function mediaFile(folder: string, name: string): string {
    const directory = new URL(`../../backend/fixtures/media/${folder}/`, import.meta.url);
    mkdirSync(directory, { recursive: true });
    return fileURLToPath(new URL(name, directory));
}

const slugs = process.argv.slice(2);
const unknown = slugs.filter((slug) => !(slug in EXERCISES || slug in COVERS || slug in LESSONS));
if (unknown.length > 0)
    throw new Error(`No exercise, program or technique video is called ${unknown.join(", ")}.`);

const wanted = <T>(all: Record<string, T>) =>
    Object.entries(all).filter(([slug]) => slugs.length === 0 || slugs.includes(slug));

for (const [slug, exercise] of wanted(EXERCISES)) {
    const paint = cameraOn(exercise);
    const motion = motionOf(exercise);
    const moments = sample(motion, Math.round(motion.seconds * FRAME_RATE));
    const frames = moments.map(({ skeleton, breath }) => paint(skeleton, breath));
    await writeVideo(mediaFile("clips", `${slug}.mp4`), frames);
    await writeJpeg(mediaFile("thumbnails", `${slug}.jpg`), paint(posterOf(exercise)));
    console.log(`clips/${slug}`);
}
for (const [slug, lesson] of wanted(LESSONS)) {
    await writeVideo(mediaFile("technique", `${slug}.mp4`), framesOf(lesson, FRAME_RATE));
    console.log(`technique/${slug}`);
}
for (const [slug, cover] of wanted(COVERS)) {
    await writeJpeg(mediaFile("covers", `${slug}.jpg`), drawCover(cover));
    console.log(`covers/${slug}`);
}
