import type { ScheduledSession, WorkoutLog } from "../contract/training";
import { isDone } from "../training/completion";
import { inDateOrder, isUpcoming } from "../schedule/sessions";
import type { PlainDate } from "../time/dates";

/** What Home says of her training today. */
export function agendaOn(
    sessions: readonly ScheduledSession[],
    logs: readonly WorkoutLog[],
    today: PlainDate,
) {
    const upcoming = sessions.filter((session) => isUpcoming(session, today)).sort(inDateOrder);
    const trained = logs.filter((log) => log.date === today && isDone(log));
    return {
        due: upcoming.filter((session) => session.date === today),
        next: upcoming.find((session) => session.date > today),
        trainedTitles: [...new Set(trained.map((log) => log.title))],
    };
}
