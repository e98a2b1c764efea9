import { isExpired } from "@fitness/core/player/active_workout";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { useClock } from "@/state/clock";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { discardWithUndo, saveQuietly } from "./endings";
import { UnderWayCard } from "./under_way_card";
import { resumableText } from "./words";

/** The way back into a workout that she left, or that a kill interrupted. */
export function ResumeCard() {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const active = usePlayerState((state) => state.active);
    const expired = useClock(({ phoneNow }) => active !== null && isExpired(active, phoneNow));
    if (!active) return null;

    function resume() {
        player.dispatch({ type: "resume" });
        router.navigate("/workout");
    }

    return (
        <UnderWayCard active={active}>
            {expired ? (
                // It saves itself, so she sees this only when the phone refused to store it.
                <Button label={t("underWay.save")} onPress={() => saveQuietly(player).catch(showFailure)} />
            ) : (
                <>
                    <Text variant="caption">{resumableText(active)}</Text>
                    <Button label={t("underWay.resume")} onPress={resume} />
                </>
            )}
            <Button variant="text" label={t("end.discard")} onPress={() => discardWithUndo(player)} />
        </UnderWayCard>
    );
}
