// npm runs this before it packs, also for an install from a git address. It builds what the package ships.
import { realpathSync } from "node:fs";
import { join, sep } from "node:path";
import { buildWebIfStale } from "./lib/build_web.mjs";
import { installIfMissing } from "./lib/install.mjs";
import { ROOT } from "./lib/run.mjs";

// It also runs after every install in a checkout, which should stay quick.
const startedInCheckout = join(realpathSync(process.env.INIT_CWD), sep).startsWith(ROOT);
const packing = ["pack", "publish"].includes(process.env.npm_command) || !startedInCheckout;

if (packing) {
    installIfMissing();
    buildWebIfStale();
    await (await import("./lib/build_server.mjs")).buildServer();
}
