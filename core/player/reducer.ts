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
    type Play,
    type PlayItem,
} from "./play";

const COUNTDOWN_SECONDS = 5;
export const EXTRA_REST_SECONDS = 15;
/** A tap this soon after a step was meant for the step before: a double tap, or a timer that beat her to it. */
export const SETTLE_MS = 500;
/** A timer that is noticed later than this ran out while she was away from the player. */
const AWAY_MS = 3_000;

export type PlayAction =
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

function enter(play: Play, phase: Phase, seconds: number | null = null): Play {
    const timer = seconds === null ? null : { totalMs: seconds * 1000, leftMs: seconds * 1000 };
    return { ...play, phase, timer, paused: false, steppedAt: play.asOf };
}

function startSet(play: Play): Play {
    return enter(play, "work", itemAt(play).seconds);
}

export function approachSet(play: Play): Play {
    return itemAt(play).seconds === null ? startSet(play) : enter(play, "countdown", COUNTDOWN_SECONDS);
}

/** At the first set still to do. On a finished exercise that is its last set again, so going back undoes nothing. */
function pointAt(play: Play, position: number): Play {
    const { sets, setsDone } = itemAt(play, position);
    return { ...play, position, set: Math.min(setsDone, sets - 1), side: "left" };
}

function finishSet(play: Play): Play {
    const item = itemAt(play);
    if (item.exercise.sided && item.seconds !== null && play.side === "left")
        return approachSet({ ...play, side: "right" });

    const worked = { ...item, setsDone: Math.max(item.setsDone, play.set + 1) };
    const items = play.items.map((each) => (each === item ? worked : each));
    const after = { ...play, items, lastSetAt: later(play.asOf, play.lastSetAt) };
    const position = isComplete(worked) ? nextPosition(after) : play.position;
    if (position === undefined) return enter(after, "review");
    const next = pointAt(after, position);
    return item.restSeconds > 0 ? enter(next, "rest", item.restSeconds) : approachSet(next);
}

function broughtTo(play: Play, now: Instant): Play {
    const timer = play.timer && { ...play.timer, leftMs: timeLeftMs(play, now) };
    return { ...play, asOf: now, timer, activeMs: activeMsAt(play, now) };
}

export function timerEnd({ timer, paused, asOf }: Play): Instant | null {
    return timer && !paused ? addMs(asOf, timer.leftMs) : null;
}

/** Ends each timer that has run out, at its own instant. No timed set starts unless she is there to see it. */
function runTimers(play: Play, now: Instant): Play {
    const endsAt = timerEnd(play);
    if (!endsAt || endsAt > now) return play;
    const ended = broughtTo(play, endsAt);
    const next = play.phase === "work" ? finishSet(ended) : startSet(ended);
    const lateMs = msBetween(endsAt, now);
    const unseen = next.timer && next.phase !== "rest" && lateMs >= Math.min(AWAY_MS, next.timer.totalMs);
    return unseen ? enter(next, "ready") : runTimers(next, now);
}

/** Nobody knows when the app died, so a timed set that was running is not taken as done. */
function restored(play: Play, now: Instant): Play {
    if (!timerEnd(play) || play.phase === "rest") return play;
    return timeLeftMs(play, now) > 0 ? { ...broughtTo(play, now), paused: true } : enter(play, "ready");
}

function stepBack(play: Play): Play {
    if (play.phase === "review") return approachSet(pointAt(play, play.position));
    if (play.set > 0) return approachSet({ ...play, set: play.set - 1, side: "left" });
    return approachSet(pointAt(play, Math.max(0, play.position - 1)));
}

/** A change holds for the sets still to come. A weight also holds for later rounds of the same exercise. */
function adjusted(play: Play, position: number, set: number, effort: Effort): PlayItem[] {
    const target = play.items[position];
    const before = target?.efforts[set];
    if (!target || !before) return play.items;
    const weight = effort.weightKg === before.weightKg ? {} : { weightKg: effort.weightKg };
    const reps = effort.reps === before.reps ? {} : { reps: effort.reps };
    return play.items.map((item) => {
        if (item.exercise.id !== target.exercise.id) return item;
        const efforts = item.efforts.map((each, index) => {
            if (item === target && index === set) return effort;
            return index < item.setsDone ? each : { ...each, ...weight, ...(item === target && reps) };
        });
        return { ...item, efforts };
    });
}

function act(play: Play, action: Exclude<PlayAction, { type: "tick" | "restore" }>): Play {
    switch (action.type) {
        case "advance":
            if (play.paused) return { ...play, paused: false, steppedAt: play.asOf };
            if (play.phase === "review") return play;
            if (play.phase === "work") return finishSet(play);
            return play.phase === "countdown" ? startSet(play) : approachSet(play);
        case "skip": {
            const position = nextPosition(play);
            return position === undefined ? enter(play, "review") : approachSet(pointAt(play, position));
        }
        case "back":
            return stepBack(play);
        case "choose":
            return play.items[action.position] ? approachSet(pointAt(play, action.position)) : play;
        case "pause":
            return { ...play, paused: play.phase !== "review" };
        case "resume":
            return { ...play, paused: false };
        case "extend_rest": {
            if (play.phase !== "rest" || !play.timer) return play;
            const extra = EXTRA_REST_SECONDS * 1000;
            const { totalMs, leftMs } = play.timer;
            return { ...play, timer: { totalMs: totalMs + extra, leftMs: leftMs + extra } };
        }
        case "swap_side": {
            // A counted set takes one tap for both sides, so there the side only turns the clip round.
            const { exercise, seconds } = itemAt(play);
            if (!exercise.sided || seconds !== null) return play;
            return { ...play, side: play.side === "left" ? "right" : "left" };
        }
        case "adjust":
            return { ...play, items: adjusted(play, action.position, action.set, action.effort) };
    }
}

export function isSettling(play: Play, now: Instant): boolean {
    const since = msBetween(play.steppedAt, now);
    return since >= 0 && since < SETTLE_MS;
}

/** Returns the same object when nothing changed, so that a tick costs no drawing and no saving. */
export function reducePlay(play: Play, action: PlayAction, now: Instant): Play {
    if (action.type === "restore") return restored(play, now);
    // If the phone's clock was set back, timers carry on from the new time.
    const current = runTimers(now < play.asOf ? broughtTo(play, now) : play, now);
    if (action.type === "tick" || isIdle(current, now)) return current;
    const steps = action.type === "advance" || action.type === "skip" || action.type === "back";
    const meantForEarlierStep = current.steppedAt !== play.steppedAt || isSettling(current, now);
    return steps && meantForEarlierStep ? current : act(broughtTo(current, now), action);
}
