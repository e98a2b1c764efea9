import { DIFFICULTIES, DISH_TYPES } from "@fitness/core/content_kinds";
import { describe, expect, it } from "vitest";
import { readFixture, readRecipes } from "../nutrition/recipe_files";

const recipes = readRecipes();
const distinct = (key) => new Set(recipes.map((recipe) => recipe[key]));
const uses = (recipe, pattern) => recipe.ingredients.some(({ name }) => pattern.test(name));
const method = (recipe) => recipe.steps.join(" ").toLowerCase();

describe("the starter recipes", () => {
    it("number at least 110, over every dish type and difficulty", () => {
        expect(recipes.length).toBeGreaterThanOrEqual(110);
        expect(distinct("slug").size).toBe(recipes.length);
        expect(distinct("dishType")).toEqual(new Set(DISH_TYPES));
        expect(distinct("difficulty")).toEqual(new Set(DIFFICULTIES));
    });

    it("fit the time filter's 5 to 180 minutes, and outlast their longest step", () => {
        for (const recipe of recipes) {
            const waits = [...method(recipe).matchAll(/(\d+) minutes/g)].map((match) => Number(match[1]));
            expect(recipe.timeMin, recipe.slug).toBeGreaterThanOrEqual(Math.max(5, ...waits));
            expect(recipe.timeMin, recipe.slug).toBeLessThanOrEqual(180);
        }
    });

    it("mention every ingredient in the steps", () => {
        const shortNames = { Gruyère: "cheese", Cheddar: "cheese", "sunflower seeds": "seed" };
        const unused = recipes.flatMap((recipe) =>
            recipe.ingredients
                .filter(({ name }) => {
                    const words = `${name} ${shortNames[name] ?? ""}`.toLowerCase().match(/[\p{L}-]{3,}/gu);
                    return !words.some((word) => method(recipe).includes(word.replace(/e?s$/, "")));
                })
                .map(({ name }) => `${recipe.slug}: ${name}`),
        );
        expect(unused).toEqual([]);
    });

    it("give a temperature whenever they use the oven", () => {
        const baked = recipes.filter((recipe) => /the oven|\bbake\b/.test(method(recipe)));
        expect(baked.filter((recipe) => !/\d+°c \(\d+°c fan\)/.test(method(recipe)))).toEqual([]);
    });

    it("hold oat recipes on both sides of each filter: 400 kcal, 20 minutes, easy", () => {
        const oats = recipes.filter((recipe) => uses(recipe, /oat/));
        const limits = [(r) => r.kcal <= 400, (r) => r.timeMin <= 20, (r) => r.difficulty === "easy"];
        expect(oats.filter((recipe) => limits.every((within) => within(recipe))).length).toBeGreaterThan(3);
        for (const within of limits) expect(oats.every(within)).toBe(false);
    });

    it.each([
        ["jalapeño", 1],
        ["sun-dried", 1],
        ["%", 1],
        ["(", 0],
    ])("have '%s' in the title or ingredients of %i", (term, count) => {
        const texts = recipes.map(
            ({ title, ingredients }) => title + ingredients.map(({ name }) => name).join(),
        );
        expect(texts.filter((text) => text.includes(term))).toHaveLength(count);
    });
});

describe("the editorial collections", () => {
    const ANIMAL =
        /chicken|beef|steak|lamb|pork|turkey|fish|dashi|salmon|tuna|cod|haddock|trout|mackerel|sardine|anchov|prawn|mussel|oyster|egg|honey|skimmed|2%|yoghurt|cream|^butter$|ghee|cheese|feta|halloumi|ricotta|mozzarella|Parmesan|Cheddar|Gruyère/;
    const promises = {
        "breakfast-in-15-minutes": (r) => r.dishType === "breakfast" && r.timeMin <= 15,
        "dinner-in-30-minutes": (r) => r.dishType === "dinner" && r.timeMin <= 30,
        "30-g-of-protein-or-more": (r) => r.proteinG >= 30,
        "vegan-lunches-and-dinners": (r) => ["lunch", "dinner"].includes(r.dishType) && !uses(r, ANIMAL),
        "no-cooking-needed": (r) =>
            !/\b(heat|boil|simmer|fry|bake|roast|grill|toast|melt|warm)/.test(method(r)),
        "soups-and-stews": (r) => uses(r, /stock|dashi|tinned tomatoes|coconut milk/),
        "snacks-under-200-kcal": (r) => r.dishType === "snack" && r.kcal < 200,
        "weekend-projects": (r) => r.timeMin >= 50 && r.difficulty !== "easy",
    };

    it.each(readFixture("collections.json"))("$title is true of its recipes", (collection) => {
        const fitting = recipes.filter(promises[collection.slug]).map(({ slug }) => slug);
        expect(fitting).toEqual(expect.arrayContaining(collection.recipes));
        expect(new Set(collection.recipes).size).toBe(collection.recipes.length);
        expect(collection.recipes.length).toBeGreaterThanOrEqual(6);
    });
});
