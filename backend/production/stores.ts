import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { OAuth2Client } from "google-auth-library";
import { appleStore } from "../services/stores/apple";
import { googleStore } from "../services/stores/google";
import type { Stores } from "../services/stores/store";
import { storeSettingsFrom, type AppleSettings, type GoogleSettings } from "../settings/stores";

function liveApple(set: AppleSettings) {
    const {
        APPLE_PRIVATE_KEY: key,
        APPLE_KEY_ID: keyId,
        APPLE_ISSUER_ID: issuer,
        APPLE_BUNDLE_ID: bundleId,
    } = set;
    return appleStore({
        bundleId,
        appAppleId: set.APPLE_APP_ID,
        rootCertificates: set.APPLE_ROOT_CERTIFICATES,
        onlineChecks: true,
        api: (environment) => new AppStoreServerAPIClient(key, keyId, issuer, bundleId, environment),
    });
}

function liveGoogle(set: GoogleSettings) {
    const scopes = ["https://www.googleapis.com/auth/androidpublisher"];
    return googleStore({
        packageName: set.GOOGLE_PACKAGE_NAME,
        publisher: androidpublisher({
            version: "v3",
            auth: new auth.JWT({ ...set.GOOGLE_SERVICE_ACCOUNT, scopes }),
        }),
        pushVerifier: new OAuth2Client(),
        pushAudience: set.GOOGLE_PUSH_AUDIENCE,
        pushEmail: set.GOOGLE_PUSH_EMAIL,
    });
}

/** The stores that are set up. Making them contacts neither. */
export function liveStores(given: Parameters<typeof storeSettingsFrom>[0]): Stores {
    const { apple, google } = storeSettingsFrom(given);
    return { apple: apple && liveApple(apple), google: google && liveGoogle(google) };
}
