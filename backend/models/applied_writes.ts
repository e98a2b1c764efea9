import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { stamps } from "../database/columns";
import { owner } from "./users";

/** The idempotency keys of writes that succeeded. */
export const appliedWrites = pgTable(
    "applied_writes",
    { userId: owner(), id: uuid("id").notNull(), route: text("route").notNull(), ...stamps() },
    (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
