import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp();

test("she adds a passkey, signs in with it and removes it, and an IP address offers no dead button", async () => {
    const her = await app.member({ status: "none" });
    const phone = await app.open(her, "/profile/passkeys");
    const { page } = phone;
    const address = `${app.standIn.url.replace("127.0.0.1", "localhost")}/app`;
    await phone.sees(`Passkeys work only at ${address}. Open the app there to add one.`);
    expect(await phone.control("Add a passkey").count()).toBe(0);

    const devTools = await page.context().newCDPSession(page);
    await devTools.send("WebAuthn.enable");
    await devTools.send("WebAuthn.addVirtualAuthenticator", {
        options: {
            protocol: "ctap2",
            transport: "internal",
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
    async function signOut() {
        await page.evaluate(() => localStorage.clear());
        await page.goto(address);
    }
    async function openPasskeys() {
        await page.waitForFunction(() => localStorage.credentials);
        await page.goto(`${address}/profile/passkeys`);
    }

    await page.goto(address);
    await phone.tap("Sign in with a passkey");
    await phone.sees("No passkey was used. Try again, or sign in with a code.");
    await phone.screenshot("welcome with passkeys");
    await phone.signIn(her.email);
    await openPasskeys();
    await phone.tap("Add a passkey");
    await phone.sees("Added 6 Jan 2027");
    await phone.tap("Add a passkey");
    await phone.sees(/^No passkey was added/);

    await signOut();
    await phone.tap("Sign in with a passkey");
    await openPasskeys();
    await phone.sees(/Last used 6 Jan 2027/);
    await phone.screenshot("passkeys");
    await phone.tap("Remove Browser");
    await phone.tap("Remove");
    await phone.sees("No passkeys yet");

    await signOut();
    await phone.tap("Sign in with a passkey");
    await phone.sees("That passkey has been removed. Sign in with a code instead.");
});
