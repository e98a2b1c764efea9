import { addMs } from "@fitness/core/time/instants";
import { readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { STAND_IN_CODE } from "../backend/stand_in/codes";
import { migrated, STORED, storedRelease } from "../backend/tests/support/releases";
import { fillPhone } from "./releases/phone_storage";
import { rowsOf } from "./releases/rows";
import { browserApp } from "./support/app";
import { trainingOn } from "./support/training";

/** A later release may add fields, and signing in touches `modifiedAt`. */
const keeping = ({ modifiedAt, ...fields }) => expect.objectContaining(fields);

/** 0.1.0's recording has its rows in its export. Migrations have since renamed one table and replaced two. */
function rowsExportedByFirstRelease(exported) {
    const { exportedAt, user, files, signIns, writeStamps, logSets, exerciseRecords, ...tables } = exported;
    return { ...tables, lastChanges: writeStamps };
}

const storedWork = ({ phone }, kind: string) =>
    Object.keys(phone)
        .filter((key) => key.includes(`:work:${kind}:`))
        .map((key) => JSON.parse(phone[key]).value);

describe.each(readdirSync(STORED))("what was stored by %s", async (file) => {
    const release = storedRelease(file);
    const { user, files, logSets = [], exerciseRecords = [] } = release.exported;
    const db = await migrated(release.database);
    const app = browserApp({ db });
    const signIn = () => app.call("POST /auth/otp/verify", { email: release.email, code: STAND_IN_CODE });

    /** Signs her in ten minutes after the recording, and gives a way to call the API as her. */
    async function comeBack() {
        await app.setTime(addMs(release.now, 600_000));
        const { token } = await signIn();
        return (line, payload = undefined) => app.call(line, payload, { authorization: `Bearer ${token}` });
    }

    async function offlinePhone() {
        const phone = await app.open({ signIn, timezone: "UTC" }, "/../health");
        await fillPhone(phone, { values: release.phone, files: release.phoneFiles ?? {} });
        await phone.goOffline();
        return phone;
    }

    test("opens whole on the server", async () => {
        for (const { mediaId, base64 } of files)
            await app.standIn.context.media.save(mediaId, Buffer.from(base64, "base64"));
        const asHer = await comeBack();
        expect(await asHer("GET /me/export")).toMatchObject({ user: keeping(user), files });
        for (const [table, rows] of Object.entries(
            release.rows ?? rowsExportedByFirstRelease(release.exported),
        ))
            expect(await rowsOf(db, table), table).toEqual(expect.arrayContaining(rows.map(keeping)));
        for (const { logId, sets } of logSets) expect((await asHer(`GET /logs/${logId}`)).sets).toEqual(sets);
        for (const { exerciseId, best } of exerciseRecords.filter((record) => record.best.reps > 0))
            expect((await asHer(`GET /exercises/${exerciseId}/history`)).best).toMatchObject(best);
    });

    // The member of 0.1.0 has no history before the phone's horizon.
    if (file !== "0.1.0.json.gz") {
        test("shows offline the older history that the phone had cached", async () => {
            await comeBack();
            const phone = await offlinePhone();
            await phone.go("/train?date=2027-01-20");
            await phone.control(/20 January.* done/).waitFor();
            await phone.tab("Year");
            await phone.control(/^Jan, [1-9]\d* workouts/).waitFor();
        });
    }

    // It goes last, since it changes the database.
    test("opens offline on the phone, its unsent work arrives, and she finishes the workout under way", async () => {
        const asHer = await comeBack();
        const phone = await offlinePhone();
        const writeIds = storedWork(release, "queue").map((write) => write.id);
        await phone.go("/");
        await phone.sees("Resume workout");
        await phone.sees(new RegExp(`\\b${writeIds.length} waiting to sync`));

        await phone.goOnline();
        await phone.synced();
        const { applied } = await asHer("POST /sync", { revision: null, contentVersion: null, writeIds });
        expect(applied.sort()).toEqual(writeIds.sort());
        const today = release.now.slice(0, 10);
        const { logs } = await asHer(`GET /calendar?from=${today}&to=${today}`);
        expect(logs).toMatchObject([{ outcome: "partial" }]);
        const unsentPhotos = storedWork(release, "photo").map(({ id }) => expect.objectContaining({ id }));
        await expect.poll(() => rowsOf(db, "progressPhotos")).toEqual(expect.arrayContaining(unsentPhotos));

        const { press, train } = await trainingOn(app, phone, addMs(release.now, 3_600_000));
        await phone.tap("Resume workout");
        await train();
        await press("Finish workout");
        await phone.sees("+10 points");
    });
});
