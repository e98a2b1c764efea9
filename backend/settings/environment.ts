import { email } from "@fitness/core/contract/fields";
import { isIP } from "node:net";
import { z } from "zod";
import { appVersion } from "./app_version";
import { DEFAULT_POOL_SIZE } from "./database";
import { passkeySettings } from "./passkeys";
import { storeSettings } from "./stores";

const required = z.string("is missing");
const address = required.pipe(email);
const count = (max: number, min = 1) => {
    const message = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const url = (protocol: RegExp, example: string) =>
    required.refine((value) => protocol.test(value) && URL.canParse(value), `must look like ${example}`);

const isStrong = (secret: string) =>
    secret.length >= 32 &&
    new Set(secret).size >= 10 &&
    !/^(.+)\1+$|change|secret|example|password/i.test(secret);

/** Not one digit repeated, a repeated group, or a run up or down. */
const isHardToGuess = (code: string) => !/^(.+)\1+$/.test(code) && !"01234567890 9876543210".includes(code);

const LOOPBACK_AND_PRIVATE = [
    "127.0.0.0/8",
    "::1",
    "10.0.0.0/8",
    "172.16.0.0/12",
    "192.168.0.0/16",
    "fc00::/7",
];

const databaseUrl = url(/^postgres(ql)?:\/\//, "postgres://user:password@host/database");

/** Production's settings, as .env.example describes them. */
export const environment = z
    .object({
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: count(1_000).default(DEFAULT_POOL_SIZE),
        SECRET: required.refine(isStrong, "is too weak: make one with `openssl rand -hex 32`"),
        SMTP_URL: url(/^smtps?:\/\/./, "smtps://user:password@host:465"),
        MAIL_FROM: address,
        MEDIA_DIR: required,
        OPERATOR_NAME: required,
        OPERATOR_ADDRESS: required,
        OPERATOR_EMAIL: address,
        HOST: z.string().default("127.0.0.1"),
        PORT: count(65_535, 0).default(3000),
        TRUSTED_PROXIES: z
            .string()
            .transform((list) => list.split(",").map((entry) => entry.trim()))
            .refine(
                (entries) => entries.every((entry) => isIP(entry.replace(/\/[1-9]\d{0,2}$/, ""))),
                "must be addresses or ranges with commas between, such as 10.0.0.0/8",
            )
            .default(LOOPBACK_AND_PRIVATE),
        SIGN_IN_REQUESTS_PER_MINUTE: count(1e9).default(30),
        REQUESTS_PER_MINUTE: count(1e9).default(1_200),
        REVIEWER_EMAIL: address.optional(),
        REVIEWER_CODE: z
            .string()
            .refine((code) => /^\d{6}$/.test(code) && isHardToGuess(code), "must be six random digits")
            .optional(),
        MINIMUM_APP_VERSION: appVersion.optional(),
        ...passkeySettings,
        ...storeSettings,
        LOG_LEVEL: z.enum(["error", "warn", "info"], "must be error, warn or info").default("info"),
    })
    .refine((set) => !set.REVIEWER_EMAIL === !set.REVIEWER_CODE, {
        path: ["REVIEWER_EMAIL"],
        error: "and REVIEWER_CODE must be set together",
    });

export type Environment = z.infer<typeof environment>;

/** Throws with a line for each setting at fault, and never shows a value. An empty setting is an absent one. */
export function readSettings<Values>(schema: z.ZodType<Values>, variables: NodeJS.ProcessEnv): Values {
    const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
    const result = schema.safeParse(Object.fromEntries(trimmed));
    if (result.success) return result.data;
    throw new Error(
        result.error.issues.map(({ path, message }) => `${path.join(".")} ${message}.`).join("\n"),
    );
}
