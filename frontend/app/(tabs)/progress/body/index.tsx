import { byTime } from "@fitness/core/time/dates";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { ChartCard } from "@/components/body/chart_card";
import { EntryRow } from "@/components/body/entry_row";
import { ScreenList } from "@/components/general/screen_list";
import { Button } from "@/components/general/button";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useHasAccess, useRows } from "@/state/hooks";

const Hairline = () => <Divider bold />;

export default function Body() {
    const { t } = useTranslation("body");
    const entries = useRows("bodyEntries");
    const newestFirst = useMemo(() => [...entries].sort(byTime((entry) => entry.date)).reverse(), [entries]);
    const add = useHasAccess()
        ? { label: t("entry.add"), onPress: () => router.push("/progress/body/entry") }
        : undefined;

    if (entries.length === 0) {
        return (
            <Screen title={t("title")} back="/progress">
                <EmptyState
                    icon="weight-scale"
                    title={t("empty.title")}
                    message={t("empty.message")}
                    action={add}
                />
            </Screen>
        );
    }
    return (
        <Screen title={t("title")} back="/progress" scroll={false} footer={add && <Button {...add} />}>
            <ScreenList
                data={newestFirst}
                keyExtractor={(entry) => entry.date}
                renderItem={({ item }) => <EntryRow entry={item} />}
                ItemSeparatorComponent={Hairline}
                ListHeaderComponent={
                    <>
                        <ChartCard entries={entries} />
                        <Text variant="subheading">{t("entries")}</Text>
                    </>
                }
            />
        </Screen>
    );
}
