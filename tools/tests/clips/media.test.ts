import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { describe, expect, it, onTestFinished } from "vitest";
import exercises from "../../../backend/fixtures/exercises.json";
import { hasFfmpeg } from "../../../scripts/lib/ffmpeg.mjs";
import { COVERS } from "../../clips/covers";
import { motionOf } from "../../clips/drawing/stage";
import { EXERCISES } from "../../clips/poses";
import { LESSONS } from "../../clips/technique/lessons";

const fixture = (path) => fileURLToPath(new URL(`../../../backend/fixtures/${path}`, import.meta.url));
const slugs = exercises.map(({ slug }) => slug);
const clips = slugs.map((slug) => fixture(`media/clips/${slug}.mp4`));
const lessons = Object.keys(LESSONS).map((slug) => fixture(`media/technique/${slug}.mp4`));

/** The length that an MP4 declares in its movie header. */
function secondsOf(file) {
    const bytes = readFileSync(file);
    const header = bytes.indexOf("mvhd");
    return bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16);
}

const lacksFfmpeg = !hasFfmpeg();
if (lacksFfmpeg) console.warn("Skipping the videos' format and decoding: ffmpeg is not installed.");

const ffmpeg = (options) =>
    spawnSync("ffmpeg", ["-nostdin", "-loglevel", "level+info", ...options], { encoding: "utf8" });

describe("the committed media", () => {
    it("has poses, a clip and a thumbnail for each exercise, and for nothing else", () => {
        const named = (extension) => slugs.map((slug) => slug + extension).sort();
        expect(Object.keys(EXERCISES).sort()).toEqual(named(""));
        expect(readdirSync(fixture("media/clips")).sort()).toEqual(named(".mp4"));
        expect(readdirSync(fixture("media/thumbnails")).sort()).toEqual(named(".jpg"));
    });

    it("shows the equipment that each exercise lists", () => {
        for (const { slug, equipment } of exercises) {
            const { dumbbells, furniture, gear = [] } = EXERCISES[slug];
            const pieces = gear.map(({ kind }) => kind);
            const drawn = [
                dumbbells && "dumbbells",
                furniture?.kind.replace("backdrop", "wall"),
                // A cable machine's seat is part of it.
                ...(pieces.includes("cable machine") ? ["cable machine"] : pieces),
            ].filter(Boolean);
            expect(drawn.sort(), slug).toEqual(equipment.filter((item) => item !== "mat").sort());
        }
    });

    it("keeps each clip within 200 KB and as long as its poses", () => {
        slugs.forEach((slug, index) => {
            expect(readFileSync(clips[index]).length, slug).toBeLessThanOrEqual(200_000);
            expect(secondsOf(clips[index]), slug).toBeCloseTo(motionOf(EXERCISES[slug]).seconds, 1);
        });
    });

    it("shares no clip between exercises", () => {
        expect(new Set(clips.map((file) => readFileSync(file, "base64"))).size).toBe(clips.length);
    });

    it("runs each technique video for 30 to 60 seconds", () => {
        for (const file of lessons) {
            expect(secondsOf(file), file).toBeGreaterThanOrEqual(30);
            expect(secondsOf(file), file).toBeLessThanOrEqual(60);
        }
    });

    it("puts each video's index first, so that it plays while it loads", () => {
        for (const file of [...clips, ...lessons]) {
            const bytes = readFileSync(file);
            expect(bytes.indexOf("moov"), file).toBeLessThan(bytes.indexOf("mdat"));
        }
    });

    it("has a 960 by 480 cover for each program, tinted by its type", async () => {
        for (const name of readdirSync(fixture("programs"))) {
            const { slug, type } = JSON.parse(readFileSync(fixture(`programs/${name}`), "utf8"));
            expect(COVERS[slug][0]).toBe(type);
            const cover = await sharp(fixture(`media/covers/${slug}.jpg`)).metadata();
            expect(cover).toMatchObject({ format: "jpeg", width: 960, height: 480 });
        }
    });
});

describe.skipIf(lacksFfmpeg)("the committed videos", () => {
    it("holds silent H.264 in yuv420p in every video, square in the clips", () => {
        const videos = [...clips, ...lessons];
        // With no output, ffmpeg only describes its inputs.
        const { stderr } = ffmpeg(videos.flatMap((file) => ["-threads", "1", "-i", file]));

        expect(stderr.match(/Video: h264 .* yuv420p/g)).toHaveLength(videos.length);
        expect(stderr.match(/Video: h264 .* 720x720/g)).toHaveLength(clips.length);
        expect(stderr).not.toContain("Audio:");
    });

    it.each(Object.entries({ clips, lessons }))("decodes all %s to their end", (_name, videos) => {
        // Joined end to end they share one decoder, which costs about half as much.
        const list = videos.map((file) => `file '${file.replaceAll("'", "'\\''")}'`).join("\n");
        const folder = mkdtempSync(join(tmpdir(), "videos-"));
        onTestFinished(() => rmSync(folder, { recursive: true }));
        writeFileSync(join(folder, "list"), list);
        const options = "-xerror -threads 1 -skip_loop_filter all -f concat -safe 0 -i".split(" ");
        const { status, stderr } = ffmpeg([...options, join(folder, "list"), "-f", "null", "-"]);

        expect(stderr.match(/\[(error|fatal)\].*/g)).toBeNull();
        expect(status).toBe(0);
    });
});
