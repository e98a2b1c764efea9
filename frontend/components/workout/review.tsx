import { countsOf, hasProgress, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { usePlayer } from "@/state/workout_under_way";
import { ExerciseList } from "./exercise_list";
import { DoubleTapGuard } from "./double_tap_guard";
import { useEndWorkoutAction } from "./use_end_workout_action";
import { completionText } from "./words";

export function Review({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const { dispatch } = usePlayer();
    const ending = useEndWorkoutAction(active);
    return (
        <Screen
            title={t("review.title")}
            subtitle={`${active.title} · ${t("doneCount", countsOf(active))}`}
            banner={null}
            footer={
                <DoubleTapGuard active={active}>
                    <Button {...ending} />
                </DoubleTapGuard>
            }
        >
            <Text>{hasProgress(active) ? completionText(active) : t("end.nothing")}</Text>
            <DoubleTapGuard active={active}>
                <Card>
                    <ExerciseList
                        active={active}
                        onChoose={(position) => dispatch({ type: "choose", position })}
                    />
                </Card>
            </DoubleTapGuard>
            <Text variant="caption" center>
                {t("review.hint")}
            </Text>
        </Screen>
    );
}
