import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { pipeline } from "node:stream/promises";
import sharp from "sharp";
import type { Size } from "./drawing/stage";

export const FRAME_RATE = 24;

// An SVG cannot name a font file, but it can use any that sharp has set text in.
for (const weight of ["500Medium", "700Bold"]) {
    const fontfile = createRequire(import.meta.url).resolve(
        `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    );
    await sharp({ text: { text: "a", fontfile } })
        .raw()
        .toBuffer();
}

export async function writeJpeg(file: string, svg: string): Promise<void> {
    await sharp(Buffer.from(svg))
        .jpeg({ quality: 84, mozjpeg: true, chromaSubsampling: "4:4:4" })
        .toFile(file);
}

export async function writePng(file: string, svg: string): Promise<void> {
    await sharp(Buffer.from(svg)).png({ palette: true, dither: 0 }).toFile(file);
}

async function* rasterise(frames: string[]) {
    let pixels: Buffer | undefined;
    for (const [index, svg] of frames.entries()) {
        if (!pixels || svg !== frames[index - 1]) pixels = await sharp(Buffer.from(svg)).raw().toBuffer();
        yield pixels;
    }
}

/** One thread and no version tags, so that unchanged poses give the same bytes again. */
export async function writeVideo(file: string, size: Size, frames: string[]): Promise<void> {
    const options = [
        `-y -v error -f rawvideo -pix_fmt rgba -s ${size.width}x${size.height} -r ${FRAME_RATE} -i -`,
        "-vf scale=out_color_matrix=bt709,format=yuv420p",
        "-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1",
        "-c:v libx264 -profile:v high -level 3.1 -preset medium -tune animation -crf 24 -threads 1",
        "-an -fflags +bitexact -movflags +faststart",
    ].flatMap((group) => group.split(" "));
    const ffmpeg = spawn("ffmpeg", [...options, file], { stdio: ["pipe", "inherit", "inherit"] });
    const [[code]] = await Promise.all([once(ffmpeg, "close"), pipeline(rasterise(frames), ffmpeg.stdin)]);
    if (code !== 0) throw new Error(`ffmpeg could not write ${file}.`);
}
