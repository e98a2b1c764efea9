// Apart from the schemas, so that a screen can list these without loading zod.
export const PROGRAM_TYPES = ["strength", "yoga", "mobility", "circuit"] as const;
export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export const DISH_TYPES = ["breakfast", "lunch", "dinner", "snack", "dessert", "drink"] as const;
export const DIFFICULTIES = ["easy", "medium", "hard"] as const;
export const TOPICS = ["training", "technique", "nutrition", "recovery", "health"] as const;
export const METRICS = ["workouts", "streak", "points", "weighIns"] as const;
export const POSES = ["front", "side", "back"] as const;
export const LEADERBOARD_PERIODS = ["weekly", "all"] as const;

export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];
