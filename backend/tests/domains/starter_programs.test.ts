import { equipmentNeeded, fits, fitWorkout, limitsFor } from "@fitness/core/content/fitting";
import { GOALS, STRAINS } from "@fitness/core/content_kinds";
import { derivedId } from "@fitness/core/ids";
import { describe, expect, test } from "vitest";
import { readFixtures } from "../../domains/content/fixtures";
import { FIXTURES_FOLDER } from "../../settings/paths";

const fixtures = readFixtures(FIXTURES_FOLDER);
const exercises = new Map(fixtures.exercises.map((exercise) => [exercise.id, exercise]));
const programOf = (slug) => fixtures.programs.find(({ id }) => id === derivedId("program", slug));
const exercisesIn = (workouts) =>
    workouts.flatMap(({ items }) => items.map((item) => exercises.get(item.exerciseId)));
const namesOf = (list) => [...new Set(list.map(({ name }) => name))];
const longest = ({ workouts }) => Math.max(...workouts.map((workout) => workout.durationMin));

const subsetsOf = (list) => list.reduce((sets, each) => sets.flatMap((set) => [set, [...set, each]]), [[]]);
const EVERY_LIMITS = subsetsOf(STRAINS).flatMap((avoid) =>
    [...subsetsOf(["dumbbells", "band"]), ["gym"]].map((equipment) => ({ avoid, equipment })),
);
const STRICTEST = { avoid: STRAINS, equipment: [] };

const everyVersionOf = (program) =>
    EVERY_LIMITS.flatMap((limits) =>
        program.workouts.map((workout) => fitWorkout(workout, exercises, limitsFor(limits, program))),
    );

describe("every exercise", () => {
    const failing = (holds) => namesOf(fixtures.exercises.filter((exercise) => !holds(exercise)));

    test("has two or more alternatives, which exist and are not itself", () => {
        expect(
            failing(
                ({ id, alternatives }) =>
                    alternatives.length >= 2 &&
                    alternatives.every((each) => each !== id && exercises.has(each)),
            ),
        ).toEqual([]);
    });

    test("has an alternative with no strain and no equipment", () => {
        expect(
            failing(({ alternatives }) => alternatives.some((id) => fits(exercises.get(id), STRICTEST))),
        ).toEqual([]);
    });

    test("has either usual reps or usual seconds", () => {
        expect(failing(({ usualReps, usualSeconds }) => !usualReps !== !usualSeconds)).toEqual([]);
    });

    test("has an easier alternative, unless it is among the gentlest", () => {
        const hasEasier = ({ difficulty, alternatives }) =>
            difficulty === 1 || alternatives.some((id) => exercises.get(id).difficulty < difficulty);
        expect(failing(hasEasier)).toEqual([]);
    });

    test("has cues for the movement, the set-up, the breathing, a common mistake and an easier way", () => {
        const lines = /^.+\nSet-up: .+\nBreathing: .+\nCommon mistake: .+\nEasier: .+$/;
        expect(failing(({ cues }) => lines.test(cues))).toEqual([]);
    });
});

describe.each(fixtures.programs)("$title", (program) => {
    test("loses no exercise, whatever she avoids and lacks", () => {
        const changes = everyVersionOf(program).flatMap((version) => version.changes);
        const lost = changes.filter(({ kind }) => kind !== "alternative");
        expect(namesOf(lost.map(({ exerciseId }) => exercises.get(exerciseId)))).toEqual([]);
    });

    test("gives a hold no reps, and marks its rounds and lighter weeks", () => {
        for (const { title, lighter, items } of program.workouts) {
            expect(lighter, title).toBe(title.endsWith("(lighter)"));
            for (const { exerciseId, reps, block, round } of items) {
                expect(round, title).toBe(block.startsWith("Round ") ? Number(block.slice(6)) : null);
                if (exercises.get(exerciseId).usualSeconds) expect(reps, title).toBeNull();
            }
        }
    });
});

test("every goal has a beginner's program", () => {
    const served = fixtures.programs.flatMap(({ level, goals }) => (level === "beginner" ? goals : []));
    expect(new Set(served)).toEqual(new Set(GOALS));
});

test("only the two gym programs need a gym", () => {
    const needsGym = ({ workouts }) => exercisesIn(workouts).flatMap(equipmentNeeded).includes("gym");
    expect(new Set(fixtures.programs.filter(needsGym))).toEqual(
        new Set(["gym-foundations", "gym-strength"].map(programOf)),
    );
});

test("Strong Start is twelve workouts of ten items and 10 points", () => {
    const shapes = programOf("strong-start").workouts.map((each) => [each.items.length, each.pointsValue]);
    expect(shapes).toEqual(Array(12).fill([10, 10]));
});

test("After a Birth takes 25 minutes at most, with the pelvic floor in every session", () => {
    const program = programOf("after-a-birth");
    expect(longest(program)).toBeLessThanOrEqual(25);
    for (const workout of program.workouts)
        expect(namesOf(exercisesIn([workout]))).toContain("Pelvic floor lift");
});

test("After a Birth has no jumping or crunches, as written or after swaps", () => {
    const program = programOf("after-a-birth");
    const done = exercisesIn([...program.workouts, ...everyVersionOf(program)]);
    expect(
        namesOf(done.filter((each) => !fits(each, { avoid: ["jumping", "crunches"], equipment: null }))),
    ).toEqual([]);
});

test("Strong Bones has no kneeling or rounding of the back, as written or after swaps", () => {
    const kneelsOrRounds = /kneel|all fours|lunge|split|fold|cat-cow|knees to chest|pelvic tilt/i;
    const done = exercisesIn(everyVersionOf(programOf("strong-bones")));
    const setUp = ({ cues }) => cues.split("\n")[1];
    const ruledOut = done.filter(
        (each) => each.strains.includes("crunches") || kneelsOrRounds.test(`${each.name} ${setUp(each)}`),
    );
    expect(namesOf(ruledOut)).toEqual([]);
});

test("Strength in 15 Minutes takes no longer, and needs no equipment", () => {
    const program = programOf("strength-in-15");
    expect(longest(program)).toBeLessThanOrEqual(15);
    expect(exercisesIn(program.workouts).flatMap(equipmentNeeded)).toEqual([]);
});

test("Easy Days fits every limit as written, with no equipment", () => {
    const done = exercisesIn(programOf("easy-days").workouts);
    expect(namesOf(done.filter((each) => !fits(each, STRICTEST)))).toEqual([]);
});
