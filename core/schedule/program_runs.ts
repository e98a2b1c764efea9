import type { Schedule, ScheduledSession } from "../contract/training";
import { inDateOrder, isUpcoming, remainingSessions, sessionStatus } from "./sessions";
import { addDays, byTime, daysBetween, type PlainDate } from "../time/dates";

const MISSES_BEFORE_OFFER = 2;
const DAYS_CELEBRATED = 14;

/** How far she is through one schedule. */
export interface ProgramRun {
    schedule: Schedule;
    state: "running" | "finished" | "ended";
    done: number;
    /** Its full length, also when she ended it early. */
    total: number;
    /** Planned and missed, in program order. */
    remaining: ScheduledSession[];
    next: ScheduledSession | undefined;
    /** Its misses, oldest first, without any lone one that she has trained since. */
    missedInARow: ScheduledSession[];
    /** Undefined also when that is further back than the phone holds. */
    lastDoneOn: PlainDate | undefined;
}

export const fullLength = ({ totalSessions, removedSessions }: Schedule) => totalSessions + removedSessions;

/** Whether she did its last session, leaving aside those that she skipped. */
function reachedTheEnd({ totalSessions }: Schedule, open: readonly ScheduledSession[]): boolean {
    const statusAt = new Map(open.map((session) => [session.position, session.status]));
    let position = totalSessions - 1;
    while (statusAt.get(position) === "skipped") position--;
    return !statusAt.has(position);
}

/** Training again makes up for one miss, but not for several in a row. */
function missesToMakeUp(
    open: readonly ScheduledSession[],
    lastDoneOn: PlainDate | undefined,
    today: PlainDate,
) {
    const openAt = new Map(open.map((session) => [session.position, session]));
    const isMissed = (session?: ScheduledSession) => session && sessionStatus(session, today) === "missed";
    function neighbour({ position }: ScheduledSession, step: number) {
        do position += step;
        while (openAt.get(position)?.status === "skipped");
        return openAt.get(position);
    }
    return open.filter(
        (session) =>
            isMissed(session) &&
            (session.date > (lastDoneOn ?? "") || [-1, 1].some((step) => isMissed(neighbour(session, step)))),
    );
}

function runOf(
    schedule: Schedule,
    all: readonly ScheduledSession[],
    today: PlainDate,
    takenUpAgain: boolean,
): ProgramRun {
    const sessions = all.filter((session) => session.scheduleId === schedule.id).sort(inDateOrder);
    // Old done sessions leave the phone but open ones never do, so the count comes from those.
    const open = sessions.filter((session) => session.status !== "done");
    const done = schedule.totalSessions - open.length;
    const total = fullLength(schedule);
    const remaining = remainingSessions(open, schedule.id);
    const next = open.find((session) => isUpcoming(session, today));
    const lastDoneOn = sessions.filter((session) => session.status === "done").at(-1)?.date;

    function state(): ProgramRun["state"] {
        if (schedule.endedAt) return "ended";
        if (next) return "running";
        // A few misses or skips along the way do not take the finish from her.
        if (done >= total / 2 && reachedTheEnd(schedule, open)) return "finished";
        return remaining.length === 0 || takenUpAgain ? "ended" : "running";
    }
    return {
        schedule,
        state: state(),
        done,
        total,
        remaining,
        next,
        missedInARow: missesToMakeUp(open, lastDoneOn, today),
        lastDoneOn,
    };
}

/** Newest first. */
export function programRuns(
    schedules: readonly Schedule[],
    sessions: readonly ScheduledSession[],
    today: PlainDate,
): ProgramRun[] {
    const newestFirst = [...schedules].sort(byTime((schedule) => schedule.createdAt)).reverse();
    return newestFirst.map((schedule, place) => {
        const newest = newestFirst.findIndex(({ programId }) => programId === schedule.programId);
        return runOf(schedule, sessions, today, newest < place);
    });
}

/** The runs of a program that are under way or, when none is, her last one. */
export function runsOfProgram(runs: readonly ProgramRun[], programId: string): ProgramRun[] {
    const hers = runs.filter((run) => run.schedule.programId === programId);
    const running = hers.filter((run) => run.state === "running");
    return running.length > 0 ? running : hers.slice(0, 1);
}

/** After two misses in a row, or one that a lapse cost her. `lapsedOn` is the last day she had no access. */
export function needsCarryingOn({ state, missedInARow }: ProgramRun, lapsedOn?: PlainDate): boolean {
    const missedInLapse = missedInARow.some((session) => session.date <= (lapsedOn ?? ""));
    return state === "running" && (missedInARow.length >= MISSES_BEFORE_OFFER || missedInLapse);
}

/** Today, unless she has already done one of its sessions today. */
export function earliestRestart({ lastDoneOn }: ProgramRun, today: PlainDate): PlainDate {
    return lastDoneOn && lastDoneOn >= today ? addDays(today, 1) : today;
}

/** A program that she finished lately, until she schedules another. */
export function runToCelebrate(runs: readonly ProgramRun[], today: PlainDate): ProgramRun | undefined {
    return runs.find(({ state, lastDoneOn }, place) => {
        if (state !== "finished" || !lastDoneOn || daysBetween(lastDoneOn, today) > DAYS_CELEBRATED)
            return false;
        return !runs.slice(0, place).some((newer) => newer.schedule.startDate >= lastDoneOn);
    });
}

/** The program week of a session, from 1, wherever it has been moved to. */
export function weekOf({ position }: ScheduledSession, schedule: Schedule) {
    const { sessionsPerWeek } = schedule;
    const week = Math.floor(position / sessionsPerWeek) + 1;
    return { week, weeks: Math.max(week, Math.ceil(fullLength(schedule) / sessionsPerWeek)) };
}

/** The session that a workout counts as when she starts it from its program: today's, or else its first open one. */
export function sessionToFill(
    workoutId: string,
    runs: readonly ProgramRun[],
    sessions: readonly ScheduledSession[],
    today: PlainDate,
): ScheduledSession | undefined {
    const ofWorkout = (session: ScheduledSession) => session.workoutId === workoutId;
    const todays = sessions.filter((session) => ofWorkout(session) && session.date === today);
    return (
        todays.find((session) => session.status !== "done") ??
        todays[0] ??
        runs.flatMap((run) => (run.state === "running" ? run.remaining : [])).find(ofWorkout)
    );
}
