import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { describe, expect, test, vi } from "vitest";
import { ROOT } from "../../../scripts/lib/run.mjs";
import { users } from "../../models/users";
import { launch } from "../support/processes";
import { lacksPostgres, productionRig } from "../support/production";
import { formWith, picture } from "../support/uploads";

describe.skipIf(lacksPostgres)("the production server", () => {
    const rig = productionRig();

    test("holds nothing of the stand-in", async () => {
        expect(
            Object.keys(rig.built().metafile.inputs).filter((path) => /stand_in|pglite/.test(path)),
        ).toEqual([]);
        expect(
            readFileSync(join(ROOT, "backend/dist/server.mjs"), "utf8").match(/"123456"|editor@example/),
        ).toBeNull();

        const site = await rig.site();
        const server = await site.start();
        const email = "editor@example.com";
        expect((await server.call("POST /auth/otp/verify", { email, code: "123456" })).status).toBe(401);
        expect(await site.withDatabase((db) => db.$count(users))).toBe(0);
        const her = await site.signIn(server, email);
        expect((await her.call("POST /media?purpose=content")).status).toBe(403);
        for (const path of ["clock", "entitlement"])
            expect((await her.call(`PUT /stand-in/${path}`, {})).status).toBe(404);
        for (const path of ["/docs", "/docs/json", "/legal/privacy"])
            expect((await server.call(`GET ${path}`)).status).toBe(200);
    });

    test("refuses to start with a setting that cannot be used, and names it", async () => {
        const site = await rig.site();
        const faults = {
            SECRET: "short",
            DATABASE_URL: `${site.settings.DATABASE_URL}_missing`,
            MEDIA_DIR: join(ROOT, "package.json"),
        };
        for (const [name, value] of Object.entries(faults)) {
            const server = site.launchServer({ [name]: value });
            expect([await server.exited, server.output()]).toEqual([1, expect.stringContaining(name)]);
        }
    });

    test("starts four times at once on an empty database, and shares the limits on codes", async () => {
        const site = await rig.site();
        const servers = await Promise.all([1, 2, 3, 4].map(() => site.start()));
        const ask = (server) => server.call("POST /auth/otp/request", { email: "ada@example.com" });
        const replies = await Promise.all([...servers, ...servers].map(ask));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);

        const her = await site.signIn(servers[0]);
        const catalogues = await Promise.all(
            servers.map((server) => server.call("GET /catalogue", undefined, her.headers)),
        );
        expect(catalogues[0].body.programs).not.toEqual([]);
        for (const { body } of catalogues) expect(body).toEqual(catalogues[0].body);
    });

    test("logs JSON with no address, code, token, key or id", async () => {
        const site = await rig.site();
        const server = await site.start();
        const her = await site.signIn(server);
        await her.call(`GET /media/${her.userId}?key=a-private-key`);
        await her.call(`GET /no/${her.email}`);
        await her.call(`GET /%zz${her.email}`);
        const fail =
            "create function fail() returns trigger language plpgsql as $$ begin raise 'refused %', new.email; end $$";
        await site.withDatabase((db) =>
            db.execute(
                `${fail}; create trigger fail before insert on users for each row execute function fail()`,
            ),
        );
        await server.call("POST /auth/otp/request", { email: her.email });
        const code = site.mail.codes.get(her.email);
        expect((await server.call("POST /auth/otp/verify", { email: her.email, code })).status).toBe(500);
        await server.stop();

        const lines = server
            .output()
            .trim()
            .split("\n")
            .map((line) => JSON.parse(line));
        expect(lines).toContainEqual(
            expect.objectContaining({ req: { method: "GET", route: "/media/:mediaId" }, status: 404 }),
        );
        expect(lines.find((line) => line.err).err).toMatchObject({
            code: "P0001",
            message: "refused [hidden]",
        });
        const logged = JSON.stringify(lines.map(({ time, pid, ...line }) => line));
        for (const secret of [her.email, her.userId, her.token, her.refreshToken, code, "a-private-key"]) {
            expect(logged).not.toContain(secret);
        }
    });

    test("finishes the request in hand when told to stop", async () => {
        const server = await (await rig.site()).start();
        const headers = { "content-type": "application/json", expect: "100-continue" };
        const slow = request(`${server.url}/auth/otp/request`, { method: "POST", headers });
        await once(slow, "continue");
        const stopped = server.stop();
        await vi.waitUntil(() => server.output().includes("stopping"), { timeout: 20_000 });
        const [response] = await once(slow.end('{"email":"ada@example.com"}'), "response");
        expect([response.resume().statusCode, await stopped]).toEqual([200, 0]);
    });

    test("lets its operator grant and remove the editor role, and delete an account", async () => {
        const site = await rig.site();
        const her = await site.signIn(await site.start());
        const manage = (...args) => launch(["backend/dist/manage.mjs", ...args], site.settings).exited;
        const jpeg = await picture(9, 9).jpeg().toBuffer();
        const upload = async () => (await her.call("POST /media?purpose=content", formWith(jpeg))).status;
        expect([await manage("grant-editor", her.email.toUpperCase()), await upload()]).toEqual([0, 200]);
        expect([await manage("remove-editor", her.email), await upload()]).toEqual([0, 403]);
        expect(await manage("grant-editor", "stranger@example.com")).toBe(1);
        expect([await manage("delete-account", her.email), await upload()]).toEqual([0, 401]);
    });
});
