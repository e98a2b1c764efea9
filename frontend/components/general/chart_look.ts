import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { typeScale, useTheme } from "@/styles/theme";

export const CHART_HEIGHT = 150;
const AXIS_WIDTH = 36;
/** Any larger, and the marks would leave no room for the plot. */
const LARGEST_AXIS_SCALE = 1.6;

const useAxisScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_AXIS_SCALE);

/** The library cuts a mark that is wider than the axis, so the axis grows with her size of text. */
export const useAxisWidth = () => AXIS_WIDTH * useAxisScale();

/** The props that make a BarChart or a LineChart of react-native-gifted-charts look like the app. */
export function useChartLook() {
    const { colors } = useTheme();
    const axisWidth = useAxisWidth();
    // The library takes no `maxFontSizeMultiplier`, so what the system adds past the limit is taken off here.
    const shrink = useAxisScale() / useWindowDimensions().fontScale;
    const { fontSize, lineHeight } = typeScale.small;
    const label = {
        ...typeScale.small,
        fontSize: fontSize * shrink,
        lineHeight: lineHeight * shrink,
        color: colors.muted,
    };
    return {
        height: CHART_HEIGHT,
        yAxisLabelWidth: axisWidth,
        yAxisThickness: 0,
        yAxisTextStyle: label,
        xAxisColor: colors.outline,
        xAxisLabelTextStyle: label,
        rulesType: "solid",
        rulesColor: colors.hairline,
        disableScroll: true,
    };
}

/** A chart needs its width in points. Put `onLayout` on a view round it; `plotWidth` is 0 until then. */
export function usePlotWidth() {
    const [width, setWidth] = useState(0);
    const axisWidth = useAxisWidth();
    return {
        plotWidth: Math.max(0, width - axisWidth),
        // A screen that another covers measures 0 in a browser.
        onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width || width),
    };
}
