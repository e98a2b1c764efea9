import { CATALOGUE, mockCall, renderAsMember } from "../render_as_member";
import * as iap from "expo-iap";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, Platform } from "react-native";
import { ApiError, UnreachableError } from "@/api/errors";
import { fetchPrice, rememberedPrice } from "@/state/billing/price_after_trial";
import { storefront } from "@/services/billing/storefront";
import { billing } from "@/state/billing";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const IOS = Platform.OS === "ios";
const VERIFY = "POST /entitlements/verify";
const TRIAL = { status: "trial", expiresAt: "2027-01-13T09:00:00.000Z", trialUsed: true, willRenew: true };

const PLAN = {
    program: CATALOGUE.programs[0],
    outline: { minutes: 25, shortMinutes: null, equipment: ["dumbbells"], without: [] },
    counts: { programs: 18, recipes: 1 },
};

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
        if (route === "GET /me/plan") return PLAN;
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
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The server fails on `failing` until the returned function is called. */
function breakRoute(failing, error = new ApiError(503, "store_unavailable", "Try again shortly.")) {
    const server = mockCall.getMockImplementation();
    mockCall.mockImplementation((route, input) =>
        route === failing ? Promise.reject(error) : server(route, input),
    );
    return () => mockCall.mockImplementation(server);
}

beforeEach(() => {
    jest.clearAllMocks();
    AppState.currentState = "active";
    iap.getAvailablePurchases.mockResolvedValue([]);
    iap.getPendingTransactionsIOS.mockResolvedValue([]);
    iap.requestPurchase.mockResolvedValue([PURCHASE]);
    iap.restorePurchases.mockResolvedValue(undefined);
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

test("the Paywall gives her plan on her weekdays, and the server's counts", async () => {
    const user = { preferredWeekdays: [2, 6], equipment: ["dumbbells"], avoid: ["wrists", "jumping"] };
    await renderAsMember("/paywall", { status: "none", user, prepare: async (account) => serve(account) });
    expect(await screen.findByText("With 18 programs, 1 recipe and your progress.")).toBeTruthy();
    expect(screen.getByText(/^6 weeks · about \d+ min$/)).toBeTruthy();
    expect(screen.getByText("Tue and Sat Dumbbells No weight on your wrists or jumping")).toBeTruthy();
});

test("the Paywall lists her weekdays in the order of her week", async () => {
    const user = { preferredWeekdays: [2, 4, 7], weekStartsOn: 7 };
    await renderAsMember("/paywall", { status: "none", user, prepare: async (account) => serve(account) });
    expect(await screen.findByText(/^Sun, Tue and Thu/)).toBeTruthy();
});

test("Close returns to the screen that she came from", async () => {
    await renderAsMember("/train", { status: "expired" });
    await press("See plans");
    await act(async () => fireEvent.press(await screen.findByLabelText("Close")));
    expect(screen).toHavePathname("/train");
});

test("a purchase that the server refuses is left unfinished, with the reason", async () => {
    await atPaywall();
    breakRoute(VERIFY, new ApiError(409, "receipt_other_account", "It belongs to another account."));
    await press("Start trial");
    expect(await screen.findByText("It belongs to another account.")).toBeTruthy();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
    ["verify fails while sync works", VERIFY, undefined],
    ["verify gets no answer", VERIFY, new UnreachableError()],
    ["verify works and sync fails", "POST /sync", undefined],
])("when %s, she is offered no second purchase, and it unlocks by itself", async (_, route, error) => {
    await atPaywall();
    await screen.findByText("Start trial");
    const mend = breakRoute(route, error);
    await press("Start trial");
    expect(await screen.findByText(/couldn't confirm it yet/)).toBeTruthy();
    expect(screen.queryByText(/Start trial|Subscribe/)).toBeNull();
    expect(await billing.purchase("monthly")).toBe("unconfirmed");
    mend();
    await wait(10_000);
    expect(screen).toHavePathname("/");
    expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
    expect(iap.finishTransaction).toHaveBeenCalled();
});

test("the tries grow further apart", async () => {
    await atPaywall();
    breakRoute(VERIFY);
    await press("Start trial");
    await wait(30_000);
    // The waits are 2, 4, 8, 16 and 32 s, each cut by up to half.
    expect(verified().length).toBeGreaterThanOrEqual(5);
    expect(verified().length).toBeLessThanOrEqual(6);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test("a refusal that comes on a later try is shown", async () => {
    await atPaywall();
    breakRoute(VERIFY);
    await press("Start trial");
    breakRoute(VERIFY, new ApiError(409, "receipt_other_account", "It belongs to another account."));
    await wait(2_000);
    expect(screen.getByText("It belongs to another account.")).toBeTruthy();
});

test("after a relaunch, a purchase that is still unconfirmed is not offered again", async () => {
    holdUnfinished();
    await renderAsMember("/paywall", { status: "none" });
    expect(await screen.findByText("Confirming your purchase")).toBeTruthy();
    expect(screen.queryByText("Start trial")).toBeNull();
});

if (!IOS) {
    test.each([
        ["onHold", { isSuspendedAndroid: true }, "Your subscription is on hold"],
        ["pending", { purchaseState: "pending" }, "Your purchase is pending"],
    ])("with a plan that is %s, Play sells her no other", async (obstacle, state, reason) => {
        iap.getAvailablePurchases.mockImplementation(async (options) =>
            state.isSuspendedAndroid && !options?.includeSuspendedAndroid ? [] : [{ ...PURCHASE, ...state }],
        );
        await atPaywall();
        expect(await screen.findByText(reason)).toBeTruthy();
        expect(screen.queryByText("Start trial")).toBeNull();
        expect(await billing.purchase("monthly")).toBe(obstacle);
        expect(await act(billing.restore)).toBe(obstacle);
        expect(iap.requestPurchase).not.toHaveBeenCalled();
    });
}

test("when the store's sync is cancelled or fails, Restore still restores what she owns", async () => {
    await atPaywall();
    iap.restorePurchases.mockRejectedValue(new Error("Request Canceled"));
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await press("Restore");
    expect(screen).toHavePathname("/");
});

test("a cancelled Restore that finds nothing says nothing", async () => {
    await atPaywall();
    iap.restorePurchases.mockRejectedValue(new Error("Request Canceled"));
    await press("Restore");
    expect(screen.queryByText(/isn't answering|no running subscription/)).toBeNull();
});

describe("the price after her trial", () => {
    const boughtBy = (id, more) => ({
        ...PURCHASE,
        ...(IOS ? { appAccountToken: id.toUpperCase() } : { obfuscatedAccountIdAndroid: id }),
        ...more,
    });
    const priceWith = async (account, purchase) => {
        iap.getAvailablePurchases.mockResolvedValue([purchase]);
        return (await fetchPrice(storefront, account, TRIAL.expiresAt))?.displayPrice;
    };

    test("is that of the plan that she bought, and is remembered for that trial alone", async () => {
        const account = await atPaywall();
        expect(await priceWith(account, boughtBy(account.userId, { productId: "premium_monthly" }))).toBe(
            "€8.99",
        );
        expect(await rememberedPrice(account, TRIAL.expiresAt)).toEqual({
            id: "monthly",
            displayPrice: "€8.99",
        });
        expect(await rememberedPrice(account, "2028-01-01T00:00:00.000Z")).toBeNull();
    });

    test("stays when the store's price rises", async () => {
        const account = await atPaywall();
        await priceWith(account, boughtBy(account.userId));
        iap.fetchProducts.mockResolvedValue([product("premium_yearly", 60, "P1Y", true)]);
        expect(await priceWith(account, boughtBy(account.userId))).toBe("€48");
    });

    test("follows a change of plan", async () => {
        const account = await atPaywall();
        await priceWith(account, boughtBy(account.userId));
        const monthly = "premium_monthly";
        const change = IOS ? { renewalInfoIOS: { autoRenewPreference: monthly } } : { productId: monthly };
        expect(await priceWith(account, boughtBy(account.userId, change))).toBe("€8.99");
    });

    test("is absent when the phone's store holds someone else's", async () => {
        expect(await priceWith(await atPaywall(), boughtBy("another"))).toBeUndefined();
    });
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
    expect(await screen.findByText("Your subscription is already active.")).toBeTruthy();
    iap.getAvailablePurchases.mockRejectedValueOnce({ code: "network-error" });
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
