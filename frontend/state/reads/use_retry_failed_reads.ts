import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import type { Account } from "@/state/account";
import { onForeground } from "@/util/foreground";

/** Tells the account's query client when the app or the connection is back, so that failed reads go again. */
export function useRetryFailedReads({ reads, network }: Account): void {
    useEffect(() => {
        reads.client.mount();
        const phoneNetwork = addNetworkStateListener(({ isConnected }) =>
            onlineManager.setOnline(Boolean(isConnected)),
        );
        const stops = [
            () => reads.client.unmount(),
            () => phoneNetwork.remove(),
            // A phone can be connected while the server is out of reach, which only sync finds out.
            network.subscribe(({ connection }) => {
                if (connection !== "slow") onlineManager.setOnline(connection === "fine");
            }),
            onForeground(() => focusManager.onFocus()),
        ];
        return () => stops.forEach((stop) => stop());
    }, [reads, network]);
}
