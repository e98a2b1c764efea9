import { describe, expect, it } from "vitest";
import { estimatePerServing } from "../nutrition/estimate";
import { readFixture, readRecipes } from "../nutrition/recipe_files";

const foods = readFixture("nutrition.json");
const recipes = readRecipes();
const kcalFromMacros = ({ proteinG, fatG, carbsG }) => 4 * proteinG + 9 * fatG + 4 * carbsG;

describe("estimatePerServing", () => {
    const table = [
        {
            names: ["bean", "beans"],
            per100g: { kcal: 200, proteinG: 10, fatG: 5, carbsG: 30 },
            gramsPer: { ml: 0.8, each: 50, clove: 3 },
        },
    ];
    const estimate = (qty, unit, name = "beans") =>
        estimatePerServing({ ingredients: [{ name, qty, unit }], servings: 1 }, table);

    it.each([
        [150, "g", 300],
        [100, "ml", 160],
        [0.5, "tsp", 4],
        [2, "tbsp", 48],
        [3, "", 300],
        [2, "clove", 12],
    ])("weighs %s '%s' as %s kcal", (qty, unit, kcal) => {
        expect(estimate(qty, unit).kcal).toBe(kcal);
    });

    it("adds the ingredients, shares them between the servings and rounds last", () => {
        const ingredients = [
            { name: "bean", qty: 1, unit: "" },
            { name: "beans", qty: 50, unit: "g" },
        ];
        expect(estimatePerServing({ ingredients, servings: 3 }, table)).toEqual({
            kcal: 67,
            proteinG: 3.3,
            fatG: 1.7,
            carbsG: 10,
        });
    });

    it("names an ingredient or a unit that the table lacks", () => {
        expect(() => estimate(1, "g", "kelp")).toThrow('no "kelp"');
        expect(() => estimate(1, "slice")).toThrow('no "slice" weight for "beans"');
    });
});

describe("the starter recipes' nutrition", () => {
    it("equals what the ingredients give", () => {
        for (const recipe of recipes) expect(recipe).toMatchObject(estimatePerServing(recipe, foods));
    });

    // Fibre has energy but is not in the carbohydrate, so the two never agree exactly.
    it("has energy within 10% of 4/9/4 of the macros", () => {
        for (const recipe of recipes) {
            expect(Math.abs(kcalFromMacros(recipe) / recipe.kcal - 1), recipe.slug).toBeLessThan(0.1);
        }
    });

    it("stays between 50 and 700 kcal a serving", () => {
        expect(recipes.filter(({ kcal }) => kcal < 50 || kcal > 700)).toEqual([]);
    });

    it("comes from a table that lists each food once, with at most 100 g of macros in 100 g", () => {
        const names = foods.flatMap((food) => food.names);
        expect(new Set(names).size).toBe(names.length);
        expect(foods.filter(({ per100g: n }) => n.proteinG + n.fatG + n.carbsG > 100)).toEqual([]);
    });
});
