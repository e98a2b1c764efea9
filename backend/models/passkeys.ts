import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, timestamps } from "../database/columns";
import { owner } from "./users";

export const passkeys = pgTable(
    "passkeys",
    {
        id: uuid("id").primaryKey().defaultRandom(),
        userId: owner(),
        name: text("name").notNull(),
        /** This and the key are base64url. */
        credentialId: text("credential_id").notNull().unique(),
        publicKey: text("public_key").notNull(),
        counter: bigint("counter", { mode: "number" }).notNull(),
        lastUsedAt: instant("last_used_at"),
        ...timestamps(),
    },
    (table) => [index().on(table.userId)],
);
