import { axisMarks, thinned } from "@fitness/core/body/chart";
import type { Point } from "@fitness/core/body/measures";
import { daysBetween } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { spacing, useTheme } from "@/styles/theme";
import { formatDate, formatNumber } from "@/util/format";
import { CHART_HEIGHT, useChartLook, usePlotWidth } from "./chart_look";
import { Text } from "./text";

/** Keeps the first and last dots whole. */
const INSET = 8;

type Props = {
    /** Oldest first, one point a day, in the unit that she reads. */
    series: readonly Point[];
    /** What a screen reader says of it. */
    label: string;
    /** Shown when there are too many points to draw each. */
    averagedNote: string;
    /** Between two marks of the axis. */
    smallestStep?: number;
};

export function DatedLineChart({ series, label, averagedNote, smallestStep }: Props) {
    const { colors } = useTheme();
    const look = useChartLook();
    const { plotWidth, onLayout } = usePlotWidth();
    const points = useMemo(() => thinned(series), [series]);
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return null;

    const marks = axisMarks(
        points.map(({ value }) => value),
        smallestStep,
    );
    const [bottom, top] = [Math.min(...marks), Math.max(...marks)];
    const single = first === last;
    const dayWidth = single ? 0 : (plotWidth - 2 * INSET) / daysBetween(first.date, last.date);
    const data = points.map(({ date, value }, place) => {
        const next = points[place + 1];
        // `spacing` is the room after a point. The drawing ends where the last one's does.
        return {
            value: value - bottom,
            spacing: next ? dayWidth * daysBetween(date, next.date) : INSET,
        };
    });
    const [from, to] = [formatDate(first.date, "withYear"), formatDate(last.date, "withYear")];
    const averaged = points !== series;

    return (
        <View accessible role="img" aria-label={label} onLayout={onLayout}>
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
            <View style={[styles.dates, { marginLeft: look.yAxisLabelWidth }, single && styles.middle]}>
                <Text variant="small">{from}</Text>
                {averaged && <Text variant="small">{averagedNote}</Text>}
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
        columnGap: spacing.md,
    },
    middle: { justifyContent: "center" },
});
