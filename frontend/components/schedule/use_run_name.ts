import type { Schedule } from "@fitness/core/contract/training";
import { useUser } from "@/state/hooks";
import { runName } from "./describe_run";
import { useProgramRuns } from "./use_program_runs";

export function useRunName(): (schedule: Schedule) => string {
    const runs = useProgramRuns();
    const { weekStartsOn } = useUser();
    return (schedule) => runName(schedule, runs, weekStartsOn);
}
