import { z } from "zod";
import { POSES } from "../content_kinds";
import { BODY_FAT_PCT, MEASUREMENT_CM, WEIGHT_KG } from "../limits";
import type { EndpointGroup } from "./endpoint";
import { byId, decimal, id, nothing, owned, plainDate, text } from "./fields";

export const weightKg = decimal(WEIGHT_KG, "kg");
const measurement = decimal(MEASUREMENT_CM, "cm").nullable().default(null);

export const bodyMetrics = z.object({
    weightKg: weightKg.nullable().default(null),
    waistCm: measurement,
    hipsCm: measurement,
    chestCm: measurement,
    bodyFatPct: decimal(BODY_FAT_PCT, "%").nullable().default(null),
    note: text(500, 0).nullable().default(null),
});

export const bodyEntry = bodyMetrics.extend({ id, date: plainDate });

export const progressPhoto = z.object({ id, date: plainDate, mediaId: id, pose: z.enum(POSES) });

export type BodyMetrics = z.infer<typeof bodyMetrics>;
export type BodyEntry = z.infer<typeof bodyEntry>;
export type ProgressPhoto = z.infer<typeof progressPhoto>;

const byDate = z.object({ date: plainDate });

export const bodyWriteEndpoints = {
    "PUT /body-entries/:date": {
        summary: "Save a body entry; 409 when the date is taken and `overwrite` is not true",
        access: "subscriberWhenMade",
        params: byDate,
        body: bodyMetrics.extend({
            overwrite: z.boolean().optional(),
            /** The entry that she agreed to overwrite. It is a 409 too if more than that would be lost. */
            replaces: bodyMetrics.optional(),
        }),
        reply: owned(bodyEntry).nullable(),
    },
    "DELETE /body-entries/:date": {
        summary: "Delete a body entry",
        access: "member",
        params: byDate,
        reply: nothing,
    },
    "POST /photos": {
        summary: "Add an uploaded photo to her timeline",
        access: "subscriberWhenMade",
        body: progressPhoto,
        reply: owned(progressPhoto).nullable(),
    },
    "DELETE /photos/:id": { summary: "Delete a photo", access: "member", params: byId, reply: nothing },
} satisfies EndpointGroup;
