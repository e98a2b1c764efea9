import type { Catalogue, Exercise } from "@fitness/core/contract/content";

/** Gives an exercise that 0.1.0 stored the fields that fit it to her, with nothing marked. */
export const withFittingFields = (exercise: Exercise): Exercise => ({
    ...exercise,
    weightStep: "dumbbell",
    strains: [],
    alternatives: [],
    difficulty: 3,
    usualReps: null,
    usualSeconds: null,
});

/** The same for a whole catalogue. Its version has it fetched again at the next sync. */
export const catalogueWithFittingFields = ({ programs, workouts, exercises }: Catalogue): Catalogue => ({
    version: -1,
    programs: programs.map((program) => ({ ...program, goals: [], startNote: null, forRestDays: false })),
    workouts: workouts.map((workout) => ({
        ...workout,
        lighter: false,
        items: workout.items.map((item) => ({ ...item, round: null })),
    })),
    exercises: exercises.map(withFittingFields),
});
