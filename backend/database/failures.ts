/** Drizzle wraps a driver's error in one that quotes the query and its values. */
export function rootCause(error: unknown): unknown {
    return error instanceof Error && error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** The SQLSTATE or system code of a failure, or "" when it has none. */
export function failureCode(error: unknown): string {
    const cause = rootCause(error);
    return cause instanceof Error && "code" in cause ? String(cause.code) : "";
}

export const isUniqueViolation = (error: unknown) => failureCode(error) === "23505";
export const isDiskFull = (error: unknown) => ["53100", "ENOSPC", "EDQUOT"].includes(failureCode(error));

// Lost connections, a server that is starting, stopping, read-only or overloaded, and a lost race.
const OUTAGE_CODE =
    /^(08...|53...|57...|25006|25P03|40001|40P01|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout e|Query read timeout|Client .* not queryable)/;

/** Whether the same request is likely to work a little later. */
export function isOutage(error: unknown): boolean {
    const cause = rootCause(error);
    return (
        OUTAGE_CODE.test(failureCode(error)) || (cause instanceof Error && OUTAGE_MESSAGE.test(cause.message))
    );
}
