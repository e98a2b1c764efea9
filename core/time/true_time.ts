import { earlier } from "./dates";
import { addMs, msBetween, type Instant } from "./instants";

// The server's clock is the true one. A phone can only estimate it, from its own clock and what the last sync said.

/** The server counts a time in its future as now, so an estimate that is a little ahead is left alone. */
const HARMLESS_LEAD_MS = 30_000;

/** One moment on both clocks. */
export interface Reading {
    phoneTime: Instant;
    trueTime: Instant;
}

export const offsetOf = ({ phoneTime, trueTime }: Reading) => msBetween(phoneTime, trueTime);

export interface Readings {
    /** The last one that is known to be right. Null before the first sync. */
    checked: Reading | null;
    latest: Reading;
}

/** Her time never runs back. While the phone's clock is behind the latest reading, time goes on from that reading. */
export function readingAt(phoneTime: Instant, { checked, latest }: Readings): Reading {
    const estimate = addMs(phoneTime, checked ? offsetOf(checked) : 0);
    if (estimate >= latest.trueTime) return { phoneTime, trueTime: estimate };
    const elapsedMs = Math.max(0, msBetween(latest.phoneTime, phoneTime));
    return { phoneTime, trueTime: addMs(latest.trueTime, elapsedMs) };
}

/** The server read its clock at some point between `askedAt` and `answeredAt`, which are on the phone's. */
export function readingFromServer(
    serverTime: Instant,
    { askedAt, answeredAt }: { askedAt: Instant; answeredAt: Instant },
    checked: Reading | null,
): Reading {
    const least = msBetween(answeredAt, serverTime);
    const most = least + Math.max(0, msBetween(askedAt, answeredAt)) + HARMLESS_LEAD_MS;
    // An offset that still fits is kept, so that her time does not wobble with the network.
    const fitting = [0, checked ? offsetOf(checked) : 0].find((offset) => offset >= least && offset <= most);
    return { phoneTime: answeredAt, trueTime: addMs(answeredAt, fitting ?? least) };
}

/** The gap between readings in which the phone's clock most likely moved by `movedMs`. */
function gapOfChange(gaps: number[], movedMs: number): number {
    const ranBack = gaps.findLastIndex((gap) => gap < 0);
    if (ranBack >= 0) return ranBack;
    if (movedMs > 0) return gaps.indexOf(Math.max(...gaps));
    return gaps.findLastIndex((gap) => gap >= -movedMs);
}

/**
 * The true times of estimates that were made, in this order, between two checked readings. Those from after
 * the phone's clock changed take the new offset. All stay in order, and between the two readings.
 */
export function trueTimesOf(
    estimates: readonly Reading[],
    before: Reading | null,
    after: Reading,
): Instant[] {
    const gaps = [...estimates, after].map(({ phoneTime }, index) => {
        const previous = estimates[index - 1] ?? before;
        return previous ? msBetween(previous.phoneTime, phoneTime) : Infinity;
    });
    const changedAt = gapOfChange(gaps, (before ? offsetOf(before) : 0) - offsetOf(after));
    const isPossible = (time: Instant) => time >= (before?.trueTime ?? time) && time <= after.trueTime;

    const times = estimates.map(({ phoneTime, trueTime }, index) => {
        const corrected = addMs(phoneTime, offsetOf(after));
        const choices = index >= changedAt ? [corrected, trueTime] : [trueTime, corrected];
        return choices.find(isPossible) ?? earlier(trueTime, after.trueTime);
    });
    let next = after.trueTime;
    return times
        .reverse()
        .map((time) => (next = earlier(time, next)))
        .reverse();
}
