import { derivedId } from "@fitness/core/ids";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { picture } from "../backend/tests/support/uploads";
import { browserApp } from "./support/app";
import { trainingOn } from "./support/training";

const app = browserApp();
const CLIP = readFileSync(new URL("../backend/fixtures/media/clips/squat.mp4", import.meta.url));

/** She has no subscription. */
const anEditor = () => app.member({ email: "editor@example.com", nickname: "editor", status: "none" });
const itemNamed = async (editor, kind, title) =>
    (await editor.call(`GET /admin/${kind}`)).items.find((item) => item.title === title);

async function fill(phone, values) {
    for (const [label, value] of Object.entries(values)) await phone.type(label, value);
}

async function upload(phone, button, file) {
    const chooser = phone.page.waitForEvent("filechooser");
    await phone.tap(button);
    await (await chooser).setFiles(file);
}

test("acceptance 12: an editor publishes a recipe that a member then finds, and a member cannot open Admin", async () => {
    const [editor, her] = [await anEditor(), await app.member()];
    const phone = await app.open(editor, "/profile");
    await phone.tap("Admin");
    await phone.screenshot("admin");
    await phone.tap("Recipes");
    await phone.tap("New recipe");
    await fill(phone, {
        Title: "Kohlrabi slaw",
        Minutes: "10",
        Servings: "2",
        "Calories a serving": "9.000",
    });
    await phone.tap("Lunch", "radio");
    await phone.tap("Save");
    await phone.sees("Calories a serving must be between 0 and 5000.");
    await phone.sees("Difficulty must be chosen.");
    await phone.sees("Ingredients must list at least one ingredient.");
    await phone.screenshot("admin recipe errors");
    await phone.tap("Back");
    await phone.tap("Keep editing");
    await phone.page.evaluate(() => history.back());
    await phone.tap("Keep editing");

    await phone.tap("Easy", "radio");
    await fill(phone, {
        "Calories a serving": "180",
        "Protein (g)": "4,5",
        "Fat (g)": "9",
        "Carbs (g)": " 20 ",
    });
    await phone.tap("Add ingredient");
    await fill(phone, { Name: "kohlrabi", Amount: "400", Unit: "g", Steps: "Grate it.\n\nDress it." });
    const buffer = await picture(80, 60).png().toBuffer();
    await upload(phone, "Upload picture", { name: "slaw.png", mimeType: "image/png", buffer });
    await phone.control("Replace picture").waitFor();
    await phone.tap("Published", "switch");
    await phone.screenshot("admin recipe");

    const hers = await app.open(her, "/explore");
    await hers.type("Search recipes", "kohlrabi");
    await hers.sees("No recipes match");

    await phone.goOffline();
    await phone.tap("Save");
    await phone.sees(/^We can't reach the server/);
    await phone.goOnline();
    await phone.tap("Save");
    await phone.sees("Saved and published.");
    const recipe = await itemNamed(editor, "recipes", "Kohlrabi slaw");
    expect(recipe).toMatchObject({
        proteinG: 4.5,
        steps: ["Grate it.", "Dress it."],
        imageUrl: expect.any(String),
    });

    await hers.tap("Refresh");
    await hers.sees("Kohlrabi slaw");
    await hers.tab("Profile");
    await hers.sees("Passkeys");
    await hers.seesNo("Admin");
    await hers.go("/profile/admin/recipes");
    await hers.sees("Only editors can open Admin");
    expect(await hers.control("New recipe").count()).toBe(0);

    await phone.type("Search", "KOHL");
    await phone.tap(/Kohlrabi slaw/);
    await phone.type("Servings", "4");
    await editor.call(`PUT /admin/recipes/${recipe.id}`, { ...recipe, servings: 3 });
    await phone.tap("Save");
    await phone.sees("Another editor has changed this since you opened it.");
    await phone.tap("Keep editing");
    expect(await phone.field("Servings").inputValue()).toBe("4");
    await phone.tap("Save");
    await phone.tap("Save mine anyway");
    await phone.control("New recipe").waitFor();
    expect(await itemNamed(editor, "recipes", "Kohlrabi slaw")).toMatchObject({ servings: 4, version: 3 });
});

test("an editor builds a program from nothing, and a member schedules and finishes it", async () => {
    const editor = await anEditor();
    const phone = await app.open(editor, "/profile/admin/exercises");
    await phone.tap("New exercise");
    await fill(phone, { Name: "Garden squat", Cues: "Sit back.\nStand tall." });
    await upload(phone, "Upload clip", {
        name: "notes.mp4",
        mimeType: "video/mp4",
        buffer: Buffer.from("no"),
    });
    await phone.sees("The file must be a JPEG or PNG picture, or an MP4 video.");
    await upload(phone, "Upload clip", { name: "squat.mp4", mimeType: "video/mp4", buffer: CLIP });
    await phone.control("Replace clip").waitFor();
    await phone.tap("Kneeling or deep knee bends", "checkbox");
    await phone.tap("Add alternative");
    await phone.type("Search", "glute bridge");
    await phone.tap(/^Glute bridge/);
    await phone.control("Remove Glute bridge").waitFor();
    await phone.screenshot("admin exercise");
    await phone.tap("Save");
    await phone.sees("Saved as a draft.");
    expect((await editor.call("GET /admin/exercises")).items).toContainEqual(
        expect.objectContaining({
            name: "Garden squat",
            strains: ["knees"],
            alternatives: [derivedId("exercise", "glute-bridge")],
        }),
    );

    await phone.go("/profile/admin/programs/new");
    await fill(phone, { Title: "Garden Legs", Weeks: "1", "Sessions a week": "1" });
    await phone.tap("Strength", "radio");
    await phone.tap("Beginner", "radio");
    await phone.tap("Continue");
    await phone.tap("Add workout");
    await fill(phone, { Title: "On the lawn", Minutes: "5" });
    await phone.tap("Continue");
    await phone.sees(/On the lawn has no exercises/);
    await phone.tab("Days");
    await phone.tap(/^On the lawn/);
    for (const [name, reps] of [
        ["Glute bridge", "12"],
        ["Push-up", "6"],
        ["Garden squat", "8"],
    ]) {
        await phone.tap("Add exercise");
        await phone.type("Search", name);
        await phone.tap(new RegExp(`^\\W*${name} (Draft|Published)$`));
        await fill(phone, { Reps: reps, "Rest (seconds)": "0" });
    }
    await phone.screenshot("admin days");
    await phone.tap("Reorder Exercises");
    await phone.tap("Move Garden squat up");
    await phone.screenshot("admin order");
    const grip = await phone.page.getByTestId("drag Garden squat").boundingBox();
    await phone.page.mouse.move(grip.x + 20, grip.y + 20);
    await phone.page.mouse.down();
    await phone.page.mouse.move(grip.x + 20, grip.y - 35, { steps: 12 });
    await phone.page.mouse.up();
    await expect.poll(() => phone.control("Move Garden squat up").isDisabled()).toBe(true);
    await phone.tap("Done");
    await phone.tap("Continue");
    await phone.sees(/^Ready for members/);
    await phone.tap("Published", "switch");
    await phone.screenshot("admin review");
    await phone.tap("Save");
    await phone.sees("Saved and published.");
    const { workouts } = await itemNamed(editor, "programs", "Garden Legs");
    expect(workouts[0].items.map(({ reps }) => reps)).toEqual([8, 12, 6]);

    const her = await app.member({ preferredWeekdays: [3] });
    const hers = await app.open(her, "/train/programs");
    const { train, press } = await trainingOn(app, hers);
    await hers.tap(/^Garden Legs/);
    await hers.tap("Schedule");
    await hers.tap("Save to calendar");
    await hers.tab("Home");
    await hers.tap("Start workout");
    await hers.tap("Got it, let's start");
    const clip = hers.control("Video of Garden squat", "img").locator("video");
    await expect.poll(() => clip.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
    await train();
    await press("Finish workout");
    await hers.sees("Done!");
    await hers.synced();
    expect(await her.call("GET /calendar?from=2027-01-06&to=2027-01-06")).toMatchObject({
        sessions: [{ title: "On the lawn", status: "done" }],
        logs: [{ completedItems: 3, pointsAwarded: 10 }],
    });
});
