import type { MemberHead, MemberRows, Removal } from "@fitness/core/contract/member";
import { isList, type Selector, type Slice } from "@fitness/core/sync/slice";
import type { TableName } from "@fitness/core/sync/tables";
import type { Queries } from "../../database/database";
import { statementFor } from "../../database/shape";
import { signedOut } from "../access";
import { ENTITLEMENT_SHAPE, ROW_SHAPES, TOTALS_SHAPE, USER_SHAPE } from "./shapes";

export interface StoredHead extends MemberHead {
    revision: number;
    contentVersion: number;
}

/** What to read beside the rows. It all comes from one statement, so it is all of one revision. */
interface Extras {
    head?: boolean;
    /** Just her zone, for a read that needs no more of the head. */
    timezone?: boolean;
    /** Which of these writes have been applied. */
    writeIds?: string[];
    /** Only rows changed after this revision, and the removals since. */
    since?: number;
}

interface Found {
    rows: Partial<MemberRows>;
    head: StoredHead;
    timezone: string;
    applied: { id: string; route: string }[];
    removals: Removal[];
}

const objectOf = (selectList: string) => `(select row_to_json(r) from (select ${selectList}) r)`;
const listOf = (query: string) => `(select coalesce(json_agg(r), '[]') from (${query}) r)`;

const HEAD = `select ${objectOf(USER_SHAPE.selectList)} as "user", ${objectOf(TOTALS_SHAPE.selectList)} as totals,
    ${objectOf(ENTITLEMENT_SHAPE.selectList)} as entitlement, users.goal_history as "goalHistory", users.revision,
    coalesce((select version from content_version), 0) as "contentVersion"
    from users join entitlements on entitlements.user_id = users.id where users.id = $1`;

const LOCK = { name: "lock_member", text: `${HEAD} for no key update of users` };

/** Her writes take turns from here to the end of the transaction. */
export async function lockMember(tx: Queries, userId: string): Promise<StoredHead> {
    const [head] = await tx.run<StoredHead>(LOCK, [userId]);
    if (!head) throw signedOut();
    return head;
}

type Test = { field: string; operator: "any" | ">=" | "<="; parameter: number };
type Plan = { table: TableName; selects: { tests: Test[]; highest?: string }[] }[];

/** Parts a slice into its form, which names the statement, and its values, which go into `values`. */
function planOf(slice: Slice, values: unknown[]): Plan {
    const testsOf = ({ where = {} }: Selector) =>
        Object.entries(where).flatMap(([field, condition = {}]): Test[] => {
            if (isList(condition)) return [{ field, operator: "any", parameter: values.push(condition) }];
            const bounds = [[">=", condition.from] as const, ["<=", condition.to] as const];
            return bounds.flatMap(([operator, value]) =>
                value === undefined ? [] : [{ field, operator, parameter: values.push(value) }],
            );
        });
    return (Object.entries(slice) as [TableName, readonly Selector[]][]).map(([table, selectors]) => ({
        table,
        selects: selectors.map((selector) => ({ tests: testsOf(selector), highest: selector.highest })),
    }));
}

function rowsSql({ table, selects }: Plan[number], since: string | undefined): string {
    const shape = ROW_SHAPES[table];
    const queries = selects.map(({ tests, highest }) => {
        const conditions = tests.map(({ field, operator, parameter }) =>
            operator === "any"
                ? `${shape.column(field)} = any($${parameter}::${shape.type(field)}[])`
                : `${shape.column(field)} ${operator} $${parameter}`,
        );
        const where = ["user_id = $1", ...conditions, ...(since ? [`revision > ${since}`] : [])].join(
            " and ",
        );
        const top = highest ? ` order by ${shape.column(highest)} desc limit 1` : "";
        return `(select ${shape.selectList} from ${shape.table} where ${where}${top})`;
    });
    return `${listOf(queries.join(" union all "))} as "${table}"`;
}

/** A slice of her rows in one statement. A row that two selectors match comes twice. */
export async function readMember<Asked extends Extras>(
    db: Queries,
    userId: string,
    slice: Slice,
    extras: Asked,
) {
    const values: unknown[] = [userId];
    const plan = planOf(slice, values);
    const writeIds = extras.writeIds && `$${values.push(extras.writeIds)}`;
    const since = extras.since === undefined ? undefined : `$${values.push(extras.since)}`;

    const statement = statementFor(
        JSON.stringify([plan, writeIds, since, extras.head, extras.timezone]),
        () => {
            const applied = `select id, route from applied_writes where user_id = $1 and id = any(${writeIds}::uuid[])`;
            const removals = `select table_name as "table", key from removals where user_id = $1 and revision > ${since}`;
            const columns = [
                `${objectOf(plan.map((part) => rowsSql(part, since)).join(", "))} as rows`,
                extras.head && `(select row_to_json(r) from (${HEAD}) r) as head`,
                extras.timezone && "(select timezone from users where id = $1) as timezone",
                writeIds && `${listOf(applied)} as applied`,
                since && `${listOf(removals)} as removals`,
            ];
            return `select ${columns.filter(Boolean).join(", ")}`;
        },
    );

    const [found] = await db.run<Found>(statement, values);
    if (!found || found.head === null || found.timezone === null) throw signedOut();
    type Given = { head: "head"; timezone: "timezone"; writeIds: "applied"; since: "removals" };
    return found as Pick<Found, "rows" | Given[keyof Asked & keyof Given]>;
}
