import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { readMember } from "../../domains/member/read";
import { saveUnlocked } from "../../domains/member/save";
import { users } from "../../models/users";
import { testServer } from "../support/server";
import { logOf, onboarded, scheduleFrom } from "../support/training";

const server = testServer();
const [TODAY, NOW] = ["2027-03-01", "2027-03-01T08:00:00.000Z"];
beforeEach(() => server.setClock(NOW));
afterEach(() => vi.restoreAllMocks());

async function memberWithSession() {
    const her = await onboarded(server);
    const [session] = (await her.ok("POST /schedules", scheduleFrom(TODAY))).sessions;
    return { her, log: logOf(session, NOW) };
}

/** Changes her row as another process would, just after her next write has read it. */
function changeDuringNextWrite(her, change) {
    const { db, content } = server.context;
    const { at } = content;
    vi.spyOn(content, "at").mockImplementationOnce(async (...given) => {
        const changed = { ...change, revision: sql`${users.revision} + 1` };
        await db.update(users).set(changed).where(eq(users.id, her.userId));
        return at(...given);
    });
}

const pointsOf = async (her) => (await her.ok("GET /me/summary")).points;

test("a write that another process outruns is judged again, and both count once", async () => {
    const [alone, outrun] = [await memberWithSession(), await memberWithSession()];
    await alone.her.ok("POST /logs", alone.log);
    changeDuringNextWrite(outrun.her, { points: 1 });
    await outrun.her.ok("POST /logs", outrun.log);
    expect(await pointsOf(outrun.her)).toBe((await pointsOf(alone.her)) + 1);
});

test("a save from an old revision stores no row, removal or key", async () => {
    const { her, log } = await memberWithSession();
    const { db } = server.context;
    const { head } = await readMember(db, her.userId, {}, { head: true });
    await her.ok("POST /logs", log);
    const key = randomUUID();
    const readAll = () =>
        readMember(db, her.userId, { logs: [{}], days: [{}] }, { head: true, since: 0, writeIds: [key] });
    const before = await readAll();

    const changes = {
        rows: { days: [{ ...before.rows.days[0], steps: 123 }] },
        removals: [{ table: "logs", key: log.id }],
    };
    expect(await saveUnlocked(db, head, { data: head, changes, key, route: "POST /logs" })).toBe(false);
    expect(await readAll()).toEqual(before);
});

test("members who write at the same moment each store only their own changes", async () => {
    const members = [];
    for (let count = 0; count < 20; count++) members.push(await memberWithSession());
    await Promise.all(
        members.map(({ her, log }, index) => her.ok("POST /logs", { ...log, note: `${index}` })),
    );
    await Promise.all(members.slice(0, 10).map(({ her, log }) => her.ok(`DELETE /logs/${log.id}`)));

    const calendars = members.map(({ her }) => her.ok(`GET /calendar?from=${TODAY}&to=${TODAY}`));
    const notes = (await Promise.all(calendars)).map(({ logs }) => logs.map(({ note }) => note));
    expect(notes).toEqual(members.map((_, index) => (index < 10 ? [] : [`${index}`])));
});

test("a call that the database refuses does not fail the others of its batch", async () => {
    const { her } = await memberWithSession();
    const sessionsOn = (date) =>
        readMember(server.context.db, her.userId, { sessions: [{ where: { date: [date] } }] });
    const [bad, good] = await Promise.allSettled([sessionsOn("no date"), sessionsOn(TODAY)]);
    expect(bad.status).toBe("rejected");
    expect(good.value.rows.sessions).toHaveLength(1);
});

// PGlite has one connection, so nothing can run beside a transaction there.
test.runIf(process.env.TEST_DATABASE_URL)("a locked member waits, and holds up no other", async () => {
    const [locked, free] = [await memberWithSession(), await memberWithSession()];
    let waiting;
    await server.context.db.transaction(async (tx) => {
        await tx.select().from(users).where(eq(users.id, locked.her.userId)).for("update");
        waiting = locked.her.ok("POST /logs", locked.log);
        await free.her.ok("POST /logs", free.log);
        expect(await pointsOf(locked.her)).toBe(0);
    });
    await waiting;
    expect(await pointsOf(locked.her)).toBe(await pointsOf(free.her));
});
