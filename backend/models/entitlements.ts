import type { EntitlementStatus } from "@fitness/core/contract/entitlement";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";
import { owner } from "./users";

/** Every member has one row. Read `status` against the clock, with `entitlementAt`. */
export const entitlements = pgTable(
    "entitlements",
    {
        userId: owner().primaryKey(),
        status: text("status").$type<EntitlementStatus>().notNull(),
        expiresAt: instant("expires_at"),
        trialUsed: boolean("trial_used").notNull(),
        willRenew: boolean("will_renew").notNull(),
        updatedAt: instant("updated_at"),
        /** When she was mailed that her trial is ending. */
        remindedAt: instant("reminded_at"),
        /** Until then a process is sending that mail, and the others leave it. */
        reminderHeldUntil: instant("reminder_held_until"),
        ...timestamps(),
    },
    (table) => [
        index()
            .on(table.expiresAt)
            .where(sql`${table.status} = 'trial'`),
    ],
);
