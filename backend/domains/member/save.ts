import type { MemberHead } from "@fitness/core/contract/member";
import { KEY_FIELDS, TABLE_NAMES, type Changes, type TableName } from "@fitness/core/sync/tables";
import { Refusal } from "@fitness/core/refusal";
import { nicknameKey } from "@fitness/core/points/leaderboard";
import type { Queries } from "../../database/database";
import { isUniqueViolation } from "../../database/failures";
import { statementFor } from "../../database/shape";
import type { StoredHead } from "./read";
import { ROW_SHAPES, TOTALS_SHAPE, USER_SHAPE } from "./shapes";

const OWN_FIELDS = ["id", "email", "role", "createdAt"];
const SETTING_FIELDS = USER_SHAPE.fields.filter((field) => !OWN_FIELDS.includes(field));

// Keys are kept far longer than a phone waits to resend, and a later repeat still meets the row's own id.
const PRUNE_EVERY_REVISIONS = 200;
const PRUNE_KEYS = {
    name: "prune_applied_writes",
    text: "delete from applied_writes where user_id = $1 and created_at < now() - interval '1 year'",
};

const SAVE_SETTINGS = {
    name: "save_settings",
    text: `update users set nickname_key = $3, goal_history = $4::text::jsonb,
               ${SETTING_FIELDS.map((field) => `${USER_SHAPE.column(field)} = given."${field}"`).join(", ")}
           from json_to_record($2::text::json) as given(${USER_SHAPE.recordType}) where users.id = $1`,
};

async function saveSettings(tx: Queries, { user, goalHistory }: MemberHead): Promise<void> {
    const key = user.nickname && nicknameKey(user.nickname);
    try {
        await tx.run(SAVE_SETTINGS, [user.id, JSON.stringify(user), key, JSON.stringify(goalHistory)]);
    } catch (error) {
        if (!isUniqueViolation(error)) throw error;
        throw new Refusal(409, "nickname_taken", "That nickname is taken. Please choose another.");
    }
}

function upsertSql(table: TableName, rows: string): string {
    const shape = ROW_SHAPES[table];
    const columns = shape.fields.map(shape.column);
    return `insert into ${shape.table} (user_id, revision, ${columns.join(", ")})
        select $1, $2, * from json_to_recordset(${rows}::text::json) as given(${shape.recordType})
        on conflict (user_id, ${shape.column(KEY_FIELDS[table])}) do update
        set revision = $2, modified_at = now(), ${columns.map((column) => `${column} = excluded.${column}`).join(", ")}`;
}

function removeSql(table: TableName, keys: string): string[] {
    const [shape, key] = [ROW_SHAPES[table], KEY_FIELDS[table]];
    return [
        `delete from ${shape.table} where user_id = $1 and ${shape.column(key)} = any(${keys}::text[]::${shape.type(key)}[])`,
        `insert into removals (user_id, revision, table_name, key) select $1, $2, '${table}', unnest(${keys}::text[])
         on conflict (user_id, table_name, key) do update set revision = $2, modified_at = now()`,
    ];
}

/** Stores all that one write changed under her next revision, with the write's key if it has one. */
export async function saveMember(
    tx: Queries,
    before: StoredHead,
    after: MemberHead,
    { rows, removals }: Changes,
    write: { key: string | undefined; route: string },
): Promise<void> {
    const [userId, revision] = [before.user.id, before.revision + 1];
    if (after.user !== before.user || after.goalHistory !== before.goalHistory) await saveSettings(tx, after);

    const values: unknown[] = [userId, revision, JSON.stringify(after.totals)];
    const parameter = (value: unknown) => `$${values.push(value)}`;
    const puts = TABLE_NAMES.filter((table) => rows[table]).map(
        (table) => [table, parameter(JSON.stringify(rows[table]))] as const,
    );
    const removed = [...new Set(removals.map(({ table }) => table))].map(
        (table) =>
            [
                table,
                parameter(removals.filter((each) => each.table === table).map(({ key }) => key)),
            ] as const,
    );
    const applied = write.key && `${parameter(write.key)}, ${parameter(write.route)}`;

    const statement = statementFor(`save ${puts.join()} - ${removed.join()} - ${applied}`, () => {
        const totals = TOTALS_SHAPE.fields.map((field) => `${TOTALS_SHAPE.column(field)} = given."${field}"`);
        const steps = [
            `update users set revision = $2, modified_at = now(), ${totals.join(", ")}
             from json_to_record($3::text::json) as given(${TOTALS_SHAPE.recordType}) where users.id = $1`,
            ...puts.map(([table, given]) => upsertSql(table, given)),
            ...removed.flatMap(([table, keys]) => removeSql(table, keys)),
            ...(applied ? [`insert into applied_writes (user_id, id, route) values ($1, ${applied})`] : []),
        ];
        return `with ${steps.map((step, index) => `step_${index} as (${step})`).join(", ")} select`;
    });
    await tx.run(statement, values);
    if (revision % PRUNE_EVERY_REVISIONS === 0) await tx.run(PRUNE_KEYS, [userId]);
}
