import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
    deletionEffects,
    doubtfulCorrections,
    inPerformedOrder,
    loggedExercises,
} from "../../training/log_detail";
import { member } from "../support/member";

const squat = (reps, weightKg) => ({ exerciseId: "squat", reps, weightKg });

test("sets shown by exercise go back in the order she did them", () => {
    const set = fc.record({
        exerciseId: fc.constantFrom("squat", "row"),
        reps: fc.constantFrom(null, 0, 8),
        weightKg: fc.constantFrom(null, 5),
        targetReps: fc.constantFrom(null, 10),
    });
    const keepsOrder = fc.property(fc.array(set, { maxLength: 12 }), (sets) => {
        const her = member();
        her.train({ sets });
        const shown = loggedExercises(her.rows("exerciseLogs"));
        expect(inPerformedOrder(shown.flatMap((exercise) => exercise.sets))).toEqual(sets);
    });
    fc.assert(keepsOrder, { seed: 15, numRuns: 50 });
});

describe("a doubtful weight in a correction", () => {
    function doubts(before, after) {
        const her = member();
        her.train({ sets: [squat(10, 20)] });
        const { id } = her.at("2027-03-02T08:00Z").train({ sets: before });
        return doubtfulCorrections(id, before, after, her.rows("exerciseLogs")).map((set) => set.weightKg);
    }

    test("is queried once, however many sets have it", () => {
        expect(doubts([squat(10, 22)], [squat(10, 220), squat(8, 220)])).toEqual([220]);
    });

    test("is not queried when she left it as it was", () => {
        expect(doubts([squat(10, 220)], [squat(8, 220)])).toEqual([]);
    });

    test("is not excused by the slip that it replaces", () => {
        expect(doubts([squat(10, 220)], [squat(10, 202)])).toEqual([202]);
    });
});

describe("what deleting a log takes back", () => {
    function effectsOf(her, log) {
        const before = her.data;
        her.write("DELETE /logs/:id", { id: log.id });
        return deletionEffects(log, before, her.data, her.today);
    }

    test("a first workout takes its points, the day's, the streak and its session", () => {
        const her = member();
        expect(effectsOf(her, her.train({ session: her.schedule()[0] }))).toMatchObject({
            pointsLost: 15,
            streakBefore: { current: 1 },
            streakAfter: { current: 0 },
            reopensSession: true,
            isReplaced: false,
        });
    });

    test("nothing is lost when a repeat takes its place", () => {
        const her = member();
        const [session] = her.schedule();
        const log = her.train({ session });
        her.at("2027-03-01T18:00Z").train({ session });
        expect(effectsOf(her, log)).toMatchObject({
            pointsLost: 0,
            streakAfter: { current: 1 },
            reopensSession: false,
            isReplaced: true,
        });
    });
});
