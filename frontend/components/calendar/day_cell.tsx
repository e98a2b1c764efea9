import { liftableSession, looseLogs, markOfLog, marksOf, type CalendarDay } from "@fitness/core/calendar/day";
import type { PlainDate } from "@fitness/core/time/dates";
import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { i18n } from "@/locales/i18n";
import { useTheme } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { CELL_HEIGHT } from "./grid_geometry";
import { MarkBadge } from "@/components/schedule/mark_badge";

const MOST_BADGES = 2;
const MOST_GROWTH = 1.3;

type Props = {
    /** Null for a place outside the month. */
    day: CalendarDay | null;
    isToday: boolean;
    selected: boolean;
    /** While a session is lifted: whether this day would take it. */
    takesDrop?: boolean;
    onPress: (date: PlainDate) => void;
};

function spoken(day: CalendarDay, isToday: boolean): string {
    return [
        formatDate(day.date, "long"),
        isToday && i18n.t("calendar:today"),
        ...day.sessions.map(({ title, status }) => `${title} ${i18n.t(`calendar:legend.${status}`)}`),
        ...looseLogs(day).map((log) => `${log.title} ${i18n.t(`calendar:legend.${markOfLog(log)}`)}`),
        ...day.outsideWorkouts.map(
            ({ kind, minutes }) =>
                `${i18n.t(`calendar:outsideKind.${kind}`)} ${i18n.t("programs:minutes", { count: minutes })}`,
        ),
        day.activity?.goalMet && i18n.t("calendar:legend.goal"),
    ]
        .filter(Boolean)
        .join(", ");
}

/**
 * One place of the grid. Its button stays mounted when the month turns, and is the only thing in it
 * that takes a touch, because a browser lets go of a drag whose first element is removed.
 */
export const DayCell = memo(function DayCell({ day, isToday, selected, takesDrop, onPress }: Props) {
    const { colors } = useTheme();
    const goalMet = day?.activity?.goalMet;
    const marks = day ? marksOf(day) : [];
    const badges = marks.length > MOST_BADGES ? marks.slice(0, 1) : marks;
    const tinted = takesDrop ?? goalMet;
    return (
        <View style={[styles.place, tinted && { backgroundColor: colors.tint }]}>
            <Touchable
                testID={day ? `day-${day.date}` : undefined}
                aria-label={day ? spoken(day, isToday) : undefined}
                {...(Platform.OS === "web" ? { "aria-pressed": selected } : { "aria-selected": selected })}
                onPress={() => day && onPress(day.date)}
                style={[styles.button, !day && styles.gone, day && liftableSession(day) && styles.liftable]}
            >
                {day && (
                    <View style={[styles.face, takesDrop === false && styles.dimmed]}>
                        <View style={styles.line}>
                            {goalMet && <Icon name="fire" size={10} color="onTint" />}
                            <View style={[styles.date, isToday && { backgroundColor: colors.primary }]}>
                                <Text
                                    variant="caption"
                                    color={isToday ? "onPrimary" : "text"}
                                    bold={isToday}
                                    maxFontSizeMultiplier={MOST_GROWTH}
                                >
                                    {Number(day.date.slice(8))}
                                </Text>
                            </View>
                        </View>
                        <View style={[styles.line, styles.badges, marks.length > 1 && styles.spread]}>
                            {badges.map((mark, place) => (
                                <MarkBadge key={place} mark={mark} size={marks.length > 1 ? 17 : 20} />
                            ))}
                            {badges.length < marks.length && (
                                <Text variant="small" color="text" bold maxFontSizeMultiplier={MOST_GROWTH}>
                                    +{marks.length - badges.length}
                                </Text>
                            )}
                        </View>
                    </View>
                )}
            </Touchable>
            <View
                style={[
                    styles.overlay,
                    selected ? styles.frame : styles.rules,
                    { borderColor: colors[selected ? "primary" : "hairline"] },
                ]}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    place: { flex: 1, height: CELL_HEIGHT },
    button: { flex: 1, minWidth: 0 },
    gone: { display: "none" },
    // A browser would otherwise take a downward drag for a scroll.
    liftable: Platform.select({ web: { touchAction: "none" }, default: {} }),
    face: { flex: 1, justifyContent: "space-between", padding: 3, pointerEvents: "none" },
    dimmed: { opacity: 0.35 },
    line: { flexDirection: "row", alignItems: "center" },
    date: { marginLeft: "auto", minWidth: 18, alignItems: "center", paddingHorizontal: 2, borderRadius: 6 },
    badges: { justifyContent: "flex-end", gap: 2, paddingRight: 1, paddingBottom: 1 },
    // Each has its own half of the day, which is how a hold chooses between two sessions.
    spread: { justifyContent: "space-around", gap: 0 },
    overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
    rules: { borderRightWidth: 1, borderBottomWidth: 1 },
    frame: { borderWidth: 2 },
});
