import { beforeEach, expect, test } from "vitest";
import { testServer } from "../support/server";
import { onboarded } from "../support/training";

const server = testServer();
let her;

beforeEach(async () => {
    her = await onboarded(server);
});

test("until she says, she has no answers and avoids nothing", async () => {
    expect(await her.ok("GET /me")).toMatchObject({
        goal: null,
        experience: null,
        minutes: null,
        equipment: null,
        avoid: [],
    });
});

test("her answers are kept, and having no equipment is not the same as not saying", async () => {
    const answers = { goal: "bones", experience: "beginner", minutes: 20, equipment: [], avoid: ["knees"] };
    await her.ok("PATCH /me", answers);
    expect(await her.ok("GET /me")).toMatchObject(answers);
});

test.each([
    { goal: "speed" },
    { experience: "pro" },
    { minutes: 0 },
    { equipment: ["rope"] },
    { avoid: null },
])("%j is refused", async (answer) => {
    expect((await her.call("PATCH /me", answer)).status).toBe(400);
});

test("her plan follows her answers", async () => {
    await her.ok("PATCH /me", { goal: "bones" });
    expect(await her.ok("GET /me/plan")).toMatchObject({
        program: { title: "Strong Bones" },
        outline: { without: ["crunches"] },
    });
});

test("her plan comes with the counts of what is published", async () => {
    expect((await her.ok("GET /me/plan")).counts).toEqual({
        programs: (await her.ok("GET /programs")).items.length,
        recipes: (await her.ok("GET /recipes")).items.length,
    });
});
