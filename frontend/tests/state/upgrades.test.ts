import { achievementDef, catalogue } from "@fitness/core/contract/content";
import { memberHead, memberRows } from "@fitness/core/contract/member";
import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { ApiError } from "@/api/errors";
import { createAccountStorage } from "@/state/storage";
import { memoryStore } from "../memory_store";
import { fakeServer, launch, newLog } from "./fake_server";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const RELEASES = new URL("../../../e2e/releases/stored/", import.meta.url);

// These fail when a shape changes without a step in state/stored/.
describe.each(readdirSync(RELEASES))("the phone of %s", (file) => {
    const { phone } = JSON.parse(gunzipSync(readFileSync(new URL(file, RELEASES))).toString());
    const workKeys = Object.keys(phone).filter((key) => key.includes(":work:"));
    const { work, cache } = createAccountStorage(
        memoryStore(new Map(Object.entries(phone))),
        workKeys[0].split(":")[0],
    );

    test("has all its work read", async () => {
        for (const key of workKeys) expect(await work.read(key.split(":work:")[1]), key).toBeDefined();
    });

    test("has a snapshot with every field of today's contract", async () => {
        const { head, rows, achievementDefs } = await cache.read("snapshot");
        expect(head).toEqual(memberHead.parse(head));
        expect(rows).toEqual(memberRows.partial().parse(rows));
        expect(achievementDefs).toEqual(achievementDef.array().parse(achievementDefs));
    });

    test("has a catalogue with every field of today's contract", async () => {
        const stored = await cache.read("catalogue");
        expect(stored).toEqual(catalogue.parse(stored));
    });
});

describe("a table that is new to the app", () => {
    /** A phone that is level with the server, but whose last app did not keep favourites. */
    async function afterUpdate() {
        const [server, disk] = [fakeServer(), memoryStore()];
        const account = await launch(server, disk);
        await account.write("PUT /favourites/:recipeId", { recipeId: "soup", saved: true });
        await account.sync();
        const { value } = JSON.parse(disk.values.get("her:cache:snapshot"));
        delete value.completeTables;
        delete value.rows.favourites;
        disk.values.set("her:cache:snapshot", JSON.stringify({ version: 1, value }));
        const revisions = [];
        server.before = async (_, input) => void revisions.push(input.revision);
        return { account: await launch(server, disk), revisions };
    }

    test("is fetched whole, though none of its rows has changed", async () => {
        const { account } = await afterUpdate();
        expect(account.member.getState().data.tables.favourites).toHaveProperty("soup");
    });

    test("is fetched whole only once", async () => {
        const { account, revisions } = await afterUpdate();
        await account.sync();
        expect(revisions).toEqual([null, 1]);
    });
});

test("rows and removals of a table that the app does not know are left out", async () => {
    const server = fakeServer();
    async function call(route, input, options) {
        const reply = await server.call(route, input, options);
        if (route !== "POST /sync") return reply;
        const removals = [{ table: "moods", key: "a" }];
        return { ...reply, full: false, rows: { ...reply.rows, moods: [{ id: "b" }] }, removals };
    }
    const account = await launch({ call });
    await account.write("POST /logs", newLog());
    expect(await account.sync()).toBe(true);
    expect(account.member.getState().snapshot.rows).not.toHaveProperty("moods");
});

describe("an app that is too old for the server", () => {
    async function turnedAway() {
        const [server, disk, onFailure] = [fakeServer(), memoryStore(), vi.fn()];
        const account = await launch(server, disk, onFailure, { appVersion: "1.0.0" });
        server.before = async (_route, _input, headers) => {
            if (headers["X-App-Version"] === "1.0.0") throw new ApiError(426, "update_required", "Update.");
        };
        await account.write("POST /logs", newLog());
        await account.sync();
        return { server, disk, account, onFailure };
    }

    test("asks to be updated, and does not say that she is offline", async () => {
        const { account } = await turnedAway();
        expect(account.network.getState()).toMatchObject({ updateRequired: true, connection: "fine" });
    });

    test("still shows her work", async () => {
        const { account } = await turnedAway();
        expect(account.member.getState().data.totals.points).toBe(15);
    });

    test("keeps its queue for the updated app to send", async () => {
        const { server, disk } = await turnedAway();
        await launch(server, disk, undefined, { appVersion: "2.0.0" });
        expect(server.data.totals.points).toBe(15);
    });

    test("does not try again by itself", async () => {
        const { server } = await turnedAway();
        server.calls.length = 0;
        await vi.advanceTimersByTimeAsync(600_000);
        expect(server.calls).toEqual([]);
    });

    test("reports no failure", async () => {
        const { onFailure } = await turnedAway();
        expect(onFailure).not.toHaveBeenCalled();
    });

    test("stops asking once the server takes it again", async () => {
        const { server, account } = await turnedAway();
        server.before = async () => {};
        await account.sync();
        expect(account.network.getState().updateRequired).toBe(false);
    });
});
