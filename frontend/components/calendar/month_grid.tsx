import { liftableSession } from "@fitness/core/calendar/day";
import { weeksUsed } from "@fitness/core/calendar/month";
import { plannableDays } from "@fitness/core/schedule/preview";
import { WEEKDAYS, type Weekday } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Text } from "@/components/general/text";
import { useToday, useUser } from "@/state/hooks";
import { sizes, spacing, useTheme } from "@/styles/theme";
import { weekdayName } from "@/util/format";
import { DayCell } from "./day_cell";
import { DragLayer } from "./drag_layer";
import { stopFlings } from "./stop_flings";
import { useGridEvents, type GridProps } from "./use_grid_events";
import { useGridGestures } from "./use_grid_gestures";

export function MonthGrid(props: GridProps) {
    const { slots, selected, canMove } = props;
    const { colors } = useTheme();
    const today = useToday();
    const rules = useMemo(() => {
        const { min, max } = plannableDays(today);
        return slots.map((day) => ({
            liftable: canMove && day !== null && liftableSession(day) !== undefined,
            takesDrop: day !== null && day.date >= min && day.date <= max,
        }));
    }, [slots, canMove, today]);
    const { lifted, events } = useGridEvents(props);
    const { gesture, motion } = useGridGestures(rules, events);
    const { slide, width } = motion;
    const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }] }));
    // On a narrow phone the grid takes from the margins, so that a day stays as wide as a thumb.
    const spare = useWindowDimensions().width - 2 * spacing.lg - 7 * sizes.touch;

    const cells = slots.map((day, slot) => (
        <DayCell
            key={slot}
            day={day}
            isToday={day?.date === today}
            selected={!lifted && day?.date === selected}
            takesDrop={lifted && rules[slot]?.takesDrop}
            onPress={events.pressed}
        />
    ));
    const weeks = weeksUsed(slots);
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
                        {Array.from({ length: slots.length / 7 }, (_, week) => (
                            <View key={week} style={week < weeks ? styles.week : styles.gone}>
                                {cells.slice(week * 7, week * 7 + 7)}
                            </View>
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
    gone: { display: "none" },
    letter: { flex: 1 },
});
