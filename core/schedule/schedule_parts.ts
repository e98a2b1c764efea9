// What the writes to whole schedules share.
import type { ScheduledSession } from "../contract/training";
import type { DraftReader } from "../sync/draft";
import { ownedBy } from "../sync/replies";
import type { Slice } from "../sync/slice";
import type { Need } from "../sync/write_rule";
import type { PlainDate } from "../time/dates";
import { inDateOrder, sessionOn } from "./sessions";

export const schedulesSlice = (ids: string[]): Slice => ({
    schedules: [{ where: { id: ids } }],
    sessions: [{ where: { scheduleId: ids } }],
});

export function sessionsReply(
    { head: { user } }: DraftReader,
    sessions: ScheduledSession[],
    today: PlainDate,
) {
    return {
        sessions: sessions.map((session) => ownedBy(user.id, sessionOn(session, today))).sort(inDateOrder),
    };
}

export const theSchedule = ({ id }: { id: string }): Need[] => [`schedule:${id}`];
