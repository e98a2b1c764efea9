import { z } from "zod";

export interface RelyingParty {
    domain: string;
    /** The team id and the bundle id, with a dot between. */
    iosAppId?: string;
    /** Fingerprints are the SHA-256 of each signing certificate, as upper-case hex with colons. */
    android?: { packageName: string; fingerprints: string[] };
}

const matching = (pattern: RegExp, wanted: string) =>
    z.string().regex(pattern, `must be ${wanted}`).optional();

/** Without the domain, passkeys are off. */
export const passkeySettings = {
    PASSKEY_DOMAIN: matching(/^([a-z\d-]+\.)+[a-z][a-z\d-]+$/, "a lower-case host name, without https://"),
    PASSKEY_IOS_APP_ID: matching(/^[A-Z\d]{10}\.[\w.-]+$/, "the team id, a dot and the bundle id"),
    PASSKEY_ANDROID_PACKAGE: matching(/^\w+(\.\w+)+$/, "the app's package name"),
    PASSKEY_ANDROID_FINGERPRINTS: z
        .string()
        .transform((list) => list.split(",").map((entry) => entry.trim().toUpperCase()))
        .refine(
            (entries) => entries.every((entry) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(entry)),
            "must be SHA-256 fingerprints as keytool prints them, with commas between",
        )
        .optional(),
};

export function relyingPartyFrom(
    set: z.infer<z.ZodObject<typeof passkeySettings>>,
): RelyingParty | undefined {
    const { PASSKEY_ANDROID_PACKAGE: packageName, PASSKEY_ANDROID_FINGERPRINTS: fingerprints } = set;
    if (!set.PASSKEY_DOMAIN) return undefined;
    if (!packageName !== !fingerprints) {
        throw new Error("PASSKEY_ANDROID_PACKAGE and PASSKEY_ANDROID_FINGERPRINTS must be set together.");
    }
    return {
        domain: set.PASSKEY_DOMAIN,
        iosAppId: set.PASSKEY_IOS_APP_ID,
        android: packageName && fingerprints ? { packageName, fingerprints } : undefined,
    };
}
