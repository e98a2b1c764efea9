import { memberHead, memberRows } from "@fitness/core/contract/member";
import { TABLE_NAMES, type Row, type TableName } from "@fitness/core/sync/tables";
import { shapeOf, type Shape } from "../../database/shape";
import { activityDays } from "../../models/activity_days";
import { bodyEntries } from "../../models/body_entries";
import { collections } from "../../models/collections";
import { dayReadings } from "../../models/day_readings";
import { dayRuns } from "../../models/day_runs";
import { entitlements } from "../../models/entitlements";
import { exerciseRecords } from "../../models/exercise_records";
import { favourites } from "../../models/favourites";
import { logSets } from "../../models/log_sets";
import { pointsEvents } from "../../models/points_events";
import { progressPhotos } from "../../models/progress_photos";
import { schedules } from "../../models/schedules";
import { scores } from "../../models/scores";
import { sessions } from "../../models/sessions";
import { userAchievements } from "../../models/user_achievements";
import { users } from "../../models/users";
import { weekRuns } from "../../models/week_runs";
import { workoutLogs } from "../../models/workout_logs";
import { lastChanges } from "../../models/last_changes";

/** Where each of core's tables is stored. */
export const MODELS = {
    schedules,
    sessions,
    logs: workoutLogs,
    logSets,
    records: exerciseRecords,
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
} satisfies { [Name in TableName]: { $inferSelect: Row<Name> } };

export const ROW_SHAPES = Object.fromEntries(
    TABLE_NAMES.map((name) => [
        name,
        shapeOf(MODELS[name], Object.keys(memberRows.shape[name].element.shape)),
    ]),
) as Record<TableName, Shape>;

export const USER_SHAPE = shapeOf(users, Object.keys(memberHead.shape.user.shape));
export const TOTALS_SHAPE = shapeOf(users, Object.keys(memberHead.shape.totals.shape));
export const ENTITLEMENT_SHAPE = shapeOf(entitlements, Object.keys(memberHead.shape.entitlement.shape));
