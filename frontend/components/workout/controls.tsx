import { countsOf, hasProgress, itemAt, type Play } from "@fitness/core/player/play";
import { isDone } from "@fitness/core/rules/completion";
import { useTranslation } from "react-i18next";
import { ask } from "@/components/general/ask";
import { Button, ButtonRow } from "@/components/general/button";
import { usePlayer } from "@/state/workout_under_way";
import { leavePlayer } from "./leave";
import { Settling } from "./settling";
import { useEnding } from "./use_ending";
import { standingText } from "./words";

function mainAction(play: Play) {
    const { exercise, seconds } = itemAt(play);
    if (play.paused) return "resume";
    if (play.phase === "ready") return "start";
    if (play.phase === "countdown") return "startNow";
    if (play.phase === "rest") return "skipRest";
    return exercise.sided && seconds !== null && play.side === "left" ? "switchSides" : "setDone";
}

export function Controls({ play }: { play: Play }) {
    const { t } = useTranslation("workout");
    const { dispatch } = usePlayer();
    const ending = useEnding(play);

    async function end() {
        dispatch({ type: "pause" });
        const counts = countsOf(play);
        const answer = await ask({
            title: t("end.title"),
            message: hasProgress(play)
                ? `${t("doneCount", counts)}. ${standingText(play)}`
                : t("end.nothing"),
            choices: [
                { label: ending.label, value: "end", variant: isDone(counts) ? "primary" : "outline" },
                { label: t("end.later"), value: "later" },
            ],
            cancel: t("end.keepGoing"),
        });
        if (answer === "end") ending.onPress();
        else if (answer === "later") leavePlayer();
        else if (!play.paused) dispatch({ type: "resume" });
    }

    return (
        <Settling play={play}>
            <Button
                label={t(`player.main.${mainAction(play)}`)}
                onPress={() => dispatch({ type: "advance" })}
            />
            <ButtonRow>
                <Button
                    variant="outline"
                    label={t(play.paused ? "player.paused" : "player.pause")}
                    disabled={play.paused}
                    onPress={() => dispatch({ type: "pause" })}
                />
                <Button
                    variant="outline"
                    label={t("player.skip")}
                    onPress={() => dispatch({ type: "skip" })}
                />
                <Button variant="outline" label={t("player.end")} onPress={end} />
            </ButtonRow>
        </Settling>
    );
}
