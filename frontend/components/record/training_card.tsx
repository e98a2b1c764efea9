import { workoutsInAll } from "@fitness/core/points/goal_days";
import { streakOn } from "@fitness/core/points/streak";
import { addDays, startOfMonth } from "@fitness/core/time/dates";
import { shownWeeks, trainingWeek, type TrainingWeek } from "@fitness/core/training/progress";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { useMember, useTable, useToday, useUser } from "@/state/hooks";
import { useHistoryRead, useHorizon } from "@/state/reads/use_history_read";
import { spacing, useTheme } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { openLogs } from "./links";

/** A week from before the horizon is null until its days have been fetched. */
function useTrainingWeeks(): (TrainingWeek | null)[] {
    const [{ firstDay, weekStartsOn }, today, horizon] = [useUser(), useToday(), useHorizon()];
    const goalHistory = useMember((data) => data.goalHistory);
    const held = useTable("days");
    const starts = shownWeeks(firstDay, today, weekStartsOn);
    const isHeld = (start: string) => start >= horizon || firstDay >= horizon;
    const range = { from: startOfMonth(starts[0] ?? today), to: addDays(horizon, -1) };
    const { value } = useHistoryRead("GET /calendar", range, useIsFocused() && !starts.every(isHeld));
    const days = { ...Object.fromEntries(value?.days.map((day) => [day.date, day]) ?? []), ...held };
    return starts.map((start) => (value || isHeld(start) ? trainingWeek(start, days, goalHistory) : null));
}

export function TrainingCard() {
    const { t } = useTranslation("record");
    const { colors } = useTheme();
    const today = useToday();
    const total = useMember((data) => workoutsInAll(data.totals));
    const weeksInARow = useMember((data) => streakOn(data, today).weeks);
    const weeks = useTrainingWeeks();
    const soFar = weeks.flatMap((week) => (week && week.start <= today ? [week] : []));
    const { workoutGoalPerWeek } = useUser();
    const goal = soFar.at(-1)?.goal ?? workoutGoalPerWeek;
    const most = Math.max(goal + 1, ...soFar.map(({ workouts }) => workouts));
    const heightOf = (workouts: number) => (workouts / most) * PLOT_HEIGHT;

    function barOf(week: TrainingWeek | null) {
        if (!week) return null;
        if (week.workouts === 0) return { height: 4, backgroundColor: colors.hairline };
        const opacity = week.workouts >= week.goal ? 1 : 0.4;
        return { height: heightOf(week.workouts), backgroundColor: colors.primary, opacity };
    }

    return (
        <Card onPress={openLogs} testID="training-weeks">
            <View style={styles.line}>
                <Text variant="subheading" role="none">
                    {t("training.title")}
                </Text>
                <View style={styles.total}>
                    <Text variant="strong">{t("training.workouts", { count: total })}</Text>
                    <Icon name="chevron-right" size={12} color="muted" />
                </View>
            </View>
            <View
                role="img"
                aria-label={t("training.chart", {
                    date: formatDate(soFar[0]?.start ?? today, "day"),
                    counts: soFar.map(({ workouts }) => workouts).join(", "),
                })}
                style={styles.plot}
            >
                {weeks.map((week, place) => (
                    <View key={place} style={[styles.bar, barOf(week)]} />
                ))}
                <View style={[styles.goal, { bottom: heightOf(goal), backgroundColor: colors.medal }]} />
            </View>
            <View style={styles.line}>
                <Text variant="caption">{t("training.goal", { goal })}</Text>
                {weeksInARow > 0 && (
                    <Text variant="caption">{t("training.weeks", { count: weeksInARow })}</Text>
                )}
            </View>
        </Card>
    );
}

const PLOT_HEIGHT = 84;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.md,
    },
    total: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    plot: {
        height: PLOT_HEIGHT,
        flexDirection: "row",
        alignItems: "flex-end",
        gap: 6,
        marginTop: spacing.xs,
    },
    bar: { flex: 1, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
    goal: { position: "absolute", left: 0, right: 0, height: 1 },
});
