import { programRuns, type ProgramRun } from "@fitness/core/schedule/program_runs";
import { useMemo } from "react";
import { useRows, useToday } from "@/state/hooks";

export function useProgramRuns(): ProgramRun[] {
    const schedules = useRows("schedules");
    const sessions = useRows("sessions");
    const today = useToday();
    return useMemo(() => programRuns(schedules, sessions, today), [schedules, sessions, today]);
}
