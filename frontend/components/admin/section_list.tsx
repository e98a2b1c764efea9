import type { Edited } from "@fitness/core/contract/admin";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { ItemList } from "./item_list";
import { NotLoaded } from "./not_loaded";
import { SECTIONS, type SectionName } from "./sections";
import { useItems } from "./use_items";

export function SectionList({ name }: { name: SectionName }) {
    const { t } = useTranslation(["admin", "common"]);
    const { kind, holds = () => true } = SECTIONS[name];
    const { items, error, refresh } = useItems(kind);
    const programs = useItems("programs", kind === "workouts").items as Edited<"programs">[] | undefined;
    const open = (id: string) => router.push(`/profile/admin/${name}/${id}`);

    function detailOf(item: Edited): string | undefined {
        if ("programId" in item) {
            // A program repeats its workouts' titles from week to week.
            const program = programs?.find(({ id }) => id === item.programId);
            const place = program?.published ? "detail.place" : "detail.placeInDraft";
            return program && t(place, { program: program.title, day: item.order + 1 });
        }
        if ("level" in item) return `${t(`option.${item.type}`)} · ${t(`option.${item.level}`)}`;
        if ("dishType" in item) return t(`option.${item.dishType}`);
        if ("topic" in item) return t(`option.${item.topic}`);
        if ("metric" in item) return item.description;
        if ("recipeIds" in item) return t("detail.recipes", { count: item.recipeIds.length });
        return item.videoUrl ? undefined : t("detail.noClip");
    }

    return (
        <Screen
            title={t(`section.${name}.title`)}
            back="/profile/admin"
            scroll={false}
            banner={
                items && error ? (
                    <Banner
                        message={t("outOfDate")}
                        action={{ label: t("common:retry"), onPress: refresh }}
                    />
                ) : null
            }
            footer={<Button icon="plus" label={t(`section.${name}.new`)} onPress={() => open("new")} />}
        >
            {items ? (
                <ItemList items={items.filter(holds)} detailOf={detailOf} onPress={({ id }) => open(id)} />
            ) : (
                <NotLoaded error={error} refresh={refresh} />
            )}
        </Screen>
    );
}
