import type { FittedItem, StandingSwaps } from "@fitness/core/content/fitting";
import { blocksOf } from "@fitness/core/content/programs";
import { swapOptions } from "@fitness/core/content/swap_options";
import type { Exercise } from "@fitness/core/contract/content";
import type { HerVersion } from "@fitness/core/training/her_version";
import { useState } from "react";
import { Card } from "@/components/general/card";
import { Rows } from "@/components/general/row";
import { HowToSheet } from "@/components/workout/how_to_sheet";
import { SwapSheet } from "@/components/workout/swap_sheet";
import { useContent } from "@/state/hooks";
import { describeChange } from "./describe_change";
import { ExerciseRow } from "./exercise_row";

type Props = {
    version: HerVersion;
    todaysSwaps: StandingSwaps;
    onChange: (todaysSwaps: StandingSwaps) => void;
};

/** The exercise that a sheet is about. It outlasts the sheet's closing, which takes a moment. */
type Picked = { written: Exercise; current: Exercise };

export function PreviewExercises({ version, todaysSwaps, onChange }: Props) {
    const { exercises } = useContent();
    const [picked, setPicked] = useState<Picked>();
    const [sheet, setSheet] = useState<"swap" | "howTo">();
    const close = () => setSheet(undefined);

    function swap(written: Exercise, to: Exercise, always: boolean) {
        const others = Object.fromEntries(Object.entries(todaysSwaps).filter(([id]) => id !== written.id));
        onChange(always ? others : { ...others, [written.id]: to.id });
    }

    function rowOf(item: FittedItem) {
        const current = exercises.get(item.exerciseId);
        const written = exercises.get(item.standsInFor ?? item.exerciseId);
        if (!current || !written) return null;
        const change = version.changes.find(({ exerciseId }) => exerciseId === written.id);
        const canSwap = swapOptions(written, current, exercises, version.limits).length > 0;
        const show = (kind: typeof sheet) => () => {
            setPicked({ written, current });
            setSheet(kind);
        };
        return (
            <ExerciseRow
                key={item.order}
                item={item}
                exercise={current}
                note={change && describeChange(change, exercises, written.id in todaysSwaps)}
                onHowTo={show("howTo")}
                onSwap={canSwap ? show("swap") : undefined}
            />
        );
    }

    return (
        <>
            {blocksOf(version).map(({ label, items }, place) => (
                <Card key={place} title={label ?? undefined}>
                    <Rows>{items.map(rowOf)}</Rows>
                </Card>
            ))}
            {picked && (
                <>
                    <HowToSheet open={sheet === "howTo"} onClose={close} exercise={picked.current} />
                    <SwapSheet
                        {...picked}
                        open={sheet === "swap"}
                        onClose={close}
                        limits={version.limits}
                        onSwap={(to, always) => swap(picked.written, to, always)}
                    />
                </>
            )}
        </>
    );
}
