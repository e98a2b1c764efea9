import type { PlanId } from "@fitness/core/access/plans";
import type { Entitlement } from "@fitness/core/contract/entitlement";
import type { Plan } from "@/services/billing/types";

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
