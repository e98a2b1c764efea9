import { run } from "./run.mjs";

export const expoEnvironment = () => ({ ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" });

export function expo(project, args, options = {}) {
    run("npx", ["expo", ...args], { cwd: project, env: expoEnvironment(), ...options });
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
