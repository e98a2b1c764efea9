import type { Reply } from "@fitness/core/contract/endpoints";
import { ownedBy, profileReply } from "@fitness/core/sync/replies";
import { ALL } from "@fitness/core/contract/selector";
import { tablesOf } from "@fitness/core/sync/tables";
import { newestFirst } from "@fitness/core/points/history_order";
import { streakOn, streakSlice } from "@fitness/core/points/streak";
import { addDays, byTime, type PlainDate } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { currentEntitlement } from "../billing/renewals";
import { readMember } from "./read";

type DateRange = { from: PlainDate; to: PlainDate };

const within = ({ from, to }: DateRange) => [{ where: { date: { from, to } } }];
const hers = <Row extends object>(userId: string, rows: Row[] = []) =>
    rows.map((row) => ownedBy(userId, row));
const byDate = byTime((row: { date: PlainDate }) => row.date);

export async function profileOf({ db }: Context, userId: string): Promise<Reply<"GET /me">> {
    return profileReply((await readMember(db, userId, {}, { head: true })).head.user);
}

export async function summaryOf(context: Context, userId: string): Promise<Reply<"GET /me/summary">> {
    const now = context.now();
    // Her zone comes with the rows, and no zone is more than a day behind UTC.
    const slice = streakSlice(addDays(localDate(now, "UTC"), -1));
    const { head, rows } = await readMember(context.db, userId, slice, { head: true });
    const today = localDate(now, head.user.timezone);
    return {
        today,
        points: head.totals.points,
        streak: streakOn({ ...head, tables: tablesOf(rows) }, today),
        entitlement: await currentEntitlement(context, userId, head.entitlement),
    };
}

export async function pointsOf(
    { db }: Context,
    userId: string,
    range: DateRange,
): Promise<Reply<"GET /points">> {
    const { rows } = await readMember(db, userId, { pointsEvents: within(range) });
    return { items: newestFirst(hers(userId, rows.pointsEvents)) };
}

export async function bodyEntriesOf({ db }: Context, userId: string): Promise<Reply<"GET /body-entries">> {
    const { rows } = await readMember(db, userId, { bodyEntries: ALL });
    return { items: hers(userId, rows.bodyEntries).sort(byDate) };
}

/** The workouts that her open sessions play, whether or not they are still published. */
export async function scheduledWorkoutIds(db: Queries, userId: string): Promise<Set<string>> {
    const { rows } = await readMember(db, userId, {
        sessions: [{ where: { status: ["planned", "skipped"] } }],
    });
    return new Set(rows.sessions?.map((session) => session.workoutId));
}
