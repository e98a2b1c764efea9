import { addDays, startOfMonth } from "@fitness/core/time/dates";
import { workoutsOf } from "@fitness/core/training/exercise_logs";
import { historyOf } from "@fitness/core/training/records";
import { useMemo } from "react";
import { useRows, useToday } from "@/state/hooks";
import { useHistoryRead, useHorizon } from "@/state/reads/use_history_read";
import { useHasSets } from "./hooks";

export const PERIODS = ["quarter", "year", "all"] as const;
export type Period = (typeof PERIODS)[number];
const PERIOD_DAYS = { quarter: 92, year: 366, all: undefined };

/** Her workouts with an exercise in a period, newest first. Those before the horizon come from the server. */
export function useExerciseHistory(id: string, period: Period) {
    const entries = useRows("exerciseLogs");
    const [today, horizon, hasSets] = [useToday(), useHorizon(), useHasSets()];
    const held = useMemo(() => historyOf(entries, id), [entries, id]);
    const days = PERIOD_DAYS[period];
    const from = days === undefined ? undefined : addDays(today, -days);
    const firstDate = held[0]?.date ?? today;
    // The phone keeps some of an exercise's older workouts, so with none of them there are no others.
    const hasOlder = firstDate < horizon;
    // From the first of the month, so that the stored reply serves tomorrow too.
    const input = { id, from: from && startOfMonth(from) };
    const { value, error, refresh } = useHistoryRead(
        "GET /exercises/:id/history",
        input,
        hasOlder && hasSets,
    );

    const workouts = useMemo(() => {
        const fetched = hasOlder ? (value?.items.filter(({ date }) => date < horizon) ?? []) : [];
        const fetchedIds = new Set(fetched.map(({ logId }) => logId));
        return [...workoutsOf(held).filter(({ logId }) => !fetchedIds.has(logId)), ...fetched]
            .filter(({ date }) => date >= (from ?? date))
            .sort((a, b) => b.date.localeCompare(a.date));
    }, [held, value, hasOlder, horizon, from]);

    const isComplete = hasSets && (!hasOlder || value !== undefined);
    return {
        /** What the phone holds, oldest first. It always has her first workout and her best. */
        held,
        workouts,
        isComplete,
        /** Whether the period reaches back to her first workout with it. */
        coversAll: firstDate >= (from ?? firstDate),
        failed: !isComplete && (!hasSets || error !== null),
        refresh,
    };
}
