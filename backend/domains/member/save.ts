import { memberHead, type MemberHead } from "@fitness/core/contract/member";
import { MEMBER_TABLES } from "@fitness/core/contract/tables";
import { nicknameKey } from "@fitness/core/points/leaderboard";
import { Refusal } from "@fitness/core/refusal";
import { TABLE_NAMES, type Changes, type TableName } from "@fitness/core/sync/tables";
import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { asked, askedTable, executeInBatch, ORDER_ASKED } from "../../database/batched";
import { columnOf, columnsFor, type Columns } from "../../database/columns";
import type { Queries } from "../../database/database";
import { isUniqueViolation } from "../../database/failures";
import { sqlTypesOf, tableFromJson } from "../../database/json";
import { preparedByForm } from "../../database/prepared";
import { appliedWrites } from "../../models/applied_writes";
import { removals } from "../../models/removals";
import { users } from "../../models/users";
import { isPruningDue, prune } from "./pruning";
import type { StoredHead } from "./read";
import { MODELS, rowColumns, type MemberModel } from "./table_models";

/** What one write did to her data. */
export interface WriteResult {
    data: MemberHead;
    changes: Changes;
    route: string;
    key?: string;
    overtaken?: boolean;
    uncoversRows?: boolean;
}

const USER_ID = asked("userId");
const REVISION = asked("revision");

/** The calls of the batch whose member's row was updated. Every other step acts for these alone. */
const CLAIMED = sql`claimed as asked`;

const HEAD_COLUMNS = {
    revision: users.revision,
    fullSyncBefore: users.fullSyncBefore,
    ...columnsFor(users, memberHead.shape.totals),
};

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

/** An insert from a select must fill every column. */
function everyColumnOf(model: PgTable, values: Record<string, SQL>): SQL {
    const columns = Object.entries(getTableColumns(model));
    return sql.join(
        columns.map(([field, column]) => values[field] ?? sql`${column.default ?? null}`),
        sql`, `,
    );
}

/** Adds or replaces her rows. They come as JSON in the value `rows`, with the fields of `given`. */
function upsert(db: Queries, model: MemberModel, rows: string, given: Columns, key: PgColumn[]) {
    const fields = Object.keys(given).map((field) => [field, sql`given.${sql.identifier(field)}`]);
    const values = everyColumnOf(model, {
        ...Object.fromEntries(fields),
        userId: USER_ID,
        revision: REVISION,
    });
    const replaced = Object.entries({ ...given, revision: model.revision }).map(([field, column]) => [
        field,
        sql`excluded.${sql.identifier(column.name)}`,
    ]);
    return db
        .insert(model)
        .select(sql`select ${values} from ${CLAIMED}, ${tableFromJson(asked(rows), given)}`)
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
    const named = sql`select ${USER_ID}, unnest(${asked(name)}) from ${CLAIMED}`;
    return db
        .$with(name)
        .as(db.delete(model).where(sql`(${model.userId}, ${keyColumn(table)}) in (${named})`));
}

function recordRemovals(db: Queries) {
    const { table, key } = removals;
    return db.$with("record_removals").as(upsert(db, removals, "removals", { table, key }, [table, key]));
}

function recordWrite(db: Queries) {
    const write = { userId: USER_ID, id: asked("key"), route: asked("route"), overtaken: asked("overtaken") };
    const keyed = sql`select ${everyColumnOf(appliedWrites, write)} from ${CLAIMED} where ${write.id} is not null`;
    return db.$with("record_write").as(db.insert(appliedWrites).select(keyed));
}

/** Raises her revision, unless her row has changed or is locked. Waiting for it would hold up the batch. */
function claimMember(db: Queries) {
    const unchanged = db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, USER_ID), eq(users.revision, sql`${REVISION} - 1`)))
        .for("no key update", { skipLocked: true });
    return db.$with("claimed").as(
        db
            .update(users)
            .set(Object.fromEntries(Object.keys(HEAD_COLUMNS).map((field) => [field, asked(field)])))
            .from(sql`calls as asked`)
            .where(eq(users.id, unchanged))
            .returning({ call: sql`asked.*` }),
    );
}

type SaveForm = { put: TableName[]; removeFrom: TableName[] };

/** Each step is a CTE of one query, so a write takes one round trip however many tables it changes. */
const saveQuery = preparedByForm((db, { put, removeFrom }: SaveForm) => {
    const types = {
        ...{ userId: "uuid", key: "uuid", route: "text", overtaken: "boolean", removals: "json" },
        ...sqlTypesOf(HEAD_COLUMNS),
        ...Object.fromEntries(put.map((table) => [`put_${table}`, "json"])),
        ...Object.fromEntries(
            removeFrom.map((table) => [`remove_${table}`, `${keyColumn(table).getSQLType()}[]`]),
        ),
    };
    return db
        .with(
            db.$with("calls", {}).as(sql`select * from ${askedTable(types)}`),
            claimMember(db),
            ...put.map((table) => putRows(db, table)),
            ...removeFrom.map((table) => removeRows(db, table)),
            ...(removeFrom.length > 0 ? [recordRemovals(db)] : []),
            recordWrite(db),
        )
        .select({ saved: sql<boolean>`${ORDER_ASKED} in (select ${ORDER_ASKED} from ${CLAIMED})` })
        .from(sql`calls as asked`)
        .orderBy(ORDER_ASKED);
});

/** Stores her rows, totals and the write's key under her next revision. False if she has changed since `before`. */
async function saveRows(db: Queries, before: StoredHead, result: WriteResult): Promise<boolean> {
    const { data, changes, route, key, overtaken = false, uncoversRows } = result;
    const revision = before.revision + 1;
    const values: Record<string, unknown> = {
        userId: before.user.id,
        revision,
        fullSyncBefore: uncoversRows ? revision : before.fullSyncBefore,
        route,
        key,
        overtaken,
        removals: changes.removals,
        ...data.totals,
    };
    const form: SaveForm = { put: [], removeFrom: [] };
    for (const table of TABLE_NAMES) {
        const removed = changes.removals.filter((removal) => removal.table === table);
        if (changes.rows[table]) {
            form.put.push(table);
            values[`put_${table}`] = changes.rows[table];
        }
        if (removed.length > 0) {
            form.removeFrom.push(table);
            values[`remove_${table}`] = removed.map((removal) => removal.key);
        }
    }
    return (await executeInBatch(saveQuery(db, form), values)).saved;
}

const changesSettings = (before: MemberHead, after: MemberHead) =>
    after.user !== before.user || after.goalHistory !== before.goalHistory;

/** Stores all that one write changed. `before` must come from `lockMember`, in this transaction. */
export async function saveLocked(tx: Queries, before: StoredHead, result: WriteResult): Promise<void> {
    if (changesSettings(before, result.data)) await saveSettings(tx, result.data);
    if (!(await saveRows(tx, before, result))) throw new Error("Her row changed while it was locked.");
    if (isPruningDue(before.revision + 1)) await prune(tx, before.user.id, before.revision + 1);
}

/** The same with no lock. False, with nothing stored, if another change came first or one query cannot do it. */
export async function saveUnlocked(db: Queries, before: StoredHead, result: WriteResult): Promise<boolean> {
    if (changesSettings(before, result.data) || isPruningDue(before.revision + 1)) return false;
    return saveRows(db, before, result);
}
