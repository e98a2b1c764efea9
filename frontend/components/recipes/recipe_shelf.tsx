import type { Recipe } from "@fitness/core/contract/content";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Screen } from "@/components/general/screen";
import { useRecipeLookup } from "./collections";
import { NotLoaded } from "./not_loaded";
import { PublishedList } from "./published_list";
import { RecipeCard } from "./recipe_card";

type Props = {
    title: string;
    recipeIds: readonly string[];
    empty: ReactElement;
    right?: ReactNode;
    actionFor?: (recipe: Recipe) => ReactNode;
};

/** The screen of her favourites, or of one collection. */
export function RecipeShelf({ title, recipeIds, empty, right, actionFor }: Props) {
    const { t } = useTranslation("recipes");
    const { recipesOf, error } = useRecipeLookup();
    const recipes = recipesOf?.(recipeIds);
    const subtitle = recipes?.length ? t("count", { count: recipes.length }) : undefined;
    const missing = recipes ? recipeIds.length - recipes.length : 0;
    const whenEmpty = missing > 0 ? null : empty;
    return (
        <Screen title={title} subtitle={subtitle} back="/explore" right={right} scroll={false}>
            <PublishedList
                data={recipes}
                renderItem={({ item }) => <RecipeCard recipe={item} action={actionFor?.(item)} />}
                ListHeaderComponent={
                    missing > 0 ? <Banner message={t("takenDown", { count: missing })} /> : null
                }
                ListEmptyComponent={recipes ? whenEmpty : <NotLoaded error={error} />}
            />
        </Screen>
    );
}
