import { later, type PlainDate } from "../time/dates";
import { addMs, msBetween, type Instant } from "../time/instants";
import { localDate } from "../time/zones";

/** What a sync found out about the time of something that the phone has not sent yet. */
export interface ClockCorrection {
    trueTime: Instant;
    /** Up to here the phone's time was known to be right. */
    rightUntil: Instant | null;
}

interface Made {
    madeAt: Instant;
    timezone: string;
}

/** How the times and dates in something made at `madeAt` change. */
export function redatingOf(made: Made, { trueTime, rightUntil }: ClockCorrection) {
    const shiftMs = msBetween(made.madeAt, trueTime);
    const [shownToday, today] = [localDate(made.madeAt, made.timezone), localDate(trueTime, made.timezone)];
    /** What she entered for today is for the true day. Any other date she chose by its name. */
    const day = (date: PlainDate) => (date === shownToday ? today : date);
    return {
        wasAhead: shiftMs < 0,
        wasShownToday: (time: Instant) => localDate(time, made.timezone) === shownToday,
        day,
        /** The same, but a plan for a day that had in truth passed moves to the true day. */
        plannedDay: (date: PlainDate) => (today > shownToday ? later(date, today) : day(date)),
        instant: (time: Instant) =>
            shiftMs < 0 && rightUntil && time <= rightUntil ? time : addMs(time, shiftMs),
    };
}

export type Redating = ReturnType<typeof redatingOf>;
