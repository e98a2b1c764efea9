import { expect, test } from "vitest";
import { exercise, program, workout } from "../../contract/content";
import { derivedId } from "../../ids";
import { workoutInstead } from "../../training/workout_instead";

const HER = { user: { goal: null, avoid: ["wrists"], equipment: null }, tables: { standingSwaps: {} } };
const STRAINS_OF = { plank: ["wrists"], squat: [], hop: ["jumping"] };
const byId = (list) => new Map(list.map((each) => [each.id, each]));

/** Each program has one workout for each of its `moves`. The first program's plank does not fit her. */
function offered(...programs) {
    const content = {
        exercises: byId(
            Object.entries(STRAINS_OF).map(([name, strains]) =>
                exercise.parse({ id: derivedId(name), name, strains }),
            ),
        ),
        programs: byId(
            programs.map((fields, place) =>
                program.parse({
                    id: derivedId("program", place),
                    title: "Program",
                    type: "strength",
                    level: "beginner",
                    weeks: 1,
                    sessionsPerWeek: 1,
                    published: true,
                    ...fields,
                }),
            ),
        ),
        workouts: byId(
            programs.flatMap(({ moves }, place) =>
                moves.map((move, order) =>
                    workout.parse({
                        id: derivedId(move, place),
                        programId: derivedId("program", place),
                        order,
                        title: `${move} ${place}`,
                        durationMin: 20,
                        published: true,
                        items: [{ exerciseId: derivedId(move), order: 0, reps: 10 }],
                    }),
                ),
            ),
        ),
    };
    return workoutInstead(content.workouts.get(derivedId("plank", 0)), HER, content)?.title;
}

test("a workout of the same program comes first", () => {
    expect(offered({ moves: ["plank", "squat"] }, { moves: ["squat"] })).toBe("squat 0");
});

test("a program of the same type comes before any other", () => {
    expect(
        offered({ moves: ["plank"] }, { type: "yoga", moves: ["squat"] }, { moves: ["plank", "squat"] }),
    ).toBe("squat 2");
});

test.each([{ level: "advanced" }, { startNote: "Wait six weeks." }, { published: false }])(
    "nothing is offered from a program with %o",
    (fields) => expect(offered({ moves: ["plank"] }, { ...fields, moves: ["squat"] })).toBeUndefined(),
);

test("what stands in for a postnatal workout has no jumping either", () => {
    expect(offered({ goals: ["postnatal"], moves: ["plank"] }, { moves: ["hop", "squat"] })).toBe("squat 1");
});
