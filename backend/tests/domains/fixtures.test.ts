import { LEVELS, PROGRAM_TYPES } from "@fitness/core/content_kinds";
import { estimatedMinutes } from "@fitness/core/content/duration";
import { publishProblems } from "@fitness/core/content/editing/playable";
import { expect, test } from "vitest";
import { readFixtures, starterMediaPaths } from "../../domains/content/fixtures";
import { FIXTURES_FOLDER } from "../../settings/paths";

// Reading them parses every item with the contract's schema.
const fixtures = readFixtures(FIXTURES_FOLDER);
const exercises = new Map(fixtures.exercises.map((exercise) => [exercise.id, exercise]));

test("there is a program for each type and level", () => {
    expect(new Set(fixtures.programs.map(({ type, level }) => `${type} ${level}`))).toEqual(
        new Set(PROGRAM_TYPES.flatMap((type) => LEVELS.map((level) => `${type} ${level}`))),
    );
});

test.each(fixtures.programs)(
    "$title could be published, and its durations agree with its items",
    ({ workouts }) => {
        expect(publishProblems(workouts, Object.fromEntries(exercises))).toEqual([]);
        for (const { title, durationMin, items } of workouts)
            expect(durationMin, title).toBe(estimatedMinutes(items, exercises));
    },
);

test("every clip and picture that the content names exists", () => {
    const files = starterMediaPaths(FIXTURES_FOLDER);
    const missing = Object.values(fixtures)
        .flat()
        .flatMap((item) =>
            Object.entries(item)
                .filter(([field, url]) => field.endsWith("Url") && url && !files.has(url.split("/").at(-1)))
                .map(([field]) => `${field} of ${item.title ?? item.name}`),
        );
    expect(missing).toEqual([]);
});

test("badges pay from the 7-day streak, the tenth workout and 100 points up", () => {
    const paysFrom = { streak: 7, workouts: 10, points: 100, weighIns: Infinity };
    for (const { title, metric, threshold, rewardPoints } of fixtures.achievementDefs)
        expect(rewardPoints > 0, title).toBe(threshold >= paysFrom[metric]);
});
