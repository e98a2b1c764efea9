// The rules again, as plainly as they can be put and with nothing from core, to check the real thing against.

const DAY_MS = 86_400_000;
const formats = new Map();

export function dateIn(zone: string, time: string): string {
    if (!formats.has(zone)) formats.set(zone, new Intl.DateTimeFormat("sv", { timeZone: zone }));
    return formats.get(zone).format(new Date(time));
}

export const plusDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

export const isDone = (log) => log.completedItems * 5 >= log.totalItems * 4;

/** `changes` are in the order she made them. */
function lowestGoal(changes, from, to) {
    const atStart = changes.findLast((change) => change.date < from) ?? changes[0];
    const during = changes.filter((change) => change.date >= from && change.date <= to);
    return Math.min(atStart.value, ...during.map((change) => change.value));
}

function stepsOn(readings, date) {
    const thatDay = readings.filter((reading) => reading.date === date);
    const health = new Map(
        thatDay.filter(({ origin }) => origin).map(({ origin, steps }) => [origin, steps]),
    );
    return health.size > 0 ? Math.max(...health.values()) : (thatDay.at(-1)?.steps ?? 0);
}

function runEnding(met: Set<string>, lastThatCounts: string, step: number) {
    const lengthBack = (date) => (met.has(date) ? 1 + lengthBack(plusDays(date, -step)) : 0);
    return Math.max(0, ...[...met].filter((date) => date >= lastThatCounts).map(lengthBack));
}

/** `logs` come from `replayPlan`: in the order they arrived, each saying whether it earns. */
export function recount(
    { logs, outsideDates, readings, stepGoals, weekGoals, firstDay, weekStartsOn },
    today: string,
) {
    const weekOf = (date) => (weekdayOf(date) === weekStartsOn ? date : weekOf(plusDays(date, -1)));
    const outsideDays = [...new Set(outsideDates.values())].filter((date) => date >= firstDay);
    const done = logs.filter(isDone);
    const earning = done.filter((log) => log.earns);
    const paid = earning.filter(
        (log, place) => earning.slice(0, place).filter(({ date }) => date === log.date).length < 5,
    );
    // A workout that earned nothing that day, as a repeat of an earlier day's session, still counts once.
    const counted = done.filter((log) => {
        const same = done.filter((other) => other.date === log.date && other.workoutId === log.workoutId);
        return log.earns || (log === same[0] && !same.some((other) => other.earns));
    });

    const dates = [...new Set([...outsideDays, ...[...done, ...readings].map(({ date }) => date)])].filter(
        (date) => date >= firstDay,
    );
    const goalDays = new Set(
        dates.filter(
            (date) =>
                outsideDays.includes(date) ||
                done.some((log) => log.date === date) ||
                stepsOn(readings, date) >= lowestGoal(stepGoals, date, date),
        ),
    );
    const weekOfEach = [...outsideDays, ...counted.map((log) => log.date)].map(weekOf);
    const goalWeeks = new Set(
        weekOfEach.filter(
            (week) =>
                weekOfEach.filter((each) => each === week).length >=
                lowestGoal(weekGoals, week, plusDays(week, 6)),
        ),
    );
    return {
        points: 10 * paid.length + 5 * goalDays.size,
        workouts: counted.length,
        outsideDays: outsideDays.length,
        goalDays: [...goalDays].sort(),
        streak: {
            current: runEnding(goalDays, plusDays(today, -1), 1),
            longest: runEnding(goalDays, "", 1),
            weeks: runEnding(goalWeeks, plusDays(weekOf(today), -7), 7),
        },
    };
}
