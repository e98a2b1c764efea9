// Her calendar again, as plainly as it can be put. From core it takes only how a session is named.

import { derivedId } from "@fitness/core/ids";
import { dateIn, isDone, plusDays, weekdayOf } from "./recount";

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

function remove(plan, session) {
    plan.sessions.delete(session.id);
    plan.removed.add(session.id);
}

function end(plan, id, { madeAt, today }) {
    const [schedule, sessions] = [plan.schedules.get(id), sessionsOf(plan, id)];
    const changedLater = (session) => session.changedAt > madeAt;
    const ended = sessions.filter((session) => isUpcoming(session, today) && !changedLater(session));
    if (ended.length === 0 && sessions.some(changedLater)) return;
    const skipped = sessions.filter((session) => session.status === "skipped" && session.date >= today);
    for (const session of [...ended, ...skipped]) remove(plan, session);
    if (madeAt > schedule.endedAt) schedule.endedAt = madeAt;
}

const restOf = (plan, id) => sessionsOf(plan, id).filter((session) => session.status === "planned");

/** `dateOf` gives the new date of each session that is left, or nothing for one that stays. */
function redate(plan, id, weekdays, dateOf, madeAt) {
    const schedule = plan.schedules.get(id);
    if (schedule.shiftedAt <= madeAt) Object.assign(schedule, { weekdays, shiftedAt: madeAt, endedAt: "" });
    restOf(plan, id).forEach((session, place) => {
        const date = dateOf(session, place);
        if (date && session.changedAt <= madeAt)
            Object.assign(session, { date, changedAt: madeAt, previous: undefined });
    });
}

function shift(plan, id, startDate, chosenDays, madeAt) {
    const { sessionsPerWeek, weekdays: usualDays } = plan.schedules.get(id);
    const weekdays = chosenDays ?? usualDays;
    const dates = datesOf(restOf(plan, id).length, { startDate, weekdays, sessionsPerWeek });
    redate(plan, id, weekdays, (_, place) => dates[place], madeAt);
}

/** One that has only misses left still runs, unless she has finished it or scheduled its program again. */
function isRunning(plan, id, today) {
    const { endedAt, programId, createdAt, length } = plan.schedules.get(id);
    const sessions = sessionsOf(plan, id);
    if (endedAt) return false;
    if (sessions.some((session) => isUpcoming(session, today))) return true;
    const isFinished =
        sessions.filter(({ status }) => status === "done").length >= length / 2 &&
        sessions.findLast(({ status }) => status !== "skipped").status === "done";
    const isNewer = (other) => other.programId === programId && other.createdAt > createdAt;
    return !isFinished && ![...plan.schedules.values()].some(isNewer);
}

/** For a write to one session. A session that her other phone removed or finished is all that can refuse it. */
const onSession = (change) => (plan, input, write) => {
    const session = plan.sessions.get(input.id);
    if (!session) return plan.removed.has(input.id) ? "not_found" : "sent before its schedule";
    if (session.status === "done") return "session_done";
    if (session.changedAt <= write.madeAt) change(session, input, write, plan);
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

/** A done log earns if it finishes a program's session. Any other earns if that workout has not earned that day. */
function earnIfDue(plan, log, session) {
    if (session?.status === "done") return;
    log.earns = Boolean(session?.scheduleId) || !sameThatDay(plan, log).some((other) => other.earns);
    if (!session) return;
    log.sessionId = session.id;
    Object.assign(session, { status: "done", date: log.date, previous: undefined });
}

/** The session that is done thanks to a log. For a single session, any done log of its day will do. */
function sessionHeldBy(plan, log) {
    const session = plan.sessions.get(log.sessionId);
    const isEnough = session?.scheduleId ? log.earns : isDone(log);
    return session?.status === "done" && session.date === log.date && isEnough ? session : undefined;
}

/** What each write does to her calendar. One that is to be refused gives the code instead. */
const EFFECTS = {
    "POST /schedules"(plan, { id, programId, startDate, weekdays, replace, answeredAt }, write, facts) {
        const { madeAt, today, arrivedAt } = write;
        const decidedAt = [madeAt, answeredAt ?? madeAt, arrivedAt].sort()[1];
        const clashing = [...plan.sessions.values()].filter(
            (session) => session.scheduleId && session.programId === programId && isUpcoming(session, today),
        );
        if (clashing.length > 0 && replace === undefined) return "already_scheduled";
        for (const old of new Set(replace ? clashing.map((session) => session.scheduleId) : []))
            if (plan.schedules.get(old).createdAt <= decidedAt) end(plan, old, { madeAt: decidedAt, today });

        const { workoutIds, sessionsPerWeek } = facts.shown.get(id);
        plan.schedules.set(id, {
            programId,
            length: workoutIds.length,
            weekdays,
            sessionsPerWeek,
            createdAt: madeAt,
            endedAt: "",
            shiftedAt: "",
        });
        datesOf(workoutIds.length, { startDate, weekdays, sessionsPerWeek }).forEach((date, position) => {
            const session = { id: derivedId(id, position), scheduleId: id, programId, date };
            const fresh = { workoutId: workoutIds[position], status: "planned", changedAt: "" };
            plan.sessions.set(session.id, { ...session, ...fresh });
        });

        if (!replace) return;
        const replacedAt = plan.replacedAt.get(programId) ?? "";
        if (replacedAt > decidedAt)
            end(plan, id, { madeAt: replacedAt, today: dateIn(write.zone, replacedAt) });
        else plan.replacedAt.set(programId, madeAt);
    },

    "POST /schedules/:id/shift": onSchedule((plan, { id, startDate, weekdays }, { madeAt }) => {
        if (plan.schedules.get(id).endedAt <= madeAt) shift(plan, id, startDate, weekdays, madeAt);
    }),

    "POST /breaks"(plan, { backOn }, { madeAt, today }) {
        for (const [id, { createdAt }] of plan.schedules) {
            const isInTheWay = restOf(plan, id).some(({ date }) => date < backOn);
            if (createdAt <= madeAt && isInTheWay && isRunning(plan, id, today))
                shift(plan, id, backOn, undefined, madeAt);
        }
    },

    "POST /shifts/undo"(plan, { plans }, { madeAt }, facts) {
        for (const { id, weekdays, sessions } of plans) {
            if (!plan.schedules.has(id) && !facts.discarded.has(id)) return "sent before its schedule";
            const dateOf = (session) => sessions.find((each) => each.id === session.id)?.date;
            if (plan.schedules.get(id)?.endedAt === "") redate(plan, id, weekdays, dateOf, madeAt);
        }
    },

    "POST /schedules/:id/end": onSchedule((plan, { id }, write) => end(plan, id, write)),

    "POST /sessions"(plan, { id, workoutId, date }) {
        plan.sessions.set(id, { id, scheduleId: null, workoutId, date, status: "planned", changedAt: "" });
    },

    "DELETE /sessions/:id": onSession((session, _, __, plan) => remove(plan, session)),

    "PATCH /sessions/:id": onSession((session, { date }, { madeAt }) => {
        const before = { date: session.date, status: session.status };
        const after = date ? { date, status: "planned" } : { ...before, status: "skipped" };
        if (after.date !== before.date || after.status !== before.status) session.previous = before;
        Object.assign(session, after, { changedAt: madeAt });
    }),

    "POST /sessions/:id/undo": onSession((session, { to = session.previous }, { madeAt }) => {
        if (to) Object.assign(session, to, { changedAt: madeAt, previous: undefined });
    }),

    "POST /outside-workouts"(plan, { id }, _, facts) {
        const date = facts.outsideDates.get(id);
        if ([...plan.outsideDates.values()].filter((each) => each === date).length === 5)
            return "too_many_outside_workouts";
        plan.outsideDates.set(id, date);
    },

    "DELETE /outside-workouts/:id": (plan, { id }) =>
        plan.outsideDates.delete(id) ? undefined : "not_found",

    "POST /logs"(plan, { id }, _, facts) {
        const log = facts.logs.get(id);
        if (log.scheduleId && !plan.schedules.has(log.scheduleId) && !facts.discarded.has(log.scheduleId))
            return "sent before its schedule";
        const thatDay = (status) =>
            [...plan.sessions.values()]
                .filter((each) => each.workoutId === log.workoutId && each.date === log.date)
                .sort((a, b) => !a.scheduleId - !b.scheduleId || (a.id < b.id ? -1 : 1))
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
        const session = sessionHeldBy(plan, log);
        if (session && !plan.logs.some((other) => sessionHeldBy(plan, other) === session))
            session.status = "planned";
        if (!log.earns) return;
        const repeats = sameThatDay(plan, log).filter((other) => isDone(other) && !other.earns);
        for (const repeat of repeats.sort((a, b) => (a.trueStart + a.id < b.trueStart + b.id ? -1 : 1))) {
            const takesSession =
                session?.status === "planned" && (repeat.sessionId ?? session.id) === session.id;
            if (takesSession || !repeat.sessionId || sessionHeldBy(plan, repeat))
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
        outsideDates: new Map(),
    };
    const codes = arrivals.map((write) => {
        const today = dateIn(write.zone, write.madeAt);
        return EFFECTS[write.route]?.(plan, write.input, { ...write, today }, facts);
    });
    return { sessions: [...plan.sessions.values()], logs: plan.logs, outsideDates: plan.outsideDates, codes };
}
