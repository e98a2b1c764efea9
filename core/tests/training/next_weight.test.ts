import { describe, expect, test } from "vitest";
import { addDays } from "../../time/dates";
import { nextWeight } from "../../training/next_weight";
import { measureOf } from "../../training/sets";
import { nearestStep, stepAbove, stepBelow } from "../../training/weight_steps";
import { fromStored, toStored, unitOf } from "../../units";

const TODAY = "2027-03-29";
const UNITS = { kg: unitOf("weight", "metric"), lb: unitOf("weight", "imperial") };

/** Weights are in `symbol` both ways. Workouts are oldest first, and two days apart unless they say. */
function next(symbol, workouts, { reps = 10, lighterWeek = false, weightStep = "dumbbell" } = {}) {
    const unit = UNITS[symbol];
    const history = workouts.map(({ weight = null, done = [10, 10, 10], target = 10, ...rest }, index) => ({
        logId: rest.logId ?? `log ${index}`,
        date: addDays(TODAY, -(rest.daysAgo ?? 2 * (workouts.length - index))),
        feeling: rest.feeling ?? null,
        load: rest.load ?? "usual",
        measure: measureOf({ reps: done[0] }),
        sets: done.map((count) => ({
            reps: count,
            weightKg: weight && toStored(weight, unit),
            targetReps: target,
        })),
    }));
    const { atMostKg, suggestion } = nextWeight(history, {
        reps,
        lighterWeek,
        today: TODAY,
        rack: { weightStep, unit },
    });
    const shown = (weightKg) => weightKg && fromStored(weightKg, unit);
    return {
        atMost: shown(atMostKg),
        suggestion: suggestion && {
            reason: suggestion.reason,
            weight: shown(suggestion.weightKg),
            reps: suggestion.reps,
        },
    };
}

describe("steps", () => {
    const stepped = (step, symbol, weight, weightStep = "dumbbell") => {
        const unit = UNITS[symbol];
        const weightKg = step(weight && toStored(weight, unit), { weightStep, unit });
        return weightKg && fromStored(weightKg, unit);
    };

    test.each([
        ["kg", "dumbbell", 1, 2],
        ["kg", "dumbbell", 9, 10],
        ["kg", "dumbbell", 10, 12],
        ["lb", "dumbbell", 17.5, 20],
        ["lb", "dumbbell", 20, 25],
        ["kg", "barbell", 20, 22.5],
        ["lb", "barbell", 15, 20],
    ])("in %s, a %s of %d is one step from %d", (symbol, weightStep, lighter, heavier) => {
        expect(stepped(stepAbove, symbol, lighter, weightStep)).toBe(heavier);
        expect(stepped(stepBelow, symbol, heavier, weightStep)).toBe(lighter);
    });

    test("a weight between two steps moves to one of them", () => {
        expect(stepped(stepAbove, "kg", 12.5)).toBe(14);
        expect(stepped(stepBelow, "lb", 22.05)).toBe(20);
    });

    test("from no weight, the step above is the first", () => {
        expect(stepped(stepAbove, "lb", null)).toBe(2.5);
    });

    test("halfway between two steps rounds to the lighter", () => {
        expect(stepped(nearestStep, "kg", 13)).toBe(12);
    });
});

// The step above `light` is more than a fifth of it.
describe.each([
    { unit: "kg", weight: 8, above: 9, top: 10, belowTop: 9, first: 1, light: 2, aboveLight: 3 },
    { unit: "lb", weight: 15, above: 17.5, top: 20, belowTop: 17.5, first: 2.5, light: 5, aboveLight: 7.5 },
])("the next weight in $unit", ({ unit, weight, above, top, belowTop, first, light, aboveLight }) => {
    const { forTen, forSix, forTwelve, belowForTwelve } = {
        kg: { forTen: 22, forSix: 24, forTwelve: 20, belowForTwelve: 18 },
        lb: { forTen: 50, forSix: 55, forTwelve: 45, belowForTwelve: 40 },
    }[unit];
    const suggested = (workouts, options) => next(unit, workouts, options).suggestion;
    const short = { done: [10, 10, 8] };
    const sixHeavy = { weight: forSix, done: [6, 6], target: 6 };

    test("the first time, she is told how to choose", () => {
        expect(suggested([])).toEqual({ reason: "firstTime", weight: null, reps: null });
    });

    test("after 21 days it is a step lighter", () => {
        expect(suggested([{ weight: top, daysAgo: 21 }])).toMatchObject({
            reason: "longBreak",
            weight: belowTop,
        });
    });

    test("20 days are not a break", () => {
        expect(suggested([{ weight, daysAgo: 20 }])).toMatchObject({ weight: above });
    });

    test("short of the reps twice running, it is a step lighter", () => {
        const workout = { weight: top, ...short };
        expect(suggested([workout, workout])).toMatchObject({ reason: "shortTwice", weight: belowTop });
    });

    test("nothing goes below the first step", () => {
        expect(suggested([{ weight: first, daysAgo: 30 }])).toBeNull();
        expect(next(unit, [{ weight: first }], { lighterWeek: true }).atMost).toBe(first);
    });

    test("fewer reps suggest the same effort, and the tiles do not rise", () => {
        expect(next(unit, [{ weight: forTen }], { reps: 6 })).toEqual({
            atMost: null,
            suggestion: { reason: "otherReps", weight: forSix, reps: null },
        });
    });

    test("more reps suggest the same effort, and the tiles hold it", () => {
        expect(next(unit, [sixHeavy], { reps: 12 })).toEqual({
            atMost: forTwelve,
            suggestion: { reason: "otherReps", weight: forTwelve, reps: null },
        });
    });

    test("after a break and with more reps, the step lighter is from what the tiles hold", () => {
        expect(suggested([{ ...sixHeavy, daysAgo: 25 }], { reps: 12 }).weight).toBe(belowForTwelve);
    });

    test.each([
        ["missed reps", { done: [10, 10, 9] }],
        ["a workout that felt too hard", { feeling: "hard" }],
    ])("no more weight is suggested after %s", (_, how) => {
        expect(suggested([{ weight, ...how }])).toBeNull();
        expect(suggested([{ weight: forTen, ...how }], { reps: 5 })).toBeNull();
    });

    test("10, 10 and 8 of 10 suggest nothing", () => {
        expect(next(unit, [{ weight, ...short }])).toEqual({ atMost: null, suggestion: null });
    });

    test("a set left at 0 reps is missed reps", () => {
        const sets = [[10, 10], [0]].map((done) => ({ weight, done, logId: "one", daysAgo: 2 }));
        expect(suggested(sets)).toBeNull();
    });

    test("every rep with no weight suggests two more reps", () => {
        expect(suggested([{}])).toEqual({ reason: "noWeight", weight: null, reps: 12 });
    });

    test("every rep at one weight three times running suggests a step or two more reps", () => {
        expect(suggested([{ weight }, { weight }, { weight }])).toEqual({
            reason: "plateau",
            weight: above,
            reps: 12,
        });
    });

    test("every rep suggests a step heavier, and the tiles do not rise", () => {
        expect(next(unit, [{ weight }])).toEqual({
            atMost: null,
            suggestion: { reason: "everyRep", weight: above, reps: null },
        });
    });

    test("a step of over a fifth waits for two such workouts", () => {
        expect(suggested([{ weight: light }])).toBeNull();
        expect(suggested([{ weight: light, ...short }, { weight: light }])).toBeNull();
        expect(suggested([{ weight: light }, { weight: light }]).weight).toBe(aboveLight);
    });

    test("a lighter week holds a step less, and suggests nothing", () => {
        expect(next(unit, [{ weight: top }], { lighterWeek: true })).toEqual({
            atMost: belowTop,
            suggestion: null,
        });
    });

    test("a lighter week does not count as last time", () => {
        expect(suggested([{ weight }, { weight: first, load: "lighter" }]).weight).toBe(above);
    });

    test("sets that were logged without a target aimed at her highest count", () => {
        expect(suggested([{ weight: forTen, target: null }], { reps: 6 }).weight).toBe(forSix);
        expect(suggested([{ weight, target: null, ...short }])).toBeNull();
    });
});
