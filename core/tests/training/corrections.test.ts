import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays } from "../../time/dates";
import { addMs, instantOf } from "../../time/instants";
import { bestOf, historyOf, lastTimes } from "../../training/records";
import { contentWith, member, refusal } from "../support/member";

const squat = (reps, weightKg) => ({ exerciseId: "squat", reps, weightKg });
const squats = (her) => historyOf(her.rows("exerciseLogs"), "squat");
const correct = (her, { id }, change, options = {}) =>
    her.write("PATCH /logs/:id", { id, ...change }, options);
const remove = (her, { id }) => her.write("DELETE /logs/:id", { id });
const stored = (her, { id }) => her.data.tables.logs[id];

describe("correcting a log", () => {
    test("a slip of the finger stops being her best and her last time", () => {
        const her = member();
        const log = her.train({ sets: [squat(10, 220)] });
        correct(her, log, { sets: [squat(10, 22)] });
        expect(bestOf(squats(her))).toMatchObject({ weightKg: 22 });
        expect(lastTimes(squats(her), "reps")[0].sets).toMatchObject([{ weightKg: 22 }]);
    });

    test("never changes its date, its counts or its points", () => {
        const her = member();
        const { userId: _, ...log } = her.train({ sets: [squat(10, 8)] });
        const change = { activeSeconds: 1_500, note: "Hot day", feeling: "hard" };
        correct(her.at("2029-03-01T08:00Z"), log, { ...change, sets: [] });
        expect(stored(her, log)).toEqual({ ...log, ...change });
        expect(her.points).toBe(15);
    });

    test("keeps the order of the sets across exercises", () => {
        const her = member();
        const sets = [squat(10, 8), { ...squat(8, 5), exerciseId: "row" }, squat(9, 8)];
        expect(correct(her, her.train(), { sets }).sets).toEqual(sets);
    });

    test("a feeling reaches the sets that the next weight is taken from", () => {
        const her = member();
        correct(her, her.train({ sets: [squat(10, 8)] }), { feeling: "hard" });
        expect(squats(her)).toMatchObject([{ feeling: "hard" }]);
    });

    test("from two phones, each field keeps the change that was made later", () => {
        const her = member();
        const log = her.train();
        correct(her.at("2027-03-01T12:00Z"), log, { note: "Later" });
        correct(her, log, { note: "Earlier", feeling: "easy" }, { madeAt: "2027-03-01T10:00Z" });
        expect(stored(her, log)).toMatchObject({ note: "Later", feeling: "easy" });
    });

    test("a deleted log cannot be corrected", () => {
        const her = member();
        const log = her.train();
        remove(her, log);
        expect(() => correct(her, log, { note: "Gone" })).toThrow(refusal("not_found"));
    });
});

describe("deleting a log", () => {
    test("a first workout's 15 points and its streak go, and come back when she does it again", () => {
        const her = member();
        remove(her, her.train());
        expect(her.data.totals).toMatchObject({ points: 0, workouts: 0, longestStreak: 0 });
        her.train();
        expect(her.points).toBe(15);
    });

    test("with 9,000 steps that day, 5 points and the streak stay", () => {
        const her = member();
        const log = her.train();
        her.walk({ [her.today]: 9_000 });
        remove(her, log);
        expect(her.data.totals).toMatchObject({ points: 5, longestStreak: 1 });
    });

    test("its points are taken from the week in which they were paid", () => {
        const her = member();
        const log = her.train();
        her.at("2027-03-17T09:00Z").train();
        remove(her, log);
        expect(her.data.tables.scores).toMatchObject({
            "2027-03-01": { points: 0 },
            "2027-03-15": { points: 15 },
        });
    });

    test("its session is open again on the date that it was done", () => {
        const her = member();
        const [, session] = her.schedule();
        remove(her, her.train({ session }));
        expect(her.session(session)).toMatchObject({
            date: "2027-03-01",
            status: "planned",
            completedAt: null,
        });
    });

    test("its week is judged again", () => {
        const her = member({ workoutGoalPerWeek: 1 });
        remove(her, her.train());
        expect(her.streak.weeks).toBe(0);
    });

    test("a repeat of that day takes its place, its session and its points", () => {
        const her = member();
        const [session] = her.schedule();
        const [first, repeat] = [her.train({ session }), her.train()];
        remove(her, first);
        expect(stored(her, repeat)).toMatchObject({
            outcome: "paid",
            pointsAwarded: 10,
            sessionId: session.id,
        });
        expect(her.session(session).status).toBe("done");
    });

    test("the first log at the daily limit takes its place, and the next stays unpaid", () => {
        const her = member({ content: contentWith({ workouts: 7 }) });
        const logs = [0, 1, 2, 3, 4, 5, 6].map((n) =>
            her.at(`2027-03-01T1${n}:00Z`).train({ workoutId: `workout-${n}` }),
        );
        remove(her, logs[0]);
        expect(logs.slice(5).map((log) => stored(her, log).outcome)).toEqual(["paid", "daily_limit"]);
    });

    test("badges stay, with their rewards", () => {
        const badges = [{ id: "first", metric: "workouts", threshold: 1, rewardPoints: 20 }];
        const her = member({ content: contentWith({ badges }) });
        remove(her, her.train());
        expect(her.rows("achievements")).toHaveLength(1);
        expect(her.points).toBe(20);
    });

    test("sending it again brings nothing back", () => {
        const her = member();
        remove(her, her.train({ id: "log" }));
        expect(her.train({ id: "log" })).toBeNull();
        expect(her.points).toBe(0);
    });
});

test("after any logs, edits and deletions, she has what the logs that are left would have given her", () => {
    const sets = fc.array(
        fc.tuple(fc.nat(12), fc.nat(20)).map((set) => squat(...set)),
        { maxLength: 3 },
    );
    const action = fc.oneof(
        {
            weight: 4,
            arbitrary: fc.record({
                daysOn: fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 2),
                workout: fc.nat(6),
                completedItems: fc.constantFrom(10, 10, 8, 7),
                sets,
            }),
        },
        { weight: 1, arbitrary: fc.record({ corrected: fc.nat(), sets }) },
        { weight: 2, arbitrary: fc.record({ deleted: fc.nat() }) },
    );
    function newcomer() {
        const her = member({ content: contentWith({ workouts: 7 }) });
        her.schedule({ weekdays: [1, 2, 3] });
        return her;
    }
    const outcomeOf = (her) => ({
        // A take-back adds an event, so only their sum can match.
        totals: {
            ...her.data.totals,
            pointsEvents: her.rows("pointsEvents").reduce((sum, { amount }) => sum + amount, 0),
        },
        streak: her.streak,
        logs: her.data.tables.logs,
        sessions: her.sessions,
        sets: her.data.tables.exerciseLogs,
        weeks: her
            .rows("scores")
            .filter(({ points }) => points !== 0)
            .map(({ period, points }) => `${period} ${points}`)
            .sort(),
    });

    const property = fc.property(fc.array(action, { minLength: 10, maxLength: 40 }), (actions) => {
        const [her, left] = [newcomer(), []];
        let now = instantOf("2027-03-01T09:00Z");
        for (const [id, { daysOn = 0, workout, deleted, corrected, ...rest }] of actions.entries()) {
            now = addMs(`${addDays(her.today, daysOn)}${now.slice(10)}`, 60_000);
            her.at(now);
            if (workout !== undefined) {
                left.push({ id: `log ${id}`, workoutId: `workout-${workout}`, startedAt: now, ...rest });
                her.train(left.at(-1));
            } else if (left.length > 0 && deleted !== undefined)
                remove(her, left.splice(deleted % left.length, 1)[0]);
            else if (left.length > 0) correct(her, Object.assign(left[corrected % left.length], rest), rest);
        }
        const recount = newcomer();
        for (const log of left) recount.at(log.startedAt).train(log);
        expect(outcomeOf(her)).toEqual(outcomeOf(recount.at(now)));
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
});
