import type { Recipe } from "../contract/content";

export const KCAL_FILTER = { min: 0, max: 1_500 };
export const TIME_FILTER = { min: 5, max: 180 };

/** What is left out does not narrow the search. Limits include their ends. */
export interface RecipeFilters {
    text?: string;
    dishType?: Recipe["dishType"];
    difficulty?: Recipe["difficulty"];
    minKcal?: number;
    maxKcal?: number;
    maxTimeMin?: number;
}

/** Drops what typing varies in: letter case, accents, runs of spaces, and a phone's curly quotes and dashes. */
function plain(text: string): string {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/[‘’]/g, "'")
        .replace(/[‐‑–—]/g, "-")
        .replace(/\s{2,}|[^\S ]/g, " ");
}

/** Commas part the phrases of a search, so no phrase can match across two names. */
const namesOf = ({ title, ingredients }: Recipe) =>
    plain([title, ...ingredients.map((ingredient) => ingredient.name)].join(","));

/**
 * Prepares recipes once for any number of searches. Each phrase of the text, as in "chicken, rice",
 * must be part of a recipe's title or of an ingredient's name.
 */
export function recipeSearch(recipes: readonly Recipe[]): (filters: RecipeFilters) => Recipe[] {
    const names: string[] = [];
    return ({ text = "", dishType, difficulty, minKcal = 0, maxKcal = Infinity, maxTimeMin = Infinity }) => {
        const phrases = plain(text)
            .split(",")
            .map((phrase) => phrase.trim())
            .filter(Boolean);
        return recipes.filter(
            (recipe, place) =>
                (!dishType || recipe.dishType === dishType) &&
                (!difficulty || recipe.difficulty === difficulty) &&
                recipe.kcal >= minKcal &&
                recipe.kcal <= maxKcal &&
                recipe.timeMin <= maxTimeMin &&
                phrases.every((phrase) => (names[place] ??= namesOf(recipe)).includes(phrase)),
        );
    };
}
