import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { AddToCollection } from "@/components/recipes/add_to_collection";
import { Heart } from "@/components/recipes/heart";
import { NotAvailable } from "@/components/recipes/not_available";
import { usePublished } from "@/components/recipes/published";
import { RecipeDetails } from "@/components/recipes/recipe_details";
import { RecipePicture } from "@/components/recipes/recipe_picture";

export default function RecipeScreen() {
    const { t } = useTranslation("recipes");
    const { id } = useLocalSearchParams<{ id: string }>();
    const published = usePublished("GET /recipes");
    const recipe = published.items?.find((each) => each.id === id);
    if (!recipe)
        return <NotAvailable {...published} title={t("recipe.missing")} message={t("recipe.missingHelp")} />;

    const about = t("recipe.about", {
        dishType: t(`dishType.${recipe.dishType}`),
        difficulty: t(`difficulty.${recipe.difficulty}`),
        timeMin: recipe.timeMin,
        servings: recipe.servings,
    });
    return (
        <Screen title={recipe.title} subtitle={about} back="/explore" right={<Heart recipe={recipe} />}>
            {recipe.imageUrl ? <RecipePicture url={recipe.imageUrl} style={{ aspectRatio: 4 / 3 }} /> : null}
            <AddToCollection recipeId={recipe.id} />
            <RecipeDetails recipe={recipe} />
        </Screen>
    );
}
