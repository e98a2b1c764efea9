import type { Workout } from "../contract/content";
import type { Input } from "../contract/endpoints";
import type { ScheduledSession, WorkoutLog } from "../contract/training";
import { DAYS_TO_RECORD_LATE, ITEMS_PER_WORKOUT } from "../limits";
import { addDays, earlier, type PlainDate } from "../time/dates";
import { addMs, type Instant } from "../time/instants";
import { localInstant } from "../time/zones";
import { isDone } from "./completion";

/** Whether she can still record a workout that she did on that date without the phone. */
export function isRecordable(date: PlainDate, today: PlainDate): boolean {
    return date <= today && date >= addDays(today, -DAYS_TO_RECORD_LATE);
}

/** Whether a session offers "I did this". `logs` must include those of its date. */
export function offersDidThis(
    session: ScheduledSession,
    logs: readonly WorkoutLog[],
    today: PlainDate,
): boolean {
    const { date, status } = session;
    return (
        status !== "done" &&
        isRecordable(date, today) &&
        !logs.some((log) => log.date === date && isDone(log))
    );
}

/** The log that "I did this" makes: a whole workout of the stated length, with no sets. */
export function didThisLog(
    session: ScheduledSession,
    { durationMin, items }: Pick<Workout, "durationMin" | "items">,
    { id, now, timezone }: { id: string; now: Instant; timezone: string },
): Input<"POST /logs"> {
    const startedAt = earlier(localInstant(session.date, "12:00", timezone), now);
    const totalItems = Math.max(items.length, ITEMS_PER_WORKOUT.min);
    return {
        id,
        workoutId: session.workoutId,
        sessionId: session.id,
        startedAt,
        endedAt: addMs(startedAt, durationMin * 60_000),
        timezone,
        completedItems: totalItems,
        totalItems,
    };
}
