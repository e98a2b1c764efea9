import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { midnight, refusal, entitlementText } from "../support/billing";
import { testServer } from "../support/server";

const server = testServer();

const present = (her, receipt: string) => her.call("POST /entitlements/verify", { store: "local", receipt });

test("the local trial lasts seven days and is given once, also after a lapse and a restore", async () => {
    await server.setClock(midnight("2027-01-24"));
    const her = await server.signIn();
    const trial = `premium_yearly trial ${randomUUID()}`;
    await present(her, trial);
    expect(await entitlementText(her)).toBe("trial 2027-01-31 renews");

    await server.setClock(midnight("2027-01-31"));
    expect((await her.call("GET /programs")).status).toBe(402);
    expect((await present(her, trial)).body).toMatchObject({
        userId: her.userId,
        status: "expired",
        trialUsed: true,
    });
    expect(refusal(await present(her, `premium_yearly trial ${randomUUID()}`))).toBe("422 trial_used");
    expect(refusal(await present(her, "anything else"))).toBe("422 receipt_invalid");
    await present(her, `premium_monthly paid ${randomUUID()}`);
    expect(await entitlementText(her)).toBe("active 2027-02-28 renews");
});

test("a status set by hand takes the place of what she bought", async () => {
    await server.setClock(midnight("2027-01-01"));
    const her = await server.signIn();
    const yearly = `premium_yearly paid ${randomUUID()}`;
    await present(her, yearly);
    await her.setEntitlement("expired");
    expect((await present(her, yearly)).body.status).toBe("expired");
    await present(her, `premium_monthly paid ${randomUUID()}`);
    expect(await entitlementText(her)).toBe("active 2027-02-01 renews");
});
