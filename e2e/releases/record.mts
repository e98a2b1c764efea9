// Records what this release stores on the server and on a phone, for releases.test.ts to open ever after.
import { derivedId } from "@fitness/core/ids";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { chromium } from "playwright-core";
import { STAND_IN_CODE } from "../../backend/stand_in/codes";
import { startStandIn } from "../../backend/stand_in/stand_in";
import { callerOf, liveHistory, NOW } from "../../bench/support/history";
import { isApi, phoneOf } from "../../bench/support/phone";
import { version } from "../../package.json";
import { BROWSER_ARGUMENTS, browserPath } from "../../scripts/lib/browser.mjs";
import { buildWebIfStale } from "../../scripts/lib/build_web.mjs";
import { postgresPrograms, startPostgres } from "../../scripts/lib/postgres.mjs";

buildWebIfStale();
const postgres = await startPostgres();
const standIn = await startStandIn({ databaseUrl: postgres.url });
const browser = await chromium.launch({ executablePath: browserPath(), args: BROWSER_ARGUMENTS });

const { email } = await liveHistory(standIn.app, { days: 12, gaps: true });
const { token } = await callerOf(standIn.app)("POST /auth/otp/verify", { email, code: STAND_IN_CODE });
const call = callerOf(standIn.app, token);
const [collectionId, recipeId] = [randomUUID(), derivedId("recipe", "huevos-rancheros")];
await call(`PUT /favourites/${recipeId}`, { saved: true });
await call("POST /collections", { id: collectionId, title: "Weekends" });
await call(`PUT /collections/${collectionId}/recipes/${recipeId}`, { saved: true });

// Offline, she saves part of one workout and leaves another under way.
const phone = await phoneOf(standIn, browser, { email });
await phone.context.route(isApi, (route) => route.abort());
const tap = async (name: string) => {
    await phone.page.evaluate("bench.skew += 1000");
    await phone.control(name).tap();
};
await tap("Start workout");
await tap("Got it, let's start");
await tap("Skip");
await tap("Skip");
await tap("Set done");
await tap("End");
await tap("Save and end");
await tap("Continue");
await tap("Start workout");
await phone.control("End").waitFor();

const stored = await phone.page.evaluate(() => Object.entries(localStorage));
const dump = execFileSync(join(postgresPrograms(), "pg_dump"), ["--inserts", "--no-owner", postgres.url], {
    encoding: "utf8",
    maxBuffer: Infinity,
});
const release = {
    email,
    now: NOW,
    // Lines that begin with a backslash are for psql alone.
    database: dump.replace(/^\\.*$/gm, ""),
    phone: Object.fromEntries(stored.filter(([key]) => key !== "credentials")),
    exported: await call("GET /me/export"),
};
mkdirSync(join(import.meta.dirname, "stored"), { recursive: true });
writeFileSync(join(import.meta.dirname, `stored/${version}.json.gz`), gzipSync(JSON.stringify(release)), {
    flag: "wx",
});

await browser.close();
await standIn.close();
await postgres.stop();
