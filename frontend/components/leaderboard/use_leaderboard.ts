import type { LeaderboardPeriod } from "@fitness/core/content_kinds";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAccount, useMemberState } from "@/state/hooks";
import { useRead } from "@/state/reads/use_read";

/** Shows the last copy, and fetches when the screen opens, a change of hers has synced, or the network is back. */
export function useLeaderboard(period: LeaderboardPeriod) {
    const account = useAccount();
    // The effect below decides when to fetch.
    const { value, error, refresh } = useRead("GET /leaderboard", { period }, { enabled: false });
    const revision = useMemberState((state) => state.snapshot?.revision);
    const offline = useStore(account.network, (network) => network.connection === "unreachable");
    const focused = useIsFocused();
    const [refreshing, setRefreshing] = useState(false);

    useEffect(() => {
        if (focused) void account.reads.refetch("GET /leaderboard", { period });
    }, [account, period, focused, revision, offline]);

    async function onRefresh() {
        setRefreshing(true);
        await account.sync();
        await refresh();
        setRefreshing(false);
    }

    return { value, error, refreshing, onRefresh };
}
