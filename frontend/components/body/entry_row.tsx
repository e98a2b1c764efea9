import type { BodyEntry } from "@fitness/core/contract/body";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ask } from "@/util/ask";
import { IconButton } from "@/components/general/icon_button";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { useAccount, useHasAccess, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { describeFigures } from "./describe_figures";

export function EntryRow({ entry }: { entry: BodyEntry }) {
    const { t } = useTranslation(["body", "common"]);
    const account = useAccount();
    const hasAccess = useHasAccess();
    const figures = describeFigures(entry, useUser().unitSystem);
    const date = formatDate(entry.date, "withYear");

    async function remove() {
        const sure = await ask({
            title: t("entry.deleteTitle", { date }),
            message: figures,
            choices: [{ label: t("common:delete"), value: true, variant: "danger" }],
        });
        if (sure) await account.write("DELETE /body-entries/:date", { date: entry.date }).catch(showFailure);
    }

    return (
        <View style={{ flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm }}>
            <View accessible style={{ flex: 1 }}>
                <Text variant="caption">{date}</Text>
                <Text variant="strong">{figures}</Text>
                {entry.note ? <Text variant="caption">{entry.note}</Text> : null}
            </View>
            {hasAccess && (
                <IconButton
                    icon="pen"
                    size={15}
                    label={t("entry.editOn", { date })}
                    onPress={() => router.push(`/progress/body/entry?date=${entry.date}`)}
                />
            )}
            <IconButton
                icon="trash"
                size={15}
                color="muted"
                label={t("entry.deleteOn", { date })}
                onPress={remove}
            />
        </View>
    );
}
