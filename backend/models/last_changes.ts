import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { keyedBy, memberColumns } from "./member_columns";

export const lastChanges = pgTable(
    "last_changes",
    {
        ...memberColumns(),
        subject: text("subject").notNull(),
        madeAt: instant("made_at").notNull(),
    },
    (table) => [keyedBy(table, table.subject)],
);
