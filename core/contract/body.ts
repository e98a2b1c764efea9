import { z } from "zod";
import { POSES } from "../content_kinds";
import { BODY_FAT_PCT, MEASUREMENT_CM, WEIGHT_KG } from "../limits";
import { decimal, id, plainDate, text } from "./fields";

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
