import type { Input } from "@fitness/core/contract/endpoints";
import type { MemberData } from "@fitness/core/sync/tables";
import { screenNickname } from "@fitness/core/profile/nickname_screening";
import { found, Refusal } from "@fitness/core/refusal";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import { and, eq, inArray } from "drizzle-orm";
import type { Queries } from "../../database/database";
import { media } from "../../models/media";
import { progressPhotos } from "../../models/progress_photos";
import { releasedWorkouts } from "../../models/released_workouts";
import { isOnOffer } from "../content/published";
import type { ContentSnapshot } from "../content/snapshot";

export interface ReferenceContext {
    tx: Queries;
    content: ContentSnapshot;
    before: MemberData;
    /** Takes the id of a file to remove once the transaction has committed. */
    discardFile(mediaId: string): void;
}

type Step<R extends WriteRoute> = (input: Input<R>, context: ReferenceContext) => Promise<void> | void;

function assertOwnCollection({ id }: { id: string }, { content }: ReferenceContext): void {
    if (content.collections.has(id)) {
        throw new Refusal(403, "editorial_collection", "Our own collections can't be changed.");
    }
}

function assertRecipe(
    { recipeId, saved }: { recipeId: string; saved: boolean },
    { content }: ReferenceContext,
): void {
    if (saved) found(content.recipes.get(recipeId), "recipe");
}

/** What she was shown may have been withdrawn since, but it cannot be a draft. */
async function assertOnceOffered(workoutIds: string[], { tx, content }: ReferenceContext): Promise<void> {
    const withdrawn = [...new Set(workoutIds)].filter((id) => !isOnOffer(content, id));
    if (withdrawn.length === 0) return;
    const released = await tx.$count(releasedWorkouts, inArray(releasedWorkouts.id, withdrawn));
    found(released === withdrawn.length || null, "workout");
}

/** What a write must check or do outside her own rows, where core cannot see. */
export const REFERENCE_STEPS: { [R in WriteRoute]?: Step<R> } = {
    "PATCH /me"({ nickname }, { before }) {
        if (nickname && nickname !== before.user.nickname) screenNickname(nickname, before.user.role);
    },

    "POST /schedules": ({ shown }, context) => assertOnceOffered(shown?.workoutIds ?? [], context),
    "POST /sessions": ({ workoutId }, context) => assertOnceOffered([workoutId], context),

    "PUT /favourites/:recipeId": assertRecipe,
    "POST /collections": assertOwnCollection,
    "PATCH /collections/:id": assertOwnCollection,
    "DELETE /collections/:id": assertOwnCollection,
    "PUT /collections/:id/recipes/:recipeId"(input, context) {
        assertOwnCollection(input, context);
        assertRecipe(input, context);
    },

    async "POST /photos"({ mediaId }, { tx, before: { user } }) {
        found(
            (await tx.$count(media, and(eq(media.id, mediaId), eq(media.userId, user.id)))) || null,
            "upload",
        );
        const { userId, mediaId: file } = progressPhotos;
        if (await tx.$count(progressPhotos, and(eq(userId, user.id), eq(file, mediaId)))) {
            throw new Refusal(422, "photo_repeated", "That photo is already on your timeline.");
        }
    },

    async "DELETE /photos/:id"({ id }, { tx, before, discardFile }) {
        const { mediaId } = found(before.tables.photos[id], "photo");
        await tx.delete(media).where(eq(media.id, mediaId));
        discardFile(mediaId);
    },
};
