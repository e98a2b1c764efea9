import { doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const bodyEntries = pgTable(
    "body_entries",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        date: plainDate("date").notNull(),
        weightKg: doublePrecision("weight_kg"),
        waistCm: doublePrecision("waist_cm"),
        hipsCm: doublePrecision("hips_cm"),
        chestCm: doublePrecision("chest_cm"),
        bodyFatPct: doublePrecision("body_fat_pct"),
        note: text("note"),
    },
    (table) => syncedBy(table, table.date),
);
