import { monthSlots, weeksUsed } from "@fitness/core/calendar/month";
import { DAY_LETTERS } from "@fitness/core/calendar/year";
import type { MonthRecord } from "@fitness/core/contract/endpoints/record";
import { endOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useToday, useUser } from "@/state/hooks";
import { radius, spacing, useTheme, type ColorName } from "@/styles/theme";
import { formatDate } from "@/util/format";

export const DAY_LOOKS = {
    workout: { color: "primary", opacity: 1 },
    stepGoal: { color: "primary", opacity: 0.35 },
    neither: { color: "fill", opacity: 1 },
    /** Before she joined, still to come, or not fetched. */
    unknown: { color: "fill", opacity: 0.4 },
} satisfies Record<string, { color: ColorName; opacity: number }>;

const PITCH = 14;

/** A rounded square. A month is four paths of these, where a view for each day would be slow to open. */
const squareAt = (slot: number) =>
    `M${(slot % 7) * PITCH + 4} ${Math.floor(slot / 7) * PITCH + 1}h6q3 0 3 3v6q0 3-3 3h-6q-3 0-3-3v-6q0-3 3-3z`;

type Props = { month: PlainDate; record: MonthRecord | undefined; onOpen: (month: PlainDate) => void };

export const YearMonth = memo(function YearMonth({ month, record, onOpen }: Props) {
    const { t } = useTranslation("calendar");
    const { colors } = useTheme();
    const { firstDay, weekStartsOn } = useUser();
    const today = useToday();
    const slots = monthSlots(month, weekStartsOn);
    const weeks = weeksUsed(slots);
    const counted = endOfMonth(month) >= firstDay ? record : undefined;

    function lookOf(date: PlainDate): keyof typeof DAY_LOOKS {
        if (!record || date < firstDay || date > today) return "unknown";
        const letter = record.days[Number(date.slice(8)) - 1];
        return letter === DAY_LETTERS.workout
            ? "workout"
            : letter === DAY_LETTERS.stepGoal
              ? "stepGoal"
              : "neither";
    }
    const looks = slots.map((date) => date && lookOf(date));

    // It begins with the words that are shown, so that she can name it to voice control.
    const spoken = [
        formatDate(month, "monthShort"),
        ...(counted
            ? [
                  t("totals.workouts", { count: counted.workouts }),
                  t("totals.goalDays", { count: counted.days.replaceAll(DAY_LETTERS.neither, "").length }),
              ]
            : []),
        formatDate(month, "month"),
    ];
    return (
        <Touchable once aria-label={spoken.join(", ")} onPress={() => onOpen(month)} style={styles.month}>
            <View style={styles.heading}>
                <Text bold color={counted ? "text" : "muted"} maxFontSizeMultiplier={1.3}>
                    {formatDate(month, "monthShort")}
                </Text>
                <Text variant="caption" maxFontSizeMultiplier={1.3}>
                    {counted?.workouts}
                </Text>
            </View>
            <View aria-hidden style={{ aspectRatio: 7 / weeks }}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${7 * PITCH} ${weeks * PITCH}`}>
                    {Object.entries(DAY_LOOKS).map(([name, { color, opacity }]) => (
                        <Path
                            key={name}
                            d={looks.map((look, slot) => (look === name ? squareAt(slot) : "")).join("")}
                            fill={colors[color]}
                            opacity={opacity}
                        />
                    ))}
                </Svg>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    month: { width: "33.33%", paddingHorizontal: 6, paddingVertical: spacing.xs, borderRadius: radius.card },
    heading: {
        flexDirection: "row",
        alignItems: "baseline",
        justifyContent: "space-between",
        paddingHorizontal: 1,
    },
});
