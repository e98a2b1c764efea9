import { expect, test } from "vitest";
import { STRONG_START } from "../backend/tests/support/training";
import { browserApp } from "./support/app";
import { calendarOf, finish, scheduled, sessionsOf } from "./support/calendar";

const app = browserApp();
const planned = (dates: string) => dates.split(" ").map((date) => `${date} planned`);

test("acceptance 3: four taps from Home put a 4-week, 3-day program on Monday, Wednesday and Friday", async () => {
    const her = await app.member({ preferredWeekdays: [1, 3, 5] });
    const phone = await app.open(her);
    await phone.tap("Choose another program");
    await phone.tap(/^Strong Start/);
    await phone.tap("Schedule");
    await phone.sees("12 sessions, ending Mon 1 Feb");
    await phone.tap("Save to calendar");

    const grid = await calendarOf(phone);
    await grid.shows("2027-01-06", /Legs and glutes planned/);
    const marked = phone.page
        .getByTestId(/^day-2/)
        .and(phone.page.getByLabel(/planned/))
        .filter({ visible: true });
    expect(
        await marked.evaluateAll((days) => days.map((day) => Number(day.dataset.testid.slice(-2)))),
    ).toEqual([6, 8, 11, 13, 15, 18, 20, 22, 25, 27, 29]);
    await phone.synced();
    expect(await sessionsOf(her)).toEqual(
        planned("01-06 01-08 01-11 01-13 01-15 01-18 01-20 01-22 01-25 01-27 01-29 02-01"),
    );
    await phone.tab("Home");
    await phone.sees("Strong Start · week 1 of 4");
});

test("offline, she finds a program by filters, and scheduling it again asks before it replaces", async () => {
    const her = await app.member();
    const [first] = await scheduled(her);
    await finish(her, first);
    const phone = await app.open(her, "/train/programs");
    await phone.tap("Advanced", "radio");
    await phone.tap("Yoga", "radio");
    await phone.sees("Power Flow");
    await phone.seesNo("Strong Start");
    await phone.go(`/train/programs/${STRONG_START}`);
    await phone.sees("1 of 12 sessions done");
    await phone.goOffline();

    await phone.tap("Schedule again");
    await phone.sees("One of these days already has a session.");
    await phone.type("Start", "2027-01-05");
    await phone.sees("That day has passed. Choose today or a later day.");
    expect(await phone.control("Save to calendar").isDisabled()).toBe(true);
    await phone.type("Start", "2027-01-11");
    for (const day of ["Monday", "Wednesday", "Friday"]) await phone.tap(day, "checkbox");
    await phone.sees("Choose at least one day.");
    for (const day of ["Tuesday", "Thursday"]) await phone.tap(day, "checkbox");
    await phone.sees(/stretches to 6 weeks/);

    await phone.tap("Save to calendar");
    await phone.tap("Cancel");
    await phone.tap("Save to calendar");
    await phone.sees("Strong Start is already on your calendar");
    await phone.tap("Replace");
    await (await calendarOf(phone)).shows("2027-01-12", /Legs and glutes planned/);
    await phone.goOnline();
    await phone.synced();
    expect(await sessionsOf(her)).toEqual([
        "01-06 done",
        ...planned("01-12 01-14 01-19 01-21 01-26 01-28 02-02 02-04 02-09 02-11 02-16 02-18"),
    ]);
});

test("after a missed week, two taps on Home carry on from her next training day, and ending keeps her history", async () => {
    const her = await app.member();
    const [first] = await scheduled(her);
    await finish(her, first);
    await app.setTime("2027-01-14T09:00:00Z");
    // What she left open in Train must not end up with a second calendar on top of it.
    const phone = await app.open(her, "/train/programs");
    await phone.tab("Home");
    await phone.sees(/Strong Start can carry on from Friday 15 January/);
    await phone.tap("Carry on");
    await phone.sees("11 sessions, ending Mon 8 Feb");
    await phone.tap("Shift 11 sessions");
    await (await calendarOf(phone)).shows("2027-01-15", /Back and arms planned/);
    await phone.synced();
    expect(await sessionsOf(her)).toEqual([
        "01-06 done",
        ...planned("01-15 01-18 01-20 01-22 01-25 01-27 01-29 02-01 02-03 02-05 02-08"),
    ]);

    expect(await phone.page.getByTestId("month-grid").count()).toBe(1);

    await phone.tab("Home");
    await phone.seesNo("Carry on");
    await phone.tab("Train");
    await phone.sees("Friday 15 January");
    await phone.tap(/^Strong Start/);
    await phone.tap("End program");
    await phone.sees("End Strong Start?");
    await phone.tap("End program");
    await phone.sees("Schedule a program");
    await phone.synced();
    expect(await sessionsOf(her)).toEqual(["01-06 done"]);
});
