import { addDays, DAY_MS } from "@fitness/core/time/dates";
import { addMs } from "@fitness/core/time/instants";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { ApiError, UnreachableError } from "@/api/errors";
import { createHealthSync } from "@/state/health_sync";
import { openAccount } from "@/state/account";
import { memoryStore } from "../memory_store";
import { fakeServer, NOW } from "../state/fake_server";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const TODAY = "2027-03-01";
const ago = (days) => addDays(TODAY, -days);
const offline = () => Promise.reject(new UnreachableError());

/** A phone whose health store answers with `health.days`. `launch` starts the app on it again. */
async function setUp({ connect = true } = {}) {
    const server = fakeServer();
    const health = { days: [], requestPermission: async () => {}, read: vi.fn(async () => health.days) };
    const phone = {
        keyValueStore: memoryStore(),
        time: NOW,
        aheadMs: 0,
        zone: "UTC",
        now: () => phone.time,
        uptimeMs: () => Date.parse(phone.time) - phone.aheadMs,
        timezone: () => phone.zone,
        newId: randomUUID,
        onSyncFailure: vi.fn(),
    };
    const uploads = [];
    const call = (route, input, options) => {
        server.now = addMs(phone.time, -phone.aheadMs);
        if (route === "PUT /activity") uploads.push(input);
        return server.call(route, input, options);
    };
    async function launch() {
        const account = openAccount("her", call, phone);
        await account.sync();
        const { sync, connect } = createHealthSync(account, health, phone);
        async function read(days = health.days) {
            health.days = days;
            const status = await sync();
            await account.sync();
            return status;
        }
        return { account, connect, read, state: account.member.getState };
    }
    const app = await launch();
    if (connect) await app.connect();
    return { ...app, server, health, phone, uploads, launch };
}

test("nothing is read until she connects this account, whatever the system allows", async () => {
    const { read, health } = await setUp({ connect: false });
    expect(await read([{ date: TODAY, steps: 9000 }])).toBe("off");
    expect(health.read).not.toHaveBeenCalled();
});

test("only changed days are sent, under one device id, and an idle launch writes nothing", async () => {
    const { read, uploads, launch, health } = await setUp();
    const yesterday = { date: ago(1), steps: 4000, distanceM: 2800.4, activeKcal: 160.6 };
    await read([yesterday, { date: TODAY, steps: 500 }]);
    const again = await launch();
    await again.read();
    await again.read([yesterday, { date: TODAY, steps: 900 }]);

    expect(health.read).toHaveBeenLastCalledWith({ from: ago(30), to: TODAY, timezone: "UTC" });
    expect(uploads.map(({ days }) => days.map((day) => day.steps))).toEqual([[4000, 500], [900]]);
    expect(uploads[1]).toMatchObject({ deviceId: uploads[0].deviceId, timezone: "UTC" });
});

test("phone and watch: the merged 5,300 stands over a manual 3,000, however often it syncs", async () => {
    const { account, read, server, uploads } = await setUp();
    await account.write("PUT /activity", { days: [{ date: TODAY, steps: 3000, source: "manual" }] });
    for (let time = 0; time < 3; time++) await read([{ date: TODAY, steps: 5300 }]);
    expect(server.data.tables.days[TODAY]).toMatchObject({ steps: 5300, source: "health" });
    expect(uploads).toHaveLength(2);
});

test.each([
    ["nothing", [], "empty"],
    ["calories but no steps", [{ date: TODAY, activeKcal: 120 }], "empty"],
    ["a zero", [{ date: TODAY, steps: 0 }], "empty"],
    ["a denial", "denied", "denied"],
])("silent denial: her typed 9,000 stays when the store gives %s", async (_, reply, status) => {
    const { account, launch, server } = await setUp();
    await account.write("PUT /activity", { days: [{ date: TODAY, steps: 9000, source: "manual" }] });
    expect(await (await launch()).read(reply)).toBe(status);
    expect(server.data.tables.days[TODAY]).toMatchObject({ steps: 9000, source: "manual", goalMet: true });
});

test("a figure that a read lacks keeps its last value", async () => {
    const { read, server } = await setUp();
    await read([{ date: TODAY, steps: 500, distanceM: 350, activeKcal: 20 }]);
    await read([{ date: TODAY, steps: 900 }]);
    expect(server.data.tables.days[TODAY]).toMatchObject({ steps: 900, distanceM: 350, activeKcal: 20 });
});

test("days that the server would leave out are never sent", async () => {
    const { read, uploads } = await setUp();
    await read([
        { date: addDays(TODAY, 1), steps: 100 },
        { date: ago(31), steps: 100 },
        { date: ago(1), steps: 200_001 },
    ]);
    expect(uploads).toEqual([]);
});

test("steps that a clock a day ahead put on tomorrow are saved once, for the true day", async () => {
    const { account, read, phone, uploads, server } = await setUp();
    await read([{ date: ago(1), steps: 700 }]);
    Object.assign(phone, { time: addMs(NOW, DAY_MS), aheadMs: DAY_MS });
    await account.sync();
    await read([
        { date: ago(1), steps: 5 },
        { date: ago(-1), steps: 9000 },
    ]);
    await read();
    expect(uploads).toHaveLength(2);
    expect(Object.values(server.data.tables.days)).toMatchObject([
        { date: ago(1), steps: 700 },
        { date: TODAY, steps: 9000 },
    ]);
});

test("steps read before any sync has shown the clock to be ahead also go to the true day", async () => {
    const { read, phone, server } = await setUp();
    Object.assign(phone, { time: addMs(NOW, DAY_MS), aheadMs: DAY_MS });
    await read([{ date: ago(-1), steps: 9000 }]);
    expect(Object.values(server.data.tables.days)).toMatchObject([{ date: TODAY, steps: 9000 }]);
});

test("an upload that was set aside is not queued again", async () => {
    const { read, server, state } = await setUp();
    server.before = async (route) => {
        if (route === "PUT /activity") throw new ApiError(400, "invalid", "No.");
    };
    await read([{ date: TODAY, steps: 100 }]);
    await read();
    expect(state().queue.map((write) => write.state)).toEqual(["refused"]);
});

test("uploads wait for access, and then bring the days in between", async () => {
    const { account, read, server, uploads } = await setUp();
    async function setStatus(status) {
        server.data = { ...server.data, entitlement: { ...server.data.entitlement, status } };
        await account.sync();
    }
    await setStatus("none");
    expect(await read([{ date: ago(2), steps: 100 }])).toBe("connected");
    expect(uploads).toEqual([]);
    await setStatus("trial");
    await read();
    expect(server.data.tables.days[ago(2)].steps).toBe(100);
});

test("offline, 100 readings of a day leave two writes: the one that met the goal, and the last", async () => {
    const { read, server, phone, state, launch } = await setUp();
    server.before = offline;
    for (let reading = 1; reading <= 100; reading++) {
        phone.time = addMs(NOW, reading * 60_000);
        await read([{ date: TODAY, steps: reading * 100 }]);
    }
    expect(state().queue.map((write) => write.input.days[0].steps)).toEqual([8000, 10_000]);

    server.before = async () => {};
    await launch();
    expect(server.applied).toHaveLength(2);
    expect(server.data.tables.days[TODAY]).toMatchObject({
        steps: 10_000,
        goalMetAt: addMs(NOW, 80 * 60_000),
    });
});

test("offline, a write that also holds another day is kept", async () => {
    const { read, server, state } = await setUp();
    server.before = offline;
    const yesterday = { date: ago(1), steps: 4000 };
    await read([yesterday, { date: TODAY, steps: 100 }]);
    await read([yesterday, { date: TODAY, steps: 200 }]);
    expect(Object.values(state().data.tables.days).map((day) => day.steps)).toEqual([4000, 200]);
});

test("after a flight, days that ended at home are not cut again at the new midnight", async () => {
    const { read, phone, uploads } = await setUp();
    await read([3, 2, 1, 0].map((days) => ({ date: ago(days), steps: 7000 })));
    phone.zone = "America/Los_Angeles";
    await read([4, 3, 2, 1, 0].map((days) => ({ date: ago(days), steps: 9000 })));
    expect(uploads[1].timezone).toBe("America/Los_Angeles");
    expect(uploads[1].days.map((day) => day.date)).toEqual([ago(4), ago(1), TODAY]);
});

test("a store that fails is reported, and the next read works", async () => {
    const { read, health, phone } = await setUp();
    health.read.mockRejectedValueOnce(new Error("Locked"));
    expect([await read([{ date: TODAY, steps: 100 }]), await read()]).toEqual(["failed", "connected"]);
    expect(phone.onSyncFailure).toHaveBeenCalledOnce();
});
