import { countsOf, hasProgress, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { isDone } from "@fitness/core/training/completion";
import { useTranslation } from "react-i18next";
import type { Action } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { usePlayer } from "@/state/workout_under_way";

/** Ends the workout as it stands. Only one without a single set is dropped. */
export function useEndWorkoutAction(active: ActiveWorkout): Action {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    if (hasProgress(active)) {
        return {
            label: t(isDone(countsOf(active)) ? "end.finish" : "end.savePartial"),
            onPress: () => void player.finish().catch(showFailure),
        };
    }
    return { label: t("end.leave"), onPress: player.discard };
}
