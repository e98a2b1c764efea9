import type { PointsEvent } from "../contract/activity";

/** Points by what earned them. A goal that was paid and taken back leaves no line. */
export function pointsByReason(events: readonly PointsEvent[]): Pick<PointsEvent, "reason" | "amount">[] {
    return (["workout", "goal", "achievement"] as const)
        .map((reason) => ({
            reason,
            amount: events.reduce((sum, event) => sum + (event.reason === reason ? event.amount : 0), 0),
        }))
        .filter(({ amount }) => amount !== 0);
}
