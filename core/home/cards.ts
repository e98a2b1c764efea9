import type { ScheduledSession } from "../contract/training";
import { isSameWorkout, type ActiveWorkout } from "../player/active_workout";
import { workoutsOn } from "../points/goal_days";
import { needsCarryingOn, programRuns, runToCelebrate, type ProgramRun } from "../schedule/program_runs";
import { inDateOrder, isUpcoming } from "../schedule/sessions";
import type { Tables } from "../sync/tables";
import { daysBetween, type PlainDate } from "../time/dates";

/** No weekly pattern leaves a longer gap between two sessions. */
const LONGEST_USUAL_GAP_DAYS = 7;

/** A day with no session left to do. `missed` is one that she could still make up. */
export interface FreeDay {
    next: ScheduledSession | undefined;
    missed: ScheduledSession | undefined;
}

/** `key` is also what a dismissal is remembered by. */
export type HomeCard = { key: string } & (
    | { kind: "underWay" | "firstPlan" | "noPlan" }
    | { kind: "session"; session: ScheduledSession }
    | { kind: "finished" | "carryOn"; run: ProgramRun }
    | ({ kind: "done" | "rest" } & FreeDay)
    | ({ kind: "break"; runs: ProgramRun[] } & FreeDay)
);

/** What only this phone knows. */
export interface OnThisPhone {
    active: ActiveWorkout | null;
    dismissed: readonly string[];
    /** The last day on which the app was opened without access. */
    lapsedOn?: PlainDate;
}

/** A dismissed offer to carry on has a new key after a further miss, so it returns. */
function newsOf(runs: ProgramRun[], today: PlainDate, { dismissed, lapsedOn }: OnThisPhone): HomeCard[] {
    const finished = runToCelebrate(runs, today);
    const cards = runs.flatMap((run): HomeCard[] => {
        const { id } = run.schedule;
        if (run === finished) return [{ kind: "finished", key: `${id} finished`, run }];
        const key = `${id} ${run.missedInARow.at(-1)?.date}`;
        return needsCarryingOn(run, lapsedOn) ? [{ kind: "carryOn", key, run }] : [];
    });
    return cards.filter(({ key }) => !dismissed.includes(key));
}

/** A newcomer need not wait for her first weekday, unless she chose a later start or moved the session. */
function firstEverSession(runs: ProgramRun[], today: PlainDate): ScheduledSession[] {
    if (runs.some((run) => run.done > 0)) return [];
    const first = runs.find(
        ({ schedule, next }) => schedule.startDate <= today && next?.position === 0,
    )?.next;
    return first && !first.previous ? [first] : [];
}

/** A break is stored only as later dates, so it is known by the gap that it leaves. */
function isOnBreak({ done, lastDoneOn, next, missedInARow }: ProgramRun): boolean {
    if (done === 0 || !next || missedInARow.length > 0) return false;
    return !lastDoneOn || daysBetween(lastDoneOn, next.date) > LONGEST_USUAL_GAP_DAYS;
}

/** The cards about her training, the most pressing first. The first has Home's one filled button. */
export function homeCards(
    tables: Pick<Tables, "schedules" | "sessions" | "days">,
    today: PlainDate,
    phone: OnThisPhone,
): HomeCard[] {
    const { active } = phone;
    const sessions = Object.values(tables.sessions);
    const runs = programRuns(Object.values(tables.schedules), sessions, today);
    const running = runs.filter((run) => run.state === "running");
    const upcoming = sessions.filter((session) => isUpcoming(session, today)).sort(inDateOrder);
    const hasTrained = workoutsOn(tables.days[today]) > 0;
    const news = newsOf(runs, today, phone);

    const due = upcoming.filter((session) => session.date === today);
    const toStart = due.length > 0 || hasTrained || active ? due : firstEverSession(runs, today);
    const training = toStart
        .filter((session) => !(active && isSameWorkout(active, session.workoutId, session.id)))
        .map((session): HomeCard => ({ kind: "session", key: session.id, session }));
    if (active) training.unshift({ kind: "underWay", key: "underWay" });
    if (training.length > 0) return [...training, ...news];

    const [next] = upcoming;
    const hasPlan = next !== undefined || running.length > 0;
    if (!hasPlan && runs.length === 0) return [{ kind: "firstPlan", key: "plan" }];
    const offers: HomeCard[] = hasPlan || news.length > 0 ? news : [{ kind: "noPlan", key: "plan" }];
    const day = {
        key: "day",
        next,
        missed: news.length > 0 ? undefined : running.flatMap((run) => run.missedInARow)[0],
    };
    if (hasTrained) return offers.length > 0 ? offers : [{ kind: "done", ...day }];
    const onBreak = running.length > 0 && running.every(isOnBreak);
    return [...offers, onBreak ? { kind: "break", runs: running, ...day } : { kind: "rest", ...day }];
}
