import { readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { STAND_IN_CODE } from "../backend/stand_in/codes";
import { migrated, STORED, storedRelease } from "../backend/tests/support/releases";
import { browserApp } from "./support/app";

/** A later release may add fields, and signing in touches `modifiedAt`. */
const keeping = ({ modifiedAt, ...fields }) => expect.objectContaining(fields);

describe.each(readdirSync(STORED))("what was stored by %s", async (file) => {
    const release = storedRelease(file);
    const app = browserApp({ db: await migrated(release.database) });

    test("opens whole on the server and on the phone, and its unsent work arrives", async () => {
        await app.setTime(new Date(Date.parse(release.now) + 600_000).toISOString());
        const signIn = () => app.call("POST /auth/otp/verify", { email: release.email, code: STAND_IN_CODE });
        const { token } = await signIn();
        const asHer = (line) => app.call(line, undefined, { authorization: `Bearer ${token}` });
        const exported = await asHer("GET /me/export");
        const { exportedAt, signIns, logSets, exerciseRecords, ...tables } = release.exported;
        for (const [name, rows] of Object.entries(tables)) {
            expect([exported[name]].flat(), name).toEqual(expect.arrayContaining([rows].flat().map(keeping)));
        }
        for (const { logId, sets } of logSets) expect((await asHer(`GET /logs/${logId}`)).sets).toEqual(sets);
        for (const { exerciseId, best } of exerciseRecords.filter((record) => record.best.reps > 0))
            expect((await asHer(`GET /exercises/${exerciseId}/history`)).best).toMatchObject(best);

        const phone = await app.open({ signIn, timezone: "UTC" }, "/../health");
        await phone.page.evaluate((stored) => Object.assign(localStorage, stored), release.phone);
        await phone.goOffline();
        await phone.go("/");
        await phone.sees("Resume workout");
        await phone.sees(/1 waiting to sync/);
        await phone.goOnline();
        await phone.synced();
        const { logs } = await asHer(
            `GET /calendar?from=${release.now.slice(0, 10)}&to=${release.now.slice(0, 10)}`,
        );
        expect(logs).toMatchObject([{ outcome: "partial" }]);
    });
});
