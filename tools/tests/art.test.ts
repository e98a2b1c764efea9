import { readdirSync } from "node:fs";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { recipePicture } from "../art/recipe_picture";
import { fixturePath, readFixture, readRecipes } from "../nutrition/recipe_files";

const recipes = readRecipes();

describe("the starter pictures", () => {
    it.each([
        ["recipes", 640, 480, recipes],
        ["badges", 192, 192, readFixture("achievements.json")],
    ])("in media/%s are one %i x %i JPEG for each entry", async (folder, width, height, entries) => {
        const files = readdirSync(fixturePath(`media/${folder}`));
        expect(new Set(files)).toEqual(new Set(entries.map(({ slug }) => `${slug}.jpg`)));
        for (const file of files) {
            const metadata = await sharp(fixturePath(`media/${folder}/${file}`)).metadata();
            expect(metadata, file).toMatchObject({ format: "jpeg", width, height });
        }
    });

    it("are drawn differently for every recipe", () => {
        const art = readFixture("art.json");
        const drawings = recipes.map(({ slug, dishType }) => recipePicture(dishType, art[slug]).toString());
        expect(new Set(drawings).size).toBe(recipes.length);
        expect(drawings.filter((svg) => /NaN|undefined/.test(svg))).toEqual([]);
    });

    it.each([
        ["goblet", { vessel: "goblet" }],
        ["mauve", { layers: ["3 mauve leaf"] }],
        ["twig", { layers: ["3 green twig"] }],
        ["turnip", { icons: ["turnip"] }],
    ])("refuse the unknown name %s", (name, change) => {
        expect(() => recipePicture("lunch", { vessel: "bowl", layers: [], icons: [], ...change })).toThrow(
            name,
        );
    });
});
