import fc from "fast-check";
import { expect, test } from "vitest";
import { recipeSearch } from "../../recipes/search";

const recipe = (title, names, rest = {}) => ({
    title,
    ingredients: names.map((name) => ({ name })),
    ...{ dishType: "lunch", difficulty: "easy", kcal: 400, timeMin: 20 },
    ...rest,
});
const RECIPES = [
    recipe("Tacos", ["jalapeño", "red onion", "black pepper"], { kcal: 401 }),
    recipe("Pasta", ["sun-dried tomato", "red pepper", "goat's cheese"], { timeMin: 21 }),
    recipe("Porridge", ["2% milk", "rolled oats"], { dishType: "breakfast" }),
    recipe("Oat soufflé", ["eggs"], { difficulty: "hard", kcal: 1_600, timeMin: 240 }),
];
const search = recipeSearch(RECIPES);
const titles = (filters) => search(filters).map((found) => found.title);

test.each([
    ["JALAPENO", ["Tacos"]],
    ["  jalapen\u0303o ", ["Tacos"]],
    ["sun-dried", ["Pasta"]],
    ["%", ["Porridge"]],
    ["(", []],
    ["_", []],
    [".*", []],
    ["goat’s", ["Pasta"]],
    ["SOUFFLE", ["Oat soufflé"]],
    ["red \u00a0pepper", ["Tacos", "Pasta"]],
    ["onion black", ["Tacos"]],
    ["onion tomato", []],
    ["dried sun", ["Pasta"]],
    ["breakfast oats", ["Porridge"]],
    ["pepper, onion,", ["Tacos"]],
    [" ", ["Tacos", "Pasta", "Porridge", "Oat soufflé"]],
])("searching %j finds %j", (text, found) => {
    expect(titles({ text })).toEqual(found);
});

test("filters include their ends and all apply at once", () => {
    expect(titles({ maxKcal: 400, maxTimeMin: 20, difficulty: "easy", text: "oat" })).toEqual(["Porridge"]);
    expect(titles({ minKcal: 401, maxKcal: 1_500 })).toEqual(["Tacos"]);
    expect(titles({ dishType: "breakfast" })).toEqual(["Porridge"]);
    expect(titles({ maxKcal: 0 })).toEqual([]);
});

test("any part of any ingredient's name finds its recipe", () => {
    const part = fc.string({ unit: "grapheme-ascii" });
    fc.assert(
        fc.property(part, part, part, (before, text, after) => {
            const only = [recipe("Dish", ["water", before + text + after])];
            expect(recipeSearch(only)({ text: text.toUpperCase() })).toEqual(only);
        }),
        { seed: 8 },
    );
});

const findsByName = (name, text) => recipeSearch([recipe("Dish", [name])])({ text }).length === 1;

test.each([
    ["tomato", "tomatoes"],
    ["blueberry", "blueberries"],
    ["cookie", "cookies"],
    ["peach", "peaches"],
    ["quiche", "quiches"],
    ["olive", "olives"],
    ["pie", "pies"],
    ["bay leaf", "bay leaves"],
    ["chilli", "chillies"],
    ["chilli", "chilies"],
    ["stir fry", "stir-fries"],
    ["yoghurt", "yogurt"],
    ["courgettes", "zucchini"],
    ["spring onion", "scallions"],
    ["turkey mince", "ground turkey"],
    ["chickpeas", "garbanzo beans"],
])("%j and %j find each other", (one, other) => {
    expect(findsByName(one, other)).toBe(true);
    expect(findsByName(other, one)).toBe(true);
});

test("a food's other name does not bring in what only sounds like it", () => {
    expect(findsByName("aubergine", "egg")).toBe(false);
    expect(findsByName("eggs", "eggplant")).toBe(false);
});

test("a hyphenated word is looked for whole", () => {
    expect(findsByName("sunflower seeds and dried apricots", "sun-dried")).toBe(false);
});
