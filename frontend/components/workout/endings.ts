import { countsOf, hasProgress, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { isDone } from "@fitness/core/training/completion";
import type { Action } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { i18n } from "@/locales/i18n";
import type { PlayerStore } from "@/state/player_store";
import { ask } from "@/util/ask";
import { leavePlayer } from "./leave";
import { completionText, resumableText } from "./words";

const t = i18n.getFixedT(null, "workout");

/** Ends the workout as it stands. Only one without a single set is dropped. */
export function endAction(player: PlayerStore, active: ActiveWorkout): Action {
    if (!hasProgress(active)) return { label: t("end.leave"), onPress: player.discard };
    return {
        label: t(isDone(countsOf(active)) ? "end.finish" : "end.savePartial"),
        onPress: () => void player.finish().catch(showFailure),
    };
}

/** Drops the workout with its sets, and offers it back for a moment. */
export function discardWithUndo(player: PlayerStore): void {
    player.dispatch({ type: "pause" });
    const { active } = player.store.getState();
    if (!active) return;
    player.discard();
    if (!hasProgress(active)) return;
    toast(t("end.discarded", { title: active.title }), {
        action: { label: t("undo"), onPress: () => player.putBack(active) },
    });
}

/** Saves it without Celebration, for when she is doing something else. */
export async function saveQuietly(player: PlayerStore): Promise<void> {
    const { active } = player.store.getState();
    if (!active) return;
    if (!hasProgress(active)) return player.discard();
    if (await player.finish({ celebrate: false })) toast(t("end.saved", { title: active.title }));
}

export async function askHowToEnd(player: PlayerStore): Promise<void> {
    const wasPaused = player.store.getState().active?.paused;
    player.dispatch({ type: "pause" });
    const { active } = player.store.getState();
    if (!active) return;
    const counts = countsOf(active);
    const ending = endAction(player, active);
    const discard = { label: t("end.discard"), value: "discard", variant: "danger" } as const;
    const progress = hasProgress(active)
        ? `${t("doneCount", counts)}. ${completionText(active)}`
        : t("end.nothing");
    const answer = await ask({
        title: t("end.title"),
        message: `${progress}\n\n${resumableText(active)}`,
        choices: [
            { label: ending.label, value: "end", variant: isDone(counts) ? "primary" : "outline" },
            { label: t("end.later"), value: "later" },
            ...(hasProgress(active) ? [discard] : []),
        ],
        cancel: t("end.keepGoing"),
    });
    if (answer === "end") ending.onPress();
    else if (answer === "later") leavePlayer();
    else if (answer === "discard") discardWithUndo(player);
    else if (!wasPaused) player.dispatch({ type: "resume" });
}
