import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { recapOf, withOlderRows } from "@fitness/core/training/recap";
import { useMemo } from "react";
import { useRows } from "@/state/hooks";
import { useHistoryRead, useHorizon } from "@/state/reads/use_history_read";

/** The server is asked only about a program that began before what the phone holds. */
export function useRecap(run: ProgramRun) {
    const logs = useRows("logs");
    const exercises = useRows("exerciseLogs");
    const horizon = useHorizon();
    const fromPhone = useMemo(() => recapOf(run, { logs, exercises }), [run, logs, exercises]);
    const { value, fetching, refresh } = useHistoryRead(
        "GET /schedules/:id/record",
        { id: run.schedule.id },
        !fromPhone,
    );
    const recap = useMemo(
        () => fromPhone ?? (value && recapOf(run, withOlderRows({ logs, exercises }, value, horizon))),
        [fromPhone, value, horizon, run, logs, exercises],
    );
    return { recap, fetching, refresh };
}
