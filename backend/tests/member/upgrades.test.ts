import { phoneSlice } from "@fitness/core/sync/slice";
import { expect, test } from "vitest";
import { testServer } from "../support/server";

const server = testServer({ settings: { minimumAppVersion: "1.10.0" } });
const FIRST_SYNC = { revision: null, contentVersion: null, writeIds: [] };

test.each([
    ["0.99.99", 426],
    ["1.9.0", 426],
    ["1.10.0", 200],
    ["2.0.0", 200],
    ["latest", 400],
])("with a minimum of 1.10.0, app version %s gets %i", async (version, status) => {
    const her = await server.signIn();
    expect((await her.call("POST /sync", FIRST_SYNC, { "x-app-version": version })).status).toBe(status);
});

test("a caller that names no version is served", async () => {
    const her = await server.signIn();
    expect((await her.call("POST /sync", FIRST_SYNC)).status).toBe(200);
});

test("a write from an older app changes nothing", async () => {
    const her = await server.signIn();
    const { body } = await her.call("PATCH /me", { stepGoal: 12_345 }, { "x-app-version": "1.0.0" });
    expect(body.error.code).toBe("update_required");
    expect((await her.call("GET /me")).body.stepGoal).not.toBe(12_345);
});

test("a full sync names every table that a phone keeps, so the phone knows that an empty one is complete", async () => {
    const her = await server.signIn();
    const { rows, horizon } = (await her.call("POST /sync", FIRST_SYNC)).body;
    expect(Object.keys(rows).sort()).toEqual(Object.keys(phoneSlice(horizon)).sort());
});
