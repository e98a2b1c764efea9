import type { Entitlement, StoreName } from "@fitness/core/contract/entitlement";
import type { PlanId, PlanTerms } from "@fitness/core/access/plans";

export type Plan = PlanTerms & {
    /** As the store writes it, in her currency. */
    displayPrice: string;
    price: number;
    currency: string;
    /** Whether buying it starts with the free trial. */
    trial: boolean;
};

/** "pending" waits for someone's approval or a slow payment. "unconfirmed" is paid, but our server is out of reach. */
export type PurchaseOutcome = "purchased" | "cancelled" | "pending" | "unavailable" | "unconfirmed";
export type RestoreOutcome = "restored" | "nothing" | "cancelled" | "unavailable";

/** `purchase` and `restore` reject when the server refuses a receipt. Nothing here ever takes access away. */
export interface Billing {
    /** Empty when the store cannot be reached. */
    getPlans(): Promise<Plan[]>;
    purchase(planId: PlanId): Promise<PurchaseOutcome>;
    restore(): Promise<RestoreOutcome>;
    /** The server's word if it can be had, else the last known. */
    getEntitlement(): Promise<Entitlement>;
    openManage(): Promise<void>;
    onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
    /** Completes interrupted and late purchases, until the returned function is called. */
    watch(): () => void;
}

export interface StorePurchase {
    receipt: string;
    /** Whether the store has been told that she got it. */
    finished: boolean;
    finish(): Promise<void>;
}

/** A store as the phone meets it. A call rejects when the store cannot be reached. */
export interface Storefront {
    name: StoreName;
    /** `trial` is the store's own view of whether she is eligible. */
    plans(): Promise<Plan[]>;
    buy(plan: Plan, accountId: string): Promise<StorePurchase | "cancelled" | "pending">;
    /** What her store account holds, without asking her anything. */
    owned(): Promise<StorePurchase[]>;
    /** The same, but the store may ask her to sign in. */
    restore(): Promise<StorePurchase[] | "cancelled">;
    /** For purchases that come by themselves: renewals, approvals, and those made in the store's own app. */
    onPurchase(listener: (purchase: StorePurchase) => void): () => void;
    openManage(): Promise<void>;
}
