import { z } from "zod";
import { instant } from "./fields";

export const entitlementStatus = z.enum(["none", "trial", "active", "grace", "expired"]);

export const entitlement = z.object({
    status: entitlementStatus,
    expiresAt: instant.nullable(),
    trialUsed: z.boolean(),
    willRenew: z.boolean(),
    updatedAt: instant.nullable(),
});

/** Only the stand-in knows "local". */
export const storeName = z.enum(["apple", "google", "local"]);

export type StoreName = z.infer<typeof storeName>;
export type EntitlementStatus = z.infer<typeof entitlementStatus>;
export type Entitlement = z.infer<typeof entitlement>;
