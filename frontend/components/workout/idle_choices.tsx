import { hasProgress, type Play } from "@fitness/core/player/play";
import { isPlayable } from "@fitness/core/player/start";
import { useTranslation } from "react-i18next";
import { ask } from "@/components/general/ask";
import { Button } from "@/components/general/button";
import { useContent, useHasAccess } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { showFailure } from "@/util/failure";

type Props = { play: Play; onSaved?: () => void; onRestarted?: () => void };

/** What she can do with a workout that was left for hours. */
export function IdleChoices({ play, onSaved, onRestarted }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const content = useContent();
    const hasAccess = useHasAccess();
    const workout = content.workouts.get(play.workoutId);
    const worthSaving = hasProgress(play);

    const save = () => player.finish().then((saved) => saved && onSaved?.(), showFailure);

    async function restart() {
        const sure =
            !worthSaving ||
            (await ask({
                title: t("idle.restartTitle"),
                message: t("idle.restartMessage"),
                choices: [{ label: t("idle.restart"), value: true, variant: "danger" }],
            }));
        if (!sure || !workout) return;
        player.start(workout, play.sessionId);
        onRestarted?.();
    }

    return (
        <>
            {worthSaving && <Button label={t("idle.save")} onPress={save} />}
            {hasAccess && isPlayable(workout, content) && (
                <Button
                    label={t("idle.restart")}
                    variant={worthSaving ? "outline" : "primary"}
                    onPress={restart}
                />
            )}
            {!worthSaving && <Button label={t("idle.drop")} variant="outline" onPress={player.discard} />}
        </>
    );
}
