import { FEELINGS } from "@fitness/core/content_kinds";
import type { Input } from "@fitness/core/contract/endpoints";
import {
    LOG_NOTE_LENGTH,
    SET_REPS,
    SET_SECONDS,
    SET_WEIGHT_KG,
    TRAINING_SECONDS,
} from "@fitness/core/limits";
import { text } from "@fitness/core/contract/fields";
import { inPerformedOrder, type LoggedExercise, type PlacedSet } from "@fitness/core/training/log_detail";
import { trainedMinutes } from "@fitness/core/training/sets";
import type { Unit } from "@fitness/core/units";
import { z } from "zod";
import { i18n } from "@/locales/i18n";
import { countField, quantityField, quantityText, textField } from "@/util/typed_fields";
import type { LogDetail } from "./use_log";

/** A set that 0.1.0 timed has no seconds, and can stay so. */
const secondsField = z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(countField(SET_SECONDS).nullable());

/** Whatever she did not change comes back exactly as it was logged. */
function setField(unit: Unit) {
    const shared = { logged: z.custom<PlacedSet>(), weight: quantityField(SET_WEIGHT_KG, unit) };
    return z
        .discriminatedUnion("timed", [
            z.object({ ...shared, timed: z.literal(false), amount: countField(SET_REPS) }),
            z.object({ ...shared, timed: z.literal(true), amount: secondsField }),
        ])
        .transform(({ logged, timed, amount, weight }): PlacedSet => {
            const readsTheSame = quantityText(weight, unit) === quantityText(logged.weightKg, unit);
            const measure = timed ? "seconds" : "reps";
            return {
                ...logged,
                ...(amount !== (logged[measure] ?? null) && { [measure]: amount }),
                weightKg: readsTheSame ? logged.weightKg : weight,
            };
        });
}

export function logFormSchema(unit: Unit) {
    return z.object({
        exercises: z.array(z.object({ sets: z.array(setField(unit)) })),
        minutes: countField({ min: 0, max: trainedMinutes(TRAINING_SECONDS.max) }),
        note: textField(text(LOG_NOTE_LENGTH, 0), i18n.t("record:edit.note")),
        feeling: z.enum(FEELINGS).nullable(),
    });
}

export type TypedLog = z.input<ReturnType<typeof logFormSchema>>;
export type ParsedLog = z.output<ReturnType<typeof logFormSchema>>;
type TypedSet = TypedLog["exercises"][number]["sets"][number];

export function typedSet(logged: PlacedSet, unit: Unit): TypedSet {
    const amount = String(logged.reps ?? logged.seconds ?? "");
    return { logged, timed: logged.reps === null, amount, weight: quantityText(logged.weightKg, unit) };
}

export const typedExercise = ({ sets }: LoggedExercise, unit: Unit) => ({
    sets: sets.map((set) => typedSet(set, unit)),
});

export function typedLog({ log, exercises }: LogDetail, unit: Unit): TypedLog {
    return {
        exercises: (exercises ?? []).map((exercise) => typedExercise(exercise, unit)),
        minutes: String(trainedMinutes(log.activeSeconds)),
        note: log.note ?? "",
        feeling: log.feeling,
    };
}

export const allSets = (exercises: readonly { sets: PlacedSet[] }[] | null) =>
    inPerformedOrder(exercises?.flatMap(({ sets }) => sets) ?? []);

/** Only the fields that she changed, so that another phone's change to the rest holds. */
export function correctionOf(
    { log, exercises }: LogDetail,
    { minutes, note, feeling, ...parsed }: ParsedLog,
): Omit<Input<"PATCH /logs/:id">, "id"> & { sets?: ReturnType<typeof allSets> } {
    const sets = allSets(parsed.exercises);
    return {
        ...(JSON.stringify(sets) !== JSON.stringify(allSets(exercises)) && { sets }),
        ...(minutes !== trainedMinutes(log.activeSeconds) && { activeSeconds: minutes * 60 }),
        ...(note !== (log.note ?? "") && { note: note || null }),
        ...(feeling !== log.feeling && { feeling }),
    };
}
