import { email } from "@fitness/core/contract/fields";
import { z } from "zod";
import type { Database } from "../database/database";
import { openPostgres } from "../database/postgres";
import { setRole } from "../domains/accounts";
import { databaseUrl, readSettings } from "../settings/environment";

const USAGE = "Usage: womens-fitness-manage grant-editor <e-mail> | remove-editor <e-mail>";

async function changeRole(db: Database, address: string, role: "editor" | "member"): Promise<string> {
    if (!(await setRole(db, address, role))) {
        throw new Error(`${address} has no account. Sign in with it once, then try again.`);
    }
    return `${address} is ${role === "editor" ? "now" : "no longer"} an editor.`;
}

const COMMANDS = new Map<string, (db: Database, address: string) => Promise<string>>([
    ["grant-editor", (db, address) => changeRole(db, address, "editor")],
    ["remove-editor", (db, address) => changeRole(db, address, "member")],
]);

try {
    const [name = "", typed] = process.argv.slice(2);
    const command = COMMANDS.get(name);
    const address = email.safeParse(typed).data;
    if (!command || !address) throw new Error(USAGE);
    const { DATABASE_URL } = readSettings(z.object({ DATABASE_URL: databaseUrl }), process.env);
    const db = await openPostgres(DATABASE_URL, 1);
    console.log(await command(db, address).finally(() => db.close()));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
