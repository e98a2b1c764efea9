import { MEASURE_NAMES, unitOfMeasure } from "@fitness/core/body/measures";
import type { BodyEntry } from "@fitness/core/contract/body";
import type { UnitSystem } from "@fitness/core/units";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ask } from "@/util/ask";
import { IconButton } from "@/components/general/icon_button";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { i18n } from "@/locales/i18n";
import { useAccount, useHasAccess, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate, formatQuantity } from "@/util/format";

/** Such as "62.5 kg · Waist 70 cm". */
export function describeFigures(entry: BodyEntry, system: UnitSystem): string {
    return MEASURE_NAMES.flatMap((measure) => {
        const value = entry[measure];
        if (value === null) return [];
        const figure = formatQuantity(value, unitOfMeasure(measure, system));
        return measure === "weightKg" ? figure : `${i18n.t(`body:measure.${measure}`)} ${figure}`;
    }).join(" · ");
}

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
