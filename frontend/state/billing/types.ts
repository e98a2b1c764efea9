import type { PlanId } from "@fitness/core/access/plans";
import type { Entitlement } from "@fitness/core/contract/entitlement";
import type { Obstacle, Plan } from "@/services/billing/types";

/** "unconfirmed" is paid, but our server has not answered. The phone keeps asking it. */
export type PurchaseOutcome = "purchased" | "cancelled" | "unavailable" | "unconfirmed" | Obstacle;
export type RestoreOutcome = "restored" | "alreadyActive" | "nothing" | Exclude<PurchaseOutcome, "purchased">;

/** `purchase` and `restore` reject when the server refuses a receipt. Nothing here ever takes access away. */
export interface Billing {
    /** Empty when the store cannot be reached. */
    getPlans(): Promise<Plan[]>;
    /** Undefined too when the store cannot be reached. */
    getObstacle(): Promise<Obstacle | undefined>;
    purchase(planId: PlanId): Promise<PurchaseOutcome>;
    restore(): Promise<RestoreOutcome>;
    /** The server's word if it can be had, else the last known. */
    getEntitlement(): Promise<Entitlement>;
    openManage(): Promise<void>;
    onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
    /** Completes interrupted and late purchases, until the returned function is called. */
    watch(): () => void;
}
