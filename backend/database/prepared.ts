import type { Queries } from "./database";

type Preparable<Query> = { prepare(name: string): Query };

let queriesNamed = 0;

/**
 * A query that runs often. Building one costs more than running it, so it is built and planned once for each
 * connection, and takes its values through placeholders.
 */
export function prepared<Query>(build: (db: Queries) => Preparable<Query>): (db: Queries) => Query {
    const name = `query_${++queriesNamed}`;
    const built = new WeakMap<Queries, Query>();
    return (db) => {
        if (!built.has(db)) built.set(db, build(db).prepare(name));
        return built.get(db) as Query;
    };
}

/** `prepared`, for a query that has several forms. A form must hold no values, or there would be no end of them. */
export function preparedByForm<Form, Query>(build: (db: Queries, form: Form) => Preparable<Query>) {
    const queries = new Map<string, (db: Queries) => Query>();
    return (db: Queries, form: Form): Query => {
        const key = JSON.stringify(form);
        const query = queries.get(key) ?? prepared((connection) => build(connection, form));
        queries.set(key, query);
        return query(db);
    };
}
