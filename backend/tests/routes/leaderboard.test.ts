import { derivedId } from "@fitness/core/ids";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { leaderboardOf } from "../../domains/leaderboard";
import { addDemoMembers } from "../../stand_in/demo_members";
import { testServer } from "../support/server";
import { logOf, onboarded } from "../support/training";

const server = testServer();
const [MONDAY, NOW] = ["2027-03-08", "2027-03-10T12:00:00.000Z"];

const query = async (text) => (await server.context.db.execute(sql.raw(text))).rows;
const listed = (nickname) => onboarded(server, { nickname, leaderboardOptIn: true });
const board = (her, period = "weekly") => her.ok(`GET /leaderboard?period=${period}`);
const nicknames = async (her, period) => (await board(her, period)).items.map((row) => row.nickname);
const train = (her, startedAt, workout = 0) =>
    her.ok("POST /logs", logOf({ workoutId: derivedId("workout", "strong-start", workout) }, startedAt));

beforeEach(async () => {
    await query("delete from users");
    await server.setClock("2027-03-01T08:00:00Z");
});

test("more points come first, then whoever reached them earlier, and a row names no account", async () => {
    const [late, early, most, idle] = await Promise.all(["late", "early", "most", "idle"].map(listed));
    await server.setClock(NOW);
    await train(late, "2027-03-10T10:00:00Z");
    await train(early, "2027-03-10T09:00:00Z");
    await train(most, "2027-03-10T11:00:00Z");
    await train(most, "2027-03-10T11:30:00Z", 1);

    expect(await board(late)).toEqual({
        items: [
            { rank: 1, nickname: "most", points: 25 },
            { rank: 2, nickname: "early", points: 15 },
            { rank: 3, nickname: "late", points: 15 },
        ],
        me: { rank: 3, points: 15, listed: true },
        endsAt: "2027-03-14T23:59:59.999Z",
    });
    expect((await board(idle)).me).toEqual({ rank: 4, points: 0, listed: false });
});

test("points count in the UTC week in which they were earned, however late they sync", async () => {
    const [sunday, monday] = await Promise.all(["sunday", "monday"].map(listed));
    await server.setClock(NOW);
    await train(sunday, "2027-03-07T23:59:59Z");
    await train(monday, "2027-03-08T00:00:00Z");
    expect(await nicknames(sunday, "weekly")).toEqual(["monday"]);
    expect(await nicknames(sunday, "all")).toEqual(["sunday", "monday"]);
});

test("opting out hides her at once, takes no rank from anyone, and coming back keeps her place", async () => {
    const [first, second] = await Promise.all(["first", "second"].map(listed));
    await server.setClock(NOW);
    for (const her of [first, second]) await train(her, NOW);

    await first.ok("PATCH /me", { leaderboardOptIn: false });
    for (const period of ["weekly", "all"]) {
        expect(await board(second, period)).toMatchObject({
            items: [{ nickname: "second" }],
            me: { rank: 1 },
        });
        expect((await board(first, period)).me).toEqual({ rank: 1, points: 15, listed: false });
    }
    await first.ok("PATCH /me", { leaderboardOptIn: true, nickname: "renamed" });
    expect(await nicknames(second)).toEqual(["renamed", "second"]);
});

test("it needs access and a known period", async () => {
    const her = await listed("her");
    expect((await her.call("GET /leaderboard?period=monthly")).status).toBe(400);
    await her.setEntitlement("expired");
    expect((await her.call("GET /leaderboard")).status).toBe(402);
});

test("demo members have points in the week of each start, and are added once", async () => {
    const her = await listed("her");
    expect((await board(her)).items).toEqual([]);
    await server.setClock(NOW);
    for (const start of ["2027-03-01T08:00:00.000Z", NOW, NOW])
        await addDemoMembers(server.context.db, start);
    expect(await nicknames(her, "weekly")).toHaveLength(11);
    expect(await nicknames(her, "all")).toHaveLength(11);
});

test("on a crowded board with ties, ranks stay exact through earning, opting out and deleting", async () => {
    const crowd = 4_000;
    const model = await listed("model");
    await server.setClock(NOW);
    await query(`insert into users select crowd.* from users model, generate_series(1, ${crowd}) n,
        jsonb_populate_record(model, jsonb_build_object('id', md5(n::text), 'email', n, 'nickname', n,
            'nickname_key', n, 'step_goal', n, 'leaderboard_opt_in', n % 10 > 0)) crowd`);
    await query(`insert into scores (user_id, revision, period, points, reached_at)
        select id, 0, '${MONDAY}', 5 * (step_goal % 7), '${MONDAY}'::timestamptz + step_goal % 3 * interval '1 ms'
        from users where nickname <> 'model'`);

    async function expectExactRanks() {
        const everyone = await query(`select id, nickname, scores.points, leaderboard_opt_in as "optedIn"
            from scores join users on id = user_id order by scores.points desc, reached_at, sort_key`);
        const shown = [];
        for (const [place, { id, nickname, points, optedIn }] of everyone.entries()) {
            const rank = shown.length + 1;
            if (optedIn && points > 0) shown.push({ rank, nickname, points });
            if (place % 331 > 0) continue;
            const { me, items } = await leaderboardOf(server.context, id, "weekly");
            expect(me).toMatchObject({ rank, points });
            if (shown.length > 50) expect(items).toEqual(shown.slice(0, 50));
        }
    }

    await expectExactRanks();

    const changes = [
        (some) => `update scores set points = scores.points + 10 from users where id = user_id and ${some}`,
        (some) => `update users set leaderboard_opt_in = not leaderboard_opt_in where ${some}`,
        (some) => `delete from users where ${some}`,
    ];
    for (const [round, every] of fc
        .sample(fc.integer({ min: 7, max: 40 }), { seed: 8, numRuns: 9 })
        .entries()) {
        await query(changes[round % 3](`step_goal % ${every} = ${round % every}`));
        await expectExactRanks();
    }

    // On a PostgreSQL server these overlap, so scores move while the board is being read.
    await query("update scores set points = points + 5");
    const { id } = await model.ok("GET /me");
    await Promise.all(
        Array.from({ length: 30 }, (_, n) => [
            leaderboardOf(server.context, id, "weekly"),
            query(changes[n % 3](`step_goal % 100 = ${n}`)),
        ]).flat(),
    );
    await expectExactRanks();
});
