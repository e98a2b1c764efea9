import { limitsFor } from "@fitness/core/content/fitting";
import { writtenMoveOf } from "@fitness/core/player/active_item";
import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/general/sheet";
import { useUser } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { EffortSheet } from "./effort_sheet";
import { ExerciseList } from "./exercise_list";
import { HowToSheet } from "./how_to_sheet";
import { SwapSheet } from "./swap_sheet";

/** A sheet stays on the set that it was opened for, while timers run on beneath it. */
export type SheetRequest = { name: "list" | "howTo" | "swap" | "effort"; position: number; set: number };

type Props = SheetRequest & { active: ActiveWorkout; open: boolean; onClose: () => void };

/** The sheet that she opened last. Each opening gets a new one, by its key. */
export function PlayerSheet({ name, position, set, active, open, onClose }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const user = useUser();
    const sheet = { open, onClose };
    const item = itemAt(active, position);
    // A swap must not change the sheet while it slides away.
    const [exercise] = useState(item.exercise);

    function choose(chosen: number) {
        onClose();
        if (chosen !== active.position) player.dispatch({ type: "choose", position: chosen });
    }

    switch (name) {
        case "list":
            return (
                <Sheet {...sheet} title={t("list.title")}>
                    <ExerciseList active={active} onChoose={choose} />
                </Sheet>
            );
        case "howTo":
            return <HowToSheet {...sheet} exercise={exercise} />;
        case "effort":
            return <EffortSheet {...sheet} item={item} position={position} set={set} />;
        case "swap": {
            const written = writtenMoveOf(item).exercise;
            return (
                <SwapSheet
                    {...sheet}
                    written={written}
                    current={exercise}
                    limits={limitsFor(user, active)}
                    onSwap={(to) => player.swap(written.id, to)}
                />
            );
        }
    }
}
