import { fitWorkout, limitsFor } from "@fitness/core/content/fitting";
import { programAfter } from "@fitness/core/content/next_program";
import { equipmentFit, needsGym } from "@fitness/core/content/program_choice";
import { planFor } from "@fitness/core/training/her_plan";
import { GOALS, LEVELS, STRAINS } from "@fitness/core/content_kinds";
import { expect, test } from "vitest";
import { readFixtures } from "../../domains/content/fixtures";
import { FIXTURES_FOLDER } from "../../settings/paths";

const fixtures = readFixtures(FIXTURES_FOLDER);
const byId = (items) => new Map(items.map((item) => [item.id, item]));
const content = {
    programs: byId(fixtures.programs),
    workouts: byId(fixtures.programs.flatMap((program) => program.workouts)),
    exercises: byId(fixtures.exercises),
};
const NO_ANSWERS = { goal: null, experience: null, minutes: null, equipment: null, avoid: [] };

const subsetsOf = (items) => items.reduce((sets, item) => sets.flatMap((set) => [set, [...set, item]]), [[]]);
const combinationsOf = (choices) =>
    Object.entries(choices).reduce(
        (all, [name, values]) => all.flatMap((some) => values.map((value) => ({ ...some, [name]: value }))),
        [{}],
    );

const KITS = [[], ["dumbbells"], ["band"], ["dumbbells", "band"], ["gym"]];
const allows = (equipment, { workouts }) => equipmentFit(workouts, content.exercises, equipment).lost === 0;

// These two cover every combination of answers. Her minutes and what she avoids only choose among such programs.
test("every goal, experience and kit gives a program for that goal, that her kit allows, and not above her", () => {
    const all = combinationsOf({
        goal: [null, ...GOALS],
        experience: [null, ...LEVELS],
        equipment: [null, ...KITS],
    });
    for (const answers of all) {
        const { program } = planFor({ ...NO_ANSWERS, ...answers }, content);
        const which = JSON.stringify(answers);
        expect(program.goals, which).toContain(answers.goal ?? "strength");
        expect(allows(answers.equipment, program), which).toBe(true);
        expect(LEVELS.indexOf(program.level), which).toBeLessThanOrEqual(
            LEVELS.indexOf(answers.experience ?? "beginner"),
        );
    }
});

test("a program that her kit allows fits her, whatever she avoids", () => {
    const all = combinationsOf({ program: fixtures.programs, equipment: KITS }).filter(
        ({ equipment, program }) => allows(equipment, program),
    );
    const unfit = all.flatMap(({ program, equipment }) =>
        subsetsOf(STRAINS)
            .map((avoid) => limitsFor({ avoid, equipment }, program))
            .filter(
                (limits) =>
                    !program.workouts.every((workout) => fitWorkout(workout, content.exercises, limits).fits),
            )
            .map((limits) => ({ program: program.title, ...limits })),
    );
    expect(unfit).toEqual([]);
});

const HOME_KITS = KITS.filter((kit) => !kit.includes("gym"));
const isForAGym = (program) => program && needsGym(program.workouts, content.exercises);

test("without a gym, her plan is never a gym's program", () => {
    const all = combinationsOf({ experience: LEVELS, equipment: HOME_KITS, minutes: [null, 15, 35, 50] });
    expect(
        all.filter((answers) => isForAGym(planFor({ ...NO_ANSWERS, ...answers }, content).program)),
    ).toEqual([]);
});

test("without a gym, the program after any other is never a gym's", () => {
    const offered = combinationsOf({ finished: fixtures.programs, equipment: HOME_KITS }).map(
        ({ finished, equipment }) => programAfter(finished, content, { goal: null, equipment }),
    );
    expect(offered.filter(isForAGym).map(({ title }) => title)).toEqual([]);
});

test.each([
    [{}, "Strong Start"],
    [{ minutes: 25, equipment: ["dumbbells"], avoid: ["wrists"] }, "Strong Start"],
    [{ minutes: 15 }, "Strength in 15 Minutes"],
    [{ experience: "intermediate", equipment: ["gym"] }, "Gym Foundations"],
    [{ experience: "intermediate", equipment: ["dumbbells"] }, "Build and Lift"],
    [{ goal: "postnatal", experience: "advanced" }, "After a Birth"],
])("%j gives %s", (answers, title) => {
    expect(planFor({ ...NO_ANSWERS, ...answers }, content).program.title).toBe(title);
});
