import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { ApiError, UnreachableError } from "@/api/errors";
import { memoryStore } from "../memory_store";
import { fakeServer, launch, newLog } from "./fake_server";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const offline = () => Promise.reject(new UnreachableError());
const failing = (failedRoute, status) => async (route) => {
    if (route === failedRoute) throw new ApiError(status, "code", "The reason.");
};
const points = (account) => account.member.getState().data.totals.points;
const states = (account) => account.member.getState().queue.map((write) => write.state);
const heart = (account) => account.write("PUT /favourites/:recipeId", { recipeId: "soup", saved: true });

test("a write shows at once and is stored, though the network never answers", async () => {
    const [server, disk] = [fakeServer(), memoryStore()];
    const account = await launch(server, disk);
    server.before = () => new Promise(() => {});
    const stored = account.write("POST /logs", newLog());
    expect(points(account)).toBe(15);
    await stored;
    await vi.advanceTimersByTimeAsync(5_000);
    expect(account.network.getState().connection).toBe("slow");

    server.before = offline;
    expect(points(await launch(server, disk))).toBe(15);
});

test("a lost reply never shows the points twice", async () => {
    const server = fakeServer();
    const account = await launch(server);
    const shown = new Set();
    account.member.subscribe(() => shown.add(points(account)));
    server.after = offline;
    await account.write("POST /logs", newLog());
    await account.sync();
    server.after = async () => {};
    await account.sync();
    expect([[...shown], server.applied.length, states(account)]).toEqual([[15], 1, []]);
});

test.each([
    [402, "parked"],
    [409, "question"],
    [422, "refused"],
    [404, "refused"],
])("a %i leaves the write %s with its reason, and holds up nothing", async (status, state) => {
    const server = fakeServer();
    const account = await launch(server);
    server.data.entitlement = { ...server.data.entitlement, status: "expired" };
    server.before = failing("POST /logs", status);
    await Promise.all([account.write("POST /logs", newLog()), heart(account)]);
    await account.sync();
    expect(account.member.getState().queue).toMatchObject([{ state, problem: { message: "The reason." } }]);
    expect([points(account), server.applied.length]).toEqual([0, 1]);
});

test("a parked write goes again when access returns, also after a kill", async () => {
    const [server, disk] = [fakeServer(), memoryStore()];
    const account = await launch(server, disk);
    const { entitlement } = server.data;
    server.data.entitlement = { ...entitlement, status: "expired" };
    server.before = failing("POST /logs", 402);
    await account.write("POST /logs", newLog());
    await account.sync();
    server.data.entitlement = entitlement;
    server.before = async () => {};
    const relaunched = await launch(server, disk);
    expect([server.data.totals.points, states(relaunched)]).toEqual([15, []]);
});

test.each([429, 500, 503])(
    "a %i is tried again by itself, ever less often, and keeps the order",
    async (status) => {
        const [server, failures] = [fakeServer(), []];
        const account = await launch(server, memoryStore(), (_, route) => failures.push(route));
        server.before = failing("POST /logs", status);
        await Promise.all([account.write("POST /logs", newLog()), heart(account)]);
        await vi.advanceTimersByTimeAsync(10 * 60_000);
        expect(failures.length).toBeGreaterThan(5);
        expect(failures.length).toBeLessThan(20);
        expect(server.applied).toEqual([]);
        server.before = async () => {};
        await vi.advanceTimersByTimeAsync(2 * 60_000);
        expect([server.applied.length, states(account)]).toEqual([2, []]);
    },
);

test("being offline is not reported as a failure", async () => {
    const [server, onFailure] = [fakeServer(), vi.fn()];
    server.before = offline;
    const account = await launch(server, memoryStore(), onFailure);
    expect([account.network.getState().connection, onFailure.mock.calls]).toEqual(["unreachable", []]);
});

test("a full store gives up its cache for a write", async () => {
    const [server, values] = [fakeServer(), new Map()];
    const disk = memoryStore(values, (operation, key) => {
        if (operation === "set" && !values.has(key) && values.size >= 2) throw new Error("full");
    });
    const account = await launch(server, disk);
    server.before = offline;
    await account.write("POST /logs", newLog());
    server.before = async () => {};
    await launch(server, disk);
    expect(server.data.totals.points).toBe(15);
});

test.each([
    "",
    "{",
    "null",
    '{"version":1,"value":{"applied":7}}',
    '{"version":1,"value":{"applied":[],"rows":{}}}',
])("a cache damaged to %j costs no queued write", async (damage) => {
    const [server, disk] = [fakeServer(), memoryStore()];
    const account = await launch(server, disk);
    server.before = offline;
    await account.write("POST /logs", newLog());
    for (const key of disk.values.keys()) if (key.includes(":cache:")) disk.values.set(key, damage);
    server.before = async () => {};
    expect(points(await launch(server, disk))).toBe(15);
});

test("a launch with nothing changed makes one request and stores nothing", async () => {
    const [server, disk, operations] = [fakeServer(), memoryStore(), []];
    await launch(server, disk);
    server.calls.length = 0;
    await launch(
        server,
        memoryStore(disk.values, (operation) => operations.push(operation)),
    );
    expect(server.calls).toEqual(["POST /sync"]);
    expect(operations).not.toContain("set");
});

test.each(["get", "keys"])(
    "storage that fails to %s at launch loses no write and no order",
    async (broken) => {
        const [server, disk] = [fakeServer(), memoryStore()];
        const first = await launch(server, disk);
        server.before = offline;
        await Promise.all([first.write("POST /logs", newLog()), first.write("POST /logs", newLog())]);
        first.close();

        let failing = true;
        const locked = new Error("The database is locked.");
        using warn = vi.spyOn(console, "warn").mockImplementation(() => {});
        const flaky = memoryStore(disk.values, (operation) => {
            if (failing && operation === broken) throw locked;
        });
        server.before = async () => {};
        const account = await launch(server, flaky);
        server.before = offline;
        await heart(account);
        await account.sync();

        failing = false;
        server.before = async () => {};
        server.calls.length = 0;
        await account.sync();
        expect(server.calls.slice(0, 3)).toEqual(["POST /logs", "POST /logs", "PUT /favourites/:recipeId"]);
        expect([server.applied.length, states(account)]).toEqual([3, []]);
        expect(new Set(warn.mock.calls.flat())).toEqual(new Set([locked]));
    },
);

test("nothing is stored again once her account has been erased", async () => {
    const [server, disk] = [fakeServer(), memoryStore()];
    const account = await launch(server, disk);
    account.close();
    await account.storage.erase("everything");
    await heart(account);
    expect([...disk.values.keys()]).toEqual([]);
});
