import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../../", import.meta.url));

/** Runs a command in the project's root, with its output shown. Throws if it fails. */
export function run(command, args, options = {}) {
    // On Windows npm is a batch file, which only a shell can start.
    const shell = process.platform === "win32" && ["npm", "npx"].includes(command);
    const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: "inherit", shell, ...options });
    if (status !== 0) throw error ?? new Error(`${command} ${args.join(" ")} failed.`);
}
