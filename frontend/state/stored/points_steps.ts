import type { Snapshot } from "../snapshot";

/** 0.1.0 kept no cause for a points event. Only the server can tell their order, so they are fetched again. */
export function withPointsCauses(stored: Snapshot): Snapshot {
    const pointsEvents = stored.rows.pointsEvents?.map((event) => ({
        ...event,
        sequence: 0,
        cause: null,
        steps: null,
    }));
    return {
        ...stored,
        head: { ...stored.head, totals: { ...stored.head.totals, pointsEvents: 0 } },
        rows: { ...stored.rows, pointsEvents },
        completeTables: stored.completeTables.filter((table) => table !== "pointsEvents"),
    };
}
