import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import type { FinishedWorkout } from "@/state/player_store";
import { WorkoutHeading } from "./workout_heading";

type Props = { workout: FinishedWorkout; reason: "waiting" | "held"; onContinue: () => void };

/** For a log that is only in the queue: the phone's catalogue has lost its workout, or the server turned it away. */
export function UnjudgedWorkout({ workout, reason, onContinue }: Props) {
    const { t } = useTranslation(["celebration", "common"]);
    const footer = <Button label={t("common:continue")} onPress={onContinue} />;
    return (
        <Screen banner={null} footer={footer}>
            <WorkoutHeading workout={workout} />
            <Card>
                <Text>{t(`why.${reason}`)}</Text>
            </Card>
        </Screen>
    );
}
