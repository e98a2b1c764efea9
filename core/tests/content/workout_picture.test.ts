import { expect, test } from "vitest";
import { pictureOfWorkout } from "../../content/workout_picture";
import { exercisesOf, itemsOf } from "../support/exercises";

const EXERCISES = exercisesOf(
    Object.fromEntries(["march", "squat", "reach"].map((id) => [id, { thumbnailUrl: id }])),
);
const once = (exerciseId) => ({ exerciseId, sets: null });

test("a workout is pictured by its first exercise after the warm-up", () => {
    expect(pictureOfWorkout(itemsOf(once("march"), once("reach"), "squat"), EXERCISES)).toBe("squat");
});

test("a flow that repeats nothing is pictured by its middle pose", () => {
    expect(pictureOfWorkout(itemsOf(...["march", "reach", "squat"].map(once)), EXERCISES)).toBe("reach");
});
