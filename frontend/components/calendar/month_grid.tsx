import { liftableSession } from "@fitness/core/calendar/day";
import { isPlannable } from "@fitness/core/schedule/preview";
import { shiftMonth, startOfMonth, WEEKDAYS, type PlainDate, type Weekday } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { DrawnAhead } from "@/components/general/drawn_ahead";
import { Text } from "@/components/general/text";
import { useToday, useUser } from "@/state/hooks";
import { sizes, spacing, useTheme } from "@/styles/theme";
import { weekdayName } from "@/util/format";
import { DragLayer } from "./drag_layer";
import { MonthDays, type SlotsOf } from "./month_days";
import { stopFlings } from "./stop_flings";
import { useGridEvents, type GridProps } from "./use_grid_events";
import { useGridGestures } from "./use_grid_gestures";

/** A month and its neighbours. Each keeps its place in the list as the months turn, so none is drawn twice. */
function monthsAround(month: PlainDate): PlainDate[] {
    const placeOf = (first: PlainDate) => Number(first.slice(5, 7)) % 3;
    return [-1, 0, 1].map((step) => shiftMonth(month, step)).sort((a, b) => placeOf(a) - placeOf(b));
}

export function MonthGrid(props: GridProps & { slotsOf: SlotsOf }) {
    const { slots, slotsOf, selected, canMove } = props;
    const { colors } = useTheme();
    const today = useToday();
    const rules = useMemo(
        () =>
            slots.map((day) => ({
                liftable: canMove && day !== null && liftableSession(day) !== undefined,
                takesDrop: day !== null && isPlannable(day.date, today),
            })),
        [slots, canMove, today],
    );
    const { lifted, events } = useGridEvents(props);
    const { gesture, motion } = useGridGestures(rules, events);
    const { slide, width } = motion;
    const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }] }));
    // On a narrow phone the grid takes from the margins, so that a day stays as wide as a thumb.
    const spare = useWindowDimensions().width - 2 * spacing.lg - 7 * sizes.touch;

    const month = startOfMonth(selected);
    return (
        <View
            ref={stopFlings}
            style={[styles.month, { marginHorizontal: Math.max(-spacing.lg, Math.min(0, spare / 2)) }]}
        >
            <WeekdayLetters />
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    testID="month-grid"
                    collapsable={false}
                    onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
                >
                    <Animated.View
                        style={[
                            { backgroundColor: colors.card, boxShadow: `-1px -1px 0 ${colors.hairline}` },
                            sliding,
                        ]}
                    >
                        {monthsAround(month).map((each, place) => (
                            <DrawnAhead key={place} shown={each === month}>
                                <MonthDays
                                    month={each}
                                    slotsOf={slotsOf}
                                    selected={lifted ? undefined : selected}
                                    lifting={lifted !== undefined}
                                    onPress={events.pressed}
                                />
                            </DrawnAhead>
                        ))}
                    </Animated.View>
                    {lifted && <DragLayer session={lifted} motion={motion} />}
                </View>
            </GestureDetector>
        </View>
    );
}

function WeekdayLetters() {
    const first = useUser().weekStartsOn;
    return (
        <View aria-hidden testID="weekday-letters" style={styles.week}>
            {WEEKDAYS.map((column) => (
                <Text key={column} variant="caption" center maxFontSizeMultiplier={1.5} style={styles.letter}>
                    {weekdayName((((first + column - 2) % 7) + 1) as Weekday).charAt(0)}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    month: { gap: spacing.xs, zIndex: 1 },
    week: { flexDirection: "row" },
    letter: { flex: 1 },
});
