import { countsOf, hasProgress, type Play } from "@fitness/core/player/play";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { usePlayer } from "@/state/workout_under_way";
import { ExerciseList } from "./exercise_list";
import { Settling } from "./settling";
import { useEnding } from "./use_ending";
import { standingText } from "./words";

export function Review({ play }: { play: Play }) {
    const { t } = useTranslation("workout");
    const { dispatch } = usePlayer();
    const ending = useEnding(play);
    return (
        <Screen
            title={t("review.title")}
            subtitle={`${play.title} · ${t("doneCount", countsOf(play))}`}
            banner={null}
            footer={
                <Settling play={play}>
                    <Button {...ending} />
                </Settling>
            }
        >
            <Text>{hasProgress(play) ? standingText(play) : t("end.nothing")}</Text>
            <Settling play={play}>
                <Card>
                    <ExerciseList
                        play={play}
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
