import { hasProgress, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { isPlayable } from "@fitness/core/player/start";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { Button } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { useContent, useHasAccess } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";

type Props = { active: ActiveWorkout; onSaved?: () => void; onRestarted?: () => void };

/** What she can do with a workout that was left for hours. */
export function IdleChoices({ active, onSaved, onRestarted }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const content = useContent();
    const hasAccess = useHasAccess();
    const workout = content.workouts.get(active.workoutId);
    const worthSaving = hasProgress(active);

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
        player.start(workout, active.sessionId);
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
