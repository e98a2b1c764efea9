import { addDays } from "@fitness/core/time/dates";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../support/server";
import { onboarded, scheduleFrom } from "../support/training";

const server = testServer();

beforeEach(() => server.setClock("2027-03-01T09:00:00Z"));

test("calendars that are asked for at the same moment are each the same as when asked for alone", async () => {
    const asks = [];
    for (let member = 0; member < 4; member++) {
        const her = await onboarded(server);
        await her.ok("POST /schedules", scheduleFrom(addDays("2027-03-01", member)));
        for (const to of ["2027-03-07", "2027-03-14", "2027-03-31"])
            asks.push(() => her.ok(`GET /calendar?from=2027-03-01&to=${to}`));
    }
    const alone = [];
    for (const ask of asks) alone.push(await ask());
    expect(new Set(alone.map((reply) => JSON.stringify(reply))).size).toBe(asks.length);
    expect(await Promise.all(asks.map((ask) => ask()))).toEqual(alone);
});

test("a deleted member's calendar is refused, and one asked for at the same moment is given", async () => {
    const [gone, her] = [await onboarded(server), await onboarded(server)];
    const workout = { id: randomUUID(), date: "2027-03-01", kind: "class", minutes: 40 };
    await her.ok("POST /outside-workouts", workout);
    await gone.ok("DELETE /me");
    const replies = [gone, her].map((each) => each.call("GET /calendar?from=2027-03-01&to=2027-03-31"));
    expect(await Promise.all(replies)).toMatchObject([
        { status: 401 },
        { status: 200, body: { outsideWorkouts: [workout] } },
    ]);
});
