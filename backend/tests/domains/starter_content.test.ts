import { derivedId } from "@fitness/core/ids";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { contentCache } from "../../domains/content/cache";
import { readFixtures } from "../../domains/content/fixtures";
import { loadStarterContent } from "../../domains/content/starter";
import { withCurrentMedia } from "../../domains/content/starter_media";
import { bumpContentVersion } from "../../domains/content/version";
import { achievementDefs } from "../../models/achievement_defs";
import { exercises } from "../../models/exercises";
import { programs } from "../../models/programs";
import { FIXTURES_FOLDER } from "../../settings/paths";
import { testServer } from "../support/server";

const server = testServer();
const fixtures = readFixtures(FIXTURES_FOLDER);
const strongStart = derivedId("program", "strong-start");
const squat = derivedId("exercise", "squat");

const edit = (change) =>
    server.context.db.transaction(async (tx) => {
        await bumpContentVersion(tx);
        await change(tx);
    });

test("every starter program is published with all its items", async () => {
    const her = await server.signIn({ status: "trial" });
    expect((await her.ok("GET /programs")).items).toHaveLength(fixtures.programs.length);
    expect((await her.ok("GET /recipes")).items).toHaveLength(fixtures.recipes.length);
    expect((await her.ok("GET /articles")).items).toHaveLength(fixtures.articles.length);
    expect((await her.ok("GET /editorial-collections")).items).toEqual(
        expect.arrayContaining(fixtures.collections),
    );
    expect((await her.ok("GET /catalogue")).exercises).toHaveLength(fixtures.exercises.length);
    for (const { id, workouts } of fixtures.programs)
        expect((await her.ok(`GET /programs/${id}`)).workouts).toMatchObject(workouts);
});

test("a restart changes nothing", async () => {
    const { db, content } = server.context;
    const before = await content.current();
    await loadStarterContent(db);
    expect(await content.current()).toBe(before);
});

test("an upgrade adds new fixtures once, and keeps what editors changed or deleted", async () => {
    const { db, content } = server.context;
    const [deleted] = fixtures.achievementDefs;
    await edit(async (tx) => {
        await tx.update(exercises).set({ name: "Air squat" }).where(eq(exercises.id, squat));
        await tx.delete(achievementDefs).where(eq(achievementDefs.id, deleted.id));
    });
    const added = { ...deleted, id: randomUUID() };
    const upgraded = { ...fixtures, achievementDefs: [...fixtures.achievementDefs, added] };
    await Promise.all([loadStarterContent(db, upgraded), loadStarterContent(db, upgraded)]);

    const after = await content.current();
    expect(after.exercises.get(squat).name).toBe("Air squat");
    expect(after.achievementDefs).toContainEqual(withCurrentMedia(added));
    expect(after.achievementDefs).not.toContainEqual(withCurrentMedia(deleted));
});

describe("an upgrade with changed fixtures", () => {
    const server = testServer();
    const changed = (kind, id, change) => ({
        ...fixtures,
        [kind]: fixtures[kind].map((item) => (item.id === id ? { ...item, ...change(item) } : item)),
    });
    async function upgrade(to) {
        await loadStarterContent(server.context.db, to);
        return server.context.content.current();
    }
    const listed = async (editor, kind, id) =>
        (await editor.ok(`GET /admin/${kind}`)).items.find((item) => item.id === id);

    test("updates an item once, however many processes start, until an editor changes it", async () => {
        const editor = await server.signIn({ email: "editor@example.com" });
        const named = (name) => changed("exercises", squat, () => ({ name }));
        await Promise.all([upgrade(named("Second")), upgrade(named("Second"))]);
        expect(await listed(editor, "exercises", squat)).toMatchObject({ name: "Second", version: 2 });
        expect((await upgrade(named("Third"))).exercises.get(squat).name).toBe("Third");

        const hers = { ...(await listed(editor, "exercises", squat)), strains: [] };
        await editor.ok(`PUT /admin/exercises/${squat}`, hers);
        for (const name of ["Fourth", "Fifth"])
            expect((await upgrade(named(name))).exercises.get(squat)).toMatchObject({
                name: "Third",
                strains: [],
            });
    });

    test("keeps a workout that the program has dropped, for those who have scheduled it", async () => {
        const { workouts } = fixtures.programs.find(({ id }) => id === strongStart);
        const after = await upgrade(
            changed("programs", strongStart, () => ({ workouts: workouts.slice(0, -1) })),
        );
        expect(after.workouts.get(workouts.at(-1).id)).toEqual({ ...workouts.at(-1), published: false });
    });

    test("leaves a program as it was when its new version needs a deleted exercise", async () => {
        const before = await upgrade(fixtures);
        const broken = changed("programs", strongStart, ({ workouts: [first, ...rest] }) => ({
            workouts: [{ ...first, items: [{ ...first.items[0], exerciseId: randomUUID() }] }, ...rest],
        }));
        expect((await upgrade(broken)).workouts).toEqual(before.workouts);
    });
});

test("a new program that needs a deleted exercise arrives as a draft", async () => {
    const [
        {
            workouts: [workout],
            ...program
        },
    ] = fixtures.programs;
    const id = randomUUID();
    const items = [{ ...workout.items[0], exerciseId: randomUUID() }];
    const added = { ...program, id, workouts: [{ ...workout, id: randomUUID(), programId: id, items }] };
    await loadStarterContent(server.context.db, { ...fixtures, programs: [added] });
    expect((await server.context.content.current()).programs.get(id).published).toBe(false);
});

test("an edit made by another process hides an unpublished program at once", async () => {
    const her = await server.signIn({ status: "trial" });
    await her.ok(`GET /programs/${strongStart}`);
    await edit((tx) => tx.update(programs).set({ published: false }).where(eq(programs.id, strongStart)));
    expect((await her.call(`GET /programs/${strongStart}`)).status).toBe(404);
    for (const path of ["/programs", "/catalogue"]) {
        expect(JSON.stringify(await her.ok(`GET ${path}`))).not.toContain(strongStart);
    }
});

test("more callers than connections, inside transactions and outside, share one load", async () => {
    const { db } = server.context;
    const cold = contentCache(db);
    const callers = Array.from({ length: 40 }, (_, index) =>
        index % 2 ? db.transaction((tx) => cold.current(tx)) : cold.current(),
    );
    expect(new Set(await Promise.all(callers)).size).toBe(1);
});
