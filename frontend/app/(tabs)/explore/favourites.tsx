import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { useFavouriteIds } from "@/components/recipes/collections";
import { RecipeShelf } from "@/components/recipes/recipe_shelf";

export default function Favourites() {
    const { t } = useTranslation("recipes");
    return (
        <RecipeShelf
            title={t("favourites.title")}
            recipeIds={useFavouriteIds()}
            empty={
                <EmptyState icon="heart" title={t("favourites.empty")} message={t("favourites.emptyHelp")} />
            }
        />
    );
}
