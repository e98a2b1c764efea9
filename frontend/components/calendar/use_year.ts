import { monthRecord, twelveMonthsTo } from "@fitness/core/calendar/year";
import { endOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { useAccount, useRows, useUser } from "@/state/hooks";
import { useHorizon, useRevision } from "@/state/reads/use_history_read";
import { useRead } from "@/state/reads/use_read";

/** Replies go by calendar year, so that a stored one still serves after the month has turned. */
function useCalendarYear(year: number, needed: readonly PlainDate[]) {
    const version = `${useRevision()} ${useHorizon()}`;
    const enabled = needed.some((month) => month.startsWith(String(year)));
    const { value, error, refresh } = useRead("GET /years/:year", { year }, { enabled, version });
    return {
        // A month that was not over when the reply was made may have changed since.
        months: value?.months.filter(({ month }) => endOfMonth(month) < value.today) ?? [],
        failed: enabled && error !== null,
        refresh: () => enabled && refresh(),
    };
}

/** The twelve months that end with `lastMonth`. One has no `record` until it has been fetched. */
export function useYear(lastMonth: PlainDate) {
    const account = useAccount();
    const { firstDay } = useUser();
    const horizon = useHorizon();
    const [days, logs, outsideWorkouts] = [useRows("days"), useRows("logs"), useRows("outsideWorkouts")];
    const onPhone = useMemo(
        () =>
            twelveMonthsTo(lastMonth).map((month) => ({
                month,
                record:
                    month >= horizon || endOfMonth(month) < firstDay
                        ? monthRecord(month, { days, logs, outsideWorkouts })
                        : undefined,
            })),
        [lastMonth, horizon, firstDay, days, logs, outsideWorkouts],
    );

    const needed = onPhone.flatMap(({ month, record }) => (record ? [] : month));
    const year = Number(lastMonth.slice(0, 4));
    const reads = [useCalendarYear(year - 1, needed), useCalendarYear(year, needed)];
    const fetched = reads.flatMap((read) => read.months);
    return {
        months: onPhone.map(({ month, record }) => ({
            month,
            record: record ?? fetched.find((each) => each.month === month),
        })),
        failed: reads.some((read) => read.failed),
        refresh: () => Promise.all([account.sync(), ...reads.map((read) => read.refresh())]),
    };
}
