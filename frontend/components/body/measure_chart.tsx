import { axisMarks, thinned } from "@fitness/core/body/chart";
import type { Point } from "@fitness/core/body/measures";
import { daysBetween } from "@fitness/core/time/dates";
import { fromStored, type Unit } from "@fitness/core/units";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { CHART_AXIS_WIDTH, CHART_HEIGHT, useChartLook, usePlotWidth } from "@/components/general/chart_look";
import { Text } from "@/components/general/text";
import { useTheme } from "@/styles/theme";
import { formatDate, formatNumber, formatQuantity } from "@/util/format";

/** Keeps the first and last dots whole. */
const INSET = 8;

type Props = { name: string; series: readonly Point[]; unit: Unit };

export function MeasureChart({ name, series, unit }: Props) {
    const { t } = useTranslation("body");
    const { colors } = useTheme();
    const look = useChartLook();
    const { plotWidth, onLayout } = usePlotWidth();
    const points = useMemo(() => thinned(series), [series]);
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return null;

    const marks = axisMarks(points.map(({ value }) => fromStored(value, unit)));
    const [bottom, top] = [Math.min(...marks), Math.max(...marks)];
    const single = first === last;
    const dayWidth = single ? 0 : (plotWidth - 2 * INSET) / daysBetween(first.date, last.date);
    const data = points.map(({ date, value }, place) => {
        const next = points[place + 1];
        // `spacing` is the room after a point. The drawing ends where the last one's does.
        return {
            value: fromStored(value, unit) - bottom,
            spacing: next ? dayWidth * daysBetween(date, next.date) : INSET,
        };
    });
    const [from, to] = [formatDate(first.date, "withYear"), formatDate(last.date, "withYear")];
    const averaged = points !== series;

    return (
        <View
            accessible
            role="img"
            aria-label={t(single ? "chart.one" : "chart.many", {
                measure: name,
                first: formatQuantity(first.value, unit),
                last: formatQuantity(last.value, unit),
                from,
                to,
            })}
            onLayout={onLayout}
        >
            <View style={styles.plot}>
                {plotWidth > 0 && (
                    <LineChart
                        {...look}
                        data={data}
                        width={plotWidth}
                        initialSpacing={single ? plotWidth / 2 : INSET}
                        endSpacing={0}
                        maxValue={top - bottom}
                        noOfSections={marks.length - 1}
                        yAxisLabelTexts={marks.map(formatNumber)}
                        xAxisLabelsHeight={0}
                        color={colors.primary}
                        thickness={2.5}
                        hideDataPoints={averaged}
                        dataPointsColor={colors.primary}
                        dataPointsRadius={3.5}
                    />
                )}
            </View>
            <View style={[styles.dates, single && styles.middle]}>
                <Text variant="small">{from}</Text>
                {averaged && <Text variant="small">{t("chart.averaged")}</Text>}
                {!single && <Text variant="small">{to}</Text>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    plot: { height: CHART_HEIGHT + 20, overflow: "hidden" },
    dates: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        marginLeft: CHART_AXIS_WIDTH,
    },
    middle: { justifyContent: "center" },
});
