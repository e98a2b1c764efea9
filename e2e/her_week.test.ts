import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { STRONG_START } from "../backend/tests/support/training";
import { browserApp } from "./support/app";
import { calendarOf, doubleTap, finish, scheduled, sessionsOf, walk } from "./support/calendar";
import { cutTexts, NARROW, withLargeText } from "./support/large_text";

const app = browserApp();

/** The hardest phone to fit: 320 points wide, with large text. `fits` waits for a text, then checks the screen. */
async function smallPhone(her, path: string) {
    const phone = await withLargeText(await app.open(her, path, NARROW));
    async function fits(text: string | RegExp) {
        await phone.sees(text);
        expect(await cutTexts(phone)).toEqual([]);
    }
    return { ...phone, fits, grid: await calendarOf(phone) };
}

test("offline, she adds a class, a missed session that she did and a single workout, and takes two off again", async () => {
    const her = await app.member();
    await scheduled(her);
    await app.setTime("2027-01-09T09:00:00Z");
    const { grid, ...phone } = await smallPhone(her, "/train?date=2027-01-07");
    await phone.fits("Add to this day");
    await phone.goOffline();

    await phone.tap("Add to this day");
    await phone.tap("Class", "radio");
    await phone.type("Minutes", "5");
    await phone.tap("Add to Thu 7 Jan");
    await phone.fits("Enter between 10 and 600.");
    await phone.type("Minutes", "40");
    await doubleTap(phone, phone.control("Add to Thu 7 Jan"));
    await grid.shows("2027-01-07", /January, Class 40 min, goal met$/);

    await grid.day("2027-01-08").tap();
    await phone.tap("I did this");
    await grid.shows("2027-01-08", /Back and arms done, goal met/);

    await grid.day("2027-01-09").tap();
    await phone.tap("Add to this day");
    await phone.tap(/^Plan a workout/);
    await phone.fits("Choose one workout for Saturday 9 January.");
    await phone.tap(/^Whole body/);
    await phone.fits("Planned by itself");
    await phone.goOnline();
    await phone.synced();
    expect((await sessionsOf(her)).slice(0, 3)).toEqual(["01-06 missed", "01-08 done", "01-09 planned"]);
    expect((await her.call("GET /me/summary")).streak.current).toBe(2);

    await phone.tap("Take it off");
    await grid.shows("2027-01-09", /Today$/);
    await grid.day("2027-01-07").tap();
    await phone.tap("Delete Class, 40 min");
    await phone.fits(/It takes back 5 points. Your streak goes from 2 days to 1./);
    await phone.tap("Delete");
    await grid.shows("2027-01-07", /January$/);
});

test("two runs of one program are told apart, and a break or a shift moves them until she undoes it", async () => {
    const her = await app.member();
    await scheduled(her);
    await scheduled(her, "2027-01-12", { weekdays: [2, 4, 6], replace: false });
    const before = await sessionsOf(her);
    const { grid, ...phone } = await smallPhone(her, "/train");
    await phone.fits("0 of 12 done · From 6 Jan · Mon, Wed and Fri");
    await phone.tap(/From 12 Jan · Tue, Thu and Sat$/);
    await phone.tap(/^Take a break/);
    await phone.tap("2 weeks", "radio");
    await phone.fits("Carries on Wed 20 Jan, and ends Mon 15 Feb.");
    await phone.sees("Carries on Thu 21 Jan, and ends Tue 16 Feb.");
    await phone.tap("Start the break");
    await grid.shows("2027-01-06", /Today$/);
    await grid.shows("2027-01-21", /Legs and glutes planned/);
    await phone.tap("Undo");
    await phone.sees("Your sessions are back on their old days.");

    await phone.tap(/From 12 Jan · Tue, Thu and Sat$/);
    await phone.tap(/^Shift the rest/);
    await phone.type("Start", "2027-01-19");
    await phone.tap("Shift 12 sessions");
    await grid.shows("2027-01-12", /January$/);
    await phone.tap("Undo");
    await grid.shows("2027-01-12", /Legs and glutes planned/);
    await phone.synced();
    expect(await sessionsOf(her)).toEqual(before);
});

test("lapsed, she reads her years back to her first day, opens a month that starts on her day, and has them offline", async () => {
    const her = await app.member({ weekStartsOn: 6 });
    const [first] = await scheduled(her);
    await app.setTime("2027-01-08T20:00:00Z");
    await finish(her, first);
    await walk(her, "2027-01-07", 9000);
    await her.call("POST /outside-workouts", {
        id: randomUUID(),
        date: "2027-01-08",
        kind: "run",
        minutes: 35,
    });
    await app.setTime("2028-03-15T09:00:00Z");
    await her.call("PUT /stand-in/entitlement", { status: "expired" });
    const { grid, ...phone } = await smallPhone(her, "/train");
    const totals = phone.page.getByTestId("year-totals");

    await phone.tab("Year");
    await phone.fits("Last 12 months");
    await phone.tap("Earlier 12 months");
    await totals.filter({ hasText: "2workouts60minutes3longest streak" }).waitFor();
    await phone.fits("Apr 2026 to Mar 2027");
    expect(await phone.control("Earlier 12 months").count()).toBe(0);

    await phone.tap("Jan, 2 workouts, 3 goal days, January 2027");
    await grid.shows("2027-01-08", /Run 35 min/);
    expect(await phone.page.getByTestId("weekday-letters").textContent()).toBe("SSMTWTF");
    await phone.fits("2 workouts · 60 min · 3 goal days");

    await phone.goOffline();
    await phone.go("/train?date=2027-01-08");
    // The banner pushes the segments down as it comes.
    await phone.sees("You're offline. You can carry on.");
    await phone.tab("Year");
    await totals.filter({ hasText: "2workouts" }).waitFor();
});

test("a double tap is one action, a tap after a fast swipe is taken, and a drag lifts the session that she holds", async () => {
    const her = await app.member({ preferredWeekdays: [1, 3, 5] });
    const phone = await app.open(her, `/train/programs/${STRONG_START}`);
    const grid = await calendarOf(phone);
    await doubleTap(phone, phone.control("Schedule"));
    await doubleTap(phone, phone.control("Save to calendar"));
    await grid.day("2027-01-11").tap();
    await doubleTap(phone, phone.control("Skip"));
    await grid.day("2027-01-08").tap();
    await doubleTap(phone, phone.control("Do today"));
    await grid.shows("2027-01-06", /Legs and glutes planned, Back and arms planned/);
    expect(new URL(phone.page.url()).pathname).toBe("/app/train");
    expect(await phone.control("Close").count()).toBe(0);

    await grid.drag("2027-01-06", "2027-01-09", 0.8);
    await grid.shows("2027-01-09", /Back and arms planned/);

    await grid.swipe("2027-01-21", -160);
    await grid.day("2027-02-10").tap();
    await phone.sees("Wednesday 10 February");
});

test("an old month that she opened offline arrives whole when the connection returns", async () => {
    const her = await app.member();
    const [first] = await scheduled(her);
    await finish(her, first);
    await app.setTime("2027-04-14T09:00:00Z");
    const phone = await app.open(her, "/train");
    await phone.sees("April 2027");
    await phone.goOffline();
    await phone.go("/train?date=2027-01-06");
    await phone.sees("This month isn't on your phone yet. Connect to see it.");
    await phone.goOnline();
    await phone.sees("Workouts 10 · Day goal 5");
    await phone.seesNo(/offline|isn't on your phone/i);
});

// It goes last, since it leaves Strong Start unpublished.
test("Programs shows minutes and equipment, and her program's page keeps her sessions when an editor changes it", async () => {
    const her = await app.member();
    const [first] = await scheduled(her);
    await finish(her, first);
    const editor = await app.member({ email: "editor@example.com" });
    const { items } = await editor.call("GET /admin/programs");
    const program = items.find(({ id }) => id === STRONG_START);
    const phone = await smallPhone(her, "/train");
    await phone.tab("Programs");
    await phone.control(/^Strong Start.*\d+ min · .*dumbbells.*On your calendar/s).waitFor();
    await phone.fits("Strong Start");
    await phone.tab("Month");

    await editor.call(`PUT /admin/programs/${STRONG_START}`, { ...program, weeks: 1, published: false });
    await phone.foreground();
    await phone.tap(/^Strong Start/);
    await phone.tap("See the program");
    await phone.seesNo("Schedule again");
    await phone.fits(/^Done · Wed 6 Jan/);
    await phone.sees(/^Planned · Mon 1 Feb/);
});
