import { expect, test } from "vitest";
import { browserApp } from "./support/app";

const app = browserApp({ settings: { minimumAppVersion: "999.0.0" } });

test("an app that is too old asks to be updated, and keeps her work, readable or not", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/sync");
    await phone.sees("Please update the app");
    await phone.screenshot("update_first");

    // The server serves a caller that names no version, as it did this app before the minimum was raised.
    await phone.page.route("**/*", (route) =>
        route.fallback({ headers: { ...route.request().headers(), "x-app-version": undefined } }),
    );
    await phone.tap("Try again");
    await phone.page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.endsWith("catalogue")),
    );
    await phone.page.unrouteAll();

    await phone.page.evaluate(
        (id) => localStorage.setItem(`${id}:work:queue:cut`, '{"version":1,"va'),
        her.id,
    );
    await phone.go("/progress/activity");
    await phone.type("Steps", "9000");
    await phone.tap("Save steps");
    await phone.sees(/^Update the app to keep syncing.* 1 waiting to sync/);
    await phone.go("/sync");
    await phone.sees(/^1 item saved on this phone couldn't be read/);
    await phone.sees(/^9,000 steps for/);
    await phone.screenshot("update_sync");
    expect((await her.call("GET /me/summary")).points).toBe(0);
});
