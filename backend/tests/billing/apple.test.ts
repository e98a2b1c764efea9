import { eq } from "drizzle-orm";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { hadAccessAt } from "../../domains/access";
import { users } from "../../models/users";
import { certificateChain, localApple, transaction } from "../support/apple";
import { midnight, refusal, entitlementText } from "../support/billing";
import { testServer } from "../support/server";
import { onboarded, scheduleFrom } from "../support/training";

const apple = await localApple();
const server = testServer({ context: { stores: { apple: apple.store } } });
afterAll(apple.close);

const NOTIFY = "POST /stores/apple/notifications";
const TRIAL = { offerDiscountType: "FREE_TRIAL" };
const OFF = { autoRenewStatus: 0 };

const on = (date: string) => server.setClock(midnight(date));
const present = (her, term, sign = apple.sign) =>
    her.call("POST /entitlements/verify", { store: "apple", receipt: sign(term) });
async function notify(term, date: string, renewal = {}) {
    await on(date);
    await server.ok(NOTIFY, apple.notification(term, date, renewal));
}

/** A member who has paid from 8 March to 8 April. `term` makes her other transactions. */
async function subscriber(rest = {}) {
    const her = await onboarded(server, { status: "" });
    const id = randomUUID();
    const term = (from: string, to: string, more = {}) =>
        transaction(id, from, to, { appAccountToken: her.userId, ...rest, ...more });
    const march = term("2027-03-08", "2027-04-08");
    expect((await present(her, march)).status).toBe(200);
    return { her, term, march, april: term("2027-04-08", "2027-05-08") };
}

beforeEach(async () => {
    Object.assign(apple.state, { down: false, asked: 0 });
    vi.spyOn(console, "error").mockImplementation(() => {});
    await on("2027-03-08");
});

describe("a receipt", () => {
    test("of a trial opens the app until Apple's date, however often it is presented", async () => {
        const her = await server.signIn();
        const trial = transaction(randomUUID(), "2027-03-08", "2027-03-15", TRIAL);
        const first = await present(her, trial);
        expect(first.body).toMatchObject({
            status: "trial",
            expiresAt: midnight("2027-03-15"),
            trialUsed: true,
            willRenew: true,
        });
        await on("2027-03-10");
        expect((await present(her, trial)).body).toEqual(first.body);
        expect((await her.call("GET /programs")).status).toBe(200);
    });

    test("that is forged, altered, unsigned or for something else grants nothing", async () => {
        const her = await server.signIn();
        const term = (rest = {}) => transaction(randomUUID(), "2027-03-08", "2027-04-08", rest);
        const forger = await certificateChain();
        const altered = (payload) =>
            apple.sign(term()).replace(/\..*\./, `.${apple.sign(payload).split(".")[1]}.`);
        const attempts = [
            [term(), forger.sign, "422 receipt_invalid"],
            [term(), altered, "422 receipt_invalid"],
            [term(), () => "not a receipt", "422 receipt_invalid"],
            [term({ environment: "Xcode" }), forger.sign, "422 receipt_invalid"],
            [term({ environment: "LocalTesting" }), forger.sign, "422 receipt_invalid"],
            [term({ environment: "Xcode" }), apple.sign, "422 receipt_other_app"],
            [term({ bundleId: "com.example.other" }), apple.sign, "422 receipt_other_app"],
            [term({ productId: "coins" }), apple.sign, "422 receipt_other_app"],
        ];
        for (const [payload, sign, expected] of attempts)
            expect(refusal(await present(her, payload, sign))).toBe(expected);
        const local = { store: "local", receipt: "premium_yearly paid 1" };
        expect(refusal(await her.call("POST /entitlements/verify", local))).toBe("422 store_unknown");
        expect(await entitlementText(her)).toBe("none");
    });

    test("belongs to one account, until that account is deleted", async () => {
        const { her, march } = await subscriber();
        const other = await server.signIn();
        expect(refusal(await present(other, march))).toBe("409 receipt_other_account");
        const neverPresented = { ...march, originalTransactionId: randomUUID() };
        expect(refusal(await present(other, neverPresented))).toBe("409 receipt_other_account");
        expect(await entitlementText(other)).toBe("none");

        await server.context.db.delete(users).where(eq(users.id, her.userId));
        expect((await present(her, march)).status).toBe(401);
        expect((await present(other, march)).body.status).toBe("active");
        expect(refusal(await present(await server.signIn(), march))).toBe("409 receipt_other_account");
    });

    test("that names no account goes to one of two who present it at once", async () => {
        const term = transaction(randomUUID(), "2027-03-08", "2027-04-08");
        const both = [await server.signIn(), await server.signIn()];
        const replies = await Promise.all(both.map((her) => present(her, term)));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test("signed before a refund grants nothing after it", async () => {
        const term = transaction(randomUUID(), "2027-03-01", "2027-04-01");
        apple.answers({ ...term, revocationDate: Date.parse("2027-03-05") }, "2027-03-08", {
            status: 5,
            ...OFF,
        });
        expect((await present(await server.signIn(), term)).body).toMatchObject({
            status: "expired",
            willRenew: false,
        });
    });

    test.each(["march april", "april march"])("Old receipt: %s, it is active until 8 May", async (order) => {
        await on("2027-04-09");
        const [her, id] = [await server.signIn(), randomUUID()];
        const terms = {
            march: transaction(id, "2027-03-08", "2027-04-08", { signedDate: Date.parse("2027-04-09") }),
            april: transaction(id, "2027-04-08", "2027-05-08"),
        };
        for (const name of order.split(" ")) await present(her, terms[name]);
        expect(await entitlementText(her)).toBe("active 2027-05-08 renews");
    });

    test("from Sandbox works, as App Review needs", async () => {
        const { her, march, april } = await subscriber({ environment: "Sandbox" });
        await notify(march, "2027-03-09");
        apple.answers(april, "2027-04-08");
        await on("2027-04-09");
        expect(await entitlementText(her)).toBe("active 2027-05-08 renews");
    });
});

describe("notifications", () => {
    test("Cancelled renewal: active until 8 April, then locked with her history readable", async () => {
        const { her, march } = await subscriber();
        await notify(march, "2027-03-20", OFF);
        expect(await entitlementText(her)).toBe("active 2027-04-08");
        apple.state.asked = 0;
        await on("2027-04-08");
        expect((await her.call("GET /programs")).status).toBe(402);
        expect((await her.call("GET /calendar?from=2027-03-01&to=2027-03-31")).status).toBe(200);
        expect(apple.state.asked).toBe(0);
    });

    test("carry her through grace, billing retry, recovery, a change of plan, a refund and its reversal", async () => {
        const { her, term, march } = await subscriber();
        const gracePeriodExpiresDate = Date.parse("2027-04-24");
        const recovered = term("2027-04-26", "2027-05-26");
        const yearly = term("2027-05-01", "2028-05-01", { productId: "premium_yearly" });
        const refunded = (paid, date) => ({ ...paid, revocationDate: Date.parse(date) });
        const story = [
            [march, "2027-04-08", { status: 4, gracePeriodExpiresDate }, "grace 2027-04-24 renews"],
            [march, "2027-04-24", { status: 3, gracePeriodExpiresDate }, "expired 2027-04-24"],
            [recovered, "2027-04-26", {}, "active 2027-05-26 renews"],
            [yearly, "2027-05-01", {}, "active 2028-05-01 renews"],
            [refunded(march, "2027-05-02"), "2027-05-02", {}, "active 2028-05-01 renews"],
            [refunded(yearly, "2027-05-03"), "2027-05-03", { status: 5, ...OFF }, "expired 2027-05-03"],
            [yearly, "2027-05-05", OFF, "active 2028-05-01"],
        ];
        for (const [paid, date, renewal, expected] of story) {
            await notify(paid, date, renewal);
            expect(await entitlementText(her), date).toBe(expected);
        }
        const had = (date) => hadAccessAt(server.context.db, her.userId, midnight(date));
        expect([await had("2027-04-23"), await had("2027-04-25")]).toEqual([true, false]);
    });

    test("give a resubscription under a new account to that account", async () => {
        const { her, term, march } = await subscriber();
        await notify(march, "2027-04-08", { status: 2, ...OFF });
        const newAccount = await server.signIn();
        await notify(term("2027-06-01", "2027-07-01", { appAccountToken: newAccount.userId }), "2027-06-01");
        await notify(march, "2027-06-02", { status: 2, ...OFF });
        expect([await entitlementText(her), await entitlementText(newAccount)]).toEqual([
            "expired 2027-04-08",
            "active 2027-07-01 renews",
        ]);
    });

    test("need Apple's signature, and one about nothing of ours is acknowledged", async () => {
        const { her, april } = await subscriber();
        const forged = apple.notification(april, "2027-04-08", {}, (await certificateChain()).sign);
        expect(refusal(await server.call(NOTIFY, forged))).toBe("401 not_from_store");
        const otherApp = apple.notification({ ...april, bundleId: "com.example.other" }, "2027-04-08");
        expect(refusal(await server.call(NOTIFY, otherApp))).toBe("422 receipt_other_app");
        expect(await entitlementText(her)).toBe("active 2027-04-08 renews");

        const data = { bundleId: april.bundleId, environment: "Sandbox" };
        await server.ok(NOTIFY, { signedPayload: apple.sign({ notificationType: "TEST", data }) });
        await notify(transaction(randomUUID(), "2027-03-08", "2027-04-08"), "2027-03-08");
    });

    test("in any order and with repeats end at the same entitlement", async () => {
        await on("2027-04-20");
        const order = fc.array(fc.nat(4), { maxLength: 3 }).chain((repeats) => {
            const all = [0, 1, 2, 3, 4, ...repeats];
            return fc.shuffledSubarray(all, { minLength: all.length });
        });
        const delivery = fc.asyncProperty(order, async (places) => {
            const [her, id] = [await server.signIn(), randomUUID()];
            const term = (from, to, rest = {}) =>
                transaction(id, from, to, { appAccountToken: her.userId, ...rest });
            const [trial, march, april] = [
                term("2027-03-01", "2027-03-08", TRIAL),
                term("2027-03-08", "2027-04-08"),
                term("2027-04-08", "2027-05-08"),
            ];
            const events = [
                apple.notification(trial, "2027-03-01"),
                apple.notification(march, "2027-04-08", {
                    status: 4,
                    gracePeriodExpiresDate: Date.parse("2027-04-24"),
                }),
                apple.notification(april, "2027-04-10"),
                apple.notification(april, "2027-04-15", OFF),
                apple.notification({ ...march, revocationDate: Date.parse("2027-04-18") }, "2027-04-18", OFF),
            ];
            for (const place of places) await server.ok(NOTIFY, events[place]);
            expect((await her.ok("GET /me/summary")).entitlement).toMatchObject({
                status: "active",
                expiresAt: midnight("2027-05-08"),
                willRenew: false,
                trialUsed: true,
            });
        });
        await fc.assert(delivery, { seed: 6, numRuns: 10 });
    });
});

describe("when a renewal's notification never comes", () => {
    const sync = (her) => her.ok("POST /sync", { revision: null, contentVersion: null, writeIds: [] });
    const doors = {
        "a read": async (her) => (await her.call("GET /programs")).status === 200,
        "a write": async (her) =>
            (await her.call("POST /schedules", scheduleFrom("2027-06-01"))).status === 200,
        "a sync": async (her) => (await sync(her)).head.entitlement.status === "active",
    };

    test.each(Object.keys(doors))("%s asks Apple once, and leaves no gap in her access", async (door) => {
        const { her, april } = await subscriber();
        apple.answers(april, "2027-04-08");
        apple.state.asked = 0;
        await on("2027-04-07");
        await her.ok("GET /programs");
        expect(apple.state.asked).toBe(0);

        await on("2027-04-20");
        const [first] = await Promise.all([
            doors[door](her),
            her.ok("GET /programs"),
            her.ok("GET /recipes"),
        ]);
        expect([first, apple.state.asked]).toEqual([true, 1]);
        expect(await hadAccessAt(server.context.db, her.userId, midnight("2027-04-12"))).toBe(true);
    });

    test.each(Object.keys(doors))(
        "%s is allowed for three days while Apple is out of reach",
        async (door) => {
            const { her } = await subscriber();
            apple.state.down = true;
            await server.setClock("2027-04-10T23:59:00Z");
            expect(await doors[door](her)).toBe(true);
            await on("2027-04-11");
            expect(await doors[door](her)).toBe(false);
        },
    );

    test("Apple is asked at most every five minutes, and its answer ends the leeway", async () => {
        const { her, march } = await subscriber();
        Object.assign(apple.state, { down: true, asked: 0 });
        await on("2027-04-09");
        await her.ok("GET /programs");
        apple.state.down = false;
        apple.answers(march, "2027-04-09", { status: 2, ...OFF });
        await server.setClock("2027-04-09T00:04:59Z");
        await her.ok("GET /programs");
        expect(apple.state.asked).toBe(1);

        await server.setClock("2027-04-09T00:05:00Z");
        expect(await doors["a read"](her)).toBe(false);
        expect(await doors["a write"](her)).toBe(false);
        await on("2027-04-10");
        expect([await entitlementText(her), apple.state.asked]).toEqual(["expired 2027-04-08", 2]);
    });

    test("a write made in a renewed month is accepted after that month has ended too", async () => {
        const { her, april } = await subscriber();
        apple.answers(april, "2027-05-25", { status: 2, ...OFF });
        await on("2027-05-25");
        const madeOn = (date) =>
            her.call("PUT /body-entries/2027-04-20", { weightKg: 62.5 }, { "x-made-at": midnight(date) });
        expect((await madeOn("2027-04-20")).status).toBe(200);
        expect((await madeOn("2027-05-20")).status).toBe(402);
    });
});
