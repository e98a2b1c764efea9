import { expect, test } from "vitest";
import { STRONG_START } from "../backend/tests/support/training";
import { browserApp } from "./support/app";
import { firstSession, workoutPath } from "./support/training";

const app = browserApp();

test("Back from a linked screen leads to the first screen of the same tab", async () => {
    const phone = await app.open(await app.member(), "/");
    for (const [link, tab] of [
        [`/train/programs/${STRONG_START}`, "/train"],
        ["/explore/favourites", "/explore"],
        ["/progress/body/entry", "/progress"],
        ["/profile/goals", "/profile"],
    ]) {
        await phone.go(link);
        await phone.tap("Back");
        await expect.poll(() => new URL(phone.page.url()).pathname).toBe(`/app${tab}`);
    }
});

test("a toast rests between the calendar and the tab bar, and a tap sends it away", async () => {
    const her = await app.member();
    await firstSession(her);
    const phone = await app.open(her, "/train");
    await phone.tap(/^Skip/);
    const toast = phone.page.getByRole("status").filter({ hasText: "Undo" });
    const { y, height } = await toast.boundingBox();
    const lastDay = await phone.page.getByTestId("day-2027-01-31").boundingBox();
    expect(y).toBeGreaterThan(lastDay.y + lastDay.height);
    expect(y + height).toBeLessThan((await phone.control("Train", "tab").boundingBox()).y);
    await toast.tap({ position: { x: 20, y: 20 } });
    await toast.waitFor({ state: "hidden", timeout: 4000 });
});

test("Home offers Resume alone for today's workout, though she began it from its program", async () => {
    const her = await app.member();
    await firstSession(her);
    const phone = await app.open(her, workoutPath("strong-start"));
    await phone.tap("Got it, let's start");
    await phone.sees("1 of 10");
    await phone.go("/");
    await phone.sees("Resume workout");
    await phone.sees("This week");
    expect(await phone.control("Start workout").count()).toBe(0);
});
