import { expect, test } from "vitest";
import { schedules } from "../../models/schedules";
import { migrated, storedRelease } from "../support/releases";

const ENDED_AFTER_ONE = "UPDATE public.schedules SET total_sessions = 1, ended_at = created_at;";
const EDITED_SINCE = "UPDATE public.programs SET weeks = 6, version = 2, modified_at = '2998-01-01';";

async function scheduleAfter(changes: string) {
    const db = await migrated(storedRelease("0.1.0.json.gz").database + changes);
    const [schedule] = await db.select().from(schedules);
    await db.close();
    return schedule;
}

test("a program that 0.1.0 ended gets its full length back", async () => {
    expect(await scheduleAfter(ENDED_AFTER_ONE)).toMatchObject({ totalSessions: 1, removedSessions: 11 });
});

test("its length is not guessed from a program that an editor has changed since", async () => {
    expect(await scheduleAfter(ENDED_AFTER_ONE + EDITED_SINCE)).toMatchObject({ removedSessions: 0 });
});
