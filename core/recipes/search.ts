import type { Recipe } from "../contract/content";
import { withUsualNames } from "./other_names";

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

/** "sun-dried" stays one word of a search, and also finds "sun dried". */
const unhyphenated = (text: string) => text.replaceAll("-", " ");

/** Holds its words both as written and by their usual names, so that a word half typed still matches. */
function searchedText({ title, ingredients, dishType }: Recipe): string {
    const written = plain([title, dishType, ...ingredients.map((ingredient) => ingredient.name)].join(","));
    return unhyphenated(`${written},${withUsualNames(written)}`);
}

/** What to look for, so that a word's singular and its plural find the same recipes. */
function formsOf(word: string): string[] {
    const beforeY = /^(.+[^aeiou])(y|ies?)$/.exec(word)?.[1];
    if (beforeY) return [`${beforeY}y`, `${beforeY}ie`];
    return [word.replace(/^(.{2,}(?:o|ch|sh|ss|x))es$|^(.{2,}[^s])s$/, "$1$2")];
}

/**
 * Prepares recipes once for any number of searches. Each word of the text, in any order, must be part of
 * a recipe's title, of an ingredient's name or of its dish type.
 */
export function recipeSearch(recipes: readonly Recipe[]): (filters: RecipeFilters) => Recipe[] {
    const texts: string[] = [];
    return ({ text = "", dishType, difficulty, minKcal = 0, maxKcal = Infinity, maxTimeMin = Infinity }) => {
        const words = withUsualNames(plain(text))
            .split(/[ ,]/)
            .filter(Boolean)
            .map(unhyphenated)
            .map(formsOf);
        return recipes.filter(
            (recipe, place) =>
                (!dishType || recipe.dishType === dishType) &&
                (!difficulty || recipe.difficulty === difficulty) &&
                recipe.kcal >= minKcal &&
                recipe.kcal <= maxKcal &&
                recipe.timeMin <= maxTimeMin &&
                words.every((forms) =>
                    forms.some((form) => (texts[place] ??= searchedText(recipe)).includes(form)),
                ),
        );
    };
}
