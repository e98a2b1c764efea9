import { NO_METRICS } from "@fitness/core/body/writes";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { testServer } from "../support/server";
import { onboarded, scheduleFrom } from "../support/training";

const server = testServer();
const TODAY = "2027-03-01";

const move =
    (date) =>
    ({ session }) => [`PATCH /sessions/${session}`, { date }];
const undo = ({ session }) => [`POST /sessions/${session}/undo`, {}];
const shift =
    (startDate) =>
    ({ schedule }) => [`POST /schedules/${schedule}/shift`, { startDate }];
const end = ({ schedule }) => [`POST /schedules/${schedule}/end`, {}];
const replace = () => ["POST /schedules", scheduleFrom(TODAY, { replace: true })];
const set = (settings) => () => ["PATCH /me", settings];
const weigh = (weightKg) => () => [
    `PUT /body-entries/${TODAY}`,
    { ...NO_METRICS, weightKg, overwrite: true },
];
const unweigh = () => [`DELETE /body-entries/${TODAY}`, undefined];
const walk = (steps, source) => () => ["PUT /activity", { days: [{ date: TODAY, steps, source }] }];
const heart =
    (saved) =>
    ({ recipe }) => [`PUT /favourites/${recipe}`, { saved }];
const rename =
    (title) =>
    ({ collection }) => [`PATCH /collections/${collection}`, { title }];
const collect =
    (saved) =>
    ({ collection, recipe }) => [`PUT /collections/${collection}/recipes/${recipe}`, { saved }];

/** Whether sync lists the earlier write as overtaken, when it arrives after the later one. */
async function isOvertaken(earlier, later) {
    await server.setClock(`${TODAY}T08:00:00Z`);
    const her = await onboarded(server);
    const [session] = (await her.ok("POST /schedules", scheduleFrom(TODAY))).sessions;
    const collection = await her.ok("POST /collections", { id: randomUUID(), title: "Soups" });
    const [recipe] = (await server.context.content.current()).recipes.keys();
    const ids = { session: session.id, schedule: session.scheduleId, collection: collection.id, recipe };

    await server.setClock(`${TODAY}T10:00:00Z`);
    await her.ok(...later(ids));
    const key = randomUUID();
    await her.ok(...earlier(ids), { "idempotency-key": key, "x-made-at": `${TODAY}T09:00:00.000Z` });
    const { overtaken } = await her.ok("POST /sync", {
        revision: null,
        contentVersion: null,
        writeIds: [key],
    });
    return overtaken.includes(key);
}

test.each([
    ["a move", move("2027-03-02"), move("2027-03-04")],
    ["an undo", undo, move("2027-03-04")],
    ["a shift, for one session", shift("2027-03-08"), move("2027-03-04")],
    ["a shift of an ended program", shift("2027-03-08"), end],
    ["an End", end, shift("2027-03-08")],
    ["a Replace", replace, replace],
    ["a setting", set({ reminderTime: "07:00", heightCm: 170 }), set({ reminderTime: "08:00" })],
    ["a weigh-in", weigh(61), weigh(62)],
    ["the deletion of a weigh-in", unweigh, weigh(62)],
    ["typed steps", walk(3000, "manual"), walk(4000, "manual")],
    ["a favourite", heart(true), heart(false)],
    ["a collection's name", rename("Stews"), rename("Broths")],
    ["a collection's recipe", collect(true), collect(false)],
])("sync says that %s gave way to a later change", async (_, earlier, later) => {
    expect(await isOvertaken(earlier, later)).toBe(true);
});

test.each([
    ["the same move", move("2027-03-02"), move("2027-03-02")],
    ["the same setting", set({ preferredWeekdays: [2, 4] }), set({ preferredWeekdays: [2, 4] })],
    ["another setting", set({ heightCm: 170 }), set({ reminderTime: "08:00" })],
    ["the same deletion", unweigh, unweigh],
    ["the same favourite", heart(true), heart(true)],
    ["a fresher health reading", walk(3000, "health"), walk(4000, "health")],
])("nothing is lost to %s", async (_, earlier, later) => {
    expect(await isOvertaken(earlier, later)).toBe(false);
});
