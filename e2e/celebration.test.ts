import { derivedId } from "@fitness/core/ids";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { finish, scheduled } from "./support/calendar";
import { trainingOn } from "./support/training";

const app = browserApp();
const lift = (slug, weightKg) => ({ exerciseId: derivedId("exercise", slug), reps: 10, weightKg });

test("the last session of a long program follows the server's verdict, and its recap leads to the next", async () => {
    const her = await app.member({ expiresAt: "2028-01-01T00:00:00Z" });
    // One session a week takes Strong Start past the phone's horizon.
    const sessions = await scheduled(her, "2027-01-06", { weekdays: [3] });
    const last = sessions.pop();
    const lastMorning = `${last.date}T09:00:00Z`;
    await app.setTime(lastMorning);
    for (const session of sessions)
        await finish(her, session, { sets: [lift("goblet-squat", 6 + Math.floor(session.position / 3))] });

    const phone = await app.open(her);
    const { press, train } = await trainingOn(app, phone, lastMorning);
    await phone.tap("Start workout");
    await phone.tap("Got it, let's start");
    await train();
    await phone.goOffline();
    await finish(her, last);
    await press("Finish workout");
    for (const line of ["+10 points", "+5 points", "1 of 3"]) await phone.sees(line);
    await phone.tap("About right", "radio");

    // Another phone had already sent this session.
    await phone.goOnline();
    await phone.sees(/^You've already earned this workout's points/);
    await phone.seesNo(/^\+\d+ points$/);
    await phone.synced();
    expect((await her.call("GET /logs")).items[0]).toMatchObject({ outcome: "repeat", feeling: "right" });
    await phone.tap("See my sets");
    await phone.tap("Back");
    await phone.tap("Continue");

    await phone.goOffline();
    await phone.tap("See my recap and what's next");
    await phone.sees("12 of 12");
    await phone.sees(/^Your minutes, bests and lifts need a connection/);
    await phone.goOnline();
    await phone.foreground();
    await phone.sees("6 January to 24 March");
    await phone.goOffline();
    await phone.page.reload();
    await phone.sees("6 → 9 kg");
    await phone.tap("Schedule Build and Lift");
    await phone.sees("Build and Lift is on your calendar.");
    await phone.goOnline();
    await phone.synced();
    const { sessions: planned } = await her.call("GET /calendar?from=2027-03-25&to=2027-03-31");
    expect(planned.map(({ date }) => date)).toEqual(["2027-03-26", "2027-03-29", "2027-03-31"]);
});
