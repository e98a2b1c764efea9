import { describe, expect, test } from "vitest";
import { celebrationOf } from "../../player/celebration";
import { contentWith, member } from "../support/member";

const of = (her, log) => celebrationOf(log.id, her.data, her.today);
const squats = (...sets) => sets.map(([reps, weightKg]) => ({ exerciseId: "squat", reps, weightKg }));

test("a workout shows its points, the day's goal, the streak and the week so far", () => {
    const her = member();
    her.train();
    expect(of(her, her.at("2027-03-02T09:00Z").train())).toMatchObject({
        log: { pointsAwarded: 10 },
        goalPoints: 5,
        streak: { before: 1, after: 2 },
        week: { workouts: 2, goal: 3, isOver: false },
    });
});

test("it counts the sets that she did, and the weight of every rep", () => {
    const her = member();
    const plank = { exerciseId: "plank", reps: null, weightKg: 5, seconds: 30 };
    const log = her.train({ sets: [...squats([10, 8], [8, 10], [0, 10]), plank] });
    expect(of(her, log)).toMatchObject({ sets: 3, weightLiftedKg: 160 });
});

test("it shows only the badges that this workout earned", () => {
    const badges = [
        { id: "first", metric: "workouts", threshold: 1, rewardPoints: 0 },
        { id: "two days", metric: "streak", threshold: 2, rewardPoints: 10 },
    ];
    const her = member({ content: contentWith({ badges }) });
    her.train();
    expect(of(her, her.at("2027-03-02T09:00Z").train()).badges).toMatchObject([
        { achievementId: "two days" },
    ]);
});

describe("over midnight", () => {
    const lateOn = (her, date, next) =>
        her.at(`${next}T00:10Z`).train({ startedAt: `${date}T23:55Z`, endedAt: `${next}T00:10Z` });

    test("a streak of 1 goes from 1 to 2, with the day's goal", () => {
        const her = member();
        her.train();
        expect(of(her, lateOn(her, "2027-03-02", "2027-03-03"))).toMatchObject({
            streak: { before: 1, after: 2 },
            goalPoints: 5,
        });
    });

    test("a Sunday's workout counts in the week that is now over", () => {
        const her = member();
        expect(of(her, lateOn(her, "2027-03-07", "2027-03-08")).week).toMatchObject({
            workouts: 1,
            isOver: true,
        });
    });
});

test.each([
    ["before", "09:29"],
    ["with", "09:30"],
    ["after", "09:31"],
])("a session that another phone sent first earns nothing, though it ended %s that one", (_, end) => {
    const badges = [{ id: "first", metric: "workouts", threshold: 1, rewardPoints: 5 }];
    const her = member({ content: contentWith({ badges }) });
    const [session] = her.schedule();
    her.at("2027-03-01T10:00Z").train({
        session,
        startedAt: "2027-03-01T09:00Z",
        endedAt: "2027-03-01T09:30Z",
    });
    const second = her.train({ session, startedAt: "2027-03-01T09:01Z", endedAt: `2027-03-01T${end}Z` });
    expect(of(her, second)).toMatchObject({
        log: { outcome: "repeat", pointsAwarded: 0 },
        goalPoints: 0,
        badges: [],
        streak: { before: 1, after: 1 },
    });
});

test("a goal that her steps had already met is not the workout's", () => {
    const her = member();
    her.walk({ "2027-03-01": 9000 });
    expect(of(her, her.at("2027-03-01T18:00Z").train())).toMatchObject({
        goalPoints: 0,
        streak: { before: 1, after: 1 },
    });
});

test("a partial workout earns nothing, and leaves the week as it was", () => {
    const her = member();
    expect(of(her, her.train({ completedItems: 7 }))).toMatchObject({
        goalPoints: 0,
        streak: { before: 0, after: 0 },
        week: { workouts: 0 },
    });
});

test("correcting a slip takes away its best and its weight", () => {
    const her = member();
    her.train({ sets: squats([10, 22]) });
    const log = her.at("2027-03-03T09:00Z").train({ sets: squats([10, 220]) });
    expect(of(her, log).bests).toMatchObject([{ name: "squat", set: { weightKg: 220 } }]);
    her.write("PATCH /logs/:id", { id: log.id, sets: squats([10, 22]) });
    expect(of(her, log)).toMatchObject({ bests: [], weightLiftedKg: 220 });
});

test("a deleted workout has nothing to celebrate", () => {
    const her = member();
    const log = her.train();
    her.write("DELETE /logs/:id", { id: log.id });
    expect(of(her, log)).toBeUndefined();
});
