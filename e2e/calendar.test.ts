import { expect, test } from "vitest";
import { chanceOf } from "./simulation/chance";
import { simulatedPhone } from "./simulation/phone";
import { browserApp } from "./support/app";
import { calendarOf, finish, scheduled, sessionsOf, walk } from "./support/calendar";

const app = browserApp();

test("a session is dragged by touch, across a month's edge too, springs back from a past day, and can be put back", async () => {
    const her = await app.member();
    await scheduled(her);
    const phone = await app.open(her, "/train");
    const grid = await calendarOf(phone);

    await grid.drag("2027-01-08", "2027-01-16");
    await grid.shows("2027-01-16", /Back and arms planned/);
    await grid.shows("2027-01-08", /January$/);
    await phone.tap("Undo");
    await grid.shows("2027-01-08", /Back and arms planned/);

    await grid.drag("2027-01-11", "2027-01-05");
    await phone.sees("That day has passed. Choose today or a later day.");
    await grid.shows("2027-01-11", /Whole body planned/);

    // February has a row fewer than January, and this session is lifted from the row that goes.
    await grid.lift("2027-01-29");
    await grid.turn("right");
    await grid.over("2027-02-03");
    await grid.letGo();
    await grid.shows("2027-02-03", /Back and arms planned/);
    await phone.sees("Put back on Fri 29 Jan");

    // With a mouse, the click that ends a drag must not select the day that it began on.
    await grid.day("2027-02-01").hover();
    await phone.page.mouse.down();
    await phone.page.getByTestId("lifted-session").waitFor();
    await grid.day("2027-02-02").hover();
    await phone.page.mouse.up();
    await phone.tap("Put back on Mon 1 Feb");
    await grid.shows("2027-02-01", /Whole body planned/);

    await phone.synced();
    const sessions = await sessionsOf(her);
    expect(sessions.slice(0, 3)).toEqual(["01-06 planned", "01-08 planned", "01-11 planned"]);
    expect(sessions.slice(-3)).toEqual(["01-27 planned", "02-01 planned", "02-03 planned"]);
});

test("moves queued offline sync in order, and one that meets a session finished on another phone gives way", async () => {
    const her = await app.member();
    const [today] = await scheduled(her);
    const phone = await app.open(her, "/train");
    const grid = await calendarOf(phone);
    await grid.shows("2027-01-06", /planned/);
    await phone.goOffline();

    await phone.tap("Move");
    await phone.tap("Sat 9 Jan", "radio");
    await phone.tap("Move to Sat 9 Jan");
    await grid.shows("2027-01-09", /Legs and glutes planned/);
    await grid.day("2027-01-08").tap();
    await phone.tap("Skip");
    await grid.shows("2027-01-08", /skipped/);
    await grid.day("2027-01-11").tap();
    await phone.tap("Do today");
    await grid.shows("2027-01-06", /Whole body planned/);

    await finish(her, today);
    await phone.goOnline();
    await grid.shows("2027-01-06", /Legs and glutes done, Whole body planned/);
    await grid.shows("2027-01-09", /January$/);
    expect((await sessionsOf(her)).slice(0, 4)).toEqual([
        "01-06 done",
        "01-06 planned",
        "01-08 skipped",
        "01-13 planned",
    ]);
    await phone.tap("Review");
    await phone.sees("Legs and glutes is already done, so it stays where it is.");
});

test("with Sunday-first weeks and a phone in another zone, old months keep their dates, and stay readable offline", async () => {
    const her = await app.member({ timezone: "Pacific/Honolulu", weekStartsOn: 7 });
    const [first] = await scheduled(her);
    await app.setTime("2027-01-07T09:00:00Z");
    await finish(her, first, { startedAt: "2027-01-07T08:00:00Z", endedAt: "2027-01-07T08:25:00Z" });
    await walk(her, "2027-01-06", 5310);
    await app.setTime("2027-05-12T00:00:00Z");
    const phone = await app.open(her, "/train?date=2027-02-10", {
        locale: "en-US",
        timezoneId: "Pacific/Auckland",
    });
    const grid = await calendarOf(phone);
    await grid.shows("2027-02-01", /missed/);
    expect(await phone.page.getByTestId("weekday-letters").textContent()).toBe("SMTWTFS");

    await grid.swipe("2027-02-09", 160);
    await phone.sees("1 workout · 25 min · 1 goal day");
    await grid.shows("2027-01-06", /Legs and glutes done, goal met/);
    await grid.day("2027-01-06").tap();
    for (const line of [
        "8 of 10 exercises · 25 min",
        "5,310 · 3.9 km · 212 kcal",
        "Workouts 10 · Day goal 5",
        "Goal met with a workout.",
    ])
        await phone.sees(line);

    await phone.goOffline();
    await phone.go("/train?date=2027-01-06");
    await grid.shows("2027-01-06", /done/);
    await phone.tap("Previous month");
    await phone.sees("This month isn't on your phone yet. Connect to see it.");
    await phone.tap("Back to today");
    await grid.shows("2027-05-12", /Today/);
});

test("her old phone, syncing in the background on London time, does not make today's session missed", async () => {
    const her = await app.member({ timezone: "America/Los_Angeles" });
    await scheduled(her, "2027-03-10");
    const now = "2027-03-11T01:00:00.000Z";
    await app.setTime(now);
    const deliver = (request) => app.standIn.app.inject(request);
    const world = { userId: her.id, now, chance: chanceOf(1), signIn: her.signIn, deliver };
    const oldPhone = await simulatedPhone("old", world).open();
    expect(await oldPhone.sync()).toBe(true);
    expect((await her.call("GET /me")).timezone).toBe("America/Los_Angeles");
    expect((await sessionsOf(her))[0]).toBe("03-10 planned");
});
