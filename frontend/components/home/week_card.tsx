import { weekSoFar, type DayMark, type WeekSoFar } from "@fitness/core/home/week";
import { weekdayOf, type PlainDate } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { MarkBadge } from "@/components/schedule/mark_badge";
import { useMember, useMemberState, useToday } from "@/state/hooks";
import { radius, spacing, useTheme } from "@/styles/theme";
import { weekdayName } from "@/util/format";
import { CardHeading } from "./card_heading";
import { describeWeeklyStreak } from "./describe_week";
import { useOpenCalendar } from "./links";

const MARK_SIZE = 28;
/** Seven days share the card's width, so their letters grow only a little. */
const MOST_GROWTH = 1.3;

export function WeekCard() {
    const { t } = useTranslation("home");
    const today = useToday();
    const openCalendar = useOpenCalendar();
    const data = useMember((all) => all);
    const horizon = useMemberState(({ snapshot }) => snapshot?.horizon ?? today);
    const week = useMemo(() => weekSoFar(data, today, horizon), [data, today, horizon]);
    const { workouts, goal } = week;
    return (
        <Card onPress={() => openCalendar({ date: today })}>
            <CardHeading title={t("week.title")}>
                <Text variant="strong">
                    {workouts > goal
                        ? t("week.overGoal", { workouts, goal })
                        : t("week.count", { workouts, count: goal })}
                </Text>
            </CardHeading>
            <View style={styles.days}>
                {week.days.map((day) => (
                    <Day key={day.date} {...day} today={today} />
                ))}
            </View>
            <Text variant="caption">{describeWeeklyStreak(week)}</Text>
        </Card>
    );
}

function Day({ date, mark, today }: WeekSoFar["days"][number] & { today: PlainDate }) {
    const { t } = useTranslation("calendar");
    const { colors } = useTheme();
    const name = weekdayName(weekdayOf(date));
    const spoken = [name, date === today && t("today"), mark && t(`legend.${mark}`)];
    return (
        <View
            role="img"
            aria-label={spoken.filter(Boolean).join(", ")}
            style={[styles.day, { borderColor: date === today ? colors.primary : "transparent" }]}
        >
            <Text variant="caption" maxFontSizeMultiplier={MOST_GROWTH}>
                {name.charAt(0)}
            </Text>
            <Badge mark={mark} />
        </View>
    );
}

function Badge({ mark }: { mark: DayMark | undefined }) {
    const { colors } = useTheme();
    if (mark && mark !== "goal") return <MarkBadge mark={mark} size={MARK_SIZE} />;
    return (
        <View style={[styles.disc, { backgroundColor: mark ? colors.tint : colors.fill }]}>
            {mark && <Icon name="fire" size={14} color="onTint" />}
        </View>
    );
}

const styles = StyleSheet.create({
    days: { flexDirection: "row", marginHorizontal: -spacing.xs },
    day: {
        flex: 1,
        alignItems: "center",
        gap: 2,
        paddingVertical: spacing.xs,
        borderWidth: 2,
        borderRadius: radius.card,
    },
    disc: {
        width: MARK_SIZE,
        height: MARK_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
});
