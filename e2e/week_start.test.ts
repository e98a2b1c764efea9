import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp();

test("once she is online, starting her week on Sunday changes This week and the calendar together", async () => {
    const her = await app.member();
    await app.setTime("2027-01-14T09:00:00Z");
    for (const date of ["2027-01-10", "2027-01-12", "2027-01-14"])
        await her.call("POST /outside-workouts", { id: randomUUID(), date, kind: "run", minutes: 30 });
    const phone = await app.open(her, "/");
    await phone.sees("2 of 3 workouts");

    await phone.tab("Profile");
    await phone.goOffline();
    await phone.field("Week starts on").selectOption("Sunday");
    await phone.sees("Changing this needs a connection, so we can count all your weeks again.");
    await phone.goOnline();
    await phone.field("Week starts on").selectOption("Sunday");
    await phone.sees("Your week now starts on Sunday, and your weekly streak has been counted again.");

    await phone.tab("Home");
    await phone.sees("3 of 3 workouts");
    await phone.tab("Train");
    expect(await phone.page.getByTestId("weekday-letters").textContent()).toBe("SMTWTFS");
});
