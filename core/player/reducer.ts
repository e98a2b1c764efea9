import type { Exercise } from "../contract/content";
import type { Effort } from "../contract/training";
import { later } from "../time/dates";
import { addMs, msBetween, type Instant } from "../time/instants";
import { effortOf, hasSetsLeft, isComplete, type ActiveItem } from "./active_item";
import {
    activeMsAt,
    isExpired,
    itemAt,
    nextPosition,
    timeLeftMs,
    type Phase,
    type ActiveWorkout,
} from "./active_workout";
import {
    adjusted,
    canAddSet,
    swapped,
    trusting,
    withAddedSet,
    withEmptySetsReopened,
    withSetUndone,
} from "./item_changes";
import type { Past } from "./prefill";

const COUNTDOWN_SECONDS = 5;
export const REST_STEP_SECONDS = 15;
/** A tap this soon after a step was meant for the step before: a double tap, or a timer that beat her to it. */
export const SETTLE_MS = 500;
/** A timer that is noticed later than this ran out while she was away from the player. */
const AWAY_MS = 3_000;

export type PlayerAction =
    /** Time has passed. */
    | { type: "tick" }
    /** The app was killed, and has read the workout back. */
    | { type: "restore" }
    /** The main button: starts a timer, finishes a set or cuts a rest short. */
    | { type: "advance" }
    | { type: "skip" }
    /** `before` is the workout as it stood when she skipped. */
    | { type: "undo_skip"; before: ActiveWorkout }
    | { type: "back" }
    | { type: "choose"; position: number }
    | { type: "pause" }
    | { type: "resume" }
    | { type: "change_rest"; bySeconds: number }
    /** One more of the exercise that she is resting from. */
    | { type: "add_set" }
    | { type: "switch_side" }
    | { type: "swap"; writtenId: string; to: Exercise; past: Past }
    | { type: "adjust"; position: number; set: number; effort: Effort }
    | { type: "trust_weight"; exerciseId: string; weightKg: number };

function enter(active: ActiveWorkout, phase: Phase, seconds: number | null = null): ActiveWorkout {
    const timer = seconds === null ? null : { totalMs: seconds * 1000, leftMs: seconds * 1000 };
    return { ...active, phase, timer, paused: false, steppedAt: active.asOf };
}

function startSet(active: ActiveWorkout): ActiveWorkout {
    return enter(active, "work", itemAt(active).seconds);
}

export function approachSet(active: ActiveWorkout): ActiveWorkout {
    return itemAt(active).seconds === null ? startSet(active) : enter(active, "countdown", COUNTDOWN_SECONDS);
}

function withItem(active: ActiveWorkout, position: number, item: ActiveItem): ActiveWorkout {
    return { ...active, items: active.items.map((each, index) => (index === position ? item : each)) };
}

/** At the first set still to do. On a complete exercise that is its last set again, so that she can change it. */
function pointAt(active: ActiveWorkout, position: number): ActiveWorkout {
    const found = itemAt(active, position);
    const item = hasSetsLeft(found) || isComplete(found) ? found : withEmptySetsReopened(found);
    const set = Math.min(item.setsDone, item.sets - 1);
    return { ...withItem(active, position, item), position, set, side: "left" };
}

function jumpTo(active: ActiveWorkout, position: number): ActiveWorkout {
    return approachSet(pointAt({ ...active, justDone: null }, position));
}

function finishSet(active: ActiveWorkout): ActiveWorkout {
    const item = itemAt(active);
    if (item.exercise.sided && item.seconds !== null && active.side === "left")
        return approachSet({ ...active, side: "right" });

    const worked = { ...item, setsDone: Math.max(item.setsDone, active.set + 1) };
    const after = {
        ...withItem(active, active.position, worked),
        justDone: active.position,
        lastSetAt: later(active.asOf, active.lastSetAt),
    };
    const position = hasSetsLeft(worked) ? active.position : nextPosition(after);
    if (position === undefined) return enter(after, "review");
    const next = pointAt(after, position);
    const needsRest = item.restSeconds > 0 && effortOf(item, active.set).reps !== 0;
    return needsRest ? enter(next, "rest", item.restSeconds) : approachSet(next);
}

/** The rest that will follow the set that she is on, if there is one. */
export function restAfterSet(active: ActiveWorkout): ActiveWorkout | undefined {
    const after = finishSet(active);
    return after.phase === "rest" ? after : undefined;
}

function broughtTo(active: ActiveWorkout, now: Instant): ActiveWorkout {
    const timer = active.timer && { ...active.timer, leftMs: timeLeftMs(active, now) };
    return { ...active, asOf: now, timer, activeMs: activeMsAt(active, now) };
}

export function timerEnd({ timer, paused, asOf }: ActiveWorkout): Instant | null {
    return timer && !paused ? addMs(asOf, timer.leftMs) : null;
}

/** Ends each timer that has run out, at its own instant. No timed set starts unless she is there to see it. */
function runTimers(active: ActiveWorkout, now: Instant): ActiveWorkout {
    const endsAt = timerEnd(active);
    if (!endsAt || endsAt > now) return active;
    const ended = broughtTo(active, endsAt);
    const next = active.phase === "work" ? finishSet(ended) : startSet(ended);
    const lateMs = msBetween(endsAt, now);
    const unseen = next.timer && next.phase !== "rest" && lateMs >= Math.min(AWAY_MS, next.timer.totalMs);
    return unseen ? enter(next, "ready") : runTimers(next, now);
}

/**
 * Nobody knows when the app died. So no time since her last tap counts as training, a timed set that was
 * running is not taken as done, and the workout waits for her.
 */
function restored(active: ActiveWorkout, now: Instant): ActiveWorkout {
    if (active.paused || active.phase === "review" || active.phase === "ready") return active;
    const leftMs = timeLeftMs(active, now);
    if (active.timer && leftMs > 0) return { ...active, paused: true, timer: { ...active.timer, leftMs } };
    const isTimed = itemAt(active).seconds !== null;
    return { ...active, phase: isTimed ? "ready" : "work", timer: null, paused: !isTimed };
}

/** Where Back leads, and whether that takes back a set. Undefined at the very start. */
export function backStepOf(active: ActiveWorkout): { position: number; undoesSet: boolean } | undefined {
    const { position, justDone } = active;
    const item = itemAt(active);
    if (active.side === "right" && item.seconds !== null) return { position, undoesSet: false };
    if (justDone !== null) return { position: justDone, undoesSet: true };
    if (item.setsDone > 0) return { position, undoesSet: true };
    if (position === 0) return undefined;
    return { position: position - 1, undoesSet: !hasSetsLeft(itemAt(active, position - 1)) };
}

function stepBack(active: ActiveWorkout): ActiveWorkout {
    const step = backStepOf(active);
    if (!step) return active;
    const item = itemAt(active, step.position);
    return jumpTo(
        step.undoesSet ? withItem(active, step.position, withSetUndone(item)) : active,
        step.position,
    );
}

/** A rest that she skipped out of goes on as if she had not. */
function unskipped(active: ActiveWorkout, before: ActiveWorkout): ActiveWorkout {
    if (before.logId !== active.logId) return active;
    const back = jumpTo(active, before.position);
    const leftMs = timeLeftMs(before, active.asOf);
    const isSameRest = before.items.every(
        (item, position) => item.setsDone === itemAt(active, position).setsDone,
    );
    if (before.phase !== "rest" || !before.timer || leftMs === 0 || !isSameRest) return back;
    return { ...back, phase: "rest", justDone: before.justDone, timer: { ...before.timer, leftMs } };
}

function withRestChanged(active: ActiveWorkout, byMs: number): ActiveWorkout {
    if (active.phase !== "rest" || !active.timer) return active;
    const leftMs = active.timer.leftMs + byMs;
    if (leftMs <= 0) return approachSet(active);
    return { ...active, timer: { totalMs: Math.max(active.timer.totalMs, leftMs), leftMs } };
}

function act(
    active: ActiveWorkout,
    action: Exclude<PlayerAction, { type: "tick" | "restore" }>,
): ActiveWorkout {
    switch (action.type) {
        case "advance":
            if (active.paused) return act(active, { type: "resume" });
            if (active.phase === "review") return active;
            if (active.phase === "work") return finishSet(active);
            return active.phase === "countdown" ? startSet(active) : approachSet(active);
        case "skip": {
            const position = nextPosition(active);
            return position === undefined
                ? enter({ ...active, justDone: null }, "review")
                : jumpTo(active, position);
        }
        case "undo_skip":
            return unskipped(active, action.before);
        case "back":
            return stepBack(active);
        case "choose":
            return active.items[action.position] ? jumpTo(active, action.position) : active;
        case "pause":
            return { ...active, paused: active.phase !== "review" };
        case "resume":
            return { ...active, paused: false, steppedAt: active.asOf };
        case "change_rest":
            return withRestChanged(active, action.bySeconds * 1000);
        case "add_set": {
            const { phase, justDone } = active;
            if (phase !== "rest" || justDone === null || !canAddSet(itemAt(active, justDone))) return active;
            return pointAt(withItem(active, justDone, withAddedSet(itemAt(active, justDone))), justDone);
        }
        case "switch_side": {
            // A counted set takes one tap for both sides, so there the side only turns the clip round.
            const { exercise, seconds } = itemAt(active);
            if (!exercise.sided || seconds !== null) return active;
            return { ...active, side: active.side === "left" ? "right" : "left" };
        }
        case "swap": {
            const next = { ...active, items: swapped(active, action.writtenId, action.to, action.past) };
            const isOnIt =
                itemAt(next) !== itemAt(active) && active.phase !== "rest" && active.phase !== "review";
            return isOnIt ? approachSet({ ...next, side: "left" }) : next;
        }
        case "adjust":
            return { ...active, items: adjusted(active.items, action.position, action.set, action.effort) };
        case "trust_weight":
            return { ...active, items: trusting(active.items, action.exerciseId, action.weightKg) };
    }
}

export function isSettling(active: Pick<ActiveWorkout, "steppedAt">, now: Instant): boolean {
    const since = msBetween(active.steppedAt, now);
    return since >= 0 && since < SETTLE_MS;
}

/** Returns the same object when nothing changed, so that a tick costs no drawing and no saving. */
export function reduceWorkout(active: ActiveWorkout, action: PlayerAction, now: Instant): ActiveWorkout {
    if (action.type === "restore") return restored(active, now);
    // If the phone's clock was set back, timers carry on from the new time.
    const current = runTimers(now < active.asOf ? broughtTo(active, now) : active, now);
    if (action.type === "tick" || isExpired(current, now)) return current;
    const steps = action.type === "advance" || action.type === "skip" || action.type === "back";
    const meantForEarlierStep = current.steppedAt !== active.steppedAt || isSettling(current, now);
    return steps && meantForEarlierStep ? current : act(broughtTo(current, now), action);
}
