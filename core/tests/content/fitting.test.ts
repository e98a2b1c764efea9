import { describe, expect, test } from "vitest";
import { advantagesOf, doseOnSwap, fits, fitWorkout, limitsFor, NO_LIMITS } from "../../content/fitting";
import { exercisesOf, itemsOf } from "../support/exercises";

const HOLD = { usualReps: null, usualSeconds: 20 };
const exercises = exercisesOf({
    march: {},
    bridge: {},
    kickback: {},
    squat: { strains: ["knees"], alternatives: ["lunge", "bridge", "kickback"] },
    lunge: { strains: ["knees"], alternatives: ["bridge", "kickback"] },
    goblet: { strains: ["knees"], equipment: ["dumbbells"], difficulty: 4, alternatives: ["squat"] },
    camel: { strains: ["knees"] },
    barbell: { equipment: ["barbell"] },
    pushUp: { strains: ["wrists"], alternatives: ["deleted", "plank"] },
    plank: HOLD,
    longPlank: { ...HOLD, difficulty: 4 },
    sidePlank: { ...HOLD, sided: true },
    oneLeg: { sided: true, usualReps: 6 },
    easy: { difficulty: 1, usualReps: 12 },
    hard: { difficulty: 5, usualReps: 5 },
    unrated: { usualReps: null },
});
const KNEES = { avoid: ["knees"], equipment: null };
const fitted = (items, limits, swaps = {}) =>
    fitWorkout({ items: itemsOf(...items) }, exercises, limits, swaps);
const idsOf = ({ items }) => items.map((item) => item.exerciseId);
const marches = (count) => Array(count).fill("march");

describe("whether an exercise fits", () => {
    const allows = (equipment, names) => fits({ strains: [], equipment: names }, { avoid: [], equipment });

    test("until she says, she avoids nothing and has everything", () => {
        expect(fits({ strains: ["wrists", "jumping"], equipment: ["barbell"] }, NO_LIMITS)).toBe(true);
    });

    test("one strain that she avoids is enough to rule it out", () => {
        expect(fits({ strains: ["wrists", "knees"], equipment: [] }, KNEES)).toBe(false);
    });

    test("a mat, a wall, a chair and a step are assumed", () => {
        expect(allows([], ["mat", "Wall", " chairs ", "STEP"])).toBe(true);
    });

    test.each([
        ["dumbbells", ["dumbbells", "Dumbbell", "dumb bells"]],
        ["band", ["band", " Bands"]],
    ])("%s are themselves, case, spaces and plurals aside", (owned, names) => {
        expect(allows([owned], names)).toBe(true);
        for (const name of names) expect(allows([], [name]), name).toBe(false);
    });

    test("anything else needs a gym", () => {
        expect(allows(["dumbbells", "band"], ["kettlebell"])).toBe(false);
    });

    test("a gym includes the others", () => {
        expect(allows(["gym"], ["dumbbells", "band"])).toBe(true);
        expect(allows(["gym"], ["kettlebell"])).toBe(true);
    });
});

describe("the limits that are always added", () => {
    test.each([
        ["postnatal", ["knees", "jumping", "crunches"]],
        ["bones", ["knees", "crunches"]],
        ["strength", ["knees"]],
    ])("the goal %s and its program avoid %j, with her own", (goal, avoid) => {
        expect(limitsFor({ ...KNEES, goal }).avoid).toEqual(avoid);
        expect(limitsFor({ ...KNEES, goal: null }, { goals: [goal] }).avoid).toEqual(avoid);
    });
});

describe("her version of a workout", () => {
    test("a workout that fits is unchanged", () => {
        const items = itemsOf("march", "squat");
        expect(fitted(["march", "squat"], NO_LIMITS)).toMatchObject({ items, changes: [], fits: true });
    });

    test("an exercise gives way to its first alternative that fits, and the change says why", () => {
        const { items, changes } = fitted(["squat"], KNEES);
        expect(items).toMatchObject([{ exerciseId: "bridge", standsInFor: "squat", fits: true }]);
        expect(changes).toEqual([
            {
                kind: "alternative",
                exerciseId: "squat",
                replacementId: "bridge",
                obstacles: [{ kind: "strain", strain: "knees" }],
            },
        ]);
    });

    test("an alternative that the workout does not have is preferred", () => {
        expect(idsOf(fitted(["squat", "bridge"], KNEES))).toEqual(["kickback", "bridge"]);
        expect(idsOf(fitted(["squat", "lunge"], KNEES))).toEqual(["bridge", "kickback"]);
    });

    test("when the workout has them all, the first is repeated", () => {
        expect(idsOf(fitted(["squat", "bridge", "kickback"], KNEES))[0]).toBe("bridge");
    });

    test("every round gets the same alternative, as one change", () => {
        const version = fitted(["squat", "march", "squat", "march"], KNEES);
        expect(idsOf(version)).toEqual(["bridge", "march", "bridge", "march"]);
        expect(version.changes).toHaveLength(1);
    });

    test("a swap keeps the item's sets and rest, and a hold is never given reps", () => {
        const item = { exerciseId: "pushUp", sets: 4, restSeconds: 75 };
        expect(fitted([item], { avoid: ["wrists"], equipment: [] }).items).toMatchObject([
            { exerciseId: "plank", sets: 4, restSeconds: 75, reps: null, seconds: 20 },
        ]);
    });

    test("a standing swap applies even to an exercise that fits", () => {
        expect(fitted(["squat"], NO_LIMITS, { squat: "goblet" }).changes).toEqual([
            { kind: "standingSwap", exerciseId: "squat", replacementId: "goblet", obstacles: [] },
        ]);
    });

    test("a standing swap comes first, and then gives way if it does not fit", () => {
        expect(idsOf(fitted(["march"], KNEES, { march: "lunge" }))).toEqual(["bridge"]);
    });

    test("a standing swap that leads nowhere loses her no exercise", () => {
        expect(idsOf(fitted(["march"], KNEES, { march: "camel" }))).toEqual(["march"]);
        expect(idsOf(fitted(["squat"], KNEES, { squat: "camel" }))).toEqual(["bridge"]);
        expect(idsOf(fitted(["march"], KNEES, { march: "deleted" }))).toEqual(["march"]);
    });

    test("standing swaps do not chain", () => {
        const swaps = { squat: "lunge", lunge: "squat" };
        expect(idsOf(fitted(["squat", "lunge"], NO_LIMITS, swaps))).toEqual(["lunge", "squat"]);
    });

    test("with no alternative that fits, an exercise is left out", () => {
        const version = fitted(["camel", ...marches(4)], KNEES);
        expect(idsOf(version)).toEqual(marches(4));
        expect(version).toMatchObject({ fits: true, changes: [{ kind: "leftOut", exerciseId: "camel" }] });
    });

    test("at most a fifth are left out, and any more stay, marked", () => {
        const version = fitted(["camel", "barbell", ...marches(7)], { avoid: ["knees"], equipment: [] });
        expect(version.items).toHaveLength(8);
        expect(version.items[0]).toMatchObject({ exerciseId: "barbell", fits: false });
        expect(version).toMatchObject({
            fits: false,
            changes: [{ kind: "leftOut" }, { kind: "notFitting" }],
        });
    });

    test("a workout of fewer than five loses nothing", () => {
        expect(idsOf(fitted(["camel"], KNEES))).toEqual(["camel"]);
    });
});

test.each([
    ["a like move keeps the reps", { reps: 8 }, "bridge", { reps: 8 }],
    ["an easier move gets at least its usual reps", { reps: 8 }, "easy", { reps: 12 }],
    ["an easier move keeps higher reps", { reps: 15 }, "easy", { reps: 15 }],
    ["a harder move gets at most its usual reps", { reps: 8 }, "hard", { reps: 5 }],
    ["a one-sided move gets its usual reps", { reps: 15 }, "oneLeg", { reps: 6 }],
    ["a move with no usual dose keeps the reps", { reps: 8 }, "unrated", { reps: 8 }],
    ["a hold keeps the seconds", { seconds: 45 }, "plank", { seconds: 45 }],
    ["a harder hold gets at most its usual seconds", { seconds: 45 }, "longPlank", { seconds: 20 }],
    ["a one-sided hold shares the seconds between the sides", { seconds: 45 }, "sidePlank", { seconds: 25 }],
    ["a counted move takes reps in place of a hold", { seconds: 45 }, "bridge", { reps: 10 }],
    ["a circuit stays timed", { seconds: 40, round: 1 }, "bridge", { seconds: 40 }],
])("on a swap, %s", (_, item, to, dose) => {
    const none = { reps: null, seconds: null };
    const swapped = doseOnSwap({ ...none, round: null, ...item }, exercises.get("march"), exercises.get(to));
    expect(swapped).toEqual({ ...none, ...dose });
});

describe("why an alternative might suit her", () => {
    const why = (alternative, over) => advantagesOf(exercises.get(alternative), exercises.get(over));

    test("it names the strains and equipment that it does without, and that it is easier", () => {
        expect(why("bridge", "goblet")).toEqual([
            { kind: "strain", strain: "knees" },
            { kind: "equipment", equipment: "dumbbells" },
            { kind: "easier" },
        ]);
    });

    test("a strain that both have is no advantage", () => {
        expect(why("goblet", "squat")).toEqual([{ kind: "harder" }]);
    });
});
