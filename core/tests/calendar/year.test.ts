import fc from "fast-check";
import { expect, test } from "vitest";
import { monthRecord, twelveMonthsTo, yearsBack, yearTotals } from "../../calendar/year";
import { blankDay } from "../../points/goal_days";
import { addDays, shiftMonth, startOfMonth } from "../../time/dates";

const goalDay = (date, rest = {}) => ({ ...blankDay(date), goalMet: true, ...rest });
const rows = {
    days: [
        goalDay("2027-01-31"),
        goalDay("2027-02-01", { workouts: 1 }),
        goalDay("2027-02-02", { outsideWorkouts: 2 }),
        goalDay("2027-02-04"),
    ],
    logs: [{ date: "2027-02-01", activeSeconds: 1500 }],
    outsideWorkouts: [
        { date: "2027-02-02", minutes: 30 },
        { date: "2027-02-02", minutes: 10 },
    ],
};

test("a month has a letter for each day, and an outside workout makes a workout day", () => {
    expect(monthRecord("2027-02-01", rows).days).toBe(`ww-s${"-".repeat(24)}`);
});

test("a day's outside workouts count once, and all their minutes count", () => {
    expect(monthRecord("2027-02-01", rows)).toMatchObject({ workouts: 2, seconds: 3900 });
});

test("the longest streak runs across the end of a month", () => {
    const months = twelveMonthsTo("2027-02-10").map((month) => monthRecord(month, rows));
    expect(yearTotals(months).longestStreak).toBe(3);
});

test("going back as many years as a date lies gives twelve months that hold it", () => {
    const property = fc.property(fc.nat(800), fc.nat(4000), (ahead, ago) => {
        const today = addDays("2027-01-01", ahead);
        const date = addDays(today, -ago);
        expect(twelveMonthsTo(shiftMonth(today, -12 * yearsBack(date, today)))).toContain(startOfMonth(date));
    });
    fc.assert(property, { seed: 17, numRuns: 200 });
});
