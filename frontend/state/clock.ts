import { instantOf, type Instant } from "@fitness/core/time/instants";
import { AppState } from "react-native";
import { create } from "zustand";

const MINUTE_MS = 60_000;

export const now = (): Instant => instantOf(Date.now());

/** Moves on each minute and on a return to the app, so that the day turns and a plan lapses by themselves. */
export const useClock = create(() => ({ now: now() }));

/** Runs the clock until the returned function is called. */
export function runClock(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
        clearTimeout(timer);
        useClock.setState({ now: now() });
        timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    tick();
    const subscription = AppState.addEventListener("change", tick);
    return () => {
        clearTimeout(timer);
        subscription.remove();
    };
}
