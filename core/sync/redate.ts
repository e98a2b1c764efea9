import type { Input } from "../contract/endpoints";
import { later, type PlainDate } from "../time/dates";
import { addMs, msBetween, type Instant } from "../time/instants";
import { localDate } from "../time/zones";
import type { WriteRoute } from "./write_rule";

/** What a sync found out about the time of something that the phone has not sent yet. */
export interface Correction {
    trueTime: Instant;
    /** Up to here the phone's time was known to be right. */
    rightUntil: Instant | null;
}

interface Made {
    madeAt: Instant;
    timezone: string;
}

/** How the times and dates in something made at `madeAt` change. */
export function redatingOf(made: Made, { trueTime, rightUntil }: Correction) {
    const shiftMs = msBetween(made.madeAt, trueTime);
    const [shownToday, today] = [localDate(made.madeAt, made.timezone), localDate(trueTime, made.timezone)];
    /** What she entered for today is for the true day. Any other date she chose by its name. */
    const day = (date: PlainDate) => (date === shownToday ? today : date);
    return {
        wasAhead: shiftMs < 0,
        wasShownToday: (time: Instant) => localDate(time, made.timezone) === shownToday,
        day,
        plannedDay: (date: PlainDate) => (today > shownToday ? later(date, today) : day(date)),
        instant: (time: Instant) =>
            shiftMs < 0 && rightUntil && time <= rightUntil ? time : addMs(time, shiftMs),
    };
}

type Redating = ReturnType<typeof redatingOf>;

/** Every write whose input holds a time or a date that came from the phone's idea of now. */
const REDATED_FIELDS: { [R in WriteRoute]?: (input: Input<R>, to: Redating) => Partial<Input<R>> } = {
    "POST /logs"({ startedAt, endedAt, sets }, to) {
        // "I did this" gives no sets, and for an earlier day its times come from that day's name.
        if (!sets && !to.wasShownToday(startedAt)) return {};
        return {
            startedAt: to.instant(startedAt),
            endedAt: later(to.instant(startedAt), to.instant(endedAt)),
        };
    },
    "POST /outside-workouts": ({ date }, to) => ({ date: to.day(date) }),
    "PUT /activity": ({ days }, to) => ({
        // A clock that is behind adds today's steps to an earlier day's in the health store, past telling apart.
        days: days.map((day) =>
            day.source === "manual" || to.wasAhead ? { ...day, date: to.day(day.date) } : day,
        ),
    }),
    // An overwrite is of the entry that she was shown, so it stays on that entry's date if it can.
    "PUT /body-entries/:date": ({ date, overwrite }, to) => ({
        date: overwrite && !to.wasAhead ? date : to.day(date),
    }),
    "DELETE /body-entries/:date": ({ date }, to) => ({ date: to.wasAhead ? to.day(date) : date }),
    "POST /schedules": ({ startDate }, to) => ({ startDate: to.plannedDay(startDate) }),
    "POST /schedules/:id/shift": ({ startDate }, to) => ({ startDate: to.plannedDay(startDate) }),
    "POST /breaks": ({ backOn }, to) => ({ backOn: to.plannedDay(backOn) }),
    "POST /sessions": ({ date }, to) => ({ date: to.plannedDay(date) }),
    "PATCH /sessions/:id": ({ date }, to) => (date ? { date: to.plannedDay(date) } : {}),
};

/** The time and input of the write as she would have made it, had the phone known the time. */
export function redated<R extends WriteRoute>(
    write: Made & { route: R; input: Input<R> },
    correction: Correction,
) {
    const fields = REDATED_FIELDS[write.route]?.(write.input, redatingOf(write, correction));
    return { madeAt: correction.trueTime, input: Object.assign({}, write.input, fields) };
}
