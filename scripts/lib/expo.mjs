import { run } from "./run.mjs";

export function expo(project, args, options = {}) {
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
    run("npx", ["expo", ...args], { cwd: project, env, ...options });
}

export function exportForPhones(project, output, options = {}) {
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
    expo(
        project,
        ["export", "--platform", "ios", "--platform", "android", "--output-dir", output, ...bytecode],
        options,
    );
}
