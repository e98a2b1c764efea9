import { instantOf } from "@fitness/core/time/instants";
import { randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import { chromium, type Browser, type BrowserContextOptions } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { STAND_IN_CODE } from "../../backend/stand_in/codes";
import { startStandIn, type StandIn, type StandInOptions } from "../../backend/stand_in/stand_in";
import { BROWSER_ARGUMENTS, browserPath } from "../../scripts/lib/browser.mjs";
import { ARTIFACTS, PHONE, phoneOf } from "./phone";

/** A Wednesday morning. */
export const START = "2027-01-06T09:00:00Z";

/**
 * The stand-in and a browser, for one test file. Call it at the top of the file:
 *
 *     const app = browserApp();
 *     const her = await app.member();
 *     const phone = await app.open(her, "/train");
 *
 * Each test starts at START. An error that a page throws fails the test.
 */
export function browserApp(options: StandInOptions = {}) {
    let standIn: StandIn;
    let browser: Browser;
    let now = START;
    const pageErrors: Error[] = [];

    /** `line` is a method and a filled-in path. Throws unless the call succeeds. */
    async function call(line: string, payload?: unknown, headers = {}) {
        const [method, url] = line.split(" ");
        const response = await standIn.app.inject({ method, url, payload, headers });
        if (response.statusCode >= 300)
            throw new Error(`${line} answered ${response.statusCode}: ${response.body}`);
        return response.json();
    }

    /** Moves the server's clock, which stands still, and every open phone's, which runs on. */
    async function setTime(time: string) {
        now = instantOf(time);
        await call("PUT /stand-in/clock", { now });
        for (const context of browser.contexts()) await context.clock.setSystemTime(now);
    }

    beforeAll(async () => {
        mkdirSync(ARTIFACTS, { recursive: true });
        [standIn, browser] = await Promise.all([
            startStandIn({ dataDir: ":memory:", ...options }),
            chromium.launch({ executablePath: browserPath(), args: BROWSER_ARGUMENTS }),
        ]);
        await setTime(START);
    });
    afterEach(async ({ task }) => {
        for (const [index, context] of browser.contexts().entries()) {
            const path = `${ARTIFACTS}failed ${task.name.replace(/\W+/g, " ").slice(0, 80)} ${index}.png`;
            if (task.result?.state === "fail") await context.pages()[0]?.screenshot({ path });
            await context.close();
        }
        await setTime(START);
        expect(pageErrors.splice(0)).toEqual([]);
    });
    afterAll(async () => {
        await browser?.close();
        await standIn?.close();
    });

    /** An onboarded member, made through the API. `her.call` speaks to it as her. */
    async function member({
        status = "active",
        expiresAt = undefined,
        email = `${randomUUID()}@example.com`,
        ...settings
    } = {}) {
        const signIn = () => call("POST /auth/otp/verify", { email, code: STAND_IN_CODE });
        const { token, userId } = await signIn();
        const asHer = (line: string, payload?: unknown, headers = {}) =>
            call(line, payload, { authorization: `Bearer ${token}`, ...headers });
        const profile = {
            displayName: "Ana",
            nickname: `ana-${userId.slice(0, 6)}`,
            timezone: "Europe/London",
        };
        const user = await asHer("PATCH /me", { ...profile, ...settings });
        if (status !== "none") await asHer("PUT /stand-in/entitlement", { status, expiresAt });
        return { ...user, signIn, call: asHer };
    }

    /** A phone with the app open, signed in as `her` unless that is null. */
    async function open(her, path = "/", device: BrowserContextOptions = {}) {
        const tokens = her && { ...(await her.signIn()), expiresAtMs: Date.parse(now) + 900_000 };
        const localStorage = tokens ? [{ name: "credentials", value: JSON.stringify(tokens) }] : [];
        const context = await browser.newContext({
            ...PHONE,
            timezoneId: her?.timezone ?? "Europe/London",
            storageState: { cookies: [], origins: [{ origin: standIn.url, localStorage }] },
            ...device,
        });
        context.setDefaultTimeout(30_000);
        await context.clock.install({ time: now });
        const page = await context.newPage();
        page.on("pageerror", (error) => pageErrors.push(error));
        const phone = phoneOf(page, standIn.url);
        await phone.go(path);
        return phone;
    }

    return {
        get standIn() {
            return standIn;
        },
        call,
        setTime,
        member,
        open,
    };
}
