export interface Range {
    min: number;
    max: number;
}

export const STEP_GOAL = { min: 1_000, max: 50_000, default: 8_000 };
export const ACTIVE_CAL_GOAL = { min: 50, max: 3_000, default: 400 };
export const WEEKLY_WORKOUT_GOAL = { min: 1, max: 7, default: 3 };
export const MINUTES_TO_TRAIN = { min: 5, max: 180 };
export const SIGN_IN_CODE_MINUTES = 10;
export const NICKNAME_LENGTH = { min: 3, max: 20 };
export const HEIGHT_CM = { min: 100, max: 250 };

export const WEIGHT_KG = { min: 30, max: 300 };
export const MEASUREMENT_CM = { min: 30, max: 250 };
export const BODY_FAT_PCT = { min: 3, max: 70 };

export const ITEMS_PER_WORKOUT = { min: 1, max: 100 };
export const SETS_PER_ITEM = { min: 1, max: 20 };
export const SET_REPS = { min: 0, max: 999 };
export const SET_WEIGHT_KG = { min: 0, max: 500 };
export const SET_SECONDS = { min: 0, max: 7_200 };
export const TRAINING_SECONDS = { min: 0, max: 86_400 };
export const LOG_NOTE_LENGTH = 1_000;
export const MAX_LOGS_A_DAY = 50;
export const MAX_SETS_A_DAY = 2_000;
export const MAX_EXERCISES_A_DAY = 600;

export const OUTSIDE_MINUTES = { min: 10, max: 600 };
export const MAX_OUTSIDE_WORKOUTS_A_DAY = 5;
/** How far back she can add an outside workout, or say that she did a session. */
export const DAYS_TO_RECORD_LATE = 7;

export const MANUAL_STEPS = { max: 100_000, daysBack: 7 };
export const HEALTH_STEPS = { max: 200_000, daysBack: 30 };
export const MAX_DAYS_PER_UPLOAD = 400;

export const MAX_DAYS_AHEAD = 730;
export const MAX_SESSIONS_PER_PROGRAM = 52 * 7;
export const MAX_UPCOMING_SESSIONS = 1_000;
export const MAX_CALENDAR_DAYS = 366;

export const MAX_COLLECTIONS = 50;
export const MAX_RECIPES_PER_COLLECTION = 500;
export const MAX_WRITE_IDS_PER_SYNC = 5_000;

export const MAX_JPEG_BYTES = 10 * 1024 * 1024;
export const MAX_MP4_BYTES = 50 * 1024 * 1024;
