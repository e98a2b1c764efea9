import type { Workout } from "@fitness/core/contract/content";
import { asPlayed, herVersionOf } from "@fitness/core/training/her_version";
import { useContent, useTable, useUser } from "@/state/hooks";

/** For a list. The function gives a workout with her items and her length, so the list agrees with the preview. */
export function useAsPlayed(): (workout: Workout) => Workout {
    const her = { user: useUser(), tables: { standingSwaps: useTable("standingSwaps") } };
    const content = useContent();
    return (workout) => asPlayed(workout, herVersionOf(workout, her, content));
}
