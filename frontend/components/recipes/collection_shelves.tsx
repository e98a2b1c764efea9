import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IconName } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { useFavouriteIds, useOwnCollections, useRecipeLookup } from "./collections";
import { ListCard } from "./list_card";
import { NewCollection } from "./new_collection";
import { NotLoaded } from "./not_loaded";
import { usePublished } from "./published";
import { PublishedList } from "./published_list";

type Shelf = { id: string; title: string; recipeIds: string[]; icon?: IconName; href?: Href };

export function CollectionShelves() {
    const { t } = useTranslation("recipes");
    const { recipesOf, error } = useRecipeLookup();
    const editorial = usePublished("GET /editorial-collections");
    const own = useOwnCollections();
    const favourites: Shelf = {
        id: "favourites",
        title: t("favourites.title"),
        recipeIds: useFavouriteIds(),
        icon: "heart",
        href: "/explore/favourites",
    };
    if (!recipesOf) return <NotLoaded error={error} />;

    const card = ({ id, title, recipeIds, icon, href }: Shelf) => {
        const recipes = recipesOf(recipeIds);
        const missing = recipeIds.length - recipes.length;
        return (
            <ListCard
                key={id}
                title={title}
                detail={t(missing > 0 ? "countWithMissing" : "count", { count: recipes.length, missing })}
                icon={icon}
                imageUrl={recipes[0]?.imageUrl}
                onPress={() => router.push(href ?? `/explore/collections/${id}`)}
            />
        );
    };

    return (
        <PublishedList
            data={editorial.items}
            renderItem={({ item }) => card(item)}
            ListHeaderComponent={
                <View style={{ gap: spacing.md }}>
                    <Text variant="subheading">{t("collections.yours")}</Text>
                    {[favourites, ...own].map(card)}
                    <NewCollection />
                    {editorial.items?.length !== 0 && (
                        <Text variant="subheading" style={{ marginTop: spacing.sm }}>
                            {t("collections.ours")}
                        </Text>
                    )}
                </View>
            }
            ListEmptyComponent={editorial.items ? null : <NotLoaded error={editorial.error} />}
        />
    );
}
