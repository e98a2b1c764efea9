import { itemAt } from "@fitness/core/player/active_workout";
import { clearToast, toast, useToast } from "@/components/general/toast";
import { i18n } from "@/locales/i18n";
import type { PlayerStore } from "@/state/player_store";

const t = i18n.getFixedT(null, "workout");

/** Names the exercise that she skipped, and offers it back until she does a set or ends the workout. */
export function skipWithUndo(player: PlayerStore): void {
    const before = player.store.getState().active;
    player.dispatch({ type: "skip" });
    const after = player.store.getState().active;
    // The reducer ignores a tap that a timer beat, and the step that she then sees is not one that she skipped to.
    if (!before || after?.justDone !== null) return;
    if (after.position === before.position && after.phase !== "review") return;

    const action = { label: t("undo"), onPress: () => player.dispatch({ type: "undo_skip", before }) };
    toast(t("player.skipped", { name: itemAt(before).exercise.name }), { action });
    const stop = player.store.subscribe(({ active }) => {
        if (active?.justDone === null) return;
        if (useToast.getState().current?.action === action) clearToast();
        stop();
    });
}
