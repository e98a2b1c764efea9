import type { StoreName } from "@fitness/core/contract/entitlement";
import type { Renewal, Term } from "@fitness/core/access/subscriptions";
import { boolean, index, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";
import { owner } from "./users";

/** A store's subscription belongs to one account. Her entitlement is worked out from these. */
export const subscriptions = pgTable(
    "subscriptions",
    {
        store: text("store").$type<StoreName>().notNull(),
        id: text("id").notNull(),
        userId: owner(),
        replaces: text("replaces"),
        hadTrial: boolean("had_trial").notNull(),
        term: jsonb("term").$type<Term>().notNull(),
        renewal: jsonb("renewal").$type<Renewal>(),
        /** When we last asked the store about an overdue renewal. */
        askedAt: instant("asked_at"),
        ...timestamps(),
    },
    (table) => [primaryKey({ columns: [table.store, table.id] }), index().on(table.userId)],
);
