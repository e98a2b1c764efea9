import { delimiter, join } from "node:path";
import { describe, expect, test } from "vitest";
import { postgresPrograms } from "../../../scripts/lib/postgres.mjs";
import { launch } from "../support/processes";
import { doneWorkout, lacksPostgres, productionRig, recentDays } from "../support/production";
import { formWith, picture } from "../support/uploads";

describe.skipIf(lacksPostgres)("backup and restore", () => {
    const rig = productionRig();
    const script = (name, folder, { settings }) =>
        launch(
            [`scripts/${name}.sh`, folder],
            { ...settings, PATH: postgresPrograms() + delimiter + process.env.PATH },
            "sh",
        ).exited;

    test("a backup of a running site brings her history and photos back on an empty one", async () => {
        const [old, fresh] = [await rig.site(), await rig.site()];
        const her = await old.signIn(await old.start());
        await her.call("PATCH /me", { nickname: "ada" });
        await her.call("POST /logs", doneWorkout());
        const { mediaId } = (await her.call("POST /media", formWith(await picture(30, 40).jpeg().toBuffer())))
            .body;
        const paths = ["/me", `/calendar?${recentDays()}`, `/media/${mediaId}`, "/programs"];
        const seenBy = (member) =>
            Promise.all(paths.map(async (path) => (await member.call(`GET ${path}`)).body));
        const before = await seenBy(her);
        expect(before[1].logs).toHaveLength(1);

        const folder = join(old.folder, "backup");
        expect(await script("backup", folder, old)).toBe(0);
        await her.call("PATCH /me", { stepGoal: 9_000 });
        const { revision } = (
            await her.call("POST /sync", { revision: null, contentVersion: null, writeIds: [] })
        ).body;

        expect(await script("restore", folder, old)).not.toBe(0);
        expect((await her.call("GET /me")).body.stepGoal).toBe(9_000);

        expect(await script("restore", folder, fresh)).toBe(0);
        const server = await fresh.start();
        expect((await server.call("POST /auth/refresh", { refreshToken: her.refreshToken })).status).toBe(
            401,
        );
        const again = await fresh.signIn(server, her.email);
        expect(await seenBy(again)).toEqual(before);

        // Her phone is ahead of the backup, and must start afresh even once new writes have passed it.
        await again.call("POST /logs", doneWorkout());
        expect(
            (await again.call("POST /sync", { revision, contentVersion: null, writeIds: [] })).body.full,
        ).toBe(true);
    });
});
