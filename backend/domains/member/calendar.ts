import type { Reply } from "@fitness/core/contract/endpoints";
import { sessionOn } from "@fitness/core/schedule/sessions";
import type { Row } from "@fitness/core/sync/tables";
import type { PlainDate } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import { and, between, eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { jsonFields, jsonList } from "../../database/json";
import { batched } from "../../database/batched";
import { prepared } from "../../database/prepared";
import { users } from "../../models/users";
import { signedOut } from "../access";
import type { Context } from "../context";
import { MODELS, rowColumns } from "./table_models";

type Range = { from: PlainDate; to: PlainDate };
type DatedTable = "sessions" | "logs" | "outsideWorkouts" | "days";

// A month is the largest common read, so it has its own query. It gives one row for each calendar asked for.
const calendarQuery = prepared((db) => {
    const asked = sql`unnest(${sql.placeholder("userIds")}::uuid[], ${sql.placeholder("froms")}::date[],
        ${sql.placeholder("tos")}::date[]) with ordinality as asked(user_id, first_day, last_day, place)`;

    function inRange<Name extends DatedTable>(table: Name, ...withinDay: PgColumn[]) {
        const model: (typeof MODELS)[DatedTable] = MODELS[table];
        const dated = between(model.date, sql`asked.first_day`, sql`asked.last_day`);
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
        .from(asked)
        .leftJoin(users, eq(users.id, sql`asked.user_id`))
        .orderBy(sql`asked.place`);
});

const readCalendar = batched((db, asked: readonly (Range & { userId: string })[]) =>
    calendarQuery(db).execute({
        userIds: asked.map(({ userId }) => userId),
        froms: asked.map(({ from }) => from),
        tos: asked.map(({ to }) => to),
    }),
);

export async function calendarOf(
    context: Context,
    userId: string,
    { from, to }: Range,
): Promise<Reply<"GET /calendar">> {
    const found = await readCalendar(context.db, { userId, from, to });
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
