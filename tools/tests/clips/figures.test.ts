import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { figureFor } from "../../clips/casting";
import { COVERS, drawCover } from "../../clips/covers";
import { FIGURES } from "../../clips/drawing/figures";
import { CLIP_TINT, TINTS } from "../../clips/drawing/palette";
import { drawThumbnail } from "../../clips/drawing/stage";
import { EXERCISES } from "../../clips/poses";
import { LESSONS } from "../../clips/technique/lessons";

const SCALE = 0.25;

/** Where a picture differs from its ground, in shares of its width and height. */
async function drawnPart(svg, background) {
    const small = await sharp(Buffer.from(svg), { density: 72 * SCALE })
        .png()
        .toBuffer({ resolveWithObject: true });
    const { info } = await sharp(small.data).trim({ background }).toBuffer({ resolveWithObject: true });
    return {
        left: -info.trimOffsetLeft / small.info.width,
        width: info.width / small.info.width,
        height: info.height / small.info.height,
    };
}

describe("the four figures", () => {
    it.each(Object.keys(FIGURES))(
        "gives the %s woman between a sixth and a third of the exercises",
        (name) => {
            const slugs = Object.keys(EXERCISES);
            const share = slugs.filter((slug) => figureFor(slug) === FIGURES[name]).length / slugs.length;
            expect(share).toBeGreaterThan(1 / 6);
            expect(share).toBeLessThan(1 / 3);
        },
    );

    it("has a different woman in each technique video", () => {
        const slugs = Object.keys(LESSONS);
        expect(new Set(slugs.map(figureFor)).size).toBe(slugs.length);
    });

    it("puts every woman on a cover", () => {
        const shown = new Set(Object.values(COVERS).map(([, , figure]) => figure));
        expect(shown).toEqual(new Set(Object.keys(FIGURES)));
    });
});

describe("framing", () => {
    it.each(Object.keys(EXERCISES))("fills the width or the height of the %s thumbnail", async (slug) => {
        const { width, height } = await drawnPart(
            drawThumbnail(EXERCISES[slug], figureFor(slug)),
            CLIP_TINT.ground,
        );
        expect(Math.max(width, height)).toBeGreaterThan(0.85);
    });

    it.each(Object.keys(COVERS))("leaves the left half of the %s cover empty", async (slug) => {
        const { left } = await drawnPart(drawCover(COVERS[slug]), TINTS[COVERS[slug][0]].ground);
        expect(left).toBeGreaterThanOrEqual(0.5);
    });
});
