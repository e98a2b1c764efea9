import { createRequire } from "node:module";
import type { METRICS } from "@fitness/core/content_kinds";
import sharp, { type Sharp } from "sharp";
import { lighter } from "./colours";
import { circle, emoji, picture, place } from "./svg";

export type Badge = { slug: string; metric: (typeof METRICS)[number]; threshold: number };

const SIZE = 192;
const FONT_FILE = createRequire(import.meta.url).resolve(
    "@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf",
);

const LOOKS: Record<Badge["metric"], { icon: string; colour: string }> = {
    workouts: { icon: "flexed-biceps", colour: "#008080" },
    streak: { icon: "fire", colour: "#8C2350" },
    points: { icon: "star", colour: "#3552C4" },
    weighIns: { icon: "balance-scale", colour: "#5E4491" },
};

/** The metric's emblem above the number to reach, all within the circle that the app crops to. */
export async function badgePicture({ metric, threshold }: Badge): Promise<Sharp> {
    const { icon, colour } = LOOKS[metric];
    const medal = picture(
        SIZE,
        SIZE,
        lighter(colour, 0.55),
        circle(86, colour) + place(emoji(icon, 78), 0, -29),
    );
    const { data, info } = await sharp({
        text: {
            text: `<span foreground="white">${threshold.toLocaleString("en-GB")}</span>`,
            font: `Inter ExtraBold ${threshold < 1000 ? 50 : 38}`,
            fontfile: FONT_FILE,
            rgba: true,
        },
    })
        .png()
        .toBuffer({ resolveWithObject: true });
    return sharp(medal).composite([{ input: data, left: Math.round((SIZE - info.width) / 2), top: 116 }]);
}
