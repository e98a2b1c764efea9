import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { publish } from "./support/publish";

const app = browserApp();

test("a video is found by its topic and plays uncropped, and offline its text remains", async () => {
    const phone = await app.open(await app.member(), "/explore");
    await phone.tab("Library");
    await phone.tap("Technique", "radio");
    await expect.poll(() => phone.page.getByTestId("article").count()).toBe(3);
    await phone.tap(/squat/);
    const video = phone.page.locator("video");
    await video.evaluate((element) => element.play());
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    const { width, height } = await video.boundingBox();
    expect(width / height).toBeCloseTo(4 / 3);
    expect(await video.evaluate((element) => element.controls)).toBe(true);

    await phone.goOffline();
    await phone.tap("Back");
    await phone.tap(/push-up/);
    await phone.sees("Video unavailable offline");
    await phone.sees("Step by step");
    await phone.goOnline();
    await video.waitFor();
});

test("an article's HTML stays text, and it loads no picture", async () => {
    const id = randomUUID();
    const body =
        "## Heading\n\nSome <u>markup</u>\n\n![A picture](/media/picture.png)\n\n[A link](javascript:void(0))";
    await publish(app, "articles", [{ id, title: "Odd", topic: "health", body, videoUrl: null }]);
    const phone = await app.open(await app.member(), `/explore/articles/${id}`);
    for (const text of ["Heading", "Some <u>markup</u>", "A picture", "A link"]) await phone.sees(text);
    expect(await phone.page.locator("img[src*=picture], [href^=javascript]").count()).toBe(0);
});
