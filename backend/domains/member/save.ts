import { memberHead, type MemberHead } from "@fitness/core/contract/member";
import { MEMBER_TABLES } from "@fitness/core/contract/tables";
import { nicknameKey } from "@fitness/core/points/leaderboard";
import { Refusal } from "@fitness/core/refusal";
import { TABLE_NAMES, type Changes, type TableName } from "@fitness/core/sync/tables";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { columnOf, type Columns } from "../../database/columns";
import type { Queries } from "../../database/database";
import { isUniqueViolation } from "../../database/failures";
import { isAnyOf, tableFromJson } from "../../database/json";
import { preparedByForm } from "../../database/prepared";
import { appliedWrites } from "../../models/applied_writes";
import { removals } from "../../models/removals";
import { users } from "../../models/users";
import { pruneNowAndThen } from "./pruning";
import type { StoredHead } from "./read";
import { MODELS, rowColumns, type MemberModel } from "./table_models";

const USER_ID = sql.placeholder("userId");
const REVISION = sql.placeholder("revision");

async function saveSettings(tx: Queries, { user, goalHistory }: MemberHead): Promise<void> {
    const { id, email, role, createdAt, ...settings } = user;
    try {
        await tx
            .update(users)
            .set({ ...settings, nicknameKey: user.nickname && nicknameKey(user.nickname), goalHistory })
            .where(eq(users.id, id));
    } catch (error) {
        if (!isUniqueViolation(error)) throw error;
        throw new Refusal(409, "nickname_taken", "That nickname is taken. Please choose another.");
    }
}

/** Adds or replaces her rows. They come as JSON in the placeholder `rows`, with the fields of `given`. */
function upsert(db: Queries, model: MemberModel, rows: string, given: Columns, key: PgColumn[]) {
    // An insert from a select must fill every column.
    const values = Object.entries(getTableColumns(model)).map(([field, column]) => {
        if (column === model.userId) return USER_ID;
        if (column === model.revision) return REVISION;
        return field in given ? sql.identifier(field) : sql`${column.default ?? null}`;
    });
    const replaced = Object.entries({ ...given, revision: model.revision }).map(([field, column]) => [
        field,
        sql`excluded.${sql.identifier(column.name)}`,
    ]);
    return db
        .insert(model)
        .select(sql`select ${sql.join(values, sql`, `)} from ${tableFromJson(sql.placeholder(rows), given)}`)
        .onConflictDoUpdate({ target: [model.userId, ...key], set: Object.fromEntries(replaced) });
}

const keyColumn = (table: TableName) => columnOf(MODELS[table], MEMBER_TABLES[table].key);

function putRows(db: Queries, table: TableName) {
    const name = `put_${table}`;
    return db.$with(name).as(upsert(db, MODELS[table], name, rowColumns(table), [keyColumn(table)]));
}

function removeRows(db: Queries, table: TableName) {
    const name = `remove_${table}`;
    const model: MemberModel = MODELS[table];
    const named = and(eq(model.userId, USER_ID), isAnyOf(keyColumn(table), sql.placeholder(name)));
    return db.$with(name).as(db.delete(model).where(named));
}

function recordRemovals(db: Queries) {
    const { table, key } = removals;
    return db.$with("record_removals").as(upsert(db, removals, "removals", { table, key }, [table, key]));
}

function recordWrite(db: Queries) {
    const write = {
        userId: USER_ID,
        id: sql.placeholder("key"),
        route: sql.placeholder("route"),
        overtaken: sql.placeholder("overtaken"),
    };
    return db.$with("record_write").as(db.insert(appliedWrites).values(write));
}

type SaveForm = { put: TableName[]; removeFrom: TableName[]; hasKey: boolean };

/** Each step is a CTE of one query, so a write takes one round trip however many tables it changes. */
const saveQuery = preparedByForm((db, { put, removeFrom, hasKey }: SaveForm) => {
    const steps = [
        ...put.map((table) => putRows(db, table)),
        ...removeFrom.map((table) => removeRows(db, table)),
        ...(removeFrom.length > 0 ? [recordRemovals(db)] : []),
        ...(hasKey ? [recordWrite(db)] : []),
    ];
    const fields = ["revision", "fullSyncBefore", ...Object.keys(memberHead.shape.totals.shape)];
    return db
        .with(...steps)
        .update(users)
        .set(Object.fromEntries(fields.map((field) => [field, sql.placeholder(field)])))
        .where(eq(users.id, USER_ID));
});

/** Stores all that one write changed under her next revision, with the write's key if it has one. */
export async function saveMember(
    tx: Queries,
    before: StoredHead,
    after: MemberHead,
    changes: Changes,
    write: { key: string | undefined; route: string; overtaken?: boolean; uncoversRows?: boolean },
): Promise<void> {
    const [userId, revision] = [before.user.id, before.revision + 1];
    if (after.user !== before.user || after.goalHistory !== before.goalHistory) await saveSettings(tx, after);

    const keysRemovedFrom = (table: TableName) =>
        changes.removals.filter((removal) => removal.table === table).map(({ key }) => key);
    const put = TABLE_NAMES.filter((table) => changes.rows[table]);
    const removeFrom = TABLE_NAMES.filter((table) => keysRemovedFrom(table).length > 0);
    await saveQuery(tx, { put, removeFrom, hasKey: write.key !== undefined }).execute({
        userId,
        revision,
        fullSyncBefore: write.uncoversRows ? revision : before.fullSyncBefore,
        ...after.totals,
        overtaken: false,
        ...write,
        ...Object.fromEntries(put.map((table) => [`put_${table}`, JSON.stringify(changes.rows[table])])),
        ...Object.fromEntries(removeFrom.map((table) => [`remove_${table}`, keysRemovedFrom(table)])),
        removals: JSON.stringify(changes.removals),
    });
    await pruneNowAndThen(tx, userId, revision);
}
