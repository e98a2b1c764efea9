import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { finish, scheduled, walk } from "./support/calendar";
import { cutTexts, NARROW, withLargeText } from "./support/large_text";

const app = browserApp();
const STRETCH = /^Stretch, \d+\smin$/;

test("left open overnight, Home turns to the new day's ring and workout and keeps the streak", async () => {
    const her = await app.member();
    const [first] = await scheduled(her);
    await finish(her, first);
    await app.setTime("2027-01-07T23:58:00Z");
    await walk(her, "2027-01-07", 9000);
    const phone = await app.open(her);
    for (const line of [
        "Thursday 7 January",
        "Rest day",
        "Next workout: tomorrow",
        "9,000",
        "2 days",
        "Today's goal is met.",
    ])
        await phone.sees(line);

    // The night passes on the server too, or a late sync would put the phone back to its time.
    await app.call("PUT /stand-in/clock", { now: "2027-01-08T07:00:00Z" });
    await phone.page.clock.fastForward("07:02:00");
    for (const line of [
        "Friday 8 January",
        "Start workout",
        "2 days",
        "8,000 steps or a workout makes it 3.",
    ])
        await phone.sees(line);
    await phone.control("0 of 8,000 steps").waitFor();
    await phone.tap(/^Short on time/);
    await phone.page.waitForURL(/\/workout\?workoutId=.*sessionId=.*short=1/);
});

test("at 320 points with large text and offline, a rest day offers a routine and takes a run", async () => {
    const her = await app.member({ avoid: ["knees", "wrists"], equipment: [] });
    const [first] = await scheduled(her);
    await finish(her, first);
    await app.setTime("2027-01-07T09:00:00Z");
    const phone = await withLargeText(await app.open(her, "/", NARROW));
    await phone.sees("An easy stretch keeps your streak going.");
    expect(await cutTexts(phone)).toEqual([]);

    await phone.goOffline();
    await phone.go("/");
    // The banner moves the card when it comes.
    await phone.sees(/^You're offline/);
    await phone.tap(STRETCH);
    await phone.tap("Got it, let's start");
    await phone.sees(/^1 of \d+$/);
    await phone.go("/");
    await phone.tap(/^Discard/);

    await phone.tap("Log a run or class");
    await phone.tap("Run", "radio");
    await phone.tap("Add to Thu 7 Jan");
    for (const line of ["Done for today", "2 days", "2 of 3 workouts"]) await phone.sees(line);
    expect(await cutTexts(phone)).toEqual([]);
});

test("a finished program is celebrated, and the next is a tap away", async () => {
    const her = await app.member();
    const sessions = await scheduled(her);
    await app.setTime("2027-02-01T09:00:00Z");
    for (const session of sessions) await finish(her, session);
    const phone = await app.open(her);
    await phone.sees("You finished Strong Start!");
    await phone.sees("3 weeks in a row. Two more workouts make it 4.");
    await phone.tap("See my recap and what's next");
    await phone.sees("12 of 12");
    await phone.control("Schedule Build and Lift").waitFor();
});

test("back from a lapse that cost one session, she is offered to carry on, and Not now is remembered", async () => {
    const her = await app.member({ expiresAt: "2027-01-07T00:00:00Z" });
    const [first] = await scheduled(her);
    await finish(her, first);
    await app.setTime("2027-01-09T09:00:00Z");
    const phone = await app.open(her, "/train?date=2027-01-08");
    await phone.sees("Missed");
    await phone.seesNo("Do today");

    await her.call("PUT /stand-in/entitlement", { status: "active" });
    await phone.go("/");
    await phone.sees(/can carry on from Monday 11 January/);
    await phone.tap("Not now");
    await phone.seesNo("Carry on");
    await phone.go("/");
    await phone.sees("Still open: Back and arms");
    await phone.seesNo("Carry on");
});
