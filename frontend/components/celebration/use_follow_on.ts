import { programAfter } from "@fitness/core/content/next_program";
import type { Program } from "@fitness/core/contract/content";
import { planAfter } from "@fitness/core/schedule/follow_on";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { workoutSequence } from "@fitness/core/schedule/sessions";
import { useMemo } from "react";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { useContent, useToday, useUser } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";

/** A program that she could follow a finished one with, and the days that one tap would put it on. */
export interface FollowOn {
    program: Program;
    plan: ReturnType<typeof planAfter>;
    isScheduled: boolean;
}

export function useFollowOn(run: ProgramRun): { next?: FollowOn; again?: FollowOn } {
    const content = useContent();
    const { goal, equipment, preferredWeekdays } = useUser();
    const runs = useProgramRuns();
    const today = useToday();
    useWholeCatalogue();
    const finished = content.programs.get(run.schedule.programId);
    const next = useMemo(
        () => finished && programAfter(finished, content, { goal, equipment }),
        [finished, content, goal, equipment],
    );

    function offer(program: Program | undefined): FollowOn | undefined {
        if (!program?.published || workoutSequence(program, content.workouts.values()).length === 0)
            return undefined;
        return {
            program,
            plan: planAfter(run, program, preferredWeekdays, today),
            isScheduled: runs.some((each) => each.schedule.programId === program.id && each.next),
        };
    }
    return { next: offer(next), again: offer(finished) };
}
