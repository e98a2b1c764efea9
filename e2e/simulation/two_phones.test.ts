import { tablesOf } from "@fitness/core/sync/tables";
import { isReached } from "@fitness/core/points/achievements";
import { afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { testServer } from "../../backend/tests/support/server";
import { changeClock } from "./clocks";
import { doingsOf } from "./doings";
import { dropUnusedContent, EDITS, PROGRAM_IDS } from "./editor";
import { simulatedPhone } from "./phone";
import { replayPlan } from "./plan";
import { dateIn, recount } from "./recount";
import { END, newWorld } from "./world";

// SEEDS=1-1000 runs that range.
const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.SEEDS ?? "1-4").split("-").map(Number);
const SEEDS = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);

const ZONES = [
    "Europe/London",
    "America/Los_Angeles",
    "Pacific/Auckland",
    "Asia/Kolkata",
    "Pacific/Honolulu",
];

const server = testServer();
beforeAll(() => dropUnusedContent(server));

// Retries wait for the next thing she does, so that a seed always plays out the same way.
beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

// The app warns of each fault that the phones inject, which would bury a real warning.
const { warn } = console;
vi.spyOn(console, "warn").mockImplementation((problem) => {
    if (!["killed", "full"].includes(problem?.message)) warn(problem);
});

async function answerQuestions({ chance, facts }, account) {
    for (const write of account.member.getState().queue.filter(({ state }) => state === "question")) {
        if (chance.happens(0.15)) {
            facts.discarded.add(write.input.id);
            await account.discard(write);
        } else await account.resend(write, { replace: chance.happens(0.5) });
        await account.sync();
    }
}

/** Whatever became of its cache, a phone that shows her data has every recent workout that she did on it. */
function expectOwnWorkouts({ facts }, phone, account) {
    const { data, snapshot, queue } = account.member.getState();
    if (!data) return;
    const lost = [...facts.logs.values()]
        .filter((log) => log.phone === phone.name && log.date >= snapshot.horizon)
        .filter(({ id }) => !facts.deletedLogs.has(id))
        .filter(({ id }) => !data.tables.logs[id] && !queue.some(({ input }) => input.id === id));
    expect(lost).toEqual([]);
}

async function usePhone(world, phone) {
    const { chance } = world;
    world.visits.add(world.now);
    if (chance.happens(0.15)) await changeClock(world, phone);
    if (chance.happens(phone.offline ? 0.25 : 0.1)) phone.offline = !phone.offline;
    if (chance.happens(0.06)) phone.zone = chance.pick(ZONES);
    if (chance.happens(0.1)) phone.expireToken();
    if (chance.happens(0.1)) phone.kill();
    if (chance.happens(0.02)) phone.damageCache();
    if (chance.happens(phone.cacheFails ? 0.3 : 0.05)) phone.cacheFails = !phone.cacheFails;

    const account = await phone.open();
    expectOwnWorkouts(world, phone, account);
    const inForeground = chance.happens(0.8);
    await phone.survives(async () => {
        if (inForeground) await account.syncInForeground();
        await account.sync();
        if (inForeground && chance.happens(0.3)) await account.fetchWholeCatalogue();
        const { data, content } = account.member.getState();
        if (!data || content.version === null) return;
        const { route, input, note } = doingsOf(world, phone, data, content, account.clock.now())[
            inForeground ? "inForeground" : "inBackground"
        ]();
        await account.write(route, input);
        note?.();
        await account.sync();
        // Offline this fails, and changes nothing.
        if (chance.happens(0.04))
            await Promise.allSettled([account.call("PATCH /me", { weekStartsOn: chance.pick([1, 6, 7]) })]);
        if (chance.happens(0.5)) await answerQuestions(world, account);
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
        if (chance.happens(0.07))
            await world.editor.edit(
                chance.pick(PROGRAM_IDS),
                chance.pick([...Object.values(EDITS), EDITS.restore]),
            );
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
        // An answer can let through another schedule, which asks in its turn.
        while (account.member.getState().queue.some(({ state }) => state === "question"))
            await answerQuestions(world, account);
        accounts.push(account);
    }
    return accounts.slice(-phones.length);
}

test.each(SEEDS)("two phones, months of faults, nothing lost or counted twice: seed %i", async (seed) => {
    const world = await newWorld(server, seed);
    const { her, facts } = world;
    const phones = ["phone", "tablet"].map((name) => simulatedPhone(name, world));
    await liveMonths(world, phones);
    const accounts = await settle(world, phones);
    expect(world.serverFaults).toEqual([]);
    expect(world.arrivals.filter(({ madeAt }) => !world.visits.has(madeAt))).toEqual([]);
    const plan = replayPlan(world.arrivals, facts);
    expect(world.arrivals).toEqual(
        world.arrivals.map((write, place) => ({ ...write, code: plan.codes[place] })),
    );

    const { head, rows, achievementDefs } = await her.ok("POST /sync", {
        revision: null,
        contentVersion: null,
        writeIds: [],
    });
    for (const account of accounts) {
        const { data, queue } = account.member.getState();
        const wasRefused = ({ id, state }) =>
            state === "refused" && world.arrivals.some(({ key, code }) => key === id && code);
        const cameAfterALaterOne = ({ state, route, madeAt }) => {
            const place = world.arrivals.findLastIndex(
                (write) => write.madeAt === madeAt && write.route.split("/")[1] === route.split("/")[1],
            );
            return (
                state === "overtaken" &&
                world.arrivals.slice(0, Math.max(0, place)).some((write) => write.madeAt > madeAt)
            );
        };
        expect(queue.filter((write) => !wasRefused(write) && !cameAfterALaterOne(write))).toEqual([]);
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
    const byId = (rows, fields) => new Map(rows.map((row) => [row.id, fields(row)]));
    const asPlanned = ({ workoutId, date, status }) => ({
        workoutId,
        date,
        status: status.replace("missed", "planned"),
    });
    expect(byId(calendar.sessions, asPlanned)).toEqual(byId(plan.sessions, asPlanned));
    expect(byId(calendar.outsideWorkouts, ({ date }) => date)).toEqual(plan.outsideDates);
    const asLogged = ({ sessionId, date, note, sets }) => ({ sessionId, date, note, sets });
    const stored = [];
    for (const { id } of calendar.logs) stored.push(await her.ok(`GET /logs/${id}`));
    expect(byId(stored, asLogged)).toEqual(byId(plan.logs, asLogged));
    expect(stored.map(({ id }) => id).sort()).toEqual(
        [...facts.logs.keys()].filter((id) => !facts.deletedLogs.has(id)).sort(),
    );
    expect(new Map(rows.standingSwaps.map((swap) => [swap.exerciseId, swap.replacementId]))).toEqual(
        facts.swaps,
    );
    const weights = (await her.ok("GET /body-entries")).items.map(({ date, weightKg }) => [date, weightKg]);
    expect(new Map(weights)).toEqual(facts.weights);
    expect(new Set(rows.favourites.map(({ recipeId }) => recipeId))).toEqual(facts.favourites);

    const { logs, outsideDates } = plan;
    const expected = recount({ ...facts, logs, outsideDates }, dateIn(head.user.timezone, world.now));
    const rewards = rows.achievements.reduce((sum, badge) => sum + badge.rewardPoints, 0);
    const summary = await her.ok("GET /me/summary");
    expect({
        points: summary.points - rewards,
        workouts: head.totals.workouts,
        outsideDays: head.totals.outsideDays,
        goalDays: calendar.days.filter((day) => day.goalMet).map((day) => day.date),
        streak: summary.streak,
    }).toEqual(expected);

    const events = (await her.ok(`GET /points?${year}`)).items;
    expect(events.reduce((sum, event) => sum + event.amount, 0)).toBe(summary.points);
    const due = achievementDefs.filter((badge) => isReached(badge, head.totals)).map((badge) => badge.id);
    expect(rows.achievements.map((badge) => badge.achievementId)).toEqual(expect.arrayContaining(due));
    expect(facts.logs.size).toBeGreaterThan(5);
});
