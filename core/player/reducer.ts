import type { Effort } from "../contract/training";
import { later } from "../time/dates";
import { addMs, msBetween, type Instant } from "../time/instants";
import {
    activeMsAt,
    isComplete,
    isIdle,
    itemAt,
    nextPosition,
    timeLeftMs,
    type Phase,
    type ActiveWorkout,
    type ActiveItem,
} from "./active_workout";

const COUNTDOWN_SECONDS = 5;
export const EXTRA_REST_SECONDS = 15;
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
    | { type: "back" }
    | { type: "choose"; position: number }
    | { type: "pause" }
    | { type: "resume" }
    | { type: "extend_rest" }
    | { type: "swap_side" }
    | { type: "adjust"; position: number; set: number; effort: Effort };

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

/** At the first set still to do. On a finished exercise that is its last set again, so going back undoes nothing. */
function pointAt(active: ActiveWorkout, position: number): ActiveWorkout {
    const { sets, setsDone } = itemAt(active, position);
    return { ...active, position, set: Math.min(setsDone, sets - 1), side: "left" };
}

function finishSet(active: ActiveWorkout): ActiveWorkout {
    const item = itemAt(active);
    if (item.exercise.sided && item.seconds !== null && active.side === "left")
        return approachSet({ ...active, side: "right" });

    const worked = { ...item, setsDone: Math.max(item.setsDone, active.set + 1) };
    const items = active.items.map((each) => (each === item ? worked : each));
    const after = { ...active, items, lastSetAt: later(active.asOf, active.lastSetAt) };
    const position = isComplete(worked) ? nextPosition(after) : active.position;
    if (position === undefined) return enter(after, "review");
    const next = pointAt(after, position);
    return item.restSeconds > 0 ? enter(next, "rest", item.restSeconds) : approachSet(next);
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

/** Nobody knows when the app died, so a timed set that was running is not taken as done. */
function restored(active: ActiveWorkout, now: Instant): ActiveWorkout {
    if (!timerEnd(active) || active.phase === "rest") return active;
    return timeLeftMs(active, now) > 0 ? { ...broughtTo(active, now), paused: true } : enter(active, "ready");
}

function stepBack(active: ActiveWorkout): ActiveWorkout {
    if (active.phase === "review") return approachSet(pointAt(active, active.position));
    if (active.set > 0) return approachSet({ ...active, set: active.set - 1, side: "left" });
    return approachSet(pointAt(active, Math.max(0, active.position - 1)));
}

/** A change holds for the sets still to come. A weight also holds for later rounds of the same exercise. */
function adjusted(active: ActiveWorkout, position: number, set: number, effort: Effort): ActiveItem[] {
    const target = active.items[position];
    const before = target?.efforts[set];
    if (!target || !before) return active.items;
    const weight = effort.weightKg === before.weightKg ? {} : { weightKg: effort.weightKg };
    const reps = effort.reps === before.reps ? {} : { reps: effort.reps };
    return active.items.map((item) => {
        if (item.exercise.id !== target.exercise.id) return item;
        const efforts = item.efforts.map((each, index) => {
            if (item === target && index === set) return effort;
            return index < item.setsDone ? each : { ...each, ...weight, ...(item === target && reps) };
        });
        return { ...item, efforts };
    });
}

function act(
    active: ActiveWorkout,
    action: Exclude<PlayerAction, { type: "tick" | "restore" }>,
): ActiveWorkout {
    switch (action.type) {
        case "advance":
            if (active.paused) return { ...active, paused: false, steppedAt: active.asOf };
            if (active.phase === "review") return active;
            if (active.phase === "work") return finishSet(active);
            return active.phase === "countdown" ? startSet(active) : approachSet(active);
        case "skip": {
            const position = nextPosition(active);
            return position === undefined ? enter(active, "review") : approachSet(pointAt(active, position));
        }
        case "back":
            return stepBack(active);
        case "choose":
            return active.items[action.position] ? approachSet(pointAt(active, action.position)) : active;
        case "pause":
            return { ...active, paused: active.phase !== "review" };
        case "resume":
            return { ...active, paused: false };
        case "extend_rest": {
            if (active.phase !== "rest" || !active.timer) return active;
            const extra = EXTRA_REST_SECONDS * 1000;
            const { totalMs, leftMs } = active.timer;
            return { ...active, timer: { totalMs: totalMs + extra, leftMs: leftMs + extra } };
        }
        case "swap_side": {
            // A counted set takes one tap for both sides, so there the side only turns the clip round.
            const { exercise, seconds } = itemAt(active);
            if (!exercise.sided || seconds !== null) return active;
            return { ...active, side: active.side === "left" ? "right" : "left" };
        }
        case "adjust":
            return { ...active, items: adjusted(active, action.position, action.set, action.effort) };
    }
}

export function isSettling(active: ActiveWorkout, now: Instant): boolean {
    const since = msBetween(active.steppedAt, now);
    return since >= 0 && since < SETTLE_MS;
}

/** Returns the same object when nothing changed, so that a tick costs no drawing and no saving. */
export function reduceWorkout(active: ActiveWorkout, action: PlayerAction, now: Instant): ActiveWorkout {
    if (action.type === "restore") return restored(active, now);
    // If the phone's clock was set back, timers carry on from the new time.
    const current = runTimers(now < active.asOf ? broughtTo(active, now) : active, now);
    if (action.type === "tick" || isIdle(current, now)) return current;
    const steps = action.type === "advance" || action.type === "skip" || action.type === "back";
    const meantForEarlierStep = current.steppedAt !== active.steppedAt || isSettling(current, now);
    return steps && meantForEarlierStep ? current : act(broughtTo(current, now), action);
}
