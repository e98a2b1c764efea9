import { PGlite } from "@electric-sql/pglite";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { openEmbedded } from "../../database/embedded";

export const STORED = new URL("../../../e2e/releases/stored/", import.meta.url);

export const storedRelease = (file: string) =>
    JSON.parse(gunzipSync(readFileSync(new URL(file, STORED))).toString());

/** Restores the dump as it was, and then opens it as today's server does, migrations and all. */
export async function migrated(dump: string) {
    const restored = await PGlite.create();
    await restored.exec(dump);
    const loadDataDir = await restored.dumpDataDir("none");
    await restored.close();
    return openEmbedded({ loadDataDir });
}
