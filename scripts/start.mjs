import { existsSync } from "node:fs";

// The packed release holds the built app and no sources.
if (existsSync(new URL("../backend/stand_in/main.ts", import.meta.url))) {
    (await import("./lib/install.mjs")).installIfMissing();
    (await import("./lib/build_web.mjs")).buildWebIfStale();
    (await import("tsx/esm/api")).register();
    await import("../backend/stand_in/main.ts");
} else {
    await import("../backend/dist/stand_in.mjs");
}
