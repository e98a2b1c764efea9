import { test } from "vitest";
import { browserApp } from "./support/app";
import { finish, scheduled, walk } from "./support/calendar";

const app = browserApp();

test("left open overnight, Home turns to the new day's ring and workout and keeps the streak", async () => {
    const her = await app.member();
    await scheduled(her, "2027-01-07");
    await app.setTime("2027-01-07T23:58:00Z");
    await walk(her, "2027-01-07", 9000);
    const phone = await app.open(her);
    for (const line of [
        "Thursday 7 January",
        "Rest day",
        "Tomorrow",
        "9,000",
        "1 day",
        "Today's goal is met.",
    ])
        await phone.sees(line);

    await phone.page.clock.fastForward("07:02:00");
    for (const line of [
        "Friday 8 January",
        "Start workout",
        "1 day",
        "8,000 steps or today's workout makes it 2.",
    ])
        await phone.sees(line);
    await phone.control("0 of 8,000 steps").waitFor();
    await phone.tap("Start workout");
    await phone.page.waitForURL(/\/workout\?workoutId=.*sessionId=/);
});

test("a finished program is celebrated, and the next is a tap away", async () => {
    const her = await app.member();
    const sessions = await scheduled(her);
    await app.setTime("2027-02-01T09:00:00Z");
    for (const session of sessions) await finish(her, session);
    const phone = await app.open(her);
    await phone.sees("You finished Strong Start!");
    await phone.sees("Done for today");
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
