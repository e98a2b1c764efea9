import { expect, test } from "vitest";
import { z } from "zod";
import { liveStores } from "../../production/stores";
import { readSettings } from "../../settings/environment";
import { storeSettings } from "../../settings/stores";
import { appleKey, certificateChain } from "../support/apple";
import { rsaKeys } from "../support/google";

const base64 = (contents) => Buffer.from(contents).toString("base64");
const rsaKey = rsaKeys().privateKey.export({ type: "pkcs8", format: "pem" });
const root = base64((await certificateChain()).root);

const APPLE = {
    APPLE_BUNDLE_ID: "com.example.fitness",
    APPLE_APP_ID: "1234",
    APPLE_ISSUER_ID: "00000000-0000-0000-0000-000000000001",
    APPLE_KEY_ID: "ABC123",
    APPLE_PRIVATE_KEY: base64(appleKey()),
    APPLE_ROOT_CERTIFICATES: `${root}, ${root}`,
};
const GOOGLE = {
    GOOGLE_PACKAGE_NAME: "com.example.fitness",
    GOOGLE_SERVICE_ACCOUNT: base64(JSON.stringify({ client_email: "api@example.com", private_key: rsaKey })),
    GOOGLE_PUSH_EMAIL: "push@example.com",
    GOOGLE_PUSH_AUDIENCE: "fitness",
};

// These clients point at the live stores, so they are only made, and never called.
function storesOn(variables): string[] {
    const stores = liveStores(readSettings(z.object(storeSettings), variables));
    return Object.keys(stores).filter((name) => stores[name]);
}

test("a store is on when all its settings are there, and the local one never is", () => {
    expect(storesOn({ APPLE_KEY_ID: "" })).toEqual([]);
    expect(storesOn(GOOGLE)).toEqual(["google"]);
    expect(storesOn({ ...APPLE, ...GOOGLE })).toEqual(["apple", "google"]);
});

test.each(Object.keys({ ...APPLE, ...GOOGLE }))("without %s the server names it", (name) => {
    expect(() => storesOn({ ...APPLE, ...GOOGLE, [name]: "" })).toThrow(`${name} is missing.`);
});

test.each([
    ["APPLE_APP_ID", "com.example.fitness"],
    ["APPLE_PRIVATE_KEY", "/keys/AuthKey.p8"],
    ["APPLE_PRIVATE_KEY", base64(rsaKey)],
    ["APPLE_ROOT_CERTIFICATES", `${root},nonsense`],
    ["GOOGLE_SERVICE_ACCOUNT", base64("{}")],
])("an unusable %s is named, and its value is not shown", (name, value) => {
    expect(() => storesOn({ ...APPLE, ...GOOGLE, [name]: value })).toThrow(
        new RegExp(`^${name} must be [^/]{1,60}$`),
    );
});
