import { article, catalogue, editorialCollection, program, programDetail, recipe } from "../content";
import type { EndpointGroup } from "../endpoint";
import { byId, itemsOf } from "../fields";

export const contentEndpoints = {
    "GET /catalogue": { summary: "Programs, workouts and exercises, for use offline", reply: catalogue },
    "GET /programs": { summary: "Published programs", reply: itemsOf(program) },
    "GET /programs/:id": { summary: "A program with its workouts", params: byId, reply: programDetail },
    "GET /recipes": { summary: "Published recipes", reply: itemsOf(recipe) },
    "GET /editorial-collections": { summary: "Published collections", reply: itemsOf(editorialCollection) },
    "GET /articles": { summary: "Published articles and videos", reply: itemsOf(article) },
} satisfies EndpointGroup;
