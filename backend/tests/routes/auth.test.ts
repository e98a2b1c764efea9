import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, instantOf } from "@fitness/core/time/instants";
import { eq } from "drizzle-orm";
import { afterEach, expect, test, vi } from "vitest";
import { deleteExpiredSignIns } from "../../domains/sign_in/expired";
import { signIns } from "../../models/sign_ins";
import { testServer } from "../support/server";

const server = testServer();
const refresh = ({ refreshToken }) => server.call("POST /auth/refresh", { refreshToken });
const passes = (ms) => vi.spyOn(Date, "now").mockReturnValue(Date.now() + ms);

afterEach(() => vi.restoreAllMocks());

test("one address is one account, however it is typed and however many sign in at once", async () => {
    const typed = ["ada@example.com", " Ada@Example.com ", "ADA@EXAMPLE.COM"];
    const all = await Promise.all([...typed, ...typed, ...typed].map((email) => server.signIn({ email })));
    expect(new Set(all.map((her) => her.userId)).size).toBe(1);
});

test("the stand-in takes 123456, with spaces too, and no other code", async () => {
    const tries = async (code) =>
        (await server.call("POST /auth/otp/verify", { email: "a@example.com", code })).status;
    expect([await tries("123 456"), await tries("654321")]).toEqual([200, 401]);
});

test("a token lasts 15 minutes of real time, wherever the rules' clock stands", async () => {
    const her = await server.signIn({ status: "active" });
    await server.setClock("2090-01-01T00:00:00Z");
    passes(14 * 60_000);
    expect((await her.call("GET /programs")).status).toBe(200);
    passes(2 * 60_000);
    expect((await her.call("GET /programs")).status).toBe(401);
    await server.setClock(null);
});

test("a refresh whose reply was lost can be repeated days later, but an older token is refused", async () => {
    const first = await server.signIn();
    const lost = (await refresh(first)).body;
    expect(lost.refreshToken).not.toBe(first.refreshToken);
    passes(9 * DAY_MS);
    const second = (await refresh(first)).body;
    expect(second).toMatchObject({ refreshToken: lost.refreshToken, userId: first.userId });
    const third = (await refresh(second)).body;
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
});

test("refreshes sent at once all give the same working token", async () => {
    const her = await server.signIn();
    const replies = await Promise.all(Array.from({ length: 8 }, () => refresh(her)));
    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(replies[0].body)).status).toBe(200);
});

test("signing out ends that phone's sign-in only, even after a lost refresh", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    const lost = (await refresh(phone)).body;
    await server.ok("POST /auth/sign-out", { refreshToken: phone.refreshToken });
    const statuses = await Promise.all(
        [phone, lost, tablet].map(async (held) => (await refresh(held)).status),
    );
    expect(statuses).toEqual([401, 401, 200]);
});

test("a sign-in is stored hashed, ends after 180 unused days, and is then cleared away", async () => {
    const { db } = server.context;
    const her = await server.signIn();
    const stored = () => db.select().from(signIns).where(eq(signIns.userId, her.userId));
    const now = instantOf(Date.now());
    await deleteExpiredSignIns(db, addMs(now, 179 * DAY_MS));
    expect(await stored()).toHaveLength(1);
    expect(JSON.stringify(await stored())).not.toContain(her.refreshToken);
    passes(181 * DAY_MS);
    expect((await refresh(her)).status).toBe(401);
    await deleteExpiredSignIns(db, addMs(now, 181 * DAY_MS));
    expect(await stored()).toEqual([]);
});
