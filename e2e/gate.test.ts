import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { ROUTES } from "./support/screens";

const app = browserApp();

const STATUSES = ["none", "expired", "trial", "grace", "active"];
const MARKS = ["lock", "lock-banner", "grace-banner", "editors-only"];

/** What the gate shows at each of STATUSES. */
const SHOWN = {
    locked: ["lock", "lock", "", "grace-banner", ""],
    readOnly: ["lock-banner", "lock-banner", "", "grace-banner", ""],
    open: ["", "", "", "grace-banner", ""],
    noBanner: ["", "", "", "", ""],
    player: ["lock", "lock", "", "", ""],
    editors: STATUSES.map(() => "editors-only"),
};

/** Written out apart from the gate's table, so that opening a screen takes two edits. */
const SCREENS = {
    locked: [
        "/",
        "/train/programs",
        "/train/programs/[id]",
        "/train/workouts/[id]",
        "/explore",
        "/explore/articles/[id]",
        "/explore/collections/[id]",
        "/explore/favourites",
        "/explore/recipes/[id]",
        "/progress/leaderboard",
        "/logs/edit",
        "/progress/body/entry",
        "/progress/photos/add",
        // For a member, this leads to Home.
        "/welcome",
    ],
    readOnly: [
        "/train",
        "/progress",
        "/progress/achievements",
        "/progress/activity",
        "/progress/points",
        "/progress/body",
        "/progress/photos",
        "/progress/photos/[id]",
        "/progress/photos/compare",
        "/logs",
        "/logs/[id]",
        "/recap/[id]",
        "/exercises",
        "/exercises/[id]",
    ],
    open: [
        "/profile",
        "/profile/delete",
        "/profile/details",
        "/profile/goals",
        "/profile/passkeys",
        "/profile/subscription",
        "/profile/training",
        "/paywall",
        "/simulated_store",
        "/permissions",
        "/onboarding",
    ],
    noBanner: ["/+not-found", "/sync"],
    player: ["/workout"],
    editors: ["/profile/admin", "/profile/admin/[section]", "/profile/admin/[section]/[id]"],
};

/** Profile lies under a link into its tab, and asks whether passkeys are on. */
const FETCHED_ANYWAY = ["/sync", "/auth/passkeys/domain"];

const addressOf = (screen: string) =>
    screen.replace("[section]", "recipes").replace("[id]", "00000000-0000-4000-8000-000000000000");

async function marksOn({ page }): Promise<string> {
    const selector = MARKS.map((mark) => `[data-testid="${mark}"]`).join();
    return page
        .locator(selector)
        .filter({ visible: true })
        .evaluateAll((found) => [...new Set(found.map((each) => each.dataset.testid))].join());
}

/** Resolves once her phone has stored the status and drawn a frame. */
async function heardOf({ page }, status: string) {
    await page.waitForFunction((wanted) => {
        const key = Object.keys(localStorage).find((name) => name.endsWith(":cache:snapshot"));
        return key && JSON.parse(localStorage[key]).value.head.entitlement.status === wanted;
    }, status);
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

test("the walk knows every screen", () => {
    expect(ROUTES).toEqual(Object.values(SCREENS).flat().sort());
});

test.each(Object.keys(SCREENS))(
    "every %s screen follows all five statuses, from a deep link and with no restart",
    async (kind) => {
        const her = await app.member({ status: "none" });
        const phone = await app.open(her, "/profile");
        await heardOf(phone, "none");
        const fetched = [];
        phone.page.on(
            "request",
            (request) => request.resourceType() === "xhr" && fetched.push(new URL(request.url()).pathname),
        );

        async function become(status: string) {
            await her.call("PUT /stand-in/entitlement", { status });
            await phone.foreground();
            await heardOf(phone, status);
        }

        for (const screen of SCREENS[kind]) {
            await become("none");
            await phone.page.goto("about:blank");
            fetched.length = 0;
            await phone.go(addressOf(screen));
            await phone.page.getByRole("button").first().waitFor();
            for (const [place, status] of STATUSES.entries()) {
                if (place > 0) await become(status);
                const expected = SHOWN[kind][place];
                await expect
                    .poll(() => marksOn(phone), { message: `${screen} ${status}`, timeout: 30_000 })
                    .toBe(expected);
                if (["lock", "editors-only"].includes(expected) && status === "none")
                    expect(
                        fetched.filter((path) => !FETCHED_ANYWAY.includes(path)),
                        screen,
                    ).toEqual([]);
            }
        }
    },
);

test("an editor opens Admin with no subscription, and nothing else", async () => {
    const phone = await app.open(
        await app.member({ email: "editor@example.com", status: "none" }),
        "/profile/admin",
    );
    await phone.tap(/^Recipes/);
    await phone.page.waitForURL(/admin\/recipes/);
    expect(await marksOn(phone)).toBe("");
    await phone.tab("Explore");
    await phone.sees("This opens with Premium");
    await phone.tap("My history");
    await phone.sees(/history is read-only/);
});
