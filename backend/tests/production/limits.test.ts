import { MAX_WRITE_IDS_PER_SYNC } from "@fitness/core/limits";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { Readable } from "node:stream";
import { describe, expect, test } from "vitest";
import { MAX_JSON_BYTES } from "../../app";
import { lacksPostgres, productionRig } from "../support/production";
import { formWith, picture } from "../support/uploads";

const MEMORY_CAP_MB = 700;

/** The server's answer to a body that starts with `head` and never ends. */
async function answerToEndless(url: string, headers, head: string) {
    const call = request(url, { method: "POST", headers }).on("error", () => undefined);
    const filler = Buffer.alloc(65_536, " ");
    call.write(head);
    new Readable({
        read() {
            setImmediate(() => this.push(filler));
        },
    }).pipe(call);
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
        expect(await answerToEndless(`${server.url}/auth/refresh`, json, "{")).toBe(413);
        const multipart = { ...her.headers, "content-type": "multipart/form-data; boundary=x" };
        const part = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
        expect(await answerToEndless(`${server.url}/media`, multipart, part)).toBe(413);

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

    const statuses = async (count, call) => {
        const replies = await Promise.all(Array.from({ length: count }, (_, index) => call(index)));
        return replies.map(({ status }) => status).sort();
    };
    const verifyFrom = (server, address) =>
        server.call(
            "POST /auth/otp/verify",
            { email: "a@example.com", code: "1" },
            { "x-forwarded-for": address },
        );

    test("one address gets 30 sign-in calls a minute, whatever it claims to forward", async () => {
        const server = await (await rig.site()).start();
        expect(await statuses(31, (index) => verifyFrom(server, `192.0.2.${index}`))).toEqual([
            ...Array(30).fill(401),
            429,
        ]);
        const { body, headers } = await verifyFrom(server, "192.0.2.99");
        expect([body.error.code, Number(headers.get("retry-after")) > 0]).toEqual(["too_often", true]);
        expect((await server.call("GET /legal/terms")).status).toBe(200);
    });

    test("behind a trusted proxy each forwarded address is counted apart, and /health never", async () => {
        const settings = {
            TRUSTED_PROXIES: "127.0.0.1",
            SIGN_IN_REQUESTS_PER_MINUTE: "1",
            REQUESTS_PER_MINUTE: "2",
        };
        const server = await (await rig.site()).start(settings);
        expect(await statuses(3, (index) => verifyFrom(server, `192.0.2.${index % 2}`))).toEqual([
            401, 401, 429,
        ]);
        expect(await statuses(3, () => server.call("GET /programs"))).toEqual([401, 401, 429]);
        expect(await statuses(3, () => server.call("GET /health"))).toEqual([200, 200, 200]);
    });
});
