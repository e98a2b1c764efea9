import { expect, test } from "vitest";
import { STAND_IN_CODE } from "../backend/stand_in/codes";
import { browserApp } from "./support/app";
import { finish } from "./support/calendar";
import { trainingOn } from "./support/training";

const app = browserApp();
const EMAIL = "maya@example.com";

async function asMaya(line: string, payload?: unknown) {
    const { token } = await app.call("POST /auth/otp/verify", { email: EMAIL, code: STAND_IN_CODE });
    return app.call(line, payload, { authorization: `Bearer ${token}` });
}

async function finishSessionOf(date: string) {
    const { sessions } = await asMaya(`GET /calendar?from=${date}&to=${date}`);
    await finish({ call: asMaya }, sessions[0]);
}

test("she lives the seven days of her trial, lapses and returns", async () => {
    // A Tuesday, which is not one of her weekdays.
    await app.setTime("2027-01-12T09:00:00Z");
    const phone = await app.open(null);
    const sees = async (...lines) => {
        for (const line of lines) await phone.sees(line);
    };
    async function openAt(time: string) {
        await phone.synced();
        await app.setTime(time);
        await phone.go("/");
    }
    await phone.signIn(EMAIL);
    await phone.type("Name", "Maya");
    await phone.type("Nickname", "maya");
    await phone.type(/^Start weight/, "64");
    await phone.tap("Continue");
    await phone.tap("Skip");
    await phone.tap("Not now");
    await phone.sees("Turn on reminders");
    await phone.tap("Not now");

    // The page counts her taps itself, from here to her first exercise.
    await phone.control("Start trial").waitFor();
    await phone.page.evaluate(() => {
        window.taps = [];
        addEventListener("pointerdown", ({ target }) => window.taps.push(target.textContent), true);
    });
    await phone.tap("Start trial");
    await sees("Hello, Maya", "Your plan", "Next: First workout");
    await phone.tap("Start my plan");
    await sees("It's planned for tomorrow, and counts if you do it today.");
    await app.setTime("2027-01-12T10:00:00Z");
    const tuesday = await trainingOn(app, phone, "2027-01-12T10:00:00Z");
    await phone.tap("Start workout");
    await phone.tap("Got it, let's start");
    await sees("1 of 10");
    const taps = await phone.page.evaluate(() => window.taps);
    expect(taps.filter((label) => label !== "Got it, let's start").length).toBeLessThanOrEqual(4);
    await tuesday.train();
    await tuesday.press("Finish workout");
    await phone.tap("Continue");
    await sees("Done for today", "Next workout: Friday", "Two more workouts make a full week.");

    await openAt("2027-01-13T09:00:00Z");
    await sees("Rest day", "An easy stretch keeps your streak going.");
    const wednesday = await trainingOn(app, phone, "2027-01-13T09:10:00Z");
    await phone.tap(/^Stretch, \d+\smin$/);
    await wednesday.train();
    await wednesday.press("Finish workout");
    await phone.tap("Continue");
    await sees("Done for today", "2 days");

    await openAt("2027-01-14T09:00:00Z");
    await phone.tap("Log a run or class");
    await phone.tap("Add to Thu 14 Jan");
    await sees("3 days", "3 of 3 workouts", "Your first full week.");

    await openAt("2027-01-15T09:00:00Z");
    await sees("Back and arms", "Start workout");
    await phone.seesNo("Your trial so far");
    await finishSessionOf("2027-01-15");

    await openAt("2027-01-16T09:00:00Z");
    await sees("Your trial so far", "It ends on Tuesday 19 January, then $59.99 a year.");
    await phone.page.getByTestId("trial-card").getByText("4workouts").waitFor();

    await phone.goOffline();
    await app.setTime("2027-01-17T09:00:00Z");
    await phone.go("/");
    await sees("An easy stretch starts a streak.", "It ends on Tuesday 19 January, then $59.99 a year.");
    await phone.goOnline();
    await phone.go("/");

    await openAt("2027-01-18T09:00:00Z");
    await sees("It ends tomorrow, Tuesday 19 January, at 09:00, then $59.99 a year.");
    await sees("Last week was a full one. Three workouts make it 2 in a row.");
    await finishSessionOf("2027-01-18");

    await openAt("2027-01-19T08:53:00Z");
    await sees("It ends today at 09:00, then $59.99 a year.");
    await asMaya("PUT /stand-in/entitlement", {
        status: "trial",
        expiresAt: "2027-01-19T09:00:00Z",
        willRenew: false,
    });
    await phone.go("/");
    await sees("It ends today at 09:00, and will not renew.");

    await openAt("2027-01-23T09:00:00Z");
    await sees("Your subscription has ended");
    await phone.tap("See plans");
    await phone.tap("Subscribe");
    await sees("Pick up where you left off", /can carry on from Monday 25 January/);
    await phone.seesNo("Your trial so far");
    await phone.tap("Carry on");
    await phone.tap("Shift 9 sessions");
    await openAt("2027-01-25T09:00:00Z");
    await sees("Strong Start · week 2 of 4", "Start workout");
});
