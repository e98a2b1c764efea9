import { calendarDay, groupByDate, mergedById } from "@fitness/core/calendar/day";
import { monthSlots } from "@fitness/core/calendar/month";
import type { Input } from "@fitness/core/contract/endpoints";
import { endOfMonth, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useCallback, useMemo } from "react";
import { useAccount, useRows, useTable, useToday, useUser } from "@/state/hooks";
import { useHistoryRead, useHorizon } from "@/state/reads/use_history_read";

/** A read of the date's month, made only when that is older than what the phone holds. */
function useOlderMonth<R extends "GET /calendar" | "GET /points">(route: R, date: PlainDate) {
    const older = date < useHorizon();
    const range = { from: startOfMonth(date), to: endOfMonth(date) };
    const { value, error, refresh } = useHistoryRead<R>(route, range as Input<R>, older);
    const state = !older || value ? "ready" : error ? "failed" : "loading";
    return { value: older ? value : undefined, state, refresh } as const;
}

/** The month's days in their places on the grid. */
export function useMonth(month: PlainDate) {
    const today = useToday();
    const sessions = useRows("sessions");
    const logs = useRows("logs");
    const outside = useRows("outsideWorkouts");
    const { weekStartsOn } = useUser();
    const days = useTable("days");
    const held = useMemo(
        () => ({
            sessions: groupByDate(sessions),
            logs: groupByDate(logs),
            outsideWorkouts: groupByDate(outside),
            days,
        }),
        [sessions, logs, outside, days],
    );
    const { value, state, refresh } = useOlderMonth("GET /calendar", month);
    const slotsOf = useCallback(
        (first: PlainDate) =>
            monthSlots(first, weekStartsOn).map((date) => date && calendarDay(date, today, held, value)),
        [weekStartsOn, today, held, value],
    );
    const slots = useMemo(() => slotsOf(month), [slotsOf, month]);
    const points = useOlderMonth("GET /points", month);
    const pointsEvents = mergedById(points.value?.items ?? [], useRows("pointsEvents"));
    const account = useAccount();
    return {
        slots,
        slotsOf,
        pointsEvents,
        state: state === "ready" && points.state === "failed" ? ("noPoints" as const) : state,
        // A sync finds out that the connection is back, which clears the offline banner too.
        refresh: () => Promise.all([account.sync(), refresh(), points.refresh()]),
    };
}
