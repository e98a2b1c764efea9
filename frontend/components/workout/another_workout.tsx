import type { Workout } from "@fitness/core/contract/content";
import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { toast } from "@/components/general/toast";
import { usePlayer } from "@/state/workout_under_way";
import { UnderWayCard } from "./under_way_card";
import { completionText } from "./words";

type Props = { active: ActiveWorkout; idle: boolean; wanted: Workout };

/** She asked for a workout while another holds sets that are not saved yet. */
export function AnotherWorkout({ active, idle, wanted }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();

    function resume() {
        player.dispatch({ type: "resume" });
        router.setParams({ workoutId: active.workoutId, sessionId: active.sessionId ?? "" });
    }

    const save = () =>
        player
            .finish({ celebrate: false })
            .then((saved) => saved && toast(t("another.saved", { title: active.title })), showFailure);

    return (
        <Screen title={t("another.title")} back>
            <UnderWayCard active={active} idle={idle}>
                {!idle && <Text>{completionText(active)}</Text>}
            </UnderWayCard>
            {!idle && <Button label={t("underWay.resume")} onPress={resume} />}
            <Button
                label={t("another.saveAndStart", { title: wanted.title })}
                variant={idle ? "primary" : "outline"}
                onPress={save}
            />
        </Screen>
    );
}
