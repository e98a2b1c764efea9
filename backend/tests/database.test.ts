import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { jsonFields, jsonList, tableFromJson } from "../database/json";
import { prepared } from "../database/prepared";
import { contentVersion } from "../models/content_version";
import { starterItems } from "../models/starter_items";
import { workoutLogs } from "../models/workout_logs";
import { openTestDatabase } from "./support/database";

const db = await openTestDatabase();
afterAll(() => db.close());

test("a transaction that throws keeps nothing", async () => {
    const failing = db.transaction(async (tx) => {
        await tx.insert(starterItems).values({ id: crypto.randomUUID() });
        throw new Error("no");
    });
    await expect(failing).rejects.toThrow("no");
    expect(await db.$count(starterItems)).toBe(0);
});

test("a list goes in and comes out the same on both drivers, with its times in UTC", async () => {
    const { date, startedAt, title, sessionId } = workoutLogs;
    const columns = { date, startedAt, title, sessionId };
    const row = { date: "2027-01-06", title: 'a,"b"', sessionId: null };
    const echo = prepared((tx) => {
        const fields = sql`date, "startedAt" as started_at, title, "sessionId" as session_id`;
        const given = sql`(select ${fields} from ${tableFromJson(sql`${sql.placeholder("rows")}::text::json`, columns)}) logs`;
        return tx
            .select({ list: jsonList(tx.select(jsonFields(columns)).from(given)) })
            .from(sql`(select) one`);
    });
    const rows = JSON.stringify([{ ...row, startedAt: "2027-01-06T12:00:00.120+02:00" }]);
    expect(await echo(db).execute({ rows })).toEqual([
        { list: [{ ...row, startedAt: "2027-01-06T10:00:00.120Z" }] },
    ]);
});

test("a prepared update marks the row with the time of each run", async () => {
    const touch = prepared((tx) => tx.update(contentVersion).set({ version: 1 }).returning())(db);
    await db.insert(contentVersion).values({ version: 1 });
    await db.execute(sql`select pg_sleep(0.01)`);
    const [inserted] = await db.select().from(contentVersion);
    const [touched] = await touch.execute();
    expect(Date.parse(touched.modifiedAt)).toBeGreaterThan(Date.parse(inserted.modifiedAt));
});

test("every user_id column goes with its account", async () => {
    const text = `select attrelid::regclass::text as name from pg_attribute join pg_class on pg_class.oid = attrelid
        where attname = 'user_id' and relkind = 'r' and relnamespace = 'public'::regnamespace and not exists (
            select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confdeltype = 'c')`;
    expect((await db.execute(text)).rows).toEqual([]);
});
