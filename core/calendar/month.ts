import { addDays, startOfMonth, startOfWeek, type PlainDate, type Weekday } from "../time/dates";
import { trainedMinutes } from "../training/sets";
import type { CalendarDay } from "./day";
import { trainingTotals } from "./year";

const MOST_WEEKS = 6;

/** The six weeks that any month fits in, row by row. Places outside the month are null. */
export function monthSlots(date: PlainDate, firstWeekday: Weekday): (PlainDate | null)[] {
    const month = startOfMonth(date);
    const corner = startOfWeek(month, firstWeekday);
    return Array.from({ length: MOST_WEEKS * 7 }, (_, slot) => addDays(corner, slot)).map((day) =>
        startOfMonth(day) === month ? day : null,
    );
}

/** How many of the six rows hold a day. */
export function weeksUsed(slots: readonly unknown[]): number {
    return new Set(slots.flatMap((day, slot) => (day ? Math.floor(slot / 7) : []))).size;
}

export function monthTotals(days: readonly CalendarDay[]) {
    const { workouts, seconds } = trainingTotals({
        days: days.flatMap((day) => day.activity ?? []),
        logs: days.flatMap((day) => day.logs),
        outsideWorkouts: days.flatMap((day) => day.outsideWorkouts),
    });
    return {
        workouts,
        minutes: trainedMinutes(seconds),
        planned: days.flatMap((day) => day.sessions).filter(({ status }) => status === "planned").length,
        goalDays: days.filter((day) => day.activity?.goalMet).length,
    };
}

/** A date from a link, which may hold anything. */
export function linkedDate(text: unknown): PlainDate | undefined {
    if (typeof text !== "string" || !/^2\d{3}-\d\d-\d\d$/.test(text) || Number.isNaN(Date.parse(text)))
        return undefined;
    const date = text as PlainDate;
    return addDays(date, 0) === date ? date : undefined;
}
