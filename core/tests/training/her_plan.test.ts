import { expect, test } from "vitest";
import { planFor } from "../../training/her_plan";
import { derivedId } from "../../ids";
import { exercisesOf, itemsOf } from "../support/exercises";

const exercises = exercisesOf({
    stretch: {},
    plank: { strains: ["wrists"] },
    curl: { equipment: ["dumbbells"] },
    press: { equipment: ["barbell"], alternatives: ["curl"] },
    pulldown: { equipment: ["cable machine"] },
});

/** Each program is "title: level goal exercises minutes". */
function plan(lines, answers = {}) {
    const content = { programs: new Map(), workouts: new Map(), exercises };
    for (const line of lines) {
        const [title, level, goal, names = "stretch", minutes = 20] = line.split(/:? /);
        const id = derivedId("program", title);
        const items = names.split(",").flatMap((name) => itemsOf(name).map((item) => ({ ...item, sets: 1 })));
        content.programs.set(id, { id, title, type: "strength", level, goals: [goal], published: true });
        content.workouts.set(id, { id, programId: id, published: true, durationMin: Number(minutes), items });
    }
    return planFor(
        { goal: null, experience: null, minutes: null, equipment: null, avoid: [], ...answers },
        content,
    );
}
const titleOf = (lines, answers) => plan(lines, answers)?.program.title;

test("her goal comes before her experience", () => {
    const programs = ["build: advanced strength", "flow: beginner calm"];
    expect(titleOf(programs, { goal: "calm", experience: "advanced" })).toBe("flow");
});

test("her equipment comes before her experience", () => {
    const programs = ["gym: advanced strength pulldown", "home: beginner strength press"];
    expect(titleOf(programs, { experience: "advanced", equipment: ["dumbbells"] })).toBe("home");
});

test("if her equipment allows none, the one that loses fewest exercises wins", () => {
    expect(
        titleOf(["a: beginner strength pulldown,curl", "b: advanced strength curl"], { equipment: [] }),
    ).toBe("b");
});

test("it is not above her experience if any other will do", () => {
    const programs = ["top: advanced strength", "start: beginner strength"];
    expect(titleOf(programs, { experience: "intermediate" })).toBe("start");
});

test("of two at her level, the one that fits her minutes wins", () => {
    const programs = ["strong-start: beginner strength stretch 30", "quick: beginner strength stretch 15"];
    expect(titleOf(programs, { minutes: 15 })).toBe("quick");
});

test("Strong Start wins a tie", () => {
    expect(titleOf(["a: beginner strength", "strong-start: beginner strength"])).toBe("strong-start");
});

test("when no program serves her goal she gets another, but never the postnatal one", () => {
    expect(titleOf(["birth: beginner postnatal", "flow: advanced calm"], { goal: "bones" })).toBe("flow");
});

test("with no program that could be hers, she has no plan", () => {
    expect(plan(["birth: beginner postnatal"])).toBeUndefined();
});

test("the outline names the equipment of her version", () => {
    expect(plan(["gym: beginner strength press"], { equipment: ["dumbbells"] }).outline.equipment).toEqual([
        "dumbbells",
    ]);
});

test("the outline does not claim to leave out what stays in", () => {
    expect(plan(["a: beginner strength plank"], { avoid: ["wrists", "knees"] }).outline.without).toEqual([
        "knees",
    ]);
});
