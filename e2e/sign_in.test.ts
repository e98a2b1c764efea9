import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp();

test("a newcomer signs in and is onboarded, with her typing understood and her place kept through restarts", async () => {
    await app.member({ nickname: "Taken" });
    const phone = await app.open(null, "/", { timezoneId: "America/New_York" });
    await phone.type("E-mail", "not an address");
    await phone.tap("Send code");
    await phone.sees("Enter an address such as name@example.com.");
    await phone.screenshot("welcome");
    await phone.type("E-mail", " New@Example.com ");
    await phone.tap("Send code");
    await phone.field("Code").waitFor();
    await phone.page.reload();
    await phone.type("Code", "123456");
    await phone.tap("Sign in");

    await phone.type("Name", "Ana");
    await phone.type("Nickname", "taken");
    await phone.type("Start weight (kg)", "25");
    await phone.type("Daily step goal", "9.000");
    await phone.tap("Continue");
    await phone.sees("Enter between 30 and 300 kg.");
    await phone.screenshot("onboarding");
    await phone.type("Start weight (kg)", "62,5");
    await phone.tap("Continue");
    await phone.sees("That nickname is taken. Please choose another.");
    await phone.type("Nickname", "ana");
    await phone.tap("Continue");
    await phone.tap("Rebuild after a birth", "radio");
    await phone.tap("None of these", "checkbox");
    await phone.tap("Weight on wrists", "checkbox");
    await phone.screenshot("your training");
    await phone.tap("See my plan");
    await phone.tap("Not now");
    await phone.sees("Turn on reminders");
    await phone.go("/");
    await phone.sees("Turn on reminders");
    await phone.synced();

    const { token } = await app.call("POST /auth/otp/verify", { email: "new@example.com", code: "123456" });
    const asHer = (line) => app.call(line, undefined, { authorization: `Bearer ${token}` });
    expect(await asHer("GET /me")).toMatchObject({
        stepGoal: 9000,
        timezone: "America/New_York",
        leaderboardOptIn: false,
        goal: "postnatal",
        equipment: [],
        avoid: ["wrists"],
    });
    expect((await asHer("GET /body-entries")).items).toMatchObject([{ date: "2027-01-06", weightKg: 62.5 }]);
});

test("an unreachable server shows a banner over the cached app, and only a refused refresh signs her out", async () => {
    const her = await app.member();
    const phone = await app.open(her);
    await phone.control("Train", "tab").waitFor();
    await phone.page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.endsWith("catalogue")),
    );
    await phone.goOffline();
    await app.setTime("2027-01-06T12:00:00Z");
    await phone.page.reload();
    await phone.sees(/You're offline/);

    const { refreshToken } = JSON.parse(await phone.page.evaluate(() => localStorage.credentials));
    await app.call("POST /auth/sign-out", { refreshToken });
    await phone.goOnline();
    await phone.sees("Send code");
    await phone.signIn(her.email);
    await phone.control("Train", "tab").waitFor();
});
