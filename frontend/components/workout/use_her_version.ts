import type { Workout } from "@fitness/core/contract/content";
import { herVersionOf, type HerVersion, type TodaysChoices } from "@fitness/core/training/her_version";
import { useMemo } from "react";
import { useContent, useTable, useUser } from "@/state/hooks";

/** What the player would play for her now. */
export function useHerVersion(workout: Workout, choices?: TodaysChoices): HerVersion {
    const user = useUser();
    const standingSwaps = useTable("standingSwaps");
    const content = useContent();
    return useMemo(
        () => herVersionOf(workout, { user, tables: { standingSwaps } }, content, choices),
        [workout, user, standingSwaps, content, choices],
    );
}
