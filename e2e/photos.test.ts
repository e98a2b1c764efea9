import sharp from "sharp";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { addPhoto, chooseFromLibrary, filesOn, sidewaysPhoto } from "./support/photos";

const app = browserApp();
const WAITING = "Saved on this phone. It uploads when you're online.";
const SOON = { timeout: 15_000 };

test("a sideways photo taken offline survives a kill, and leaves the phone upright, 3:4 and with no location", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/progress/photos");
    await phone.tap("Add photo");
    await phone.goOffline();
    await chooseFromLibrary(phone, Buffer.from("Not a picture"));
    await phone.sees("We can't read that file as a picture. Please choose another.");
    await chooseFromLibrary(phone, await sidewaysPhoto());
    await phone.tap("Side", "radio");
    await phone.tap("Save photo");
    await phone.sees(WAITING);
    await phone.page.reload();
    await phone.sees(WAITING);

    // Read on the phone, since the server would mend it too.
    const [path] = await filesOn(phone);
    const kept = Buffer.from(
        await phone.page.evaluate(
            async (key) => [...new Uint8Array(await (await caches.match(key)).arrayBuffer())],
            path,
        ),
    );
    const { format, width, height, exif } = await sharp(kept).metadata();
    expect([format, width, height, exif]).toEqual(["jpeg", 300, 400, undefined]);
    const pixels = await sharp(kept).raw().toBuffer();
    const isRed = (x, y) => pixels[3 * (y * 300 + x)] > 200;
    expect([isRed(10, 10), isRed(290, 10), isRed(10, 390)]).toEqual([true, true, false]);

    await phone.tab("Profile");
    await phone.tap("Sign out");
    await phone.sees("1 photo isn't uploaded yet");
    await phone.tap("Stay signed in");
    await phone.goOnline();
    await phone.tab("Progress");
    await phone.control("Side, 6 Jan 2027").waitFor();
    await expect.poll(() => filesOn(phone), SOON).toEqual([expect.stringContaining(":cache/")]);
    const { progressPhotos, files } = await her.call("GET /me/export");
    expect([progressPhotos.length, files.length]).toEqual([1, 1]);
});

test("a refused photo waits with its reason; her other phone compares offline, deletes, and keeps none after sign-out", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/progress/photos");
    await addPhoto(phone);
    await phone.control("Front, 6 Jan 2027").waitFor();
    await app.setTime("2027-01-20T09:00:00Z");
    await phone.foreground();
    const json = { error: { code: "too_many_photos", message: "You can keep 2000 photos." } };
    await phone.page.route(/\/media$/, (route) => route.fulfill({ status: 422, json }), { times: 1 });
    await addPhoto(phone);
    await phone.sees(json.error.message);
    await phone.tap("Try again");
    await phone.control("Front, 20 Jan 2027").waitFor();
    await phone.page.context().close();

    const other = await app.open(her, "/progress/photos");
    await expect.poll(() => filesOn(other), SOON).toHaveLength(2);
    await other.goOffline();
    await other.go("/progress/photos/compare");
    await other.sees("14 days apart");
    for (const day of [6, 20]) await other.control(`Front, ${day} Jan 2027`, "img").waitFor();

    await other.goOnline();
    await other.go("/progress/photos");
    await other.tap("Front, 6 Jan 2027");
    await other.tap("Delete photo");
    await other.tap("Delete");
    await expect.poll(() => filesOn(other), SOON).toHaveLength(1);
    await other.synced();
    expect((await her.call("GET /me/export")).files).toHaveLength(1);
    await other.tab("Profile");
    await other.tap("Sign out");
    await other.sees("Send code");
    await expect.poll(() => filesOn(other), SOON).toEqual([]);
});
