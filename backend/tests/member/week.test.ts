import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom, STRONG_START } from "../support/training";

const MARCH = "GET /calendar?from=2027-03-01&to=2027-03-31";
const server = testServer();
let her;

beforeEach(async () => {
    await server.setClock("2027-03-01T09:00:00Z");
    her = await onboarded(server);
});

const aClass = (rest = {}) => ({ id: randomUUID(), date: "2027-03-01", kind: "class", minutes: 40, ...rest });
const firstWorkoutId = async () => (await her.ok(`GET /programs/${STRONG_START}`)).workouts[0].id;

test("an outside workout is on her calendar, and she can delete it after a lapse", async () => {
    const workout = aClass();
    expect(await her.ok("POST /outside-workouts", workout)).toMatchObject(workout);
    expect(await her.ok(MARCH)).toMatchObject({ outsideWorkouts: [workout], days: [{ goalMet: true }] });
    await her.setEntitlement("expired");
    await her.ok(`DELETE /outside-workouts/${workout.id}`);
    expect(await her.ok(MARCH)).toMatchObject({ outsideWorkouts: [], days: [{ goalMet: false }] });
});

test.each([{ minutes: 9 }, { minutes: 601 }, { kind: "nap" }])(
    "an outside workout with %o is refused",
    async (rest) => {
        expect((await her.call("POST /outside-workouts", aClass(rest))).status).toBe(400);
    },
);

test("a single session goes on her calendar and comes off again", async () => {
    const session = { id: randomUUID(), workoutId: await firstWorkoutId(), date: "2027-03-02" };
    await her.ok("POST /sessions", session);
    expect((await her.ok(MARCH)).sessions).toMatchObject([
        { ...session, scheduleId: null, programId: STRONG_START },
    ]);
    await her.ok(`DELETE /sessions/${session.id}`);
    expect((await her.ok(MARCH)).sessions).toEqual([]);
});

test("Undo of a skip needs no body", async () => {
    const [{ id }] = (await her.ok("POST /schedules", scheduleFrom("2027-03-01"))).sessions;
    await her.ok(`PATCH /sessions/${id}`, { status: "skipped" });
    expect((await her.ok(`POST /sessions/${id}/undo`)).status).toBe("planned");
});

test("a new first day of the week judges weeks again that no phone holds", async () => {
    const workoutId = await firstWorkoutId();
    // She trains each Sunday and the Monday after it. From Monday, her first and last weeks have one workout.
    await her.ok("PATCH /me", { workoutGoalPerWeek: 2 });
    await server.setClock("2027-06-22T09:00:00Z");
    for (let week = 0; week < 16; week++) {
        for (const day of [7, 8]) {
            const startedAt = new Date(Date.UTC(2027, 2, day + 7 * week, 9)).toISOString();
            await her.ok("POST /logs", logOf({ workoutId }, startedAt));
        }
    }
    const weeks = async () => (await her.ok("GET /me/summary")).streak.weeks;
    expect(await weeks()).toBe(15);
    await her.ok("PATCH /me", { weekStartsOn: 7 });
    expect(await weeks()).toBe(16);
});

test("her week cannot start on a Wednesday", async () => {
    expect((await her.call("PATCH /me", { weekStartsOn: 3 })).status).toBe(400);
});
