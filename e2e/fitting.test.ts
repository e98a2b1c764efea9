import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { firstSession, trainingOn } from "./support/training";

const app = browserApp();
const FIRST_WEEK = ["2027-01-06", "2027-01-08", "2027-01-11"];

test("a member who avoids her wrists and kneeling does Strong Start's first week for full points without one skip", async () => {
    const her = await app.member();
    await firstSession(her);
    const phone = await app.open(her, "/profile/training");
    await phone.tap("Weight on wrists", "checkbox");
    await phone.tap("Kneeling and lunges", "checkbox");
    await phone.tap("Save");
    await phone.synced();

    for (const date of FIRST_WEEK) {
        const time = `${date}T10:00:00Z`;
        await app.setTime(time);
        const { press, train, saved } = await trainingOn(app, phone, time);
        await phone.go("/");
        await phone.tap("Start workout");
        if (date === FIRST_WEEK[0]) await phone.tap("Got it, let's start");
        await train();
        const strains = (await saved()).items.flatMap((item) => item.exercise.strains);
        expect(strains.filter((strain) => ["wrists", "knees"].includes(strain))).toEqual([]);
        await press("Finish workout");
        await phone.sees("+10 points");
        await phone.synced();
    }

    const { token } = await her.signIn();
    const { logs } = await app.call("GET /calendar?from=2027-01-06&to=2027-01-11", undefined, {
        authorization: `Bearer ${token}`,
    });
    expect(logs.map((log) => log.pointsAwarded)).toEqual([10, 10, 10]);
    expect(logs.filter((log) => log.completedItems < log.totalItems)).toEqual([]);
});
