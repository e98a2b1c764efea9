import { expect, test } from "vitest";
import { STAND_IN_CODE } from "../backend/stand_in/codes";
import { browserApp } from "./support/app";
import { trainingOn } from "./support/training";

const app = browserApp();
const EMAIL = "maya@example.com";

test("a newcomer taps from Welcome to her first Celebration", async () => {
    const phone = await app.open(null, "/", { permissions: ["notifications"] });
    await phone.signIn(EMAIL);
    await phone.type("Name", "Maya");
    await phone.type("Nickname", "maya");
    await phone.tap("Continue");
    await phone.tap("Skip");
    await phone.tap("Connect the simulated store");
    await phone.tap("Allow");
    await phone.tap("Turn on reminders");
    await phone.tap("Start trial");

    await phone.tap("Start my plan");
    await phone.sees("Strong Start · week 1 of 4");

    // Later than anything she has done so far, as her phone's clock has been running.
    await app.setTime("2027-01-06T10:00:00Z");
    const { press, train } = await trainingOn(app, phone, "2027-01-06T10:00:00Z");
    await phone.tap("Start workout");
    await phone.tap("Got it, let's start");
    await train();
    await press("Finish workout");
    for (const line of ["Done!", "1 of 3", "+10 points", "0 → 1 day", /^New badge: /]) await phone.sees(line);
    await phone.tap("Continue");
    await phone.sees("Done for today");
    await phone.sees("1 day");

    await phone.synced();
    const { token } = await app.call("POST /auth/otp/verify", { email: EMAIL, code: STAND_IN_CODE });
    const asHer = (line) => app.call(line, undefined, { authorization: `Bearer ${token}` });
    expect((await asHer("GET /me/summary")).entitlement.status).toBe("trial");
    const { sessions, logs } = await asHer("GET /calendar?from=2027-01-06&to=2027-02-01");
    expect(sessions.map(({ status }) => status)).toEqual(["done", ...Array(11).fill("planned")]);
    expect(logs).toMatchObject([{ completedItems: 10, pointsAwarded: 10 }]);
});
