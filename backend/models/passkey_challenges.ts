import { index, pgTable, text } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";

/** Challenges that await an answer. They are stored so that any process can take one, and only once. */
export const passkeyChallenges = pgTable(
    "passkey_challenges",
    {
        /** A keyed hash of the challenge and what it was issued for. */
        hash: text("hash").primaryKey(),
        expiresAt: instant("expires_at").notNull(),
        ...timestamps(),
    },
    (table) => [index().on(table.expiresAt)],
);
