import { z } from "zod";
import { EQUIPMENT, STRAINS } from "../../content_kinds";
import { article, catalogue, editorialCollection, program, programDetail, recipe } from "../content";
import type { EndpointGroup } from "../endpoint";
import { byId, itemsOf } from "../fields";

const planReply = z.object({
    /** Null when no program is published that could be hers. */
    program: program.nullable(),
    /** Her version of the program. */
    outline: z
        .object({
            /** The length of an average workout. */
            minutes: z.int(),
            /** The same for the short versions, when only they fit her time. */
            shortMinutes: z.int().nullable(),
            equipment: z.array(z.enum(EQUIPMENT)),
            /** What she avoids and none of its workouts asks of her. */
            without: z.array(z.enum(STRAINS)),
        })
        .nullable(),
    /** How many are published. */
    counts: z.object({ programs: z.int(), recipes: z.int() }),
});

export type PlanOutline = NonNullable<z.infer<typeof planReply>["outline"]>;

export const contentEndpoints = {
    "GET /me/plan": { summary: "The program that suits her answers", access: "member", reply: planReply },
    "GET /catalogue": { summary: "Programs, workouts and exercises, for use offline", reply: catalogue },
    "GET /programs": { summary: "Published programs", reply: itemsOf(program) },
    "GET /programs/:id": { summary: "A program with its workouts", params: byId, reply: programDetail },
    "GET /recipes": { summary: "Published recipes", reply: itemsOf(recipe) },
    "GET /editorial-collections": { summary: "Published collections", reply: itemsOf(editorialCollection) },
    "GET /articles": { summary: "Published articles and videos", reply: itemsOf(article) },
} satisfies EndpointGroup;
