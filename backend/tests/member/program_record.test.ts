import { derivedId } from "@fitness/core/ids";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom } from "../support/training";

const server = testServer();
const squat = (weightKg) => ({
    sets: [{ exerciseId: derivedId("exercise", "goblet-squat"), reps: 10, weightKg }],
});
let her, sessions, record;

beforeEach(async () => {
    await server.setClock("2027-01-04T12:00:00Z");
    her = await onboarded(server);
    ({ sessions } = await her.ok("POST /schedules", scheduleFrom("2027-01-06")));
    record = `GET /schedules/${sessions[0].scheduleId}/record`;
});

test("a run's record has its own logs and sets, and her best from before it", async () => {
    await her.ok("POST /logs", logOf({ workoutId: sessions[0].workoutId }, "2027-01-04T12:00:00Z", squat(8)));
    await server.setClock("2027-01-06T12:00:00Z");
    const { id } = await her.ok("POST /logs", logOf(sessions[0], "2027-01-06T12:00:00Z", squat(6)));
    const { logs, exercises } = await her.ok(record);
    expect(logs).toMatchObject([{ id }]);
    expect(exercises.map(({ date }) => date).sort()).toEqual(["2027-01-04", "2027-01-06"]);
});

test("a run with nothing done has an empty record", async () => {
    expect(await her.ok(record)).toEqual({ logs: [], exercises: [] });
});

test("another member cannot read it", async () => {
    expect((await (await onboarded(server)).call(record)).status).toBe(404);
});
