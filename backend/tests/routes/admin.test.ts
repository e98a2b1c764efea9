import { KINDS } from "@fitness/core/content/editing/library";
import { fittingFields } from "@fitness/core/contract/admin";
import { derivedId } from "@fitness/core/ids";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { readContentVersion } from "../../domains/content/version";
import { STAND_IN_CODE } from "../../stand_in/codes";
import { buildStandIn } from "../../stand_in/stand_in";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom, STRONG_START } from "../support/training";
import { formWith, picture } from "../support/uploads";

const server = testServer();
const SQUAT = derivedId("exercise", "squat");
let editor;

beforeAll(async () => {
    await server.setClock("2027-01-06T09:00:00Z");
    editor = await server.signIn({ email: "editor@example.com" });
});

const SOUP = {
    title: "Pea soup",
    dishType: "lunch",
    ...{ kcal: 300, proteinG: 12.5, fatG: 5, carbsG: 40, timeMin: 15, servings: 2 },
    difficulty: "easy",
    ingredients: [{ name: "peas", qty: 400, unit: "g" }],
    steps: ["Simmer and blend."],
};
const listed = async (kind) => (await editor.ok(`GET /admin/${kind}`)).items;
const itemOf = async (kind, id) => (await listed(kind)).find((item) => item.id === id);
const save = (kind, item) => editor.ok(`PUT /admin/${kind}/${item.id}`, item);
const soup = (rest = {}) => save("recipes", { ...SOUP, id: randomUUID(), ...rest });
const refusal = async (line, body?) => {
    const { status, body: reply } = await editor.call(line, body);
    return [status, reply.error?.code];
};

test("a member is refused every Admin call", async () => {
    const her = await onboarded(server);
    for (const kind of KINDS) {
        for (const line of [
            `GET /admin/${kind}`,
            `PUT /admin/${kind}/${SQUAT}`,
            `DELETE /admin/${kind}/${SQUAT}`,
        ])
            expect((await her.call(line)).status, line).toBe(403);
    }
});

test("a plain recipe is saved under the path's id, and members see it only while it is published", async () => {
    const her = await onboarded(server);
    const id = randomUUID();
    const hers = async () => (await her.ok("GET /recipes")).items.find((recipe) => recipe.id === id);
    expect(await editor.ok(`PUT /admin/recipes/${id}`, SOUP)).toMatchObject({ ...SOUP, id, version: 1 });
    expect(await hers()).toBeUndefined();
    await editor.ok(`PUT /admin/recipes/${id}`, { ...SOUP, id: randomUUID(), published: true });
    expect(await hers()).toMatchObject(SOUP);
    expect((await editor.ok(`PUT /admin/recipes/${id}`, { ...SOUP, imageUrl: " " })).imageUrl).toBeNull();
    await editor.ok(`PUT /admin/recipes/${id}`, SOUP);
    expect(await hers()).toBeUndefined();
});

test("starter items of every kind can be saved as they are listed, which changes nothing", async () => {
    for (const kind of KINDS) {
        for (const item of (await listed(kind)).slice(0, kind === "programs" ? undefined : 1))
            expect(await save(kind, item)).toEqual(item);
    }
});

/** The item as a client sends it that knows none of the fields that fit a workout to her. */
function withoutFittingFields(item) {
    const names = Object.values(fittingFields).flatMap(({ shape }) => Object.keys(shape));
    return JSON.parse(JSON.stringify(item, (name, value) => (names.includes(name) ? undefined : value)));
}

test("a save that omits the fitting fields keeps their stored values", async () => {
    const id = randomUUID();
    const items = [1, 2].map((round) => ({ exerciseId: SQUAT, reps: 5, round }));
    const program = await save("programs", {
        ...{ id, title: "Rounds", type: "circuit", level: "beginner", weeks: 1, sessionsPerWeek: 1 },
        ...{ goals: ["fitness"], startNote: "Warm up.", forRestDays: true },
        workouts: [{ id: randomUUID(), title: "Day", durationMin: 5, lighter: true, items }],
    });
    expect(program.workouts).toMatchObject([{ lighter: true, items }]);
    expect(await save("programs", withoutFittingFields(program))).toEqual(program);
    const squat = await itemOf("exercises", SQUAT);
    expect(await save("exercises", withoutFittingFields(squat))).toEqual(squat);
    expect((await save("programs", { ...program, startNote: null })).startNote).toBeNull();
});

test("the catalogue holds every alternative of its exercises, drafts included", async () => {
    const add = (rest) => save("exercises", { id: randomUUID(), name: "Hop", ...rest });
    const [far, unrelated] = [await add({}), await add({})];
    const near = await add({ alternatives: [far.id] });
    await add({ alternatives: [near.id], published: true });
    const ids = (await (await onboarded(server)).ok("GET /catalogue")).exercises.map(({ id }) => id);
    expect(ids).toEqual(expect.arrayContaining([near.id, far.id]));
    expect(ids).not.toContain(unrelated.id);
});

test("of two editors who saw the same version, one is told, and a retry is no conflict", async () => {
    const seen = await soup({ version: 0 });
    const line = `PUT /admin/recipes/${seen.id}`;
    const replies = await Promise.all([1, 2].map((kcal) => editor.call(line, { ...seen, kcal })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const won = replies.find(({ status }) => status === 200).body;
    expect(await save("recipes", { ...seen, kcal: won.kcal })).toEqual(won);
    expect(await refusal(`DELETE /admin/recipes/${seen.id}?version=1`)).toEqual([409, "stale"]);
    await editor.ok(`DELETE /admin/recipes/${seen.id}?version=2`);
    expect(await refusal(line, won)).toEqual([409, "stale"]);
});

async function phonesFetchAgainAfter(edit) {
    const before = await readContentVersion(server.context.db);
    await edit();
    return (await readContentVersion(server.context.db)) !== before;
}

const shortProgram = (rest = {}) => ({
    ...{ id: randomUUID(), title: "Short", type: "yoga", level: "beginner", weeks: 1, sessionsPerWeek: 1 },
    workouts: [{ id: randomUUID(), title: "Day", durationMin: 5, items: [{ exerciseId: SQUAT, reps: 5 }] }],
    ...rest,
});

test.each([
    ["a draft recipe", () => soup()],
    ["a draft program", () => save("programs", shortProgram())],
    ["a draft exercise", () => save("exercises", { id: randomUUID(), name: "Hop" })],
    ["a published item as it is", async () => save("programs", await itemOf("programs", STRONG_START))],
])("saving %s makes no phone fetch content again", async (_, edit) => {
    expect(await phonesFetchAgainAfter(edit)).toBe(false);
});

test("phones fetch an edit to an unpublished program that members were once offered", async () => {
    const offered = await save("programs", shortProgram({ published: true }));
    const withdrawn = await save("programs", { ...offered, published: false });
    const edit = () => save("workouts", { ...withdrawn.workouts[0], title: "Renamed" });
    expect(await phonesFetchAgainAfter(edit)).toBe(true);
});

test("phones fetch an edit to a draft exercise that is a published one's alternative", async () => {
    const draft = await save("exercises", { id: randomUUID(), name: "Step" });
    await save("exercises", { id: randomUUID(), name: "Hop", alternatives: [draft.id], published: true });
    expect(await phonesFetchAgainAfter(() => save("exercises", { ...draft, name: "Walk" }))).toBe(true);
});

test("a transparent PNG is stored on white", async () => {
    const clear = { width: 8, height: 8, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } };
    const png = await sharp({ create: clear }).png().toBuffer();
    const { mediaId } = await editor.ok("POST /media?purpose=content", formWith(png));
    const stored = await sharp(await editor.ok(`GET /media/${mediaId}`))
        .raw()
        .toBuffer();
    expect(Math.min(...stored)).toBe(255);
});

test("a repeat under the same key does not undo a later edit", async () => {
    const { version, ...recipe } = await soup();
    const send = (headers) => editor.ok(`PUT /admin/recipes/${recipe.id}`, { ...recipe, kcal: 1 }, headers);
    const headers = { "idempotency-key": randomUUID() };
    await send(headers);
    await save("recipes", { ...recipe, kcal: 2 });
    expect((await send(headers)).kcal).toBe(2);
});

test("a workout edited by itself makes an open copy of its program stale", async () => {
    const [program] = await listed("programs");
    await save("workouts", { ...program.workouts[0], title: "Renamed" });
    expect(await refusal(`PUT /admin/programs/${program.id}`, program)).toEqual([409, "stale"]);
});

test("a media address must name content of the right type", async () => {
    const her = await onboarded(server);
    const jpeg = await picture(30, 40).jpeg().toBuffer();
    const photo = await her.ok("POST /media", formWith(jpeg));
    const content = await editor.ok("POST /media?purpose=content", formWith(jpeg));
    const { videoUrl } = await itemOf("exercises", SQUAT);
    for (const imageUrl of [
        `/media/${photo.mediaId}`,
        `/media/${randomUUID()}`,
        `/media/${"-".repeat(36)}`,
        videoUrl,
    ])
        expect(await refusal(`PUT /admin/recipes/${randomUUID()}`, { ...SOUP, imageUrl })).toEqual([
            422,
            "wrong_media",
        ]);
    const { imageUrl } = await soup({ imageUrl: `/media/${content.mediaId}` });
    expect(
        await refusal(`PUT /admin/exercises/${randomUUID()}`, { name: "Hop", videoUrl: imageUrl }),
    ).toEqual([422, "wrong_media"]);
});

test("what is in use cannot be deleted, and a draft program goes with its workouts", async () => {
    const her = await onboarded(server);
    const [loved, kept, featured] = [
        await soup({ published: true }),
        await soup({ published: true }),
        await soup(),
    ];
    const collectionId = randomUUID();
    await her.ok(`PUT /favourites/${loved.id}`, { saved: true });
    await her.ok("POST /collections", { id: collectionId, title: "Mine" });
    await her.ok(`PUT /collections/${collectionId}/recipes/${kept.id}`, { saved: true });
    await save("collections", { id: randomUUID(), title: "Soups", recipeIds: [featured.id] });
    const { workouts } = await itemOf("programs", STRONG_START);
    await her.ok("POST /logs", logOf({ workoutId: workouts[0].id }, "2027-01-06T09:00:00Z"));
    const firstWorkout = (await listed("achievements")).find(
        (each) => each.metric === "workouts" && each.threshold === 1,
    );
    for (const path of [
        ...[loved, kept, featured].map(({ id }) => `recipes/${id}`),
        ...[
            `exercises/${SQUAT}`,
            `programs/${STRONG_START}`,
            `workouts/${workouts[0].id}`,
            `achievements/${firstWorkout.id}`,
        ],
    ])
        expect(await refusal(`DELETE /admin/${path}`), path).toEqual([422, "in_use"]);

    const day = { ...workouts[0], id: randomUUID() };
    const draft = { ...(await itemOf("programs", STRONG_START)), id: randomUUID(), version: 0 };
    await save("programs", { ...draft, published: false, workouts: [day] });
    await editor.ok(`DELETE /admin/programs/${draft.id}`);
    expect(await itemOf("workouts", day.id)).toBeUndefined();
});

test("editing and unpublishing a program breaks neither her sessions, her history nor an unsent log", async () => {
    const [her, offline] = [await onboarded(server), await onboarded(server)];
    const { sessions } = await her.ok("POST /schedules", scheduleFrom("2027-01-06"));
    const first = await her.ok("POST /logs", logOf(sessions[0], "2027-01-06T09:00:00Z"));
    const calendar = () => her.ok("GET /calendar?from=2027-01-01&to=2027-02-28");
    const before = await calendar();

    const program = await itemOf("programs", STRONG_START);
    const only = { ...program.workouts[0], title: "All new" };
    const cut = await save("programs", { ...program, workouts: [only] });
    await save("programs", { ...cut, published: false });
    expect(await refusal(`PUT /admin/exercises/${SQUAT}`, { name: "Squat" })).toEqual([422, "unplayable"]);
    expect(await refusal(`PUT /admin/workouts/${only.id}`, { ...only, items: [] })).toEqual([
        422,
        "unplayable",
    ]);

    expect(await calendar()).toEqual(before);
    expect(before.logs).toMatchObject([{ title: first.title }]);
    const { workouts } = await her.ok("GET /catalogue");
    for (const { workoutId } of sessions.slice(1))
        expect(workouts.find(({ id }) => id === workoutId).items).not.toEqual([]);
    expect((await her.ok("POST /logs", logOf(sessions[1], "2027-01-06T09:00:00Z"))).pointsAwarded).toBe(10);
    expect((await offline.ok("GET /programs")).items.map(({ id }) => id)).not.toContain(STRONG_START);
    const unsent = logOf({ workoutId: sessions[2].workoutId }, "2027-01-06T09:00:00Z");
    expect((await offline.ok("POST /logs", unsent)).pointsAwarded).toBe(10);
});

test("an editor's change and her deletion survive a restart", async () => {
    const dataDir = mkdtempSync(join(tmpdir(), "admin-restart-"));
    onTestFinished(() => rmSync(dataDir, { recursive: true }));
    const [changed, deleted] = await listed("articles");

    /** Starts a server on the folder, makes these calls as an editor, and stops it. Gives the last reply. */
    async function run(...requests) {
        const app = await buildStandIn({ dataDir });
        const payload = { email: editor.email, code: STAND_IN_CODE };
        const { token } = (await app.inject({ method: "POST", url: "/auth/otp/verify", payload })).json();
        let reply;
        for (const request of requests)
            reply = await app.inject({ ...request, headers: { authorization: `Bearer ${token}` } });
        await app.close();
        return reply.json();
    }

    await run(
        { method: "PUT", url: `/admin/articles/${changed.id}`, payload: { ...changed, title: "Rewritten" } },
        { method: "DELETE", url: `/admin/articles/${deleted.id}` },
    );
    const { items } = await run({ url: "/admin/articles" });
    const kept = items.filter(({ id }) => [changed.id, deleted.id].includes(id));
    expect(kept).toEqual([{ ...changed, title: "Rewritten", version: 2 }]);
}, 120_000);
