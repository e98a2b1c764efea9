import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { DIFFICULTIES, DISH_TYPES } from "@fitness/core/content_kinds";
import type { Ingredient, Nutrition } from "./estimate";

export type RecipeFixture = Nutrition & {
    slug: string;
    title: string;
    dishType: (typeof DISH_TYPES)[number];
    timeMin: number;
    difficulty: (typeof DIFFICULTIES)[number];
    servings: number;
    ingredients: Ingredient[];
    steps: string[];
};

const FIXTURES = fileURLToPath(new URL("../../backend/fixtures/", import.meta.url));

export const fixturePath = (name: string): string => join(FIXTURES, name);

export const readFixture = <T>(name: string): T => JSON.parse(readFileSync(fixturePath(name), "utf8")) as T;

export const recipeFiles = (): string[] =>
    readdirSync(fixturePath("recipes")).map((file) => `recipes/${file}`);

export const readRecipes = (): RecipeFixture[] =>
    recipeFiles().flatMap((file) => readFixture<RecipeFixture[]>(file));
