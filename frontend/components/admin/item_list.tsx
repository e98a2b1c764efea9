import type { Edited } from "@fitness/core/contract/admin";
import { nameOf } from "@fitness/core/content/editing/library";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { Divider } from "react-native-paper";
import { EmptyState } from "@/components/general/empty_state";
import { Row } from "@/components/general/row";
import { TextField } from "@/components/general/text_field";

type Props = {
    items: Edited[];
    detailOf?: (item: Edited) => string | undefined;
    onPress: (item: Edited) => void;
};

const Hairline = () => <Divider bold />;

/** Searchable by name and detail. It scrolls by itself. */
export function ItemList({ items, detailOf, onPress }: Props) {
    const { t } = useTranslation("admin");
    const [search, setSearch] = useState("");
    const words = search.toLowerCase().split(/\s+/);
    const rows = items
        .map((item) => ({
            item,
            label: nameOf(item),
            detail: [t(item.published ? "published" : "draft"), detailOf?.(item)].filter(Boolean).join(" · "),
        }))
        .filter(({ label, detail }) =>
            words.every((word) => `${label} ${detail}`.toLowerCase().includes(word)),
        );
    return (
        <>
            <TextField
                hideLabel
                label={t("search")}
                placeholder={t("search")}
                keypad="search"
                value={search}
                onChangeText={setSearch}
            />
            <FlatList
                data={rows}
                keyExtractor={({ item }) => item.id}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={15}
                ItemSeparatorComponent={Hairline}
                renderItem={({ item: { item, ...row } }) => (
                    <Row
                        {...row}
                        icon={item.published ? "circle-check" : "pen"}
                        iconColor={item.published ? "primary" : "muted"}
                        onPress={() => onPress(item)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon="magnifying-glass"
                        title={t(search ? "noMatch" : "empty")}
                        action={
                            search ? { label: t("clearSearch"), onPress: () => setSearch("") } : undefined
                        }
                    />
                }
            />
        </>
    );
}
