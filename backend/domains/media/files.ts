import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { media } from "../../models/media";
import { starterFiles } from "../content/starter_media";

export interface MediaFile {
    path: string;
    contentType: string;
    isPhoto: boolean;
}

/** Content for anyone, or a photo of `viewerId`'s own. */
export async function findMedia(
    context: Context,
    id: string,
    viewerId?: string,
): Promise<MediaFile | undefined> {
    const path = starterFiles.get(id)?.path;
    if (path)
        return { path, contentType: path.endsWith(".mp4") ? "video/mp4" : "image/jpeg", isPhoto: false };

    const [row] = await context.db.select().from(media).where(eq(media.id, id));
    if (!row || (row.userId !== null && row.userId !== viewerId)) return undefined;
    return { path: context.media.pathOf(id), contentType: row.contentType, isPhoto: row.userId !== null };
}
