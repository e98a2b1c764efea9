import { useStore } from "zustand";
import type { Account } from "./account";
import { phone } from "./current_account";
import { useAccount } from "./hooks";
import { createPlayerStore, type PlayerState, type PlayerStore } from "./player_store";

const players = new WeakMap<Account, PlayerStore>();

export function playerOf(account: Account): PlayerStore {
    const player = players.get(account) ?? createPlayerStore(account, phone);
    players.set(account, player);
    return player;
}

export function usePlayer(): PlayerStore {
    return playerOf(useAccount());
}

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
    return useStore(usePlayer().store, select);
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
