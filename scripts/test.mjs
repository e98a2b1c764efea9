import { spawnSync } from "node:child_process";
import { installIfMissing } from "./lib/install.mjs";
import { postgresPrograms } from "./lib/postgres.mjs";
import { run } from "./lib/run.mjs";
import { installSystemPackage } from "./lib/system_packages.mjs";

installIfMissing();
// Where these cannot be installed, the tests that need them say so.
if (spawnSync("ffmpeg", ["-version"]).error) installSystemPackage("ffmpeg");
if (!postgresPrograms()) installSystemPackage("postgresql");

const vitest = (...args) => ["npx", ["vitest", "run", ...args]];
const SUITES = {
    "rules, backend, queue and simulation": vitest("--project=!e2e"),
    "the app as iOS and Android": ["npm", ["test", "--workspace=frontend"]],
    // Each file runs a server and a browser.
    browser: vitest("--project=e2e", "--maxWorkers=50%"),
};

for (const [name, [command, args]] of Object.entries(SUITES)) {
    console.log(`\nTesting: ${name}`);
    try {
        run(command, args);
    } catch {
        console.error(`Failed: ${name}`);
        process.exitCode = 1;
    }
}
