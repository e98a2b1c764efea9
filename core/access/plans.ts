export const TRIAL_DAYS = 7;
/** She is reminded this many days before the trial ends. */
export const TRIAL_REMINDER_DAYS = 2;

/** In the order that the Paywall lists them. Both stores sell each under its `productId`. */
export const PLANS = [
    { id: "yearly", productId: "premium_yearly", months: 12 },
    { id: "monthly", productId: "premium_monthly", months: 1 },
] as const;

export type PlanTerms = (typeof PLANS)[number];
export type PlanId = PlanTerms["id"];

export function planOfProduct(productId: string | null | undefined): PlanTerms | undefined {
    return PLANS.find((plan) => plan.productId === productId);
}
