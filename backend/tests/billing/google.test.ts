import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { hadAccessAt } from "../../domains/access";
import { midnight, refusal, entitlementText } from "../support/billing";
import { localGoogle, playPurchase, rsaKeys } from "../support/google";
import { testServer } from "../support/server";

const google = await localGoogle();
const server = testServer({ context: { stores: { google: google.store } } });
afterAll(google.close);

const NOTIFY = "POST /stores/google/notifications";
const UNACKNOWLEDGED = { acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING" };

const on = (date: string) => server.setClock(midnight(date));
const purchase = (state: string, until: string, rest = {}) => playPurchase(state, midnight(until), rest);
const boughtBy = (her) => ({ externalAccountIdentifiers: { obfuscatedExternalAccountId: her.userId } });
const present = (her, receipt: string) => her.call("POST /entitlements/verify", { store: "google", receipt });
const about = (purchaseToken: string) =>
    google.push({ subscriptionNotification: { notificationType: 2, purchaseToken } });
const notify = (token: string) => server.call(NOTIFY, about(token), google.pushHeaders());
const had = (her, date: string) => hadAccessAt(server.context.db, her.userId, midnight(date));

function sold(answer): string {
    const token = `${randomUUID()}.AO-J1_x`;
    google.purchases.set(token, answer);
    return token;
}

async function subscriber() {
    const her = await server.signIn();
    const token = sold(purchase("ACTIVE", "2027-04-08", boughtBy(her)));
    expect((await present(her, token)).status).toBe(200);
    return { her, token };
}

beforeEach(async () => {
    google.acknowledged.length = 0;
    vi.spyOn(console, "error").mockImplementation(() => {});
    await on("2027-03-09");
});

test("a trial's token opens the app, and the purchase is acknowledged", async () => {
    const her = await server.signIn();
    const item = { offerPhase: { freeTrial: {} } };
    const token = sold(purchase("ACTIVE", "2027-03-15", { item, ...boughtBy(her), ...UNACKNOWLEDGED }));
    expect((await present(her, token)).body).toMatchObject({
        status: "trial",
        expiresAt: midnight("2027-03-15"),
        trialUsed: true,
        willRenew: true,
    });
    expect(google.acknowledged).toEqual([token]);
});

test("a token that is unknown, unpaid, too old or someone else's grants nothing and is not acknowledged", async () => {
    const [her, other] = [await server.signIn(), await server.signIn()];
    const attempts = [
        ["made-up", "422 receipt_invalid"],
        ["../../orders", "422 receipt_invalid"],
        [sold(410), "422 receipt_expired"],
        [sold(purchase("PENDING", "2027-04-08", UNACKNOWLEDGED)), "422 purchase_pending"],
        [sold(purchase("ACTIVE", "2027-04-08", { item: { productId: "other" } })), "422 receipt_other_app"],
        [
            sold(purchase("ACTIVE", "2027-04-08", { ...boughtBy(other), ...UNACKNOWLEDGED })),
            "409 receipt_other_account",
        ],
        [sold(403), "503 store_unavailable"],
    ];
    const logged = await server.errorsLoggedBy(async () => {
        for (const [token, expected] of attempts) expect(refusal(await present(her, token))).toBe(expected);
    });
    expect(logged).toEqual(["store_unavailable"]);
    expect([await entitlementText(her), google.acknowledged]).toEqual(["none", []]);
});

test("notifications carry her through renewal, grace, hold, pause, cancellation and a refund", async () => {
    const { her, token } = await subscriber();
    const story = [
        ["2027-04-08", "ACTIVE", "2027-05-08", "active 2027-05-08 renews"],
        ["2027-05-08", "IN_GRACE_PERIOD", "2027-05-15", "grace 2027-05-15 renews"],
        ["2027-05-15", "ON_HOLD", "2027-05-15", "expired 2027-05-15"],
        ["2027-05-20", "ACTIVE", "2027-06-20", "active 2027-06-20 renews"],
        ["2027-06-20", "PAUSED", "2027-06-20", "expired 2027-06-20"],
        ["2027-07-20", "ACTIVE", "2027-08-20", "active 2027-08-20 renews"],
        ["2027-07-25", "CANCELED", "2027-08-20", "active 2027-08-20"],
    ];
    for (const [date, state, until, expected] of story) {
        await on(date);
        google.purchases.set(token, purchase(state, until, boughtBy(her)));
        expect((await notify(token)).status).toBe(200);
        expect(await entitlementText(her), date).toBe(expected);
    }
    const days = ["2027-05-14", "2027-05-17", "2027-06-01", "2027-07-01"];
    expect(await Promise.all(days.map((day) => had(her, day)))).toEqual([true, false, true, false]);

    await on("2027-08-01");
    google.purchases.set(token, purchase("EXPIRED", "2027-08-01", boughtBy(her)));
    await server.ok(
        NOTIFY,
        google.push({ voidedPurchaseNotification: { purchaseToken: token } }),
        google.pushHeaders(),
    );
    expect(await entitlementText(her)).toBe("expired 2027-08-01");
});

test("a repeated notification changes nothing, so her phone has nothing to fetch", async () => {
    const { her, token } = await subscriber();
    const sync = () => her.ok("POST /sync", { revision: null, contentVersion: null, writeIds: [] });
    const before = await sync();
    await on("2027-03-20");
    await notify(token);
    expect(await sync()).toMatchObject({ revision: before.revision, head: before.head });
});

test("a change of plan retires the old purchase, whichever is heard of last", async () => {
    const her = await server.signIn();
    const yearly = sold(
        purchase("ACTIVE", "2028-03-08", { item: { productId: "premium_yearly" }, ...boughtBy(her) }),
    );
    await present(her, yearly);
    await notify(sold(purchase("PENDING", "2027-04-20", { linkedPurchaseToken: yearly })));
    expect(await entitlementText(her)).toBe("active 2028-03-08 renews");

    await on("2027-03-20");
    await notify(sold(purchase("ACTIVE", "2027-04-20", { linkedPurchaseToken: yearly })));
    await notify(yearly);
    expect(await entitlementText(her)).toBe("active 2027-04-20 renews");
});

test("a deferred change of plan keeps the old plan's end, and still renews", async () => {
    const { her, token } = await subscriber();
    const lineItems = [
        { productId: "premium_yearly", autoRenewingPlan: { autoRenewEnabled: true } },
        {
            productId: "premium_monthly",
            expiryTime: midnight("2027-04-08"),
            autoRenewingPlan: {},
            deferredItemReplacement: { productId: "premium_yearly" },
        },
    ];
    const next = sold(
        purchase("ACTIVE", "2027-04-08", { lineItems, linkedPurchaseToken: token, ...UNACKNOWLEDGED }),
    );
    await notify(next);
    expect([await entitlementText(her), google.acknowledged]).toEqual(["active 2027-04-08 renews", [next]]);
});

test("a resubscription in the Play Store finds her account, and stays hers once acknowledged", async () => {
    const { her, token } = await subscriber();
    await on("2027-04-08");
    google.purchases.set(token, purchase("EXPIRED", "2027-04-08"));
    await notify(token);
    await on("2027-05-01");
    const startTime = midnight("2027-05-01");
    const again = sold(
        purchase("ACTIVE", "2027-06-01", {
            startTime,
            outOfAppPurchaseContext: { expiredPurchaseToken: token },
            ...UNACKNOWLEDGED,
        }),
    );
    await notify(again);
    expect([await entitlementText(her), google.acknowledged]).toEqual(["active 2027-06-01 renews", [again]]);

    await on("2027-06-01");
    google.purchases.set(again, purchase("ACTIVE", "2027-07-01", { startTime }));
    await notify(again);
    expect([await entitlementText(her), await had(her, "2027-04-20")]).toEqual([
        "active 2027-07-01 renews",
        false,
    ]);
});

test("a push needs Google's signature, our audience and our sender", async () => {
    const { her, token } = await subscriber();
    await on("2027-03-20");
    google.purchases.set(token, purchase("EXPIRED", "2027-03-20"));
    const wrong = [
        {},
        { authorization: `Bearer ${her.token}` },
        google.pushHeaders({}, rsaKeys().privateKey),
        google.pushHeaders({ aud: "https://other.example.com" }),
        google.pushHeaders({ iss: "https://other.example.com" }),
        google.pushHeaders({ email: "other@example.iam.gserviceaccount.com" }),
        google.pushHeaders({ email_verified: false }),
        google.pushHeaders({ iat: 1_000, exp: 2_000 }),
    ];
    for (const headers of wrong)
        expect(refusal(await server.call(NOTIFY, about(token), headers))).toBe("401 not_from_store");

    const notOurs = [
        google.push({ testNotification: {} }),
        google.push({ packageName: "com.example.other", subscriptionNotification: { purchaseToken: token } }),
        { message: { data: "???" } },
        about("made-up"),
    ];
    for (const push of notOurs) await server.ok(NOTIFY, push, google.pushHeaders());
    expect(await entitlementText(her)).toBe("active 2027-04-08 renews");
});

test("while Google is down a push is left to be sent again, and she keeps her access", async () => {
    const { her, token } = await subscriber();
    google.purchases.set(token, 503);
    await on("2027-04-09");
    const logged = await server.errorsLoggedBy(async () => expect((await notify(token)).status).toBe(503));
    expect(logged).toEqual(["store_unavailable"]);
    expect((await her.call("GET /programs")).status).toBe(200);

    await on("2027-04-20");
    expect((await her.call("GET /programs")).status).toBe(402);
    google.purchases.set(token, purchase("ACTIVE", "2027-05-08"));
    await on("2027-04-21");
    expect([await entitlementText(her), await had(her, "2027-04-15")]).toEqual([
        "active 2027-05-08 renews",
        true,
    ]);
});

test("a token that Google has forgotten has ended", async () => {
    const { her, token } = await subscriber();
    google.purchases.set(token, 410);
    await on("2027-09-01");
    expect(await entitlementText(her)).toBe("expired 2027-04-08");
});
