import { isSupported } from "react-native-passkeys";

export interface Availability {
    usable: boolean;
    /** Where passkeys would work instead. */
    address?: string;
}

/** `domain` is the server's. No phone can tie an app to the stand-in's localhost. */
export function availabilityFor(domain: string): Availability {
    return { usable: domain !== "localhost" && isSupported() };
}
