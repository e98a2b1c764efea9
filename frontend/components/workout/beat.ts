import { timeLeftMs, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { now } from "@/state/clock";
import { usePlayer } from "@/state/workout_under_way";
import { onForeground } from "@/util/foreground";

const BEAT_MS = 100;

/** The time, for the few parts that show it. They select whole seconds, so they draw once a second. */
export const useBeat = create(() => ({ now: now() }));

export function useSecondsLeft(active: ActiveWorkout): number {
    return useBeat((beat) => Math.ceil(timeLeftMs(active, beat.now) / 1000));
}

/** Lets timers end while she can see the player, and pauses the workout when she leaves it. */
export function useRunningPlayer(): void {
    const player = usePlayer();
    useEffect(() => {
        function beat() {
            if (AppState.currentState === "background" || AppState.currentState === "inactive") return;
            player.dispatch({ type: "tick" });
            useBeat.setState({ now: now() });
        }
        const timer = setInterval(beat, BEAT_MS);
        const stopWatching = onForeground(beat);
        return () => {
            clearInterval(timer);
            stopWatching();
            player.dispatch({ type: "pause" });
        };
    }, [player]);
}
