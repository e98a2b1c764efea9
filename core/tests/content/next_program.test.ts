import { expect, test } from "vitest";
import { programAfter } from "../../content/next_program";
import { exercisesOf, itemsOf } from "../support/exercises";

const exercises = exercisesOf({
    stretch: {},
    curl: { equipment: ["dumbbells"] },
    row: { equipment: ["band"], alternatives: ["curl"] },
    press: { equipment: ["barbell"], alternatives: ["curl"] },
    pulldown: { equipment: ["cable machine"] },
});

/** Each program is "title: type level goals exercise", and the first is the one that she finished. */
function after(lines, her = {}, changes = {}) {
    const programs = lines.map((line) => {
        const [title, rest] = line.split(": ");
        const [type, level, goals, exercise = "stretch"] = rest.split(" ");
        const served = goals === "-" ? [] : goals.split(",");
        return { id: title, title, type, level, goals: served, exercise, published: true, ...changes[title] };
    });
    const workouts = programs.map(({ id, exercise }) => [
        id,
        { id, programId: id, published: true, items: itemsOf(exercise) },
    ]);
    const content = {
        programs: new Map(programs.map((each) => [each.id, each])),
        workouts: new Map(workouts),
        exercises,
    };
    return programAfter(programs[0], content, { goal: null, equipment: null, ...her })?.title;
}

const START = "start: strength beginner strength curl";

test("the next program serves the same goal at the next level", () => {
    const others = [
        "flow: yoga intermediate calm",
        "top: strength advanced strength",
        "build: strength intermediate strength",
    ];
    expect(after([START, ...others])).toBe("build");
});

test("a lifter at the top level is not sent to advanced yoga", () => {
    expect(after(["top: strength advanced strength", "power: yoga advanced calm", START])).toBeUndefined();
});

test("a program that her equipment does not allow is not next", () => {
    expect(
        after([START, "gym: strength intermediate strength pulldown"], { equipment: ["dumbbells"] }),
    ).toBeUndefined();
});

test("a program that her equipment allows after swaps is next", () => {
    expect(after([START, "bands: strength intermediate strength row"], { equipment: ["dumbbells"] })).toBe(
        "bands",
    );
});

test("without a gym, a gym's program is not next even if swaps allow it", () => {
    expect(
        after([START, "gym: strength intermediate strength press"], { equipment: ["dumbbells"] }),
    ).toBeUndefined();
});

test.each([
    ["at home", START, "home"],
    ["in a gym", "start: strength beginner strength press", "gym"],
])("after a program %s, she stays there", (_, finished, next) => {
    const others = ["gym: strength intermediate strength press", "home: strength intermediate strength curl"];
    expect(after([finished, ...others])).toBe(next);
});

test("of a program's several goals, hers decides", () => {
    const programs = [
        "both: strength beginner strength,fitness",
        "build: strength intermediate strength",
        "pace: circuit intermediate fitness",
    ];
    expect(after(programs, { goal: "fitness" })).toBe("pace");
});

test("after the postnatal program comes a beginner's strength program", () => {
    const programs = ["birth: strength beginner postnatal", "build: strength intermediate strength", START];
    expect(after(programs, { goal: "postnatal", equipment: [] })).toBe("start");
});

test("a postnatal program is never next", () => {
    expect(after([START, "birth: strength intermediate strength,postnatal"])).toBeUndefined();
});

test("an unpublished program is never next", () => {
    expect(
        after([START, "build: strength intermediate strength"], {}, { build: { published: false } }),
    ).toBeUndefined();
});

test("a program that names no goal leads to the next level of its type", () => {
    expect(
        after([
            "own: yoga beginner -",
            "build: strength intermediate strength",
            "flow: yoga intermediate calm",
        ]),
    ).toBe("flow");
});
