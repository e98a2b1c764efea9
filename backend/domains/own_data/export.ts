import { eq } from "drizzle-orm";
import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import type { ContentSnapshot } from "../content/snapshot";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { users } from "../../models/users";
import { signedOut } from "../access";
import { transactionInHerTurn } from "../turns";
import { EXPORTED_TABLES, exportedColumns, type OwnedModel } from "./exported_tables";

type Row = Record<string, unknown>;

function rowsOf(tx: Queries, userId: string, model: OwnedModel): Promise<Row[]> {
    const columns = exportedColumns(model);
    const order = [columns.date, columns.createdAt].filter((column) => column !== undefined);
    return tx
        .select(columns)
        .from(model)
        .where(eq(model.userId, userId))
        .orderBy(...order);
}

/** Puts a name beside each id of content, since an id tells her nothing. */
function named(row: Row, { recipes, exercises, deletedExercises }: ContentSnapshot): Row {
    const recipeTitle = (id: unknown) => recipes.get(String(id))?.title ?? null;
    const exerciseName = (id: unknown) =>
        exercises.get(String(id))?.name ?? deletedExercises.get(String(id)) ?? null;
    return {
        ...("exerciseId" in row && { name: exerciseName(row.exerciseId) }),
        ...row,
        ...("replacementId" in row && { replacementName: exerciseName(row.replacementId) }),
        ...("recipeId" in row && { title: recipeTitle(row.recipeId) }),
        ...(Array.isArray(row.recipeIds) && { recipeTitles: row.recipeIds.map(recipeTitle) }),
    };
}

async function readAllHers(tx: Queries, userId: string) {
    // Every write locks her row, so the tables agree with each other.
    const [user] = await tx
        .select(exportedColumns(users))
        .from(users)
        .where(eq(users.id, userId))
        .for("share");
    if (!user) throw signedOut();
    const tables: Record<string, Row[]> = {};
    for (const [name, model] of Object.entries(EXPORTED_TABLES))
        tables[name] = await rowsOf(tx, userId, model);
    return { user, tables };
}

/** Null for a photo that she deleted while the export ran. */
function base64Of(path: string): Promise<string | null> {
    return readFile(path, "base64").catch((error) =>
        error.code === "ENOENT" ? null : Promise.reject(error),
    );
}

/** Her data as JSON text. Photos are read one at a time as the client takes them, outside the transaction. */
export async function exportMember(context: Context, userId: string): Promise<Readable> {
    const { user, tables } = await transactionInHerTurn(context, userId, (tx) => readAllHers(tx, userId));
    const content = await context.content.current();

    async function* parts() {
        yield `{"exportedAt":${JSON.stringify(context.now())},\n"user":${JSON.stringify(user)},\n`;
        for (const [name, rows] of Object.entries(tables))
            yield `"${name}":${JSON.stringify(rows.map((row) => named(row, content)))},\n`;
        yield `"files":[`;
        for (const [place, { id, contentType }] of (tables.media ?? []).entries()) {
            const base64 = await base64Of(context.media.pathOf(String(id)));
            yield `${place > 0 ? "," : ""}\n${JSON.stringify({ mediaId: id, contentType, base64 })}`;
        }
        yield "]}\n";
    }
    return Readable.from(parts(), { objectMode: false });
}
