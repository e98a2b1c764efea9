import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { signedOut } from "../access";

type Row = Record<string, unknown>;

/** Columns that prove who she is or what she bought. An export gets passed around, so it holds none. */
const SECRET = /hash|token|secret|challenge|receipt/;
/** At Google Play these are purchase tokens. */
const SECRET_COLUMNS = ["subscriptions.id", "subscriptions.replaces"];
const BOOKKEEPING = ["user_id", "revision", "nickname_key"];

// Asked of the database, so that a new table about a member is exported without a change here.
const MEMBER_TABLES = {
    name: "member_tables",
    text: `select table_name::text as name, jsonb_agg(column_name order by ordinal_position) as columns
           from information_schema.columns where table_schema = current_schema()
           group by table_name having table_name = 'users' or bool_or(column_name = 'user_id')
           order by table_name`,
};

const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

function rowsOf(tx: Queries, userId: string, { name, columns }: { name: string; columns: string[] }) {
    const fields = columns
        .filter((column) => !SECRET.test(column) && !BOOKKEEPING.includes(column))
        .filter((column) => !SECRET_COLUMNS.includes(`${name}.${column}`))
        .map((column) => `"${column}" as "${camelCase(column)}"`);
    const order = ["date", "created_at"].filter((column) => columns.includes(column));
    const text = `select ${fields} from "${name}" where ${name === "users" ? "id" : "user_id"} = $1
                  ${order.length > 0 ? `order by ${order}` : ""}`;
    // Unnamed, since a migration changes the text under a running process.
    return tx.run<Row>({ name: "", text }, [userId]);
}

async function readTables(tx: Queries, userId: string): Promise<Record<string, Row[]>> {
    // Every write locks her row, so the tables agree with each other.
    const lock = { name: "share_member", text: "select 1 from users where id = $1 for share" };
    if ((await tx.run(lock, [userId])).length === 0) throw signedOut();
    const tables: Record<string, Row[]> = {};
    for (const table of await tx.run<{ name: string; columns: string[] }>(MEMBER_TABLES)) {
        tables[camelCase(table.name)] = await rowsOf(tx, userId, table);
    }
    return tables;
}

/** Null for a photo that she deleted while the export ran. */
function base64Of(path: string): Promise<string | null> {
    return readFile(path, "base64").catch((error) =>
        error.code === "ENOENT" ? null : Promise.reject(error),
    );
}

/** Her data as JSON text. Photos are read one at a time as the client takes them, outside the transaction. */
export async function exportMember(context: Context, userId: string): Promise<Readable> {
    const { users = [], ...tables } = await context.db.transaction((tx) => readTables(tx, userId));

    async function* parts() {
        yield `{"exportedAt":${JSON.stringify(context.now())},\n"user":${JSON.stringify(users[0])},\n`;
        for (const [name, rows] of Object.entries(tables)) yield `"${name}":${JSON.stringify(rows)},\n`;
        yield `"files":[`;
        for (const [place, { id, contentType }] of (tables.media ?? []).entries()) {
            const base64 = await base64Of(context.media.pathOf(String(id)));
            yield `${place > 0 ? "," : ""}\n${JSON.stringify({ mediaId: id, contentType, base64 })}`;
        }
        yield "]}\n";
    }
    return Readable.from(parts(), { objectMode: false });
}
