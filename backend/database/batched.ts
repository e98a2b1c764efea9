// A round trip costs more than one member's rows, so calls that arrive together share a query.
import DataLoader from "dataloader";
import { sql, type SQL } from "drizzle-orm";
import { isOutage } from "./failures";
import { fieldsWithTypes, type SqlTypes } from "./json";

/** Small enough that a busy process still uses several connections. */
const MOST_IN_A_BATCH = 16;

/** The table `asked`, with a row for each call of the batch. `types` names the values that a call gives. */
export function askedTable(types: SqlTypes): SQL {
    const calls = sql`json_to_recordset(${sql.placeholder("calls")}::text::json) as ${fieldsWithTypes(types)}`;
    // Without the limit, PostgreSQL expects a hundred rows and may read all of a table to join them.
    return sql`(select * from rows from (${calls}) with ordinality limit ${sql.raw(String(MOST_IN_A_BATCH))}) asked`;
}

/** One of a call's values, in a query over `askedTable`. */
export const asked = (name: string) => sql`asked.${sql.identifier(name)}`;

export const ORDER_ASKED = asked("ordinality");

type BatchQuery<Result> = { execute(values: { calls: string }): Promise<Result[]> };

const loaders = new WeakMap<BatchQuery<unknown>, DataLoader<object, unknown>>();

function loaderOf<Result>(query: BatchQuery<Result>) {
    async function execute(calls: readonly object[]): Promise<(Result | Error)[]> {
        try {
            return await query.execute({ calls: JSON.stringify(calls) });
        } catch (error) {
            if (calls.length === 1 || isOutage(error)) return calls.map(() => error as Error);
            // A query that was refused stored nothing, and one member's fault must not fail the others.
            return (await Promise.all(calls.map((call) => execute([call])))).flat();
        }
    }
    return new DataLoader(execute, {
        cache: false,
        maxBatchSize: MOST_IN_A_BATCH,
        batchScheduleFn: (send) => setImmediate(send),
    });
}

/**
 * Runs a prepared query that gives one row for each row of `askedTable`, in `ORDER_ASKED`, and gives this
 * call's row. A call that arrives alone waits for no other.
 */
export function executeInBatch<Result>(query: BatchQuery<Result>, values: object): Promise<Result> {
    const loader = loaders.get(query) ?? loaderOf(query);
    loaders.set(query, loader);
    return loader.load(values) as Promise<Result>;
}
