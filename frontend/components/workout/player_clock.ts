import { timeLeftMs, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { phoneNow } from "@/state/clock";
import { usePlayer } from "@/state/workout_under_way";
import { onForeground } from "@/util/foreground";

const TICK_MS = 100;

/** The time, for the few parts that show it. They select whole seconds, so they draw once a second. */
export const usePlayerClock = create(() => ({ now: phoneNow() }));

export function useSecondsLeft(active: ActiveWorkout): number {
    return usePlayerClock((clock) => Math.ceil(timeLeftMs(active, clock.now) / 1000));
}

/** Lets timers end while she can see the player, and pauses the workout when she leaves it. */
export function useRunningPlayer(): void {
    const player = usePlayer();
    useEffect(() => {
        function tick() {
            if (AppState.currentState === "background" || AppState.currentState === "inactive") return;
            player.dispatch({ type: "tick" });
            usePlayerClock.setState({ now: phoneNow() });
        }
        const timer = setInterval(tick, TICK_MS);
        const stopWatching = onForeground(tick);
        return () => {
            clearInterval(timer);
            stopWatching();
            player.dispatch({ type: "pause" });
        };
    }, [player]);
}
