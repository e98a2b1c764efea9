import { useMemberState, useUser } from "@/state/hooks";

/** Whether others see her. Her choice changes nothing for them until the server has it. */
export function useListing(): "listed" | "hidden" | "joining" | "leaving" | "barred" {
    const { leaderboardOptIn: chosen, leaderboardBarred } = useUser();
    const onServer = useMemberState((state) => state.snapshot?.head.user.leaderboardOptIn);
    if (leaderboardBarred) return "barred";
    if (chosen === onServer) return chosen ? "listed" : "hidden";
    return chosen ? "joining" : "leaving";
}
