import type { Exercise } from "../contract/content";
import type { Effort } from "../contract/training";
import { addMs, msBetween, type Instant } from "../time/instants";

const IDLE_AFTER_MS = 6 * 3_600_000;
/** The most that one set without a timer adds to her training time. Beyond it she has walked away. */
const LONGEST_UNTIMED_MS = 5 * 60_000;

export interface ActiveItem {
    exercise: Exercise;
    sets: number;
    reps: number | null;
    seconds: number | null;
    restSeconds: number;
    block: string | null;
    /** For each set, what she did last time, if anything. */
    lastTime: (Effort | null)[];
    /** For each set, what will be logged. */
    efforts: Effort[];
    /** Sets are done in order, so these are the first ones. */
    setsDone: number;
}

/**
 * - ready: a timed set waits for her.
 * - countdown: a few seconds to get into position for a timed set.
 * - work: the set itself.
 * - rest: before the set that `position` and `set` point to.
 * - review: past the last exercise.
 */
export type Phase = "ready" | "countdown" | "work" | "rest" | "review";

/**
 * A workout under way. It holds its own copy of the workout, so no edit of the content can change it.
 * Its times are on the phone's own clock, so that no sync makes a timer jump.
 */
export interface ActiveWorkout {
    logId: string;
    workoutId: string;
    sessionId: string | null;
    title: string;
    timezone: string;
    startedAt: Instant;
    /** What made `startedAt` the true time, if that was known for certain when she began. */
    clockOffsetMs?: number;
    items: ActiveItem[];
    position: number;
    set: number;
    side: "left" | "right";
    phase: Phase;
    paused: boolean;
    /** Nothing ticks: `timer` and `activeMs` are as they stood at this instant. */
    asOf: Instant;
    timer: { totalMs: number; leftMs: number } | null;
    activeMs: number;
    /** When the screen last moved on to another step. */
    steppedAt: Instant;
    lastSetAt: Instant;
}

/** The workout with the true times of its start and its last set. `offsetNowMs` makes the phone's clock true now. */
export function onTrueClock(active: ActiveWorkout, offsetNowMs: number): ActiveWorkout {
    const offsetMs = active.clockOffsetMs ?? offsetNowMs;
    return {
        ...active,
        startedAt: addMs(active.startedAt, offsetMs),
        lastSetAt: addMs(active.lastSetAt, offsetMs),
    };
}

export function itemAt(active: ActiveWorkout, position = active.position): ActiveItem {
    const item = active.items[position];
    if (!item) throw new RangeError(`The workout has no item ${position}`);
    return item;
}

export function effortOf(item: ActiveItem, set: number): Effort {
    return item.efforts[set] ?? { reps: null, weightKg: null };
}

export function isComplete(item: ActiveItem): boolean {
    return item.setsDone === item.sets;
}

export function countsOf({ items }: ActiveWorkout): { completedItems: number; totalItems: number } {
    return { completedItems: items.filter(isComplete).length, totalItems: items.length };
}

export function hasProgress({ items }: ActiveWorkout): boolean {
    return items.some((item) => item.setsDone > 0);
}

/** The first exercise after the current one that is still to do. */
export function nextPosition({ items, position }: ActiveWorkout): number | undefined {
    const next = items.findIndex((item, index) => index > position && !isComplete(item));
    return next < 0 ? undefined : next;
}

function runningMs(active: ActiveWorkout, now: Instant): number {
    return active.paused || active.phase === "review" ? 0 : Math.max(0, msBetween(active.asOf, now));
}

export function timeLeftMs(active: ActiveWorkout, now: Instant): number {
    return Math.max(0, (active.timer?.leftMs ?? 0) - runningMs(active, now));
}

export function activeMsAt(active: ActiveWorkout, now: Instant): number {
    const limit = active.phase === "ready" ? 0 : (active.timer?.leftMs ?? LONGEST_UNTIMED_MS);
    return active.activeMs + Math.min(runningMs(active, now), limit);
}

/** Left for so long that it cannot go on: it is saved as it stands, or started again. */
export function isIdle(active: ActiveWorkout, now: Instant): boolean {
    return msBetween(active.asOf, now) >= IDLE_AFTER_MS;
}

/** Whether a request to start this workout means the one that is under way. */
export function isSameWorkout(active: ActiveWorkout, workoutId: string, sessionId: string | null): boolean {
    return (
        active.workoutId === workoutId && (!sessionId || !active.sessionId || active.sessionId === sessionId)
    );
}
