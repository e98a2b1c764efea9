import { email } from "@fitness/core/contract/fields";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { z } from "zod";

const matching = (pattern: RegExp, message: string) => z.string().regex(pattern, message);
const appId = matching(/^[A-Za-z][\w-]*(\.[\w-]+)+$/, "must look like com.example.app");

/** A file's contents in base64, since a key does not fit on one line of an .env file. */
const file = <Value>(read: (base64: string) => Value, what: string) =>
    z.string().transform((base64, context) => {
        try {
            return read(base64);
        } catch {
            context.addIssue(`must be ${what}, in base64`);
            return z.NEVER;
        }
    });

const bytesOf = (base64: string) => Buffer.from(base64, "base64");

function privateKey(pem: string, type: "ec" | "rsa"): string {
    if (createPrivateKey(pem).asymmetricKeyType !== type) throw new Error("Another kind of key.");
    return pem;
}

function serviceAccount(base64: string) {
    const key = z
        .object({ client_email: z.string(), private_key: z.string() })
        .parse(JSON.parse(String(bytesOf(base64))));
    return { email: key.client_email, key: privateKey(key.private_key, "rsa") };
}

const apple = z.object({
    APPLE_BUNDLE_ID: appId,
    APPLE_APP_ID: matching(/^\d{1,15}$/, "must be the app's Apple ID, a number").transform(Number),
    APPLE_ISSUER_ID: z.guid("must be a UUID"),
    APPLE_KEY_ID: matching(/^\w+$/, "must be letters and digits"),
    APPLE_PRIVATE_KEY: file((base64) => privateKey(String(bytesOf(base64)), "ec"), "the key's .p8 file"),
    APPLE_ROOT_CERTIFICATES: file(
        (list) => list.split(",").map((base64) => new X509Certificate(bytesOf(base64)).raw),
        "certificate files with commas between",
    ),
});

const google = z.object({
    GOOGLE_PACKAGE_NAME: appId,
    GOOGLE_SERVICE_ACCOUNT: file(serviceAccount, "the service account's JSON key"),
    GOOGLE_PUSH_EMAIL: email,
    GOOGLE_PUSH_AUDIENCE: z.string(),
});

export type AppleSettings = z.infer<typeof apple>;
export type GoogleSettings = z.infer<typeof google>;

export const storeSettings = { ...apple.partial().shape, ...google.partial().shape };

type Given = Partial<AppleSettings & GoogleSettings>;

/** A store is off when none of its settings is there. With only some, this throws and names the rest. */
function allOrNone<Group extends Given>(given: Given, group: { shape: Record<keyof Group, unknown> }) {
    const names = Object.keys(group.shape) as (keyof Given)[];
    const missing = names.filter((name) => given[name] === undefined);
    if (missing.length === names.length) return undefined;
    if (missing.length > 0) throw new Error(missing.map((name) => `${name} is missing.`).join("\n"));
    return given as Group;
}

export function storeSettingsFrom(given: Given) {
    return {
        apple: allOrNone<AppleSettings>(given, apple),
        google: allOrNone<GoogleSettings>(given, google),
    };
}
