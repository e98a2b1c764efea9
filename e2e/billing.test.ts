import { expect, test } from "vitest";
import { STRONG_START } from "../backend/tests/support/training";
import { browserApp } from "./support/app";

const app = browserApp();

const entitlementOf = async (her) => (await her.call("GET /me/summary")).entitlement;

test("acceptance 1: Start trial gives exactly seven days and opens Home", async () => {
    const her = await app.member({ status: "none" });
    const phone = await app.open(her, "/paywall");
    await phone.sees(/^Free until 13 January, then \$59\.99 a year\./);
    await phone.sees("Strong Start");
    await phone.sees(/^With \d+ programs, \d+ recipes/);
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

async function setStore(phone, outcome: string) {
    await phone.tap("Manage");
    await phone.tap(outcome, "radio");
    await phone.tap("Back");
}

test("a purchase that is cancelled, unavailable or pending leaves her on the Paywall until it goes through", async () => {
    const her = await app.member({ status: "none" });
    const phone = await app.open(her, "/paywall");
    await setStore(phone, "On hold");
    await phone.sees("Your subscription is on hold");
    await setStore(phone, "Unavailable");
    await phone.tap("Start trial");
    await phone.sees(/store isn't answering/);
    await setStore(phone, "Cancelled");
    await phone.tap("Start trial");
    await phone.seesNo(/store isn't answering/);
    await phone.tap("Restore");
    await phone.sees(/no running subscription/);

    await phone.tap("Close");
    await phone.sees(/history is read-only/);
    await phone.tap("See plans");
    await setStore(phone, "Pending");
    await phone.tap("Start trial");
    await phone.sees(/waiting for approval/);
    expect((await entitlementOf(her)).status).toBe("none");

    await phone.tap("Manage");
    await phone.tap("Approve the pending purchase");
    await phone.tap("Back");
    await phone.sees("Hello, Ana");
    await expect.poll(async () => (await entitlementOf(her)).status).toBe("trial");
});

test("acceptance 2: lapsed, Programs is locked and Progress stays readable, and she returns with no second trial", async () => {
    const her = await app.member({ status: "trial" });
    await her.call("PUT /body-entries/2027-01-06", { weightKg: 62.5 });
    const phone = await app.open(her, "/profile/subscription");
    await phone.sees("Trial ends on 13 Jan 2027");
    await phone.go("/train/programs");
    await phone.sees("Strong Start");

    await app.setTime("2027-01-13T09:00:00Z");
    await phone.foreground();
    await phone.sees("Your subscription has ended");
    expect(await phone.page.getByText("Strong Start").count()).toBe(0);
    await phone.screenshot("lock");
    await phone.tab("Progress");
    await phone.sees(/history is read-only/);
    await phone.sees(/62\.5\u00a0kg/);

    await phone.tap("See plans");
    await phone.tap(/^Monthly/, "radio");
    await phone.sees("$9.99 today");
    expect(await phone.page.getByTestId("paywall").innerText()).not.toMatch(/free|trial/i);
    await phone.goOffline();
    await phone.tap("Subscribe");
    await phone.sees(/couldn't confirm it yet/);
    await phone.goOnline();
    await phone.tab("Train");
    await phone.sees("Strong Start");
    await phone.go("/profile/subscription");
    await phone.sees("Renews on 13 Feb 2027");
});

test("Restore brings a purchase to a new account only once its old account is gone", async () => {
    const first = await app.member({ status: "none" });
    const phone = await app.open(first, "/paywall");
    await phone.tap("Start trial");
    await phone.control("Home", "tab").waitFor();
    const purchase = await phone.page.evaluate(() => localStorage.getItem("simulated_store"));

    const second = await app.member({ status: "none" });
    const sameStoreAccount = await app.open(second, "/paywall");
    await sameStoreAccount.page.evaluate((kept) => localStorage.setItem("simulated_store", kept), purchase);
    await sameStoreAccount.tap("Restore");
    await sameStoreAccount.sees(/belongs to another account/);
    await first.call("DELETE /me");
    await sameStoreAccount.tap("Restore");
    await sameStoreAccount.control("Home", "tab").waitFor();
    expect((await entitlementOf(second)).status).toBe("trial");
});

test("a lapse never ends a workout: she resumes it from the lock, and it is saved", async () => {
    const her = await app.member({ status: "active", expiresAt: "2027-01-06T09:10:00Z" });
    const [workout] = (await her.call(`GET /programs/${STRONG_START}`)).workouts;
    const phone = await app.open(her, `/workout?workoutId=${workout.id}`);
    await phone.tap("Got it, let's start");
    await phone.tap("Set done");
    await app.setTime("2027-01-06T09:11:00Z");
    await phone.foreground();
    await phone.tap("Skip");

    await phone.go("/");
    await phone.sees("Your subscription has ended");
    await phone.tap("Resume workout");
    await phone.tap("End");
    await phone.tap(/^Save/);
    await phone.tap("Continue");
    await phone.sees("Your subscription has ended");
    await phone.synced();
    expect((await her.call("GET /calendar?from=2027-01-06&to=2027-01-06")).logs).toHaveLength(1);
});
