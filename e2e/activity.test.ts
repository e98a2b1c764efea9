import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp();
const PAID_UP = { expiresAt: "2028-01-01T00:00:00Z" };

/** Sets the simulated health store, as walking would. */
const walk = (phone, stepsByDate) =>
    phone.page.evaluate(
        (days) => localStorage.setItem("simulated-health", JSON.stringify({ allowed: true, days })),
        Object.entries(stepsByDate).map(([date, steps]) => ({ date, steps })),
    );

const seesStreak = (phone, days, which = "current") =>
    phone.page.getByTestId(`${which}-streak`).getByText(days, { exact: true }).waitFor();

test("acceptance 6: two days of 9,000 steps make a streak of 2, and a day of 2,000 ends it", async () => {
    const her = await app.member(PAID_UP);
    const phone = await app.open(her, "/progress/activity");
    await phone.tap("Allow the app to read it", "switch");
    await phone.type("Simulated steps", "9,000");
    await phone.tap("Put in the store");
    await seesStreak(phone, "1 day");
    await phone.sees("From your health data.");

    await app.setTime("2027-01-07T20:00:00Z");
    await walk(phone, { "2027-01-06": 9000, "2027-01-07": 9000 });
    await phone.foreground();
    await seesStreak(phone, "2 days");

    await app.setTime("2027-01-08T23:00:00Z");
    await walk(phone, { "2027-01-06": 9000, "2027-01-07": 9000, "2027-01-08": 2000 });
    await phone.page.reload();
    await phone.control("2,000 of 8,000 steps today", "progressbar").waitFor();
    await seesStreak(phone, "2 days");
    await phone.screenshot("activity");

    // The app is left open over midnight.
    await app.setTime("2027-01-09T00:00:30Z");
    await phone.page.clock.fastForward(60_000);
    await phone.sees("Saturday 9 January");
    await seesStreak(phone, "0 days");
    await seesStreak(phone, "2 days", "longest");
    await phone.synced();
    expect(await her.call("GET /me/summary")).toMatchObject({
        points: 10,
        streak: { current: 0, longest: 2 },
    });

    // Her watch hands over the rest of the day late, which mends the streak and earns a badge.
    await walk(phone, { "2027-01-08": 8400 });
    await phone.foreground();
    await seesStreak(phone, "3 days");
    await phone.sees("New badge: 3-day streak");
    await phone.tap("See");
    await phone.sees("Earned 8 Jan 2027");
});

test("acceptance 7: with health permission denied, Activity has manual entry and a settings link", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/permissions");
    await phone.tap("Connect the simulated store");
    await phone.tap("Don't allow");
    await phone.sees("A gentle nudge");
    await phone.tap("Not now");
    await phone.tab("Progress");
    await phone.tap(/^Activity/);
    await phone.sees(/Access to the simulated store is off/);

    await phone.type("Steps", "100001");
    await phone.tap("Save steps");
    await phone.sees("Enter between 0 and 100,000.");
    await phone.type("Steps", "9.000");
    await phone.tap("Save steps");
    await seesStreak(phone, "1 day");

    // A silent denial: access seems to be on, and nothing comes.
    await phone.tap("Open health settings");
    await phone.tap("Allow");
    await phone.sees(/No steps have come from/);
    await phone.synced();
    await phone.page.reload();
    await phone.sees(/No steps have come from/);
    await phone.sees("Entered by you.");
    await phone.control("Save steps").waitFor();
    await phone.control("Open health settings").waitFor();
    const { days } = await her.call("GET /calendar?from=2027-01-06&to=2027-01-06");
    expect(days).toMatchObject([{ steps: 9000, source: "manual", goalMet: true }]);
});

test("the points history reaches back past what the phone holds, and explains points taken back", async () => {
    await app.setTime("2026-08-10T12:00:00Z");
    const her = await app.member(PAID_UP);
    const report = (date, steps) => her.call("PUT /activity", { days: [{ date, steps, source: "health" }] });
    await report("2026-08-10", 9000);
    await app.setTime("2027-01-06T09:00:00Z");
    await report("2027-01-05", 9000);
    await report("2027-01-05", 7000);
    await report("2027-01-06", 8200);

    const phone = await app.open(her, "/progress/points");
    await phone.sees("10 points");
    await phone.sees("Wed 6 Jan · 8,200 steps");
    await phone.sees("Tue 5 Jan · Steps corrected to 7,000, below the goal");
    await phone.page.mouse.move(200, 600);
    await expect
        .poll(async () => {
            await phone.page.mouse.wheel(0, 600);
            return phone.text(/^Mon 10 Aug/).isVisible();
        })
        .toBe(true);
});
