import type { ScheduledSession, SessionStatus, WorkoutLog } from "../contract/training";
import { derivedId } from "../ids";
import type { PlainDate } from "../time/dates";
import type { ProgramRun } from "./program_runs";
import { sessionStatus } from "./sessions";

export interface RunStep {
    position: number;
    status: SessionStatus;
    /** Undefined for one done before the phone's horizon, until its log has been fetched. */
    session?: Pick<ScheduledSession, "id" | "workoutId" | "title" | "date">;
}

/** Her own sessions of a running program, in order, whatever an editor has done to the program since. */
export function runSteps(
    { schedule, total }: ProgramRun,
    held: readonly ScheduledSession[],
    olderLogs: readonly WorkoutLog[],
    today: PlainDate,
): RunStep[] {
    const hers = held.filter((session) => session.scheduleId === schedule.id);
    // A session that the phone lacks is done, unless ending the program took it off. Those are the last.
    let doneLongAgo = schedule.totalSessions - hers.length;
    return Array.from({ length: total }).flatMap((_, position): RunStep[] => {
        const session = hers.find((each) => each.position === position);
        if (session) return [{ position, status: sessionStatus(session, today), session }];
        if (doneLongAgo-- <= 0) return [];
        const id = derivedId(schedule.id, position);
        const log = olderLogs.find(({ sessionId, outcome }) => sessionId === id && outcome !== "partial");
        return [{ position, status: "done", session: log && { ...log, id } }];
    });
}
