import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

const DEBIAN_FOLDER = "/usr/lib/postgresql";
const NOBODY = 65_534;

/** The folder that holds PostgreSQL's programs, or undefined when it is not installed. */
export function postgresPrograms() {
    const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
    return [
        ...versions.map((version) => join(DEBIAN_FOLDER, version, "bin")),
        ...process.env.PATH.split(delimiter),
    ].find((folder) => existsSync(join(folder, "initdb")));
}

export async function freePort() {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
}

/**
 * Starts a throwaway PostgreSQL on loopback. `settings` are server settings, such as `{ fsync: "off" }`.
 * `crash` ends it without a clean shutdown, `start` brings it back, and `stop` also deletes its data.
 *
 * @param {Record<string, string | number>} settings
 */
export async function startPostgres(settings = {}) {
    const programs = postgresPrograms();
    if (!programs) throw new Error("PostgreSQL is not installed: initdb is not on PATH.");
    const folder = mkdtempSync(join(tmpdir(), "fitness-postgres-"));
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
    if (user.uid) chownSync(folder, user.uid, user.gid);
    const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: "C" } };
    const initdb = ["--pgdata=.", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"];
    execFileSync(join(programs, "initdb"), initdb, options);

    const port = await freePort();
    const flags = Object.entries({
        port,
        listen_addresses: "127.0.0.1",
        unix_socket_directories: "",
        ...settings,
    });
    let server;
    const quit = () => server.kill("SIGQUIT");

    function start() {
        const args = ["-D", folder, ...flags.map(([name, value]) => `--${name}=${value}`)];
        server = spawn(join(programs, "postgres"), args, { ...options, stdio: ["ignore", "ignore", "pipe"] });
        process.once("exit", quit);
        return new Promise((resolve, reject) => {
            let log = "";
            server.stderr.on("data", (chunk) => {
                log = log.slice(-2_000) + chunk;
                if (log.includes("ready to accept connections")) resolve();
            });
            server.once("close", () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
        });
    }

    async function crash() {
        process.off("exit", quit);
        if (quit()) await once(server, "close");
    }

    async function stop() {
        await crash();
        rmSync(folder, { recursive: true, force: true });
    }

    await start();
    return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash, stop };
}
