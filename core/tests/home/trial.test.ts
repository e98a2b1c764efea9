import { expect, test } from "vitest";
import { doneInTrial, trialEndAhead } from "../../home/trial";
import { instantOf } from "../../time/instants";
import { member } from "../support/member";

const TRIAL = { status: "trial", expiresAt: instantOf("2027-03-08T08:00Z"), willRenew: true };

test.each([
    ["2027-03-04T23:59Z", undefined],
    ["2027-03-05T00:00Z", "later"],
    ["2027-03-07T00:00Z", "tomorrow"],
    ["2027-03-08T07:53Z", "today"],
    ["2027-03-08T08:00Z", "passed"],
])("at %s, the notice of an end on 8 March at 08:00 is %s", (now, when) => {
    expect(trialEndAhead(TRIAL, instantOf(now), "UTC")?.when).toBe(when);
});

test("the end is given in her own zone", () => {
    expect(trialEndAhead(TRIAL, instantOf("2027-03-05T00:00Z"), "Pacific/Honolulu")).toMatchObject({
        date: "2027-03-07",
        time: "22:00",
    });
});

test("a paid subscription gets no notice", () => {
    expect(
        trialEndAhead({ ...TRIAL, status: "active" }, instantOf("2027-03-07T00:00Z"), "UTC"),
    ).toBeUndefined();
});

test("what she has done counts her runs too, and nothing from before the trial", () => {
    const her = member();
    const lift = (day, weightKg) =>
        her.at(`2027-03-${day}T12:00Z`).train({
            startedAt: `2027-03-${day}T11:40Z`,
            endedAt: `2027-03-${day}T12:00Z`,
            sets: [{ exerciseId: "squat", reps: 10, weightKg }],
        });
    lift("01", 4);
    lift("02", 5);
    lift("03", 6);
    her.write("POST /outside-workouts", { id: "run", date: her.today, kind: "run", minutes: 30 });
    expect(doneInTrial(her.data.tables, "2027-03-10")).toEqual({
        workouts: 2,
        minutes: 50,
        newBests: 1,
        goalDays: 1,
    });
});
