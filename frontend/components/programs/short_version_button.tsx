import type { Workout } from "@fitness/core/contract/content";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { useHerVersion } from "@/components/workout/use_her_version";
import { startWorkout } from "./links";

/** Starts the short version. It draws nothing when that would save too little. */
export function ShortVersionButton({ workout, sessionId }: { workout: Workout; sessionId?: string }) {
    const { t } = useTranslation("programs");
    const { shortMinutes } = useHerVersion(workout);
    if (shortMinutes === null) return null;
    return (
        <Button
            variant="text"
            label={t("short.start", { minutes: shortMinutes })}
            onPress={() => startWorkout(workout.id, sessionId, { short: true })}
        />
    );
}
