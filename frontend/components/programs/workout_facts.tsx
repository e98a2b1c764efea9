import type { Workout } from "@fitness/core/contract/content";
import { asPlayed } from "@fitness/core/training/her_version";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/general/text";
import { useHerVersion } from "@/components/workout/use_her_version";
import { useContent } from "@/state/hooks";
import { describeWorkout } from "./describe";

/** The length, equipment and points of her version, for a card that can start it without the preview. */
export function WorkoutFacts({ workout }: { workout: Workout }) {
    const { t } = useTranslation("programs");
    const { exercises } = useContent();
    const version = useHerVersion(workout);
    return (
        <>
            <Text variant="caption">{describeWorkout(asPlayed(workout, version), exercises)}</Text>
            {!version.fits && (
                <Text variant="caption" color="danger">
                    {t("fit.seeWhy")}
                </Text>
            )}
        </>
    );
}
