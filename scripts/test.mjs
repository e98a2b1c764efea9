import { hasFfmpeg } from "./lib/ffmpeg.mjs";
import { installIfMissing } from "./lib/install.mjs";
import { postgresPrograms } from "./lib/postgres.mjs";
import { run } from "./lib/run.mjs";
import { installSystemPackage } from "./lib/system_packages.mjs";

installIfMissing();
const unchecked = [
    !hasFfmpeg() && !installSystemPackage("ffmpeg") && "the videos' format and decoding, which need ffmpeg",
    !postgresPrograms() &&
        !installSystemPackage("postgresql") &&
        "the production server, which needs PostgreSQL",
].filter(Boolean);

if (unchecked.length > 0 && process.argv.includes("--skip-nothing")) {
    console.error(`Cannot check ${unchecked.join(", nor ")}.`);
    process.exit(1);
}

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

for (const part of unchecked) console.warn(`Not checked: ${part}.`);
