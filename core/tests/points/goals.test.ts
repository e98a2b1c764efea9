import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays } from "../../time/dates";
import { contentWith, member, refusal } from "../support/member";

describe("the streak", () => {
    test("an unfinished today does not break it", () => {
        const her = member().at("2027-03-03T23:59Z");
        her.walk({ "2027-03-01": 9000, "2027-03-02": 9000, "2027-03-03": 2000 });
        expect(her.streak.current).toBe(2);
        expect(her.at("2027-03-04T00:00Z").streak).toMatchObject({ current: 0, longest: 2 });
    });

    test("corrected data takes the points back where they were given, and splits the run", () => {
        const her = member().at("2027-03-08T12:00Z");
        her.walk({ "2027-03-05": 9000, "2027-03-06": 9000, "2027-03-07": 9000, "2027-03-08": 9000 });
        her.at("2027-03-08T13:00Z").walk({ "2027-03-06": 7000 });
        expect([her.points, her.streak.current, her.streak.longest]).toEqual([15, 2, 2]);
        expect(her.data.tables.scores["2027-03-01"].points).toBe(10);
        expect(her.data.tables.scores["2027-03-08"].points).toBe(5);
    });

    test("days before her first show their steps and earn nothing", () => {
        const her = member();
        her.walk({ "2027-02-28": 12000 });
        expect(her.day("2027-02-28")).toMatchObject({ steps: 12000, goalMet: false });
        expect(her.points).toBe(0);
    });

    test("the weekly one survives rest days and an open week", () => {
        const her = member({ workoutGoalPerWeek: 2 });
        for (const day of ["02", "07", "08", "12"]) her.at(`2027-03-${day}T09:00Z`).train();
        expect(her.at("2027-03-21T23:00Z").streak.weeks).toBe(2);
        expect(her.at("2027-03-22T00:00Z").streak.weeks).toBe(0);
    });

    test("whatever order days and corrections come in, it equals a plain recount", () => {
        const report = fc.record({ day: fc.nat(29), steps: fc.constantFrom(2000, 8000, 9000) });
        fc.assert(
            fc.property(fc.array(report, { maxLength: 80, size: "max" }), (reports) => {
                const her = member().at("2027-03-30T12:00Z");
                const met = Array(30).fill(false);
                for (const { day, steps } of reports) {
                    her.walk({ [addDays("2027-03-01", day)]: steps });
                    met[day] = steps >= 8000;
                }
                const runs = met.map(Number).join("").split("0");
                expect(her.streak.longest).toBe(Math.max(...runs.map((run) => run.length)));
                expect(her.streak.current).toBe((runs.at(-1) || runs.at(-2)).length);
                expect(her.points).toBe(5 * met.filter(Boolean).length);
                expect(her.rows("pointsEvents").reduce((sum, event) => sum + event.amount, 0)).toBe(
                    her.points,
                );
            }),
            { seed: 11, numRuns: 60 },
        );
    });
});

describe("changing a goal", () => {
    test("lowering counts from today and judges no past day again", () => {
        const her = member().at("2027-03-02T18:00Z");
        her.walk({ "2027-03-01": 6000, "2027-03-02": 6000 });
        her.write("PATCH /me", { stepGoal: 5000 });
        expect([her.day("2027-03-01").goalMet, her.day("2027-03-02").goalMet]).toEqual([false, true]);
    });

    test("raising counts from tomorrow", () => {
        const her = member().at("2027-03-02T08:00Z");
        her.write("PATCH /me", { stepGoal: 12000 });
        her.at("2027-03-03T20:00Z").walk({ "2027-03-02": 9000, "2027-03-03": 9000 });
        expect([her.day("2027-03-02").goalMet, her.day("2027-03-03").goalMet]).toEqual([true, false]);
    });

    test("the goal chosen in Onboarding holds from her first day", () => {
        const her = member({ stepGoal: 12000 });
        her.walk({ "2027-03-01": 9000 });
        expect(her.points).toBe(0);
    });

    test("a change that arrives late is in force from when it was made, and the later one stands", () => {
        const her = member().at("2027-03-04T20:00Z");
        her.write("PATCH /me", { stepGoal: 7000 });
        her.walk({ "2027-03-01": 6000, "2027-03-02": 6000, "2027-03-03": 6000 });
        her.write("PATCH /me", { stepGoal: 5000 }, { madeAt: "2027-03-02T10:00Z" });
        expect([her.data.user.stepGoal, her.points, her.day("2027-03-01").goalMet]).toEqual([
            7000,
            10,
            false,
        ]);
    });
});

describe("steps", () => {
    const steps = (her) => her.day("2027-03-01").steps;

    test("health data wins over a manual entry, whichever comes first", () => {
        for (const sources of [
            ["manual", "health"],
            ["health", "manual"],
        ]) {
            const her = member();
            for (const source of sources)
                her.walk({ "2027-03-01": source === "health" ? 5300 : 9000 }, { source });
            expect([steps(her), her.day("2027-03-01").source, her.points]).toEqual([5300, "health", 0]);
        }
    });

    test("one device in one zone corrects itself; otherwise the highest stands", () => {
        const her = member().at("2027-03-01T20:00Z");
        her.walk({ "2027-03-01": 6000 });
        her.walk({ "2027-03-01": 5000 });
        her.walk({ "2027-03-01": 7000 }, { madeAt: "2027-03-01T10:00Z" });
        expect(steps(her)).toBe(5000);
        her.walk({ "2027-03-01": 4000 }, { timezone: "Asia/Tokyo" });
        her.walk({ "2027-03-01": 5200 }, { deviceId: "watch" });
        expect(steps(her)).toBe(5200);
    });

    test("a health day that cannot be right is left out, and the rest goes in", () => {
        const her = member().at("2027-04-01T12:00Z");
        her.walk({ "2027-03-01": 9000, "2027-03-02": 9000, "2027-03-03": 200_001, "2027-04-02": 9000 });
        expect(her.rows("days").map((day) => day.date)).toEqual(["2027-03-02"]);
    });

    test("a manual entry is for today or the seven days before, and at most 100,000", () => {
        const her = member().at("2027-03-09T12:00Z");
        const enter = (date, count) => () => her.walk({ [date]: count }, { source: "manual" });
        expect(enter("2027-03-01", 9000)).toThrow(refusal("manual_steps_date"));
        expect(enter("2027-03-10", 9000)).toThrow(refusal("manual_steps_date"));
        expect(enter("2027-03-02", 100_001)).toThrow(refusal("manual_steps_range"));
        enter("2027-03-02", 100_000)();
        expect(her.points).toBe(5);
    });
});

describe("achievements", () => {
    test("one reward can earn the next, and none is granted twice or taken back", () => {
        const badges = [
            { id: "twenty", metric: "points", threshold: 20, rewardPoints: 1 },
            { id: "two days", metric: "streak", threshold: 2, rewardPoints: 10 },
        ];
        const her = member({ content: contentWith({ badges }) }).at("2027-03-02T20:00Z");
        her.walk({ "2027-03-01": 9000, "2027-03-02": 9000 });
        expect(her.points).toBe(21);
        her.walk({ "2027-03-02": 100 });
        her.walk({ "2027-03-02": 9000 });
        expect([her.points, her.rows("achievements").length]).toEqual([21, 2]);
    });

    test("the start weight is her first weigh-in", () => {
        const badges = [{ id: "first", metric: "weighIns", threshold: 1, rewardPoints: 0 }];
        const her = member({ content: contentWith({ badges }), startWeightKg: 62.5 });
        expect(her.rows("bodyEntries")).toMatchObject([{ date: "2027-03-01", weightKg: 62.5 }]);
        expect([her.rows("achievements").length, her.rows("pointsEvents")]).toEqual([1, []]);
    });
});
