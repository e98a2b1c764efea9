import type { Workout } from "@fitness/core/contract/content";
import type { Play } from "@fitness/core/player/play";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { toast } from "@/components/general/toast";
import { usePlayer } from "@/state/workout_under_way";
import { showFailure } from "@/util/failure";
import { UnderWayCard } from "./under_way_card";
import { standingText } from "./words";

type Props = { play: Play; idle: boolean; wanted: Workout };

/** She asked for a workout while another holds sets that are not saved yet. */
export function AnotherWorkout({ play, idle, wanted }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();

    function resume() {
        player.dispatch({ type: "resume" });
        router.setParams({ workoutId: play.workoutId, sessionId: play.sessionId ?? "" });
    }

    const save = () =>
        player
            .finish({ celebrate: false })
            .then((saved) => saved && toast(t("another.saved", { title: play.title })), showFailure);

    return (
        <Screen title={t("another.title")} back>
            <UnderWayCard play={play} idle={idle}>
                {!idle && <Text>{standingText(play)}</Text>}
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
