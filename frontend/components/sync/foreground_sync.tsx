import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import type { Account } from "@/state/account";
import { onForeground } from "@/util/foreground";

/** Syncs on launch, on each return to the app, and as soon as a lost connection is back. */
export function ForegroundSync({ account }: { account: Account }) {
    useEffect(() => {
        const stopWatchingApp = onForeground(() => void account.syncInForeground().catch(console.warn));
        const network = addNetworkStateListener(({ isConnected }) => {
            if (isConnected && account.network.getState().connection !== "fine") void account.sync();
        });
        return () => {
            stopWatchingApp();
            network.remove();
        };
    }, [account]);
    return null;
}
