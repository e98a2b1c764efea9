// Bundles the app and generates its native projects for both phones. Neither step needs a platform SDK.
// With --no-bundles it leaves out the first, which takes most of the time.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportForPhones, expo } from "./lib/expo.mjs";
import { brokenNativePromises } from "./lib/native_checks.mjs";
import { ROOT } from "./lib/run.mjs";

const folder = mkdtempSync(join(tmpdir(), "fitness-native-"));
try {
    if (!process.argv.includes("--no-bundles"))
        exportForPhones(join(ROOT, "frontend"), join(folder, "bundles"));

    // In a copy, so that a developer's own ios and android folders stay as they are.
    const copy = join(folder, "frontend");
    const generated = ["node_modules", "dist", "ios", "android"];
    const isSource = (path) => !generated.some((name) => path === join(ROOT, "frontend", name));
    cpSync(join(ROOT, "frontend"), copy, { recursive: true, filter: isSource });
    symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"));
    for (const platform of ["ios", "android"])
        expo(copy, ["prebuild", "--no-install", "--platform", platform]);

    for (const promise of brokenNativePromises(copy)) {
        console.error(`Not so: ${promise}. See "Native changes" in docs/phone_builds.md.`);
        process.exitCode = 1;
    }
} finally {
    rmSync(folder, { recursive: true, force: true });
}
