import { describe, expect, test } from "vitest";
import { newestFirst } from "../../points/history_order";
import { contentWith, member } from "../support/member";

const SUNDAY = "2027-03-07";
const goalLines = (her) => newestFirst(her.rows("pointsEvents")).filter((event) => event.reason === "goal");

describe("her points history", () => {
    test("corrections of one day are listed in the order that she made them, each with its steps", () => {
        const her = member().at("2027-03-09T08:00Z");
        for (const steps of [80_000, 800, 8_000]) her.walk({ [SUNDAY]: steps }, { source: "manual" });
        expect(goalLines(her)).toMatchObject([
            { amount: 5, cause: "steps", steps: 8_000 },
            { amount: -5, cause: "steps_corrected", steps: 800 },
            { amount: 5, cause: "steps", steps: 80_000 },
        ]);
    });

    test("a line keeps its cause when the day changes later", () => {
        const her = member();
        her.train();
        her.walk({ [her.today]: 12_000 });
        expect(goalLines(her)).toMatchObject([{ cause: "workout", steps: null }]);
    });

    test("points that late data moves to another week say that they moved", () => {
        const her = member({ timezone: "America/New_York" }).at("2027-03-08T02:00Z");
        her.walk({ [SUNDAY]: 9_000 });
        her.walk({ [SUNDAY]: 8_500 }, { deviceId: "watch", madeAt: "2027-03-07T20:00Z" });
        expect(goalLines(her).map(({ cause }) => cause)).toEqual(["moved", "moved", "steps"]);
    });

    test("a goal lost with a workout names the deletion", () => {
        const her = member();
        her.write("DELETE /logs/:id", { id: her.train().id });
        expect(goalLines(her)[0]).toMatchObject({ amount: -5, cause: "workout_deleted" });
    });

    test("an outside workout is named when it pays and when it is deleted", () => {
        const her = member();
        her.write("POST /outside-workouts", { id: "run", date: her.today, kind: "run", minutes: 30 });
        her.write("DELETE /outside-workouts/:id", { id: "run" });
        expect(goalLines(her).map(({ cause }) => cause)).toEqual([
            "outside_workout_deleted",
            "outside_workout",
        ]);
    });

    test("a goal lost to a higher step goal that synced late says so", () => {
        const her = member().at("2027-03-03T20:00Z");
        her.walk({ "2027-03-03": 9_000 });
        her.write("PATCH /me", { stepGoal: 10_000 }, { madeAt: "2027-03-02T08:00Z" });
        expect(goalLines(her)[0]).toMatchObject({ amount: -5, cause: "goal_raised", steps: 9_000 });
    });
});

describe("a badge's date", () => {
    const withBadge = (metric, threshold) =>
        member({
            content: contentWith({ badges: [{ id: "badge", metric, threshold, rewardPoints: 0 }] }),
        }).at("2027-03-07T08:00Z");

    test("is the day on which the streak reached its length, however late a gap was filled", () => {
        const her = withBadge("streak", 3);
        her.walk({ "2027-03-01": 9_000, "2027-03-03": 9_000, "2027-03-04": 9_000 });
        her.walk({ "2027-03-02": 9_000 });
        expect(her.rows("achievements")).toMatchObject([{ date: "2027-03-03" }]);
    });

    test("is the day of the steps that earned it, not the day that they synced", () => {
        const her = withBadge("points", 5);
        her.walk({ "2027-03-02": 9_000, "2027-03-07": 100 });
        expect(her.rows("achievements")).toMatchObject([{ date: "2027-03-02" }]);
    });
});
