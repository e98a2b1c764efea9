import { expect, test } from "vitest";
import { testServer } from "./support/server";
const server = testServer();
test("a member on trial reads the content", async () => {
    await server.ok("GET /health");
    const her = await server.signIn();
    expect((await her.call("GET /programs")).status).toBe(402);
    await her.setEntitlement("trial");
    await her.setEntitlement("active");
    const { items } = await her.ok("GET /programs");
    for (const p of ["catalogue", "recipes", "articles", "editorial-collections", `programs/${items[0].id}`])
        await her.ok(`GET /${p}`);
    await server.ok("POST /auth/refresh", her);
    await server.signIn({ email: "editor@example.com" });
    for (const a of [
        ["GET /programs"],
        ["GET /x"],
        ["GET /app/x"],
        ["POST /auth/refresh", {}],
        ["POST /auth/refresh"],
        ["GET /%"],
    ])
});
