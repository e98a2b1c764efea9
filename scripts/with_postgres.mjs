// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL:
//     node scripts/with_postgres.mjs npx vitest run --project backend
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "./lib/postgres.mjs";

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: "off", max_connections: 300 });
try {
    const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
    const [status] = await once(spawn(command, args, { stdio: "inherit", env }), "exit");
    process.exitCode = status ?? 1;
} finally {
    await postgres.stop();
}
