import type { Workout } from "@fitness/core/contract/content";
import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { usePlayer } from "@/state/workout_under_way";
import { ask } from "@/util/ask";
import { saveQuietly } from "./endings";
import { UnderWayCard } from "./under_way_card";
import { completionText } from "./words";

/** She asked for a workout while another holds sets that are not saved yet. */
export function AnotherWorkout({ active, wanted }: { active: ActiveWorkout; wanted: Workout }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();

    function resume() {
        player.dispatch({ type: "resume" });
        router.setParams({ workoutId: active.workoutId, sessionId: active.sessionId ?? "" });
    }

    // There is no Undo here, since the next workout takes its place at once.
    async function discard() {
        const choices = [{ label: t("end.discard"), value: true, variant: "danger" }] as const;
        const title = t("another.discardTitle", { title: active.title });
        if (await ask({ title, message: t("another.discardMessage"), choices })) player.discard();
    }

    return (
        <Screen title={t("another.title")} back>
            <UnderWayCard active={active}>
                <Text>{completionText(active)}</Text>
            </UnderWayCard>
            <Button label={t("underWay.resume")} onPress={resume} />
            <Button
                label={t("another.saveAndStart", { title: wanted.title })}
                variant="outline"
                onPress={() => saveQuietly(player).catch(showFailure)}
            />
            <Button
                variant="text"
                label={t("another.discardAndStart", { title: wanted.title })}
                onPress={discard}
            />
        </Screen>
    );
}
