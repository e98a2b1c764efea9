// Draws the starter recipes' pictures and the badges: npm run art
import { mkdir } from "node:fs/promises";
import sharp, { type Sharp } from "sharp";
import { fixturePath, readFixture, readRecipes } from "../nutrition/recipe_files";
import { badgePicture, type Badge } from "./badge_picture";
import { recipePicture, type RecipeArt } from "./recipe_picture";

async function save(image: Sharp, folder: string, slug: string, quality: number): Promise<void> {
    await mkdir(fixturePath(`media/${folder}`), { recursive: true });
    await image.jpeg({ quality, mozjpeg: true }).toFile(fixturePath(`media/${folder}/${slug}.jpg`));
}

const artBySlug = readFixture<Record<string, RecipeArt>>("art.json");

for (const { slug, dishType } of readRecipes()) {
    const art = artBySlug[slug];
    if (!art) throw new Error(`art.json has no entry for "${slug}".`);
    await save(sharp(recipePicture(dishType, art)), "recipes", slug, 70);
}

for (const badge of readFixture<Badge[]>("achievements.json")) {
    await save(await badgePicture(badge), "badges", badge.slug, 92);
}
