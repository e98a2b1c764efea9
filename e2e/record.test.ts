import { derivedId } from "@fitness/core/ids";
import { addDays } from "@fitness/core/time/dates";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { browserApp, START } from "./support/app";
import { announceBadges } from "./support/badges";
import { trainingOn } from "./support/training";

const app = browserApp();

const SQUAT = derivedId("exercise", "goblet-squat");
const LEGS = derivedId("workout", "strong-start", 0);
const NEXT_TIME = derivedId("workout", "build-and-lift", 0);
const WEIGHT_OF_SET = (number, unit = "kg") => `Goblet squat, set ${number}: Weight, ${unit}`;
const squat = (weightKg, rest = {}) => ({ exerciseId: SQUAT, reps: 10, weightKg, ...rest });

/** Logs "Legs and glutes" at 08:00 on a date that is not ahead of the clock. */
function logOn(her, date, sets) {
    const times = { startedAt: `${date}T08:00:00Z`, endedAt: `${date}T08:25:00Z`, activeSeconds: 1490 };
    const counts = { completedItems: 10, totalItems: 10 };
    return her.call("POST /logs", { id: randomUUID(), workoutId: LEGS, sets, ...times, ...counts });
}

/** 70 workouts, one every other day, that ended over four months before START. The weight rises from 5 kg. */
async function memberOfLongAgo() {
    await app.setTime("2026-04-01T07:00:00Z");
    const her = await app.member();
    await app.setTime("2026-08-20T09:00:00Z");
    const logs = [];
    for (let count = 0; count < 70; count++)
        logs.push(await logOn(her, addDays("2026-04-01", 2 * count), [squat(5 + Math.floor(count / 10))]));
    await app.setTime(START);
    await announceBadges(her);
    return { her, logs };
}

test("offline, she corrects a slip, and her best and next time's weight follow", async () => {
    const her = await app.member();
    const { id } = await logOn(her, START.slice(0, 10), [squat(220, { targetReps: 10 })]);
    await announceBadges(her);
    const isSquat = (item) => item.exerciseId === SQUAT;
    const next = (await her.call("GET /catalogue")).workouts.find((workout) => workout.id === NEXT_TIME);
    const phone = await app.open(her, `/train/workouts/${next.id}`);
    await phone.tap(/^Goblet squat/);
    await phone.goOffline();
    await phone.tap("See your history");
    await phone.sees("10 × 220 kg");

    await phone.tap(/^Wed 6 Jan/);
    await phone.tap("Edit");
    await phone.type(WEIGHT_OF_SET(1), "2200");
    await phone.tap("Save");
    await phone.sees("Enter between 0 and 500 kg.");
    await phone.type(WEIGHT_OF_SET(1), "202");
    await phone.tap("Save");
    await phone.sees("Is 202 kg right?");
    await phone.tap("Change it");
    await phone.type(WEIGHT_OF_SET(1), "22");
    await phone.tap("Add a set of Goblet squat");
    await phone.type("Note", "Felt strong");
    await phone.tap("Back");
    await phone.tap("Keep editing");
    await phone.tap("Save");
    await phone.control("Delete workout").waitFor();
    await phone.sees("Felt strong");
    await phone.tap("Back");
    await phone.sees("10 × 22 kg");
    await phone.sees("10, 10 × 22 kg");

    await phone.tap("Back");
    const { press, train, saved } = await trainingOn(app, phone, "2027-01-06T10:00:00Z");
    await phone.tap(/^Start/);
    await phone.tap("Got it, let's start");
    await train(next.items.findIndex(isSquat));
    if ((await saved()).phase === "rest") await press("Start set 1");
    await phone.control(/\b22 kg/).waitFor();

    await phone.goOnline();
    await phone.synced();
    expect(await her.call(`GET /logs/${id}`)).toMatchObject({
        activeSeconds: 1490,
        sets: [squat(22, { targetReps: 10 }), squat(22, { targetReps: 10 })],
    });
});

test("in pounds, an untouched weight is kept exactly, and deleting says what it takes back", async () => {
    const her = await app.member({ unitSystem: "imperial" });
    const { id } = await logOn(her, START.slice(0, 10), [squat(10), squat(10), squat(10)]);
    await announceBadges(her);
    const phone = await app.open(her);
    await phone.tap(/^Legs and glutes/);
    await phone.tap("Edit");
    await phone.type(WEIGHT_OF_SET(3, "lb"), "25");
    await phone.tap("Remove set 1 of Goblet squat");
    await phone.tap("Save");
    await phone.control("Delete workout").waitFor();
    await phone.synced();
    expect((await her.call(`GET /logs/${id}`)).sets).toMatchObject([squat(10), squat(25 * 0.45359237)]);

    await phone.goOffline();
    await phone.tap("Delete workout");
    await phone.sees(/It takes back 15 points\. Your streak goes from 1 day to 0\./);
    await phone.tap("Delete");
    await phone.tab("Progress");
    await phone.sees("0 workouts");
    await phone.tap(/^Points/);
    await phone.sees("Wed 6 Jan · Workout deleted");
});

test("older workouts are paged, cached and follow a change, and a lapsed member reads and deletes them", async () => {
    const { her, logs } = await memberOfLongAgo();
    const phone = await app.open(her, "/progress");
    await phone.tap(/^Goblet squat.*5 → 11 kg/);
    await phone.tab("All");
    await phone.sees("70");
    await phone.tap(/^17 Aug 2026/);
    await phone.tap("Edit");
    await phone.type(WEIGHT_OF_SET(1), "14");
    await phone.goOffline();
    await phone.tap("Save");
    await phone.sees(/^We can't reach the server/);
    await phone.goOnline();
    await phone.tap("Save");
    await phone.control("Set 1, 10 × 14 kg, New best", "listitem").waitFor();
    await phone.tap("Back");
    await phone.sees("+9 kg");

    await her.call(`DELETE /logs/${logs.at(-1).id}`);
    await phone.foreground();
    await phone.sees("69");

    await her.call("PUT /stand-in/entitlement", { status: "expired" });
    const newPhone = await app.open(her, "/logs");
    async function scrollToHerFirst() {
        await newPhone.sees("August 2026");
        await newPhone.page.mouse.move(200, 600);
        const isShown = () =>
            newPhone.page.mouse.wheel(0, 1500).then(() => newPhone.text("Wed 1 Apr").isVisible());
        await expect.poll(isShown, { timeout: 30_000 }).toBe(true);
    }
    await scrollToHerFirst();
    await newPhone.goOffline();
    await newPhone.go("/logs");
    await scrollToHerFirst();
    await newPhone.goOnline();
    await newPhone.tap(/Wed 1 Apr/);
    await newPhone.sees("Goblet squat");
    expect(await newPhone.control("Edit").count()).toBe(0);
    await newPhone.tap("Delete workout");
    await newPhone.tap("Delete");
    await newPhone.sees("Fri 3 Apr");
    await newPhone.seesNo("Wed 1 Apr");
});
