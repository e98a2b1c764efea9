import { isIdle } from "@fitness/core/player/active_workout";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { useClock } from "@/state/clock";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { IdleChoices } from "./idle_choices";
import { UnderWayCard } from "./under_way_card";

/** Home's way back into a workout that she left, or that a kill interrupted. */
export function ResumeCard() {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const active = usePlayerState((state) => state.active);
    const idle = useClock(({ phoneNow }) => active !== null && isIdle(active, phoneNow));
    if (!active) return null;

    function resume() {
        player.dispatch({ type: "resume" });
        router.navigate("/workout");
    }

    return (
        <UnderWayCard active={active} idle={idle}>
            {idle ? (
                <IdleChoices
                    active={active}
                    onSaved={() => router.navigate("/celebration")}
                    onRestarted={() => router.navigate("/workout")}
                />
            ) : (
                <Button label={t("underWay.resume")} onPress={resume} />
            )}
        </UnderWayCard>
    );
}
