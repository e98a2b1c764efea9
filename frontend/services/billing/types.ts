import type { StoreName } from "@fitness/core/contract/entitlement";
import type { PlanId, PlanTerms } from "@fitness/core/access/plans";

export type Plan = PlanTerms & {
    /** As the store writes it, in her currency. */
    displayPrice: string;
    price: number;
    currency: string;
    /** Whether buying it starts with the free trial. */
    trial: boolean;
};

export interface StorePurchase {
    receipt: string;
    /** Whether the store has been told that she got it. */
    finished: boolean;
    finish(): Promise<void>;
}

/**
 * Why she must not buy now. "pending" waits for someone's approval or a slow payment. "onHold" is a
 * subscription that is paused or whose payment failed, which the store would start again beside a new one.
 */
export type Obstacle = "pending" | "onHold";

/** A store as the phone meets it. A call rejects when the store cannot be reached. */
export interface Storefront {
    name: StoreName;
    /** `trial` is the store's own view of whether she is eligible. */
    plans(): Promise<Plan[]>;
    buy(plan: Plan, accountId: string): Promise<StorePurchase | "cancelled" | Obstacle>;
    obstacle(): Promise<Obstacle | undefined>;
    /** What her store account holds, without asking her anything. */
    owned(): Promise<StorePurchase[]>;
    /** The same, but the store may ask her to sign in. "cancelled" when she did not, and the phone knows of none. */
    restore(): Promise<StorePurchase[] | "cancelled">;
    /** The plan that the store will charge for next, if it holds a subscription that this account bought. */
    nextPlan(accountId: string): Promise<PlanId | undefined>;
    /** For purchases that come by themselves: renewals, approvals, and those made in the store's own app. */
    onPurchase(listener: (purchase: StorePurchase) => void): () => void;
    openManage(): Promise<void>;
}
