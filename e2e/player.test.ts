import { derivedId } from "@fitness/core/ids";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { NARROW, withLargeText } from "./support/large_text";
import { END_REST, firstSession, trainingOn, workoutPath } from "./support/training";

const app = browserApp();

const logsOf = async (her) => (await her.call("GET /calendar?from=2027-01-06&to=2027-01-07")).logs;
const pointsOf = async (her) => (await her.call("GET /points?from=2027-01-06&to=2027-01-07")).items;
const amounts = (events) => events.map(({ reason, amount }) => `${reason} ${amount}`).sort();

async function begin(her, path) {
    const phone = await app.open(her, path);
    const training = await trainingOn(app, phone);
    await phone.sees(/^Stop if something hurts/);
    await phone.tap("Got it, let's start");
    return { phone, ...training };
}

async function seesClipPlay(phone, name) {
    const video = phone.control(`Video of ${name}`, "img").locator("video");
    const position = () => video.evaluate((element) => element.currentTime);
    await expect.poll(position).toBeGreaterThan(0);
    await expect.poll(position).not.toBe(await position());
    return video;
}

test("acceptance 4, acceptance 5: eight of ten exercises pay once, through a kill and a reload", async () => {
    const her = await app.member();
    const session = await firstSession(her);
    const { phone, wait, press, train, saved } = await begin(her, session.path);
    const video = await seesClipPlay(phone, "March in place");
    expect(await video.evaluate(({ loop, muted }) => loop && muted)).toBe(true);
    const nextClip = phone.page.locator("video").nth(1);
    await expect.poll(() => nextClip.evaluate((element) => element.readyState)).toBeGreaterThan(1);

    await train(2);
    await press("Start set 1");
    await phone.sees("Set 1 of 2");
    await wait(30);
    await phone.control("Set done").dblclick();
    await phone.sees("Next: Squat");
    await press("+15 s of rest");
    await phone.sees("1:14");
    expect((await saved()).items[2].setsDone).toBe(1);

    await train(7);
    await phone.go("/");
    await phone.sees(/^7 of 10 done · next: Side-lying leg lift, set 1 of 2$/);
    await phone.tap("Resume workout");
    await phone.sees("8 of 10");
    await press("End");
    await phone.sees(/One more exercise and this counts/);
    await phone.tap("Keep going");
    await press(END_REST);
    await press("Set done");
    await phone.page.reload();
    await phone.sees(/Set 2 of 2/);
    await press("Resume");
    await press(END_REST);
    await seesClipPlay(phone, "Side-lying leg lift");
    await press("Left side. Show the other side");
    const clip = phone.control("Video of Side-lying leg lift", "img");
    await expect
        .poll(() => clip.evaluate((element) => getComputedStyle(element).transform))
        .toMatch(/^matrix\(-1,/);
    await train(8);
    await press("End");
    await phone.tap("Finish workout");

    await phone.sees("Done!");
    await phone.page.reload();
    for (const line of [
        "Legs and glutes · 8 of 10 exercises",
        "+10 points",
        "+5 points",
        "0 → 1 day",
        /^New badge: /,
    ])
        await phone.sees(line);
    await phone.sees("Next: Back and arms, Friday");
    await phone.tap("Continue");
    await phone.synced();
    const { sessions } = await her.call("GET /calendar?from=2027-01-06&to=2027-01-06");
    expect(sessions).toMatchObject([{ id: session.id, status: "done" }]);
    expect(await logsOf(her)).toMatchObject([{ completedItems: 8, totalItems: 10, pointsAwarded: 10 }]);

    await phone.go(session.path);
    await train(8);
    await press("End");
    await phone.tap("Finish workout");
    await phone.sees(/^You've already earned this workout's points/);
    await phone.synced();
    expect((await logsOf(her)).map((log) => log.pointsAwarded).sort()).toEqual([0, 10]);
    expect(amounts(await pointsOf(her))).toEqual(["goal 5", "workout 10"]);
});

test("acceptance 10: a strength workout done in airplane mode syncs once", async () => {
    const her = await app.member();
    await firstSession(her);
    const phone = await app.open(her);
    const { wait, train } = await trainingOn(app, phone);
    await phone.tap("Start workout");
    await phone.sees("Before you start");
    await phone.page.context().setOffline(true);
    await phone.tap("Got it, let's start");
    await phone.sees("Video unavailable offline");
    await phone.sees("Breathing:");

    expect(await train()).toBe(12);
    await phone.sees("That's every exercise. Well done.");
    await wait(1);
    await phone.control("Finish workout").dblclick();
    await phone.sees("+10 points");
    expect(await logsOf(her)).toEqual([]);

    await phone.page.context().setOffline(false);
    await phone.synced();
    await phone.page.reload();
    await phone.sees("Done!");
    expect(await logsOf(her)).toMatchObject([{ completedItems: 10, outcome: "paid" }]);
    expect(amounts(await pointsOf(her))).toEqual(["goal 5", "workout 10"]);
});

async function playsToItsEnd(her, { phone, press, train, saved }) {
    await train();
    const totalItems = (await saved()).items.length;
    await press("Finish workout");
    await phone.sees("Done!");
    await phone.synced();
    expect(await logsOf(her)).toMatchObject([{ completedItems: totalItems, totalItems, outcome: "paid" }]);
}

test.each([
    ["yoga", "gentle-flow", 2],
    ["circuit", "first-rounds", 0],
])("a %s workout plays to its end", async (_type, program, order) => {
    const her = await app.member();
    await playsToItsEnd(her, await begin(her, workoutPath(program, order)));
});

test("a mobility workout plays to its end, past a clip that fails to load", async () => {
    const her = await app.member();
    const phone = await app.open(her, workoutPath("loosen-up"));
    const training = await trainingOn(app, phone);
    await phone.page.route("**/media/*", (route) => route.fulfill({ status: 500 }));
    await phone.tap("Got it, let's start");
    await phone.sees("This video didn't load");
    await training.train(1);
    await training.press(END_REST);
    await phone.sees("This video didn't load");
    await phone.page.unroute("**/media/*");
    await phone.tap("Try again");
    const { items, position } = await training.saved();
    await seesClipPlay(phone, items[position].exercise.name);
    await playsToItsEnd(her, { phone, ...training });
});

test("she learns a move, swaps it for always, and is told the next weight in the short version", async () => {
    const her = await app.member();
    const { phone, wait, press, saved } = await begin(her, workoutPath("strong-start"));
    await press("How to");
    const lesson = phone.control("March in place", "dialog");
    await lesson.getByText("Set-up", { exact: true }).waitFor();
    await expect.poll(() => lesson.locator("video").evaluate((video) => video.playbackRate)).toBe(0.5);
    await phone.tap("Next step");
    await phone.sees("The movement");
    await wait(60);
    await phone.tap("Got it");
    expect(await saved()).toMatchObject({ phase: "countdown", paused: false });

    await press("All exercises");
    await phone.tap(/^Squat/);
    await press("Set done");
    await press("Swap");
    await phone.tap(/^Sumo squat/, "radio");
    await phone.tap("Always swap it");
    await press("Start set 2");
    await phone.tap("Add kg");
    await phone.type("Weight (kg)", "8");
    await phone.page.reload();
    await press("Resume");
    await phone.control("8 kg. Change").waitFor();
    await press("Set done");
    await press("End");
    await phone.tap("Save and end");
    await phone.sees("Saved");
    await phone.synced();
    const [squat, sumo] = ["squat", "sumo-squat"].map((slug) => derivedId("exercise", slug));
    expect((await her.call(`GET /logs/${(await logsOf(her))[0].id}`)).sets).toMatchObject([
        { exerciseId: squat, weightKg: null },
        { exerciseId: sumo, inPlaceOf: squat, weightKg: 8 },
    ]);
    expect((await her.call("GET /me/export")).standingSwaps).toMatchObject([
        { exerciseId: squat, replacementId: sumo },
    ]);

    await phone.go(`${workoutPath("strong-start")}&short=1`);
    await press("All exercises");
    await phone.tap(/^Sumo squat.*in place of Squat/);
    await phone.sees("You made every rep at 8 kg last time.");
    await press("Try 9 kg");
    await press("Set done");
    await phone.sees("Your best so far");
    await phone.sees("Next: Good morning");
});

test("with large text, a rest shows its timer though she had scrolled down the set", async () => {
    const phone = await withLargeText(
        await app.open(await app.member(), workoutPath("strong-start"), NARROW),
    );
    const { press } = await trainingOn(app, phone);
    await phone.tap("Got it, let's start");
    await press("All exercises");
    await phone.tap(/^Squat/);
    await phone.control("Close").waitFor({ state: "detached" });
    await phone.text(/^Sit your hips back/).scrollIntoViewIfNeeded();
    expect((await phone.control("All exercises").boundingBox()).y).toBeLessThan(0);
    await press("Set done");
    await phone.sees("Rest");
    await expect
        .poll(async () => (await phone.control("All exercises").boundingBox()).y)
        .toBeGreaterThanOrEqual(0);
});

test("a theme that changes during a rest also reaches the set after it", async () => {
    const phone = await app.open(await app.member(), workoutPath("strong-start"));
    const { press, train } = await trainingOn(app, phone);
    await phone.tap("Got it, let's start");
    await train(2);
    await phone.page.emulateMedia({ colorScheme: "dark" });
    await press("Start set 1");
    const inkOf = (text) => phone.text(text).evaluate((element) => getComputedStyle(element).color);
    await expect.poll(async () => (await inkOf("10")) === (await inkOf("3 of 10"))).toBe(true);
});
