import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Field } from "./field";

/** A list has problems of its own, and its entries' by their place. */
export type Problem = { message?: string; root?: Problem; [place: number]: Problem | undefined };

function messageOf({ type }: Field, problem: Problem | undefined): string | undefined {
    const ofLine: Problem | undefined =
        type === "lines" && Array.isArray(problem) ? problem.find(Boolean) : undefined;
    return (ofLine ?? problem)?.message ?? problem?.root?.message;
}

/** A field's label and hint, and its problem as a sentence. */
export function useFieldTexts(field: Field, problem: Problem | undefined) {
    const { t } = useTranslation(["admin", "common"]);
    const label = t(`field.${field.name}`);
    const message = messageOf(field, problem);
    const isChosen = field.type === "choice" || field.type === "reference";
    return {
        label,
        hint: field.hint && t(`hint.${field.hint}`),
        error:
            message &&
            t("common:field.problem", { label, problem: isChosen ? t("problem.choose") : message }),
    };
}

export function useField<Value>(field: Field, path: string) {
    const { field: control, fieldState } = useController({ name: path });
    return {
        words: useFieldTexts(field, fieldState.error),
        value: control.value as Value,
        onChange: control.onChange as (value: Value) => void,
        attach: control.ref,
    };
}
