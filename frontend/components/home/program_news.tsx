import { needsCarryingOn, runToCelebrate } from "@fitness/core/schedule/program_runs";
import { useStore } from "zustand";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { useAccount, useToday } from "@/state/hooks";
import { CarryOnCard } from "./carry_on_card";
import { FinishedCard } from "./finished_card";

/** A program that she finished, and those that have stalled. A dismissed offer returns after a further miss. */
export function ProgramNews() {
    const { homeNotes } = useAccount();
    const runs = useProgramRuns();
    const today = useToday();
    const notes = useStore(homeNotes.store);
    if (!notes) return null;

    const finished = runToCelebrate(runs, today);
    return runs.map((run) => {
        const card = `${run.schedule.id} ${run === finished ? "finished" : run.missedInARow.at(-1)?.date}`;
        if (notes.dismissed.includes(card)) return null;
        const onDismiss = () => homeNotes.dismiss(card);
        if (run === finished) return <FinishedCard key={card} run={run} onDismiss={onDismiss} />;
        return (
            needsCarryingOn(run, notes.lapsedOn) && <CarryOnCard key={card} run={run} onDismiss={onDismiss} />
        );
    });
}
