export type Nutrition = { kcal: number; proteinG: number; fatG: number; carbsG: number };

export type Ingredient = { name: string; qty: number; unit: string };

export type Food = {
    /** The singular and, for a counted food, the plural. */
    names: string[];
    /** Typical values for the edible part. Carbohydrate leaves out fibre, as on a UK label. */
    per100g: Nutrition;
    /** Grams in one "ml", one counted item ("each") or one of another unit, such as "clove". */
    gramsPer?: Record<string, number>;
};

const SPOON_ML: Record<string, number> = { tsp: 5, tbsp: 15 };

function grams({ name, qty, unit }: Ingredient, food: Food): number {
    if (unit === "g") return qty;
    const spoonMl = SPOON_ML[unit];
    const measure = spoonMl ? "ml" : unit || "each";
    const weight = food.gramsPer?.[measure];
    if (weight === undefined)
        throw new Error(`The nutrition table has no "${measure}" weight for "${name}".`);
    return qty * (spoonMl ?? 1) * weight;
}

/** Whole kcal, and macros to 0.1 g. Everything listed counts as eaten, marinades included. */
export function estimatePerServing(
    recipe: { ingredients: Ingredient[]; servings: number },
    foods: Food[],
): Nutrition {
    const portions = recipe.ingredients.map((ingredient) => {
        const food = foods.find(({ names }) => names.includes(ingredient.name));
        if (!food) throw new Error(`The nutrition table has no "${ingredient.name}".`);
        return { per100g: food.per100g, weight: grams(ingredient, food) / recipe.servings };
    });
    const total = (nutrient: keyof Nutrition) =>
        portions.reduce((sum, { per100g, weight }) => sum + (per100g[nutrient] * weight) / 100, 0);
    const toTenth = (value: number) => Math.round(value * 10) / 10;

    return {
        kcal: Math.round(total("kcal")),
        proteinG: toTenth(total("proteinG")),
        fatG: toTenth(total("fatG")),
        carbsG: toTenth(total("carbsG")),
    };
}
