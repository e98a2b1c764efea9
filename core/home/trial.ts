import { TRIAL_DAYS } from "../access/plans";
import type { Entitlement } from "../contract/entitlement";
import { workoutsOn } from "../points/goal_days";
import type { Tables } from "../sync/tables";
import { addDays, daysBetween, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";
import { localDate, localTime } from "../time/zones";
import { historiesOf, newBests } from "../training/records";
import { trainedMinutes } from "../training/sets";

const DAYS_OF_NOTICE = 3;

export interface TrialEnd {
    date: PlainDate;
    time: string;
    /** "passed" lasts until the store has said whether it renewed. */
    when: "later" | "tomorrow" | "today" | "passed";
    willRenew: boolean;
}

/** When her trial ends, in her zone, from three days before that date. */
export function trialEndAhead(
    { status, expiresAt, willRenew }: Entitlement,
    now: Instant,
    timezone: string,
): TrialEnd | undefined {
    if (status !== "trial" || !expiresAt) return undefined;
    const date = localDate(expiresAt, timezone);
    const daysLeft = daysBetween(localDate(now, timezone), date);
    if (daysLeft > DAYS_OF_NOTICE) return undefined;
    const when =
        expiresAt <= now ? "passed" : daysLeft === 0 ? "today" : daysLeft === 1 ? "tomorrow" : "later";
    return { date, time: localTime(expiresAt, timezone), when, willRenew };
}

/** What she has done in the trial that ends on this date. Workouts are counted as for her weekly goal. */
export function doneInTrial(
    tables: Pick<Tables, "days" | "logs" | "outsideWorkouts" | "exerciseLogs">,
    endDate: PlainDate,
) {
    const firstDate = addDays(endDate, -TRIAL_DAYS);
    const inTrial = <Row extends { date: PlainDate }>(rows: Row[]) =>
        rows.filter(({ date }) => date >= firstDate);
    const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
    const days = inTrial(Object.values(tables.days));
    return {
        workouts: sum(days.map(workoutsOn)),
        minutes: sum([
            ...inTrial(Object.values(tables.logs)).map((log) => trainedMinutes(log.activeSeconds)),
            ...inTrial(Object.values(tables.outsideWorkouts)).map((workout) => workout.minutes),
        ]),
        newBests: inTrial([...historiesOf(Object.values(tables.exerciseLogs)).values()].flatMap(newBests))
            .length,
        goalDays: days.filter((day) => day.goalMet).length,
    };
}
