import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { NotAvailable } from "@/components/recipes/not_available";
import { OwnCollection } from "@/components/recipes/own_collection";
import { usePublished } from "@/components/recipes/published";
import { RecipeShelf } from "@/components/recipes/recipe_shelf";
import { useRows } from "@/state/hooks";

export default function CollectionScreen() {
    const { t } = useTranslation("recipes");
    const { id } = useLocalSearchParams<{ id: string }>();
    const own = useRows("collections").find((collection) => collection.id === id);
    const published = usePublished("GET /editorial-collections");
    if (own) return <OwnCollection {...own} />;

    const editorial = published.items?.find((collection) => collection.id === id);
    if (!editorial)
        return (
            <NotAvailable
                {...published}
                title={t("collections.missing")}
                message={t("collections.missingHelp")}
            />
        );
    return (
        <RecipeShelf
            title={editorial.title}
            recipeIds={editorial.recipeIds}
            empty={<EmptyState icon="folder-open" title={t("collections.empty")} />}
        />
    );
}
