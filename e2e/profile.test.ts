import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { addPhoto, filesOn } from "./support/photos";

const app = browserApp();

test("a lapsed member changes her details, goals and preferences", async () => {
    await app.member({ nickname: "Taken" });
    const her = await app.member({ status: "expired", unitSystem: "imperial", heightCm: 168 });
    await app.setTime("2027-01-07T09:00:00Z");
    const phone = await app.open(her, "/profile");
    await phone.tap(/^About you/);
    await phone.type("Name", "Ana María");
    await phone.type("Nickname", " TAKEN ");
    await phone.tap("Save");
    await phone.sees("That nickname is taken. Please choose another.");
    await phone.type("Nickname", "anam");
    await phone.tap("Save");
    await phone.sees("Ana María");

    await phone.tap(/^Goals/);
    await phone.type("Daily step goal", "10 000");
    await phone.type("Workouts a week", "8");
    await phone.tap("Save");
    await phone.sees("Enter between 1 and 7.");
    await phone.type("Workouts a week", "4");
    await phone.tap("Sunday", "checkbox");
    await phone.tap("Save");
    await phone.sees("Saved. Your new step goal counts from tomorrow. Today's is 8,000.");

    await phone.tap("List me on the leaderboard", "switch");
    await phone.tap("Workout reminders", "switch");
    await phone.type("Reminder time", "18:30");
    await phone.sees("18:30");
    await phone.synced();
    expect(await her.call("GET /me")).toMatchObject({
        nickname: "anam",
        heightCm: 168,
        stepGoal: 10_000,
        workoutGoalPerWeek: 4,
        preferredWeekdays: [...her.preferredWeekdays, 7],
        leaderboardOptIn: true,
        reminderTime: "18:30",
    });
});

test("her sets come as a file that a spreadsheet opens", async () => {
    const phone = await app.open(await app.member(), "/profile");
    const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap(/^Export my sets/)]);
    expect(download.suggestedFilename()).toBe("womens-fitness-sets.csv");
    expect(readFileSync(await download.path(), "utf8")).toContain('"Date","Workout","Exercise"');
});

test("she exports everything, deletes her account, and nothing of hers stays on the phone", async () => {
    const her = await app.member({ startWeightKg: 62.5 });
    const phone = await app.open(her, "/progress/photos");
    await addPhoto(phone);
    await phone.control("Front, 6 Jan 2027").waitFor();
    const json = { error: { code: "damaged_file", message: "That picture is damaged." } };
    await phone.page.route(/\/media$/, (route) => route.fulfill({ status: 400, json }));
    await addPhoto(phone);
    await phone.sees(json.error.message);

    await phone.tab("Profile");
    await phone.tap(/^Export my data/);
    await phone.sees(/^1 change or photo is only on this phone/);
    const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("Export the rest")]);
    expect(download.suggestedFilename()).toBe("womens-fitness-data.json");
    expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
        user: { email: her.email },
        bodyEntries: [{ weightKg: 62.5 }],
        files: [{ base64: expect.stringMatching(/^\/9j\//) }],
    });

    await phone.tap("Delete account");
    await phone.sees("Store billing continues");
    await phone.tap("Delete my account");
    await phone.tap("Delete for good");
    await phone.sees("Your account has been deleted.");
    await phone.sees("Send code");
    expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(her.id);
    expect(await filesOn(phone)).toEqual([]);
    await expect(her.call("GET /me")).rejects.toThrow(/401/);
});
