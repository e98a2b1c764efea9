import type { PointsEvent } from "../contract/activity";
import { byTime } from "../time/dates";

const byDate = byTime((event: PointsEvent) => event.date);

/** By day, and within a day as they were recorded. `createdAt` cannot tell: a take-back shares its payment's. */
export function newestFirst<Event extends PointsEvent>(events: readonly Event[]): Event[] {
    return [...events].sort((a, b) => byDate(b, a) || b.sequence - a.sequence);
}
