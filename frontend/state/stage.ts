import { useSyncExternalStore } from "react";
import type { Account } from "./account";

/** How far into the app she may go. "fetching" is the wait for her data after signing in on a new phone. */
export type Stage = "starting" | "welcome" | "fetching" | "onboarding" | "member";

function stageOf(account: Account | null | undefined): Stage {
    if (account === null) return "welcome";
    const state = account?.member.getState();
    if (!state?.loaded) return "starting";
    if (!state.data) return "fetching";
    return state.data.user.nickname === null ? "onboarding" : "member";
}

const never = () => () => undefined;

export function useStage(account: Account | null | undefined): Stage {
    return useSyncExternalStore(account?.member.subscribe ?? never, () => stageOf(account));
}
