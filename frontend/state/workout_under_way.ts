import { use } from "react";
import { useStore } from "zustand";
import { ScreenStoresContext, useAccount } from "./hooks";
import type { PlayerState, PlayerStore } from "./player_store";

export function usePlayer(): PlayerStore {
    return useAccount().player;
}

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
    const { store } = usePlayer();
    return useStore(use(ScreenStoresContext)?.player ?? store, select);
}

/**
 * For the access gate: true from a workout's start until she leaves its Celebration. It is also true while
 * storage is being read, so that no lock flashes. The player itself starts nothing new without access.
 */
export function useWorkoutUnderWay(): boolean {
    return usePlayerState(
        ({ loaded, active, celebration }) => !loaded || active !== null || celebration !== null,
    );
}
