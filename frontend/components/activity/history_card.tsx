import { addDays, datesBetween } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { ChipGroup } from "@/components/general/chip_group";
import { Row, Rows } from "@/components/general/row";
import { Segments } from "@/components/general/segments";
import { Text } from "@/components/general/text";
import type { Figure } from "@/services/health/health_store";
import { useTable, useToday } from "@/state/hooks";
import { spacing, useTheme } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { DayBars, type DayValue } from "./day_bars";
import { useActivityFigures, type ActivityFigure } from "./use_activity_figures";

const PERIODS = [7, 30];
const FIGURES: Figure[] = ["steps", "distanceM", "activeKcal"];

export function HistoryCard() {
    const { t } = useTranslation(["activity", "common"]);
    const { colors } = useTheme();
    const today = useToday();
    const table = useTable("days");
    const [period, setPeriod] = useState(7);
    const [shown, setShown] = useState<Figure>("steps");
    const figure = useActivityFigures()[shown];
    const goal = figure.goalOn(today);
    const days = datesBetween(addDays(today, 1 - period), today).map((date) => {
        const value = table[date]?.[shown] ?? 0;
        return { date, value, reached: value >= figure.goalOn(date) };
    });
    return (
        <Card style={styles.card}>
            <Segments
                label={t("chart.period")}
                options={PERIODS.map((count) => ({ value: count, label: t("common:days", { count }) }))}
                value={period}
                onChange={setPeriod}
            />
            <DayBars days={days} figure={figure} goal={goal} />
            <View style={styles.legend}>
                <View style={[styles.line, { backgroundColor: colors.medal }]} />
                <Text variant="caption">{t("chart.goal", { goal: figure.format(goal) })}</Text>
            </View>
            <ChipGroup
                label={t("chart.figure")}
                showLabel={false}
                layout="fill"
                options={FIGURES.map((value) => ({ value, label: t(`chart.short.${value}`) }))}
                value={shown}
                onChange={setShown}
            />
            <Summary days={days} figure={figure} />
        </Card>
    );
}

/** A day without data is not a day without steps, so it stays out of the average. */
function Summary({ days, figure }: { days: DayValue[]; figure: ActivityFigure }) {
    const { t } = useTranslation("activity");
    const known = days.filter((day) => day.value > 0);
    if (known.length === 0) return <Text variant="caption">{t("chart.empty")}</Text>;
    const best = known.reduce((high, day) => (day.value > high.value ? day : high));
    const total = known.reduce((sum, day) => sum + day.value, 0);
    return (
        <Rows>
            <Row
                label={t("chart.average")}
                detail={
                    known.length < days.length ? t("chart.averageOver", { count: known.length }) : undefined
                }
                value={figure.format(total / known.length)}
            />
            <Row
                label={t("chart.best", { date: formatDate(best.date, "short") })}
                value={figure.format(best.value)}
            />
            <Row
                label={t("chart.reached")}
                value={t("outOf", { value: known.filter((day) => day.reached).length, goal: days.length })}
            />
        </Rows>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    legend: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
    line: { width: 16, height: 2 },
});
