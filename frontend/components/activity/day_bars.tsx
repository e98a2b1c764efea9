import { weekdayOf, type PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { CHART_HEIGHT, useAxisWidth, useChartLook, usePlotWidth } from "@/components/general/chart_look";
import { Text } from "@/components/general/text";
import { spacing, useTheme } from "@/styles/theme";
import { formatDate, formatNumber, weekdayName } from "@/util/format";
import type { ActivityFigure } from "./use_activity_figures";

export type DayValue = { date: PlainDate; value: number; reached: boolean };

const SECTIONS = 4;
const BAR_SHARE = 0.62;
/** The library draws this much above the plot. */
const HEADROOM = 14;

/** The smallest round step with which the axis reaches `highest`. */
function axisStep(highest: number): number {
    const magnitude = 10 ** Math.floor(Math.log10(highest / SECTIONS));
    const steps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].map((factor) => factor * magnitude);
    return steps.find((step) => step * SECTIONS >= highest) ?? 10 * magnitude;
}

export function DayBars({ days, figure, goal }: { days: DayValue[]; figure: ActivityFigure; goal: number }) {
    const { t } = useTranslation("activity");
    const { colors } = useTheme();
    const look = useChartLook();
    const { plotWidth, onLayout } = usePlotWidth();
    const slot = plotWidth / (days.length - 1 + BAR_SHARE);
    const gap = slot * (1 - BAR_SHARE);
    const step = axisStep(Math.max(goal, ...days.map((day) => day.value)) / figure.unitSize);
    const tick = (value: number) =>
        value >= 1000 ? t("chart.thousands", { value: value / 1000 }) : formatNumber(value);
    const spoken = days.map(
        ({ date, value }) =>
            `${formatDate(date, "short")}: ${value > 0 ? figure.format(value) : t("noData")}`,
    );
    return (
        <View accessible role="img" aria-label={`${figure.label}. ${spoken.join("; ")}`} onLayout={onLayout}>
            <View aria-hidden style={styles.plot}>
                {plotWidth > 0 && (
                    <BarChart
                        {...look}
                        key={days.length}
                        data={days.map(({ value, reached }) => ({
                            value: value / figure.unitSize,
                            frontColor: reached ? colors.primary : colors.outline,
                        }))}
                        width={plotWidth}
                        barWidth={slot - gap}
                        spacing={gap}
                        // A browser would apply it twice.
                        initialSpacing={0}
                        endSpacing={0}
                        barBorderTopLeftRadius={4}
                        barBorderTopRightRadius={4}
                        noOfSections={SECTIONS}
                        maxValue={step * SECTIONS}
                        yAxisLabelTexts={Array.from({ length: SECTIONS + 1 }, (_, place) =>
                            tick(step * place),
                        )}
                        showReferenceLine1
                        referenceLine1Position={goal / figure.unitSize}
                        referenceLine1Config={{
                            type: "solid",
                            color: colors.medal,
                            thickness: 2,
                            width: plotWidth,
                            zIndex: 1,
                        }}
                        disablePress
                    />
                )}
            </View>
            <DateAxis dates={days.map((day) => day.date)} gap={gap} />
        </View>
    );
}

// The library cuts a label to the width of its bar, which in a month is too narrow for a date.
function DateAxis({ dates, gap }: { dates: PlainDate[]; gap: number }) {
    const axisWidth = useAxisWidth();
    const isWeek = dates.length <= 7;
    const named = isWeek ? dates : [dates[0], dates[Math.floor(dates.length / 2)], dates.at(-1)];
    return (
        <View aria-hidden style={[styles.axis, { marginLeft: axisWidth - gap / 2, marginRight: -gap / 2 }]}>
            {named.map(
                (date) =>
                    date && (
                        <Text
                            key={date}
                            variant="small"
                            center
                            bold={date === dates.at(-1)}
                            maxFontSizeMultiplier={1.2}
                            style={isWeek && styles.weekday}
                        >
                            {isWeek ? weekdayName(weekdayOf(date), "short") : formatDate(date, "dayShort")}
                        </Text>
                    ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    plot: { height: CHART_HEIGHT + HEADROOM + spacing.xs, overflow: "hidden", pointerEvents: "none" },
    axis: { flexDirection: "row", justifyContent: "space-between" },
    weekday: { flex: 1 },
});
