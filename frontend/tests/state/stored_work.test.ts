import { describe, expect, test, vi } from "vitest";
import { UnreachableError } from "@/api/errors";
import { createAccountStorage } from "@/state/storage";
import { decode, encode, firstVersion } from "@/state/stored/versions";
import { memoryStore } from "../memory_store";
import { fakeServer, launch, newLog, NOW } from "./fake_server";

const stored = (value, version = 1) => JSON.stringify({ version, value });
const QUIET = { muted: true, readSafetyNote: true };
const PREFERENCES = "her:work:player_preferences";
const queued = (change = {}) => ({
    id: "old",
    route: "POST /logs",
    input: newLog(),
    madeAt: NOW,
    timezone: "UTC",
    sequence: 5,
    state: "waiting",
    ...change,
});

describe("a chain of versions", () => {
    const versions = firstVersion()
        .next((text) => `${text} second`)
        .next((text) => `${text} third`);

    test.each([
        [1, "stored second third"],
        [2, "stored third"],
        [3, "stored"],
    ])("takes a value of version %i through the later steps only", (version, value) => {
        expect(decode(versions, stored("stored", version))).toEqual({ value });
    });

    test("stores a value under its last version", () => {
        expect(encode(versions, "new")).toBe(stored("new", 3));
    });

    test("checks a value after its last step", () => {
        expect(decode(versions, stored("a"), (text) => text.endsWith("third"))).toHaveProperty("value");
    });

    test("calls a value damaged when a step throws", () => {
        const trimming = firstVersion().next((text) => text.trim());
        expect(decode(trimming, stored(null))).toEqual({ unreadable: "damaged" });
    });
});

describe.each([
    ["cut short", stored(queued()).slice(0, 60), "damaged"],
    ["without a version", JSON.stringify(queued()), "damaged"],
    ["without its time", stored(queued({ madeAt: undefined })), "damaged"],
    ["for an unknown route", stored(queued({ route: "POST /moods" })), "damaged"],
    ["whose input has another shape", stored(queued({ route: "PUT /activity" })), "damaged"],
    ["from a newer app", stored(queued(), 99), "newer"],
])("a queued write %s", (_, text, reason) => {
    const phoneWithIt = () => memoryStore(new Map([["her:work:queue:old", text]]));

    test("is kept as it is while other writes sync", async () => {
        const [server, disk] = [fakeServer(), phoneWithIt()];
        const account = await launch(server, disk);
        await account.write("POST /logs", newLog());
        await account.sync();
        expect(server.applied).toHaveLength(1);
        expect(disk.values.get("her:work:queue:old")).toBe(text);
    });

    test("is reported once, by its kind and reason alone", async () => {
        const onUnreadableWork = vi.fn();
        const account = await launch(fakeServer(), phoneWithIt(), undefined, { onUnreadableWork });
        await account.storage.work.readAll("queue:");
        expect(onUnreadableWork.mock.calls).toEqual([["queue:", reason]]);
    });
});

test("a queued write that is only out of range is left for the server to judge", async () => {
    const write = queued({ route: "PATCH /me", input: { stepGoal: 0.5 } });
    const { work } = createAccountStorage(
        memoryStore(new Map([["her:work:queue:old", stored(write)]])),
        "her",
    );
    expect(await work.readAll("queue:")).toEqual([write]);
});

test("a write that a later update can read goes before those made meanwhile", async () => {
    const [server, disk] = [
        fakeServer(),
        memoryStore(new Map([["her:work:queue:old", stored(queued(), 99)]])),
    ];
    const account = await launch(server, disk);
    server.before = () => Promise.reject(new UnreachableError());
    await account.write("POST /logs", newLog());
    account.close();

    disk.values.set("her:work:queue:old", stored(queued()));
    server.before = async () => {};
    await launch(server, disk);
    expect(server.applied).toEqual(["old", expect.any(String)]);
});

describe("an unreadable value whose name is needed", () => {
    const newer = stored({ volume: 3 }, 99);
    const open = (disk) => createAccountStorage(disk, "her").work;

    test("is moved aside before a write, even if it was never read", async () => {
        const disk = memoryStore(new Map([[PREFERENCES, newer]]));
        await open(disk).write("player_preferences", QUIET);
        expect([...disk.values.values()]).toEqual([newer, stored(QUIET)]);
    });

    test("outlasts a removal", async () => {
        const disk = memoryStore(new Map([[PREFERENCES, newer]]));
        await open(disk).remove("player_preferences");
        expect([...disk.values.values()]).toEqual([newer]);
    });

    test("stays in place when there is no room to move it", async () => {
        const disk = memoryStore(new Map([[PREFERENCES, newer]]), (operation, key) => {
            if (operation === "set" && key !== PREFERENCES) throw new Error("full");
        });
        await expect(open(disk).write("player_preferences", QUIET)).rejects.toThrow("full");
        expect(disk.values.get(PREFERENCES)).toBe(newer);
    });

    test("is still counted at a later launch, beside an earlier one", async () => {
        const disk = memoryStore();
        for (const text of [newer, "{"]) {
            disk.values.set(PREFERENCES, text);
            await open(disk).write("player_preferences", QUIET);
        }
        const work = open(disk);
        await work.findKept();
        expect(work.unreadable.getState().names).toHaveLength(2);
    });
});

test("a removal and a write that follow each other at once keep their order", async () => {
    const { work } = createAccountStorage(memoryStore(), "her");
    await Promise.all([work.remove("player_preferences"), work.write("player_preferences", QUIET)]);
    expect(await work.read("player_preferences")).toEqual(QUIET);
    await Promise.all([work.write("player_preferences", QUIET), work.remove("player_preferences")]);
    expect(await work.read("player_preferences")).toBeUndefined();
});
