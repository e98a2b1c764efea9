import pLimit, { type LimitFunction } from "p-limit";
import type { Context } from "./context";
import type { Queries } from "../database/database";
import { tooManyAtOnce } from "../services/places";

export const MAX_CALLS_AT_ONCE = 32;

const lines = new Map<string, { run: LimitFunction; length: number }>();

/**
 * Runs work that locks her row, one piece at a time in this process. The rest wait here, since each one that
 * waited for the lock would hold a connection that other members need. Never call it from inside her turn.
 */
export async function inHerTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const line = lines.get(userId) ?? { run: pLimit(1), length: 0 };
    // The gate stops counting a call when its sender hangs up, but its work still waits here.
    if (line.length >= MAX_CALLS_AT_ONCE) throw tooManyAtOnce("changes");
    lines.set(userId, line);
    line.length++;
    try {
        return await line.run(work);
    } finally {
        if (--line.length === 0) lines.delete(userId);
    }
}

/** The way to open a transaction that locks her row. */
export function transactionInHerTurn<Result>(
    { db }: Context,
    userId: string,
    work: (tx: Queries) => Promise<Result>,
): Promise<Result> {
    return inHerTurn(userId, () => db.transaction(work));
}
