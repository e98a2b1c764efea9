import type { Instant } from "@fitness/core/time/instants";
import type { Plan, Storefront } from "@/services/billing/types";
import type { Account } from "@/state/account";

const KEY = "price-after-trial";

export type Price = Pick<Plan, "id" | "displayPrice">;
type Remembered = { trialEndsAt: Instant; price: Price | null };

export async function rememberedPrice({ storage }: Account, trialEndsAt: Instant): Promise<Price | null> {
    const remembered = await storage.cache.read<Remembered>(KEY);
    return remembered?.trialEndsAt === trialEndsAt ? remembered.price : null;
}

/** Null when this phone's store does not hold her trial. It rejects when the store cannot be reached. */
export async function fetchPrice(
    store: Storefront,
    account: Account,
    trialEndsAt: Instant,
): Promise<Price | null> {
    const planId = await store.nextPlan(account.userId);
    const remembered = await rememberedPrice(account, trialEndsAt);
    // A new price in the store is for new buyers. Hers stays what it was.
    if (remembered && remembered.id === planId) return remembered;
    const plan = planId && (await store.plans()).find(({ id }) => id === planId);
    const price = plan ? { id: plan.id, displayPrice: plan.displayPrice } : null;
    await account.storage.cache.write(KEY, { trialEndsAt, price } satisfies Remembered);
    return price;
}
