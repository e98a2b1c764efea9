import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";
import { owner } from "./users";

/** The idempotency keys of writes that succeeded. */
export const appliedWrites = pgTable(
    "applied_writes",
    { userId: owner(), id: uuid("id").notNull(), route: text("route").notNull(), ...timestamps() },
    (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
