import { found } from "@fitness/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import {
    catalogueOf,
    programDetailOf,
    publishedCollections,
    publishedOf,
} from "../domains/content/published";
import type { ContentSnapshot } from "../domains/content/snapshot";
import { preSerialised, route } from "./route";

function repliesOf(content: ContentSnapshot) {
    const programs = publishedOf(content.programs);
    return {
        catalogue: preSerialised(catalogueOf(content)),
        programs: preSerialised({ items: programs }),
        details: new Map(
            programs.map((program) => [program.id, preSerialised(programDetailOf(content, program))]),
        ),
        recipes: preSerialised({ items: publishedOf(content.recipes) }),
        collections: preSerialised({ items: publishedCollections(content) }),
        articles: preSerialised({ items: publishedOf(content.articles) }),
    };
}

export function contentRoutes(app: FastifyInstance): void {
    const prepared = new WeakMap<ContentSnapshot, ReturnType<typeof repliesOf>>();

    async function replies(request: FastifyRequest) {
        const content = await app.context.content.at(request.contentVersion);
        const ready = prepared.get(content) ?? repliesOf(content);
        prepared.set(content, ready);
        return ready;
    }

    route(app, "GET /catalogue", async ({ request }) => (await replies(request)).catalogue);
    route(app, "GET /programs", async ({ request }) => (await replies(request)).programs);
    route(app, "GET /programs/:id", async ({ input, request }) =>
        found((await replies(request)).details.get(input.id), "program"),
    );
    route(app, "GET /recipes", async ({ request }) => (await replies(request)).recipes);
    route(app, "GET /editorial-collections", async ({ request }) => (await replies(request)).collections);
    route(app, "GET /articles", async ({ request }) => (await replies(request)).articles);
}
