import { countsOf, hasProgress, type Play } from "@fitness/core/player/play";
import { isDone } from "@fitness/core/rules/completion";
import { useTranslation } from "react-i18next";
import type { Action } from "@/components/general/button";
import { usePlayer } from "@/state/workout_under_way";
import { showFailure } from "@/util/failure";

/** Ends the workout as it stands. Only one without a single set is dropped. */
export function useEnding(play: Play): Action {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    if (hasProgress(play)) {
        return {
            label: t(isDone(countsOf(play)) ? "end.finish" : "end.savePartial"),
            onPress: () => void player.finish().catch(showFailure),
        };
    }
    return { label: t("end.leave"), onPress: player.discard };
}
