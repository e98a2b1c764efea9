import { pgTable, primaryKey } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";
import { owner } from "./users";

/** When she had access: from `startsAt` up to, but not including, `endsAt`. */
export const accessPeriods = pgTable(
    "access_periods",
    {
        userId: owner(),
        startsAt: instant("starts_at").notNull(),
        /** Null while no end is known. */
        endsAt: instant("ends_at"),
        ...timestamps(),
    },
    (table) => [primaryKey({ columns: [table.userId, table.startsAt] })],
);
