import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { useEffect, useMemo, useRef, useState } from "react";
import { usePlayer } from "@/state/workout_under_way";
import type { SheetRequest } from "./player_sheet";

type SheetState = SheetRequest & { open: boolean; opening: number; holdsSets: boolean };

/** The functions in `show` never change, so the parts that take them are not drawn again on each tap. */
export function useSheets({ phase, paused }: ActiveWorkout) {
    const player = usePlayer();
    const [sheet, setSheet] = useState<SheetState>();
    const hasPaused = useRef(false);

    const show = useMemo(() => {
        function open(name: SheetRequest["name"], at?: { position: number; set: number }) {
            const { active } = player.store.getState();
            if (!active) return;
            const { position, set } = at ?? active;
            // No set runs while she learns or picks an exercise, and none begins behind a sheet from a rest.
            const holdsSets = name === "howTo" || name === "swap" || active.phase === "rest";
            setSheet((last) => ({
                name,
                position,
                set,
                holdsSets,
                open: true,
                opening: (last?.opening ?? 0) + 1,
            }));
        }
        return {
            list: () => open("list"),
            howTo: () => open("howTo"),
            swap: () => open("swap"),
            effort: () => open("effort"),
            effortAt: (position: number, set: number) => open("effort", { position, set }),
        };
    }, [player]);

    const mustPause = sheet?.open && sheet.holdsSets && phase !== "rest" && !paused;
    useEffect(() => {
        if (!mustPause) return;
        hasPaused.current = true;
        player.dispatch({ type: "pause" });
    }, [mustPause, player]);

    function close() {
        if (hasPaused.current) player.dispatch({ type: "resume" });
        hasPaused.current = false;
        setSheet(sheet && { ...sheet, open: false });
    }

    return { sheet, show, close };
}
