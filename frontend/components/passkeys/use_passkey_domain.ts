import { addNetworkStateListener } from "expo-network";
import { useEffect, useState } from "react";
import { publicCall } from "@/state/current_account";
import { onForeground } from "@/util/foreground";

/** Null when the server has passkeys off, and undefined while it has not said. Until then it is asked again. */
export function usePasskeyDomain(): string | null | undefined {
    const [domain, setDomain] = useState<string | null>();
    const isKnown = domain !== undefined;
    useEffect(() => {
        if (isKnown) return;
        const fetchDomain = () =>
            void publicCall("GET /auth/passkeys/domain", {}).then(
                (reply) => setDomain(reply.domain),
                () => undefined,
            );
        const stopWatchingApp = onForeground(fetchDomain);
        const network = addNetworkStateListener(({ isConnected }) => isConnected && fetchDomain());
        return () => {
            stopWatchingApp();
            network.remove();
        };
    }, [isKnown]);
    return domain;
}
