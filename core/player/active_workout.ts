import type { Goal } from "../content_kinds";
import type { TodaysChoices } from "../training/her_version";
import { addDays, later } from "../time/dates";
import { addMs, msBetween, type Instant } from "../time/instants";
import { localDate, startOfDay } from "../time/zones";
import { countDone, isComplete, type ActiveItem } from "./active_item";

const RESUMABLE_MS = 6 * 3_600_000;
/** The most that one set without a timer adds to her training time. Beyond it she has walked away. */
const LONGEST_UNTIMED_MS = 5 * 60_000;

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
    choices: TodaysChoices;
    /** Its program's goals, whose limits hold for a swap too. */
    goals: Goal[];
    /** Its counted moves can all take a weight, and not only those that usually have one. */
    strength: boolean;
    lighterWeek: boolean;
    items: ActiveItem[];
    position: number;
    set: number;
    side: "left" | "right";
    phase: Phase;
    /** The item whose set brought her to this step. Null when she got here in another way. */
    justDone: number | null;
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

export function countsOf({ items }: ActiveWorkout): { completedItems: number; totalItems: number } {
    return { completedItems: items.filter(isComplete).length, totalItems: items.length };
}

export function hasProgress({ items }: ActiveWorkout): boolean {
    return items.some((item) => countDone(item) > 0);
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

/** On the phone's clock: the end of the date on which it began, or six hours after her last step if that is later. */
export function resumableUntil({
    startedAt,
    steppedAt,
    timezone,
    clockOffsetMs = 0,
}: ActiveWorkout): Instant {
    const dayAfter = addDays(localDate(addMs(startedAt, clockOffsetMs), timezone), 1);
    return later(addMs(startOfDay(dayAfter, timezone), -clockOffsetMs), addMs(steppedAt, RESUMABLE_MS));
}

/** It cannot go on, and is to be saved as it stands. */
export function isExpired(active: ActiveWorkout, now: Instant): boolean {
    // The first test spares nearly every tap the work with time zones.
    return msBetween(active.steppedAt, now) >= RESUMABLE_MS && now >= resumableUntil(active);
}

/** Nothing is left but to tap Finish. */
export function isFinished({ phase, items }: ActiveWorkout): boolean {
    return phase === "review" && items.every(isComplete);
}

/** Whether a request to start this workout means the one that is under way. */
export function isSameWorkout(active: ActiveWorkout, workoutId: string, sessionId: string | null): boolean {
    return (
        active.workoutId === workoutId && (!sessionId || !active.sessionId || active.sessionId === sessionId)
    );
}
