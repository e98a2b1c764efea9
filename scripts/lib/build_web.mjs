import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expoEnvironment } from "./expo.mjs";
import { ROOT, run } from "./run.mjs";

const STAMP = join(ROOT, "frontend/dist/.sources");
const NOT_SOURCE = /^(node_modules|dist|tests|android|ios|\.expo|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

function sourcesIn(folder) {
    return readdirSync(join(ROOT, folder), { withFileTypes: true })
        .filter(({ name }) => !NOT_SOURCE.test(name))
        .flatMap((entry) =>
            entry.isDirectory() ? sourcesIn(`${folder}/${entry.name}`) : `${folder}/${entry.name}`,
        );
}

function fingerprint() {
    const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
    const hash = createHash("sha256").update(JSON.stringify(settings.sort()));
    for (const path of ["package-lock.json", ...sourcesIn("core"), ...sourcesIn("frontend")].sort()) {
        hash.update(path).update(readFileSync(join(ROOT, path)));
    }
    return hash.digest("hex");
}

/** Exports the web app to frontend/dist, unless that was made from the sources as they are now. */
export function buildWebIfStale() {
    const sources = fingerprint();
    if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === sources) return;
    console.log("Building the web app.");
    run("npm", ["run", "build:web"], { env: expoEnvironment() });
    writeFileSync(STAMP, sources);
}
