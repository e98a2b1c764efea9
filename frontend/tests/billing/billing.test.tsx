import { CATALOGUE, mockCall, renderAsMember } from "../render_as_member";
import * as iap from "expo-iap";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, Platform } from "react-native";
import { ApiError } from "@/api/errors";
import { billing } from "@/state/billing";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const IOS = Platform.OS === "ios";
const VERIFY = "POST /entitlements/verify";
const TRIAL = { status: "trial", expiresAt: "2027-01-13T09:00:00.000Z", trialUsed: true, willRenew: true };

const phase = (billingPeriod, price) => ({
    billingPeriod,
    formattedPrice: `€${price}`,
    priceAmountMicros: String(Math.round(price * 1e6)),
    priceCurrencyCode: "EUR",
});
const playOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
});

function product(id, price, period, eligible) {
    if (IOS) {
        const week = {
            type: "introductory",
            paymentMode: "free-trial",
            period: { unit: "week", value: 1 },
            periodCount: 1,
        };
        const details = { displayPrice: `€${price}`, price, currency: "EUR", subscriptionGroupIdIOS: "7" };
        return { id, platform: "ios", ...details, subscriptionOffers: [week] };
    }
    const trial = eligible ? [playOffer("trial", phase("P1W", 0), phase(period, price))] : [];
    const discount = playOffer("discount", phase("P1M", 1), phase(period, price));
    // Play's own `displayPrice` can be that of an offer's first phase.
    return {
        id,
        platform: "android",
        displayPrice: "Free",
        subscriptionOffers: [discount, ...trial, playOffer("base", phase(period, price))],
    };
}

function stock({ eligible = true } = {}) {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(eligible);
    iap.fetchProducts.mockResolvedValue([
        product("premium_monthly", 8.99, "P1M", eligible),
        product("premium_yearly", 48, "P1Y", eligible),
    ]);
}

const PURCHASE = {
    id: "1",
    productId: "premium_yearly",
    purchaseState: "purchased",
    purchaseToken: "signed",
    ...(!IOS && { isAcknowledgedAndroid: false }),
};
const holdUnfinished = () =>
    (IOS ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases).mockResolvedValue([PURCHASE]);

/** Puts her online, with a server that holds `entitlement` and gives a trial for any receipt. */
function serve(account, entitlement = {}) {
    const { snapshot } = account.member.getState();
    let held = { ...snapshot.head.entitlement, ...entitlement };
    mockCall.mockImplementation(async (route, { writeIds: applied }) => {
        if (route === VERIFY) return (held = { ...held, ...TRIAL });
        if (route === "GET /catalogue") return CATALOGUE;
        return {
            ...snapshot,
            head: { ...snapshot.head, entitlement: held },
            full: true,
            removals: [],
            applied,
            overtaken: [],
            now: new Date().toISOString(),
        };
    });
}

const atPaywall = (entitlement = {}) =>
    renderAsMember("/paywall", { status: "none", prepare: async (account) => serve(account, entitlement) });
const press = async (label) => {
    const button = await screen.findByText(label);
    await act(async () => fireEvent.press(button));
};
const verified = () => mockCall.mock.calls.filter(([route]) => route === VERIFY).map(([, input]) => input);

beforeEach(() => {
    jest.clearAllMocks();
    AppState.currentState = "active";
    iap.getAvailablePurchases.mockResolvedValue([]);
    iap.getPendingTransactionsIOS.mockResolvedValue([]);
    iap.requestPurchase.mockResolvedValue([PURCHASE]);
    stock();
});

test("Start trial buys at the store's price for her account, is finished after the server agrees, and opens Home", async () => {
    const { userId } = await atPaywall();
    expect(await screen.findByText(/^Free until 13 January, then €48 a year\./)).toBeTruthy();
    expect(screen.getByText("€4.00 a month")).toBeTruthy();
    await press("Terms");
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/\/legal\/terms$/));

    const changes = jest.fn();
    billing.onEntitlementChange(changes);
    iap.finishTransaction.mockImplementationOnce(async () => expect(verified()).toHaveLength(1));
    await press("Start trial");
    const sku = "premium_yearly";
    const google = {
        skus: [sku],
        obfuscatedAccountId: userId,
        subscriptionOffers: [{ sku, offerToken: "trial" }],
    };
    const request = IOS ? { apple: { sku, appAccountToken: userId } } : { google };
    expect(iap.requestPurchase).toHaveBeenCalledWith({ type: "subs", request });
    expect(verified()).toEqual([{ store: IOS ? "apple" : "google", receipt: "signed" }]);
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
    expect(changes.mock.calls).toEqual([[expect.objectContaining(TRIAL)]]);
    expect(screen).toHavePathname("/");
});

test.each([
    [false, false],
    [true, true],
    [true, false],
])("Trial offer: used %s and eligible %s, nothing is called free", async (trialUsed, eligible) => {
    stock({ eligible });
    await atPaywall({ trialUsed });
    expect(await screen.findByText("€48 today")).toBeTruthy();
    expect(screen.queryByText(/free|trial/i)).toBeNull();
    await press("Subscribe");
    const [{ request }] = iap.requestPurchase.mock.calls[0];
    expect(request.google?.subscriptionOffers[0].offerToken).toBe(IOS ? undefined : "base");
});

test("a purchase that is cancelled, pending or fails grants nothing, however the store says so", async () => {
    await atPaywall();
    const throws = (code) => () => Promise.reject({ code });
    const emits = (listener, event) => async () => (listener.mock.lastCall[0](event), []);
    const pending = { ...PURCHASE, purchaseState: "pending" };
    const answers = [
        [throws("user-cancelled"), "cancelled"],
        [emits(iap.purchaseErrorListener, { code: "user-cancelled" }), "cancelled"],
        [throws("deferred-payment"), "pending"],
        [emits(iap.purchaseUpdatedListener, pending), "pending"],
        [async () => pending, "pending"],
        [throws("network-error"), "unavailable"],
    ];
    for (const [answer, outcome] of answers) {
        iap.requestPurchase.mockImplementationOnce(answer);
        expect(await billing.purchase("yearly")).toBe(outcome);
    }
    expect(verified()).toEqual([]);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test("a purchase that the server cannot confirm, or refuses, is left unfinished", async () => {
    const account = await renderAsMember("/paywall", { status: "none" });
    await press("Start trial");
    expect(await screen.findByText(/couldn't confirm it yet/)).toBeTruthy();
    mockCall.mockRejectedValue(new ApiError(409, "receipt_other_account", "It belongs to another account."));
    await press("Start trial");
    expect(await screen.findByText("It belongs to another account.")).toBeTruthy();
    expect(iap.finishTransaction).not.toHaveBeenCalled();

    holdUnfinished();
    serve(account);
    await act(async () => void (await account.sync()));
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test("a purchase cut short by a kill completes at the next launch", async () => {
    holdUnfinished();
    await atPaywall();
    expect(iap.finishTransaction).toHaveBeenCalled();
    expect(screen).toHavePathname("/");
    expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test("a subscriber whose phone has not heard yet is never shown prices", async () => {
    let answer;
    await renderAsMember("/paywall", {
        status: "expired",
        async prepare(account) {
            serve(account, { status: "active" });
            const [server, answered] = [
                mockCall.getMockImplementation(),
                new Promise((resolve) => (answer = resolve)),
            ];
            mockCall.mockImplementation((...request) => answered.then(() => server(...request)));
        },
    });
    expect(screen.getByLabelText("Loading")).toBeTruthy();
    expect(screen.queryByText(/€/)).toBeNull();
    await act(async () => answer());
    expect(screen).toHavePathname("/");
});

test("Empty restore: no purchases and then no store leave her active", async () => {
    const active = { status: "active", expiresAt: "2027-01-26T09:00:00.000Z", willRenew: false };
    await renderAsMember("/profile/subscription", { prepare: async (account) => serve(account, active) });
    await press("Restore");
    expect(await screen.findByText(/no running subscription/)).toBeTruthy();
    iap.restorePurchases.mockRejectedValueOnce({ code: "network-error" });
    await press("Restore");
    expect(await screen.findByText(/store isn't answering/)).toBeTruthy();
    expect(screen.getByText("Ends on 26 Jan 2027")).toBeTruthy();
});

test("grace leads to the store, and a lapse locks the screen that she is on", async () => {
    const account = await renderAsMember("/train/programs", { status: "grace" });
    await press("Fix payment");
    expect(iap.deepLinkToSubscriptions).toHaveBeenCalled();
    expect(screen.getByText("Strong Start")).toBeTruthy();
    serve(account, { status: "expired" });
    await act(async () => void (await account.sync()));
    expect(screen.getByText("Your subscription has ended")).toBeTruthy();
    expect(screen.queryByText("Strong Start")).toBeNull();
});

test("a release build has the phone's own store, whatever its settings say", () => {
    const storeOf = (development) => {
        let name;
        Object.assign(globalThis, { __DEV__: development });
        process.env.EXPO_PUBLIC_SIMULATE = "1";
        jest.isolateModules(() => (name = require("@/services/simulated").SIMULATED ? "local" : "phone"));
        delete process.env.EXPO_PUBLIC_SIMULATE;
        return name;
    };
    expect([storeOf(false), storeOf(true)]).toEqual(["phone", "local"]);
});
