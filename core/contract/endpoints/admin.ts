import { z } from "zod";
import { edited, edits, type Kind } from "../admin";
import type { EndpointGroup } from "../endpoint";
import { byId, id, itemsOf, nothing, whole } from "../fields";

/** The version that the editor last saw, or 0 for a new item. Left out, the stored item is overwritten. */
const version = whole({ min: 0, max: 2 ** 31 - 1 }).optional();
const access = "editor" as const;

const list = <K extends Kind>(kind: K) => ({
    summary: `All ${kind}, drafts included`,
    access,
    reply: itemsOf(edited[kind]),
});

const save = <K extends Kind, Shape extends z.ZodRawShape>(kind: K, body: z.ZodObject<Shape>) => ({
    summary: `Create or replace one of the ${kind}; 409 if \`version\` is stale`,
    access,
    params: byId,
    body: body.extend({ id: id.optional(), version }),
    reply: edited[kind],
});

const remove = (kind: Kind) => ({
    summary: `Delete one of the ${kind}; 422 while it is in use`,
    access,
    params: byId,
    query: z.object({ version: z.coerce.number("must be a number").pipe(version.unwrap()).optional() }),
    reply: nothing,
});

export const adminEndpoints = {
    "GET /admin/programs": list("programs"),
    "PUT /admin/programs/:id": save("programs", edits.programs),
    "DELETE /admin/programs/:id": remove("programs"),
    "GET /admin/workouts": list("workouts"),
    "PUT /admin/workouts/:id": save("workouts", edits.workouts),
    "DELETE /admin/workouts/:id": remove("workouts"),
    "GET /admin/exercises": list("exercises"),
    "PUT /admin/exercises/:id": save("exercises", edits.exercises),
    "DELETE /admin/exercises/:id": remove("exercises"),
    "GET /admin/recipes": list("recipes"),
    "PUT /admin/recipes/:id": save("recipes", edits.recipes),
    "DELETE /admin/recipes/:id": remove("recipes"),
    "GET /admin/collections": list("collections"),
    "PUT /admin/collections/:id": save("collections", edits.collections),
    "DELETE /admin/collections/:id": remove("collections"),
    "GET /admin/articles": list("articles"),
    "PUT /admin/articles/:id": save("articles", edits.articles),
    "DELETE /admin/articles/:id": remove("articles"),
    "GET /admin/achievements": list("achievements"),
    "PUT /admin/achievements/:id": save("achievements", edits.achievements),
    "DELETE /admin/achievements/:id": remove("achievements"),
} satisfies EndpointGroup;
