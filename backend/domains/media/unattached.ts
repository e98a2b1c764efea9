import { DAY_MS } from "@fitness/core/time/dates";
import { addMs } from "@fitness/core/time/instants";
import { and, eq, lt, notExists } from "drizzle-orm";
import type { Context } from "../context";
import { media } from "../../models/media";
import { progressPhotos } from "../../models/progress_photos";
import { users } from "../../models/users";

/** Removes private uploads that did not reach a timeline within a day. A phone that still has one uploads it again. */
export async function deleteUnattachedPhotos(context: Context): Promise<void> {
    const { db } = context;
    const onTimeline = db
        .select()
        .from(progressPhotos)
        .where(and(eq(progressPhotos.userId, media.userId), eq(progressPhotos.mediaId, media.id)));
    const abandoned = and(lt(media.createdAt, addMs(context.now(), -DAY_MS)), notExists(onTimeline));
    const owners = await db
        .selectDistinct({ id: users.id })
        .from(media)
        .innerJoin(users, eq(users.id, media.userId))
        .where(abandoned);

    for (const owner of owners) {
        await db.transaction(async (tx) => {
            // Uploading and attaching take the same lock, so neither can slip in between the row and its file.
            await tx.select({ id: users.id }).from(users).where(eq(users.id, owner.id)).for("update");
            const hers = and(eq(media.userId, owner.id), abandoned);
            const files = await tx.delete(media).where(hers).returning({ id: media.id });
            await Promise.all(files.map(({ id }) => context.media.remove(id)));
        });
    }
}
