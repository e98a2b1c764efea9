import { useEffect } from "react";
import { useAccount, useMemberState } from "./hooks";

/**
 * Whether the phone has the workouts of every program. A screen that looks beyond her own programs calls it,
 * and the rest are fetched if they are `needed` and were too many to store.
 */
export function useWholeCatalogue(needed = true): boolean {
    const account = useAccount();
    useEffect(() => {
        if (needed) void account.fetchWholeCatalogue();
    }, [account, needed]);
    return useMemberState(({ content }) => content.isWhole);
}
