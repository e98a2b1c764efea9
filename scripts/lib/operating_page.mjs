// Follows docs/operating.md as an operator would, with the commands read from the page itself.
import { deepStrictEqual, ok } from "node:assert";
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { freePort, postgresPrograms, startPostgres } from "./postgres.mjs";
import { ROOT, run } from "./run.mjs";

const ADA = { email: "ada@example.com", code: "481926" };

/** The lines of each shell block under a heading. Blocks for Docker are left out. */
function blocksUnder(heading) {
    const page = readFileSync(join(ROOT, "docs/operating.md"), "utf8");
    const section = page.split(/^## /m).find((each) => each.startsWith(`${heading}\n`));
    return [...section.matchAll(/^```sh\n(.*?)\n```/gms)]
        .map(([, block]) => block)
        .filter((block) => !block.includes("docker"))
        .map((block) => block.split("\n"));
}

/** Installs the package in an empty folder. `source` is a tarball or a git address. */
export function installByThePage(source, folder) {
    const [install] = blocksUnder("Starting");
    const quickly = {
        npm_config_audit: "false",
        npm_config_fund: "false",
        npm_config_prefer_offline: "true",
    };
    const env = { ...process.env, ...quickly, SOURCE: source };
    for (const line of install)
        run("sh", ["-c", line.replace(/\/path\/to\/\S+/, '"$SOURCE"')], { cwd: folder, env });
}

function fillIn(folder, settings) {
    const file = join(folder, ".env");
    const filled = (line, name) => (name in settings ? `${name}=${settings[name]}` : line);
    writeFileSync(file, readFileSync(file, "utf8").replace(/^(\w+)=.*$/gm, filled));
}

function callerOf(origin) {
    const headers = { "content-type": "application/json" };
    async function call(method, path, body) {
        const response = await fetch(origin + path, { method, headers, body: JSON.stringify(body) });
        ok(response.ok, `${method} ${path} answered ${response.status}`);
        return response.json();
    }
    // The reviewers' login needs no mail server.
    return async function asAda(method, path, body) {
        await call("POST", "/auth/otp/request", { email: ADA.email });
        headers.authorization = `Bearer ${(await call("POST", "/auth/otp/verify", ADA)).token}`;
        return call(method, path, body);
    };
}

/** Starts production where the package is installed, manages a member, backs up, and restores elsewhere. */
export async function operateByThePage(folder) {
    const [, [start]] = blocksUnder("Starting");
    const [[backUp], [restore]] = blocksUnder("Backup and restore");
    // No setting comes from this process, so each command must find .env by itself.
    const options = { cwd: folder, env: { PATH: postgresPrograms() + delimiter + process.env.PATH } };
    const shell = (line) => run("sh", ["-c", line], options);
    const port = await freePort();
    const origin = `http://127.0.0.1:${port}`;
    const asAda = callerOf(origin);

    async function whileServing(work) {
        const server = spawn("sh", ["-c", `exec ${start}`], {
            ...options,
            stdio: ["ignore", "ignore", "inherit"],
        });
        const ended = once(server, "close");
        const deadline = AbortSignal.timeout(120_000);
        try {
            while (!(await fetch(`${origin}/health`).catch(() => undefined))?.ok) {
                ok(server.exitCode === null, "The server ended before it listened.");
                await setTimeout(100, undefined, { signal: deadline });
            }
            return await work();
        } finally {
            server.kill();
            await ended;
        }
    }

    const postgres = await startPostgres({ fsync: "off" });
    try {
        fillIn(folder, {
            DATABASE_URL: postgres.url,
            MEDIA_DIR: "media",
            SECRET: randomBytes(32).toString("hex"),
            SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
            MAIL_FROM: "app@example.com",
            OPERATOR_NAME: "Ada's Example Ltd",
            OPERATOR_ADDRESS: "1 High Street",
            OPERATOR_EMAIL: "help@example.com",
            REVIEWER_EMAIL: ADA.email,
            REVIEWER_CODE: ADA.code,
            PORT: port,
        });
        const before = await whileServing(async () => {
            const profile = await asAda("PATCH", "/me", { nickname: "ada" });
            shell(backUp);
            blocksUnder("Members and editors").flat().forEach(shell);
            return profile;
        });

        run("createdb", [`--maintenance-db=${postgres.url}`, "restored"], options);
        fillIn(folder, { DATABASE_URL: new URL("restored", postgres.url).href });
        shell(restore);
        deepStrictEqual(await whileServing(() => asAda("GET", "/me")), before);
    } finally {
        await postgres.stop();
    }
}
