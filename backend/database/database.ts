import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** Drizzle's query builders, inside a transaction or outside one. */
export type Queries = Omit<PgDatabase<PgQueryResultHKT>, "transaction">;

export type Database = Queries & {
    /** Query only through `tx` inside `work`: the outer handle would wait for the transaction for ever. */
    transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
};
