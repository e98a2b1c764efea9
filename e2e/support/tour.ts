import { derivedId } from "@fitness/core/ids";
import { STRONG_START } from "../../backend/tests/support/training";
import { finish, scheduled } from "./calendar";
import { MONTH_END, memberWithAMonth } from "./month";
import { addPhoto } from "./photos";
import { ROUTES } from "./screens";
import { trainingOn } from "./training";

/** Waits until a screen has loaded and stands still. */
export async function settled({ page }) {
    await page.getByRole("button").filter({ visible: true }).first().waitFor();
    await page
        .getByLabel("Loading", { exact: true })
        .filter({ visible: true })
        .first()
        .waitFor({ state: "hidden" });
    await page.evaluate(async () => {
        await document.fonts.ready;
        // The test clock turns requestAnimationFrame into a timer. An observer still waits for a real frame.
        for (let frames = 0; frames < 2; frames++) {
            await new Promise((resolve) => {
                const observer = new ResizeObserver(() => resolve(observer.disconnect()));
                observer.observe(document.documentElement);
            });
        }
        // Colours that are still changing would be judged half way.
        for (const each of document.getAnimations())
            if (each.effect.getTiming().iterations === 1) each.finish();
    });
}

/**
 * Shows every route with a month of history in it, and the sheets and dialogs of the core job. `look` gets the
 * phone and a name at each stop. A new route is visited with no change here, unless its address needs an id.
 */
export async function tour(app, device, look: (phone, name: string) => Promise<void>) {
    const { her, session } = await memberWithAMonth(app, { email: "editor@example.com" });
    const seen = new Set<string>();
    let phone = await app.open(null, "/welcome", device);

    async function stop(name: string) {
        await settled(phone);
        seen.add(name);
        await look(phone, name);
    }
    async function stopAt(route: string) {
        await phone.page.waitForURL((url) => url.pathname === `/app${route}`);
        await stop(route);
    }

    await stopAt("/welcome");
    await phone.signIn("newcomer@example.com");
    await stopAt("/onboarding");
    await phone.type("Name", "Maya");
    await phone.type("Nickname", "maya");
    await phone.tap("Continue");
    await phone.sees("Your training");
    await stop("your training");
    await phone.tap("Skip");
    await stopAt("/permissions");
    await phone.tap("Not now");
    await stop("reminders");
    await phone.tap("Not now");
    await stopAt("/paywall");
    await phone.go("/");
    await stop("lock");
    await phone.page.context().close();

    phone = await app.open(her, "/progress/photos", device);
    for (let photos = 0; photos < 2; photos++) await addPhoto(phone);
    await phone.tap(/^Front, /);
    await stop("/progress/photos/[id]");

    const firstOf = async (kind: string) => (await her.call(`GET /admin/${kind}`)).items[0].id;
    const recipeId = await firstOf("recipes");
    await her.call(`PUT /favourites/${recipeId}`, { saved: true });
    const [{ id: logId }] = (await her.call("GET /logs")).items;
    const ids = {
        "/logs/[id]": logId,
        "/recap/[id]": session.scheduleId,
        "/exercises/[id]": derivedId("exercise", "goblet-squat"),
        "/train/programs/[id]": STRONG_START,
        "/train/workouts/[id]": session.workoutId,
        "/explore/recipes/[id]": recipeId,
        "/explore/articles/[id]": await firstOf("articles"),
        "/explore/collections/[id]": await firstOf("collections"),
        "/profile/admin/[section]/[id]": recipeId,
    };
    for (const route of ROUTES.filter((each) => !seen.has(each) && each !== "/workout")) {
        const address = route.replace("[section]", "recipes").replace("[id]", ids[route] ?? "[id]");
        if (address.includes("[")) throw new Error(`The tour needs an id for ${route}.`);
        await phone.go(route === "/logs/edit" ? `${address}?id=${logId}` : address);
        await stop(route);
    }

    await phone.go("/explore");
    for (const section of ["Collections", "Library"]) {
        await phone.tab(section);
        await stop(section);
    }
    await phone.go(`/train/programs/${STRONG_START}`);
    await phone.tap("Schedule again");
    await phone.sees("Save to calendar");
    await stop("schedule sheet");
    await phone.go("/train");
    await phone.tap(/^Move/);
    await phone.control("Close").waitFor();
    await stop("move sheet");
    for (const [opener, choice] of [
        ["Add to this day", /^Log a run/],
        ["Add to this day", /^Plan a workout/],
        [/^Strong Start/, /^Take a break/],
    ]) {
        await phone.tap("Close");
        await phone.tap(opener);
        await phone.tap(choice);
        await phone.control(choice).waitFor({ state: "detached" });
        await phone.control("Close").waitFor();
        await stop(`the sheet of ${choice}`);
    }
    await phone.tap("Close");
    await phone.tab("Year");
    await phone.sees("Last 12 months");
    await stop("year");

    await phone.go("/");
    const { press, train } = await trainingOn(app, phone, `${MONTH_END}T09:00:00Z`);
    await phone.tap("Start workout");
    await phone.sees(/^Stop if something hurts/);
    await stop("safety note");
    await phone.tap("Got it, let's start");
    await train(2);
    await stop("rest");
    await press("Start set 1");
    await stopAt("/workout");
    for (const sheet of ["Swap", "How to"]) {
        await press(sheet);
        await phone.control("Close").waitFor();
        await stop(`${sheet} sheet`);
        await phone.tap("Close");
    }
    await press("End");
    await phone.control("End this workout?", "dialog").waitFor();
    await stop("end dialog");
    await phone.tap("Keep going");
    await train();
    await stop("review");
    await press("Finish workout");
    await phone.control("Continue").waitFor();
    await stop("celebration");

    const shown = { sessionsPerWeek: 1, workoutIds: [session.workoutId] };
    const [onlySession] = await scheduled(her, MONTH_END, { shown, replace: false });
    await finish(her, onlySession);
    await phone.go(`/recap/${onlySession.scheduleId}`);
    await phone.sees("1 of 1");
    await stop("recap");
}
