import { MONDAY } from "@fitness/core/time/dates";
import type { Snapshot } from "../snapshot";

/** 0.1.0 judged every week from Monday, and had no outside workouts. */
export function withHerWeek(stored: Snapshot): Snapshot {
    const days = stored.rows.days?.map((day) => ({ ...day, outsideWorkouts: 0 }));
    return {
        ...stored,
        head: { ...stored.head, user: { ...stored.head.user, weekStartsOn: MONDAY } },
        rows: { ...stored.rows, days },
        completeTables: stored.completeTables.filter((table) => table !== "days"),
    };
}

export function withOutsideDays(stored: Snapshot): Snapshot {
    return { ...stored, head: { ...stored.head, totals: { ...stored.head.totals, outsideDays: 0 } } };
}
