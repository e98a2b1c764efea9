import { derivedId } from "@fitness/core/ids";
import { addDays } from "@fitness/core/time/dates";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, onboarded } from "../support/training";

const server = testServer();
const SQUAT = derivedId("exercise", "goblet-squat");
const WORKOUT = { workoutId: derivedId("workout", "strong-start", 0) };
const squat = (reps, weightKg) => ({ exerciseId: SQUAT, reps, weightKg });
const log = (her, date, sets = []) => her.ok("POST /logs", logOf(WORKOUT, `${date}T08:00:00Z`, { sets }));
const sync = (her, revision = null) => her.ok("POST /sync", { revision, contentVersion: null, writeIds: [] });
const weightsIn = ({ rows }) =>
    [...new Set(rows.exerciseLogs.map(({ sets }) => sets[0].weightKg))].sort((a, b) => a - b);

beforeEach(() => server.setClock("2027-01-01T07:00:00Z"));

/** A member in June, who squatted these weights on the first days of January. */
async function afterJanuary(...weights) {
    const her = await onboarded(server);
    await server.setClock("2027-06-01T12:00:00Z");
    const logs = [];
    for (const [day, weightKg] of weights.entries())
        logs.push(await log(her, addDays("2027-01-01", day), [squat(8, weightKg)]));
    return { her, logs };
}

test("a correction of an old log is read back, and her best follows", async () => {
    const { her, logs } = await afterJanuary(20, 220);
    const change = { sets: [squat(8, 22)], note: "A slip", feeling: "right", activeSeconds: 900 };
    expect(await her.ok(`PATCH /logs/${logs[1].id}`, change)).toMatchObject(change);
    expect(await her.ok(`GET /logs/${logs[1].id}`)).toMatchObject(change);
    expect((await her.ok(`GET /exercises/${SQUAT}/history`)).best).toMatchObject({
        weightKg: 22,
        date: "2027-01-02",
    });
});

test("a log names the bests that it set at the time, though she has beaten them since", async () => {
    const { her, logs } = await afterJanuary(8, 9, 9, 12);
    const bestsOf = async ({ id }) => (await her.ok(`GET /logs/${id}`)).bests.length;
    expect(await Promise.all(logs.map(bestsOf))).toEqual([0, 1, 0, 1]);
});

test("an exercise's history is cut to the dates asked for, newest first, and its best is not", async () => {
    const { her, logs } = await afterJanuary(12, 8, 9, 10);
    expect(await her.ok(`GET /exercises/${SQUAT}/history?from=2027-01-02&to=2027-01-03`)).toMatchObject({
        best: { weightKg: 12 },
        items: [{ logId: logs[2].id, sets: [squat(8, 9)] }, { logId: logs[1].id }],
    });
});

test("deleting an old log takes its points from the total and its day from the streak", async () => {
    const { her, logs } = await afterJanuary(8, 8);
    const before = await her.ok("GET /me/summary");
    await her.ok(`DELETE /logs/${logs[1].id}`);
    expect(await her.ok("GET /me/summary")).toMatchObject({
        points: before.points - 15,
        streak: { longest: 1 },
    });
});

test("a phone gets the first, the best and the last three of her older workouts", async () => {
    const { her } = await afterJanuary(5, 20, 19, 18, 6, 7, 8, 9, 10);
    expect(weightsIn(await sync(her))).toEqual([5, 8, 9, 10, 18, 19, 20]);
});

test("when an older workout is deleted, the phone gets the one that takes its place", async () => {
    const { her, logs } = await afterJanuary(5, 20, 19, 18, 6, 7, 8, 9, 10);
    const { revision } = await sync(her);
    await her.ok(`DELETE /logs/${logs.at(-1).id}`);
    expect(weightsIn(await sync(her, revision))).toContain(7);
});

test("when a recent workout is deleted, the phone gets only the changes", async () => {
    const { her } = await afterJanuary(5, 20);
    const { id } = await log(her, "2027-05-31", [squat(8, 30)]);
    const { revision } = await sync(her);
    await her.ok(`DELETE /logs/${id}`);
    expect(await sync(her, revision)).toMatchObject({
        full: false,
        removals: expect.arrayContaining([expect.objectContaining({ table: "exerciseLogs" })]),
    });
});

test("a later write does not hide from the phone that an older workout was deleted", async () => {
    const { her, logs } = await afterJanuary(5, 20);
    const { revision } = await sync(her);
    await her.ok(`DELETE /logs/${logs[1].id}`);
    await log(her, "2027-05-31");
    expect((await sync(her, revision)).full).toBe(true);
});

test("a phone that has synced since an older workout was deleted gets only the changes", async () => {
    const { her, logs } = await afterJanuary(5, 20);
    await her.ok(`DELETE /logs/${logs[1].id}`);
    const { revision } = await sync(her);
    await log(her, "2027-05-31");
    expect((await sync(her, revision)).full).toBe(false);
});

test("a new workout reaches the phone by itself", async () => {
    const { her } = await afterJanuary(5, 6);
    const { revision } = await sync(her);
    await log(her, "2027-06-01", [squat(8, 7)]);
    expect(weightsIn(await sync(her, revision))).toEqual([7]);
});

test("the pages of her logs hold each one once, newest first", async () => {
    const her = await onboarded(server);
    await server.setClock("2027-06-01T12:00:00Z");
    const dates = Array.from({ length: 63 }, (_, index) => addDays("2027-01-01", Math.floor(index / 7)));
    for (const date of dates) await log(her, date);
    const first = await her.ok("GET /logs");
    const second = await her.ok(`GET /logs?to=${first.next}`);
    expect([...first.items, ...second.items].map(({ date }) => date)).toEqual(dates.reverse());
    expect(second.next).toBeNull();
});

test("a lapsed member can read and delete a log, and cannot edit it", async () => {
    const { her, logs } = await afterJanuary(8);
    await her.setEntitlement("expired");
    await server.setClock("2027-06-02T12:00:00Z");
    const path = `/logs/${logs[0].id}`;
    expect((await her.call(`GET ${path}`)).status).toBe(200);
    expect((await her.call(`PATCH ${path}`, { note: "Late" })).status).toBe(402);
    expect((await her.call(`DELETE ${path}`)).status).toBe(200);
});

test.each(["GET", "PATCH", "DELETE"])("%s of another member's log finds nothing", async (method) => {
    const { logs } = await afterJanuary(8);
    const other = await onboarded(server);
    expect(
        (await other.call(`${method} /logs/${logs[0].id}`, method === "PATCH" ? {} : undefined)).status,
    ).toBe(404);
});

test("sets of an exercise that an editor deleted while she was offline keep its name", async () => {
    const [her, editor] = [await onboarded(server), await server.signIn({ email: "editor@example.com" })];
    const exerciseId = randomUUID();
    await editor.ok(`PUT /admin/exercises/${exerciseId}`, { name: "Sled push" });
    await editor.ok(`DELETE /admin/exercises/${exerciseId}`);
    const { id } = await log(her, "2027-01-01", [{ exerciseId, reps: 5 }]);
    expect((await her.ok(`GET /logs/${id}`)).exercises).toMatchObject([{ name: "Sled push" }]);
});
