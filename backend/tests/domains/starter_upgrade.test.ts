import { derivedId } from "@fitness/core/ids";
import { beforeAll, expect, test } from "vitest";
import { readFixtures } from "../../domains/content/fixtures";
import { loadSnapshot } from "../../domains/content/snapshot";
import { loadStarterContent } from "../../domains/content/starter";
import { withCurrentMedia } from "../../domains/content/starter_media";
import { FIXTURES_FOLDER } from "../../settings/paths";
import { migrated, storedRelease } from "../support/releases";

const fixtures = readFixtures(FIXTURES_FOLDER);
const SQUAT = derivedId("exercise", "squat");
const ALL_OUT = derivedId("program", "all-out");
const FIRST_DAY = derivedId("workout", "all-out", 0);
const [RECIPE] = fixtures.recipes;

/** What Admin wrote in 0.1.0. Saving a workout also raised its program's version. */
const EDITS = `
    update public.exercises set name = 'Air squat', version = 2 where id = '${SQUAT}';
    update public.workouts set title = 'Her day', version = 2 where id = '${FIRST_DAY}';
    update public.programs set version = 2 where id = '${ALL_OUT}';
    delete from public.recipes where id = '${RECIPE.id}';`;

let db;
let content;
beforeAll(async () => {
    db = await migrated(storedRelease("0.1.0.json.gz").database + EDITS);
    await loadStarterContent(db);
    content = await loadSnapshot(db);
    return () => db.close();
});

test("0.1.0's exercises become today's, and one that an editor changed keeps her change as well", () => {
    for (const exercise of fixtures.exercises) {
        const name = exercise.id === SQUAT ? "Air squat" : exercise.name;
        expect(content.exercises.get(exercise.id)).toEqual(withCurrentMedia({ ...exercise, name }));
    }
});

test("the programs that no editor changed become today's", () => {
    for (const { workouts, ...program } of fixtures.programs.filter(({ id }) => id !== ALL_OUT)) {
        expect(content.programs.get(program.id)).toEqual(withCurrentMedia(program));
        expect(workouts.map(({ id }) => content.workouts.get(id))).toEqual(workouts);
    }
});

test("a program that an editor changed keeps her change, and gains its goals and rounds", () => {
    const { goals, workouts } = fixtures.programs.find(({ id }) => id === ALL_OUT);
    expect(content.programs.get(ALL_OUT).goals).toEqual(goals);
    expect(content.workouts.get(FIRST_DAY)).toEqual({ ...workouts[0], title: "Her day" });
});

test("the other workouts of a program that an editor changed keep their exercises", () => {
    const { items } = content.workouts.get(derivedId("workout", "all-out", 1));
    expect(items.map((item) => item.exerciseId)).toContain(derivedId("exercise", "bent-over-row"));
});

test("what an editor deleted stays deleted", () => {
    expect(content.recipes.has(RECIPE.id)).toBe(false);
});

test("a restart after the upgrade changes nothing", async () => {
    await loadStarterContent(db);
    expect(await loadSnapshot(db)).toEqual(content);
});
