import { estimatedMinutes, shortVersionOf } from "../content/duration";
import {
    fitWorkout,
    limitsFor,
    type FittedWorkout,
    type Limits,
    type StandingSwaps,
} from "../content/fitting";
import type { Goal } from "../content_kinds";
import type { Workout } from "../contract/content";
import type { Tables } from "../sync/tables";
import type { WriteContent } from "../sync/write_rule";

/** The part of her data that shapes a workout. */
export interface Her {
    user: Limits & { goal: Goal | null };
    tables: Pick<Tables, "standingSwaps">;
}

/** What she chose for this one time. */
export interface TodaysChoices {
    short: boolean;
    /** These win over her standing swaps. An exercise swapped for itself is done as written. */
    swaps: StandingSwaps;
}

export const NO_CHOICES: TodaysChoices = { short: false, swaps: {} };

export interface HerVersion extends FittedWorkout {
    /** Hers, with those of her goal and of the workout's program. */
    limits: Limits;
    minutes: number;
    /** The length of the short version, or null when it saves too little to be offered. */
    shortMinutes: number | null;
}

/** The workout as the player will play it for her, and as every preview must show it. */
export function herVersionOf(
    workout: Workout,
    { user, tables }: Her,
    { programs, exercises }: Pick<WriteContent, "programs" | "exercises">,
    choices: TodaysChoices = NO_CHOICES,
): HerVersion {
    const limits = limitsFor(user, programs.get(workout.programId));
    const standing = Object.values(tables.standingSwaps).map(
        (swap) => [swap.exerciseId, swap.replacementId] as const,
    );
    const fitted = fitWorkout(workout, exercises, limits, {
        ...Object.fromEntries(standing),
        ...choices.swaps,
    });
    const short = shortVersionOf(fitted.items, exercises);
    const fullMinutes =
        fitted.changes.length > 0 ? estimatedMinutes(fitted.items, exercises) : workout.durationMin;
    return {
        ...fitted,
        ...(choices.short ? { items: short.items, minutes: short.minutes } : { minutes: fullMinutes }),
        limits,
        shortMinutes: short.offered ? short.minutes : null,
    };
}

/** The workout with her items and her length, for whatever describes a workout. */
export function asPlayed(workout: Workout, { items, minutes }: HerVersion): Workout {
    return { ...workout, items, durationMin: minutes };
}
