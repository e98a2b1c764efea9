import type { Input, Reply } from "@fitness/core/contract/endpoints";
import { BEST_CANDIDATES } from "@fitness/core/contract/tables";
import { MAX_LOGS_A_DAY } from "@fitness/core/limits";
import { found } from "@fitness/core/refusal";
import { ownedBy } from "@fitness/core/sync/replies";
import { tablesOf } from "@fitness/core/sync/tables";
import { addDays } from "@fitness/core/time/dates";
import { setsOf, workoutsOf } from "@fitness/core/training/exercise_logs";
import { bestOf, historyOf, newBestsIn } from "@fitness/core/training/records";
import type { Queries } from "../../database/database";
import { readMember } from "./read";

/** More than a day can hold, so a page always has a whole day. */
const LOGS_A_PAGE = MAX_LOGS_A_DAY + 10;

export async function logsPage(
    db: Queries,
    userId: string,
    { to }: Input<"GET /logs">,
): Promise<Reply<"GET /logs">> {
    const first = { count: LOGS_A_PAGE, by: { date: "desc", startedAt: "desc" } } as const;
    const { logs = [] } = (await readMember(db, userId, { logs: [{ where: { date: { to } }, first }] })).rows;
    const items = logs.map((log) => ownedBy(userId, log));
    const cutDay = items[LOGS_A_PAGE - 1]?.date;
    if (!cutDay) return { items, next: null };
    const wholeDays = items.filter(({ date }) => date !== cutDay);
    return wholeDays.length > 0 ? { items: wholeDays, next: cutDay } : { items, next: addDays(cutDay, -1) };
}

export async function logDetail(db: Queries, userId: string, id: string): Promise<Reply<"GET /logs/:id">> {
    const log = found(
        (await readMember(db, userId, { logs: [{ where: { id: [id] } }] })).rows.logs?.[0],
        "workout",
    );
    const ofLog = { date: [log.date], logId: [id] };
    const { exerciseLogs: exercises = [] } = (
        await readMember(db, userId, { exerciseLogs: [{ where: ofLog }] })
    ).rows;
    const soFar = {
        exerciseId: exercises.map(({ exerciseId }) => exerciseId),
        measure: ["reps"],
        startedAt: { to: log.startedAt },
    };
    const { rows } = await readMember(db, userId, {
        exerciseLogs: [{ where: soFar, first: BEST_CANDIDATES }],
    });
    const bests = newBestsIn(rows.exerciseLogs ?? [], id);
    return { ...ownedBy(userId, log), sets: setsOf(exercises), exercises, bests };
}

export async function exerciseHistory(
    db: Queries,
    userId: string,
    { id, from, to }: Input<"GET /exercises/:id/history">,
): Promise<Reply<"GET /exercises/:id/history">> {
    const { count, by } = BEST_CANDIDATES;
    const { rows } = await readMember(db, userId, {
        exerciseLogs: [
            { where: { exerciseId: [id], date: { from, to } } },
            { where: { exerciseId: [id], measure: ["reps"] }, first: { count, by } },
        ],
    });
    const history = historyOf(Object.values(tablesOf(rows).exerciseLogs), id);
    const inRange = history.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date));
    return { best: bestOf(history) ?? null, items: workoutsOf(inRange) };
}
