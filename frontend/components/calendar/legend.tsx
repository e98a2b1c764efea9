import { MARKS, marksOf, type CalendarDay, type Mark } from "@fitness/core/calendar/day";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { MarkBadge } from "@/components/schedule/mark_badge";

const ALWAYS: readonly Mark[] = ["planned", "done", "missed"];

/** The rarer marks are explained only in a month that has them. Days spell theirs out to a screen reader. */
export function Legend({ days }: { days: readonly CalendarDay[] }) {
    const { t } = useTranslation("calendar");
    const shown = new Set([...ALWAYS, ...days.flatMap(marksOf)]);
    return (
        <View aria-hidden style={styles.legend}>
            {MARKS.filter((mark) => shown.has(mark)).map((mark) => (
                <View key={mark} style={styles.entry}>
                    <MarkBadge mark={mark} size={18} />
                    <Text variant="small">{t(`legend.${mark}`)}</Text>
                </View>
            ))}
            <View style={styles.entry}>
                <Icon name="fire" size={11} color="primary" />
                <Text variant="small">{t("legend.goal")}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        columnGap: spacing.md,
        rowGap: spacing.xs,
    },
    entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
