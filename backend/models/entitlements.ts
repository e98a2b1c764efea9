import type { EntitlementStatus } from "@fitness/core/contract/entitlement";
import { boolean, pgTable, text } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";
import { owner } from "./users";

/** Every member has one row. Read `status` against the clock, with `entitlementAt`. */
export const entitlements = pgTable("entitlements", {
    userId: owner().primaryKey(),
    status: text("status").$type<EntitlementStatus>().notNull(),
    expiresAt: instant("expires_at"),
    trialUsed: boolean("trial_used").notNull(),
    willRenew: boolean("will_renew").notNull(),
    updatedAt: instant("updated_at"),
    ...timestamps(),
});
