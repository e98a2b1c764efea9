import fc from "fast-check";
import { expect, test } from "vitest";
import { workoutsInWeek } from "../../points/goal_days";
import { addDays, startOfWeek, WEEK_STARTS } from "../../time/dates";
import { member } from "../support/member";

function trainedOn(dates, settings) {
    const her = member(settings);
    for (const date of dates) her.at(`${date}T09:00Z`).train();
    return her;
}

const SUNDAY_TUESDAY_THURSDAY = ["2027-03-07", "2027-03-09", "2027-03-11"];

test.each([
    [7, 3, 1],
    [1, 2, 0],
])("Sunday, Tuesday and Thursday, in weeks from day %i, are %i of 3", (weekStartsOn, workouts, weeks) => {
    const her = trainedOn(SUNDAY_TUESDAY_THURSDAY, { weekStartsOn });
    expect(workoutsInWeek(her.day, startOfWeek(her.today, weekStartsOn))).toBe(workouts);
    expect(her.streak.weeks).toBe(weeks);
});

test("a change of the first day gives the weeks that she would have had with it all along", () => {
    const offsets = fc.uniqueArray(fc.nat(90), { maxLength: 40 });
    const weekStart = fc.constantFrom(...WEEK_STARTS);
    fc.assert(
        fc.property(offsets, weekStart, weekStart, (days, before, after) => {
            const dates = days.map((day) => addDays("2027-03-01", day)).sort();
            const [changed, always] = [before, after].map((weekStartsOn) =>
                trainedOn(dates, { weekStartsOn, workoutGoalPerWeek: 2 }),
            );
            changed.write("PATCH /me", { weekStartsOn: after });
            expect(changed.data.tables.weekRuns).toEqual(always.data.tables.weekRuns);
        }),
        { seed: 1, numRuns: 25 },
    );
});

test("a change of the first day leaves her points and the leaderboard's weeks", () => {
    const her = trainedOn(SUNDAY_TUESDAY_THURSDAY);
    const { scores } = her.data.tables;
    her.write("PATCH /me", { weekStartsOn: 7 });
    expect(her.data.tables.scores).toEqual(scores);
});
