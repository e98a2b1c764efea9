import { planFor } from "@fitness/core/training/her_plan";
import { found } from "@fitness/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import {
    catalogueOf,
    programDetailOf,
    publishedCollections,
    publishedOf,
} from "../domains/content/published";
import type { ContentSnapshot } from "../domains/content/snapshot";
import { profileOf, scheduledWorkoutIds } from "../domains/member/history";
import { route, type Call } from "./route";

const itemsReply = <Item>(items: Item[]) => Object.freeze({ items });

/** What every member gets alike. These are frozen, so that each is written out as JSON only once. */
function repliesOf(content: ContentSnapshot) {
    const programs = publishedOf(content.programs);
    const catalogue = Object.freeze(catalogueOf(content));
    return {
        content,
        listed: new Set(catalogue.workouts.map((workout) => workout.id)),
        catalogue,
        programs: itemsReply(programs),
        details: new Map(
            programs.map((program) => [program.id, Object.freeze(programDetailOf(content, program))]),
        ),
        recipes: itemsReply(publishedOf(content.recipes)),
        collections: itemsReply(publishedCollections(content)),
        articles: itemsReply(publishedOf(content.articles)),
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

    /** Unpublishing hides a workout from everyone but those who have it on their calendar. */
    async function withdrawnButScheduled({ userId, request }: Call<unknown>) {
        const { content, listed } = await replies(request);
        const scheduled = await scheduledWorkoutIds(app.context.db, userId);
        return { content, kept: new Set([...scheduled].filter((id) => !listed.has(id))) };
    }

    route(app, "GET /me/plan", async ({ userId, request }) => {
        const { content, programs, recipes } = await replies(request);
        const plan = planFor(await profileOf(app.context, userId), content);
        return {
            program: plan?.program ?? null,
            outline: plan?.outline ?? null,
            counts: { programs: programs.items.length, recipes: recipes.items.length },
        };
    });
    route(app, "GET /catalogue", async (call) => {
        const { content, kept } = await withdrawnButScheduled(call);
        return kept.size > 0 ? catalogueOf(content, kept) : (await replies(call.request)).catalogue;
    });
    route(app, "GET /programs", async ({ request }) => (await replies(request)).programs);
    route(app, "GET /programs/:id", async (call) => {
        const { id } = call.input;
        const listed = (await replies(call.request)).details.get(id);
        if (listed) return listed;
        const { content, kept } = await withdrawnButScheduled(call);
        const isHers = [...kept].some((workoutId) => content.workouts.get(workoutId)?.programId === id);
        return programDetailOf(content, found(isHers ? content.programs.get(id) : null, "program"), kept);
    });
    route(app, "GET /recipes", async ({ request }) => (await replies(request)).recipes);
    route(app, "GET /editorial-collections", async ({ request }) => (await replies(request)).collections);
    route(app, "GET /articles", async ({ request }) => (await replies(request)).articles);
}
