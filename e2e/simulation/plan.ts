// Her calendar again, as plainly as it can be put. From core it takes only how a session is named.

import { derivedId } from "@fitness/core/ids";
import { dateIn, isDone, plusDays } from "./recount";

const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

function datesOf(count, { startDate, weekdays, sessionsPerWeek }) {
    const dates = [];
    for (let date = startDate; dates.length < count; date = plusDays(date, 1)) {
        const weekBegins = plusDays(startDate, 7 * Math.floor(dates.length / sessionsPerWeek));
        if (date >= weekBegins && weekdays.includes(weekdayOf(date))) dates.push(date);
    }
    return dates;
}

const sessionsOf = (plan, scheduleId) =>
    [...plan.sessions.values()].filter((session) => session.scheduleId === scheduleId);
const isUpcoming = (session, today) => session.status === "planned" && session.date >= today;

function end(plan, id, { madeAt, today }) {
    const [schedule, sessions] = [plan.schedules.get(id), sessionsOf(plan, id)];
    const changedLater = (session) => session.changedAt > madeAt;
    const ended = sessions.filter((session) => isUpcoming(session, today) && !changedLater(session));
    if (ended.length === 0 && sessions.some(changedLater)) return;
    for (const session of ended) {
        plan.sessions.delete(session.id);
        plan.removed.add(session.id);
    }
    if (madeAt > schedule.endedAt) schedule.endedAt = madeAt;
}

/** For a write to one session. A session that her other phone removed or finished is all that can refuse it. */
const onSession = (change) => (plan, input, write) => {
    const session = plan.sessions.get(input.id);
    if (!session) return plan.removed.has(input.id) ? "not_found" : "sent before its schedule";
    if (session.status === "done") return "session_done";
    if (session.changedAt <= write.madeAt) change(session, input, write);
};

const onSchedule = (change) => (plan, input, write) =>
    plan.schedules.has(input.id) ? change(plan, input, write) : "sent before its schedule";

const onLog = (change) => (plan, input, write) => {
    const log = plan.logs.find(({ id }) => id === input.id);
    if (!log) return plan.removed.has(input.id) ? "not_found" : "sent before its log";
    change(plan, log, input, write);
};

const sameThatDay = (plan, log) =>
    plan.logs.filter((other) => other.date === log.date && other.workoutId === log.workoutId);

/** A done log earns if it finishes a session or, with none, if that workout has not earned that day. */
function earnIfDue(plan, log, session) {
    log.earns = session ? session.status !== "done" : !sameThatDay(plan, log).some((other) => other.earns);
    if (!session || !log.earns) return;
    log.sessionId = session.id;
    Object.assign(session, { status: "done", date: log.date, previous: undefined });
}

/** What each write does to her calendar. One that is to be refused gives the code instead. */
const EFFECTS = {
    "POST /schedules"(plan, { id, programId, startDate, weekdays, replace }, write, facts) {
        const { madeAt, today } = write;
        const clashing = [...plan.sessions.values()].filter(
            (session) => session.programId === programId && isUpcoming(session, today),
        );
        if (clashing.length > 0 && replace === undefined) return "already_scheduled";
        for (const old of new Set(replace ? clashing.map((session) => session.scheduleId) : []))
            if (plan.schedules.get(old).createdAt <= madeAt) end(plan, old, write);

        const { workoutIds, sessionsPerWeek } = facts.shown.get(id);
        plan.schedules.set(id, { weekdays, sessionsPerWeek, createdAt: madeAt, endedAt: "", shiftedAt: "" });
        datesOf(workoutIds.length, { startDate, weekdays, sessionsPerWeek }).forEach((date, position) => {
            const session = { id: derivedId(id, position), scheduleId: id, programId, date };
            const fresh = { workoutId: workoutIds[position], status: "planned", changedAt: "" };
            plan.sessions.set(session.id, { ...session, ...fresh });
        });

        if (!replace) return;
        const replacedAt = plan.replacedAt.get(programId) ?? "";
        if (replacedAt > madeAt) end(plan, id, { madeAt: replacedAt, today: dateIn(write.zone, replacedAt) });
        else plan.replacedAt.set(programId, madeAt);
    },

    "POST /schedules/:id/shift": onSchedule((plan, { id, startDate }, { madeAt }) => {
        const schedule = plan.schedules.get(id);
        if (schedule.endedAt > madeAt) return;
        if (schedule.shiftedAt <= madeAt) Object.assign(schedule, { shiftedAt: madeAt, endedAt: "" });
        const rest = sessionsOf(plan, id).filter((session) => session.status === "planned");
        datesOf(rest.length, { ...schedule, startDate }).forEach((date, place) => {
            if (rest[place].changedAt <= madeAt)
                Object.assign(rest[place], { date, changedAt: madeAt, previous: undefined });
        });
    }),

    "POST /schedules/:id/end": onSchedule((plan, { id }, write) => end(plan, id, write)),

    "PATCH /sessions/:id": onSession((session, { date }, { madeAt }) => {
        const previous = { date: session.date, status: session.status };
        const change = date ? { date, status: "planned" } : { status: "skipped" };
        Object.assign(session, change, { changedAt: madeAt, previous });
    }),

    "POST /sessions/:id/undo": onSession((session, _, { madeAt }) => {
        if (session.previous)
            Object.assign(session, session.previous, { changedAt: madeAt, previous: undefined });
    }),

    "POST /logs"(plan, { id }, _, facts) {
        const log = facts.logs.get(id);
        if (log.scheduleId && !plan.schedules.has(log.scheduleId) && !facts.discarded.has(log.scheduleId))
            return "sent before its schedule";
        const thatDay = (status) =>
            [...plan.sessions.values()]
                .filter((each) => each.workoutId === log.workoutId && each.date === log.date)
                .sort((a, b) => (a.id < b.id ? -1 : 1))
                .find((each) => each.status === status);
        const session = plan.sessions.get(log.sessionId) ?? thatDay("planned") ?? thatDay("skipped");
        const arrived = { ...log, sessionId: session?.id ?? null, note: null, correctedAt: "" };
        if (isDone(log)) earnIfDue(plan, arrived, session);
        plan.logs.push(arrived);
    },

    "PATCH /logs/:id": onLog((_, log, { note, sets }, { madeAt }) => {
        if (log.correctedAt <= madeAt) Object.assign(log, { note, sets, correctedAt: madeAt });
    }),

    "DELETE /logs/:id": onLog((plan, log) => {
        plan.logs = plan.logs.filter((other) => other !== log);
        plan.removed.add(log.id);
        if (!log.earns) return;
        const session = plan.sessions.get(log.sessionId);
        if (session) session.status = "planned";
        const repeats = sameThatDay(plan, log).filter((other) => isDone(other) && !other.earns);
        for (const repeat of repeats.sort((a, b) => a.trueStart.localeCompare(b.trueStart))) {
            const takesSession =
                session?.status === "planned" && (repeat.sessionId ?? session.id) === session.id;
            if (takesSession || !repeat.sessionId)
                earnIfDue(plan, repeat, takesSession ? session : undefined);
        }
    }),
};

/**
 * Her calendar after the writes, taken in the order in which they reached the server. It gives the logs in that
 * order too, each with its session and whether it earns, and the code that each write was to get: undefined for one that is accepted.
 */
export function replayPlan(arrivals, facts) {
    const plan = {
        schedules: new Map(),
        sessions: new Map(),
        removed: new Set(),
        replacedAt: new Map(),
        logs: [],
    };
    const codes = arrivals.map((write) => {
        const today = dateIn(write.zone, write.madeAt);
        return EFFECTS[write.route]?.(plan, write.input, { ...write, today }, facts);
    });
    return { sessions: [...plan.sessions.values()], logs: plan.logs, codes };
}
