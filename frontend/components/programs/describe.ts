import type { Exercise, Program, Workout, WorkoutItem } from "@fitness/core/contract/content";
import { equipmentFor, minutesRange } from "@fitness/core/content/programs";
import { i18n } from "@/locales/i18n";

/** Joins the facts that are there into one line. */
export function factLine(...facts: (string | false | undefined)[]): string {
    return facts.filter(Boolean).join(" · ");
}

export function describeKind({ type, level }: Program): string {
    return factLine(i18n.t(`programs:type.${type}`), i18n.t(`programs:level.${level}`).toLowerCase());
}

export function describePace({ weeks, sessionsPerWeek }: Pick<Program, "weeks" | "sessionsPerWeek">): string {
    return factLine(
        i18n.t("programs:weeks", { count: weeks }),
        i18n.t("programs:perWeek", { count: sessionsPerWeek }),
    );
}

export function describeEquipment(
    workouts: readonly Workout[],
    exercises: ReadonlyMap<string, Exercise>,
): string {
    return equipmentFor(workouts, exercises).join(", ") || i18n.t("programs:noEquipment");
}

export function describeMinutes(workouts: readonly Workout[]): string | undefined {
    const range = minutesRange(workouts);
    if (!range) return undefined;
    return range.min < range.max
        ? i18n.t("programs:minutesRange", { ...range })
        : i18n.t("programs:minutes", { count: range.min });
}

export function describeLength({ durationMin, items }: Workout): string {
    return factLine(
        i18n.t("programs:minutes", { count: durationMin }),
        i18n.t("programs:exercises", { count: items.length }),
    );
}

export function describeWorkout(workout: Workout, exercises: ReadonlyMap<string, Exercise>): string {
    return factLine(
        describeLength(workout),
        describeEquipment([workout], exercises),
        i18n.t("points", { count: workout.pointsValue }),
    );
}

/** Such as "2 × 10 reps each side". */
export function describeTarget({ sets, reps, seconds }: WorkoutItem, { sided }: Exercise): string {
    const effort = seconds
        ? i18n.t("programs:workout.seconds", { count: seconds })
        : i18n.t("programs:workout.reps", { count: reps ?? 1 });
    const dose = sets && sets > 1 ? i18n.t("programs:workout.sets", { sets, effort }) : effort;
    return sided ? i18n.t("programs:workout.eachSide", { dose }) : dose;
}
