import { TOPICS } from "@fitness/core/content_kinds";
import type { Article } from "@fitness/core/contract/content";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/general/chip_group";
import { EmptyState } from "@/components/general/empty_state";
import type { IconName } from "@/components/general/icon";
import { ListCard } from "@/components/recipes/list_card";
import { NotLoaded } from "@/components/recipes/not_loaded";
import { usePublished } from "@/components/recipes/published";
import { PublishedList } from "@/components/recipes/published_list";
import { aboutArticle } from "./about_article";

const ICONS: Record<Article["topic"], IconName> = {
    training: "dumbbell",
    technique: "person",
    nutrition: "apple-whole",
    recovery: "moon",
    health: "heart-pulse",
};

export function LibraryList() {
    const { t } = useTranslation("library");
    const { items, error } = usePublished("GET /articles");
    const [topic, setTopic] = useState<Article["topic"] | "any">("any");
    if (!items) return <NotLoaded error={error} />;
    const showAll = topic === "any" ? undefined : { label: t("showAll"), onPress: () => setTopic("any") };
    return (
        <PublishedList
            data={items.filter((article) => topic === "any" || article.topic === topic)}
            renderItem={({ item }) => (
                <ListCard
                    testID="article"
                    title={item.title}
                    detail={aboutArticle(item)}
                    icon={item.videoUrl ? "play" : ICONS[item.topic]}
                    onPress={() => router.push(`/explore/articles/${item.id}`)}
                />
            )}
            ListHeaderComponent={
                <ChipGroup
                    label={t("topic.label")}
                    layout="scroll"
                    options={(["any", ...TOPICS] as const).map((value) => ({
                        value,
                        label: t(`topic.${value}`),
                    }))}
                    value={topic}
                    onChange={setTopic}
                />
            }
            ListEmptyComponent={<EmptyState icon="book-open" title={t("empty")} action={showAll} />}
        />
    );
}
