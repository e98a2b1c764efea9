import type { Snapshot } from "../snapshot";

/** 0.1.0 forgot how long an ended program had been. The next sync brings what the server could work out. */
export function withRemovedSessions(stored: Snapshot): Snapshot {
    const schedules = stored.rows.schedules?.map((schedule) => ({ ...schedule, removedSessions: 0 }));
    return {
        ...stored,
        rows: { ...stored.rows, schedules },
        completeTables: stored.completeTables.filter((table) => table !== "schedules"),
    };
}
