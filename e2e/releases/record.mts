// Records what this release stores on the server and on a phone, for releases.test.ts to open ever after.
// It replaces the recording of the version in package.json, so run it only until that version is released.
import { deepStrictEqual } from "node:assert";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { chromium } from "playwright-core";
import { startStandIn } from "../../backend/stand_in/stand_in";
import { NOW } from "../../bench/support/history";
import { version } from "../../package.json";
import { BROWSER_ARGUMENTS, browserPath } from "../../scripts/lib/browser.mjs";
import { buildWebIfStale } from "../../scripts/lib/build_web.mjs";
import { postgresPrograms, startPostgres } from "../../scripts/lib/postgres.mjs";
import { PHONE, phoneOf } from "../support/phone";
import { readPhone } from "./phone_storage";
import { memberRows } from "./rows";
import { liveOffline, liveOnline, liveOnServer, signIn } from "./story.mts";

/** The story adds no passkey, since that takes an authenticator. It must fill every other table. */
const LEFT_EMPTY = ["passkeys"];

buildWebIfStale();
const postgres = await startPostgres({ fsync: "off" });
const { app, url, context, close } = await startStandIn({ databaseUrl: postgres.url });
const browser = await chromium.launch({ executablePath: browserPath(), args: BROWSER_ARGUMENTS });

async function openPhone(tokens: object) {
    const credentials = JSON.stringify({ ...tokens, expiresAtMs: Date.parse(NOW) + 900_000 });
    const localStorage = [{ name: "credentials", value: credentials }];
    const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
    const device = await browser.newContext({ ...PHONE, timezoneId: "UTC", storageState });
    await device.clock.install({ time: NOW });
    return phoneOf(await device.newPage(), url);
}

function dumpDatabase(): string {
    const options = { encoding: "utf8", maxBuffer: Infinity } as const;
    const dump = execFileSync(
        join(postgresPrograms(), "pg_dump"),
        ["--inserts", "--no-owner", postgres.url],
        options,
    );
    // Lines that begin with a backslash are for psql alone.
    return dump.replace(/^\\.*$/gm, "");
}

async function record() {
    const her = await liveOnServer(app);
    const { tokens, call } = await signIn(app, her.email);
    const phone = await openPhone(tokens);
    try {
        await liveOnline(phone);
        await liveOffline(phone, her);
    } catch (error) {
        await phone.screenshot("failed recording");
        throw error;
    }

    const rows = await memberRows(context.db);
    const emptyTables = Object.keys(rows).filter((table) => rows[table].length === 0);
    deepStrictEqual(emptyTables, LEFT_EMPTY, `These tables are empty: ${emptyTables}. See story.mts.`);
    const { values, files } = await readPhone(phone);
    const exported = await call("GET /me/export");
    return {
        email: her.email,
        now: NOW,
        database: dumpDatabase(),
        rows,
        exported,
        phone: values,
        phoneFiles: files,
    };
}

try {
    const file = join(import.meta.dirname, `stored/${version}.json.gz`);
    writeFileSync(file, gzipSync(JSON.stringify(await record())));
    console.log(`Recorded ${file}`);
} finally {
    await browser.close();
    await close();
    await postgres.stop();
}
