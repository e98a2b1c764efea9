import { monthRecord, twelveMonthsTo } from "@fitness/core/calendar/year";
import type { Reply } from "@fitness/core/contract/endpoints";
import type { PlainDate } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import type { Context } from "../context";
import { readMember } from "./read";

export async function yearOf(
    context: Context,
    userId: string,
    year: number,
): Promise<Reply<"GET /years/:year">> {
    const [from, to] = [`${year}-01-01` as PlainDate, `${year}-12-31` as PlainDate];
    const inYear = [{ where: { date: { from, to } } }];
    const { head, rows } = await readMember(
        context.db,
        userId,
        { days: inYear, logs: inYear, outsideWorkouts: inYear },
        { head: true },
    );
    const { days = [], logs = [], outsideWorkouts = [] } = rows;
    return {
        today: localDate(context.now(), head.user.timezone),
        months: twelveMonthsTo(to).map((month) => monthRecord(month, { days, logs, outsideWorkouts })),
    };
}
