import { instantOf, type Instant } from "@fitness/core/time/instants";
import { AppState } from "react-native";
import { create } from "zustand";
import type { AccountClock } from "./account_clock";

const MINUTE_MS = 60_000;

let accountClock: AccountClock | undefined;

/** The phone's own clock, which may be wrong. It is for timers and the times in a workout under way. */
export const phoneNow = (): Instant => instantOf(Date.now());

/** The true time, as best the phone knows it. It is for every date, and for the gate. */
export const now = (): Instant => accountClock?.now() ?? phoneNow();

const bothTimes = () => ({ now: now(), phoneNow: phoneNow() });

/** Moves on each minute and on a return to the app, so that the day turns and a plan lapses by themselves. */
export const useClock = create(bothTimes);

const showTime = () => useClock.setState(bothTimes());

/** Makes `now` and `useClock` follow the clock of the account that is signed in. */
export function followClock(clock: AccountClock | undefined): void {
    accountClock = clock;
    clock?.store.subscribe(showTime);
}

/** Runs the clock until the returned function is called. */
export function runClock(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
        clearTimeout(timer);
        showTime();
        timer = setTimeout(tick, MINUTE_MS - (Date.parse(now()) % MINUTE_MS));
    }
    tick();
    const subscription = AppState.addEventListener("change", tick);
    return () => {
        clearTimeout(timer);
        subscription.remove();
    };
}
