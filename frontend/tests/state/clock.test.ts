import { lastKnownEntitlementAt } from "@fitness/core/access/entitlement";
import { NO_METRICS } from "@fitness/core/body/writes";
import { streakOn } from "@fitness/core/points/streak";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs } from "@fitness/core/time/instants";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { UnreachableError } from "@/api/errors";
import { memoryStore } from "../memory_store";
import { fakeServer, launch, newLog, NOW } from "./fake_server";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const [MINUTE_MS, HOUR_MS, YEAR_MS] = [60_000, 3_600_000, 365 * DAY_MS];

/** A phone whose clock is `aheadMs` ahead of the server's. `open` launches the app, and `pass` lets time go by. */
async function setUp(aheadMs = 0) {
    const [server, disk] = [fakeServer(), memoryStore()];
    const phone = { server, disk, aheadMs, offline: false, account: undefined };
    server.before = async () => {
        if (phone.offline) throw new UnreachableError();
    };
    const clocks = { now: () => addMs(server.now, phone.aheadMs), uptimeMs: () => Date.parse(server.now) };
    const today = () => phone.account.clock.now().slice(0, 10);
    async function write(route, input) {
        await phone.account.write(route, input);
        await phone.account.sync();
    }
    const actions = {
        pass: (ms) => (server.now = addMs(server.now, ms)),
        async open(change = {}) {
            Object.assign(phone, change);
            phone.account?.close();
            phone.account = await launch(server, disk, undefined, clocks);
        },
        write,
        train() {
            const now = phone.account.clock.now();
            return write("POST /logs", { ...newLog(), startedAt: now, endedAt: now });
        },
        weighIn: () => write("PUT /body-entries/:date", { ...NO_METRICS, date: today(), weightKg: 60 }),
        typeSteps: () => write("PUT /activity", { days: [{ date: today(), steps: 9000, source: "manual" }] }),
        logDates: () => Object.values(server.data.tables.logs).map((log) => log.date),
        queue: () => phone.account.member.getState().queue,
    };
    await actions.open();
    return Object.assign(phone, actions);
}

const WRONG_CLOCKS = [
    ["a day behind", -DAY_MS],
    ["a year behind", -YEAR_MS],
    ["a day ahead", DAY_MS],
    ["a year ahead", YEAR_MS],
].flatMap((clock) => ["online", "offline"].map((network) => [clock[0], network, clock[1]]));

test.each(WRONG_CLOCKS)(
    "seven days of training count when the clock is %s on the sixth, %s",
    async (_, network, aheadMs) => {
        const phone = await setUp();
        for (let day = 1; day <= 7; day++) {
            await phone.open({
                aheadMs: day === 6 ? aheadMs : 0,
                offline: day === 6 && network === "offline",
            });
            await phone.train();
            phone.pass(HOUR_MS);
            await phone.open({ offline: false });
            phone.pass(23 * HOUR_MS);
        }
        expect(phone.server.data.totals.points).toBe(7 * 15);
        expect(streakOn(phone.server.data, "2027-03-07").current).toBe(7);
    },
);

test.each(WRONG_CLOCKS)(
    "today's weigh-in and steps are saved for the true day when the clock is %s, %s",
    async (_, network, aheadMs) => {
        const phone = await setUp();
        phone.pass(2 * DAY_MS);
        await phone.open({ aheadMs, offline: network === "offline" });
        await phone.weighIn();
        await phone.typeSteps();
        await phone.open({ offline: false });
        expect(Object.keys(phone.server.data.tables.bodyEntries)).toEqual(["2027-03-03"]);
        expect(Object.keys(phone.server.data.tables.days)).toEqual(["2027-03-03"]);
    },
);

test("the offset holds offline and across launches", async () => {
    const phone = await setUp(-YEAR_MS);
    phone.pass(3 * DAY_MS);
    await phone.open({ offline: true });
    expect(phone.account.clock.now()).toBe(phone.server.now);
});

test.each([-YEAR_MS, YEAR_MS])(
    "a clock that moves by %i ms offline spares the workouts before it",
    async (aheadMs) => {
        const phone = await setUp();
        for (let day = 2; day <= 5; day++) {
            phone.pass(DAY_MS);
            await phone.open({ offline: true, aheadMs: day >= 4 ? aheadMs : 0 });
            await phone.train();
        }
        await phone.open({ offline: false });
        expect(phone.logDates()).toEqual(["2027-03-02", "2027-03-03", "2027-03-04", "2027-03-05"]);
    },
);

test("workouts get their true days though the clock's last reading was not stored", async () => {
    const phone = await setUp();
    const stored = phone.disk.values.get("her:cache:clock");
    await phone.open({ offline: true, aheadMs: -YEAR_MS });
    phone.pass(DAY_MS);
    await phone.train();
    phone.disk.values.set("her:cache:clock", stored);
    phone.pass(DAY_MS);
    await phone.open();
    await phone.train();
    await phone.open({ offline: false });
    expect(phone.logDates()).toEqual(["2027-03-02", "2027-03-03"]);
});

test("a clock that is changed while the app is open is found out before anything is sent", async () => {
    const phone = await setUp();
    phone.pass(DAY_MS);
    phone.aheadMs = -DAY_MS;
    await phone.train();
    expect(phone.logDates()).toEqual(["2027-03-02"]);
});

test("a clock that has run true since the last sync costs no extra call", async () => {
    const phone = await setUp();
    phone.pass(HOUR_MS);
    phone.server.calls.length = 0;
    await phone.train();
    expect(phone.server.calls[0]).toBe("POST /logs");
});

test.each([
    ["3 minutes slow", -3 * MINUTE_MS, -3 * MINUTE_MS],
    ["just set back", 0, -HOUR_MS],
])("a change holds when the clock is %s", async (_, before, after) => {
    const phone = await setUp(before);
    const headers = { "Idempotency-Key": "other phone", "X-Made-At": NOW };
    await phone.server.call("PATCH /me", { reminderTime: "07:00" }, { headers });
    phone.pass(MINUTE_MS);
    phone.aheadMs = after;
    await phone.write("PATCH /me", { reminderTime: "08:00" });
    expect(phone.server.data.user.reminderTime).toBe("08:00");
    expect(phone.queue()).toEqual([]);
});

test("after the trial, offline with the clock set back, the app stays locked", async () => {
    const phone = await setUp();
    const trial = { ...phone.server.data.entitlement, status: "trial", expiresAt: addMs(NOW, 7 * DAY_MS) };
    phone.pass(8 * DAY_MS);
    await phone.open({ offline: true });
    await phone.open({ aheadMs: -5 * DAY_MS });
    expect(lastKnownEntitlementAt(trial, phone.account.clock.now()).status).toBe("expired");
});

test("time goes on while the clock is set back, and a sync undoes a jump forward", async () => {
    const phone = await setUp();
    await phone.open({ offline: true, aheadMs: YEAR_MS });
    await phone.open({ aheadMs: 0 });
    phone.pass(HOUR_MS);
    expect(phone.account.clock.now()).toBe(addMs(NOW, YEAR_MS + HOUR_MS));
    await phone.open({ offline: false });
    expect(phone.account.clock.now()).toBe(phone.server.now);
});

async function overtakenPhone() {
    const phone = await setUp();
    phone.offline = true;
    await phone.write("PATCH /me", { reminderTime: "07:00" });
    phone.pass(HOUR_MS);
    phone.offline = false;
    const headers = { "Idempotency-Key": "other phone", "X-Made-At": phone.server.now };
    await phone.server.call("PATCH /me", { reminderTime: "09:00" }, { headers });
    await phone.account.sync();
    await phone.open();
    return phone;
}

test("she is told when a later change wins, also after a relaunch", async () => {
    const phone = await overtakenPhone();
    expect(phone.queue()).toMatchObject([{ state: "overtaken", input: { reminderTime: "07:00" } }]);
    expect(phone.account.member.getState().data.user.reminderTime).toBe("09:00");
});

test("a change that gave way can be made again, and then stands", async () => {
    const phone = await overtakenPhone();
    await phone.account.resend(phone.queue()[0]);
    await phone.account.sync();
    expect(phone.server.data.user.reminderTime).toBe("07:00");
    expect(phone.queue()).toEqual([]);
});
