// Apart from the schemas, so that a screen can list these without loading zod.
export const PROGRAM_TYPES = ["strength", "yoga", "mobility", "circuit"] as const;
export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export const GOALS = ["strength", "fitness", "mobility", "calm", "postnatal", "bones"] as const;
/** Weight on the hands; kneeling, lunges and deep knee bends; jumping; curling the trunk or lifting both legs. */
export const STRAINS = ["wrists", "knees", "jumping", "crunches"] as const;
/** What a member may own. A gym includes the others. */
export const EQUIPMENT = ["dumbbells", "band", "gym"] as const;
/** A machine steps like a barbell. */
export const WEIGHT_STEPS = ["dumbbell", "barbell"] as const;
export const DISH_TYPES = ["breakfast", "lunch", "dinner", "snack", "dessert", "drink"] as const;
export const DIFFICULTIES = ["easy", "medium", "hard"] as const;
export const TOPICS = ["training", "technique", "nutrition", "recovery", "health"] as const;
export const METRICS = ["workouts", "streak", "points", "weighIns"] as const;
export const FEELINGS = ["easy", "right", "hard"] as const;
export const POSES = ["front", "side", "back"] as const;
export const LEADERBOARD_PERIODS = ["weekly", "all"] as const;

export type Goal = (typeof GOALS)[number];
export type Strain = (typeof STRAINS)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

export const OUTSIDE_KINDS = ["run", "walk", "cycle", "swim", "class", "sport", "other"] as const;
