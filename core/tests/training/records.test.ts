import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { phoneSlice, selectRows } from "../../sync/slice";
import { addDays } from "../../time/dates";
import { bestOf, historyOf, lastTimes, newBestsIn } from "../../training/records";
import { isDoubtfulWeight, trainedMinutes } from "../../training/sets";
import { contentWith, member } from "../support/member";

const LB = 0.45359237;
const squat = (reps, weightKg = null) => ({ exerciseId: "squat", reps, weightKg });
const timedSquat = (weightKg = null) => ({ ...squat(null, weightKg), seconds: 40 });
const squats = (her) => historyOf(her.rows("exerciseLogs"), "squat");

/** One workout a day, each with these sets. It gives the bests of the last. */
function train(her, ...workouts) {
    const logs = workouts.map((sets) => her.at(`${addDays(her.today, 1)}T09:00Z`).train({ sets }));
    return newBestsIn(her.rows("exerciseLogs"), logs.at(-1).id).map(({ set }) => set);
}

describe("a best", () => {
    test("is the heaviest counted set", () => {
        expect(train(member(), [squat(12, 8)], [squat(5, 9)])).toMatchObject([{ reps: 5, weightKg: 9 }]);
    });

    test("at the same weight is the most reps", () => {
        expect(train(member(), [squat(8, 8)], [squat(9, 8)])).toMatchObject([{ reps: 9 }]);
    });

    test("is not set by 22.05 lb after 10 kg", () => {
        expect(train(member(), [squat(8, 10)], [squat(8, 22.05 * LB)])).toEqual([]);
    });

    test("is not celebrated for a first counted set, even after timed ones", () => {
        const her = member();
        expect(train(her, [timedSquat()], [squat(12)])).toEqual([]);
        expect(bestOf(squats(her))).toMatchObject({ reps: 12 });
    });

    test("is never a timed set", () => {
        expect(train(member(), [squat(8, 8)], [timedSquat(20)])).toEqual([]);
    });

    test("is never a set of 0 reps", () => {
        expect(train(member(), [squat(8, 8)], [squat(0, 20)])).toEqual([]);
    });
});

describe("last time", () => {
    test("for a counted set comes from counted sets only", () => {
        const her = member();
        train(her, [squat(8, 22 * LB)], [timedSquat(10 * LB)]);
        expect(lastTimes(squats(her), "reps")[0].sets).toMatchObject([{ reps: 8, weightKg: 22 * LB }]);
    });

    test("for a timed set comes from timed sets only, which keep their seconds", () => {
        const her = member();
        train(her, [timedSquat(4)], [squat(8, 10)]);
        expect(lastTimes(squats(her), "seconds")[0].sets).toMatchObject([{ seconds: 40, weightKg: 4 }]);
    });

    test("is not a workout of a lighter week", () => {
        const content = contentWith();
        content.workouts.get("workout-1").lighter = true;
        const her = member({ content });
        her.train({ sets: [squat(8, 10)] });
        her.at("2027-03-02T09:00Z").train({ workoutId: "workout-1", sets: [squat(8, 9)] });
        expect(lastTimes(squats(her), "reps")).toMatchObject([{ date: "2027-03-01" }]);
    });
});

test("what a phone keeps gives the same best and last three workouts as her whole history", () => {
    const sets = fc.array(
        fc.oneof(
            fc.tuple(fc.nat(12), fc.constantFrom(null, 8, 10, 22.05 * LB, 12)).map((set) => squat(...set)),
            fc.constant(timedSquat()),
        ),
        { minLength: 1, maxLength: 3 },
    );
    const property = fc.property(
        fc.array(sets, { minLength: 1, maxLength: 20 }),
        fc.nat(22),
        (workouts, day) => {
            const her = member();
            train(her, ...workouts);
            const kept = historyOf(
                selectRows(her.data.tables, phoneSlice(addDays("2027-03-01", day))).exerciseLogs,
                "squat",
            );
            expect(bestOf(kept)).toEqual(bestOf(squats(her)));
            for (const measure of ["reps", "seconds"])
                expect(lastTimes(kept, measure).slice(0, 3)).toEqual(
                    lastTimes(squats(her), measure).slice(0, 3),
                );
        },
    );
    fc.assert(property, { seed: 1, numRuns: 60 });
});

test.each([
    [125, 12.5, true],
    [220, 22, true],
    [12, 2, true],
    [11, 2, false],
    [44, 22, false],
    [101, undefined, true],
    [100, undefined, false],
])("%d kg after a best of %s kg is queried: %s", (weightKg, bestKg, queried) => {
    expect(isDoubtfulWeight(weightKg, bestKg && squat(8, bestKg))).toBe(queried);
});

test.each([
    [0, 0],
    [20, 1],
    [89, 1],
    [90, 2],
])("%i seconds of training show as %i min", (seconds, minutes) => {
    expect(trainedMinutes(seconds)).toBe(minutes);
});
