import { describe, expect, test } from "vitest";
import { isDone } from "../../training/completion";
import { bestOf, historyOf, lastTimes } from "../../training/records";
import { contentWith, member, refusal } from "../support/member";

describe("completing a workout", () => {
    test.each([
        [8, 10, true],
        [4, 5, true],
        [7, 9, false],
        [1, 1, true],
        [0, 1, false],
    ])("%i of %i done: %s", (completedItems, totalItems, done) => {
        expect(isDone({ completedItems, totalItems })).toBe(done);
    });

    test("the first workout of a day pays 10 and the goal's 5, and the log says 10", () => {
        const her = member();
        const [session] = her.schedule();
        expect(her.train({ session, completedItems: 8 })).toMatchObject({
            pointsAwarded: 10,
            outcome: "paid",
        });
        expect(her.session(session).status).toBe("done");
        expect(her.points).toBe(15);
        expect(her.streak.current).toBe(1);
    });

    test("a partial log pays nothing, meets no goal and leaves the session open", () => {
        const her = member();
        const [session] = her.schedule();
        expect(her.train({ session, completedItems: 7 })).toMatchObject({
            pointsAwarded: 0,
            outcome: "partial",
        });
        expect([her.session(session).status, her.points, her.streak.current]).toEqual(["planned", 0, 0]);
    });

    test("a session pays once ever, though a repeat on another day meets that day's goal", () => {
        const her = member();
        const [session] = her.schedule();
        her.train({ session });
        expect(her.train({ session })).toMatchObject({ pointsAwarded: 0, outcome: "repeat" });
        expect([her.points, her.data.totals.workouts]).toEqual([15, 1]);
        expect(her.at("2027-03-02T09:00Z").train({ session }).pointsAwarded).toBe(0);
        expect([her.points, her.session(session).date]).toEqual([20, "2027-03-01"]);
    });

    test("a missed, skipped or future session moves to the day it was done", () => {
        const her = member();
        const [missed, skipped, future] = her.schedule();
        her.write("PATCH /sessions/:id", { id: skipped.id, status: "skipped" });
        her.at("2027-03-02T09:00Z");
        for (const session of [missed, skipped, future]) {
            her.train({ session });
            expect(her.session(session)).toMatchObject({ date: "2027-03-02", status: "done" });
        }
    });

    test("outside the calendar it fills the day's open session, and then does not pay twice that day", () => {
        const her = member();
        const [session] = her.schedule();
        expect(her.train()).toMatchObject({ sessionId: session.id, pointsAwarded: 10 });
        expect(her.train()).toMatchObject({ sessionId: null, pointsAwarded: 0 });
        expect(her.at("2027-03-02T09:00Z").train()).toMatchObject({ sessionId: null, pointsAwarded: 10 });
    });

    test("at most five workouts pay on one day", () => {
        const her = member({ content: contentWith({ workouts: 7 }) });
        const paid = [0, 1, 2, 3, 4, 5, 6].map((n) => her.train({ workoutId: `workout-${n}` }).pointsAwarded);
        expect(paid).toEqual([10, 10, 10, 10, 10, 0, 0]);
    });

    test("a log whose session is gone counts as started outside the calendar", () => {
        const her = member();
        const [, session] = her.schedule();
        her.write("POST /schedules/:id/end", { id: session.scheduleId });
        expect(her.train({ session })).toMatchObject({ sessionId: null, pointsAwarded: 10 });
    });

    test("a repeated id changes nothing", () => {
        const her = member();
        const log = her.train({ id: "same" });
        expect(her.train({ id: "same", workoutId: "workout-1" })).toEqual(log);
        expect(her.points).toBe(15);
    });

    test("a time in the future is taken as now", () => {
        expect(member().train({ startedAt: "2027-06-01T10:00Z" })).toMatchObject({
            date: "2027-03-01",
            startedAt: "2027-03-01T08:00:00.000Z",
        });
    });

    test("a workout before her first day earns nothing", () => {
        const her = member();
        expect(her.train({ startedAt: "2027-02-28T10:00Z" }).outcome).toBe("before_first_day");
        expect([her.points, her.streak.current]).toEqual([0, 0]);
    });

    test("sets give each exercise its history and her best", () => {
        const her = member();
        const squat = (reps, weightKg) => ({ exerciseId: "squat", reps, weightKg });
        her.train({ sets: [squat(12, 6), squat(8, 8)] });
        her.at("2027-03-03T09:00Z").train({ sets: [squat(15, 6)] });
        const history = historyOf(her.rows("exerciseLogs"), "squat");
        expect(bestOf(history)).toMatchObject({ reps: 8, weightKg: 8, date: "2027-03-01" });
        expect(lastTimes(history, "reps").map((entry) => entry.date)).toEqual(["2027-03-03", "2027-03-01"]);
    });

    test("a day takes 50 logs, and refuses more", () => {
        const her = member();
        for (let count = 0; count < 50; count++) her.train();
        expect(() => her.train()).toThrow(refusal("too_many_logs"));
    });

    test("a day takes 2,000 sets, and refuses more", () => {
        const her = member();
        const squat = { exerciseId: "squat", reps: 1, weightKg: null };
        her.train({ sets: Array(2_000).fill(squat) });
        expect(() => her.train({ sets: [squat] })).toThrow(refusal("too_many_sets"));
    });

    test("sets of an exercise that never existed are left out of a log, which still counts", () => {
        const her = member();
        const log = her.train({ sets: ["made up", "squat"].map((exerciseId) => ({ exerciseId, reps: 8 })) });
        expect(log.outcome).toBe("paid");
        expect(her.rows("exerciseLogs")).toMatchObject([{ exerciseId: "squat" }]);
    });
});

describe("when and where it was done", () => {
    const tenthOfMarch = (her) => her.schedule({ startDate: "2027-03-10" })[0];

    test("flying west keeps the day and the streak", () => {
        const her = member({ timezone: "Europe/London" }).at("2027-03-09T20:00Z");
        her.walk({ "2027-03-06": 9000, "2027-03-07": 9000, "2027-03-08": 9000, "2027-03-09": 9000 });
        const [session, before] = [tenthOfMarch(her), her.points];
        her.at("2027-03-10T15:00Z").write("PATCH /me", { timezone: "America/Los_Angeles" });
        expect(her.at("2027-03-11T03:00Z").session(session).status).toBe("planned");
        her.train({ session });
        expect(her.session(session)).toMatchObject({ date: "2027-03-10", status: "done" });
        expect([her.streak.current, her.points - before]).toEqual([5, 15]);
    });

    test("flying west on her first day lands on a day that earns", () => {
        const her = member({ start: "2027-03-01T20:00Z", timezone: "Pacific/Auckland" });
        her.at("2027-03-02T05:00Z").write("PATCH /me", { timezone: "Pacific/Honolulu" });
        expect(her.train()).toMatchObject({ date: "2027-03-01", pointsAwarded: 10 });
    });

    test("over midnight it belongs to the day it began", () => {
        const her = member();
        const session = tenthOfMarch(her);
        her.at("2027-03-11T00:20Z").train({
            session,
            startedAt: "2027-03-10T23:50Z",
            endedAt: "2027-03-11T00:20Z",
        });
        expect(her.rows("logs").map((log) => log.date)).toEqual(["2027-03-10"]);
        expect(her.day("2027-03-11")).toBeUndefined();
    });

    test("a late log turns missed to done and mends the streak", () => {
        const her = member();
        const session = tenthOfMarch(her);
        her.at("2027-03-11T21:00Z").walk({ "2027-03-09": 9000, "2027-03-11": 9000 });
        expect([her.session(session).status, her.streak.current]).toEqual(["missed", 1]);
        her.train({ session, startedAt: "2027-03-10T20:00Z" }, { madeAt: "2027-03-10T20:30Z" });
        expect(her.session(session)).toMatchObject({ date: "2027-03-10", status: "done" });
        expect(her.streak).toMatchObject({ current: 3, longest: 3 });
    });

    test("when the clocks go back the day ends an hour later in UTC", () => {
        const her = member({ start: "2027-11-06T16:00Z", timezone: "America/New_York" });
        her.walk({ "2027-11-06": 9000 });
        const [session] = her.schedule({ weekdays: [7] });
        const look = (time) => [her.at(time).session(session).status, her.streak.current];
        expect(look("2027-11-08T04:30Z")).toEqual(["planned", 1]);
        expect(look("2027-11-08T05:00Z")).toEqual(["missed", 0]);
    });
});
