import { NO_METRICS } from "@fitness/core/body/writes";
import { derivedId } from "@fitness/core/ids";
import { MAX_SETS_A_DAY } from "@fitness/core/limits";
import { addDays } from "@fitness/core/time/dates";
import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import {
    ALLOWANCES,
    MAX_LOGS_BEFORE_FIRST_DAY,
    MAX_SETS_ON_UNUSUAL_DAYS,
    MAX_TAKE_BACKS_A_DAY,
    USUAL_SETS_A_DAY,
} from "../../domains/member/allowances";
import { LAST_CHANGES_KEPT, MAX_REVISIONS_BEHIND, WRITE_KEYS_KEPT } from "../../domains/member/pruning";
import { MAX_SIGN_INS, startSignIn } from "../../domains/sign_in/refresh_tokens";
import { appliedWrites } from "../../models/applied_writes";
import { lastChanges } from "../../models/last_changes";
import { removals } from "../../models/removals";
import { signIns } from "../../models/sign_ins";
import { users } from "../../models/users";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom } from "../support/training";

const server = testServer();
const [TODAY, NOW] = ["2027-03-01", "2027-03-01T08:00:00.000Z"];
beforeEach(() => server.setClock(NOW));

const steps = (count, ...dates) => ({
    days: dates.map((date) => ({ date, steps: count, source: "health" })),
});
const weighIn = (her, date) =>
    her.call(`PUT /body-entries/${date}`, { ...NO_METRICS, weightKg: 60, overwrite: true });
const rowsOf = (model, her) => server.context.db.$count(model, eq(model.userId, her.userId));

/** Adds copies of one of her rows, each with `column` set to the SQL expression `value` of the copy's number `n`. */
function copyRow(her, table, copies, column, value) {
    return server.context.db.execute(
        sql.raw(`insert into ${table}
            select (jsonb_populate_record(one, jsonb_build_object('${column}', ${value}))).*
            from (select * from ${table} where user_id = '${her.userId}' limit 1) as found,
                jsonb_populate_record(null::${table}, to_jsonb(found)) as one, generate_series(1, ${copies}) as n`),
    );
}

test("nothing is earned before sign-up, whatever time a write claims", async () => {
    const her = await server.signIn({ status: "active" });
    const tenYearsBack = { "x-made-at": "2017-03-01T08:00:00.000Z" };
    const { firstDay } = await her.ok("PATCH /me", { nickname: "time traveller" }, tenYearsBack);
    await her.ok("PUT /activity", steps(9000, "2017-03-01", "2027-02-27", "2027-02-28"), tenYearsBack);
    const [session] = (await her.ok("POST /schedules", scheduleFrom(TODAY))).sessions;
    const log = await her.ok("POST /logs", logOf(session, "2020-05-05T08:00:00.000Z"), tenYearsBack);

    expect(firstDay).toBe(TODAY);
    expect(log).toMatchObject({ date: "2020-05-05", pointsAwarded: 0 });
    expect(await her.ok("GET /me/summary")).toMatchObject({ points: 0, streak: { longest: 0 } });
    expect((await her.ok("GET /calendar?from=2017-01-01&to=2017-12-31")).days).toEqual([]);
});

test.each([
    ["2027-04-07T08:00:00.000Z", 200],
    ["2027-04-07T08:00:00.001Z", 402],
])("work from a trial that ended on 8 March, sent at %s, gets %i", async (sentAt, status) => {
    const her = await onboarded(server);
    const [session] = (await her.ok("POST /schedules", scheduleFrom(TODAY))).sessions;
    await her.setEntitlement("trial", "2027-03-08T08:00:00.000Z");
    await server.setClock(sentAt);
    const inTrial = "2027-03-02T08:00:00.000Z";
    expect((await her.call("POST /logs", logOf(session, inTrial))).status).toBe(status);
    expect((await her.call("PUT /activity", steps(9000, TODAY), { "x-made-at": inTrial })).status).toBe(
        status,
    );
    const photo = await her.call("POST /media?purpose=photo", undefined, { "x-made-at": inTrial });
    expect(photo.status === 402).toBe(status === 402);
});

test("the 30 days run from the end of her access, not of the month that she paid for", async () => {
    const her = await onboarded(server);
    await server.setClock("2027-03-10T08:00:00.000Z");
    await her.setEntitlement("active", "2027-06-01T08:00:00.000Z");
    await server.setClock("2027-06-20T08:00:00.000Z");
    expect((await her.call("PUT /activity", steps(9000, TODAY), { "x-made-at": NOW })).status).toBe(200);
});

test("a day's goal can be lost only so many times", async () => {
    const her = await onboarded(server);
    for (const count of [9000, 100, 9000]) await her.ok("PUT /activity", steps(count, TODAY));
    await server.context.db.execute(sql`update points_events set amount = -5 where user_id = ${her.userId}`);
    await copyRow(her, "points_events", MAX_TAKE_BACKS_A_DAY, "id", "gen_random_uuid()");
    const { status, body } = await her.call("PUT /activity", steps(100, TODAY));
    expect({ status, code: body.error.code }).toEqual({ status: 422, code: "too_many_corrections" });
});

test("at the limit of body entries she can change one, and cannot add one", async () => {
    const her = await onboarded(server);
    await weighIn(her, TODAY);
    await copyRow(her, "body_entries", ALLOWANCES.bodyEntries.max - 1, "date", `date '${TODAY}' - 1 - n`);
    expect((await weighIn(her, TODAY)).status).toBe(200);
    expect((await weighIn(her, addDays(TODAY, -1))).body.error).toMatchObject({
        code: "account_full",
        message: "An account holds up to 10,000 body entries.",
    });
});

test.each(["schedules", "sessions"])("a program is refused once her %s are at their limit", async (table) => {
    const her = await onboarded(server);
    await her.ok("POST /schedules", scheduleFrom(TODAY));
    await copyRow(her, table, ALLOWANCES[table].max, "id", "gen_random_uuid()");
    await server.setClock("2027-06-01T08:00:00.000Z");
    expect((await her.call("POST /schedules", scheduleFrom("2027-06-01"))).body.error.code).toBe(
        "account_full",
    );
});

test("logs from before her first day have a limit, which leaves today's alone", async () => {
    const her = await onboarded(server);
    const [session] = (await her.ok("POST /schedules", scheduleFrom(TODAY))).sessions;
    await her.ok("POST /logs", logOf(session, "2020-01-01T08:00:00.000Z"));
    await copyRow(her, "workout_logs", MAX_LOGS_BEFORE_FIRST_DAY, "id", "gen_random_uuid()");
    expect((await her.call("POST /logs", logOf(session, "2019-01-01T08:00:00.000Z"))).status).toBe(422);
    expect((await her.call("POST /logs", logOf(session, NOW))).status).toBe(200);
});

describe("once her unusual days hold all the sets that they may", () => {
    const squats = (count) => ({
        sets: Array(count).fill({ exerciseId: derivedId("exercise", "squat"), reps: 10 }),
    });
    let her, logOn, fullLog;

    beforeEach(async () => {
        her = await onboarded(server);
        const [session] = (await her.ok("POST /schedules", scheduleFrom(TODAY))).sessions;
        await server.setClock("2027-03-20T08:00:00.000Z");
        logOn = (date, count) =>
            her.call("POST /logs", logOf(session, `${date}T07:00:00.000Z`, squats(count)));
        for (let day = -5; day < MAX_SETS_ON_UNUSUAL_DAYS / MAX_SETS_A_DAY - 5; day++)
            fullLog = (await logOn(addDays(TODAY, day), MAX_SETS_A_DAY)).body;
    });

    test.each([
        ["2027-03-20", USUAL_SETS_A_DAY, 200],
        ["2027-03-20", USUAL_SETS_A_DAY + 1, 422],
        ["2020-01-01", 1, 422],
    ])("a log on %s of %i sets gets %i", async (date, count, status) => {
        expect((await logOn(date, count)).status).toBe(status);
    });

    test("a correction cannot add the sets that a new log could not", async () => {
        const { id } = (await logOn("2020-01-01", 0)).body;
        expect((await her.call(`PATCH /logs/${id}`, squats(1))).body.error.code).toBe("account_full");
    });

    test("a correction that takes sets away makes room", async () => {
        await her.ok(`PATCH /logs/${fullLog.id}`, squats(MAX_SETS_A_DAY - 1));
        expect((await logOn("2020-01-01", 1)).status).toBe(200);
    });
});

test("only the newest write keys, last changes and removals are kept", async () => {
    const her = await onboarded(server);
    await weighIn(her, TODAY);
    await her.ok(`DELETE /body-entries/${TODAY}`, undefined, { "idempotency-key": randomUUID() });
    await copyRow(her, "applied_writes", WRITE_KEYS_KEPT + 5, "id", "gen_random_uuid()");
    await copyRow(her, "last_changes", LAST_CHANGES_KEPT + 5, "subject", "n::text");
    await server.context.db
        .update(users)
        .set({ revision: 2 * MAX_REVISIONS_BEHIND - 2 })
        .where(eq(users.id, her.userId));
    await weighIn(her, "2027-02-01");
    const key = randomUUID();
    await her.ok("DELETE /body-entries/2027-02-01", undefined, { "idempotency-key": key });

    expect(await rowsOf(appliedWrites, her)).toBe(WRITE_KEYS_KEPT);
    expect(await rowsOf(lastChanges, her)).toBe(LAST_CHANGES_KEPT);
    expect(await rowsOf(removals, her)).toBe(1);
    const sync = { revision: MAX_REVISIONS_BEHIND, contentVersion: null, writeIds: [key] };
    expect(await her.ok("POST /sync", sync)).toMatchObject({
        applied: [key],
        removals: [{ key: "2027-02-01" }],
    });
});

test("one sign-in too many ends the one unused for longest", async () => {
    const her = await server.signIn();
    for (let count = 0; count < MAX_SIGN_INS; count++) await startSignIn(server.context, her.userId);
    expect(await rowsOf(signIns, her)).toBe(MAX_SIGN_INS);
    expect((await server.call("POST /auth/refresh", { refreshToken: her.refreshToken })).status).toBe(401);
});
