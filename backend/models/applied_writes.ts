import { boolean, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";
import { owner } from "./users";

/** The idempotency keys of writes that succeeded. */
export const appliedWrites = pgTable(
    "applied_writes",
    {
        userId: owner(),
        id: uuid("id").notNull(),
        route: text("route").notNull(),
        /** It gave way to a later change, which the phone that sent it tells her. */
        overtaken: boolean("overtaken").notNull().default(false),
        ...timestamps(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
