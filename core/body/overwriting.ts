import type { BodyMetrics } from "../contract/body";
import { MEASURE_NAMES } from "./measures";

const FIELDS = [...MEASURE_NAMES, "note"] as const;

/**
 * The figures and the note of a stored entry that saving `next` would erase or change, or undefined if none.
 * What she has already `seen` is left out.
 */
export function lostByOverwriting(
    stored: BodyMetrics | undefined,
    next: Partial<BodyMetrics>,
    seen?: BodyMetrics,
): Partial<BodyMetrics> | undefined {
    const lost = FIELDS.flatMap((field) => {
        const value = stored?.[field];
        return value && value !== next[field] && value !== seen?.[field] ? [[field, value] as const] : [];
    });
    return lost.length > 0 ? Object.fromEntries(lost) : undefined;
}
