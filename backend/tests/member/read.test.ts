import { selectRows } from "@fitness/core/sync/slice";
import { keyOf, tablesOf } from "@fitness/core/sync/tables";
import { addDays } from "@fitness/core/time/dates";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readMember } from "../../domains/member/read";
import { testServer } from "../support/server";
import { onboarded, scheduleFrom } from "../support/training";

const server = testServer();

const date = fc.integer({ min: -2, max: 30 }).map((days) => addDays("2027-03-01", days));
const condition = fc.oneof(fc.array(date), fc.record({ from: date, to: date }, { requiredKeys: [] }));
const selector = fc.record(
    {
        where: fc.record(
            { date: condition, status: fc.subarray(["planned", "skipped"]) },
            { requiredKeys: [] },
        ),
        highest: fc.constant("position"),
    },
    { requiredKeys: [] },
);

test("a slice brings from the database the rows that core selects, and only hers", async () => {
    await server.setClock("2027-03-01T08:00:00Z");
    const [her, other] = [await onboarded(server), await onboarded(server)];
    for (const member of [her, other]) await member.ok("POST /schedules", scheduleFrom("2027-03-01"));
    const read = async (slice) => (await readMember(server.context.db, her.userId, slice)).rows;
    const all = await read({ sessions: [{}] });
    const keys = ({ sessions = [] }) => new Set(sessions.map((row) => keyOf("sessions", row)));
    expect(new Set(all.sessions.map((row) => row.scheduleId)).size).toBe(1);

    await fc.assert(
        fc.asyncProperty(fc.array(selector, { maxLength: 3 }), async (sessions) => {
            expect(keys(await read({ sessions }))).toEqual(keys(selectRows(tablesOf(all), { sessions })));
        }),
        { seed: 13, numRuns: 60 },
    );
});
