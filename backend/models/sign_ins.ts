import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";
import { owner } from "./users";

/** One phone's sign-in, with the hash of its refresh token. */
export const signIns = pgTable(
    "sign_ins",
    {
        id: uuid("id").primaryKey().defaultRandom(),
        userId: owner(),
        tokenHash: text("token_hash").notNull().unique(),
        /** Still accepted until its successor is used, since the reply that held that may have been lost. */
        previousHash: text("previous_hash").unique(),
        expiresAt: instant("expires_at").notNull(),
        ...timestamps(),
    },
    (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
