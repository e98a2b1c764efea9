import { createHash, randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import type { Database } from "../../database/database";
import { migratedPglite, openEmbedded } from "../../database/embedded";
import { openPostgres } from "../../database/postgres";
import { MIGRATIONS_FOLDER } from "../../settings/paths";

/** A migrated, empty PGlite, kept between runs, since making one takes seconds. */
async function template(): Promise<Blob> {
    const hash = createHash("sha256").update(readFileSync(join(MIGRATIONS_FOLDER, "meta/_journal.json")));
    for (const name of readdirSync(MIGRATIONS_FOLDER).filter((file) => file.endsWith(".sql"))) {
        hash.update(readFileSync(join(MIGRATIONS_FOLDER, name)));
    }
    const folder = join(tmpdir(), "fitness-test-databases");
    const path = join(folder, `${hash.digest("hex")}.tar`);
    if (!existsSync(path)) {
        const client = await migratedPglite({});
        const dump = await client.dumpDataDir("none");
        await client.close();
        const draft = join(folder, randomUUID());
        mkdirSync(folder, { recursive: true });
        writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
        renameSync(draft, path);
    }
    return new Blob([readFileSync(path)]);
}

async function administer(serverUrl: string, statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty database on a PostgreSQL server. */
export async function createDatabase(serverUrl: string) {
    const name = `test_${randomUUID().replaceAll("-", "")}`;
    await administer(serverUrl, `create database ${name}`);
    const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
    return { url, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}

/** A fresh database: on the server at TEST_DATABASE_URL if that is set, else PGlite in memory. */
export async function openTestDatabase(): Promise<Database> {
    const serverUrl = process.env.TEST_DATABASE_URL;
    if (!serverUrl) return openEmbedded({ loadDataDir: await template() });
    const { url, drop } = await createDatabase(serverUrl);
    const db = await openPostgres(url);
    const { close } = db;
    return Object.assign(db, { close: () => close().then(drop) });
}
