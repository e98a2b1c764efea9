import { countsOf, hasProgress, isFinished, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { AfterFirstFrame } from "@/components/general/after_first_frame";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { usePlayer } from "@/state/workout_under_way";
import { ExerciseList } from "./exercise_list";
import { DoubleTapGuard } from "./double_tap_guard";
import { discardWithUndo, endAction } from "./endings";
import { completionText } from "./words";

export function Review({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const finished = isFinished(active);

    // With every exercise done, putting the phone away is as good as tapping Finish.
    useEffect(() => {
        if (!finished) return;
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "background") player.finish().catch(console.warn);
        });
        return () => subscription.remove();
    }, [finished, player]);

    return (
        <Screen
            title={t("review.title")}
            subtitle={`${active.title} · ${t("doneCount", countsOf(active))}`}
            banner={null}
            footer={
                <DoubleTapGuard steppedAt={active.steppedAt}>
                    <Button {...endAction(player, active)} />
                </DoubleTapGuard>
            }
        >
            <Text>{hasProgress(active) ? completionText(active) : t("end.nothing")}</Text>
            <DoubleTapGuard steppedAt={active.steppedAt}>
                <Card>
                    <ExerciseList
                        active={active}
                        onChoose={(position) => player.dispatch({ type: "choose", position })}
                    />
                </Card>
            </DoubleTapGuard>
            <Text variant="caption" center>
                {t("review.hint")}
            </Text>
            {hasProgress(active) && (
                <DoubleTapGuard steppedAt={active.steppedAt}>
                    <Button variant="text" label={t("end.discard")} onPress={() => discardWithUndo(player)} />
                </DoubleTapGuard>
            )}
            <AfterFirstFrame>
                <RehearseFinish />
            </AfterFirstFrame>
        </Screen>
    );
}

function RehearseFinish() {
    const player = usePlayer();
    useEffect(() => void player.rehearseFinish().catch(console.warn), [player]);
    return null;
}
