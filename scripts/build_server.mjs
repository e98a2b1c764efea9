// Compiles the entry points named on the command line, or all of them.
import { buildServer } from "./lib/build_server.mjs";

const names = process.argv.slice(2);
await buildServer(names.length > 0 ? names : undefined);
