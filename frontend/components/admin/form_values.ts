import { edits } from "@fitness/core/contract/admin";
import { parseAmount, parseCount, parseDecimal, withPlainDigits } from "@fitness/core/typed_numbers";
import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { Field, FormValues, Layout, TypedField } from "./field";
import type { Section } from "./sections";

/** "1,500" is one and a half to some and fifteen hundred to others. */
const READS_TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

type Complain = (path: (string | number)[], message: string) => void;

function shown(field: Field, stored: unknown): unknown {
    switch (field.type) {
        case "list":
            return ((stored ?? []) as FormValues[]).map((entry) =>
                formValuesOf(field.fields, field.bare ? { [field.fields[0].name]: entry } : entry),
            );
        case "switch":
            return stored ?? field.initial ?? false;
        case "choices":
            return stored ?? [];
        case "choice":
            return stored ?? field.initial ?? null;
        case "reference":
        case "picture":
        case "clip":
            return stored ?? null;
        case "decimal":
        case "amount":
            // With a zero added, a stored 1.125 can be saved again.
            return String(stored ?? field.initial ?? "").replace(READS_TWO_WAYS, "$&0");
        default:
            return [stored ?? field.initial ?? ""].flat().join("\n");
    }
}

/** An item as its form shows it. Fields that the item lacks start at their initial value. */
export function formValuesOf(layout: Layout, item: FormValues): FormValues {
    const values = layout.flat().map((field) => [field.name, shown(field, item[field.name])]);
    return { ...(item.id !== undefined && { id: item.id }), ...Object.fromEntries(values) };
}

/** Text that is no number stays text, for the contract to refuse. */
function fromTyped({ type, optional }: TypedField, typed: string): unknown {
    if (optional && typed === "") return null;
    if (type === "count") return parseCount(typed) ?? parseDecimal(typed) ?? typed;
    if (type === "decimal") return parseDecimal(typed) ?? typed;
    if (type === "amount") return parseAmount(typed) ?? typed;
    return type === "lines" ? typed.split("\n").filter((line) => line.trim()) : typed;
}

function stored(field: Field, value: unknown, complain: Complain): unknown {
    switch (field.type) {
        case "list":
            return (value as FormValues[]).map((entry, place) => {
                const item = itemOf(field.fields, entry, (path, message) =>
                    complain([place, ...path], message),
                );
                return field.bare ? item[field.fields[0].name] : item;
            });
        case "picture":
        case "clip":
            if (field.required && !value) complain([], i18n.t("admin:problem.upload"));
            return value;
        case "switch":
        case "choice":
        case "choices":
        case "reference":
            return value;
        default: {
            const typed = String(value).trim();
            if (
                (field.type === "decimal" || field.type === "amount") &&
                READS_TWO_WAYS.test(withPlainDigits(typed))
            )
                complain([], i18n.t("admin:problem.twoWays"));
            return fromTyped(field, typed);
        }
    }
}

function itemOf(layout: Layout, values: FormValues, complain: Complain): FormValues {
    const fields = layout.flat().map((field) => {
        const within: Complain = (path, message) => complain([field.name, ...path], message);
        return [field.name, stored(field, values[field.name], within)];
    });
    return { id: values.id, ...Object.fromEntries(fields) };
}

/** Wording for the one check that the contract gives no message of its own. */
const tooMany: z.core.$ZodErrorMap = (issue) =>
    issue.code === "too_big" ? i18n.t("admin:problem.tooMany", { max: issue.maximum }) : undefined;

/** Turns what she typed into an edit, and holds that to the contract. */
export function formSchema({ kind, fields }: Section) {
    return z.custom<FormValues>().transform((values, context): FormValues => {
        const complain = (path: PropertyKey[], message: string) =>
            context.addIssue({ code: "custom", path, message });
        const { data, error } = edits[kind].safeParse(itemOf(fields, values, complain), { error: tooMany });
        for (const { path, message } of error?.issues ?? []) complain(path, message);
        return data ?? z.NEVER;
    });
}
