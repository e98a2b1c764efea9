import { expect, test } from "vitest";
import { estimatedMinutes, shortVersionOf } from "../../content/duration";
import { exercisesOf, itemsOf } from "../support/exercises";

const exercises = exercisesOf({ squat: {}, lunge: { sided: true } });
const minute = (rest = {}) => ({ exerciseId: "squat", sets: null, reps: null, seconds: 30, ...rest });
const short = (...items) => shortVersionOf(itemsOf(...items), exercises);
const roundsLeft = (...rounds) =>
    short(...rounds.map((round) => minute({ round }))).items.map((item) => item.round);

test("a length counts every set, both sides and the rests", () => {
    const items = itemsOf({ exerciseId: "lunge", sets: 3, reps: 10, restSeconds: 50 }, minute());
    expect(estimatedMinutes(items, exercises)).toBe(7);
});

test("the short version drops the last set of every exercise that has two or more", () => {
    const { items } = short(minute(), minute({ sets: 1 }), minute({ sets: 2 }), minute({ sets: 4 }));
    expect(items.map((item) => item.sets)).toEqual([null, 1, 1, 3]);
});

test("the short version drops the last round of each circuit", () => {
    expect(roundsLeft(null, 1, 1, 2, 2, 3, 3, null)).toEqual([null, 1, 1, 2, 2, null]);
    expect(roundsLeft(1, 2, 3, 1, 2, null, 1, 2)).toEqual([1, 2, 1, null, 1]);
});

test("a circuit of one round keeps it", () => {
    expect(roundsLeft(1, 1)).toEqual([1, 1]);
});

test("the short version gives its own length", () => {
    expect(short(minute({ sets: 3 }), minute({ sets: 3 })).minutes).toBe(4);
});

test.each([
    [5, true],
    [6, false],
    [1, false],
])("it is offered when it saves a fifth of the time or more: of %i sets, %s", (sets, offered) => {
    expect(short(minute({ sets })).offered).toBe(offered);
});
