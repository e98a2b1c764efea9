import { z } from "zod";
import type { EndpointGroup } from "./endpoint";
import { byId, id, instant, nothing, text } from "./fields";

export const favourite = z.object({ recipeId: id, createdAt: instant });

export const collection = z.object({ id, title: text(60), recipeIds: z.array(id), createdAt: instant });

export type Collection = z.infer<typeof collection>;

const collectionReply = collection.extend({ ownerId: id }).nullable();

export const recipeWriteEndpoints = {
    "PUT /favourites/:recipeId": {
        summary: "Heart or unheart a recipe",
        access: "subscriberWhenMade",
        params: z.object({ recipeId: id }),
        body: z.object({ saved: z.boolean() }),
        reply: nothing,
    },
    "POST /collections": {
        summary: "Create a collection",
        access: "subscriberWhenMade",
        body: collection.pick({ id: true, title: true }),
        reply: collectionReply,
    },
    "PATCH /collections/:id": {
        summary: "Rename a collection",
        access: "subscriberWhenMade",
        params: byId,
        body: collection.pick({ title: true }),
        reply: collectionReply,
    },
    "DELETE /collections/:id": {
        summary: "Delete a collection",
        access: "subscriberWhenMade",
        params: byId,
        reply: nothing,
    },
    "PUT /collections/:id/recipes/:recipeId": {
        summary: "Add a recipe to a collection, or take it out",
        access: "subscriberWhenMade",
        params: z.object({ id, recipeId: id }),
        body: z.object({ saved: z.boolean() }),
        reply: collectionReply,
    },
} satisfies EndpointGroup;
