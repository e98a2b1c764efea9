import { afterAll, expect, test } from "vitest";
import { starterItems } from "../models/starter_items";
import { openTestDatabase } from "./support/database";

const db = await openTestDatabase();
afterAll(() => db.close());

test("raw statements give the same types on both drivers", async () => {
    const text = `select $1::date as day, $2::timestamptz as at, count(*) as count, sum(1.5) as sum, $3::jsonb as json, $4::text[] as list`;
    const params = ["2027-01-06", "2027-01-06T12:00:00.120+02:00", JSON.stringify([{ a: 1 }]), ["a,b"]];
    expect(await db.transaction((tx) => tx.run({ name: "types", text }, params))).toEqual([
        {
            day: "2027-01-06",
            at: "2027-01-06T10:00:00.120Z",
            count: 1,
            sum: 1.5,
            json: [{ a: 1 }],
            list: ["a,b"],
        },
    ]);
});

test("a transaction that throws keeps nothing, raw or built", async () => {
    const failing = db.transaction(async (tx) => {
        await tx.insert(starterItems).values({ id: crypto.randomUUID() });
        await tx.run({ name: "add", text: "insert into starter_items (id) values (gen_random_uuid())" });
        throw new Error("no");
    });
    await expect(failing).rejects.toThrow("no");
    expect(await db.$count(starterItems)).toBe(0);
});

test("every user_id column goes with its account", async () => {
    const text = `select attrelid::regclass::text as name from pg_attribute join pg_class on pg_class.oid = attrelid
        where attname = 'user_id' and relkind = 'r' and relnamespace = 'public'::regnamespace and not exists (
            select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confdeltype = 'c')`;
    expect(await db.run({ name: "strays", text })).toEqual([]);
});
