import type { Reply } from "@fitness/core/contract/endpoints";
import { sessionOn } from "@fitness/core/schedule/sessions";
import type { Row } from "@fitness/core/sync/tables";
import type { PlainDate } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import { and, between, eq } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { jsonFields, jsonList } from "../../database/json";
import { asked, askedTable, executeInBatch, ORDER_ASKED } from "../../database/batched";
import { prepared } from "../../database/prepared";
import { users } from "../../models/users";
import { signedOut } from "../access";
import type { Context } from "../context";
import { MODELS, rowColumns } from "./table_models";

type Range = { from: PlainDate; to: PlainDate };
type DatedTable = "sessions" | "logs" | "outsideWorkouts" | "days";

// A month is the largest common read, so it has its own query.
const calendarQuery = prepared((db) => {
    function inRange<Name extends DatedTable>(table: Name, ...withinDay: PgColumn[]) {
        const model: (typeof MODELS)[DatedTable] = MODELS[table];
        const dated = between(model.date, asked("from"), asked("to"));
        return jsonList<Row<Name>>(
            db
                .select(jsonFields(rowColumns(table)))
                .from(model)
                .where(and(eq(model.userId, users.id), dated))
                .orderBy(model.date, ...withinDay),
        );
    }

    return db
        .select({
            timezone: users.timezone,
            sessions: inRange("sessions", MODELS.sessions.position),
            logs: inRange("logs", MODELS.logs.startedAt),
            outsideWorkouts: inRange("outsideWorkouts", MODELS.outsideWorkouts.createdAt),
            days: inRange("days"),
        })
        .from(askedTable({ userId: "uuid", from: "date", to: "date" }))
        .leftJoin(users, eq(users.id, asked("userId")))
        .orderBy(ORDER_ASKED);
});

export async function calendarOf(
    context: Context,
    userId: string,
    { from, to }: Range,
): Promise<Reply<"GET /calendar">> {
    const found = await executeInBatch(calendarQuery(context.db), { userId, from, to });
    if (found.timezone === null) throw signedOut();
    const today = localDate(context.now(), found.timezone);
    // Nothing else holds these rows, so they need no copying.
    const hers = <Item extends object>(row: Item) => Object.assign(row, { userId });
    return {
        sessions: found.sessions.map((session) => hers(sessionOn(session, today))),
        logs: found.logs.map(hers),
        outsideWorkouts: found.outsideWorkouts.map(hers),
        days: found.days.map(hers),
    };
}
