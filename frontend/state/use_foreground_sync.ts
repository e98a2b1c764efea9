import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { onForeground } from "@/util/foreground";
import type { Account } from "./account";

/** Syncs on launch, on each return to the app, and as soon as a lost connection is back. */
export function useForegroundSync(account: Account | null | undefined): void {
    useEffect(() => {
        if (!account) return;
        const stopWatchingApp = onForeground(() => void account.syncInForeground().catch(console.warn));
        const network = addNetworkStateListener(({ isConnected }) => {
            if (isConnected && account.network.getState().connection !== "fine") void account.sync();
        });
        return () => {
            stopWatchingApp();
            network.remove();
        };
    }, [account]);
}
