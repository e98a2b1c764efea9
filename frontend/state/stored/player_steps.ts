import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { NO_CHOICES } from "@fitness/core/training/her_version";

/** A workout under way that 0.1.0 stored goes on as it was written, with no suggestions. */
export const withSwapsAndSuggestions = (active: ActiveWorkout): ActiveWorkout => ({
    ...active,
    choices: NO_CHOICES,
    goals: [],
    strength: false,
    lighterWeek: false,
    justDone: active.phase === "rest" && active.set > 0 ? active.position : null,
    items: active.items.map((item) => ({
        ...item,
        addedSets: 0,
        round: null,
        written: null,
        beforeSwap: [],
        fits: true,
        best: null,
        suggestion: null,
        trustedKg: null,
    })),
});
