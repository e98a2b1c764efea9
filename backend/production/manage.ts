import { email } from "@fitness/core/contract/fields";
import { eq } from "drizzle-orm";
import type { Context } from "../domains/context";
import { setRole } from "../domains/accounts";
import { deleteMember } from "../domains/own_data/deletion";
import { users } from "../models/users";
import { environment, readSettings } from "../settings/environment";
import { productionContext } from "./context";

interface Command {
    run(context: Context, account: { id: string; email: string }): Promise<unknown>;
    outcome: string;
}

const COMMANDS = new Map<string, Command>([
    ["grant-editor", { run: ({ db }, her) => setRole(db, her.email, "editor"), outcome: "is now an editor" }],
    [
        "remove-editor",
        { run: ({ db }, her) => setRole(db, her.email, "member"), outcome: "is no longer an editor" },
    ],
    ["delete-account", { run: (context, her) => deleteMember(context, her.id), outcome: "has been deleted" }],
]);

async function manage(name = "", typedAddress?: string): Promise<string> {
    const command = COMMANDS.get(name);
    const address = email.safeParse(typedAddress).data;
    if (!command || !address) {
        throw new Error(`Usage: womens-fitness-manage <${[...COMMANDS.keys()].join(" | ")}> <e-mail>`);
    }
    const context = await productionContext(readSettings(environment, process.env));
    try {
        const [account] = await context.db.select().from(users).where(eq(users.email, address));
        if (!account) throw new Error(`${address} has no account. One is made at the first sign-in.`);
        await command.run(context, account);
        return `${address} ${command.outcome}.`;
    } finally {
        await context.db.close();
    }
}

await manage(process.argv[2], process.argv[3]).then(console.log, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
