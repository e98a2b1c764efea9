import { Refusal } from "@fitness/core/refusal";
import type { RelyingParty } from "../../settings/passkeys";

export function relyingPartyOf({ passkeys }: { passkeys?: RelyingParty }): RelyingParty {
    if (!passkeys) throw new Refusal(404, "passkeys_off", "Passkeys aren't available. Use a code instead.");
    return passkeys;
}

/** iOS and browsers name the domain, and Android the app's signing certificate. */
export function isOwnOrigin({ domain, android }: RelyingParty, origin: string): boolean {
    // Browsers allow plain HTTP on localhost alone.
    if (domain === "localhost") return /^http:\/\/localhost(:\d+)?$/.test(origin);
    const keyHashes = (android?.fingerprints ?? []).map((fingerprint) =>
        Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url"),
    );
    return [`https://${domain}`, ...keyHashes.map((hash) => `android:apk-key-hash:${hash}`)].includes(origin);
}

/** The files under /.well-known by which each platform checks that the app and the domain belong together. */
export function associationFiles({ iosAppId, android }: RelyingParty): Record<string, object> {
    return {
        ...(iosAppId && { "apple-app-site-association": { webcredentials: { apps: [iosAppId] } } }),
        ...(android && {
            "assetlinks.json": [
                {
                    relation: [
                        "delegate_permission/common.handle_all_urls",
                        "delegate_permission/common.get_login_creds",
                    ],
                    target: {
                        namespace: "android_app",
                        package_name: android.packageName,
                        sha256_cert_fingerprints: android.fingerprints,
                    },
                },
            ],
        }),
    };
}
