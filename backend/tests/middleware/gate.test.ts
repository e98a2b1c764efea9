import { endpoints } from "@fitness/core/contract/endpoints";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { buildApp } from "../../app";
import { hadAccessAt } from "../../domains/access";
import { users } from "../../models/users";
import { testServer } from "../support/server";

const server = testServer();

test("every endpoint that is not public refuses a missing, altered or unsigned token", async () => {
    const { token } = await server.signIn({ status: "active" });
    const unsigned = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${token.split(".")[1]}.`;
    for (const [name, { access }] of Object.entries(endpoints)) {
        const [method, url] = name.split(" ");
        if (access === "public" || !server.app.hasRoute({ method, url })) continue;
        for (const authorization of ["", "Bearer", `Bearer ${token}x`, `Bearer ${unsigned}`]) {
            const { status } = await server.call(name.replace(/:\w+/g, randomUUID()), undefined, {
                authorization,
            });
            expect(status, name).toBe(401);
        }
    }
});

test("a route that names no level is for subscribers, and editors need no subscription for theirs", async () => {
    const app = await buildApp(server.context);
    app.get("/forgotten", () => "open");
    app.get("/for-editors", { config: { access: "editor" } }, () => "open");
    const statuses = async ({ token }) => {
        const get = (url) => app.inject({ url, headers: { authorization: `Bearer ${token}` } });
        return [(await get("/forgotten")).statusCode, (await get("/for-editors")).statusCode];
    };
    expect(await statuses(await server.signIn())).toEqual([402, 403]);
    expect(await statuses(await server.signIn({ status: "grace" }))).toEqual([200, 403]);
    expect(await statuses(await server.signIn({ email: "editor@example.com" }))).toEqual([402, 200]);
});

test("a deleted account's token opens nothing", async () => {
    const her = await server.signIn({ status: "active" });
    await server.context.db.delete(users).where(eq(users.id, her.userId));
    expect((await her.call("GET /programs")).status).toBe(401);
    expect((await server.call("POST /auth/refresh", { refreshToken: her.refreshToken })).status).toBe(401);
});

test("a trial lapses by the clock, and past periods of access are remembered", async () => {
    await server.setClock("2027-01-01T00:00:00Z");
    const her = await server.signIn({ status: "trial" });
    await server.setClock("2027-01-08T00:00:00Z");
    expect((await her.call("GET /programs")).status).toBe(402);
    await server.setClock("2027-01-10T00:00:00Z");
    await her.setEntitlement("active", "2027-02-10T00:00:00Z");
    await server.setClock("2027-01-20T00:00:00Z");
    await her.setEntitlement("expired", "2027-01-15T00:00:00Z");

    const had = (day) => hadAccessAt(server.context.db, her.userId, `2027-01-${day}T00:00:00.000Z`);
    const days = ["01", "07", "08", "09", "10", "14", "15", "25"];
    expect(await Promise.all(days.map(had))).toEqual([true, true, false, false, true, true, false, false]);
});
