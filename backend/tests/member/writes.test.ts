import { derivedId } from "@fitness/core/ids";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom } from "../support/training";

const server = testServer();
const NOW = "2027-01-06T12:00:00.000Z";
const JANUARY = "GET /calendar?from=2027-01-01&to=2027-01-31";
let her, sessions;

beforeEach(async () => {
    await server.setClock(NOW);
    her = await onboarded(server);
    ({ sessions } = await her.ok("POST /schedules", scheduleFrom("2027-01-06")));
});

const points = async (member = her) => (await member.ok("GET /me/summary")).points;

describe("logging", () => {
    test("a done workout shows in the calendar, the summary and the points history", async () => {
        const log = await her.ok("POST /logs", logOf(sessions[0], "2027-01-06T12:00+01:00"));
        expect(log).toMatchObject({
            date: "2027-01-06",
            startedAt: "2027-01-06T11:00:00.000Z",
            pointsAwarded: 10,
        });
        await server.setClock("2027-01-07T12:00:00Z");
        expect(await her.ok("GET /me/summary")).toMatchObject({
            points: 15,
            streak: { current: 1, longest: 1 },
        });
        await server.setClock("2027-01-09T12:00:00Z");
        const month = await her.ok(JANUARY);
        expect(month.logs).toEqual([log]);
        expect(month.sessions.slice(0, 3).map(({ status }) => status)).toEqual(["done", "missed", "planned"]);
        expect(month.days).toMatchObject([{ date: "2027-01-06", goalMet: true }]);
        const { items } = await her.ok("GET /points?from=2027-01-01&to=2027-01-31");
        expect(items.map(({ amount }) => amount).sort()).toEqual([10, 5]);
    });

    test.each([true, false])(
        "twenty copies at once make one log and pay once (with a key: %s)",
        async (keyed) => {
            const [log, headers] = [
                logOf(sessions[0], NOW),
                keyed ? { "idempotency-key": randomUUID() } : {},
            ];
            const replies = await Promise.all(
                Array.from({ length: 20 }, () => her.ok("POST /logs", log, headers)),
            );
            expect(replies.map((reply) => reply.pointsAwarded)).toEqual(Array(20).fill(10));
            expect([(await her.ok(JANUARY)).logs.length, await points()]).toEqual([1, 15]);
        },
    );

    test("two phones that finish one session pay once", async () => {
        await Promise.all([1, 2].map(() => her.ok("POST /logs", logOf(sessions[0], NOW))));
        expect(await points()).toBe(15);
    });

    test.each([
        [{ completedItems: 11 }, "completedItems must not be more than totalItems."],
        [{ totalItems: 0, completedItems: 0 }, "totalItems must be between 1 and 100."],
        [{ startedAt: "yesterday" }, "startedAt must be a time such as 2027-01-31T18:30:00Z."],
        [{ timezone: "constructor" }, "timezone must be a time zone such as Europe/London."],
    ])("%j is refused readably and changes nothing", async (fault, message) => {
        const { status, body } = await her.call("POST /logs", logOf(sessions[0], NOW, fault));
        expect([status, body.error.message, await points()]).toEqual([400, message, 0]);
    });
});

test("replies name the owner of each row", async () => {
    const { userId } = her;
    const entry = await her.ok("PUT /body-entries/2027-01-06", { weightKg: 62.5 });
    const log = await her.ok("POST /logs", logOf(sessions[0], NOW));
    const moved = await her.ok(`PATCH /sessions/${sessions[1].id}`, { date: "2027-01-09" });
    const listed = [await her.ok(JANUARY), await her.ok("GET /body-entries")].flatMap(Object.values).flat();
    for (const row of [entry, log, moved, ...sessions, ...listed]) expect(row.userId).toBe(userId);
    expect(await her.ok("GET /me")).toMatchObject({ id: userId, authId: userId });
    const [workout] = (await her.ok(`GET /programs/${moved.programId}`)).workouts;
    expect(workout.items[0].workoutId).toBe(workout.id);
});

describe("keys and ids", () => {
    const move = (date, headers) => her.call(`PATCH /sessions/${sessions[0].id}`, { date }, headers);

    test("a repeated key does not undo a later change, and a refusal is not remembered", async () => {
        const key = { "idempotency-key": randomUUID() };
        expect((await move("2027-01-05", key)).status).toBe(422);
        expect((await move("2027-01-07", key)).body.date).toBe("2027-01-07");
        await move("2027-01-09");
        expect(await move("2027-01-07", key)).toMatchObject({ status: 200, body: { date: "2027-01-09" } });
        expect((await her.call("POST /logs", logOf(sessions[0], NOW), key)).body.error.code).toBe(
            "key_reused",
        );
    });

    test("a key that is used again for another log says so", async () => {
        const key = { "idempotency-key": randomUUID() };
        await her.ok("POST /logs", logOf(sessions[0], NOW), key);
        const { status, body } = await her.call("POST /logs", logOf(sessions[1], NOW), key);
        expect([status, body.error.code, await points()]).toEqual([422, "key_reused", 15]);
    });

    test("a repeated id succeeds without access, and does not bring back what she deleted", async () => {
        const collection = { id: randomUUID(), title: "Sundays" };
        await her.ok("POST /collections", collection);
        await her.ok(`DELETE /collections/${collection.id}`);
        expect(await her.ok("POST /collections", collection)).toBeNull();
        expect((await her.ok("GET /me/export")).collections).toEqual([]);

        const log = logOf(sessions[0], "2027-01-06T09:00:00Z");
        const saved = await her.ok("POST /logs", log);
        await her.setEntitlement("expired");
        const key = randomUUID();
        expect(await her.ok("POST /logs", log, { "idempotency-key": key })).toEqual(saved);
        const synced = await her.ok("POST /sync", { revision: null, contentVersion: null, writeIds: [key] });
        expect(synced.applied).toEqual([key]);
        const again = await her.ok(
            "POST /schedules",
            scheduleFrom("2027-01-06", { id: sessions[0].scheduleId }),
        );
        expect(again.sessions).toHaveLength(12);
    });

    test("another member can neither read nor change her rows, even with the same ids and keys", async () => {
        const [other, log, key] = [
            await onboarded(server),
            logOf(sessions[0], NOW),
            { "idempotency-key": randomUUID() },
        ];
        const { id, scheduleId } = sessions[1];
        expect((await other.call(`PATCH /sessions/${id}`, { status: "skipped" })).status).toBe(404);
        expect((await other.call(`POST /schedules/${scheduleId}/end`)).status).toBe(404);
        expect(await other.ok("POST /logs", log, key)).toMatchObject({ sessionId: null });
        expect((await other.ok(JANUARY)).sessions).toEqual([]);
        expect(await her.ok(JANUARY)).toEqual({
            sessions: sessions.slice(0, 11),
            logs: [],
            days: [],
            outsideWorkouts: [],
        });
        expect(await her.ok("POST /logs", log, key)).toMatchObject({ sessionId: sessions[0].id });
        expect([await points(), await points(other)]).toEqual([15, 15]);
    });

    test("nicknames are unique whatever their case, and she cannot set her role or points", async () => {
        expect(await her.ok("PATCH /me", { nickname: " Éva ", role: "editor", points: 9 })).toMatchObject({
            nickname: "Éva",
            role: "member",
        });
        expect((await (await server.signIn()).call("PATCH /me", { nickname: "éVA" })).status).toBe(409);
        expect(await points()).toBe(0);
    });

    test("editorial collections and unknown recipes are out of her reach", async () => {
        const [editorial] = (await her.ok("GET /editorial-collections")).items;
        expect((await her.call(`DELETE /collections/${editorial.id}`)).status).toBe(403);
        expect((await her.call(`PUT /favourites/${derivedId("none")}`, { saved: true })).status).toBe(404);
    });
});

test("a member who skips Onboarding earns points, also on a clock set back before her sign-up", async () => {
    const other = await server.signIn({ status: "active" });
    await server.setClock("2027-01-04T12:00:00Z");
    await other.ok("POST /logs", logOf(sessions[0], "2027-01-04T11:00:00Z"));
    expect(await points(other)).toBe(15);
});

describe("access", () => {
    test("a workout begun before a lapse is accepted after it, and one begun later is not", async () => {
        await her.setEntitlement("trial", "2027-01-06T13:00:00Z");
        await server.setClock("2027-01-08T12:00:00Z");
        expect((await her.call("POST /logs", logOf(sessions[0], "2027-01-06T12:50:00Z"))).status).toBe(200);
        expect((await her.call("POST /logs", logOf(sessions[1], "2027-01-06T13:10:00Z"))).status).toBe(402);
        const skip = (headers) =>
            her.call(`PATCH /sessions/${sessions[1].id}`, { status: "skipped" }, headers);
        expect((await skip({})).status).toBe(402);
        expect((await skip({ "x-made-at": "2027-01-06T12:30:00Z" })).status).toBe(200);
    });
});

describe("sync", () => {
    const sync = (revision, writeIds = []) =>
        her.ok("POST /sync", { revision, contentVersion: null, writeIds });

    test("it brings what changed, with removals and the writes applied", async () => {
        const first = await sync(null);
        expect(first.full).toBe(true);
        expect(await sync(first.revision)).toMatchObject({ full: false, revision: first.revision, rows: {} });

        const [key, unsent] = [randomUUID(), randomUUID()];
        await her.ok(`POST /schedules/${sessions[0].scheduleId}/end`, undefined, { "idempotency-key": key });
        const next = await sync(first.revision, [key, unsent]);
        expect([next.applied, next.removals.length, next.rows.sessions]).toEqual([[key], 12, []]);
        expect(next.rows.schedules).toMatchObject([{ endedAt: NOW }]);
    });

    test("a phone that is ahead of the server gets everything", async () => {
        expect((await sync(1_000)).full).toBe(true);
    });

    test("a new phone gets old open sessions but not old history", async () => {
        await her.ok("POST /logs", logOf(sessions[0], NOW));
        await server.setClock("2027-09-01T12:00:00Z");
        const { rows, horizon } = await sync(null);
        expect([horizon, rows.logs, rows.sessions.length, rows.dayRuns.length]).toEqual([
            "2027-07-01",
            [],
            11,
            1,
        ]);
    });
});
