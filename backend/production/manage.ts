import { email } from "@fitness/core/contract/fields";
import { eq } from "drizzle-orm";
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Context } from "../domains/context";
import { setRole } from "../domains/accounts";
import { lookUpMembers } from "../domains/operator/look_up";
import { resetNickname, setLeaderboardBar } from "../domains/operator/moderation";
import { deleteMember } from "../domains/own_data/deletion";
import { users } from "../models/users";
import { environment, readSettings } from "../settings/environment";
import { productionContext } from "./context";

interface Command {
    takes: string;
    run(argument: string): Promise<void> | void;
}

async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
    const context = await productionContext(readSettings(environment, process.env));
    await work(context).finally(() => context.db.close());
}

/** Only an address will do, since a nickname can change hands. `change` says what became of her. */
function accountCommand(
    change: (context: Context, her: typeof users.$inferSelect) => Promise<string>,
): Command {
    return {
        takes: "e-mail",
        run(typed) {
            const address = email.safeParse(typed).data;
            if (!address)
                throw new Error(`${typed} is not an e-mail address. find-member gives a nickname's address.`);
            return withContext(async (context) => {
                const [her] = await context.db.select().from(users).where(eq(users.email, address));
                if (!her) throw new Error(`${address} has no account. One is made at the first sign-in.`);
                console.log(`${address} ${await change(context, her)}.`);
            });
        },
    };
}

/** It opens no database itself, which would migrate the empty one that a restore needs. */
function scriptCommand(name: string): Command {
    return {
        takes: "folder",
        run(folder) {
            const script = fileURLToPath(new URL(`../../scripts/${name}.sh`, import.meta.url));
            const { status, error } = spawnSync("sh", [script, folder], { stdio: "inherit" });
            if (status !== 0) throw error ?? new Error(`The ${name} failed.`);
        },
    };
}

const COMMANDS = new Map<string, Command>(
    Object.entries({
        "find-member": {
            takes: "nickname or e-mail",
            run: (typed: string) =>
                withContext(async (context) => {
                    const members = await lookUpMembers(context, typed);
                    if (members.length === 0) throw new Error("No member has that nickname or address.");
                    console.log(JSON.stringify(members, null, 4));
                }),
        },
        "grant-editor": accountCommand(({ db }, her) =>
            setRole(db, her.email, "editor").then(() => "is now an editor"),
        ),
        "remove-editor": accountCommand(({ db }, her) =>
            setRole(db, her.email, "member").then(() => "is no longer an editor"),
        ),
        "reset-nickname": accountCommand((context, her) =>
            resetNickname(context, her).then((nickname) => `is now called ${nickname}`),
        ),
        "bar-from-leaderboard": accountCommand((context, her) =>
            setLeaderboardBar(context, her.id, true).then(() => "is off the leaderboard and cannot join"),
        ),
        "allow-on-leaderboard": accountCommand((context, her) =>
            setLeaderboardBar(context, her.id, false).then(() => "may join the leaderboard"),
        ),
        "delete-account": accountCommand((context, her) =>
            deleteMember(context, her.id).then(() => "has been deleted"),
        ),
        backup: scriptCommand("backup"),
        restore: scriptCommand("restore"),
    }),
);

async function manage([name = "", argument, ...extra]: string[]): Promise<void> {
    const command = COMMANDS.get(name);
    if (!command || argument === undefined || extra.length > 0) {
        const lines = [...COMMANDS].map(
            ([each, { takes }]) => `    womens-fitness-manage ${each} <${takes}>`,
        );
        throw new Error(["Usage:", ...lines].join("\n"));
    }
    // A variable that is already set wins over the file.
    if (existsSync(".env")) process.loadEnvFile();
    await command.run(argument);
}

await manage(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
