import { sql } from "drizzle-orm";
import type { Queries } from "../../database/database";
import { contentVersion, contentVersions } from "../../models/content_version";

/** For a query that brings the version along, to save a round trip. It is 0 until there is content. */
export const currentContentVersion = sql<number>`coalesce((select ${contentVersion.version} from ${contentVersion}), 0)`;

export async function readContentVersion(db: Queries): Promise<number> {
    const [row] = await db.select({ version: contentVersion.version }).from(contentVersion);
    return row?.version ?? 0;
}

/** Makes the transactions that edit content take turns. Call it before reading what is to be edited. */
export async function lockContent(tx: Queries): Promise<void> {
    await tx.select().from(contentVersion).for("update");
}

/** Has every process and every phone fetch the content again. It also takes the lock of `lockContent`. */
export async function bumpContentVersion(tx: Queries): Promise<void> {
    const next = { version: sql`nextval(${contentVersions.seqName})` };
    await tx.insert(contentVersion).values(next).onConflictDoUpdate({ target: contentVersion.id, set: next });
}
