import type { PointsEvent, UserAchievement } from "../contract/activity";
import type { Input } from "../contract/endpoints";
import type { Effort, WorkoutLog } from "../contract/training";
import type { MemberData } from "../sync/tables";
import { isDone } from "../training/completion";
import { beats } from "../training/records";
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
        sets: items.flatMap(({ exercise, efforts, setsDone }) =>
            efforts.slice(0, setsDone).map((effort) => ({ exerciseId: exercise.id, ...effort })),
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
    const exercises = new Map(active.items.map(({ exercise }) => [exercise.id, exercise.name]));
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
        // A first time beats nothing, so it is not called a best.
        bests: [...exercises].flatMap(([id, name]) => {
            const [old, effort] = [before.tables.records[id]?.best, after.tables.records[id]?.best];
            return old && effort && beats(effort, old) ? [{ name, effort }] : [];
        }),
    };
}
