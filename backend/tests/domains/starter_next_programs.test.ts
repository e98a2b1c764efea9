import { programAfter } from "@fitness/core/content/next_program";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";
import { readFixtures } from "../../domains/content/fixtures";

const { programs, exercises } = readFixtures(fileURLToPath(new URL("../../fixtures", import.meta.url)));
const byId = (items) => new Map(items.map((item) => [item.id, item]));
const content = {
    programs: byId(programs),
    workouts: byId(programs.flatMap(({ workouts }) => workouts)),
    exercises: byId(exercises),
};

test.each([
    ["Strong Start", null, "Build and Lift"],
    ["Build and Lift", ["dumbbells"], "Stronger Still"],
    ["Gym Foundations", ["gym"], "Gym Strength"],
    ["Stronger Still", null, undefined],
    ["Gentle Flow", [], "Steady Flow"],
    ["After a Birth", null, expect.stringMatching(/^(Strong Start|Strength in 15 Minutes)$/)],
])("after %s, with the equipment %j, the next suits her", (title, equipment, next) => {
    const finished = programs.find((program) => program.title === title);
    expect(programAfter(finished, content, { goal: null, equipment })?.title).toEqual(next);
});
