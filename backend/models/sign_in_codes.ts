import type { Instant } from "@fitness/core/time/instants";
import { index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";

/** The latest one-time code of an address, which need not have an account. */
export const signInCodes = pgTable(
    "sign_in_codes",
    {
        emailHash: text("email_hash").primaryKey(),
        codeHash: text("code_hash").notNull(),
        expiresAt: instant("expires_at").notNull(),
        tries: integer("tries").notNull().default(0),
        /** When codes were sent in the last day. */
        sentAt: jsonb("sent_at").$type<Instant[]>().notNull(),
        ...timestamps(),
    },
    (table) => [index().on(table.expiresAt)],
);
