import type { Figure } from "../drawing/figures";
import { CLIP_TINT } from "../drawing/palette";
import { boundsOf, inRoom, inset, motionOf, picture, skeletonsOf, type Size } from "../drawing/stage";
import { box, stroke, xy } from "../drawing/svg";
import { drawWoman } from "../drawing/woman";
import { sample } from "../figure/motion";
import { spineAngle, spinePoint, type Skeleton } from "../figure/skeleton";
import { between, direction, move, type Vector } from "../figure/vector";
import type { Scene } from "./lessons";

export const LESSON_SIZE: Size = { width: 640, height: 480 };

/** Captions go on top, where a player's controls do not cover them. */
const CAPTION_HEIGHT = 124;
const CAPTION_INK = "#3A3335";
const GUIDE_GAP = 18;

const TONES: Record<Scene["tone"], { colour: string; mark: string }> = {
    step: { colour: "#008080", mark: "" },
    mistake: { colour: "#C62828", mark: "✗ " },
    fix: { colour: "#1B7F3B", mark: "✓ " },
};

const text = (words: string, y: number, size: number, weight: number, colour: string) =>
    `<text x="${LESSON_SIZE.width / 2}" y="${y}" text-anchor="middle" font-family="Inter, sans-serif" ` +
    `font-size="${size}" font-weight="${weight}" fill="${colour}">${words}</text>`;

function drawCaption({ tone, label, caption }: Scene): string {
    const { colour, mark } = TONES[tone];
    const firstLine = caption.length === 1 ? 86 : 73;
    return [
        box(0, 0, LESSON_SIZE.width, CAPTION_HEIGHT, 0, "#FFFFFF"),
        text(mark + label, 37, 24, 700, colour),
        ...caption.map((line, index) => text(line, firstLine + index * 33, 27, 500, CAPTION_INK)),
    ].join("");
}

/** A line beside the part in focus, which makes its shape plain. */
function guideLine({ trunk, leg: [leg] }: Skeleton, focus: Scene["focus"]): Vector[] {
    const back = Array.from({ length: 11 }, (_, index) =>
        move(spinePoint(trunk, index / 10), direction(spineAngle(trunk, index / 10) - 90), GUIDE_GAP),
    );
    switch (focus) {
        case "back":
            return back;
        case "whole body":
            return [move(leg.end, direction(-10), GUIDE_GAP), ...back];
        case "shins":
            return [leg.middle, between(leg.middle, leg.end, 0.85)].map((point) =>
                move(point, direction(90), 9),
            );
        case "heels":
            return Array.from({ length: 37 }, (_, index) => move(leg.end, direction(index * 10), 15));
        case undefined:
            return [];
    }
}

export function framesOf(scenes: Scene[], figure: Figure, frameRate: number): string[] {
    const room = inset({ ...LESSON_SIZE, height: LESSON_SIZE.height - CAPTION_HEIGHT }, 0.07);
    const bounds = boundsOf(
        scenes.flatMap(({ movement }) => skeletonsOf(movement)),
        figure,
    );
    return scenes.flatMap((scene) => {
        const motion = motionOf(scene.movement);
        return sample(motion, Math.round(motion.seconds * frameRate)).map(({ skeleton }) => {
            const line = guideLine(skeleton, scene.focus).map(xy).join("L");
            const guide = line && stroke(`M${line}`, 2.2, TONES[scene.tone].colour);
            const woman = inRoom(room, bounds, CLIP_TINT, drawWoman(skeleton, {}, figure) + guide);
            const below = `<g transform="translate(0 ${CAPTION_HEIGHT})">${woman}</g>`;
            return picture(LESSON_SIZE, CLIP_TINT, below + drawCaption(scene));
        });
    });
}
