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
    const badgeSize = marks.length > 1 ? 17 : 20;
    return (
        <Touchable
            testID={day ? `day-${day.date}` : undefined}
            aria-label={day ? spoken(day, isToday) : undefined}
            aria-hidden={!day}
            disabled={!day}
            {...(Platform.OS === "web" ? { "aria-pressed": selected } : { "aria-selected": selected })}
            onPress={() => day && onPress(day.date)}
            style={[
                styles.cell,
                { borderColor: colors.hairline },
                tinted && { backgroundColor: colors.tint },
                marks.length > 1 && styles.spread,
                takesDrop === false && styles.dimmed,
                day && liftableSession(day) && styles.liftable,
            ]}
        >
            {goalMet && <Icon name="fire" size={10} color="onTint" style={styles.fire} />}
            {day && (
                <Text
                    variant="caption"
                    color={isToday ? "onPrimary" : "text"}
                    bold={isToday}
                    maxFontSizeMultiplier={MOST_GROWTH}
                    style={[styles.date, isToday && { backgroundColor: colors.primary }]}
                >
                    {Number(day.date.slice(8))}
                </Text>
            )}
            {badges.map((mark, place) => (
                <MarkBadge key={place} mark={mark} size={badgeSize} />
            ))}
            {badges.length < marks.length && (
                <Text variant="small" color="text" bold maxFontSizeMultiplier={MOST_GROWTH}>
                    +{marks.length - badges.length}
                </Text>
            )}
            {selected && <View style={[styles.frame, { borderColor: colors.primary }]} />}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    cell: {
        flex: 1,
        minWidth: 0,
        height: CELL_HEIGHT,
        flexDirection: "row",
        alignItems: "flex-end",
        justifyContent: "flex-end",
        padding: 3,
        borderRightWidth: 1,
        borderBottomWidth: 1,
        pointerEvents: "box-only",
    },
    // Each has its own half of the day, which is how a hold chooses between two sessions.
    spread: { justifyContent: "space-around" },
    dimmed: { opacity: 0.35 },
    // A browser would otherwise take a downward drag for a scroll.
    liftable: Platform.select({ web: { touchAction: "none" }, default: {} }),
    fire: { position: "absolute", top: 6, left: 3 },
    date: {
        position: "absolute",
        top: 3,
        right: 2,
        minWidth: 18,
        paddingHorizontal: 2,
        textAlign: "center",
        borderRadius: 6,
        overflow: "hidden",
    },
    frame: { position: "absolute", inset: 0, borderWidth: 2 },
});
