import { expect, test } from "vitest";
import { restDayRoutine } from "../../home/rest_day";
import { datesBetween } from "../../time/dates";
import { exercisesOf, itemsOf } from "../support/exercises";

const byId = (items) => new Map(items.map((item) => [item.id, { published: true, ...item }]));
const routine = (id, order, exerciseId, rest = {}) => ({
    id,
    order,
    programId: "easy",
    durationMin: 8,
    items: itemsOf(exerciseId),
    ...rest,
});
const CONTENT = {
    programs: byId([
        { id: "easy", forRestDays: true, goals: [] },
        { id: "hard", goals: [] },
        { id: "withdrawn", forRestDays: true, goals: [], published: false },
    ]),
    exercises: exercisesOf({ reach: {}, kneel: { strains: ["knees"] } }),
    workouts: byId([
        routine("standing", 0, "reach"),
        routine("kneeling", 1, "kneel"),
        routine("draft", 2, "reach", { published: false }),
        routine("not on the phone", 3, "unknown"),
        routine("for training days", 0, "reach", { programId: "hard" }),
        routine("of a withdrawn program", 0, "reach", { programId: "withdrawn" }),
    ]),
};

function offeredInAWeek(avoid, content = CONTENT) {
    const her = { user: { avoid, equipment: null, goal: null }, tables: { standingSwaps: {} } };
    const ids = datesBetween("2027-03-01", "2027-03-07").map(
        (date) => restDayRoutine(her, content, date)?.workout.id,
    );
    return [...new Set(ids)].sort();
}

test("the published routines for rest days take turns", () => {
    expect(offeredInAWeek([])).toEqual(["kneeling", "standing"]);
});

test("a routine that does not fit her limits is never offered", () => {
    expect(offeredInAWeek(["knees"])).toEqual(["standing"]);
});

test("with no routines, none is offered", () => {
    expect(offeredInAWeek([], { ...CONTENT, workouts: new Map() })).toEqual([undefined]);
});
