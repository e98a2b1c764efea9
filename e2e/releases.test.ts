import { addMs, instantOf } from "@fitness/core/time/instants";
import { readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { STAND_IN_CODE } from "../backend/stand_in/codes";
import { migrated, STORED, storedRelease } from "../backend/tests/support/releases";
import { browserApp } from "./support/app";
import { trainingOn } from "./support/training";

/** A later release may add fields, and signing in touches `modifiedAt`. */
const keeping = ({ modifiedAt, ...fields }) => expect.objectContaining(fields);

/** The tables that a migration has renamed. */
const RENAMED = { writeStamps: "lastChanges" };
const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
const asExported = (value) =>
    typeof value === "string" && /^\d{4}-.*T.*\+00:00$/.test(value) ? instantOf(value) : value;

/** A table's rows as a release exported them, with the bookkeeping that today's export leaves out. */
async function storedRows(db, name: string) {
    const { rows } = await db.execute(`select to_json(t) as row from ${snakeCase(RENAMED[name] ?? name)} t`);
    return rows.map(({ row }) =>
        Object.fromEntries(
            Object.entries(row).map(([column, value]) => [camelCase(column), asExported(value)]),
        ),
    );
}

describe.each(readdirSync(STORED))("what was stored by %s", async (file) => {
    const release = storedRelease(file);
    const db = await migrated(release.database);
    const app = browserApp({ db });

    test("opens whole on the server and on the phone, and its unsent work arrives", async () => {
        await app.setTime(new Date(Date.parse(release.now) + 600_000).toISOString());
        const signIn = () => app.call("POST /auth/otp/verify", { email: release.email, code: STAND_IN_CODE });
        const { token } = await signIn();
        const asHer = (line) => app.call(line, undefined, { authorization: `Bearer ${token}` });
        const { exportedAt, signIns, user, files, logSets, exerciseRecords, ...tables } = release.exported;
        expect(await asHer("GET /me/export")).toMatchObject({ user: keeping(user), files });
        for (const [name, rows] of Object.entries(tables))
            expect(await storedRows(db, name), name).toEqual(expect.arrayContaining(rows.map(keeping)));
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

        const { press, train } = await trainingOn(app, phone, addMs(release.now, 3_600_000));
        await phone.tap("Resume workout");
        await train();
        await press("Finish workout");
        await phone.sees("+10 points");
    });
});
