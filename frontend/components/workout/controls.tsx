import { countsOf, hasProgress, itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { isDone } from "@fitness/core/training/completion";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { Button, ButtonRow } from "@/components/general/button";
import { usePlayer } from "@/state/workout_under_way";
import { leavePlayer } from "./leave";
import { DoubleTapGuard } from "./double_tap_guard";
import { useEndWorkoutAction } from "./use_end_workout_action";
import { completionText } from "./words";

function mainAction(active: ActiveWorkout) {
    const { exercise, seconds } = itemAt(active);
    if (active.paused) return "resume";
    if (active.phase === "ready") return "start";
    if (active.phase === "countdown") return "startNow";
    if (active.phase === "rest") return "skipRest";
    return exercise.sided && seconds !== null && active.side === "left" ? "switchSides" : "setDone";
}

export function Controls({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const { dispatch } = usePlayer();
    const ending = useEndWorkoutAction(active);

    async function end() {
        dispatch({ type: "pause" });
        const counts = countsOf(active);
        const answer = await ask({
            title: t("end.title"),
            message: hasProgress(active)
                ? `${t("doneCount", counts)}. ${completionText(active)}`
                : t("end.nothing"),
            choices: [
                { label: ending.label, value: "end", variant: isDone(counts) ? "primary" : "outline" },
                { label: t("end.later"), value: "later" },
            ],
            cancel: t("end.keepGoing"),
        });
        if (answer === "end") ending.onPress();
        else if (answer === "later") leavePlayer();
        else if (!active.paused) dispatch({ type: "resume" });
    }

    return (
        <DoubleTapGuard active={active}>
            <Button
                label={t(`player.main.${mainAction(active)}`)}
                onPress={() => dispatch({ type: "advance" })}
            />
            <ButtonRow>
                <Button
                    variant="outline"
                    label={t(active.paused ? "player.paused" : "player.pause")}
                    disabled={active.paused}
                    onPress={() => dispatch({ type: "pause" })}
                />
                <Button
                    variant="outline"
                    label={t("player.skip")}
                    onPress={() => dispatch({ type: "skip" })}
                />
                <Button variant="outline" label={t("player.end")} onPress={end} />
            </ButtonRow>
        </DoubleTapGuard>
    );
}
