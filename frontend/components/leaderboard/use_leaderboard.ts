import type { LeaderboardPeriod } from "@fitness/core/content_kinds";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAccount, useMemberState } from "@/state/hooks";
import { fetchedEntry } from "@/state/use_fetched";

/** Shows the last copy, and fetches when the screen opens, a change of hers has synced, or the network is back. */
export function useLeaderboard(period: LeaderboardPeriod) {
    const account = useAccount();
    const { store, load } = fetchedEntry(account, "GET /leaderboard", { period });
    const revision = useMemberState((state) => state.snapshot?.revision);
    const offline = useStore(account.network, (network) => network.connection === "unreachable");
    const focused = useIsFocused();
    const [refreshing, setRefreshing] = useState(false);

    useEffect(() => {
        if (focused) void load(undefined, true);
    }, [load, focused, revision, offline]);

    async function onRefresh() {
        setRefreshing(true);
        await account.sync();
        await load(undefined, true);
        setRefreshing(false);
    }

    return { ...useStore(store), refreshing, onRefresh };
}
