import { z } from "zod";
import { activityDay, dayReadings, pointsEvent, run, score, userAchievement } from "./activity";
import { bodyEntry, progressPhoto } from "./body";
import { entitlement } from "./entitlement";
import { instant } from "./fields";
import { collection, favourite } from "./saved_recipes";
import { exerciseRecord, logSets, schedule, scheduledSession, workoutLog } from "./training";
import { goalHistory, totals, user } from "./user";

/** The part of a member's data that there is one of. */
export const memberHead = z.object({ user, totals, goalHistory, entitlement });

/** The rest of it, as lists of rows by table. */
export const memberRows = z.object({
    schedules: z.array(schedule),
    sessions: z.array(scheduledSession),
    logs: z.array(workoutLog),
    logSets: z.array(logSets),
    records: z.array(exerciseRecord),
    days: z.array(activityDay),
    readings: z.array(dayReadings),
    dayRuns: z.array(run),
    weekRuns: z.array(run),
    pointsEvents: z.array(pointsEvent),
    scores: z.array(score),
    achievements: z.array(userAchievement),
    bodyEntries: z.array(bodyEntry),
    photos: z.array(progressPhoto),
    favourites: z.array(favourite),
    collections: z.array(collection),
    /** When the write that last changed each thing was made. */
    lastChanges: z.array(z.object({ subject: z.string(), madeAt: instant })),
});

export const removal = z.object({ table: memberRows.keyof(), key: z.string() });

export type MemberHead = z.infer<typeof memberHead>;
export type MemberRows = z.infer<typeof memberRows>;
export type Removal = z.infer<typeof removal>;
