import { build } from "esbuild";
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

const ENTRY_POINTS = {
    server: "backend/production/server.ts",
    manage: "backend/production/manage.ts",
    stand_in: "backend/stand_in/main.ts",
};

// The bundled CommonJS packages call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);`;

/**
 * Compiles each entry point to one file in backend/dist. The root package's `dependencies` stay outside,
 * since they hold native code, WebAssembly or static files.
 */
export async function buildServer(names = Object.keys(ENTRY_POINTS)) {
    const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
    const built = await build({
        absWorkingDir: ROOT,
        entryPoints: names.map((name) => ({ in: ENTRY_POINTS[name], out: name })),
        outdir: "backend/dist",
        outExtension: { ".js": ".mjs" },
        bundle: true,
        platform: "node",
        format: "esm",
        target: "node20",
        external: Object.keys(dependencies),
        banner: { js: BANNER },
        metafile: true,
        write: false,
    });
    mkdirSync(join(ROOT, "backend/dist"), { recursive: true });
    // Moved into place, so that a server that starts meanwhile never reads half a file.
    for (const { path, contents } of built.outputFiles) {
        const draft = `${path}.${randomUUID()}`;
        writeFileSync(draft, contents, { mode: 0o755 });
        renameSync(draft, path);
    }
    return built;
}
