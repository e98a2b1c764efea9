import { MAX_COLLECTIONS, MAX_RECIPES_PER_COLLECTION } from "../limits";
import { deleteForGood, deletionSlice, wasCreated } from "../sync/deletions";
import { ALL, type Slice } from "../sync/slice";
import type { MemberData } from "../sync/tables";
import { found, Refusal } from "../refusal";
import { noReply, type WriteRule } from "../sync/write_rule";

const collectionSlice = (id: string, subject: string): Slice => ({
    collections: [{ where: { id: [id] } }],
    lastChanges: [{ where: { subject: [subject] } }],
});

function reply({ user, tables }: MemberData, { id }: { id: string }) {
    const collection = tables.collections[id];
    return collection ? { ...collection, ownerId: user.id } : null;
}

export const setFavourite: WriteRule<"PUT /favourites/:recipeId"> = {
    slice: ({ recipeId }) => ({
        favourites: [{ where: { recipeId: [recipeId] } }],
        lastChanges: [{ where: { subject: [`favourite:${recipeId}`] } }],
    }),
    apply(draft, { recipeId, saved }, context) {
        if (!draft.claimIfLatest(`favourite:${recipeId}`, context)) return;
        if (!saved) draft.remove("favourites", recipeId);
        else if (!draft.get("favourites", recipeId))
            draft.put("favourites", { recipeId, createdAt: context.madeAt });
    },
    reply: noReply,
};

export const createCollection: WriteRule<"POST /collections"> = {
    slice: ({ id }) => ({ collections: ALL, ...deletionSlice("collections", id) }),
    isRepeat: (tables, { id }) => wasCreated(tables, "collections", id),
    apply(draft, { id, title }, { madeAt }) {
        if (draft.rows("collections").length >= MAX_COLLECTIONS) {
            const message = `You can have up to ${MAX_COLLECTIONS} collections. Delete one to make room.`;
            throw new Refusal(422, "too_many_collections", message);
        }
        draft.put("collections", { id, title, recipeIds: [], createdAt: madeAt });
    },
    reply,
};

export const renameCollection: WriteRule<"PATCH /collections/:id"> = {
    slice: ({ id }) => collectionSlice(id, `collection:${id}`),
    apply(draft, { id, title }, context) {
        const collection = found(draft.get("collections", id), "collection");
        if (draft.claimIfLatest(`collection:${id}`, context))
            draft.put("collections", { ...collection, title });
    },
    reply,
};

export const deleteCollection: WriteRule<"DELETE /collections/:id"> = {
    slice: ({ id }) => ({ collections: [{ where: { id: [id] } }] }),
    apply: (draft, { id }, context) =>
        deleteForGood(draft, "collections", found(draft.get("collections", id), "collection").id, context),
    reply: noReply,
};

export const setCollectionRecipe: WriteRule<"PUT /collections/:id/recipes/:recipeId"> = {
    slice: ({ id, recipeId }) => collectionSlice(id, `collection:${id}:${recipeId}`),
    apply(draft, { id, recipeId, saved }, context) {
        const collection = found(draft.get("collections", id), "collection");
        if (!draft.claimIfLatest(`collection:${id}:${recipeId}`, context)) return;
        const others = collection.recipeIds.filter((other) => other !== recipeId);
        if (saved && others.length >= MAX_RECIPES_PER_COLLECTION) {
            const message = `A collection holds up to ${MAX_RECIPES_PER_COLLECTION} recipes.`;
            throw new Refusal(422, "collection_full", message);
        }
        draft.put("collections", { ...collection, recipeIds: saved ? [...others, recipeId] : others });
    },
    reply,
};
