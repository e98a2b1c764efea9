import { memberRows } from "@fitness/core/contract/member";
import type { Row, TableName } from "@fitness/core/sync/tables";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { columnsFor, type Columns } from "../../database/columns";
import { activityDays } from "../../models/activity_days";
import { bodyEntries } from "../../models/body_entries";
import { collections } from "../../models/collections";
import { dayReadings } from "../../models/day_readings";
import { dayRuns } from "../../models/day_runs";
import { exerciseLogs } from "../../models/exercise_logs";
import { favourites } from "../../models/favourites";
import { outsideWorkouts } from "../../models/outside_workouts";
import { pointsEvents } from "../../models/points_events";
import { progressPhotos } from "../../models/progress_photos";
import { schedules } from "../../models/schedules";
import { scores } from "../../models/scores";
import { sessions } from "../../models/sessions";
import { standingSwaps } from "../../models/standing_swaps";
import { userAchievements } from "../../models/user_achievements";
import { weekRuns } from "../../models/week_runs";
import { workoutLogs } from "../../models/workout_logs";
import { lastChanges } from "../../models/last_changes";

/** A model with `memberColumns`. */
export type MemberModel = PgTable & { userId: PgColumn; revision: PgColumn };

/** Where each of core's tables is stored. */
export const MODELS = {
    schedules,
    sessions,
    logs: workoutLogs,
    exerciseLogs,
    outsideWorkouts,
    standingSwaps,
    days: activityDays,
    readings: dayReadings,
    dayRuns,
    weekRuns,
    pointsEvents,
    scores,
    achievements: userAchievements,
    bodyEntries,
    photos: progressPhotos,
    favourites,
    collections,
    lastChanges,
} satisfies { [Name in TableName]: MemberModel & { $inferSelect: Row<Name> } };

/** The columns that hold a row as core knows it. */
export function rowColumns(table: TableName): Columns {
    return columnsFor<PgTable, string>(MODELS[table], memberRows.shape[table].element);
}
