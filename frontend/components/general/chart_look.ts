import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { typeScale, useTheme } from "@/styles/theme";

export const CHART_HEIGHT = 150;
export const CHART_AXIS_WIDTH = 36;

/** The props that make a BarChart or a LineChart of react-native-gifted-charts look like the app. */
export function useChartLook() {
    const { colors } = useTheme();
    const label = { ...typeScale.small, color: colors.muted };
    return {
        height: CHART_HEIGHT,
        yAxisLabelWidth: CHART_AXIS_WIDTH,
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
    return {
        plotWidth: Math.max(0, width - CHART_AXIS_WIDTH),
        // A screen that another covers measures 0 in a browser.
        onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width || width),
    };
}
