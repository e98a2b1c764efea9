import { useEffect, useState } from "react";
import { publicCall } from "@/state/current_account";

/** Null when the server has passkeys off, and undefined while it has not said. */
export function usePasskeyDomain(): string | null | undefined {
    const [domain, setDomain] = useState<string | null>();
    useEffect(() => {
        publicCall("GET /auth/passkeys/domain", {}).then(
            (reply) => setDomain(reply.domain),
            () => undefined,
        );
    }, []);
    return domain;
}
