import { derivedId } from "@fitness/core/ids";
import { DAY_MS, utcDateOf } from "@fitness/core/time/dates";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { buildServer } from "../../../scripts/lib/build_server.mjs";
import { freePort, postgresPrograms, startPostgres } from "../../../scripts/lib/postgres.mjs";
import { openPostgres } from "../../database/postgres";
import { saveEntitlement } from "../../domains/access";
import { createDatabase } from "./database";
import { launch, send } from "./processes";

export const lacksPostgres = !postgresPrograms();
if (lacksPostgres) console.warn("Skipping the tests of the production server: PostgreSQL is not installed.");

/** A mail server on loopback that keeps what it is sent, and knows no one called nobody. */
async function mailbox() {
    const port = await freePort();
    const codes = new Map<string, string>();
    const others: { to: string; message: string }[] = [];
    let server: SMTPServer;

    async function start() {
        server = new SMTPServer({
            disabledCommands: ["AUTH", "STARTTLS"],
            disableReverseLookup: true,
            onRcptTo: ({ address }, _session, done) =>
                done(address.startsWith("nobody@") ? new Error(`No ${address} here`) : null),
            async onData(stream, { envelope }, done) {
                const message = Buffer.concat(await stream.toArray()).toString();
                const [to, code] = [envelope.rcptTo[0].address, message.match(/code is (\d{6})/)?.[1]];
                if (code) codes.set(to, code);
                else others.push({ to, message });
                done();
            },
        });
        await once(server.listen(port, "127.0.0.1"), "listening");
    }

    await start();
    return {
        url: `smtp://127.0.0.1:${port}`,
        codes,
        others,
        start,
        stop: () => new Promise((done) => server.close(done)),
    };
}

/** Compiles the server, and starts a PostgreSQL that the file's tests may crash. */
export function productionRig() {
    let postgres: Awaited<ReturnType<typeof startPostgres>>;
    let built: Awaited<ReturnType<typeof buildServer>>;
    beforeAll(async () => {
        [postgres, built] = await Promise.all([startPostgres(), buildServer(["server", "manage"])]);
    });
    afterAll(() => postgres.stop());

    /** An empty database, a media folder and a mail server, for one test. */
    async function site() {
        const mail = await mailbox();
        const folder = mkdtempSync(join(tmpdir(), "fitness-site-"));
        onTestFinished(() => mail.stop().then(() => rmSync(folder, { recursive: true })));
        const settings = {
            DATABASE_URL: (await createDatabase(postgres.url)).url,
            SECRET: randomBytes(32).toString("hex"),
            SMTP_URL: mail.url,
            MAIL_FROM: "app@example.com",
            MEDIA_DIR: join(folder, "media"),
            OPERATOR_NAME: "Example Ltd",
            OPERATOR_ADDRESS: "1 High Street",
            OPERATOR_EMAIL: "help@example.com",
            PORT: "0",
        };

        function launchServer(changes = {}) {
            const server = launch(["--max-old-space-size=256", "backend/dist/server.mjs"], {
                ...settings,
                ...changes,
            });
            onTestFinished(() => server.stop("SIGKILL"));
            return server;
        }

        async function start(changes = {}) {
            const server = launchServer(changes);
            const url = await server.listening();
            return { ...server, url, call: (line, payload?, headers?) => send(url, line, payload, headers) };
        }

        async function withDatabase(work) {
            const db = await openPostgres(settings.DATABASE_URL, 1);
            return work(db).finally(() => db.close());
        }

        /** Signs in with the mailed code, as a subscriber. */
        async function signIn(server, email = `${randomUUID()}@example.com`) {
            expect((await server.call("POST /auth/otp/request", { email })).status).toBe(200);
            const { body } = await server.call("POST /auth/otp/verify", {
                email,
                code: mail.codes.get(email),
            });
            const active = {
                status: "active",
                expiresAt: null,
                trialUsed: true,
                willRenew: true,
                updatedAt: null,
            };
            await withDatabase((db) =>
                db.transaction((tx) => saveEntitlement(tx, body.userId, active, new Date().toISOString())),
            );
            const headers = { authorization: `Bearer ${body.token}` };
            return {
                ...body,
                email,
                headers,
                call: (line, payload?, more?) => server.call(line, payload, { ...headers, ...more }),
            };
        }

        return { settings, folder, mail, launchServer, start, signIn, withDatabase };
    }

    return { site, postgres: () => postgres, built: () => built };
}

/** A log of Strong Start's first workout, done just now. */
export function doneWorkout() {
    const now = new Date().toISOString();
    const workoutId = derivedId("workout", "strong-start", 0);
    return { id: randomUUID(), workoutId, startedAt: now, endedAt: now, completedItems: 10, totalItems: 10 };
}

export const recentDays = () => `from=${utcDateOf(Date.now() - DAY_MS)}&to=${utcDateOf(Date.now() + DAY_MS)}`;
