import type { Reply } from "@fitness/core/contract/endpoints";
import { BEST_CANDIDATES } from "@fitness/core/contract/tables";
import { found } from "@fitness/core/refusal";
import { addDays } from "@fitness/core/time/dates";
import type { Queries } from "../../database/database";
import { readMember } from "./read";

/** Rows, not totals, so that a phone can join them with the workouts and corrections that it has yet to send. */
export async function programRecord(
    db: Queries,
    userId: string,
    id: string,
): Promise<Reply<"GET /schedules/:id/record">> {
    const { schedules, sessions = [] } = (
        await readMember(db, userId, {
            schedules: [{ where: { id: [id] } }],
            sessions: [{ where: { scheduleId: [id] } }],
        })
    ).rows;
    found(schedules?.[0], "schedule");
    const doneOn = sessions.flatMap(({ status, date }) => (status === "done" ? [date] : [])).sort();
    const [from, to] = [doneOn[0], doneOn.at(-1)];
    if (!from) return { logs: [], exercises: [] };

    const { logs = [], exerciseLogs = [] } = (
        await readMember(db, userId, {
            logs: [{ where: { date: { from, to }, sessionId: sessions.map((session) => session.id) } }],
            exerciseLogs: [
                { where: { date: { from, to }, measure: ["reps"] } },
                { where: { date: { to: addDays(from, -1) }, measure: ["reps"] }, first: BEST_CANDIDATES },
            ],
        })
    ).rows;
    return { logs, exercises: exerciseLogs };
}
