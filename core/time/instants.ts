/** A moment, always as `toISOString` spells it, so instants compare as strings. */
export type Instant = `${string}T${string}Z`;

export function instantOf(time: number | string | Date): Instant {
    return new Date(time).toISOString() as Instant;
}

export function addMs(instant: Instant, ms: number): Instant {
    return instantOf(Date.parse(instant) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
    return Date.parse(to) - Date.parse(from);
}
