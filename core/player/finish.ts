import type { PointsEvent, UserAchievement } from "../contract/activity";
import type { Input } from "../contract/endpoints";
import type { Effort, WorkoutLog } from "../contract/training";
import type { MemberData } from "../sync/tables";
import { isDone } from "../training/completion";
import { newBestsIn } from "../training/records";
import { pointsByReason } from "../points/by_reason";
import { streakOn } from "../points/streak";
import { msBetween, type Instant } from "../time/instants";
import { localDate } from "../time/zones";
import { countsOf, type ActiveWorkout } from "./active_workout";

function trainedSeconds({ activeMs, startedAt, lastSetAt }: ActiveWorkout): number {
    return Math.round(Math.min(activeMs, msBetween(startedAt, lastSetAt)) / 1000);
}

/** A workout ends with its last set, however much later it is saved. */
export function logOf(active: ActiveWorkout): Input<"POST /logs"> {
    const { logId, workoutId, sessionId, startedAt, lastSetAt, timezone, items } = active;
    return {
        id: logId,
        workoutId,
        sessionId,
        startedAt,
        endedAt: lastSetAt,
        timezone,
        ...countsOf(active),
        activeSeconds: trainedSeconds(active),
        sets: items.flatMap(({ exercise, efforts, setsDone, reps, seconds }) =>
            efforts.slice(0, setsDone).map((effort) => ({
                exerciseId: exercise.id,
                ...effort,
                ...(seconds === null ? { targetReps: reps } : { seconds }),
            })),
        ),
    };
}

export interface Celebration {
    logId: string;
    savedAt: Instant;
    title: string;
    completedItems: number;
    totalItems: number;
    activeSeconds: number;
    /** "unjudged" when the phone's catalogue has lost the workout, so that only the server can pay for it. */
    outcome: WorkoutLog["outcome"] | "unjudged";
    points: { reason: PointsEvent["reason"]; amount: number }[];
    streak: { before: number; after: number };
    badges: UserAchievement[];
    bests: { name: string; effort: Effort }[];
}

function added<Row>(before: Readonly<Record<string, Row>>, after: Readonly<Record<string, Row>>): Row[] {
    return Object.entries(after).flatMap(([key, row]) => (key in before ? [] : [row]));
}

/** What the log changed, read from her data just before and just after it was written. */
export function celebrationOf(
    active: ActiveWorkout,
    before: MemberData,
    after: MemberData,
    now: Instant,
): Celebration {
    const today = localDate(now, after.user.timezone);
    const counts = countsOf(active);
    const events = added(before.tables.pointsEvents, after.tables.pointsEvents);
    return {
        logId: active.logId,
        savedAt: now,
        title: active.title,
        ...counts,
        activeSeconds: trainedSeconds(active),
        outcome: after.tables.logs[active.logId]?.outcome ?? (isDone(counts) ? "unjudged" : "partial"),
        points: pointsByReason(events),
        streak: { before: streakOn(before, today).current, after: streakOn(after, today).current },
        badges: added(before.tables.achievements, after.tables.achievements),
        bests: newBestsIn(Object.values(after.tables.exerciseLogs), active.logId).map(({ name, set }) => ({
            name,
            effort: set,
        })),
    };
}
