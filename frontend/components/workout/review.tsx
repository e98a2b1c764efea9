import { countsOf, hasProgress, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { usePlayer } from "@/state/workout_under_way";
import { ExerciseList } from "./exercise_list";
import { Settling } from "./settling";
import { useEnding } from "./use_ending";
import { completionText } from "./words";

export function Review({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const { dispatch } = usePlayer();
    const ending = useEnding(active);
    return (
        <Screen
            title={t("review.title")}
            subtitle={`${active.title} · ${t("doneCount", countsOf(active))}`}
            banner={null}
            footer={
                <Settling active={active}>
                    <Button {...ending} />
                </Settling>
            }
        >
            <Text>{hasProgress(active) ? completionText(active) : t("end.nothing")}</Text>
            <Settling active={active}>
                <Card>
                    <ExerciseList
                        active={active}
                        onChoose={(position) => dispatch({ type: "choose", position })}
                    />
                </Card>
            </Settling>
            <Text variant="caption" center>
                {t("review.hint")}
            </Text>
        </Screen>
    );
}
