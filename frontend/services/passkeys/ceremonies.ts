import { create, get } from "react-native-passkeys";
import type { Call } from "@/api/transport";

// Each gives null when the device made no answer. Platforms hide whether she cancelled or has no passkey.

export async function addPasskey(call: Call, name: string) {
    const credential = await create(await call("POST /auth/passkeys/options", {})).catch(() => null);
    return credential && call("POST /auth/passkeys", { name, credential });
}

export async function tokensByPasskey(call: Call) {
    const credential = await get(await call("POST /auth/passkeys/sign-in/options", {})).catch(() => null);
    return credential && call("POST /auth/passkeys/sign-in", { credential });
}
