import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { testServer } from "../../backend/tests/support/server";
import { logOf, scheduleFrom } from "../../backend/tests/support/training";
import { EDITS, PROGRAM_IDS, workoutIdsOf } from "./editor";
import { simulatedPhone } from "./phone";
import { newWorld, START } from "./world";

const server = testServer();
const [programId] = PROGRAM_IDS;
const TODAY = START.slice(0, 10);
const MOVED_TO = "2027-04-25";
const newSchedule = (rest = {}) => scheduleFrom(TODAY, { programId, weekdays: [2, 4, 6], ...rest });
let [seed, world, phone, account] = [0];

beforeEach(async () => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    world = Object.assign(await newWorld(server, ++seed), { faulty: false });
    phone = simulatedPhone("phone", world);
    account = await phone.open();
    await account.sync();
    phone.offline = true;
});
afterEach(() => void vi.useRealTimers());

const shown = (table) => Object.values(account.member.getState().data.tables[table]);
const queue = () => account.member.getState().queue;
const calendar = () => world.her.ok("GET /calendar?from=2027-01-01&to=2027-12-31");
const planOf = (sessions) =>
    new Map(sessions.map(({ id, workoutId, date, status }) => [id, { workoutId, date, status }]));

/** She schedules the program, trains its first session and moves its second. */
async function planAndTrain(log = {}) {
    await account.write("POST /schedules", newSchedule());
    const [first, second] = shown("sessions").sort((a, b) => a.position - b.position);
    await account.write("POST /logs", logOf(first, START, log));
    await account.write("PATCH /sessions/:id", { id: second.id, date: MOVED_TO });
    return planOf(shown("sessions"));
}

async function reconnect() {
    // The round that her last write began must fail first.
    await account.sync();
    phone.offline = false;
    expect(await account.sync()).toBe(true);
}

async function relaunch() {
    phone.kill();
    account = await phone.open();
    await account.sync();
}

async function answerReplace() {
    await account.resend(queue()[0], { replace: true });
    await account.sync();
}

describe("a program scheduled offline", () => {
    test.each(["unpublish", "reorder", "dropWorkout", "resize"])(
        "is as she saw it after an editor's %s",
        async (edit) => {
            const seen = await planAndTrain();
            await world.editor.edit(programId, EDITS[edit]);
            await reconnect();
            expect(planOf((await calendar()).sessions)).toEqual(seen);
            expect(queue()).toEqual([]);
        },
    );

    test("cannot name a workout that was never offered", async () => {
        const draft = { id: randomUUID(), title: "Draft", durationMin: 5, items: [], published: false };
        await world.editor.edit(programId, ({ workouts }) => ({ workouts: [...workouts, draft] }));
        const schedule = newSchedule({ shown: { sessionsPerWeek: 3, workoutIds: [draft.id] } });
        expect((await world.her.call("POST /schedules", schedule)).status).toBe(404);
    });

    test("cannot name a workout of another program", async () => {
        const schedule = newSchedule({
            shown: { sessionsPerWeek: 3, workoutIds: workoutIdsOf(PROGRAM_IDS[1]) },
        });
        expect((await world.her.call("POST /schedules", schedule)).status).toBe(404);
    });
});

describe("behind a schedule that awaits her answer", () => {
    beforeEach(() => world.her.ok("POST /schedules", newSchedule()));

    test.each([
        ["from the calendar", {}],
        ["outside the calendar", { sessionId: null }],
    ])("a workout begun %s and a move wait, and hold after Replace", async (_, log) => {
        const seen = await planAndTrain(log);
        await reconnect();
        await relaunch();
        await answerReplace();
        const { sessions, logs } = await calendar();
        expect(planOf(sessions)).toEqual(seen);
        expect(logs).toMatchObject([{ sessionId: [...seen.keys()][0], pointsAwarded: 10 }]);
        expect(queue()).toEqual([]);
    });

    test("her workout still shows, even once its program is withdrawn", async () => {
        await planAndTrain();
        await world.her.ok(`POST /schedules/${(await calendar()).sessions[0].scheduleId}/shift`, {
            startDate: MOVED_TO,
        });
        await world.editor.edit(programId, EDITS.unpublish);
        await reconnect();
        phone.offline = true;
        await relaunch();
        expect(shown("logs")).toMatchObject([{ pointsAwarded: 10 }]);
    });

    test("deleting a workout that waits is not lost on the way", async () => {
        await planAndTrain();
        await account.write("DELETE /logs/:id", { id: shown("logs")[0].id });
        await reconnect();
        await answerReplace();
        expect((await calendar()).logs).toEqual([]);
    });

    test("a write that does not need it goes at once", async () => {
        await planAndTrain();
        await account.write("PATCH /me", { stepGoal: 9000 });
        await reconnect();
        expect((await world.her.ok("GET /me")).stepGoal).toBe(9000);
    });

    test("discarding it sends her workout and drops the move", async () => {
        await planAndTrain();
        await reconnect();
        await account.discard(queue()[0]);
        await account.sync();
        expect((await calendar()).logs).toMatchObject([{ pointsAwarded: 10 }]);
        await relaunch();
        expect(queue()).toEqual([]);
    });
});

test("writes behind a schedule that awaits access wait with it, and go when it returns", async () => {
    await world.her.setEntitlement("expired");
    const seen = await planAndTrain();
    await reconnect();
    expect(queue().map((write) => write.state)).toEqual(["parked", "waiting", "waiting"]);
    await world.her.setEntitlement("active");
    await account.sync();
    expect(planOf((await calendar()).sessions)).toEqual(seen);
});

test("her answer of Replace ends a run that her other phone scheduled after she did", async () => {
    const seen = await planAndTrain();
    await server.setClock((world.now = START.replace("T12", "T13")));
    await world.her.ok("POST /schedules", newSchedule());
    await server.setClock((world.now = START.replace("T12", "T14")));
    await reconnect();
    await answerReplace();
    expect(planOf((await calendar()).sessions)).toEqual(seen);
});
