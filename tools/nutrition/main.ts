// Rewrites each starter recipe's nutrition from its ingredients: npm run nutrition
import { writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";
import { estimatePerServing, type Food } from "./estimate";
import { fixturePath, readFixture, recipeFiles, type RecipeFixture } from "./recipe_files";

const foods = readFixture<Food[]>("nutrition.json");

for (const file of recipeFiles()) {
    const recipes = readFixture<RecipeFixture[]>(file).map((recipe) => ({
        ...recipe,
        ...estimatePerServing(recipe, foods),
    }));
    const filepath = fixturePath(file);
    const style = await resolveConfig(filepath);
    await writeFile(filepath, await format(JSON.stringify(recipes), { ...style, filepath }));
    console.log(`${file}: ${recipes.length} recipes`);
}
