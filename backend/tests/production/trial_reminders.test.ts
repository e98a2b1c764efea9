import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, instantOf } from "@fitness/core/time/instants";
import { describe, expect, test, vi } from "vitest";
import { saveEntitlement } from "../../domains/access";
import { accountFor } from "../../domains/accounts";
import { users } from "../../models/users";
import { lacksPostgres, productionRig } from "../support/production";

const until = (holds) => vi.waitUntil(holds, { timeout: 30_000 });

describe.skipIf(lacksPostgres)("with two production processes", () => {
    const rig = productionRig();

    test("each trial's reminder goes once, after mail comes back, unless she has cancelled or it has ended", async () => {
        const site = await rig.site();
        const now = instantOf(Date.now());
        const renewing = Array.from({ length: 20 }, (_, place) => `member${place}@example.com`);
        const setTrials = (emails, changes = {}) =>
            site.withDatabase(async (db) => {
                for (const email of emails) await accountFor(db, email, now);
                const trial = {
                    status: "trial",
                    expiresAt: addMs(now, 2 * DAY_MS),
                    trialUsed: true,
                    willRenew: true,
                };
                for (const { id, email } of await db.select().from(users)) {
                    if (!emails.includes(email)) continue;
                    await db.transaction((tx) =>
                        saveEntitlement(tx, id, { ...trial, updatedAt: now, ...changes }, now),
                    );
                }
            });
        /** A process looks as it starts, so this stands for the next minute's look. */
        async function runBothUntil(isDone) {
            const servers = await Promise.all([site.start(), site.start()]);
            await until(() => isDone(servers));
            await Promise.all(servers.map((server) => server.stop()));
        }
        await setTrials([...renewing, "cancels@example.com", "ends@example.com"]);

        await site.mail.stop();
        await runBothUntil((servers) =>
            servers.every((server) => server.output().includes("trial_reminder")),
        );
        await setTrials(["cancels@example.com"], { willRenew: false });
        await setTrials(["ends@example.com"], { expiresAt: now });
        await site.mail.start();
        await runBothUntil(() => site.mail.others.length >= renewing.length);

        await setTrials(["last@example.com"], { expiresAt: addMs(now, 2 * DAY_MS + 1) });
        await runBothUntil(() => site.mail.others.some(({ to }) => to === "last@example.com"));
        expect(site.mail.others.map(({ to }) => to).sort()).toEqual([...renewing, "last@example.com"].sort());
    });
});
