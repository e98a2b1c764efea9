import type { Exercise } from "../contract/content";
import type { Effort } from "../contract/training";
import { msBetween, type Instant } from "../time/instants";

const IDLE_AFTER_MS = 6 * 3_600_000;
/** The most that one set without a timer adds to her training time. Beyond it she has walked away. */
const LONGEST_UNTIMED_MS = 5 * 60_000;

export interface PlayItem {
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

/** A workout under way. It holds its own copy of the workout, so no edit of the content can change it. */
export interface Play {
    logId: string;
    workoutId: string;
    sessionId: string | null;
    title: string;
    timezone: string;
    startedAt: Instant;
    items: PlayItem[];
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

export function itemAt(play: Play, position = play.position): PlayItem {
    const item = play.items[position];
    if (!item) throw new RangeError(`The workout has no item ${position}`);
    return item;
}

export function effortOf(item: PlayItem, set: number): Effort {
    return item.efforts[set] ?? { reps: null, weightKg: null };
}

export function isComplete(item: PlayItem): boolean {
    return item.setsDone === item.sets;
}

export function countsOf({ items }: Play): { completedItems: number; totalItems: number } {
    return { completedItems: items.filter(isComplete).length, totalItems: items.length };
}

export function hasProgress({ items }: Play): boolean {
    return items.some((item) => item.setsDone > 0);
}

/** The first exercise after the current one that is still to do. */
export function nextPosition({ items, position }: Play): number | undefined {
    const next = items.findIndex((item, index) => index > position && !isComplete(item));
    return next < 0 ? undefined : next;
}

function runningMs(play: Play, now: Instant): number {
    return play.paused || play.phase === "review" ? 0 : Math.max(0, msBetween(play.asOf, now));
}

export function timeLeftMs(play: Play, now: Instant): number {
    return Math.max(0, (play.timer?.leftMs ?? 0) - runningMs(play, now));
}

export function activeMsAt(play: Play, now: Instant): number {
    const limit = play.phase === "ready" ? 0 : (play.timer?.leftMs ?? LONGEST_UNTIMED_MS);
    return play.activeMs + Math.min(runningMs(play, now), limit);
}

/** Left for so long that it cannot go on: it is saved as it stands, or started again. */
export function isIdle(play: Play, now: Instant): boolean {
    return msBetween(play.asOf, now) >= IDLE_AFTER_MS;
}

/** Whether a request to start this workout means the one that is under way. */
export function isSameWorkout(play: Play, workoutId: string, sessionId: string | null): boolean {
    return play.workoutId === workoutId && (!sessionId || !play.sessionId || play.sessionId === sessionId);
}
