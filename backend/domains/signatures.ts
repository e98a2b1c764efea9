import { createHmac } from "node:crypto";
import type { Settings } from "./context";

/** A keyed hash. `purpose` keeps one made for one use from passing as another. */
export function signature({ secret }: Settings, purpose: string, value = ""): string {
    return createHmac("sha256", secret).update(`${purpose}:${value}`).digest("base64url");
}
