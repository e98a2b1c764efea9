import { isSupported } from "react-native-passkeys";
import type { Availability } from "./availability";

/** A browser offers a passkey only to the domain that it belongs to, and never to an IP address. */
export function availabilityFor(domain: string): Availability {
    if (location.hostname === domain) return { usable: isSupported() };
    return {
        usable: false,
        address: Object.assign(new URL("/app", location.href), { hostname: domain }).href,
    };
}
