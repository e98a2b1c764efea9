import type { Edited } from "@fitness/core/contract/admin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { ItemForm } from "./item_form";
import { NotLoaded } from "./not_loaded";
import { SECTIONS, type SectionName } from "./sections";
import { Choices, useItems } from "./use_items";

/** Fetches an item and all that its form can name, then opens the form. Without `id` the item is new. */
export function ItemEditor({ name, id }: { name: SectionName; id?: string }) {
    const { t } = useTranslation("admin");
    const { kind } = SECTIONS[name];
    const needs = {
        exercises: kind === "programs" || kind === "workouts" || kind === "exercises",
        programs: kind === "workouts",
        recipes: kind === "collections",
    };
    const own = useItems(kind, id !== undefined);
    const exercises = useItems("exercises", needs.exercises);
    const programs = useItems("programs", needs.programs);
    const recipes = useItems("recipes", needs.recipes);
    const awaited = [
        id && own,
        needs.exercises && exercises,
        needs.programs && programs,
        needs.recipes && recipes,
    ].find((list) => list && (list.fetching || !list.items));

    // Taken once, so that no later fetch can close the form or change what she is typing.
    const [opened, setOpened] = useState<{ item?: Edited }>();
    const item = own.items?.find((each) => each.id === id);
    if (!opened && !awaited && (item || !id)) setOpened({ item });

    if (!opened) {
        return (
            <Screen title={t(`section.${name}.${id ? "edit" : "new"}`)} back={`/profile/admin/${name}`}>
                {awaited ? <NotLoaded {...awaited} /> : <EmptyState icon="compass" title={t("gone")} />}
            </Screen>
        );
    }
    return (
        <Choices value={{ exercises: exercises.items, programs: programs.items, recipes: recipes.items }}>
            <ItemForm name={name} item={opened.item} />
        </Choices>
    );
}
