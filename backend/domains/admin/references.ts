import { mediaIdIn } from "@fitness/core/content/media_address";
import type { Kind } from "@fitness/core/contract/admin";
import { id as uuid } from "@fitness/core/contract/fields";
import { Refusal } from "@fitness/core/refusal";
import { eq, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { collections } from "../../models/collections";
import { exerciseLogs } from "../../models/exercise_logs";
import { favourites } from "../../models/favourites";
import { userAchievements } from "../../models/user_achievements";
import { findMedia } from "../media/files";

/** Each address on this backend must name content of the right type. Nobody's photo counts as content. */
export async function assertContentMedia(context: Context, item: object): Promise<void> {
    for (const [field, address] of Object.entries(item)) {
        const named = field.endsWith("Url") && address && mediaIdIn(address);
        if (!named) continue;
        const mediaId = uuid.safeParse(named).data;
        const file = mediaId ? await findMedia(context, mediaId) : undefined;
        const [type, noun] = field === "videoUrl" ? ["video/mp4", "video"] : ["image/jpeg", "picture"];
        if (file?.contentType !== type) {
            throw new Refusal(422, "wrong_media", `${field} must be a ${noun} that an editor has uploaded.`);
        }
    }
}

const HOLDERS: { [K in Kind]?: (id: string) => [PgTable, SQL][] } = {
    exercises: (id) => [[exerciseLogs, eq(exerciseLogs.exerciseId, id)]],
    recipes: (id) => [
        [favourites, eq(favourites.recipeId, id)],
        [collections, sql`${collections.recipeIds} ? ${id}`],
    ],
    achievements: (id) => [[userAchievements, eq(userAchievements.achievementId, id)]],
};

/** Whether any member has saved, earned or trained the item. */
export async function isHeldByMembers(tx: Queries, kind: Kind, id: string): Promise<boolean> {
    for (const [table, naming] of HOLDERS[kind]?.(id) ?? []) {
        const rows = await tx
            .select({ one: sql`1` })
            .from(table)
            .where(naming)
            .limit(1);
        if (rows.length > 0) return true;
    }
    return false;
}
