import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp();

const entitlementOf = async (her) => (await her.call("GET /me/summary")).entitlement;

test("acceptance 1: Start trial gives exactly seven days and opens Home", async () => {
    const her = await app.member({ status: "none" });
    const phone = await app.open(her, "/paywall");
    await phone.sees(/^Free until 13 January, then \$59\.99 a year\./);
    await phone.screenshot("paywall");
    await phone.tap("Start trial");
    await phone.control("Home", "tab").waitFor();
    expect(new URL(phone.page.url()).pathname).toMatch(/^\/app\/?$/);
    expect(await entitlementOf(her)).toMatchObject({
        status: "trial",
        expiresAt: "2027-01-13T09:00:00.000Z",
        trialUsed: true,
        willRenew: true,
    });
});
