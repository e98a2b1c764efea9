import type { ScheduledSession } from "@fitness/core/contract/training";
import { inDateOrder, sessionOn } from "@fitness/core/schedule/sessions";
import type { PlainDate } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import type { Context } from "../context";
import type { Shape } from "../../database/shape";
import { signedOut } from "../access";
import { ROW_SHAPES } from "./shapes";

const inRange = ({ table, selectList }: Shape, order: string) =>
    `array_to_json(array(select row_to_json(r) from (select ${selectList}, user_id as "userId" from ${table}
        where user_id = $1 and date between $2 and $3 order by ${order}) r))`;

const CALENDAR = {
    name: "calendar",
    text: `select timezone, ${inRange(ROW_SHAPES.sessions, "date")} as sessions,
                  ${inRange(ROW_SHAPES.logs, "date, started_at")}::text as logs,
                  ${inRange(ROW_SHAPES.days, "date")}::text as days
           from users where id = $1`,
};

type Stored = { timezone: string; sessions: ScheduledSession[]; logs: string; days: string };

/** As JSON text. No rule touches logs and days, and parsing them only to write them again was most of the cost. */
export async function calendarJson(
    context: Context,
    userId: string,
    from: PlainDate,
    to: PlainDate,
): Promise<string> {
    const [stored] = await context.db.run<Stored>(CALENDAR, [userId, from, to]);
    if (!stored) throw signedOut();
    const today = localDate(context.now(), stored.timezone);
    const sessions = stored.sessions.map((session) => sessionOn(session, today)).sort(inDateOrder);
    return `{"sessions":${JSON.stringify(sessions)},"logs":${stored.logs},"days":${stored.days}}`;
}
