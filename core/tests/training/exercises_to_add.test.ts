import { describe, expect, test } from "vitest";
import { fitWorkout, NO_LIMITS } from "../../content/fitting";
import { exercisesLeftOut, exercisesNamed } from "../../training/exercises_to_add";
import { inPerformedOrder } from "../../training/log_detail";
import { exercisesOf, itemsOf } from "../support/exercises";

const exercises = exercisesOf({
    squat: {},
    lunge: {},
    "split squat": {},
    plank: { usualReps: null, usualSeconds: 30 },
});
const logged = (exerciseId, set = {}) => ({
    exerciseId,
    timed: false,
    sets: [{ exerciseId, reps: 8, weightKg: null, place: 0, ...set }],
});
const idsOf = (found) => found.map(({ exerciseId }) => exerciseId);

describe("the exercises left out of a log", () => {
    function leftOut(log, items, swaps = {}) {
        const hers = fitWorkout({ items: itemsOf(...items) }, exercises, NO_LIMITS, swaps);
        return exercisesLeftOut(log, hers.items, exercises);
    }

    test("come with the sets of all their rounds", () => {
        const round = { exerciseId: "plank", sets: null, reps: null, seconds: 40 };
        expect(leftOut([logged("squat")], [round, "squat", round])).toMatchObject([
            { exerciseId: "plank", timed: true, sets: [{ seconds: 40 }, { seconds: 40 }] },
        ]);
    });

    test("do not include one that she swapped that day", () => {
        expect(leftOut([logged("split squat", { inPlaceOf: "lunge" })], ["lunge"])).toEqual([]);
    });

    test("do not include one that she did as written before she made a standing swap", () => {
        expect(leftOut([logged("lunge")], ["lunge"], { lunge: "split squat" })).toEqual([]);
    });

    test("follow her standing swaps", () => {
        expect(leftOut([], ["lunge"], { lunge: "split squat" })).toMatchObject([
            { exerciseId: "split squat", inPlaceOfName: "lunge" },
        ]);
    });

    test("are logged after the others, in the order she adds them", () => {
        const log = [logged("squat")];
        const [lunge, plank] = leftOut(log, ["lunge", "plank", "squat"]);
        const sets = inPerformedOrder([...log, plank, lunge].flatMap((each) => each.sets));
        expect(idsOf(sets)).toEqual(["squat", "plank", "plank", "lunge", "lunge"]);
    });
});

describe("a search for an exercise to add", () => {
    test("leaves out those that the log has", () => {
        expect(idsOf(exercisesNamed(" SQU", [logged("squat")], exercises))).toEqual(["split squat"]);
    });

    test("gives a hold its seconds, and no reps", () => {
        expect(exercisesNamed("plank", [], exercises)[0].sets).toMatchObject([{ reps: null, seconds: 30 }]);
    });
});
