import { expect, test } from "vitest";
import { member } from "../support/member";

const AGAIN = { nickname: "her" };

test("her weekly goal starts as the number of weekdays that she chose", () => {
    const her = member({ preferredWeekdays: [2, 4] });
    expect(her.data.goalHistory.workoutGoalPerWeek).toMatchObject([{ value: 2 }]);
});

test("a weekly goal that Onboarding names is kept", () => {
    const her = member({ preferredWeekdays: [2, 4], workoutGoalPerWeek: 1 });
    expect(her.data.user.workoutGoalPerWeek).toBe(1);
});

test("a later change of weekdays leaves her weekly goal alone", () => {
    const her = member({ preferredWeekdays: [2, 4] });
    her.write("PATCH /me", { preferredWeekdays: [1, 2, 3, 4] });
    expect(her.data.user.workoutGoalPerWeek).toBe(2);
});

test.each(["2027-03-01T08:01Z", "2027-03-02T00:01Z"])(
    "Onboarding sent again at %s corrects her start weight",
    (time) => {
        const her = member({ startWeightKg: 70 });
        her.at(time);
        her.write("PATCH /me", { ...AGAIN, startWeightKg: 67 });
        expect(her.rows("bodyEntries")).toMatchObject([{ date: "2027-03-01", weightKg: 67 }]);
    },
);

test("a start weight that she clears no longer counts as a weigh-in", () => {
    const her = member({ startWeightKg: 70 });
    her.write("PATCH /me", { ...AGAIN, startWeightKg: null });
    expect(her.data.totals.weighIns).toBe(0);
});

test("a start weight never replaces an entry that she made herself", () => {
    const her = member({ startWeightKg: 70 });
    her.write("PUT /body-entries/:date", { date: "2027-03-01", weightKg: 69, overwrite: true });
    her.write("PATCH /me", { ...AGAIN, startWeightKg: 67 });
    expect(her.rows("bodyEntries")).toMatchObject([{ weightKg: 69 }]);
});
