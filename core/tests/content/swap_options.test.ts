import { expect, test } from "vitest";
import { NO_LIMITS } from "../../content/fitting";
import { swapOptions } from "../../content/swap_options";
import { exercisesOf } from "../support/exercises";

const exercises = exercisesOf({
    lunge: { strains: ["knees"], alternatives: ["squat", "bridge", "hinge", "march"] },
    squat: { strains: ["knees"] },
    bridge: { alternatives: ["hinge", "clam"] },
    ...{ hinge: {}, march: {}, clam: {} },
});
const optionsFor = (current, limits = NO_LIMITS) =>
    swapOptions(exercises.get("lunge"), exercises.get(current), exercises, limits).map(({ id }) => id);

test("she is offered the three best alternatives", () => {
    expect(optionsFor("lunge")).toEqual(["squat", "bridge", "hinge"]);
});

test("after a swap, the workout's own exercise comes first", () => {
    expect(optionsFor("bridge")).toEqual(["lunge", "squat", "hinge"]);
});

test("nothing that she avoids is offered, and the replacement's own alternatives fill the list", () => {
    expect(optionsFor("bridge", { avoid: ["knees"], equipment: null })).toEqual(["hinge", "march", "clam"]);
});
