import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom } from "../support/training";

const server = testServer();
let her;

beforeEach(async () => {
    await server.setClock("2027-01-04T06:00:00Z");
    her = await onboarded(server);
    const { sessions } = await her.ok("POST /schedules", scheduleFrom("2027-01-04"));
    await server.setClock("2027-01-06T12:00:00Z");
    await her.ok(
        "POST /logs",
        logOf(sessions[0], "2027-01-04T08:00:00Z", { endedAt: "2027-01-04T08:25:00Z" }),
    );
    await her.ok("POST /outside-workouts", {
        id: randomUUID(),
        date: "2027-01-06",
        kind: "run",
        minutes: 35,
    });
});

test("a year gives each month's days and totals, with outside workouts", async () => {
    const { months } = await her.ok("GET /years/2027");
    expect(months).toHaveLength(12);
    expect(months[0]).toEqual({
        month: "2027-01-01",
        days: `---w-w${"-".repeat(25)}`,
        workouts: 2,
        seconds: 3600,
    });
});

test("another member's year has none of it", async () => {
    const { months } = await (await onboarded(server)).ok("GET /years/2027");
    expect(months[0]).toMatchObject({ workouts: 0, seconds: 0 });
});

test.each(["27", "2027.5", "soon"])("%s is refused as a year", async (year) => {
    expect((await her.call(`GET /years/${year}`)).status).toBe(400);
});
