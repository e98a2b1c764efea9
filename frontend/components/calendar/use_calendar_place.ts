import { linkedDate } from "@fitness/core/calendar/month";
import type { PlainDate } from "@fitness/core/time/dates";
import { useRoute } from "expo-router";
import { useState } from "react";

/** Without a `date` it follows today. `shift` names the schedule whose "Shift the rest" is open. */
export type CalendarPlace = { date?: PlainDate; shift?: string; view?: "year" };

type Link = { date?: string; shift?: string; view?: string };

const placeOf = ({ date, shift, view }: Link = {}): CalendarPlace => ({
    date: linkedDate(date),
    shift,
    view: view === "year" ? view : undefined,
});

/** A link sets the place. Her taps stay out of the address, since a change there draws every navigator again. */
export function useCalendarPlace() {
    const link: Link | undefined = useRoute().params;
    const [state, setState] = useState({ link, place: placeOf(link) });
    if (state.link !== link) setState({ link, place: placeOf(link) });
    const go = (change: CalendarPlace) =>
        setState((last) => ({ ...last, place: { ...last.place, ...change } }));
    return [state.place, go] as const;
}
