import type { CalendarDay } from "@fitness/core/calendar/day";
import { weeksUsed } from "@fitness/core/calendar/month";
import { isPlannable } from "@fitness/core/schedule/preview";
import type { PlainDate } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/state/hooks";
import { DayCell } from "./day_cell";

export type SlotsOf = (month: PlainDate) => (CalendarDay | null)[];

type Props = {
    month: PlainDate;
    slotsOf: SlotsOf;
    selected: PlainDate | undefined;
    /** She holds a session, so each day shows whether it would take it. */
    lifting: boolean;
    onPress: (date: PlainDate) => void;
};

export function MonthDays({ month, slotsOf, selected, lifting, onPress }: Props) {
    const today = useToday();
    const slots = useMemo(() => slotsOf(month), [slotsOf, month]);
    const cells = slots.map((day, slot) => (
        <DayCell
            key={slot}
            day={day}
            isToday={day?.date === today}
            selected={day !== null && day.date === selected}
            takesDrop={lifting ? day !== null && isPlannable(day.date, today) : undefined}
            onPress={onPress}
        />
    ));
    const weeks = weeksUsed(slots);
    return (
        <View>
            {Array.from({ length: slots.length / 7 }, (_, week) => (
                <View key={week} style={week < weeks ? styles.week : styles.gone}>
                    {cells.slice(week * 7, week * 7 + 7)}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ week: { flexDirection: "row" }, gone: { display: "none" } });
