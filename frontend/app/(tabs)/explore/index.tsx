import type { RecipeFilters } from "@fitness/core/recipes/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshButton } from "@/components/general/refresh_button";
import { Screen } from "@/components/general/screen";
import { Segments } from "@/components/general/segments";
import { LibraryList } from "@/components/library/library_list";
import { CollectionShelves } from "@/components/recipes/collection_shelves";
import { usePublishedRefresh } from "@/components/recipes/published";
import { RecipeFinder } from "@/components/recipes/recipe_finder";

const SECTIONS = ["recipes", "collections", "library"] as const;

export default function Explore() {
    const { t } = useTranslation(["recipes", "common"]);
    const [section, setSection] = useState<(typeof SECTIONS)[number]>("recipes");
    const [filters, setFilters] = useState<RecipeFilters>({});
    const { refreshing, onRefresh } = usePublishedRefresh();
    return (
        <Screen
            title={t("common:tabs.explore")}
            right={<RefreshButton refreshing={refreshing} onRefresh={onRefresh} />}
            scroll={false}
        >
            <Segments
                label={t("sections.label")}
                options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
                value={section}
                onChange={setSection}
            />
            {section === "recipes" && <RecipeFinder filters={filters} onChange={setFilters} />}
            {section === "collections" && <CollectionShelves />}
            {section === "library" && <LibraryList />}
        </Screen>
    );
}
