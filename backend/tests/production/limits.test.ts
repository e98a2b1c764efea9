import { MAX_JPEG_BYTES, MAX_WRITE_IDS_PER_SYNC } from "@fitness/core/limits";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { request } from "node:http";
import { describe, expect, test, vi } from "vitest";
import { MAX_JSON_BYTES } from "../../app";
import { lockAccounts } from "../../domains/billing/record";
import { MAX_CALLS_AT_ONCE } from "../../domains/turns";
import { media } from "../../models/media";
import { folderMediaStore } from "../../services/media_store";
import { lacksPostgres, productionRig } from "../support/production";
import { formWith, picture } from "../support/uploads";

const MEMORY_CAP_MB = 700;
const until = (condition) => vi.waitUntil(condition, { timeout: 20_000 });

/** The server's answer to a body that starts with `head`, passes `limit` and never ends. */
async function answerToEndless(url: string, headers, head: string, limit: number) {
    const call = request(url, { method: "POST", headers }).on("error", () => undefined);
    // The server hangs up as it answers, so a further write could fail before the answer is read.
    call.write(head + " ".repeat(limit + 1));
    const [response] = await once(call, "response");
    call.destroy();
    return response.statusCode;
}

// The server's heap is capped at 256 MB, and the test's own time-out is the cap on time.
describe.skipIf(lacksPostgres)("the production server's limits", () => {
    const rig = productionRig();

    test("input at and past each limit of size is answered within the memory cap", async () => {
        const site = await rig.site();
        const server = await site.start();
        const her = await site.signIn(server);
        const json = { ...her.headers, "content-type": "application/json" };
        const raw = async (line, body) => {
            const [method, path] = line.split(" ");
            return (await fetch(server.url + path, { method, headers: json, body })).status;
        };

        expect(await raw("POST /auth/sign-out", '{"refreshToken":"x"}'.padEnd(MAX_JSON_BYTES))).toBe(200);
        expect(await answerToEndless(`${server.url}/auth/refresh`, json, "", MAX_JSON_BYTES)).toBe(413);
        const multipart = { ...her.headers, "content-type": "multipart/form-data; boundary=x" };
        const part = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
        expect(await answerToEndless(`${server.url}/media`, multipart, part, MAX_JPEG_BYTES)).toBe(413);

        expect(await raw("POST /auth/refresh", "[".repeat(500_000) + "]".repeat(500_000))).toBe(400);
        const flood = JSON.stringify({ days: Array(340_000).fill({}) });
        expect(await Promise.all([1, 2, 3, 4].map(() => raw("PUT /activity", flood)))).toEqual([
            400, 400, 400, 400,
        ]);
        const sync = async (count) => {
            const writeIds = Array.from({ length: count }, () => randomUUID());
            return (await her.call("POST /sync", { revision: null, contentVersion: null, writeIds })).status;
        };
        expect([await sync(MAX_WRITE_IDS_PER_SYNC), await sync(MAX_WRITE_IDS_PER_SYNC + 1)]).toEqual([
            200, 400,
        ]);

        const largest = await picture(10_000, 7_000).jpeg().toBuffer();
        expect((await her.call("POST /media", formWith(largest))).status).toBe(200);
        expect((await her.call("GET /health", undefined, { cookie: "x".repeat(17_000) })).status).toBe(431);

        expect((await server.call("GET /health")).status).toBe(200);
        if (process.platform !== "linux") return;
        const [, peakKb] = readFileSync(`/proc/${server.pid}/status`, "utf8").match(/VmHWM:\s+(\d+)/);
        expect(peakKb / 1024).toBeLessThan(MEMORY_CAP_MB);
    });

    test("one member's waiting writes, export and upload share one connection, and others are served", async () => {
        const site = await rig.site();
        const server = await site.start({ DATABASE_POOL_SIZE: "2" });
        const [her, other] = [await site.signIn(server), await site.signIn(server)];
        const jpeg = await picture(30, 40).jpeg().toBuffer();
        const calls = [
            () => her.call("GET /me/export"),
            () => her.call("POST /media", formWith(jpeg)),
            ...Array(98).fill(() => her.call("PATCH /me", { stepGoal: 9_000 })),
        ];
        const answered = [];

        await site.withDatabase((db) =>
            db.transaction(async (tx) => {
                await lockAccounts(tx, [her.userId]);
                for (const call of calls) void call().then(({ status }) => answered.push(status));
                await until(() => answered.length === calls.length - MAX_CALLS_AT_ONCE);
                expect(new Set(answered)).toEqual(new Set([429]));
                expect((await other.call("PATCH /me", { stepGoal: 9_000 })).status).toBe(200);
                expect((await server.call("GET /health")).status).toBe(200);
            }),
        );
        await until(() => answered.length === calls.length);
        expect(answered.filter((status) => status === 200)).toHaveLength(MAX_CALLS_AT_ONCE);
    });

    test("by default a proxy on loopback is believed, and each address behind it is counted apart", async () => {
        const server = await (await rig.site()).start({ REQUESTS_PER_MINUTE: "1" });
        const from = async (address) =>
            (await server.call("GET /legal/terms", undefined, { "x-forwarded-for": address })).status;
        expect(await from("192.0.2.1")).toBe(200);
        expect(await from("192.0.2.2")).toBe(200);
        expect(await from("192.0.2.1")).toBe(429);
    });

    test("a server that starts sweeps the files that no row names", async () => {
        const site = await rig.site();
        await (await site.start()).stop();
        const [store, id] = [folderMediaStore(site.settings.MEDIA_DIR), randomUUID()];
        await store.save(id, Buffer.from("photo"));
        await site.start();
        await until(() => !existsSync(store.pathOf(id)));
        expect(await site.withDatabase((db) => db.$count(media))).toBe(0);
    });
});
