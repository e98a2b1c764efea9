import { tablesOf } from "@fitness/core/sync/tables";
import { isReached } from "@fitness/core/points/achievements";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { testServer } from "../../backend/tests/support/server";
import { chanceOf } from "./chance";
import { doingsOf } from "./doings";
import { simulatedPhone } from "./phone";
import { dateIn, recount } from "./recount";

// SEEDS=1-1000 runs that range.
const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.SEEDS ?? "1-4").split("-").map(Number);
const SEEDS = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);

// Both the American and the European clock changes fall within it.
const [FIRST_DAY, START, END] = ["2027-02-20", "2027-02-23T12:00:00.000Z", "2027-05-10T12:00:00.000Z"];
const ZONES = [
    "Europe/London",
    "America/Los_Angeles",
    "Pacific/Auckland",
    "Asia/Kolkata",
    "Pacific/Honolulu",
];

const server = testServer();

// Retries wait for the next thing she does, so that a seed always plays out the same way.
beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

async function newWorld(seed: number) {
    await server.setClock(`${FIRST_DAY}T12:00:00Z`);
    const her = await server.signIn({ status: "active" });
    await her.ok("PATCH /me", { nickname: `seed ${seed}`, timezone: "Europe/London" });
    const world = {
        her,
        userId: her.userId,
        chance: chanceOf(seed),
        now: START,
        faulty: true,
        serverFaults: [],
        recipeIds: [...(await server.context.content.current()).recipes.keys()],
        arrivedLogIds: new Set(),
        facts: {
            firstDay: FIRST_DAY,
            logs: new Map(),
            readings: [],
            stepGoals: [{ date: FIRST_DAY, value: 8000 }],
            weekGoals: [{ date: FIRST_DAY, value: 3 }],
            weights: new Map(),
            favourites: new Set(),
        },
        signIn: () => server.ok("POST /auth/otp/verify", { email: her.email, code: "123456" }),
        async deliver(request) {
            const reply = await server.app.inject(request);
            if (request.url === "/logs" && reply.statusCode === 200) world.arrivedLogIds.add(reply.json().id);
            return reply;
        },
    };
    return world;
}

async function answerQuestions(account, chance) {
    for (const write of account.member.getState().queue.filter(({ state }) => state === "question")) {
        await account.resend(write, { replace: chance.happens(0.5) });
        await account.sync();
    }
}

async function usePhone(world, phone) {
    const { chance } = world;
    if (chance.happens(phone.offline ? 0.25 : 0.1)) phone.offline = !phone.offline;
    if (chance.happens(0.06)) phone.zone = chance.pick(ZONES);
    if (chance.happens(0.1)) phone.expireToken();
    if (chance.happens(0.1)) phone.kill();
    if (chance.happens(0.02)) phone.damageCache();

    const account = await phone.open();
    const inForeground = chance.happens(0.8);
    await phone.survives(async () => {
        if (inForeground) await account.syncInForeground();
        await account.sync();
        const { data, content } = account.member.getState();
        if (!data || content.version === null) return;
        const { route, input, note } = doingsOf(world, phone, data)[
            inForeground ? "inForeground" : "inBackground"
        ]();
        await account.write(route, input);
        note?.();
        await account.sync();
        await answerQuestions(account, chance);
    });
    await account.sync();
}

async function liveMonths(world, phones) {
    const { chance, her } = world;
    let lapsed = false;
    while (world.now < END) {
        const minutes = 1 + chance.below(chance.happens(0.3) ? 60 : 1800);
        world.now = new Date(Date.parse(world.now) + minutes * 60_000).toISOString();
        await server.setClock(world.now);
        if (chance.happens(lapsed ? 0.2 : 0.01))
            await her.setEntitlement((lapsed = !lapsed) ? "expired" : "active");
        await usePhone(world, phones[Number(chance.happens(0.35))]);
    }
    await her.setEntitlement("active");
}

async function settle(world, phones) {
    world.faulty = false;
    const accounts = [];
    for (const phone of [...phones, ...phones, ...phones]) {
        phone.offline = false;
        const account = await phone.open();
        await account.sync();
        await answerQuestions(account, world.chance);
        accounts.push(account);
    }
    return accounts.slice(-phones.length);
}

test.each(SEEDS)("two phones, months of faults, nothing lost or counted twice: seed %i", async (seed) => {
    const world = await newWorld(seed);
    const { her, facts } = world;
    const phones = ["phone", "tablet"].map((name) => simulatedPhone(name, world));
    await liveMonths(world, phones);
    const accounts = await settle(world, phones);
    expect(world.serverFaults).toEqual([]);

    const { head, rows, achievementDefs } = await her.ok("POST /sync", {
        revision: null,
        contentVersion: null,
        writeIds: [],
    });
    for (const account of accounts) {
        const { data, queue } = account.member.getState();
        // Only a plan that the other phone had finished or removed may be set aside.
        const isOvertaken = ({ route, problem }) =>
            /sessions|schedules/.test(route) && /session_done|not_found/.test(problem?.code);
        expect(queue.filter((write) => !isOvertaken(write))).toEqual([]);
        // Which of several equally long old runs a phone keeps does not matter.
        const longestOnly = ({ dayRuns, ...tables }) => ({
            ...tables,
            runs: Object.values(dayRuns)
                .map((run) => run.length)
                .sort(),
        });
        expect({ ...data, tables: longestOnly(data.tables) }).toEqual({
            ...head,
            tables: longestOnly(tablesOf(rows)),
        });
        account.close();
    }

    const year = "from=2027-01-01&to=2027-12-31";
    const calendar = await her.ok(`GET /calendar?${year}`);
    const stored = new Map(calendar.logs.map((log) => [log.id, log]));
    expect(calendar.logs.map(({ id, date }) => id + date).sort()).toEqual(
        [...facts.logs.values()].map(({ id, date }) => id + date).sort(),
    );
    const weights = (await her.ok("GET /body-entries")).items.map(({ date, weightKg }) => [date, weightKg]);
    expect(new Map(weights)).toEqual(facts.weights);
    expect(new Set(rows.favourites.map(({ recipeId }) => recipeId))).toEqual(facts.favourites);

    const logs = [...world.arrivedLogIds].map((id) => ({
        ...facts.logs.get(id),
        sessionId: stored.get(id).sessionId,
    }));
    const expected = recount({ ...facts, logs }, dateIn(head.user.timezone, world.now));
    const rewards = rows.achievements.reduce((sum, badge) => sum + badge.rewardPoints, 0);
    const summary = await her.ok("GET /me/summary");
    expect({
        points: summary.points - rewards,
        workouts: head.totals.workouts,
        goalDays: calendar.days.filter((day) => day.goalMet).map((day) => day.date),
        streak: summary.streak,
    }).toEqual(expected);

    const events = (await her.ok(`GET /points?${year}`)).items;
    expect(events.reduce((sum, event) => sum + event.amount, 0)).toBe(summary.points);
    const due = achievementDefs.filter((badge) => isReached(badge, head.totals)).map((badge) => badge.id);
    expect(rows.achievements.map((badge) => badge.achievementId)).toEqual(expect.arrayContaining(due));
    expect(logs.length).toBeGreaterThan(5);
});
