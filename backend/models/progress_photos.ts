import type { Row } from "@fitness/core/sync/tables";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { plainDate } from "../database/columns";
import { memberColumns, syncedBy } from "./member_columns";

export const progressPhotos = pgTable(
    "progress_photos",
    {
        ...memberColumns(),
        id: uuid("id").notNull(),
        date: plainDate("date").notNull(),
        mediaId: uuid("media_id").notNull(),
        pose: text("pose").$type<Row<"photos">["pose"]>().notNull(),
    },
    (table) => syncedBy(table, table.id),
);
