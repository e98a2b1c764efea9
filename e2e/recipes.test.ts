import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { publish } from "./support/publish";

const app = browserApp();

test("acceptance 8: filters and search list only matching recipes, and impossible ones say so", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/explore");
    await phone.tap("Filters");
    await phone.field("Calories up to").selectOption("400");
    await phone.field("Time up to").selectOption("20");
    await phone.tap("Easy", "radio");
    await phone.type("Search recipes", "oat");
    await phone.sees("7 recipes");

    const matching = (await her.call("GET /recipes")).items
        .filter(({ kcal, timeMin, difficulty }) => kcal <= 400 && timeMin <= 20 && difficulty === "easy")
        .filter(({ title, ingredients }) => /oat/i.test(title + ingredients.map(({ name }) => name)));
    const listed = await phone.page.getByTestId("recipe").allInnerTexts();
    expect(listed.map((card) => card.match(/^\w.*/m)[0])).toEqual(matching.map(({ title }) => title));

    await phone.tap("Hard", "radio");
    await phone.sees("No recipes match");
    await phone.tap("Clear filters");
    for (const text of ["JALAPENO", "sun-dried", "%"]) {
        await phone.sees(/^1\d\d recipes$/);
        await phone.type("Search recipes", text);
        await phone.sees("1 recipe");
        await phone.type("Search recipes", "(");
        await phone.sees("No recipes match");
        await phone.tap("Clear filters");
    }
});

test("favourites and her collections work offline and sync, and editorial ones are read-only", async () => {
    const her = await app.member();
    const phone = await app.open(her, "/explore/favourites");
    await phone.sees("Tap the heart on a recipe to keep it here.");
    await phone.tap("Back");
    await phone.tab("Collections");
    await phone.tap(/^Breakfast in 15 minutes/);
    await phone.sees("Masala oats with peas");
    expect(await phone.control("Rename").count()).toBe(0);
    await phone.tap(/^Masala oats/);
    await phone.sees("An estimate, worked out from the ingredients.");

    await phone.goOffline();
    await phone.tap("Favourite: Masala oats with peas", "checkbox");
    await phone.tap("Add to collection");
    await phone.tap("Create");
    await phone.sees("Collection name must not be empty.");
    await phone.type("New collection", "Mornings");
    await phone.tap("Create");
    await expect.poll(() => phone.control("Mornings", "switch").isChecked()).toBe(true);
    await phone.type("New collection", "Spicy");
    await phone.tap("Done");
    await phone.seesNo("Done");
    await phone.tap("Back");
    await phone.tap("Back");
    await phone.tap("Mornings, 1 recipe");
    await phone.tap("Rename");
    await phone.type("Collection name", "Weekdays");
    await phone.tap("Save");
    await phone.sees("Weekdays");
    await phone.goOnline();
    await phone.synced();

    const other = await app.open(her, "/explore");
    await other.tab("Collections");
    await other.control("Favourites, 1 recipe").waitFor();
    await other.control("Spicy, 1 recipe").waitFor();
    await other.tap("Weekdays, 1 recipe");
    await other.tap("Remove Masala oats with peas");
    await other.sees("Nothing here yet");
    await other.tap("Undo");
    await other.sees("Masala oats with peas");
    await other.tap("Delete");
    await other.sees("Delete Weekdays?");
    await other.tap("Delete");
    await other.sees("Your collections");
    await other.seesNo("Weekdays");
});

test("new recipes come with a refresh, 2,000 are kept for offline, and a launch asks for none again", async () => {
    const her = await app.member();
    const { items } = await her.call("GET /recipes");
    const phone = await app.open(her, "/explore");
    await phone.sees(`${items.length} recipes`);
    const more = Array.from({ length: 2_000 - items.length }, (_, place) => ({
        ...items[place % items.length],
        id: randomUUID(),
        title: `Dish no. ${place}.`,
    }));
    await publish(app, "recipes", more);
    await phone.tap("Refresh");
    await phone.sees("2,000 recipes");
    expect(await phone.page.getByTestId("recipe").count()).toBeLessThan(100);

    const unopened = await app.open(her, "/profile");
    await unopened.page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.includes("version of GET /recipes")),
    );
    const asked = [];
    unopened.page.on("request", (request) => asked.push(new URL(request.url()).pathname));
    await Promise.all([unopened.page.waitForResponse(/\/sync$/), unopened.page.reload()]);
    await unopened.goOffline();
    await unopened.tab("Explore");
    await unopened.type("Search recipes", "no. 1500.");
    await unopened.tap(/^Dish no. 1500/);
    await unopened.sees("Ingredients");
    expect(asked).not.toContain("/recipes");
});
