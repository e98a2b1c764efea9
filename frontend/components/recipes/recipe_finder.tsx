import { DISH_TYPES } from "@fitness/core/content_kinds";
import type { Recipe } from "@fitness/core/contract/content";
import { recipeSearch, type RecipeFilters } from "@fitness/core/recipes/search";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { EmptyState } from "@/components/general/empty_state";
import { Text } from "@/components/general/text";
import { TextField } from "@/components/general/text_field";
import { spacing } from "@/styles/theme";
import { FilterPanel } from "./filter_panel";
import { NotLoaded } from "./not_loaded";
import { usePublished } from "./published";
import { PublishedList } from "./published_list";
import { RecipeCard } from "./recipe_card";

type Props = { filters: RecipeFilters; onChange: (filters: RecipeFilters) => void };

const drawRecipe = ({ item }: { item: Recipe }) => <RecipeCard recipe={item} />;
const countSet = (values: unknown[]) => values.filter((value) => value !== undefined && value !== "").length;

export function RecipeFinder({ filters, onChange }: Props) {
    const { t } = useTranslation("recipes");
    const { items, error } = usePublished("GET /recipes");
    const [unfolded, setUnfolded] = useState(false);
    const search = useMemo(() => recipeSearch(items ?? []), [items]);
    // The field keeps up with her typing, and the list follows.
    const applied = useDeferredValue(filters);
    const found = useMemo(() => search(applied), [search, applied]);
    if (!items) return <NotLoaded error={error} />;

    const { text = "", dishType = "any", ...inPanel } = filters;
    const on = countSet(Object.values(inPanel));
    const change = (changed: RecipeFilters) => onChange({ ...filters, ...changed });
    const clear = { label: t("search.clear"), onPress: () => onChange({}) };

    const controls = (
        <View style={styles.controls}>
            <View style={styles.line}>
                <View style={styles.field}>
                    <TextField
                        label={t("search.label")}
                        hideLabel
                        placeholder={t("search.placeholder")}
                        keypad="search"
                        value={text}
                        onChangeText={(typed) => change({ text: typed })}
                    />
                </View>
                <Button
                    variant="outline"
                    icon={unfolded ? "chevron-up" : "sliders"}
                    label={on > 0 ? t("search.filtersOn", { on }) : t("search.filters")}
                    aria-expanded={unfolded}
                    style={styles.filters}
                    onPress={() => setUnfolded(!unfolded)}
                />
            </View>
            {unfolded && <FilterPanel filters={filters} onChange={change} />}
            <ChipGroup
                label={t("dishType.label")}
                layout="scroll"
                options={(["any", ...DISH_TYPES] as const).map((value) => ({
                    value,
                    label: t(`dishType.${value}`),
                }))}
                value={dishType}
                onChange={(value) => change({ dishType: value === "any" ? undefined : value })}
            />
            {found.length > 0 && (
                <View style={styles.line}>
                    <Text variant="caption" aria-live="polite">
                        {t("count", { count: found.length })}
                    </Text>
                    {countSet(Object.values(filters)) > 0 && (
                        <Button variant="text" style={styles.clear} {...clear} />
                    )}
                </View>
            )}
        </View>
    );

    return (
        <PublishedList
            data={found}
            renderItem={drawRecipe}
            ListHeaderComponent={controls}
            ListEmptyComponent={
                <EmptyState
                    icon="magnifying-glass"
                    title={t("search.noMatch")}
                    message={t("search.noMatchHelp")}
                    action={clear}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.md },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.sm,
    },
    filters: { paddingHorizontal: spacing.md },
    field: { flexGrow: 1, flexBasis: 150 },
    // Its touch area overlaps the gaps, so that the list does not jump when it appears.
    clear: { minHeight: 44, marginVertical: -13, marginRight: -spacing.sm },
});
