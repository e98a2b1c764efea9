import { MAX_COLLECTIONS, MAX_RECIPES_PER_COLLECTION } from "../limits";
import { deleteForGood, deletableSlice, wasCreated } from "../sync/deletions";
import { ALL } from "../contract/selector";
import { joinSlices, type Slice } from "../sync/slice";
import type { DraftReader } from "../sync/draft";
import { found, Refusal } from "../refusal";
import { noReply, type Need, type WriteRule, type WriteRules } from "../sync/write_rule";

const collectionSlice = (id: string, subject: string): Slice => ({
    collections: [{ where: { id: [id] } }],
    lastChanges: [{ where: { subject: [subject] } }],
});

const theCollection = ({ id }: { id: string }): Need[] => [`collection:${id}`];

function reply(draft: DraftReader, { id }: { id: string }) {
    const collection = draft.get("collections", id);
    return collection ? { ...collection, ownerId: draft.head.user.id } : null;
}

const setFavourite: WriteRule<"PUT /favourites/:recipeId"> = {
    slice: ({ recipeId }) => ({
        favourites: [{ where: { recipeId: [recipeId] } }],
        lastChanges: [{ where: { subject: [`favourite:${recipeId}`] } }],
    }),
    apply(draft, { recipeId, saved }, context) {
        const agrees = saved === Boolean(draft.get("favourites", recipeId));
        if (!draft.claimIfLatest(`favourite:${recipeId}`, context, { agrees })) return;
        if (!saved) draft.remove("favourites", recipeId);
        else if (!draft.get("favourites", recipeId))
            draft.put("favourites", { recipeId, createdAt: context.madeAt });
    },
    reply: noReply,
};

const createCollection: WriteRule<"POST /collections"> = {
    slice: ({ id }) => joinSlices({ collections: ALL }, deletableSlice("collections", id)),
    isRepeat: (draft, { id }) => wasCreated(draft, "collections", id),
    apply(draft, { id, title }, { madeAt }) {
        if (draft.rows("collections").length >= MAX_COLLECTIONS) {
            const message = `You can have up to ${MAX_COLLECTIONS} collections. Delete one to make room.`;
            throw new Refusal(422, "too_many_collections", message);
        }
        draft.put("collections", { id, title, recipeIds: [], createdAt: madeAt });
    },
    reply,
    queue: { makes: theCollection },
};

const renameCollection: WriteRule<"PATCH /collections/:id"> = {
    slice: ({ id }) => collectionSlice(id, `collection:${id}`),
    apply(draft, { id, title }, context) {
        const collection = found(draft.get("collections", id), "collection");
        if (draft.claimIfLatest(`collection:${id}`, context, { agrees: title === collection.title }))
            draft.put("collections", { ...collection, title });
    },
    reply,
    queue: { needs: theCollection },
};

const deleteCollection: WriteRule<"DELETE /collections/:id"> = {
    slice: ({ id }) => deletableSlice("collections", id),
    apply: (draft, { id }, context) =>
        deleteForGood(draft, "collections", found(draft.get("collections", id), "collection").id, context),
    reply: noReply,
    queue: { doneIfNotFound: true, needs: theCollection },
};

const setCollectionRecipe: WriteRule<"PUT /collections/:id/recipes/:recipeId"> = {
    slice: ({ id, recipeId }) => collectionSlice(id, `collection:${id}:${recipeId}`),
    apply(draft, { id, recipeId, saved }, context) {
        const collection = found(draft.get("collections", id), "collection");
        const agrees = saved === collection.recipeIds.includes(recipeId);
        if (!draft.claimIfLatest(`collection:${id}:${recipeId}`, context, { agrees })) return;
        const others = collection.recipeIds.filter((other) => other !== recipeId);
        if (saved && others.length >= MAX_RECIPES_PER_COLLECTION) {
            const message = `A collection holds up to ${MAX_RECIPES_PER_COLLECTION} recipes.`;
            throw new Refusal(422, "collection_full", message);
        }
        draft.put("collections", { ...collection, recipeIds: saved ? [...others, recipeId] : others });
    },
    reply,
    queue: { needs: theCollection },
};

export const recipeWrites = {
    "PUT /favourites/:recipeId": setFavourite,
    "POST /collections": createCollection,
    "PATCH /collections/:id": renameCollection,
    "DELETE /collections/:id": deleteCollection,
    "PUT /collections/:id/recipes/:recipeId": setCollectionRecipe,
} satisfies Partial<WriteRules>;
