import { instantOf } from "@fitness/core/time/instants";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** SQL for a hot path. PostgreSQL plans it once per connection, so a name must always mean the same text. */
export interface Statement {
    name: string;
    text: string;
}

/** Drizzle's query builders and raw statements, inside a transaction or outside one. */
export type Queries = Omit<PgDatabase<PgQueryResultHKT>, "transaction"> & {
    /** On both drivers, dates come back as `PlainDate`, times as `Instant`, and counts and sums as numbers. */
    run<Row>(statement: Statement, params?: unknown[]): Promise<Row[]>;
};

export type Database = Queries & {
    /** Query only through `tx` inside `work`: the outer handle would wait for the transaction for ever. */
    transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
};

const [INT8, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** How `run` reads the types on which the two drivers differ. */
export const COLUMN_PARSERS: Record<number, (text: string) => unknown> = {
    [INT8]: Number,
    [NUMERIC]: Number,
    [DATE]: String,
    [TIMESTAMPTZ]: instantOf,
};
