import { useMemberState, useUser } from "@/state/hooks";

/** Whether others see her. Her choice changes nothing for them until the server has it. */
export function useListing(): "listed" | "hidden" | "joining" | "leaving" {
    const chosen = useUser().leaderboardOptIn;
    const onServer = useMemberState((state) => state.snapshot?.head.user.leaderboardOptIn);
    if (chosen === onServer) return chosen ? "listed" : "hidden";
    return chosen ? "joining" : "leaving";
}
