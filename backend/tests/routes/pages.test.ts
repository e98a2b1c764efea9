import { endpoints } from "@fitness/core/contract/endpoints";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { testServer } from "../support/server";

const BUNDLE = `entry-${"0a".repeat(16)}.js`;
const webAppFolder = mkdtempSync(join(tmpdir(), "fitness-web-"));
writeFileSync(join(webAppFolder, "index.html"), "<p>the app</p>");
writeFileSync(join(webAppFolder, BUNDLE), "start()");
afterAll(() => rmSync(webAppFolder, { recursive: true }));

const operator = { name: "Fit & <b>Well</b>", address: "1 High Street", email: "help@example.com" };
const server = testServer({ webAppFolder, settings: { operator } });

test("the root leads to the app, and any screen's address opens it", async () => {
    expect((await server.call("GET /")).headers.location).toBe("/app");
    for (const path of ["/app", "/app/", "/app/train/programs?type=yoga"]) {
        const { body, headers } = await server.call(`GET ${path}`);
        expect([String(body), headers["cache-control"]]).toEqual(["<p>the app</p>", "no-cache"]);
        expect(headers["content-security-policy"]).toContain("script-src 'self'");
        expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
    }
});

test("a hashed file is cached for good, and a missing one is not answered with the page", async () => {
    expect((await server.call(`GET /app/${BUNDLE}`)).headers["cache-control"]).toContain("immutable");
    const missing = await server.call(`GET /app/x${BUNDLE}`);
    expect([missing.status, missing.headers["cache-control"]]).toEqual([404, "no-store"]);
});

test.each(["..%2f..%2fetc%2fhosts.txt", "%00.js", `${"x".repeat(5_000)}.js`, "index.html/a.js"])(
    "no odd path leaves the app's folder or breaks the server (%#)",
    async (path) => expect([400, 404]).toContain((await server.call(`GET /app/${path}`)).status),
);

test.each(["terms", "privacy", "delete-account"])("/legal/%s names the operator, as text", async (page) => {
    const html = String(await server.ok(`GET /legal/${page}`));
    expect(html).toContain("Fit &#38; &#60;b&#62;Well&#60;/b&#62;, 1 High Street");
    expect(html).not.toContain("<b>");
});

test("the OpenAPI document describes each endpoint that is served", async () => {
    const { paths } = await server.ok("GET /docs/json");
    for (const [name, { summary }] of Object.entries(endpoints)) {
        const [method, url] = name.split(" ");
        if (!server.app.hasRoute({ method, url })) continue;
        expect(paths[url.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()].summary, name).toBe(summary);
    }
    const { schema } = paths["/auth/otp/verify"].post.requestBody.content["application/json"];
    expect(schema.required).toEqual(["email", "code"]);
    expect(String(await server.ok("GET /docs"))).toContain("swagger-ui");
});
