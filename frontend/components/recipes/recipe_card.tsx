import type { Recipe } from "@fitness/core/contract/content";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Heart } from "./heart";
import { ListCard } from "./list_card";

/** `action` takes the heart's place. */
export const RecipeCard = memo(function RecipeCard({
    recipe,
    action,
}: {
    recipe: Recipe;
    action?: ReactNode;
}) {
    const { t } = useTranslation("recipes");
    const { id, title, imageUrl, kcal, timeMin, difficulty } = recipe;
    return (
        <ListCard
            testID="recipe"
            title={title}
            detail={t("summary", { kcal, timeMin, difficulty: t(`difficulty.${difficulty}`) })}
            imageUrl={imageUrl}
            onPress={() => router.push(`/explore/recipes/${id}`)}
            action={action ?? <Heart recipe={recipe} />}
        />
    );
});
