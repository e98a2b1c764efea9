import { planOfProduct, PLANS, TRIAL_DAYS } from "@fitness/core/access/plans";
import Constants from "expo-constants";
import {
    deepLinkToSubscriptions,
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getAvailablePurchases,
    getPendingTransactionsIOS,
    initConnection,
    isEligibleForIntroOfferIOS,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
    type ProductSubscription,
    type ProductSubscriptionAndroid,
    type ProductSubscriptionIOS,
    type Purchase,
    type PurchaseAndroid,
    type PurchaseIOS,
} from "expo-iap";
import { Platform } from "react-native";
import type { Obstacle, Plan, Storefront, StorePurchase } from "./types";

type Pricing = Pick<Plan, "displayPrice" | "price" | "currency" | "trial">;
type Bought = Awaited<ReturnType<Storefront["buy"]>>;

const IOS = Platform.OS === "ios";
const PENDING: unknown[] = [ErrorCode.Pending, ErrorCode.DeferredPayment];
const DAYS_IN = { day: 1, week: 7 } as Partial<Record<string, number>>;
const TRIAL_PERIODS = [`P${TRIAL_DAYS}D`, `P${TRIAL_DAYS / 7}W`];

const codeOf = (error: unknown) => (error as { code?: string } | undefined)?.code;

async function connect(): Promise<void> {
    if (!(await initConnection())) throw new Error("The store is not available.");
}

async function products(): Promise<ProductSubscription[]> {
    await connect();
    const skus = PLANS.map((plan) => plan.productId);
    return ((await fetchProducts({ skus, type: "subs" })) ?? []) as ProductSubscription[];
}

async function applePricing(product: ProductSubscriptionIOS): Promise<Pricing> {
    const { displayPrice, price, currency, subscriptionGroupIdIOS: group, subscriptionOffers } = product;
    // The Paywall promises a number of days, so an offer of another length is not called a trial.
    const hasTrial = subscriptionOffers?.some(
        ({ type, paymentMode, period, periodCount }) =>
            type === "introductory" &&
            paymentMode === "free-trial" &&
            period &&
            (DAYS_IN[period.unit] ?? 0) * period.value * (periodCount ?? 1) === TRIAL_DAYS,
    );
    const trial = Boolean(hasTrial && group && (await isEligibleForIntroOfferIOS(group)));
    return { displayPrice, price: price ?? 0, currency, trial };
}

/** Play lists the base plan and each offer that she may have. We sell the base plan and the trial. */
function playOffers(product: ProductSubscriptionAndroid) {
    const offers = product.subscriptionOffers.map(({ offerTokenAndroid, pricingPhasesAndroid }) => ({
        token: offerTokenAndroid,
        phases: pricingPhasesAndroid?.pricingPhaseList ?? [],
    }));
    return {
        base: offers.find(({ phases }) => phases.length === 1),
        trial: offers.find(
            ({ phases: [first, ...rest] }) =>
                rest.length === 1 &&
                first?.priceAmountMicros === "0" &&
                TRIAL_PERIODS.includes(first.billingPeriod),
        ),
    };
}

function playPricing(product: ProductSubscriptionAndroid): Pricing | undefined {
    const { base, trial } = playOffers(product);
    const phase = base?.phases[0];
    return (
        phase && {
            displayPrice: phase.formattedPrice,
            price: Number(phase.priceAmountMicros) / 1e6,
            currency: phase.priceCurrencyCode,
            trial: trial !== undefined,
        }
    );
}

async function requestFor({ productId: sku, trial }: Plan, accountId: string) {
    if (IOS) return { apple: { sku, appAccountToken: accountId } };
    const product = (await products()).find(({ id }) => id === sku);
    const offerToken =
        product?.platform === "android" && playOffers(product)[trial ? "trial" : "base"]?.token;
    if (!offerToken) throw new Error("The store no longer has that offer.");
    return {
        google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers: [{ sku, offerToken }] },
    };
}

const isOnHold = (purchase: Purchase) => "isSuspendedAndroid" in purchase && purchase.isSuspendedAndroid;

/** Nothing for a purchase that is not yet paid, is on hold, or is not one of our plans. */
function paid(purchase: Purchase, finished = false): StorePurchase[] {
    const { purchaseToken: receipt, purchaseState, productId } = purchase;
    if (!receipt || purchaseState !== "purchased" || isOnHold(purchase) || !planOfProduct(productId))
        return [];
    return [
        {
            receipt,
            finished:
                "isAcknowledgedAndroid" in purchase ? Boolean(purchase.isAcknowledgedAndroid) : finished,
            finish: () => finishTransaction({ purchase, isConsumable: false }),
        },
    ];
}

/** The account that the app named when she bought it. Apple writes it in capitals. */
function buyerOf(purchase: Purchase): string | undefined {
    const { appAccountToken, obfuscatedAccountIdAndroid } = purchase as PurchaseIOS & PurchaseAndroid;
    return (appAccountToken ?? obfuscatedAccountIdAndroid)?.toLowerCase();
}

async function owned(): Promise<StorePurchase[]> {
    await connect();
    const unfinished = IOS ? await getPendingTransactionsIOS() : [];
    const others = (await getAvailablePurchases()).filter(
        ({ id }) => !unfinished.some((each) => each.id === id),
    );
    return [
        ...unfinished.flatMap((purchase) => paid(purchase)),
        ...others.flatMap((purchase) => paid(purchase, true)),
    ];
}

/** Apple has none: both plans are in one group, of which she can hold only one. */
async function obstacle(): Promise<Obstacle | undefined> {
    if (IOS) return undefined;
    await connect();
    const all = await getAvailablePurchases({ includeSuspendedAndroid: true });
    const ours = all.filter(({ productId }) => planOfProduct(productId));
    if (ours.some(isOnHold)) return "onHold";
    return ours.some(({ purchaseState }) => purchaseState === "pending") ? "pending" : undefined;
}

/** The outcome comes as an event, as the request's result or as its failure, and often as two of them. */
function outcomeOf(productId: string, request: () => ReturnType<typeof requestPurchase>): Promise<Bought> {
    const listeners: { remove(): void }[] = [];
    return new Promise<Bought>((resolve, reject) => {
        function arrived(purchase: Purchase) {
            if (purchase.productId === productId) resolve(paid(purchase)[0] ?? "pending");
        }
        listeners.push(purchaseUpdatedListener(arrived), purchaseErrorListener(reject));
        request().then((result) => [result ?? []].flat().forEach(arrived), reject);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** The App Store or Google Play, whichever the phone has. */
export const phoneStorefront: Storefront = {
    name: IOS ? "apple" : "google",
    owned,
    obstacle,

    async plans() {
        const onSale = await products();
        const plans: Plan[] = [];
        for (const terms of PLANS) {
            const product = onSale.find(({ id }) => id === terms.productId);
            const pricing =
                product && (product.platform === "ios" ? await applePricing(product) : playPricing(product));
            if (pricing) plans.push({ ...terms, ...pricing });
        }
        return plans;
    },

    async buy(plan, accountId) {
        // Play would sell her the second plan beside the first, and charge for both.
        const held = IOS ? undefined : ((await owned())[0] ?? (await obstacle()));
        if (held) return held;
        const request = await requestFor(plan, accountId);
        try {
            return await outcomeOf(plan.productId, () => requestPurchase({ type: "subs", request }));
        } catch (error) {
            if (codeOf(error) === ErrorCode.UserCancelled) return "cancelled";
            if (PENDING.includes(codeOf(error))) return "pending";
            const [already] = codeOf(error) === ErrorCode.AlreadyOwned ? await owned() : [];
            if (already) return already;
            throw error;
        }
    },

    async restore() {
        await connect();
        // Apple's sync fails with no code when she closes its sign-in, so that cannot be told from a fault.
        const synced = await restorePurchases().then(
            () => true,
            () => false,
        );
        const purchases = await owned();
        return synced || purchases.length > 0 ? purchases : "cancelled";
    },

    async nextPlan(accountId) {
        await connect();
        const [hers, another] = (await getAvailablePurchases()).filter(
            (purchase) => paid(purchase).length > 0 && buyerOf(purchase) === accountId,
        );
        if (!hers || another) return undefined;
        // Apple lets her change plans from the next charge on, while the trial's product stays the same.
        const changedTo = "renewalInfoIOS" in hers ? hers.renewalInfoIOS?.autoRenewPreference : undefined;
        return planOfProduct(changedTo ?? hers.productId)?.id;
    },

    onPurchase(listener) {
        const subscription = purchaseUpdatedListener((purchase) => paid(purchase).forEach(listener));
        return () => subscription.remove();
    },

    openManage: () => deepLinkToSubscriptions({ packageNameAndroid: Constants.expoConfig?.android?.package }),
};
