import type { PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";

export function MonthHeader({ month, onTurn }: { month: PlainDate; onTurn: (months: number) => void }) {
    const { t } = useTranslation("calendar");
    return (
        <View style={styles.header}>
            <IconButton icon="chevron-left" label={t("previousMonth")} onPress={() => onTurn(-1)} />
            {/* One line in every month, so that the grid never moves under a drag. */}
            <Text
                variant="heading"
                aria-level={1}
                aria-live="polite"
                center
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.title}
            >
                {formatDate(month, "month")}
            </Text>
            <IconButton icon="chevron-right" label={t("nextMonth")} onPress={() => onTurn(1)} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        marginHorizontal: -spacing.md,
        marginBottom: -spacing.xs,
    },
    title: { flex: 1 },
});
