import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";
import { testServer } from "../support/server";
import { onboarded } from "../support/training";
import { formWith, picture } from "../support/uploads";

const server = testServer();
beforeAll(() => server.setClock("2027-03-10T12:00:00Z"));

const ENTRY = "/body-entries/2027-03-01";
const at = (time: string) => ({ "x-made-at": `2027-03-10T${time}:00Z` });
const entriesOf = async (her) => (await her.ok("GET /body-entries")).items;

async function photoOf(her) {
    const { mediaId } = await her.ok("POST /media", formWith(await picture(30, 40).jpeg().toBuffer()));
    return her.ok("POST /photos", { id: randomUUID(), date: "2027-03-01", pose: "front", mediaId });
}

test.each([
    [{ weightKg: 25 }, "between 30 and 300 kg"],
    [{ waistCm: 251 }, "between 30 and 250 cm"],
    [{ bodyFatPct: 2 }, "between 3 and 70 %"],
    [{ note: "Only words" }, "at least one measurement"],
])("the entry %j is refused", async (entry, reason) => {
    const { status, body } = await (await onboarded(server)).call(`PUT ${ENTRY}`, entry);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(reason)]);
});

test("a taken date asks first, and then the write made later stands", async () => {
    await server.setClock("2027-03-10T08:00:00Z");
    const her = await onboarded(server);
    await server.setClock("2027-03-10T12:00:00Z");
    await her.ok(`PUT ${ENTRY}`, { weightKg: 62 }, at("09:00"));
    expect((await her.call(`PUT ${ENTRY}`, { weightKg: 63 })).status).toBe(409);
    await her.ok(`PUT ${ENTRY}`, { weightKg: 143 * 0.45359237, overwrite: true }, at("11:00"));
    await her.ok(`PUT ${ENTRY}`, { weightKg: 61, overwrite: true }, at("10:00"));
    await her.ok(`DELETE ${ENTRY}`, undefined, at("10:30"));
    expect(await entriesOf(her)).toMatchObject([{ date: "2027-03-01", weightKg: 143 * 0.45359237 }]);
});

test("a lapsed member can delete her entries and photos, but not add any", async () => {
    const her = await onboarded(server);
    await her.ok(`PUT ${ENTRY}`, { weightKg: 62 });
    const photo = await photoOf(her);
    await her.setEntitlement("expired");
    expect((await her.call("PUT /body-entries/2027-03-02", { weightKg: 62 })).status).toBe(402);
    await her.ok(`DELETE ${ENTRY}`);
    await her.ok(`DELETE /photos/${photo.id}`);
    expect(await entriesOf(her)).toEqual([]);
    expect(existsSync(server.context.media.pathOf(photo.mediaId))).toBe(false);
});

test("another member can't see, claim or delete her photo, even under the same id", async () => {
    const [her, other] = [await onboarded(server), await onboarded(server)];
    const photo = await photoOf(her);
    expect((await other.call(`GET /media/${photo.mediaId}`)).status).toBe(404);
    expect((await other.call("POST /photos", photo)).status).toBe(404);
    expect((await other.call(`DELETE /photos/${photo.id}`)).status).toBe(404);
    expect((await her.call(`GET /media/${photo.mediaId}`)).status).toBe(200);
});

test("one upload is one photo, however often it is added", async () => {
    const her = await onboarded(server);
    const photo = await photoOf(her);
    expect(await her.ok("POST /photos", photo)).toEqual(photo);
    expect((await her.call("POST /photos", { ...photo, id: randomUUID() })).status).toBe(422);
    await her.ok(`DELETE /photos/${photo.id}`);
    expect(await her.ok("POST /photos", photo)).toBeNull();
});
