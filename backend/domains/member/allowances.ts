import { Refusal } from "@fitness/core/refusal";
import {
    keyOf,
    type Changes,
    type MemberData,
    type Row,
    type TableName,
    type Tables,
} from "@fitness/core/sync/tables";
import type { PlainDate } from "@fitness/core/time/dates";
import { and, eq, gt, inArray, lt, ne, or, sql } from "drizzle-orm";
import type { Queries } from "../../database/database";
import { exerciseLogs } from "../../models/exercise_logs";
import { pointsEvents } from "../../models/points_events";
import { workoutLogs } from "../../models/workout_logs";
import { MODELS, type MemberModel } from "./table_models";

// A rule sees only a slice of her rows, so limits on a whole table are kept here. All are far above real use.

export const ALLOWANCES = {
    schedules: { max: 2_000, noun: "scheduled programs" },
    sessions: { max: 30_000, noun: "sessions" },
    bodyEntries: { max: 10_000, noun: "body entries" },
} satisfies { [Name in TableName]?: { max: number; noun: string } };

export const MAX_LOGS_BEFORE_FIRST_DAY = 1_000;
export const USUAL_SETS_A_DAY = 200;
export const MAX_SETS_ON_UNUSUAL_DAYS = 20_000;
export const MAX_TAKE_BACKS_A_DAY = 100;

const accountFull = (max: number, noun: string) =>
    new Refusal(422, "account_full", `An account holds up to ${max.toLocaleString("en")} ${noun}.`);

function addedRows<Name extends TableName>(table: Name, before: MemberData, { rows }: Changes): Row<Name>[] {
    const changed: Row<Name>[] = rows[table] ?? [];
    return changed.filter((row) => !before.tables[table][keyOf(table, row)]);
}

async function assertRoomInTables(db: Queries, before: MemberData, changes: Changes): Promise<void> {
    for (const table of Object.keys(ALLOWANCES) as (keyof typeof ALLOWANCES)[]) {
        const removed = changes.removals.filter((removal) => removal.table === table).length;
        const growth = addedRows(table, before, changes).length - removed;
        if (growth <= 0) continue;
        const model: MemberModel = MODELS[table];
        const { max, noun } = ALLOWANCES[table];
        if ((await db.$count(model, eq(model.userId, before.user.id))) + growth > max)
            throw accountFull(max, noun);
    }
}

/** A log may be dated at any time in the past, so a limit for each day would not bound these. */
async function assertFewEarlyLogs(db: Queries, before: MemberData, changes: Changes): Promise<void> {
    const { id, firstDay } = before.user;
    if (!addedRows("logs", before, changes).some((log) => log.date < firstDay)) return;
    const early = and(eq(workoutLogs.userId, id), lt(workoutLogs.date, firstDay));
    if ((await db.$count(workoutLogs, early)) >= MAX_LOGS_BEFORE_FIRST_DAY)
        throw accountFull(MAX_LOGS_BEFORE_FIRST_DAY, "workouts from before its first day");
}

const setsOn = (date: PlainDate, tables: Tables) =>
    Object.values(tables.exerciseLogs).reduce(
        (sum, row) => sum + (row.date === date ? row.sets.length : 0),
        0,
    );

/**
 * Past days can all be filled at once, and a sync or an export must still fit in memory. Only unusual days
 * are counted, so that logging an ordinary workout never reads her history.
 */
async function assertFewSetsOnUnusualDays(
    db: Queries,
    before: MemberData,
    after: MemberData,
    changes: Changes,
): Promise<void> {
    const { id, firstDay } = before.user;
    // A write changes the sets of one day, and its slice holds all of that day's.
    const changedDate = changes.rows.exerciseLogs?.[0]?.date;
    if (!changedDate) return;
    const thatDay = setsOn(changedDate, after.tables);
    const isUnusual = thatDay > USUAL_SETS_A_DAY || changedDate < firstDay;
    if (!isUnusual || thatDay <= setsOn(changedDate, before.tables)) return;

    const { userId, date } = exerciseLogs;
    const sets = sql`sum(jsonb_array_length(${exerciseLogs.sets}))`.mapWith(Number);
    const otherDays = await db
        .select({ sets })
        .from(exerciseLogs)
        .where(and(eq(userId, id), ne(date, changedDate)))
        .groupBy(date)
        .having(or(gt(sets, USUAL_SETS_A_DAY), lt(date, firstDay)));
    if (otherDays.reduce((sum, day) => sum + day.sets, thatDay) <= MAX_SETS_ON_UNUSUAL_DAYS) return;
    throw accountFull(
        MAX_SETS_ON_UNUSUAL_DAYS,
        `sets on days that have over ${USUAL_SETS_A_DAY} or are before its first day`,
    );
}

/** Points can be paid again only after they were taken back, so this bounds a day's events. */
async function assertFewTakeBacks(db: Queries, before: MemberData, changes: Changes): Promise<void> {
    const dates = addedRows("pointsEvents", before, changes).flatMap(({ amount, date }) =>
        amount < 0 ? [date] : [],
    );
    if (dates.length === 0) return;
    const { userId, date, amount } = pointsEvents;
    const [worn] = await db
        .select({ date })
        .from(pointsEvents)
        .where(and(eq(userId, before.user.id), inArray(date, dates), lt(amount, 0)))
        .groupBy(date)
        .having(sql`count(*) >= ${MAX_TAKE_BACKS_A_DAY}`);
    if (!worn) return;
    const message = `That day's points have been taken back ${MAX_TAKE_BACKS_A_DAY} times, so they now stay as they are.`;
    throw new Refusal(422, "too_many_corrections", message);
}

/** Refuses changes that would take her past a limit on all that she has stored. */
export async function assertWithinAllowances(
    db: Queries,
    before: MemberData,
    after: MemberData,
    changes: Changes,
): Promise<void> {
    await assertRoomInTables(db, before, changes);
    await assertFewEarlyLogs(db, before, changes);
    await assertFewSetsOnUnusualDays(db, before, after, changes);
    await assertFewTakeBacks(db, before, changes);
}
