import type { PlainDate } from "@fitness/core/time/dates";
import { instantOf, type Instant } from "@fitness/core/time/instants";
import { sql } from "drizzle-orm";
import { boolean, customType, date, integer, uuid } from "drizzle-orm/pg-core";

export const instant = customType<{ data: Instant; driverData: string }>({
    dataType: () => "timestamp (3) with time zone",
    fromDriver: instantOf,
});

export const plainDate = (name: string) => date(name).$type<PlainDate>();

/** Drizzle's updates move `modifiedAt`. A raw statement sets it itself. */
export const timestamps = () => ({
    createdAt: instant("created_at")
        .notNull()
        .default(sql`now()`),
    modifiedAt: instant("modified_at")
        .notNull()
        .default(sql`now()`)
        .$onUpdate(() => instantOf(Date.now())),
});

export const contentColumns = () => ({
    id: uuid("id").primaryKey(),
    published: boolean("published").notNull(),
    /** Rises with each save, so that two editors cannot overwrite each other unawares. */
    version: integer("version").notNull().default(1),
    ...timestamps(),
});
