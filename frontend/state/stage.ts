import { useSyncExternalStore } from "react";
import type { Account } from "./account";

/** How far into the app she may go. "fetching" is the wait for her data after signing in on a new phone. */
export type Stage = "starting" | "welcome" | "fetching" | "onboarding" | "permissions" | "member";

function stageOf(account: Account | null | undefined): Stage {
    if (account === null) return "welcome";
    const state = account?.member.getState();
    const step = account?.firstSteps.store.getState().step;
    if (!state?.loaded || !step) return "starting";
    if (!state.data) return "fetching";
    if (state.data.user.nickname === null || step === "training") return "onboarding";
    return step === "done" ? "member" : "permissions";
}

const never = () => () => undefined;

export function useStage(account: Account | null | undefined): Stage {
    const read = () => stageOf(account);
    useSyncExternalStore(account?.firstSteps.store.subscribe ?? never, read);
    return useSyncExternalStore(account?.member.subscribe ?? never, read);
}
