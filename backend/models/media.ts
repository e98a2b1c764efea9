import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamps } from "../database/columns";
import { users } from "./users";

/** An uploaded file. Its bytes are in the media store, under its id. */
export const media = pgTable(
    "media",
    {
        id: uuid("id").primaryKey(),
        /** The owner of a private photo. Null for content, which outlives the editor's account. */
        userId: uuid("user_id").references(() => users.id, { onDelete: "cascade" }),
        contentType: text("content_type").$type<"image/jpeg" | "video/mp4">().notNull(),
        bytes: integer("bytes").notNull(),
        ...timestamps(),
    },
    (table) => [index().on(table.userId)],
);
