import { pgTable, text } from "drizzle-orm/pg-core";

/** A hash of each deleted account's id and nothing else, so that her other phones can learn of it. */
export const deletedAccounts = pgTable("deleted_accounts", { idHash: text("id_hash").primaryKey() });
