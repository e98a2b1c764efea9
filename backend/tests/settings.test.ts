import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { environment, readSettings } from "../settings/environment";

const example = parseEnv(readFileSync(new URL("../../.env.example", import.meta.url), "utf8"));
const required = {
    DATABASE_URL: "postgres://app:hunter2@database/app",
    SECRET: "3f9a1c07d2e84b65a0f7c3d19e5b82460b7d4e1fa9c6325807e1d4b6f2a9c853",
    SMTP_URL: "smtps://mail.example.com",
    MAIL_FROM: "app@example.com",
    MEDIA_DIR: "/media",
    OPERATOR_NAME: "Example Ltd",
    OPERATOR_ADDRESS: "1 High Street",
    OPERATOR_EMAIL: "help@example.com",
};
const read = (changes) => readSettings(environment, { ...required, ...changes });

test(".env.example lists every setting, with the true defaults, and no reviewer", () => {
    expect(Object.keys(example)).toEqual(expect.arrayContaining(Object.keys(environment.shape)));
    expect(readSettings(environment, { ...example, ...required })).toEqual(read({}));
    expect(read({}).REVIEWER_EMAIL).toBeUndefined();
});

test.each(Object.keys(required))("an empty %s is named", (name) => {
    expect(() => read({ [name]: " " })).toThrow(`${name} is missing.`);
});

test.each([
    ["SECRET", "3f9a1c07d2e84b65"],
    ["SECRET", "a".repeat(64)],
    ["SECRET", "0123456789abcdef".repeat(4)],
    ["SECRET", "please-change-this-before-you-go-live"],
    ["DATABASE_URL", "mysql://app:hunter2@database/app"],
    ["SMTP_URL", "mail.example.com"],
    ["PORT", "70000"],
    ["MINIMUM_APP_VERSION", "v2"],
    ["TRUSTED_PROXIES", "true"],
    ["TRUSTED_PROXIES", "0.0.0.0/0"],
    ["REVIEWER_CODE", "123456"],
    ["REVIEWER_CODE", "777777"],
    ["REVIEWER_CODE", "740291"],
    ["REVIEWER_EMAIL", "review@example.com"],
])("%s=%s is refused by name, without showing the value", (name, value) => {
    expect(() => read({ [name]: value })).toThrow(name);
    expect(() => read({ [name]: value })).not.toThrow(value);
});
