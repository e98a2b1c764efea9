import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp();
const entriesOf = async (her) => (await her.call("GET /body-entries")).items;

async function addEntry(phone, fields: Record<string, string>) {
    await phone.tap("Add entry");
    await phone.control("Save").waitFor();
    for (const [label, typed] of Object.entries(fields)) await phone.type(label, typed);
    await phone.tap("Save");
}

test("acceptance 9: 25 kg is refused with the range, and 62.5 kg appears on the chart", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/progress");
    await phone.tap(/Add your first weigh-in/);
    await addEntry(phone, { "Weight (kg)": "25" });
    await phone.sees("Enter between 30 and 300 kg.");
    await phone.type("Weight (kg)", "62.5");
    await phone.tap("Save");
    const chart = phone.control("Weight chart: 62.5 kg on 6 Jan 2027", "img");
    await chart.locator("circle").first().waitFor();

    await phone.goOffline();
    await addEntry(phone, { "Weight (kg)": "63", "Waist (cm)": "70" });
    await phone.sees("You already have an entry for that day. You would lose: 62.5 kg.");
    await phone.tap("Overwrite");
    await phone.sees("63 kg · Waist 70 cm");
    await addEntry(phone, { Date: "2027-01-05", "Weight (kg)": "63,5" });
    await addEntry(phone, { Date: "2027-01-02", "Weight (kg)": "64" });
    await phone.sees("Down 1 kg since 2 Jan 2027");
    const dots = phone.control(/^Weight chart: from 64 kg/, "img").locator("circle");
    await dots.nth(2).waitFor();
    const [a, b, c] = await dots.evaluateAll((all) => all.map((dot) => Number(dot.getAttribute("cx"))));
    expect((b - a) / (c - b)).toBeCloseTo(3);

    await phone.goOnline();
    await phone.synced();
    expect((await entriesOf(her)).map(({ weightKg }) => weightKg)).toEqual([64, 63.5, 63]);
});

test.each(["de-DE", "en-US"])("a decimal comma and a point are the same in %s", async (locale) => {
    const her = await app.member();
    const phone = await app.open(her, "/progress/body", { locale });
    await addEntry(phone, { "Weight (kg)": "62,5", "Waist (cm)": "62.5", "Hips (cm)": "6,2,5" });
    await phone.sees("Enter a number, such as 62.5 or 62,5.");
    await phone.tap("Back");
    await phone.tap("Keep editing");
    await phone.type("Hips (cm)", "");
    await phone.tap("Save");
    await phone.sees("62.5 kg · Waist 62.5 cm");
    await phone.synced();
    expect(await entriesOf(her)).toMatchObject([{ weightKg: 62.5, waistCm: 62.5, hipsCm: null }]);
});

test("143 lb stays 143 however often units are switched and the entry is saved", async () => {
    const her = await app.member({ unitSystem: "imperial" });
    const phone = await app.open(her, "/progress/body");
    await addEntry(phone, { "Weight (lb)": "143" });
    await phone.control("Edit 6 Jan 2027").waitFor();
    for (const system of ["metric", "imperial", "metric", "imperial", "metric", "imperial"]) {
        await phone.tab("Profile");
        await phone.field("Units").selectOption(system);
        await phone.tab("Progress");
        await phone.tap("Edit 6 Jan 2027");
        expect(await phone.field(/^Weight \(/).inputValue()).toBe(system === "metric" ? "64.86" : "143");
        await phone.tap("Save");
        await phone.control("Edit 6 Jan 2027").waitFor();
    }
    await addEntry(phone, { Date: "2027-01-01", "Weight (lb)": "66" });
    await phone.sees("Enter between 66.2 and 661.3 lb.");
    await phone.type("Weight (lb)", "66.2");
    await phone.tap("Save");
    await phone.sees("66.2 lb");
    await phone.synced();
    expect((await entriesOf(her))[1].weightKg).toBe(143 * 0.45359237);
});

test("an entry made on 1 March in Honolulu is 1 March in Auckland: list, chart and export", async () => {
    await app.setTime("2027-03-02T08:00:00Z");
    const her = await app.member({ timezone: "Pacific/Honolulu" });
    const honolulu = await app.open(her, "/progress/body");
    await addEntry(honolulu, { "Weight (kg)": "62.5" });
    await honolulu.sees("1 Mar 2027");
    await honolulu.synced();
    await honolulu.page.context().close();

    const auckland = await app.open(her, "/progress/body", { timezoneId: "Pacific/Auckland" });
    await auckland.control("Edit 1 Mar 2027").waitFor();
    await auckland.control("Weight chart: 62.5 kg on 1 Mar 2027", "img").waitFor();
    expect((await her.call("GET /me/export")).bodyEntries).toMatchObject([{ date: "2027-03-01" }]);
});
