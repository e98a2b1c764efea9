import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { encode } from "@/state/stored/versions";
import { WORK_KINDS } from "@/state/stored/work_kinds";
import { browserApp } from "./support/app";

const app = browserApp();

/** Opens the app and lets it fill its cache, then takes the network away. */
async function openThenGoOffline(her, path) {
    const phone = await app.open(her, path);
    await phone.page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.endsWith("catalogue")),
    );
    await phone.goOffline();
    return phone;
}

/** Leaves writes on the phone as a session offline does, and starts the app again. */
async function restartWithQueue(phone, her, writes) {
    const stored = writes.map(([route, input], place) => {
        const madeAt = "2027-01-06T09:00:00.000Z";
        const value = {
            id: randomUUID(),
            route,
            input,
            madeAt,
            timezone: her.timezone,
            sequence: place + 1,
            state: "waiting",
        };
        return [`${her.id}:work:queue:${value.id}`, encode(WORK_KINDS["queue:"].versions, value)];
    });
    await phone.page.evaluate(
        (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
        stored,
    );
    await phone.page.reload();
}

const weighIn = (date, weightKg) => ["PUT /body-entries/:date", { date, weightKg }];

test("signed out with a queue: nothing reaches the next account, and all of it reaches hers in order", async () => {
    const [her, other] = [await app.member(), await app.member()];
    const { workouts } = await her.call("GET /catalogue");
    const logs = workouts.slice(0, 2).map((workout, place) => ({
        id: randomUUID(),
        workoutId: workout.id,
        startedAt: `2027-01-06T0${6 + place}:00:00.000Z`,
        endedAt: `2027-01-06T0${6 + place}:30:00.000Z`,
        completedItems: 10,
        totalItems: 10,
    }));
    const phone = await openThenGoOffline(her, "/sync");
    await restartWithQueue(phone, her, [
        ...logs.map((log) => ["POST /logs", log]),
        weighIn("2027-01-06", 62.5),
    ]);
    await phone.sees("You're offline. 3 waiting to sync.");
    await phone.sees("Body entry for Wed 6 Jan: 62.5 kg");

    const { refreshToken } = JSON.parse(await phone.page.evaluate(() => localStorage.credentials));
    await app.call("POST /auth/sign-out", { refreshToken });
    await app.setTime("2027-01-06T12:00:00Z");
    const sent = [];
    phone.page.on("response", (response) => {
        const request = response.request();
        if (/\/(logs|body-entries\/.*)$/.test(request.url())) sent.push(request.postDataJSON());
    });
    await phone.goOnline();
    await phone.signIn(other.email);
    await phone.control("Train", "tab").waitFor();
    await phone.tab("Profile");
    await phone.tap("Sign out");
    await phone.sees("Send code");
    expect(sent).toEqual([]);

    await phone.signIn(her.email);
    await phone.control("Train", "tab").waitFor();
    await phone.synced();
    expect(sent).toMatchObject([{ id: logs[0].id }, { id: logs[1].id }, { weightKg: 62.5 }]);
    const holdings = async (member) => [
        (await member.call("GET /calendar?from=2027-01-06&to=2027-01-06")).logs.length,
        (await member.call("GET /body-entries")).items.length,
    ];
    expect([await holdings(her), await holdings(other)]).toEqual([
        [2, 1],
        [0, 0],
    ]);
});

test("a cold start offline shows her programs and history, and her work waits until she is back", async () => {
    const her = await app.member();
    await her.call("PUT /activity", { days: [{ date: "2026-12-08", steps: 11_200, source: "health" }] });
    const phone = await openThenGoOffline(her, "/");
    await phone.go("/train/programs");
    await phone.sees("You're offline. You can carry on.");
    await phone.sees("Strong Start");

    await phone.go("/progress/activity");
    // Both come just after a start, and move what is below them.
    await phone.sees("You're offline. You can carry on.");
    await phone.sees("Your steps");
    await phone.tap("30 days", "tab");
    await phone.sees("Best day, Tue 8 Dec");
    for (const [day, steps] of [
        ["Yesterday", "4000"],
        ["Today", "9000"],
    ]) {
        await phone.control("Day", "combobox").selectOption({ label: day });
        await phone.type("Steps", steps);
        await phone.tap("Save steps");
        await phone.sees(/^[49],000 steps saved/);
    }
    await phone.sees("You're offline. 2 waiting to sync.");

    await phone.go("/profile");
    await phone.tap("Sign out");
    await phone.sees("2 changes haven't synced");
    await phone.tap("Stay signed in");
    await phone.goOnline();
    await phone.seesNo(/You're offline/);
    await phone.synced();
    expect((await her.call("GET /me/summary")).points).toBe(5);
});

test("what the server will not take is shown with its reason, and she settles each one", async () => {
    await app.member({ nickname: "Bea" });
    const her = await app.member();
    const phone = await openThenGoOffline(her, "/");
    // Meanwhile, on her other phone.
    await her.call("PUT /body-entries/2027-01-05", { weightKg: 63 });
    await restartWithQueue(phone, her, [
        weighIn("2027-01-05", 62.5),
        ["PATCH /me", { nickname: "bea", stepGoal: 9000 }],
        ["PATCH /collections/:id", { id: randomUUID(), title: "Soups" }],
    ]);
    await phone.sees(/You're offline/);
    await phone.goOnline();
    await phone.sees("2 changes need your answer.");
    await phone.go("/sync");

    await phone.sees("You would lose: 63 kg.");
    await phone.screenshot("sync");
    await phone.tap("Overwrite");
    await phone.type("Nickname", "bea2");
    await phone.tap("Use this nickname");
    await phone.seesNo("Needs your answer");
    await phone.sees("We couldn't find that collection.");
    await phone.tap("Discard");
    await phone.sees("“Rename a collection to Soups” will be gone for good.");
    await phone.tap("Discard");
    await phone.sees("Everything is synced");
    expect(await her.call("GET /me")).toMatchObject({ nickname: "bea2", stepGoal: 9000 });
    expect((await her.call("GET /body-entries")).items).toMatchObject([{ weightKg: 62.5 }]);
});
