import { derivedId } from "@fitness/core/ids";
import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, symlinkSync } from "node:fs";
import { dirname } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { describe, expect, test, vi } from "vitest";
import { freePort } from "../../../scripts/lib/postgres.mjs";
import { media } from "../../models/media";
import { folderMediaStore } from "../../services/media_store";
import { send } from "../support/processes";
import { doneWorkout, lacksPostgres, productionRig, recentDays } from "../support/production";
import { formWith, picture } from "../support/uploads";

const until = (condition) => vi.waitUntil(condition, { timeout: 60_000 });

describe.skipIf(lacksPostgres)("the production server under faults", () => {
    const rig = productionRig();

    test(
        "killing each of two processes and the database loses and doubles no write",
        { timeout: 240_000 },
        async () => {
            const site = await rig.site();
            const ports = [await freePort(), await freePort()];
            const start = (port) => site.start({ PORT: port, REQUESTS_PER_MINUTE: "1000000" });
            const servers = await Promise.all(ports.map(start));
            const members = await Promise.all(Array.from({ length: 8 }, () => site.signIn(servers[0])));
            for (const [index, her] of members.entries())
                await her.call("PATCH /me", { nickname: `member${index}` });

            const acknowledged = new Map(members.map((her) => [her, []]));
            const servedBy = [0, 0];
            const failures = new Set();
            let running = true;
            // A day takes 50 logs of one member, so the phones send them in bursts round each fault.
            let [begun, allowed] = [0, 0];
            const sendMore = (logs) => (allowed += logs);

            // Like a phone's queue: the same write, with the same key, until one of the processes accepts it.
            async function phone() {
                for (let turn = 0; running; await pause(5)) {
                    if (begun >= allowed) continue;
                    // Two logs in a row are one member's, so that they race.
                    const her = members[Math.floor(begun++ / 2) % members.length];
                    const log = doneWorkout();
                    const headers = { ...her.headers, "idempotency-key": randomUUID() };
                    for (;;) {
                        const index = turn++ % 2;
                        const { status } = await send(servers[index].url, "POST /logs", log, headers).catch(
                            () => ({ status: "unreachable" }),
                        );
                        if (status === 200) {
                            servedBy[index]++;
                            break;
                        }
                        failures.add(status);
                        await pause(20);
                    }
                    acknowledged.get(her).push(log.id);
                }
            }

            async function bothServeMore() {
                const before = [...servedBy];
                sendMore(70);
                await until(() => servedBy.every((count, index) => count >= before[index] + 20));
            }

            const phones = members.map(phone);
            try {
                await bothServeMore();
                for (const [index, port] of ports.entries()) {
                    sendMore(25);
                    await pause(10);
                    await servers[index].stop("SIGKILL");
                    servers[index] = await start(port);
                    await bothServeMore();
                }
                sendMore(25);
                await rig.postgres().crash();
                sendMore(10);
                for (const server of servers) expect((await server.call("GET /health")).status).toBe(503);
                await until(() => failures.has(503));
                await rig.postgres().start();
                await bothServeMore();
            } finally {
                running = false;
            }
            await Promise.all(phones);

            expect(failures).toEqual(new Set(["unreachable", 503]));
            for (const [her, ids] of acknowledged) {
                const { logs } = (await her.call(`GET /calendar?${recentDays()}`)).body;
                expect(logs.map((log) => log.id).sort()).toEqual(ids.sort());
                const days = new Set(logs.map((log) => log.date)).size;
                expect(logs.filter((log) => log.pointsAwarded > 0)).toHaveLength(days);
                expect((await her.call("GET /me/summary")).body.points).toBe(15 * days);
            }
        },
    );

    test("a dead mail server gives a clear error, and the code she has still works", async () => {
        const site = await rig.site();
        const server = await site.start();
        const email = "ada@example.com";
        const ask = (address = email) => server.call("POST /auth/otp/request", { email: address });
        await ask();
        await site.mail.stop();
        expect(await ask()).toMatchObject({ status: 503, body: { error: { code: "mail_unavailable" } } });
        expect(
            (await server.call("POST /auth/otp/verify", { email, code: site.mail.codes.get(email) })).status,
        ).toBe(200);
        await site.mail.start();
        expect((await ask()).status).toBe(200);
        expect(await ask("nobody@example.com")).toMatchObject({
            status: 422,
            body: { error: { code: "undeliverable" } },
        });
    });

    test.runIf(existsSync("/dev/full"))(
        "a full media disk refuses an upload whole, and takes it later",
        async () => {
            const site = await rig.site();
            const her = await site.signIn(await site.start());
            const key = randomUUID();
            const path = folderMediaStore(site.settings.MEDIA_DIR).pathOf(
                derivedId("upload", her.userId, "photo", key),
            );
            mkdirSync(dirname(path));
            symlinkSync("/dev/full", path);
            const jpeg = await picture(30, 40).jpeg().toBuffer();
            const upload = () => her.call("POST /media", formWith(jpeg), { "idempotency-key": key });

            expect(await upload()).toMatchObject({ status: 507, body: { error: { code: "storage_full" } } });
            expect([existsSync(path), await site.withDatabase((db) => db.$count(media))]).toEqual([false, 0]);
            expect((await her.call(`GET /media/${(await upload()).body.mediaId}`)).status).toBe(200);
        },
    );

    test("a database that reports a full disk refuses a write whole, and takes it later", async () => {
        const site = await rig.site();
        const her = await site.signIn(await site.start());
        await her.call("PATCH /me", { nickname: "ada" });
        const execute = (statements) => site.withDatabase((db) => db.execute(statements));
        await execute(`create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
            create constraint trigger no_room after update on users initially deferred for each row execute function no_room()`);
        const [log, headers] = [doneWorkout(), { "idempotency-key": randomUUID() }];
        const points = async () => (await her.call("GET /me/summary")).body.points;

        expect([(await her.call("POST /logs", log, headers)).status, await points()]).toEqual([507, 0]);
        await execute("drop trigger no_room on users");
        expect([(await her.call("POST /logs", log, headers)).status, await points()]).toEqual([200, 15]);
    });
});
