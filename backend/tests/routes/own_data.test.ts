import { derivedId } from "@fitness/core/ids";
import { getTableName, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { exportMember } from "../../domains/own_data/export";
import { EXPORTED_TABLES } from "../../domains/own_data/exported_tables";
import { mailedCodes } from "../../domains/sign_in/mailed_codes";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom } from "../support/training";
import { formWith, picture } from "../support/uploads";

const server = testServer();
const NOW = "2027-03-01T12:00:00.000Z";
beforeAll(() => server.setClock(NOW));

/** Every other table must have a user_id that cascades. That is what gets it deleted. */
const WITHOUT_USER_ID = {
    content: [
        "achievement_defs",
        "articles",
        "content_version",
        "deleted_exercises",
        "editorial_collections",
        "exercises",
        "programs",
        "recipes",
        "released_workouts",
        "starter_items",
        "workouts",
    ],
    namingNobody: ["deleted_accounts", "passkey_challenges"],
    deletedByName: ["users", "sign_in_codes"],
};

/** Worked out from her other rows, or kept only to settle syncs. They are deleted with her, and not exported. */
const BOOKKEEPING = ["applied_writes", "day_runs", "last_changes", "removals", "scores", "week_runs"];

const query = async (statement) => (await server.context.db.execute(statement)).rows;
const exportNameOf = (table: string) =>
    Object.keys(EXPORTED_TABLES).find((name) => getTableName(EXPORTED_TABLES[name]) === table);

const tables = () =>
    query(`select relname::text as name,
               exists (select 1 from pg_attribute where attrelid = t.oid and attname = 'user_id') as "hasUserId",
               exists (select 1 from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
                       where conrelid = t.oid and attname = 'user_id'
                           and confrelid = 'users'::regclass and confdeltype = 'c') as cascades
           from pg_class t where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace`);

/** How many rows of each table name her, in any column. */
async function rowsNaming({ userId, email }) {
    const counts = {};
    for (const { name } of await tables()) {
        const [{ count }] = await query(
            sql`select count(*)::int from ${sql.identifier(name)} t
                where strpos(t::text, ${userId}) > 0 or strpos(t::text, ${email}) > 0`,
        );
        if (count > 0) counts[name] = count;
    }
    return counts;
}

async function upload(her) {
    return (await her.ok("POST /media", formWith(await picture(30, 40).jpeg().toBuffer()))).mediaId;
}

async function memberWithHistory() {
    const her = await onboarded(server, { leaderboardOptIn: true, startWeightKg: 62.5 });
    const { sessions } = await her.ok("POST /schedules", scheduleFrom("2027-03-01"));
    await her.ok("POST /logs", logOf(sessions[0], NOW), { "idempotency-key": randomUUID() });
    await her.ok("PUT /activity", { days: [{ date: "2027-03-01", steps: 9000, source: "health" }] });
    await her.ok("PUT /body-entries/2027-02-01", { waistCm: 70, note: 'Said "hi"\n' });
    await her.ok("POST /collections", { id: randomUUID(), title: "Lunches" });
    // The second was uploaded and never added to her timeline.
    const mediaIds = [await upload(her), await upload(her)];
    await her.ok("POST /photos", {
        id: randomUUID(),
        date: "2027-03-01",
        pose: "side",
        mediaId: mediaIds[0],
    });
    return { ...her, mediaIds, paths: mediaIds.map(server.context.media.pathOf) };
}

async function withOneSet(rest = {}) {
    const her = await onboarded(server);
    const sets = [{ exerciseId: derivedId("exercise", "goblet-squat"), reps: 8, weightKg: 10 }];
    await her.ok(
        "POST /logs",
        logOf({ workoutId: derivedId("workout", "strong-start", 0) }, NOW, { sets, ...rest }),
    );
    return her;
}

test("no table is left out of deletion or export", async () => {
    const all = await tables();
    const names = (list) => list.map(({ name }) => name).sort();
    expect(names(all.filter(({ hasUserId }) => !hasUserId))).toEqual(
        Object.values(WITHOUT_USER_ID).flat().sort(),
    );
    const hers = all.filter(({ hasUserId }) => hasUserId);
    expect(names(hers.filter(({ cascades }) => !cascades))).toEqual([]);
    const exported = await (await server.signIn()).ok("GET /me/export");
    expect(names(hers).filter((name) => !Array.isArray(exported[exportNameOf(name)]))).toEqual(BOOKKEEPING);
});

describe("export", () => {
    test("holds every row and photo of a lapsed member, and nothing of another's", async () => {
        const [her, other] = [await memberWithHistory(), await memberWithHistory()];
        await her.setEntitlement("expired");
        const exported = await her.ok("GET /me/export");

        const { users: _, ...counts } = await rowsNaming(her);
        for (const [name, count] of Object.entries(counts).filter(([table]) => !BOOKKEEPING.includes(table)))
            expect(exported[exportNameOf(name)], name).toHaveLength(count);
        expect(exported.user).toMatchObject({ id: her.userId, email: her.email, stepGoal: 8000 });
        expect(exported.workoutLogs).toMatchObject([{ startedAt: NOW, pointsAwarded: 10 }]);
        expect(exported.bodyEntries).toMatchObject([
            { date: "2027-02-01", waistCm: 70, note: 'Said "hi"' },
            { date: "2027-03-01", weightKg: 62.5 },
        ]);
        expect(new Map(exported.files.map(({ mediaId, base64 }) => [mediaId, base64]))).toEqual(
            new Map(her.mediaIds.map((id, place) => [id, readFileSync(her.paths[place], "base64")])),
        );
        for (const id of [other.userId, ...other.mediaIds])
            expect(JSON.stringify(exported)).not.toContain(id);
    });

    test("names her exercises and recipes", async () => {
        const her = await withOneSet();
        const [recipe] = (await her.ok("GET /recipes")).items;
        const { id } = await her.ok("POST /collections", { id: randomUUID(), title: "Lunches" });
        for (const list of ["/favourites", `/collections/${id}/recipes`])
            await her.ok(`PUT ${list}/${recipe.id}`, { saved: true });
        expect(await her.ok("GET /me/export")).toMatchObject({
            exerciseLogs: [{ name: "Goblet squat" }],
            favourites: [{ title: recipe.title }],
            collections: [{ recipeTitles: [recipe.title] }],
        });
    });

    test("names both exercises of a standing swap", async () => {
        const her = await withOneSet();
        const [squat, sumoSquat] = ["squat", "sumo-squat"].map((slug) => derivedId("exercise", slug));
        await her.ok(`PUT /swaps/${squat}`, { replacementId: sumoSquat });
        expect((await her.ok("GET /me/export")).standingSwaps).toMatchObject([
            { name: "Squat", replacementName: "Sumo squat" },
        ]);
    });

    test("of her sets has a row for each, in her units", async () => {
        const her = await withOneSet({ feeling: "right" });
        await her.ok("PATCH /me", { unitSystem: "imperial" });
        expect((await her.ok("GET /me/export/sets")).toString().split("\r\n")).toEqual([
            '\ufeff"Date","Workout","Exercise","In place of","Set","Reps","Weight (lb)","Seconds","Felt","Note"',
            '"2027-03-01","Legs and glutes","Goblet squat",,1,8,22.05,,"right",',
            "",
        ]);
    });

    test.each([
        ["=1+1", `"'=1+1"`],
        ["+44 20", `"'+44 20"`],
        ["-2 kg", `"'-2 kg"`],
        ["@home", `"'@home"`],
        ['Said "no";=A1,\nthen yes', '"Said ""no"";=A1,\nthen yes"'],
    ])("of her sets keeps the note %j as text", async (note, cell) => {
        const her = await withOneSet({ note });
        expect((await her.ok("GET /me/export/sets")).toString()).toContain(`,${cell}\r\n`);
    });

    test("lists her sign-ins and subscriptions without their secrets", async () => {
        const her = await server.signIn();
        await query(
            sql`insert into subscriptions (store, id, replaces, user_id, had_trial, term)
             values ('google', 'purchase-token', 'older-purchase-token', ${her.userId}, true, '{}')`,
        );
        const exported = await her.ok("GET /me/export");
        const [{ token_hash }] = await query(
            sql`select token_hash from sign_ins where user_id = ${her.userId}`,
        );
        expect(exported.signIns).toHaveLength(1);
        expect(JSON.stringify(exported)).not.toContain(token_hash);
        expect(exported.subscriptions).toMatchObject([{ store: "google", hadTrial: true }]);
        expect(JSON.stringify(exported)).not.toContain("purchase-token");
    });

    test("reads photos only as they are taken, and survives one deleted meanwhile", async () => {
        const her = await memberWithHistory();
        const stream = await exportMember(server.context, her.userId);
        await server.context.media.remove(her.mediaIds[1]);
        const { files } = JSON.parse(Buffer.concat(await stream.toArray()).toString());
        expect(files.filter(({ base64 }) => base64 === null)).toMatchObject([{ mediaId: her.mediaIds[1] }]);
    });
});

describe("deletion", () => {
    test("leaves no row, file, code or sign-in of a lapsed member, and all of another's", async () => {
        const [her, other] = [await memberWithHistory(), await memberWithHistory()];
        await her.setEntitlement("expired");
        const mail = { send: async () => {} };
        for (const { email } of [her, other]) await mailedCodes.send({ ...server.context, mail }, email);
        const othersRows = await rowsNaming(other);

        await her.ok("DELETE /me");
        expect(await rowsNaming(her)).toEqual({});
        expect(await rowsNaming(other)).toEqual(othersRows);
        expect([...her.paths, ...other.paths].map(existsSync)).toEqual([false, false, true, true]);
        expect(await query("select 1 from sign_in_codes")).toHaveLength(1);
        expect((await server.call("POST /auth/refresh", { refreshToken: her.refreshToken })).status).toBe(
            401,
        );
        for (const line of ["GET /me", "GET /me/export", "GET /body-entries"])
            expect((await her.call(line)).status, line).toBe(401);
    });

    const wasDeleted = async (userId) => (await server.ok("POST /auth/was-deleted", { userId })).deleted;

    test("is told to a phone that asks, with no sign-in", async () => {
        const her = await server.signIn();
        expect(await wasDeleted(her.userId)).toBe(false);
        await her.ok("DELETE /me");
        expect(await wasDeleted(her.userId)).toBe(true);
    });

    test("is not claimed of an account that a restored backup merely lacks", async () => {
        expect(await wasDeleted(randomUUID())).toBe(false);
    });

    test("takes her off the leaderboard at once", async () => {
        const [her, other] = [await memberWithHistory(), await memberWithHistory()];
        const { nickname } = await her.ok("GET /me");
        const before = await other.ok("GET /leaderboard?period=all");
        await her.ok("DELETE /me");
        const after = await other.ok("GET /leaderboard?period=all");
        const lists = ({ items }) => items.some((row) => row.nickname === nickname);
        expect([lists(before), lists(after), after.items.length]).toEqual([
            true,
            false,
            before.items.length - 1,
        ]);
    });

    test("frees her address and nickname, and a repeat spares the new account", async () => {
        const her = await onboarded(server, { nickname: "Leaver", startWeightKg: 60 });
        await her.ok("DELETE /me");
        const again = await server.signIn({ email: her.email });
        await again.ok("PATCH /me", { nickname: "Leaver" });
        await her.ok("DELETE /me");
        expect(await again.ok("GET /body-entries")).toEqual({ items: [] });
    });

    test("that fails on a file can be tried again", async () => {
        const her = await memberWithHistory();
        vi.spyOn(server.context.media, "remove").mockRejectedValueOnce(new Error("The disk is away"));
        const logged = await server.errorsLoggedBy(async () =>
            expect((await her.call("DELETE /me")).status).toBe(500),
        );
        expect(logged).toEqual(["fault"]);
        await her.ok("DELETE /me");
        expect(her.paths.map(existsSync)).toEqual([false, false]);
    });
});
