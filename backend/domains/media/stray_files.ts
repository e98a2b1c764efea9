import { eq, min, sql } from "drizzle-orm";
import type { Context } from "../context";
import { exercises } from "../../models/exercises";
import { media } from "../../models/media";

/**
 * An upload inserts its row before it writes its file, and commits last. Inserting the same id waits for such an
 * upload in any process, and makes a new one wait until the file is gone.
 */
function removeUnlessNamed(context: Context, id: string): Promise<void> {
    return context.db.transaction(async (tx) => {
        const claimed = await tx
            .insert(media)
            .values({ id, contentType: "image/jpeg", bytes: 0 })
            .onConflictDoNothing()
            .returning({ id: media.id });
        if (claimed.length === 0) return;
        await context.media.remove(id);
        await tx.delete(media).where(eq(media.id, id));
    });
}

/** Removes the files that no row names, such as those that a crash or a restored backup left behind. */
export async function deleteStrayFiles(context: Context): Promise<void> {
    const { db, media: store } = context;
    // Files from before the database got its starter content are another database's, so a server that is
    // started on an empty one by mistake erases nobody's photos.
    const [content] = await db.select({ since: min(exercises.createdAt) }).from(exercises);
    if (!content?.since) return;

    for await (const ids of store.list()) {
        const rows = await db
            .select({ id: media.id })
            .from(media)
            .where(sql`${media.id} = any(${sql.param(ids)}::uuid[])`);
        const named = new Set(rows.map((row) => row.id));
        for (const id of ids.filter((each) => !named.has(each))) {
            const savedAt = await store.savedAt(id);
            if (savedAt && savedAt >= content.since) await removeUnlessNamed(context, id);
        }
    }
}
